import { nextOpen } from '@/data/agenda/occurrences';
import { addDays, type Day } from '@/lib/dates/days';
import { followingDate } from '@/lib/recurrence/anchor';
import type { RepeatRule } from '@/lib/recurrence/rule';
import { nextSeriesDay } from '@/lib/recurrence/series';

import { isSeries, seriesOf } from './billDates';
import type { BillState } from './billPlans';
import type { Bill } from './schema';

/** The date that a bill's editor shows, and the changes that a new date or rule makes. */
interface Schedule {
  day: Day;
  /** The day is the next unpaid one of a series, not its first. */
  isNext: boolean;
  change(day: Day, repeat: RepeatRule | undefined): Partial<Bill>;
}

const fromFirstDate = (edited: Bill): Schedule => ({
  day: seriesOf(edited).start,
  isNext: false,
  change: (dueDate, repeat) => ({ dueDate, repeat, restartsOn: undefined }),
});

/** The date of a paid one-time bill can be corrected. With a rule, a later date is the next one, and is not paid. */
function afterOnlyPayment(edited: Bill, { dueDate }: Bill): Schedule {
  const { repeat: rule, restartsOn } = edited;
  if (!rule) {
    return {
      ...fromFirstDate(edited),
      change: (day, repeat) =>
        repeat && day > dueDate ? { dueDate, repeat, restartsOn: day } : { dueDate: day, repeat },
    };
  }
  const day = restartsOn ?? nextSeriesDay(seriesOf(edited), addDays(edited.dueDate, 1)) ?? dueDate;
  return {
    day,
    isNext: true,
    change: (to, repeat) => ({ repeat, restartsOn: repeat && (to === day ? restartsOn : to) }),
  };
}

/** Moving the first date of a series with payments would bring back every paid month as an unpaid one. */
function fromNextDate(edited: Bill, bill: Bill, storedDay: Day): Schedule {
  return {
    day: edited.restartsOn && edited.restartsOn !== bill.restartsOn ? edited.restartsOn : storedDay,
    isNext: true,
    change(day, repeat) {
      const isAsStored = day === storedDay && JSON.stringify(repeat) === JSON.stringify(bill.repeat);
      return { repeat, restartsOn: isAsStored ? bill.restartsOn : day };
    },
  };
}

function scheduleOf(edited: Bill, stored: BillState | undefined): Schedule {
  if (!stored?.last) return fromFirstDate(edited);
  const { bill, plan, last } = stored;
  if (!isSeries(bill)) return afterOnlyPayment(edited, bill);
  return fromNextDate(edited, bill, (nextOpen(plan, plan.start) ?? last).day);
}

interface EditedSchedule extends Omit<Schedule, 'change'> {
  withDay(day: Day): Partial<Bill>;
  withRule(repeat: RepeatRule | undefined): Partial<Bill>;
}

export function editedSchedule(edited: Bill, stored: BillState | undefined): EditedSchedule {
  const { day, isNext, change } = scheduleOf(edited, stored);
  return {
    day,
    isNext,
    withDay: (to) => change(to, edited.repeat && followingDate(edited.repeat, day, to)),
    withRule: (repeat) => change(day, repeat),
  };
}
