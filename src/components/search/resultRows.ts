import { useDeferredValue } from 'react';

/** About as many rows as show above the keyboard. */
const URGENT_ROWS = 5;

interface Slot<Hit> {
  key: string;
  hit: Hit;
}

/** Keys hits by their place, so that a keystroke rewrites rows instead of building new ones. */
export const inSlots = <Hit>(group: string, hits: readonly Hit[]): Slot<Hit>[] =>
  hits.map((hit, place) => ({ key: `${group}:${place}`, hit }));

/** When results first appear, the top rows are painted at once and the others just after. */
export function useTopRowsFirst<Row>(rows: Row[], hasResults: boolean): Row[] {
  const hadResults = useDeferredValue(hasResults);
  return hasResults && !hadResults ? rows.slice(0, URGENT_ROWS) : rows;
}
