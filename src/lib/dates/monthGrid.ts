import {
  addDays,
  dateOf,
  type Day,
  firstDayOf,
  lastDayOf,
  type Month,
  type Weekday,
  weekdayOf,
} from './days';

/** The month as rows of seven. Places before its first day and after its last are empty. */
export function monthGrid(month: Month, firstWeekday: Weekday): (Day | undefined)[][] {
  const first = firstDayOf(month);
  const length = dateOf(lastDayOf(month));
  const lead = (weekdayOf(first) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, place) => {
      const offset = week * 7 + place - lead;
      return offset >= 0 && offset < length ? addDays(first, offset) : undefined;
    }),
  );
}
