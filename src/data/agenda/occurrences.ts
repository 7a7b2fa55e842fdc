import { addDays, type Day, earlierDay, LAST_DAY, laterDay, toDay, toDayNumber } from '@/lib/dates/days';
import { localDay, plannedDay, plannedTime } from '@/lib/dates/wallClock';
import { memoEach } from '@/lib/memo';
import { ascending } from '@/lib/order';
import type { RepeatRule } from '@/lib/recurrence/rule';
import { type Seek, seekerFor } from '@/lib/recurrence/series';

import type { Occurrence, Plan } from './plan';

// The one expander: the dashboard, the calendar and the scheduler all get their occurrences here.

const NONE: readonly Occurrence[] = [];

const byDay = ascending<Occurrence>(({ dueDay }) => dueDay);
const byTime = ascending<Occurrence>(({ time }) => time ?? '24');

/** Untimed items come after the timed ones of their day. */
export const byDueTime = (a: Occurrence, b: Occurrence): number => byDay(a, b) || byTime(a, b);

export function occurrenceOn(plan: Plan, day: Day): Occurrence {
  const to = plan.moves?.find((move) => move.day === day)?.to;
  return {
    plan,
    day,
    dueDay: to ? plannedDay(to) : day,
    time: to ? plannedTime(to) : plan.time,
    outcome: plan.outcomes.get(day),
  };
}

/** A rule that counts from the last time it was done knows only its next day. */
function seekAfterDone({ start, outcomes, pauses = [] }: Plan, wait: number): Seek {
  let next = start;
  for (const [day, { doneAt }] of outcomes) {
    next = laterDay(next, laterDay(addDays(day, 1), addDays(localDay(new Date(doneAt)), wait)));
  }
  for (const { from, until } of pauses) if (next >= from && next < until) next = until;
  const only = toDayNumber(next);
  return (from) => (from <= only ? only : Infinity);
}

const seekerOf = memoEach((plan: Plan, rule: RepeatRule): Seek =>
  rule.freq === 'interval' && rule.afterDone
    ? seekAfterDone(plan, rule.intervalDays ?? 1)
    : seekerFor(plan.start, rule),
);

function openInSeries(plan: Plan, rule: RepeatRule, from: Day, to: Day, limit: number): Occurrence[] {
  const { outcomes, moves, pauses, time, endDate = LAST_DAY } = plan;
  const seek = seekerOf(plan, rule);
  const isFree = (day: Day): boolean =>
    !outcomes.has(day) && !pauses?.some((pause) => day >= pause.from && day < pause.until);

  const open: Occurrence[] = [];
  const last = toDayNumber(earlierDay(to, endDate));
  for (let next = seek(toDayNumber(from)); next <= last && open.length < limit; next = seek(next + 1)) {
    const day = toDay(next);
    if (isFree(day) && !moves?.some((move) => move.day === day)) open.push({ plan, day, dueDay: day, time });
  }
  if (!moves?.length) return open;

  for (const { day } of moves) {
    const moved = occurrenceOn(plan, day);
    const isInSeries = day <= endDate && seek(toDayNumber(day)) === toDayNumber(day);
    if (isInSeries && isFree(day) && moved.dueDay >= from && moved.dueDay <= to) open.push(moved);
  }
  return open.sort(byDueTime).slice(0, limit);
}

/** The plan's first `limit` occurrences due from `from` to `to` that are neither done nor skipped. */
export function openBetween(plan: Plan, from: Day, to: Day, limit: number = Infinity): readonly Occurrence[] {
  if (plan.off) return NONE;
  if (plan.repeat) return openInSeries(plan, plan.repeat, from, to, limit);
  const { start } = plan;
  return start < from || start > to || plan.outcomes.has(start) ? NONE : [occurrenceOn(plan, start)];
}

/** Whether an outcome of this day still shows. A series whose first date moved keeps its history, unless it lapses. */
export function isInHistory({ start, repeat, type, endDate = LAST_DAY }: Plan, day: Day): boolean {
  return repeat ? day <= endDate && (day >= start || type.whenMissed !== 'lapse') : day === start;
}

/** Done and skipped occurrences, in no order. They stay when the rule later changes. */
export function settledBetween(plan: Plan, from: Day, to: Day): readonly Occurrence[] {
  if (plan.outcomes.size === 0) return NONE;
  const settled: Occurrence[] = [];
  for (const day of plan.outcomes.keys()) {
    if ((!plan.moves && (day < from || day > to)) || !isInHistory(plan, day)) continue;
    const occurrence = occurrenceOn(plan, day);
    if (occurrence.dueDay >= from && occurrence.dueDay <= to) settled.push(occurrence);
  }
  return settled;
}

export function nextOpen(plan: Plan, from: Day): Occurrence | undefined {
  return openBetween(plan, from, LAST_DAY, 1)[0];
}

/** The occurrence with this place in the series, if it exists and is still open. */
export function openOn(plan: Plan, day: Day): Occurrence | undefined {
  const { dueDay } = occurrenceOn(plan, day);
  return openBetween(plan, dueDay, dueDay).find((occurrence) => occurrence.day === day);
}
