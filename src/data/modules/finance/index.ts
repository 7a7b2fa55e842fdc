import { defineCollection, defineModule } from '@/data/module';

import { billSchema, debtSchema, transactionSchema } from './schema';

export const financeModule = defineModule({
  name: 'finance',
  title: { en: 'Finance', tr: 'Finans' },
  glyph: 'finance',
  href: '/finance',
  collections: {
    bills: defineCollection({ label: { en: 'Bills', tr: 'Faturalar' }, schema: () => billSchema }),
    transactions: defineCollection({
      label: { en: 'Transactions', tr: 'İşlemler' },
      schema: () => transactionSchema,
    }),
    debts: defineCollection({ label: { en: 'Debts', tr: 'Borçlar' }, schema: () => debtSchema }),
  },
  creatable: [],
});
