import { defineMessages } from '@/lib/i18n/messages';

export const quickAddMessages = defineMessages({
  en: {
    label: 'Quick add',
    placeholder: 'Try: dentist tomorrow 3pm',
    openEditor: 'Open in the full editor',
    understood: 'What was understood',
    remove: (chip: string) => `Remove: ${chip}`,
    until: (day: string) => `Ends: ${day}`,
  },
  tr: {
    label: 'Hızlı ekle',
    placeholder: 'Örneğin: yarın 9’da dişçi',
    openEditor: 'Ayrıntılı düzenle',
    understood: 'Algılanan bilgiler',
    remove: (chip) => `Kaldır: ${chip}`,
    until: (day) => `Bitiş: ${day}`,
  },
});
