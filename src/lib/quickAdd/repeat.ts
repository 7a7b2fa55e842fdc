import {
  addDays,
  type Day,
  dateOf,
  LAST_DAY,
  laterDay,
  type Weekday,
  weekdayOf,
  WEEKDAYS,
} from '@/lib/dates/days';
import { LAST_DATE, type RepeatRule } from '@/lib/recurrence/rule';
import { seriesDays } from '@/lib/recurrence/series';

import { addUnits, dayOf, firstDayOfRule, weekdaysOf } from './days';
import type { Meaning, Unit } from './meaning';

const DAYS_IN: Record<Unit, number> = { day: 1, week: 7, month: 30, year: 365 };
const LONGEST_INTERVAL = 3650;

/** An end this little before the start is a slip. Any earlier, and it means the next year. */
const SLIP_DAYS = 60;

export interface Repeat {
  start: Day;
  repeat: RepeatRule;
}

function remainingWeekdays(said: Meaning): Weekday[] | undefined {
  const named = weekdaysOf(said);
  const remaining = said.except && (named ?? WEEKDAYS).filter((day) => !said.except?.includes(day));
  return remaining?.length ? remaining : named;
}

function monthly(said: Meaning, from: Day, every: Pick<RepeatRule, 'every'>): Repeat {
  const { monthWeek, weekdays, monthEnd, date } = said;
  if (monthWeek) {
    const rule: RepeatRule = { freq: 'monthly', monthWeek, weekdays };
    return { start: firstDayOfRule(rule, from), repeat: { ...rule, ...every } };
  }
  const monthDay = monthEnd ? LAST_DATE : (date ?? dateOf(from));
  const start = firstDayOfRule({ freq: 'monthly', monthDay }, from);
  return { start, repeat: { freq: 'monthly', ...every, ...(dateOf(start) !== monthDay && { monthDay }) } };
}

/** The rule, and its first day on or after `from`. `said` holds the repeat and any date that places it. */
export function repeatOf(said: Meaning, from: Day): Repeat {
  const { count = 1, afterDone } = said;
  const unit = said.unit ?? (said.monthWeek ? 'month' : 'week');
  const every = count > 1 ? { every: count } : {};
  const weekdays = remainingWeekdays(said);
  if (afterDone) {
    const intervalDays = Math.min(count * DAYS_IN[unit], LONGEST_INTERVAL);
    return { start: from, repeat: { freq: 'interval', intervalDays, afterDone } };
  }
  if (unit === 'month') return monthly(said, from, every);
  if (unit === 'year') {
    const start = said.month ? dayOf({ ...said, unit: undefined, year: undefined }, from) : from;
    return { start, repeat: { freq: 'yearly', ...every } };
  }
  if (unit === 'week' || weekdays) {
    const rule: RepeatRule = { freq: 'weekly', weekdays: weekdays ?? [weekdayOf(from)] };
    return { start: firstDayOfRule(rule, from), repeat: { ...rule, ...every } };
  }
  return { start: from, repeat: count > 1 ? { freq: 'interval', intervalDays: count } : { freq: 'daily' } };
}

/** "Every Friday at midnight" rings as Saturday begins. */
export function oneDayLater({ start, repeat }: Repeat): Repeat {
  if (repeat.freq !== 'weekly') return { start, repeat };
  const weekdays = repeat.weekdays?.map((day) => (day % 7) + 1).sort();
  return { start: addDays(start, 1), repeat: { ...repeat, weekdays } };
}

export function endOf(said: Meaning, series: Repeat, today: Day): Day {
  const { count = 1, unit, times, lasting } = said;
  if (times) return seriesDays(series, series.start, LAST_DAY, times).at(-1) ?? series.start;
  if (lasting && unit) return addDays(addUnits(series.start, count, unit), -1);
  const from = said.month ? laterDay(today, addDays(series.start, -SLIP_DAYS)) : series.start;
  return dayOf(said, today, from);
}
