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

/** What the user writes, in the editor or in quick add. */
export const draftSchema = object({
  title: title(),
  note: text(BODY_LIMIT).optional(),
  kind: choice(['reminder', 'alarm']),
  startAt: plannedAt(),
  repeat: optionalRepeatSchema,
  endDate: endDay('startAt').optional(),
  /** Alerts a few more times until it is done. */
  keepReminding: flag().optional(),
  /** The record that this reminder is about, such as a note. */
  sourceModule: text().optional(),
  sourceId: id().optional(),
});

export const reminderSchema = draftSchema.shape({
  id: id(),
  createdAt: instant(),
  updatedAt: instant(),
  /** In format 1, a series whose first date was moved earlier may end before that date. */
  endDate: endDay('startAt', 'moves').optional(),
  off: flag().optional(),
  moves: array(object({ day: day(), to: plannedAt() })),
  pauses: array(object({ from: day(), until: endDay('from') })),
  /** Single occurrences that were deleted, or edited into reminders of their own. */
  removedDays: array(day()),
  /** When the schedule last changed. Earlier days were not missed. */
  trackedFrom: day().optional(),
});

export type ReminderDraft = InferType<typeof draftSchema>;
export type Reminder = InferType<typeof reminderSchema>;
