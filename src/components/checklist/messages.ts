import { defineMessages } from '@/lib/i18n/messages';

export const checklistMessages = defineMessages({
  en: {
    addItem: 'Add an item',
    quantity: 'Quantity',
    quantityShort: 'Qty',
    remove: (name: string) => `Remove ${name}`,
  },
  tr: {
    addItem: 'Listeye ekle',
    quantity: 'Miktar',
    quantityShort: 'Adet',
    remove: (name) => `Kaldır: ${name}`,
  },
});
