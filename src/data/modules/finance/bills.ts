import { outcomesOf, withCompletion } from '@/data/agenda/completions';
import type { Outcome } from '@/data/agenda/plan';
import type { Day } from '@/lib/dates/days';
import { localDay } from '@/lib/dates/wallClock';
import { newId } from '@/lib/platform/ids';

import { isScheduled, isSeries, paidDayOf } from './billDates';
import { BILLS } from './categories';
import type { Ledger } from './ledger';
import type { Bill, Transaction } from './schema';

function pays(transaction: Transaction, bill: Bill, day: Day): boolean {
  return transaction.billId === bill.id && paidDayOf(transaction, bill) === day;
}

function isPaid({ completions }: Ledger, bill: Bill, day: Day): boolean {
  const outcome = outcomesOf(completions, bill.id).get(day);
  return (bill.paid && day === bill.dueDate) || (outcome !== undefined && !outcome.skipped);
}

function expenseFor(bill: Bill, day: Day, { doneAt }: Outcome): Transaction {
  return {
    id: newId(),
    type: 'expense',
    amountMinor: bill.amountMinor,
    currency: bill.currency,
    category: BILLS.en,
    date: localDay(new Date(doneAt)),
    note: bill.payee,
    billId: bill.id,
    ...(day !== bill.dueDate && { billDay: day }),
  };
}

/** A date that the schedule has left behind would vanish with its payment, so the bill keeps it. */
function reopened(bill: Bill, day: Day): Bill {
  const { reopenedDays = [] } = bill;
  return isScheduled(bill, day) || reopenedDays.includes(day)
    ? bill
    : { ...bill, reopenedDays: [...reopenedDays, day] };
}

function marked(ledger: Ledger, bill: Bill, day: Day, outcome: Outcome | undefined): Partial<Ledger> {
  const isOnBill = day === bill.dueDate && !outcome?.skipped;
  const { paidAt: _, ...rest } = bill;
  const first = outcome ? { ...rest, paid: true, paidAt: outcome.doneAt } : { ...rest, paid: false };
  const flagged = isOnBill ? first : bill;
  const changed = outcome ? flagged : reopened(flagged, day);
  return {
    bills: changed === bill ? ledger.bills : ledger.bills.map((other) => (other === bill ? changed : other)),
    completions: withCompletion(ledger.completions, { plan: bill, day }, isOnBill ? undefined : outcome),
  };
}

/** Pays or skips one of the bill's dates. Without an outcome it reopens that date and removes its expense. */
export function settleBill(
  ledger: Ledger,
  bill: Bill,
  day: Day,
  outcome: Outcome | undefined,
): Partial<Ledger> {
  if (outcome && isPaid(ledger, bill, day)) return {};
  const { transactions } = ledger;
  const patch = marked(ledger, bill, day, outcome);
  if (!outcome) return { ...patch, transactions: transactions.filter((other) => !pays(other, bill, day)) };
  if (outcome.skipped || transactions.some((other) => pays(other, bill, day))) return patch;
  return { ...patch, transactions: [...transactions, expenseFor(bill, day, outcome)] };
}

/** Saves an edit. A one-time bill and its expense are the same payment, so a corrected amount reaches both. */
export function withEditedBill({ bills, transactions }: Ledger, edited: Bill): Partial<Ledger> {
  const stored = bills.find(({ id }) => id === edited.id);
  if (!stored) return { bills: [...bills, edited] };

  // A notification may have paid the bill while its editor was open.
  const bill = { ...edited, paid: stored.paid, paidAt: stored.paidAt };
  const isOneTime = !isSeries(stored) && !isSeries(bill);
  const corrected = (expense: Transaction): Transaction =>
    pays(expense, stored, stored.dueDate) &&
    expense.amountMinor === stored.amountMinor &&
    expense.currency === stored.currency
      ? { ...expense, amountMinor: bill.amountMinor, currency: bill.currency }
      : expense;
  return {
    bills: bills.map((other) => (other === stored ? bill : other)),
    ...(isOneTime && stored.paid && { transactions: transactions.map(corrected) }),
  };
}
