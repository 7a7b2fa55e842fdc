import type { Weekday } from '@/lib/dates/days';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly', 'interval'] as const;

export type Frequency = (typeof FREQUENCIES)[number];

export const LAST_WEEK = -1;

/** A monthly rule on this date falls on the last day of every month. */
export const LAST_DATE = 31;

export interface RepeatRule {
  freq: Frequency;
  /** Weekly: the chosen days. Monthly with `monthWeek`: the one day. Default: the first date's weekday. */
  weekdays?: Weekday[];
  /** Interval: every this many days. */
  intervalDays?: number;
  /** Interval: count from the day it was last done, not from the first date. */
  afterDone?: boolean;
  /** Weekly, monthly or yearly: every this many weeks, months or years. Weeks begin on Monday. */
  every?: number;
  /** Monthly: the 1st to 4th such weekday of the month, or `LAST_WEEK`. */
  monthWeek?: number;
  /** Monthly or yearly: the date to aim for, when the first date's month is too short to hold it. */
  monthDay?: number;
}
