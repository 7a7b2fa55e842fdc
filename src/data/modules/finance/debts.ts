import { outcomesOf, withCompletion } from '@/data/agenda/completions';
import { ON_TIME, type Outcome, type Outcomes, type Plan, type PlanType } from '@/data/agenda/plan';
import type { ModuleContext } from '@/data/module';
import type { Day } from '@/lib/dates/days';
import { caption, type Localized } from '@/lib/i18n/messages';
import { memoEach, memoLast } from '@/lib/memo';
import type { Currency, Minor, Money } from '@/lib/money/currencies';
import { formatMoney } from '@/lib/money/format';
import { totalsByCurrency } from '@/lib/money/totals';

import type { Ledger } from './ledger';
import { debtEditor } from './links';
import type { Debt } from './schema';

export const DIRECTIONS: Record<Debt['direction'], Localized> = {
  owe: { en: 'I owe', tr: 'Borcum' },
  owed: { en: 'Owed to me', tr: 'Alacağım' },
};

export const debtType: PlanType = {
  glyph: 'debt',
  label: { en: 'Debt', tr: 'Borç' },
  doneLabel: { en: 'Settled', tr: 'Kapandı' },
  whenMissed: 'each',
  editor: (plan) => debtEditor(plan.sourceId),
};

export const remainingOf = ({ amountMinor, paidMinor }: Debt): Minor => Math.max(0, amountMinor - paidMinor);

/** The amounts decide. The stored flag only follows them. */
export const isSettled = ({ amountMinor, paidMinor }: Debt): boolean => paidMinor >= amountMinor;

export function withSettledFlag(debt: Debt): Debt {
  const { ticked: _, ...unticked } = debt;
  return isSettled(debt) ? { ...debt, settled: true } : { ...unticked, settled: false };
}

export function openDebtTotals(
  debts: Ledger['debts'],
  direction: Debt['direction'],
  home: Currency,
): Money[] {
  const open = debts.filter((debt) => debt.direction === direction && !isSettled(debt));
  return totalsByCurrency(open, remainingOf, home);
}

/** A tick pays what remains. Taking it back restores the part that was paid before. */
export function settleDebt(
  ledger: Ledger,
  debt: Debt,
  day: Day,
  outcome: Outcome | undefined,
): Partial<Ledger> {
  if (outcome && isSettled(debt)) return {};
  const skip = outcome?.skipped ? outcome : undefined;
  const completions = withCompletion(ledger.completions, { plan: debt, day }, skip);
  if (skip) return { completions };
  const changed = withSettledFlag(
    outcome
      ? {
          ...debt,
          paidMinor: debt.amountMinor,
          ticked: { doneAt: outcome.doneAt, paidBeforeMinor: debt.paidMinor },
        }
      : { ...debt, paidMinor: debt.ticked?.paidBeforeMinor ?? debt.paidMinor },
  );
  return { completions, debts: ledger.debts.map((other) => (other === debt ? changed : other)) };
}

/** Whose debt it is, and this much of it: "I owe · ₺300.00". */
export function describeDebt(
  debt: Debt,
  minor: Minor,
  { locale: { language }, currency }: ModuleContext,
): string {
  return caption(
    DIRECTIONS[debt.direction][language],
    formatMoney(minor, debt.currency ?? currency, language),
  );
}

function planOf(debt: Debt, skips: Outcomes, context: ModuleContext): Plan | undefined {
  const { id, dueDate, ticked } = debt;
  if (!dueDate || (isSettled(debt) && !ticked)) return undefined;
  const due = remainingOf(ticked ? { ...debt, paidMinor: ticked.paidBeforeMinor } : debt);
  return {
    id,
    type: debtType,
    sourceModule: 'finance',
    sourceId: id,
    kind: 'reminder',
    title: debt.counterparty,
    detail: describeDebt(debt, due, context),
    start: dueDate,
    outcomes: ticked ? new Map([[dueDate, ticked]]) : skips,
    alerts: ON_TIME,
  };
}

const plansIn = memoLast((context: ModuleContext) =>
  memoEach((debt: Debt, skips: Outcomes) => planOf(debt, skips, context)),
);

export function debtPlans({ debts, completions }: Ledger, context: ModuleContext): Plan[] {
  const cached = plansIn(context);
  return debts.flatMap((debt) => cached(debt, outcomesOf(completions, debt.id)) ?? []);
}
