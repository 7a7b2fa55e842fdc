import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/lib/i18n/locale';

const CURRENCIES: Record<string, string> = { TR: 'TRY', GB: 'GBP', US: 'USD', CA: 'CAD', AU: 'AUD' };
const SUNDAY_FIRST_AND_12_HOURS = ['US', 'CA'];

/** For browsers, which report no currency, first weekday or clock style. */
function regionalDefaults(languageTag: string): Omit<DeviceLocale, 'language' | 'timeZone'> {
  const [language, region = language === 'tr' ? 'TR' : 'US'] = languageTag.split('-');
  const isAmerican = SUNDAY_FIRST_AND_12_HOURS.includes(region);
  return {
    currency: CURRENCIES[region] ?? 'EUR',
    firstWeekday: isAmerican ? 7 : 1,
    uses24HourClock: !isAmerican,
  };
}

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  const supported = locales.find(({ languageCode }) => languageCode === 'tr' || languageCode === 'en');
  const language = supported?.languageCode === 'tr' ? 'tr' : 'en';
  const region = regionalDefaults(locales[0].languageTag);
  return {
    language,
    uses24HourClock: calendar.uses24hourClock ?? region.uses24HourClock,
    // expo-localization counts from Sunday.
    firstWeekday: calendar.firstWeekday ? calendar.firstWeekday - 1 || 7 : region.firstWeekday,
    currency: locales[0].currencyCode ?? region.currency,
    timeZone: calendar.timeZone ?? '',
  };
}
