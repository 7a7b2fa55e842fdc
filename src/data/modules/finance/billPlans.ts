import { outcomesOf } from '@/data/agenda/completions';
import { byDueTime, nextOpen, occurrenceOn } from '@/data/agenda/occurrences';
import { type Occurrence, ON_TIME, type Outcomes, type Plan, type PlanType } from '@/data/agenda/plan';
import type { Day } from '@/lib/dates/days';
import { momentOf } from '@/lib/dates/wallClock';
import { groupBy } from '@/lib/groups';
import type { Language } from '@/lib/i18n/messages';
import { memoEach, memoLast } from '@/lib/memo';
import { formatMoney } from '@/lib/money/format';

import { isScheduled, paidDayOf, seriesOf } from './billDates';
import type { Ledger } from './ledger';
import { billEditor } from './links';
import type { Bill, Transaction } from './schema';

export const DUE_SOON_DAYS = 7;

export const billType: PlanType = {
  glyph: 'bill',
  label: { en: 'Bill', tr: 'Fatura' },
  doneLabel: { en: 'Paid', tr: 'Ödendi' },
  whenMissed: 'each',
  preview: {
    days: DUE_SOON_DAYS,
    heading: { en: 'Bills due within 7 days', tr: '7 gün içinde ödenecek faturalar' },
  },
  editor: (plan) => billEditor(plan.sourceId),
};

/** A bill, with all that follows from it and its payments. */
export interface BillState {
  id: string;
  bill: Bill;
  plan: Plan;
  /** A plan for each date of an earlier schedule that `plan` does not show. */
  strays: readonly Plan[];
  /** The earliest unpaid date. */
  next?: Occurrence;
  /** The latest paid or skipped date. */
  last?: Occurrence;
}

function withFirstPayment({ paid, paidAt, dueDate }: Bill, completed: Outcomes): Outcomes {
  if (!paid) return completed;
  return new Map(completed).set(dueDate, { doneAt: paidAt ?? momentOf(dueDate).toISOString() });
}

function planOf(bill: Bill, outcomes: Outcomes, language: Language): Plan {
  const { id } = bill;
  return {
    id,
    type: billType,
    sourceModule: 'finance',
    sourceId: id,
    kind: 'reminder',
    title: bill.payee,
    detail: formatMoney(bill.amountMinor, bill.currency, language),
    ...seriesOf(bill),
    outcomes,
    alerts: ON_TIME,
  };
}

/** A series shows every settled date, and a single date only its own. */
function strayDays(bill: Bill, outcomes: Outcomes): Day[] {
  const unpaid = bill.reopenedDays?.filter((day) => !outcomes.has(day)) ?? [];
  return (bill.repeat ? unpaid : [...unpaid, ...outcomes.keys()]).filter((day) => !isScheduled(bill, day));
}

function stateOf(bill: Bill, outcomes: Outcomes, language: Language): BillState {
  const { id } = bill;
  const plan = planOf(bill, outcomes, language);
  const strays = strayDays(bill, outcomes).map((start) => ({
    ...plan,
    id: `${id}/${start}`,
    start,
    repeat: undefined,
  }));
  const [next] = [plan, ...strays].flatMap((one) => nextOpen(one, one.start) ?? []).sort(byDueTime);
  const lastDay = outcomes.size > 0 ? [...outcomes.keys()].sort().at(-1) : undefined;
  return { id, bill, plan, strays, next, last: lastDay ? occurrenceOn(plan, lastDay) : undefined };
}

/** A paid date shows what its expense says, whatever the bill's amount has become since. */
function withPaidAmounts(state: BillState, expenses: readonly Transaction[], language: Language): BillState {
  const { bill, plan } = state;
  const differing = expenses.filter(
    ({ amountMinor, currency }) => amountMinor !== bill.amountMinor || currency !== bill.currency,
  );
  if (differing.length === 0) return state;
  const outcomes = new Map(plan.outcomes);
  for (const expense of differing) {
    const day = paidDayOf(expense, bill);
    const outcome = outcomes.get(day);
    if (outcome)
      outcomes.set(day, { ...outcome, detail: formatMoney(expense.amountMinor, expense.currency, language) });
  }
  return stateOf(bill, outcomes, language);
}

const expensesByBill = memoLast((transactions: Ledger['transactions']) =>
  groupBy(
    transactions.filter(({ billId }) => billId),
    ({ billId }) => billId,
  ),
);

const cachesFor = memoLast((language: Language) => ({
  plain: memoEach((bill: Bill, completed: Outcomes) =>
    stateOf(bill, withFirstPayment(bill, completed), language),
  ),
  paid: memoEach((state: BillState, expenses: readonly Transaction[]) =>
    withPaidAmounts(state, expenses, language),
  ),
}));

export const billStates = memoLast(
  ({ bills, transactions, completions }: Ledger, language: Language): readonly BillState[] => {
    const { plain, paid } = cachesFor(language);
    const expensesOf = expensesByBill(transactions);
    return bills.map((bill) => {
      const state = plain(bill, outcomesOf(completions, bill.id));
      const expenses = expensesOf.get(bill.id);
      return expenses ? paid(state, expenses) : state;
    });
  },
  ({ bills, transactions, completions }, language) => [bills, transactions, completions, language],
);

export function billPlans(ledger: Ledger, language: Language): Plan[] {
  const states = billStates(ledger, language);
  return states.map(({ plan }) => plan).concat(states.flatMap(({ strays }) => strays));
}
