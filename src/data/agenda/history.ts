import { addDays, type Day, FIRST_DAY, LAST_DAY } from '@/lib/dates/days';
import { momentOf } from '@/lib/dates/wallClock';

import { firstTrackedDay } from './missed';
import { byDueTime, openBetween, settledBetween } from './occurrences';
import type { Occurrence, Outcome, Plan } from './plan';

export const STATUSES = ['done', 'skipped', 'missed'] as const;

type Status = (typeof STATUSES)[number];

export function statusOf({ outcome }: Occurrence): Status {
  if (!outcome) return 'missed';
  return outcome.skipped ? 'skipped' : 'done';
}

/** What was done, skipped or missed, latest first. */
export function historyOf(plan: Plan, today: Day): Occurrence[] {
  const missed = openBetween(plan, firstTrackedDay(plan), addDays(today, -1));
  return missed
    .concat(settledBetween(plan, FIRST_DAY, LAST_DAY))
    .sort(byDueTime)
    .reverse();
}

/** A correction is dated to the occurrence, not to when the user made it. */
export function correctedOutcome({ outcome, dueDay, time }: Occurrence, status: Status): Outcome | undefined {
  if (status === 'missed') return undefined;
  return {
    doneAt: outcome?.doneAt ?? momentOf(dueDay, time).toISOString(),
    ...(outcome?.clearsEarlier && { clearsEarlier: true }),
    ...(status === 'skipped' && { skipped: true }),
  };
}
