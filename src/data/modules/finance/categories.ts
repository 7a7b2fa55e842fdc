import type { Language, Localized } from '@/lib/i18n/messages';
import { fold } from '@/lib/text/fold';

import type { Transaction } from './schema';

export const BILLS: Localized = { en: 'Bills', tr: 'Faturalar' };
const OTHER: Localized = { en: 'Other', tr: 'Diğer' };

export const SUGGESTED_CATEGORIES: Record<Transaction['type'], readonly Localized[]> = {
  expense: [
    { en: 'Groceries', tr: 'Market' },
    BILLS,
    { en: 'Rent', tr: 'Kira' },
    { en: 'Transport', tr: 'Ulaşım' },
    { en: 'Health', tr: 'Sağlık' },
    { en: 'Eating out', tr: 'Yeme içme' },
    OTHER,
  ],
  income: [{ en: 'Salary', tr: 'Maaş' }, { en: 'Gift', tr: 'Hediye' }, OTHER],
};

const suggestedByName = new Map(
  Object.values(SUGGESTED_CATEGORIES)
    .flat()
    .flatMap((names) => Object.values(names).map((name) => [name, names] as const)),
);

/** A suggested category follows the app's language. The user's own stay as they were typed. */
export const categoryName = (category: string, language: Language): string =>
  suggestedByName.get(category)?.[language] ?? category;

const suggestedByKey = new Map([...suggestedByName].map(([name, { en }]) => [fold(name), fold(en)]));

/** The same for "Bills", "bills" and "Faturalar". */
export function categoryKey(category: string): string {
  const key = fold(category.trim());
  return suggestedByKey.get(key) ?? key;
}
