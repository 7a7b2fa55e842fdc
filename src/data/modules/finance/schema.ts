import { type InferType, object } from 'yup';

import { optionalRepeatSchema } from '@/lib/recurrence/schema';
import {
  amount,
  AMOUNT_LIMIT,
  BODY_LIMIT,
  choice,
  currency,
  day,
  flag,
  id,
  instant,
  text,
  title,
  wholeNumber,
} from '@/lib/validation/fields';

export const billSchema = object({
  id: id(),
  payee: title(),
  amountMinor: amount(),
  currency: currency(),
  dueDate: day(),
  repeat: optionalRepeatSchema,
  paid: flag(),
  paidAt: instant().optional(),
});

export const transactionSchema = object({
  id: id(),
  type: choice(['income', 'expense']),
  amountMinor: amount(),
  currency: currency(),
  category: title(),
  date: day(),
  note: text(BODY_LIMIT).optional(),
  billId: id().optional(),
});

export const debtSchema = object({
  id: id(),
  counterparty: title(),
  direction: choice(['owe', 'owed']),
  amountMinor: amount(),
  paidMinor: wholeNumber(0, AMOUNT_LIMIT),
  currency: currency().optional(),
  dueDate: day().optional(),
  settled: flag(),
});

export type Bill = InferType<typeof billSchema>;
export type Transaction = InferType<typeof transactionSchema>;
export type Debt = InferType<typeof debtSchema>;
