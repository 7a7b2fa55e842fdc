import { type InferType, object } from 'yup';

import { day, flag, id, instant } from '@/lib/validation/fields';

export const completionSchema = object({
  /** The id of any record on the agenda that keeps no log of its own. */
  reminderId: id(),
  occurrenceDate: day(),
  doneAt: instant(),
  skipped: flag().optional(),
  clearsEarlier: flag().optional(),
});

export type Completion = InferType<typeof completionSchema>;
