import type { Href } from 'expo-router';

import { ON_TIME, type Outcomes, type Pause, type Plan, type PlanType } from '@/data/agenda/plan';
import { addDays, type Day } from '@/lib/dates/days';
import { localDay, plannedDay, plannedTime } from '@/lib/dates/wallClock';
import { memoEach } from '@/lib/memo';

import type { Reminder } from './schema';

export const FOLLOW_UP_MINUTES = [10, 30, 60] as const;

export function reminderEditor(id: string, day?: Day): Href {
  return { pathname: '/reminders/edit', params: day ? { id, day } : { id } };
}

export const reminderType: PlanType = {
  glyph: 'reminder',
  label: { en: 'Reminder', tr: 'Hatırlatıcı' },
  whenMissed: 'collapse',
  editor: (plan, day) => reminderEditor(plan.sourceId, day),
};

export const alarmType: PlanType = { ...reminderType, glyph: 'alarm', label: { en: 'Alarm', tr: 'Alarm' } };

const repeatingAlarmType: PlanType = { ...alarmType, whenMissed: 'lapse' };

function typeOf({ kind, repeat }: Reminder): PlanType {
  if (kind === 'reminder') return reminderType;
  // A rule that waits to be done would never come again if it lapsed.
  return repeat && !repeat.afterDone ? repeatingAlarmType : alarmType;
}

function pausesOf({ pauses, removedDays }: Reminder): Pause[] | undefined {
  return removedDays
    ? removedDays.map((from) => ({ from, until: addDays(from, 1) })).concat(pauses ?? [])
    : pauses;
}

export const planOfReminder = memoEach((reminder: Reminder, outcomes: Outcomes): Plan => ({
  id: reminder.id,
  type: typeOf(reminder),
  sourceModule: 'reminders',
  sourceId: reminder.id,
  kind: reminder.kind,
  title: reminder.title,
  detail: reminder.note,
  start: plannedDay(reminder.startAt),
  time: plannedTime(reminder.startAt),
  repeat: reminder.repeat,
  endDate: reminder.endDate,
  outcomes,
  alerts: ON_TIME,
  followUpMinutes: reminder.keepReminding ? FOLLOW_UP_MINUTES : undefined,
  moves: reminder.moves,
  pauses: pausesOf(reminder),
  trackedFrom: reminder.repeat && (reminder.trackedFrom ?? localDay(new Date(reminder.createdAt))),
  off: reminder.off,
}));
