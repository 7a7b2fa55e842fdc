import type { Href } from 'expo-router';

import { outcomesOf } from '@/data/agenda/completions';
import { nextOpen, occurrenceOn } from '@/data/agenda/occurrences';
import { type Occurrence, ON_TIME, type Outcomes, type Plan, type PlanType } from '@/data/agenda/plan';
import { momentOf } from '@/lib/dates/wallClock';
import type { Language } from '@/lib/i18n/messages';
import { memoEach, memoLast } from '@/lib/memo';
import { formatMoney } from '@/lib/money/format';

import type { Ledger } from './ledger';
import type { Bill } from './schema';

export const DUE_SOON_DAYS = 7;

export const billEditor = (id: string): Href => ({ pathname: '/finance/bill-edit', params: { id } });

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
  /** The earliest unpaid date. */
  next?: Occurrence;
  /** The latest paid or skipped date. */
  last?: Occurrence;
}

function withFirstPayment({ paid, paidAt, dueDate }: Bill, completed: Outcomes): Outcomes {
  if (!paid) return completed;
  return new Map(completed).set(dueDate, { doneAt: paidAt ?? momentOf(dueDate).toISOString() });
}

function stateOf(bill: Bill, completed: Outcomes, language: Language): BillState {
  const { id, dueDate, restartsOn, repeat } = bill;
  const outcomes = withFirstPayment(bill, completed);
  const plan: Plan = {
    id,
    type: billType,
    sourceModule: 'finance',
    sourceId: id,
    kind: 'reminder',
    title: bill.payee,
    detail: formatMoney(bill.amountMinor, bill.currency, language),
    start: restartsOn ?? dueDate,
    repeat,
    outcomes,
    alerts: ON_TIME,
  };
  const lastDay = outcomes.size > 0 ? [...outcomes.keys()].sort().at(-1) : undefined;
  const last = lastDay ? occurrenceOn(plan, lastDay) : undefined;
  return { id, bill, plan, next: nextOpen(plan, plan.start), last };
}

const statesIn = memoLast((language: Language) =>
  memoEach((bill: Bill, completed: Outcomes) => stateOf(bill, completed, language)),
);

export const billStates = memoLast(
  (bills: Ledger['bills'], completions: Ledger['completions'], language: Language): readonly BillState[] => {
    const cached = statesIn(language);
    return bills.map((bill) => cached(bill, outcomesOf(completions, bill.id)));
  },
);
