import { nextOpen, occurrenceOn, openBetween } from '@/data/agenda/occurrences';
import type { Occurrence, Plan } from '@/data/agenda/plan';
import { addDays, type Day } from '@/lib/dates/days';
import {
  HOUR_MS,
  localDay,
  localPlannedAt,
  localTime,
  type PlannedAt,
  type Time,
  toPlannedAt,
} from '@/lib/dates/wallClock';

import type { Reminder } from './schema';

const EVENING: Time = '19:00';

/** Today if the clock has yet to show this time, else tomorrow. */
export function nextDayAt(time: Time, now: Date): Day {
  return addDays(localDay(now), time > localTime(now) ? 0 : 1);
}

export function nextFullHour(now: Date): PlannedAt {
  return `${localPlannedAt(new Date(now.getTime() + HOUR_MS)).slice(0, -2)}00`;
}

interface QuickMove {
  name: 'today' | 'hour' | 'evening' | 'tomorrow';
  to: PlannedAt;
}

/** The places that the menu offers to move an occurrence to. */
export function quickMoves({ dueDay, time }: Occurrence, now: Date): QuickMove[] {
  const today = localDay(now);
  const moves: QuickMove[] = [
    ...(dueDay < today && time !== EVENING ? [{ name: 'today', to: toPlannedAt(today, time) } as const] : []),
    { name: 'hour', to: localPlannedAt(new Date(now.getTime() + HOUR_MS)) },
    { name: 'evening', to: toPlannedAt(today, EVENING) },
    { name: 'tomorrow', to: toPlannedAt(addDays(today, 1), time) },
  ];
  return moves.filter(
    ({ to }) => (to === today || to > localPlannedAt(now)) && to !== toPlannedAt(dueDay, time),
  );
}

/** The first open occurrence whose time has not passed. */
export function upcoming(plan: Plan, today: Day, now: Time): Occurrence | undefined {
  const later = openBetween(plan, today, today).find(({ time }) => time === undefined || time > now);
  return later ?? nextOpen(plan, addDays(today, 1));
}

/** The occurrence that stands for a reminder when no day is named. */
export function currentOccurrence(plan: Plan, today: Day): Occurrence {
  return nextOpen({ ...plan, off: false }, today) ?? occurrenceOn(plan, plan.start);
}

export function pausedUntil({ pauses }: Reminder, today: Day): Day | undefined {
  return pauses?.find(({ from, until }) => from <= today && today < until)?.until;
}
