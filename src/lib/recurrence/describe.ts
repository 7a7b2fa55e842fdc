import { type Day, dateOf, type Weekday, weekdayOf, weekFrom } from '@/lib/dates/days';
import { formatDay, formatWeekday } from '@/lib/dates/format';
import type { Locale } from '@/lib/i18n/locale';
import { defineMessages, plural } from '@/lib/i18n/messages';

import { LAST_DATE, LAST_WEEK, type RepeatRule } from './rule';

const everyNth = (count: number, unit: string): string => `Every ${count === 1 ? unit : plural(count, unit)}`;

export const repeatWords = defineMessages({
  en: {
    and: 'and',
    weekday: (name: string) => name,
    workdays: 'Every weekday',
    days: (count: number) => everyNth(count, 'day'),
    afterDone: (count: number) => `${plural(count, 'day')} after it was last done`,
    weeks: (count: number, days: string) =>
      count === 1 ? `Every ${days}` : `${everyNth(count, 'week')} on ${days}`,
    months: (count: number, day: string) => `${everyNth(count, 'month')} on ${day}`,
    years: (count: number, date: string) => `${everyNth(count, 'year')} on ${date}`,
    date: (date: number) => (date === LAST_DATE ? 'the last day' : `day ${date}`),
    nthWeekday: (week: number, day: string) =>
      `the ${week === LAST_WEEK ? 'last' : ['first', 'second', 'third', 'fourth'][week - 1]} ${day}`,
    until: (rule: string, date: string) => `${rule}, until ${date}`,
  },
  tr: {
    and: 've',
    // A weekday is capitalised only as part of a date.
    weekday: (name) => name.toLowerCase(),
    workdays: 'Hafta içi her gün',
    days: (count) => (count === 1 ? 'Her gün' : `${count} günde bir`),
    afterDone: (count) => `Tamamlandıktan ${count} gün sonra`,
    weeks: (count, days) => (count === 1 ? `Her ${days}` : `${count} haftada bir, ${days}`),
    months: (count, day) => (count === 1 ? `Her ayın ${day}` : `${count} ayda bir, ayın ${day}`),
    years: (count, date) => (count === 1 ? `Her yıl ${date}` : `${count} yılda bir, ${date}`),
    date: (date) => (date === LAST_DATE ? 'son günü' : `${date}. günü`),
    nthWeekday: (week, day) =>
      `${week === LAST_WEEK ? 'son' : ['ilk', 'ikinci', 'üçüncü', 'dördüncü'][week - 1]} ${day} günü`,
    until: (rule, date) => `${rule}, ${date} tarihine kadar`,
  },
});

/** The weekday's name, as it stands inside a sentence. */
export const weekdayInWords = (weekday: Weekday, locale: Locale): string =>
  repeatWords[locale.language].weekday(formatWeekday(weekday, 'long', locale));

function describeWeekly({ weekdays, every = 1 }: RepeatRule, start: Day, locale: Locale): string {
  const words = repeatWords[locale.language];
  const wanted = weekdays?.length ? weekdays : [weekdayOf(start)];
  const chosen = weekFrom(locale.firstWeekday).filter((weekday) => wanted.includes(weekday));
  if (every === 1 && chosen.length === 7) return words.days(1);
  if (every === 1 && chosen.length === 5 && chosen.every((weekday) => weekday <= 5)) return words.workdays;
  const names = chosen.map((weekday) =>
    chosen.length > 2 ? formatWeekday(weekday, 'short', locale) : weekdayInWords(weekday, locale),
  );
  const leading = names.slice(0, -1).join(', ');
  return words.weeks(every, leading ? `${leading} ${words.and} ${names.at(-1)}` : names.join());
}

function describeRule(rule: RepeatRule, start: Day, locale: Locale): string {
  const words = repeatWords[locale.language];
  const { every = 1, intervalDays = 1, monthWeek, monthDay = dateOf(start) } = rule;
  switch (rule.freq) {
    case 'daily':
      return words.days(1);
    case 'interval':
      return rule.afterDone ? words.afterDone(intervalDays) : words.days(intervalDays);
    case 'weekly':
      return describeWeekly(rule, start, locale);
    case 'monthly': {
      const weekday = weekdayInWords(rule.weekdays?.[0] ?? weekdayOf(start), locale);
      return words.months(every, monthWeek ? words.nthWeekday(monthWeek, weekday) : words.date(monthDay));
    }
    case 'yearly':
      return words.years(every, formatDay(start, 'monthDay', locale).replace(/^\d+/, String(monthDay)));
  }
}

/** The rule in words: "Every Monday and Wednesday, until 30 Jun 2027". */
export function describeRepeat(rule: RepeatRule, start: Day, locale: Locale, endDate?: Day): string {
  const text = describeRule(rule, start, locale);
  return endDate ? repeatWords[locale.language].until(text, formatDay(endDate, 'date', locale)) : text;
}
