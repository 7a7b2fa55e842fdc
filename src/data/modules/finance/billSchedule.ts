import type { Day } from '@/lib/dates/days';
import type { RepeatRule } from '@/lib/recurrence/rule';

import type { BillState } from './billPlans';
import type { Bill } from './schema';

/** The date that a bill's editor shows, and the changes that a new date or rule makes. */
export interface EditedSchedule {
  day: Day;
  /** The day is the next unpaid one of a series, not its first. */
  isNext: boolean;
  withDay(day: Day): Partial<Bill>;
  withRule(repeat: RepeatRule | undefined): Partial<Bill>;
}

/**
 * Once a series has a payment, changes apply from its next unpaid date on.
 * Moving its first date instead would bring back every paid month as an unpaid one.
 */
export function editedSchedule(edited: Bill, stored: BillState | undefined): EditedSchedule {
  if (!stored?.last || !(stored.bill.repeat ?? stored.bill.restartsOn)) {
    return {
      day: edited.restartsOn ?? edited.dueDate,
      isNext: false,
      withDay: (dueDate) => ({ dueDate, restartsOn: undefined }),
      withRule: (repeat) => ({ repeat }),
    };
  }
  const { bill, next, last } = stored;
  const storedDay = (next ?? last).day;
  const day = edited.restartsOn && edited.restartsOn !== bill.restartsOn ? edited.restartsOn : storedDay;
  const changed = (to: Day, repeat: RepeatRule | undefined): Partial<Bill> => {
    const isAsStored = to === storedDay && JSON.stringify(repeat) === JSON.stringify(bill.repeat);
    return { repeat, restartsOn: isAsStored ? bill.restartsOn : to };
  };
  return {
    day,
    isNext: true,
    withDay: (to) => changed(to, edited.repeat),
    withRule: (repeat) => changed(day, repeat),
  };
}
