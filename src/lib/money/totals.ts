import { ascending } from '@/lib/order';

import type { Currency, Minor, Money } from './currencies';

/** The default currency, then the others by code. */
export const homeFirst = <Item extends { currency: Currency }>(
  home: Currency,
): ((a: Item, b: Item) => number) => ascending(({ currency }) => (currency === home ? '' : currency));

/** One sum for each currency. Nothing is ever converted. */
export function totalsByCurrency<Item extends { currency?: Currency }>(
  items: readonly Item[],
  minorOf: (item: Item) => Minor,
  home: Currency,
): Money[] {
  const sums = new Map<Currency, Minor>();
  for (const item of items) {
    const currency = item.currency ?? home;
    sums.set(currency, (sums.get(currency) ?? 0) + minorOf(item));
  }
  return [...sums].map(([currency, minor]) => ({ currency, minor })).sort(homeFirst(home));
}

/** Whole-number division, with a half rounded up. */
export function divideHalfUp(minor: Minor, divisor: number): Minor {
  const remainder = minor % divisor;
  return (minor - remainder) / divisor + (2 * remainder >= divisor ? 1 : 0);
}
