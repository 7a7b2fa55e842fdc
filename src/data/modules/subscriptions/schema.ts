import { type InferType, object } from 'yup';

import { amount, choice, currency, day, flag, id, title } from '@/lib/validation/fields';

export const subscriptionSchema = object({
  id: id(),
  name: title(),
  priceMinor: amount(),
  currency: currency(),
  cycle: choice(['monthly', 'yearly', 'weekly']),
  /** Later renewals count from this date, so it is kept as time passes. */
  nextRenewal: day(),
  active: flag(),
});

export type Subscription = InferType<typeof subscriptionSchema>;
