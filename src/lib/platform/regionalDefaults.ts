import type { DeviceLocale } from '@/lib/i18n/locale';

const CURRENCIES: Record<string, string> = { TR: 'TRY', GB: 'GBP', US: 'USD', CA: 'CAD', AU: 'AUD' };
const SUNDAY_FIRST = ['US', 'CA'];

/** For browsers, which report neither a currency nor a first weekday. */
export function regionalDefaults(languageTag: string): Pick<DeviceLocale, 'currency' | 'firstWeekday'> {
  const [language, region = language === 'tr' ? 'TR' : 'US'] = languageTag.split('-');
  return { currency: CURRENCIES[region] ?? 'EUR', firstWeekday: SUNDAY_FIRST.includes(region) ? 7 : 1 };
}
