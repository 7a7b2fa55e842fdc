import type { Href } from 'expo-router';

import type { AlertLead, Outcomes, Plan, PlanType } from '@/data/agenda/plan';
import { plannedDay, plannedTime } from '@/lib/dates/wallClock';
import { memoEach } from '@/lib/memo';

import type { Appointment } from './schema';

export const appointmentEditor = (id?: string): Href => ({
  pathname: '/health/appointment-edit',
  params: { id },
});

export const appointmentType: PlanType = {
  glyph: 'appointment',
  label: { en: 'Appointment', tr: 'Randevu' },
  whenMissed: 'lapse',
  editor: (plan) => appointmentEditor(plan.sourceId),
};

const TIMED_ALERTS: readonly AlertLead[] = [{ days: 1 }, { minutes: 60 }];
const UNTIMED_ALERTS: readonly AlertLead[] = [{ days: 1 }, {}];

export const planOfAppointment = memoEach(
  ({ id, title, place, at }: Appointment, outcomes: Outcomes): Plan => ({
    id,
    type: appointmentType,
    sourceModule: 'health',
    sourceId: id,
    kind: 'reminder',
    title,
    detail: place,
    start: plannedDay(at),
    time: plannedTime(at),
    outcomes,
    alerts: plannedTime(at) ? TIMED_ALERTS : UNTIMED_ALERTS,
  }),
);
