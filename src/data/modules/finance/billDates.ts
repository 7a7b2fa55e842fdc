import type { Day } from '@/lib/dates/days';
import { type Series, seriesDays } from '@/lib/recurrence/series';

import type { Bill, Transaction } from './schema';

/** The bill's present schedule. */
export const seriesOf = ({ dueDate, restartsOn, repeat }: Bill): Series => ({
  start: restartsOn ?? dueDate,
  repeat,
});

export const isScheduled = (bill: Bill, day: Day): boolean => seriesDays(seriesOf(bill), day, day).length > 0;

/** It repeats, or did until its rule was taken away. */
export const isSeries = ({ repeat, restartsOn }: Bill): boolean =>
  repeat !== undefined || restartsOn !== undefined;

/** Which of the bill's dates its expense paid. */
export const paidDayOf = ({ billDay }: Transaction, { dueDate }: Bill): Day => billDay ?? dueDate;
