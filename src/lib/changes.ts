interface Change<Item> {
  /** Where the two lists first differ. */
  index: number;
  removed: Item[];
  added: Item[];
}

/** The stretch in which two versions of an immutable list differ, compared by identity. */
export function changedStretch<Item>(before: readonly Item[], after: readonly Item[]): Change<Item> {
  const shared = Math.min(before.length, after.length);
  let head = 0;
  while (head < shared && before[head] === after[head]) head++;
  let tail = 0;
  while (tail < shared - head && before[before.length - 1 - tail] === after[after.length - 1 - tail]) tail++;
  return {
    index: head,
    removed: before.slice(head, before.length - tail),
    added: after.slice(head, after.length - tail),
  };
}
