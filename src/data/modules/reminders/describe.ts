import type { ModuleContext } from '@/data/module';
import { formatWhen } from '@/lib/dates/format';
import { plannedDay, plannedTime } from '@/lib/dates/wallClock';
import { describeRepeat } from '@/lib/recurrence/describe';

import type { Reminder } from './schema';

/** A reminder's rule or, when it has none, its date. */
export function describeSchedule({ startAt, repeat }: Reminder, { today, locale }: ModuleContext): string {
  const day = plannedDay(startAt);
  return repeat ? describeRepeat(repeat, day, locale) : formatWhen(day, plannedTime(startAt), today, locale);
}
