import type { Completion } from '@/data/agenda/completionSchema';

import type { Bill, Debt, Transaction } from './schema';

/** The records that Finance reads and writes. */
export interface Ledger {
  bills: readonly Bill[];
  transactions: readonly Transaction[];
  debts: readonly Debt[];
  completions: readonly Completion[];
}
