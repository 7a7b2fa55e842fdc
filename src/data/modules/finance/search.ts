import type { Href } from 'expo-router';

import type { SearchEntry } from '@/data/module';
import type { Language } from '@/lib/i18n/messages';
import { memoEach } from '@/lib/memo';

import { billEditor } from './billPlans';
import { categoryName } from './categories';
import { debtEditor } from './debts';
import type { Ledger } from './ledger';
import type { Bill, Debt, Transaction } from './schema';

export const transactionEditor = (id: string): Href => ({
  pathname: '/finance/transaction-edit',
  params: { id },
});

const billEntry = memoEach(({ id, payee }: Bill): SearchEntry => ({
  id,
  glyph: 'bill',
  title: payee,
  href: billEditor(id),
}));

const debtEntry = memoEach(({ id, counterparty }: Debt): SearchEntry => ({
  id,
  glyph: 'debt',
  title: counterparty,
  href: debtEditor(id),
}));

const transactionEntry = memoEach(({ id, category, note }: Transaction, language: Language): SearchEntry => ({
  id,
  glyph: 'transaction',
  title: categoryName(category, language),
  text: note,
  href: transactionEditor(id),
}));

export function financeEntries({ bills, debts, transactions }: Ledger, language: Language): SearchEntry[] {
  return [
    ...bills.map((bill) => billEntry(bill)),
    ...debts.map((debt) => debtEntry(debt)),
    ...transactions.map((transaction) => transactionEntry(transaction, language)),
  ];
}
