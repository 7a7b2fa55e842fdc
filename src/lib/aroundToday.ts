import type { Day } from './dates/days';
import type { PlannedAt } from './dates/wallClock';
import { partition, sortedBy } from './groups';

/** Each part begins with the item nearest to today. One that has begun and not ended is upcoming. */
export function aroundToday<Item>(
  items: readonly Item[],
  today: Day,
  startOf: (item: Item) => PlannedAt,
  endOf: (item: Item) => PlannedAt = startOf,
): Record<'upcoming' | 'past', Item[]> {
  const [upcoming, past] = partition(sortedBy(items, startOf), (item) => endOf(item) >= today);
  return { upcoming, past: past.reverse() };
}
