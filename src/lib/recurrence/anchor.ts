import { type Day, dateOf, weekdayOf } from '@/lib/dates/days';

import { LAST_WEEK, type RepeatRule } from './rule';

/** Spells out what a rule takes from its first date, so that it means the same from any other. */
export function spelledOut(rule: RepeatRule, start: Day): RepeatRule {
  if (rule.freq === 'daily' || rule.freq === 'interval') return rule;
  if (rule.freq === 'weekly' || (rule.freq === 'monthly' && rule.monthWeek)) {
    return rule.weekdays?.length ? rule : { ...rule, weekdays: [weekdayOf(start)] };
  }
  return { ...rule, monthDay: rule.monthDay ?? dateOf(start) };
}

/** Which of its month's such weekdays a day is. A fifth one is the last. */
export function monthWeekOf(day: Day): number {
  return dateOf(day) > 28 ? LAST_WEEK : Math.ceil(dateOf(day) / 7);
}

/** The rule after the user picked another date: what followed the old date now follows the new one. */
export function followingDate(rule: RepeatRule, from: Day, to: Day): RepeatRule {
  if (rule.freq === 'weekly') {
    const followedDate = rule.weekdays?.length === 1 && rule.weekdays[0] === weekdayOf(from);
    return followedDate ? { ...rule, weekdays: [weekdayOf(to)] } : rule;
  }
  const monthWeek = rule.monthWeek && monthWeekOf(to);
  return { ...rule, monthWeek, weekdays: undefined, monthDay: undefined };
}
