/** An ISO 4217 code, `TRY`. */
export type Currency = string;

/** A whole number of a currency's smallest unit: 1250 is ₺12.50, or ¥1,250. */
export type Minor = number;

export interface Money {
  minor: Minor;
  currency: Currency;
}

export const isCurrency = (text: string): boolean => /^[A-Z]{3}$/.test(text);

const codes = (list: string): Set<Currency> => new Set(list.split(' '));

// Intl knows these too, but its answers differ between phones, and stored amounts must not.
const NO_DECIMALS = codes('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF');
const THREE_DECIMALS = codes('BHD IQD JOD KWD LYD OMR TND');

export function decimalsOf(currency: Currency): number {
  if (NO_DECIMALS.has(currency)) return 0;
  return THREE_DECIMALS.has(currency) ? 3 : 2;
}

export const SIGNS: Readonly<Record<Currency, string>> = {
  TRY: '₺',
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  INR: '₹',
  RUB: '₽',
  UAH: '₴',
  AZN: '₼',
  KRW: '₩',
};

/** Currencies that are written at home with another's sign. */
const BORROWERS: Readonly<Record<string, Set<Currency>>> = {
  $: codes('ARS AUD CAD CLP COP HKD MXN NZD SGD TWD'),
  '£': codes('EGP GIP'),
  '¥': codes('CNY'),
};

/** What people write in place of a sign. */
const WORDS = new Map(Object.entries({ TL: '₺', LIRA: '₺', LİRA: '₺', EURO: '€', AVRO: '€', DOLAR: '$' }));

/** The currency that a typed sign, code or word stands for, where `current` is the likeliest. */
export function currencyMarked(typed: string, current: Currency): Currency | undefined {
  const written = typed.toUpperCase().replace(/\.$/, '');
  const mark = WORDS.get(written) ?? written;
  if (mark === current || BORROWERS[mark]?.has(current)) return current;
  return Object.keys(SIGNS).find((code) => code === mark || SIGNS[code] === mark);
}
