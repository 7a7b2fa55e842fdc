import { addDays, type Day, FIRST_DAY, laterDay } from '@/lib/dates/days';

import { occurrenceOn, openBetween } from './occurrences';
import type { Occurrence, Plan } from './plan';

/** An occurrence that may stand for several missed ones, of which it is the latest. */
export interface AgendaItem extends Occurrence {
  missedCount?: number;
}

/** A single date stays owed however old the record is, and so does a rule that waits to be done. */
export function firstTrackedDay({ repeat, trackedFrom = FIRST_DAY }: Plan): Day {
  return repeat && !repeat.afterDone ? trackedFrom : FIRST_DAY;
}

function firstUnclearedDay(plan: Plan): Day {
  let first = firstTrackedDay(plan);
  for (const [day, { clearsEarlier }] of plan.outcomes) {
    if (clearsEarlier) first = laterDay(first, occurrenceOn(plan, day).dueDay);
  }
  return first;
}

/** The overdue rows that a plan's earlier days leave on the dashboard. */
export function overdueItems(plan: Plan, today: Day): readonly AgendaItem[] {
  const { whenMissed } = plan.type;
  if (whenMissed === 'lapse') return [];
  const missed = openBetween(plan, firstUnclearedDay(plan), addDays(today, -1));
  const latest = missed.at(-1);
  return whenMissed === 'collapse' && latest && missed.length > 1
    ? [{ ...latest, missedCount: missed.length }]
    : missed;
}
