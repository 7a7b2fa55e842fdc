import moment from 'moment';

import type { Series } from '@/lib/recurrence/series';

/** Whether a series falls on a local day, worked out the slow and obvious way with moment. */
export function fallsOn({ start, repeat, endDate }: Series, day: moment.Moment): boolean {
  const text = day.format('YYYY-MM-DD');
  if (text < start || (endDate && text > endDate)) return false;
  if (!repeat) return text === start;

  const first = moment(start);
  const every = repeat.every ?? 1;
  const daysOn = (from: moment.Moment, to: moment.Moment) => Math.round(to.diff(from, 'hours') / 24);
  const monthsOn = (day.year() - first.year()) * 12 + day.month() - first.month();
  const isTheDate = () => day.date() === Math.min(repeat.monthDay ?? first.date(), day.daysInMonth());
  const weekdays = repeat.weekdays?.length ? repeat.weekdays : [first.isoWeekday()];

  switch (repeat.freq) {
    case 'daily':
      return true;
    case 'interval':
      return daysOn(first, day) % repeat.intervalDays === 0;
    case 'weekly': {
      const weeksOn = daysOn(first.clone().startOf('isoWeek'), day.clone().startOf('isoWeek')) / 7;
      return weeksOn % every === 0 && weekdays.includes(day.isoWeekday());
    }
    case 'yearly':
      return monthsOn % (12 * every) === 0 && isTheDate();
    case 'monthly': {
      if (monthsOn % every !== 0) return false;
      if (!repeat.monthWeek) return isTheDate();
      const isLast = day.date() + 7 > day.daysInMonth();
      const isTheWeek = repeat.monthWeek < 0 ? isLast : Math.ceil(day.date() / 7) === repeat.monthWeek;
      return isTheWeek && day.isoWeekday() === weekdays[0];
    }
  }
}

export function oracleDays(series: Series, from: string, to: string): string[] {
  const days = [];
  for (const day = moment(from); day.format('YYYY-MM-DD') <= to; day.add(1, 'day')) {
    if (fallsOn(series, day)) days.push(day.format('YYYY-MM-DD'));
  }
  return days;
}
