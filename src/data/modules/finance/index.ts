import { defineCollection, defineModule } from '@/data/module';
import { addDays } from '@/lib/dates/days';
import type { Localized } from '@/lib/i18n/messages';

import { billPlans, billStates, billType, DUE_SOON_DAYS } from './billPlans';
import { settleBill } from './bills';
import { debtPlans, debtType, settleDebt } from './debts';
import { billSchema, debtSchema, transactionSchema } from './schema';
import { financeEntries } from './search';

const dueSoon: Localized<(count: number) => string> = {
  en: (count) => `${count === 1 ? 'bill' : 'bills'} to pay within 7 days`,
  tr: () => '7 gün içinde ödenecek fatura',
};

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
  creatable: [
    { label: billType.label, glyph: 'bill', href: '/finance/bill-edit' },
    {
      label: { en: 'Income or expense', tr: 'Gelir veya gider' },
      glyph: 'transaction',
      href: '/finance/transaction-edit',
    },
    { label: debtType.label, glyph: 'debt', href: '/finance/debt-edit' },
  ],
  tile(ledger, { today, locale: { language } }) {
    const until = addDays(today, DUE_SOON_DAYS);
    const due = billStates(ledger, language).filter(({ next }) => next && next.day <= until);
    return { figure: String(due.length), caption: dueSoon[language](due.length) };
  },
  plans: (ledger, context) => billPlans(ledger, context.locale.language).concat(debtPlans(ledger, context)),
  settle(ledger, { plan, day }, outcome) {
    if (plan.type === debtType) {
      const debt = ledger.debts.find(({ id }) => id === plan.sourceId);
      return debt ? settleDebt(ledger, debt, day, outcome) : {};
    }
    const bill = ledger.bills.find(({ id }) => id === plan.sourceId);
    return bill ? settleBill(ledger, bill, day, outcome) : {};
  },
  // Wrapped, so that its file loads on the first search and not at launch.
  searchEntries: (ledger, context) => financeEntries(ledger, context),
});
