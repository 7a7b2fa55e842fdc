/** A comparator on a key that sorts by `<`: a number, a day, a time or an instant. */
export function ascending<Item>(keyOf: (item: Item) => string | number): (a: Item, b: Item) => number {
  return (a, b) => {
    const left = keyOf(a);
    const right = keyOf(b);
    return left < right ? -1 : left > right ? 1 : 0;
  };
}

export function descending<Item>(keyOf: (item: Item) => string | number): (a: Item, b: Item) => number {
  const compare = ascending(keyOf);
  return (a, b) => compare(b, a);
}
