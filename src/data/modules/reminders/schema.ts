import { array, type InferType, object } from 'yup';

import { optionalRepeatSchema } from '@/lib/recurrence/schema';
import {
  BODY_LIMIT,
  choice,
  day,
  endDay,
  flag,
  id,
  instant,
  plannedAt,
  text,
  title,
} from '@/lib/validation/fields';

export const reminderSchema = object({
  id: id(),
  title: title(),
  note: text(BODY_LIMIT).optional(),
  kind: choice(['reminder', 'alarm']),
  startAt: plannedAt(),
  repeat: optionalRepeatSchema,
  endDate: endDay('startAt').optional(),
  /** The record that this reminder is about, such as a note. */
  sourceModule: text().optional(),
  sourceId: id().optional(),
  createdAt: instant(),
  updatedAt: instant(),
  /** Alerts a few more times until it is done. */
  keepReminding: flag().optional(),
  off: flag().optional(),
  moves: array(object({ day: day(), to: plannedAt() })),
  pauses: array(object({ from: day(), until: endDay('from') })),
  /** When the schedule last changed. Earlier days were not missed. */
  trackedFrom: day().optional(),
});

export type Reminder = InferType<typeof reminderSchema>;

/** What the user writes, in the editor or in quick add. */
export type ReminderDraft = Pick<
  Reminder,
  'title' | 'note' | 'kind' | 'startAt' | 'repeat' | 'endDate' | 'keepReminding' | 'sourceModule' | 'sourceId'
>;
