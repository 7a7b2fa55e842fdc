import {
  type Day,
  dateOf,
  type DayNumber,
  dayNumberOf,
  LAST_DAY,
  monthNumberOf,
  toDay,
  toDayNumber,
  weekdayOfNumber,
  yearOf,
} from '@/lib/dates/days';

import { LAST_WEEK, type RepeatRule } from './rule';

export interface Series {
  start: Day;
  repeat?: RepeatRule;
  /** Included. */
  endDate?: Day;
}

/** Jumps to a rule's first day on or after `from`, however long ago the rule began. */
export type Seek = (from: DayNumber) => DayNumber;

const roundUp = (value: number, step: number): number => Math.ceil(value / step) * step;

function seekByDays(start: DayNumber, step: number): Seek {
  return (from) => (from <= start ? start : start + roundUp(from - start, step));
}

function seekByWeeks(start: DayNumber, { weekdays, every = 1 }: RepeatRule): Seek {
  const monday = start - weekdayOfNumber(start) + 1;
  const period = 7 * every;
  const offsets = weekdays?.length ? weekdays.map((weekday) => weekday - 1) : [start - monday];
  return (from) => {
    const earliest = from < start ? start : from;
    const position = (earliest - monday) % period;
    let wait = period;
    for (let i = 0; i < offsets.length; i++) {
      const distance = ((offsets[i] as number) - position + period) % period;
      if (distance < wait) wait = distance;
    }
    return earliest + wait;
  };
}

function seekByMonths(startDay: Day, rule: RepeatRule, step: number): Seek {
  const start = toDayNumber(startDay);
  const [year, month] = [yearOf(startDay), monthNumberOf(startDay)];
  const weekday = rule.weekdays?.[0] ?? weekdayOfNumber(start);
  const week = rule.freq === 'monthly' ? rule.monthWeek : undefined;
  const date = rule.monthDay ?? dateOf(startDay);

  const dayIn = (monthsOn: number): DayNumber => {
    const first = dayNumberOf(year, month + monthsOn, 1);
    const last = dayNumberOf(year, month + monthsOn + 1, 0);
    if (week === undefined) return Math.min(first + date - 1, last);
    if (week === LAST_WEEK) return last - ((weekdayOfNumber(last) - weekday + 7) % 7);
    return first + ((weekday - weekdayOfNumber(first) + 7) % 7) + 7 * (week - 1);
  };

  return (from) => {
    const earliest = Math.max(from, start);
    const day = toDay(earliest);
    const monthsOn = roundUp((yearOf(day) - year) * 12 + monthNumberOf(day) - month, step);
    const candidate = dayIn(monthsOn);
    return candidate >= earliest ? candidate : dayIn(monthsOn + step);
  };
}

export function seekerFor(start: Day, rule: RepeatRule): Seek {
  switch (rule.freq) {
    case 'daily':
      return seekByDays(toDayNumber(start), 1);
    case 'interval':
      return seekByDays(toDayNumber(start), rule.intervalDays ?? 1);
    case 'weekly':
      return seekByWeeks(toDayNumber(start), rule);
    case 'monthly':
      return seekByMonths(start, rule, rule.every ?? 1);
    case 'yearly':
      return seekByMonths(start, rule, 12 * (rule.every ?? 1));
  }
}

/** The series' days from `from` to `to`, both included, and no more than `limit` of them. */
export function seriesDays(series: Series, from: Day, to: Day, limit: number = Infinity): Day[] {
  const { start, repeat, endDate = LAST_DAY } = series;
  if (!repeat) return start >= from && start <= to ? [start] : [];
  const seek = seekerFor(start, repeat);
  const last = toDayNumber(endDate < to ? endDate : to);
  const days: Day[] = [];
  for (let day = seek(toDayNumber(from)); day <= last && days.length < limit; day = seek(day + 1)) {
    days.push(toDay(day));
  }
  return days;
}

export function nextSeriesDay(series: Series, from: Day): Day | undefined {
  return seriesDays(series, from, LAST_DAY, 1)[0];
}
