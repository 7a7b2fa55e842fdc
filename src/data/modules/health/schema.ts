import { array, type InferType, object } from 'yup';

import {
  BODY_LIMIT,
  day,
  endDay,
  flag,
  id,
  instant,
  plannedAt,
  text,
  time,
  title,
} from '@/lib/validation/fields';

export const medicationSchema = object({
  id: id(),
  name: title(),
  dose: text(),
  times: array(time()).defined(),
  startDate: day(),
  endDate: endDay('startDate').optional(),
  active: flag(),
  /** The times that applied before each day on which they changed, oldest first. A pause has none. */
  earlierTimes: array(object({ before: day(), times: array(time()).defined() })).optional(),
  /** Part of format 1, and so kept. Nothing reads it. */
  trackedFrom: day().optional(),
});

export const doseLogSchema = object({
  medicationId: id(),
  scheduledAt: plannedAt(),
  takenAt: instant().optional(),
  skippedAt: instant().optional(),
});

export const appointmentSchema = object({
  id: id(),
  title: title(),
  place: text().optional(),
  at: plannedAt(),
  note: text(BODY_LIMIT).optional(),
});

export type Medication = InferType<typeof medicationSchema>;
export type DoseLog = InferType<typeof doseLogSchema>;
export type Appointment = InferType<typeof appointmentSchema>;
