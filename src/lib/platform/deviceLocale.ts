import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/lib/i18n/locale';

import { regionalDefaults } from './regionalDefaults';

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  const supported = locales.find(({ languageCode }) => languageCode === 'tr' || languageCode === 'en');
  const language = supported?.languageCode === 'tr' ? 'tr' : 'en';
  const region = regionalDefaults(locales[0].languageTag);
  return {
    language,
    uses24HourClock: calendar.uses24hourClock ?? true,
    // expo-localization counts from Sunday.
    firstWeekday: calendar.firstWeekday ? calendar.firstWeekday - 1 || 7 : region.firstWeekday,
    currency: locales[0].currencyCode ?? region.currency,
    timeZone: calendar.timeZone ?? '',
  };
}
