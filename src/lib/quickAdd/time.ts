import { type Time, toTime } from '@/lib/dates/wallClock';

import type { DayPart, Meaning } from './meaning';

/** Minutes from the start of the named day. The small hours of its night count on past 24:00. */
export type Minutes = number;

export const DAY_MINUTES = 24 * 60;
const HALF_DAY = DAY_MINUTES / 2;

/** Typed at 17:00, "at 8" is this evening. */
const SOON: Minutes = 6 * 60;

const USUAL_HOURS: Record<DayPart, number> = {
  morning: 9,
  noon: 12,
  afternoon: 15,
  lateAfternoon: 17,
  evening: 19,
  night: 21,
  midnight: 24,
};

/** The first of the twelve hours in which an hour of that part of the day falls. */
const EARLIEST_HOURS: Record<DayPart, number> = {
  morning: 1,
  noon: 10,
  afternoon: 12,
  lateAfternoon: 12,
  evening: 15,
  night: 18,
  midnight: 18,
};

/** With nothing to go by, "at 7" is in the morning and "at 6" in the evening. */
const EARLIEST_WAKING_HOUR = 7;

export const timeOf = (minutes: Minutes): Time => toTime(Math.floor(minutes / 60) % 24, minutes % 60);

function hourOfDay(hour: number, { half, part, hint }: Meaning): number {
  const isNight = part === 'night' || part === 'midnight';
  if (hour > 12) return hour;
  if (half === 'pm') return (hour % 12) + 12;
  if (half === 'am' || hour === 0) return (hour % 12) + (isNight && hour % 12 < 6 ? 24 : 0);
  const said = part ?? (half ? undefined : hint);
  if (!said && half) return hour;
  const earliest = said ? EARLIEST_HOURS[said] : EARLIEST_WAKING_HOUR;
  return earliest + ((hour - earliest + 24) % 12);
}

/** The time of day meant, if any. It may depend on `now`, when the line names today or no day. */
export function minutesOf(
  meaning: Meaning,
  now: Minutes,
  day: 'today' | 'none' | 'other',
): Minutes | undefined {
  const { hour, minute, minutesTo = 0, half, part, hint } = meaning;
  if (hour === undefined) {
    if (!part) return undefined;
    const usual = USUAL_HOURS[part] * 60;
    // "This evening" at 20:10 is 21:00.
    return day === 'today' && usual <= now ? now - (now % 60) + 60 : usual;
  }
  const minutes = hourOfDay(hour, meaning) * 60 + (minute ?? 0) - minutesTo;
  if (!(half ?? part ?? hint) && hour < 12 && minutes < HALF_DAY && minutes <= now) {
    const later = minutes + HALF_DAY;
    const isSoon = minute === undefined && later > now && later - now <= SOON;
    if (day === 'today' || (day === 'none' && isSoon)) return later;
  }
  return minutes < 0 ? minutes + DAY_MINUTES : minutes;
}
