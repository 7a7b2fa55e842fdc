import { getCalendars, getLocales } from 'expo-localization';

import { type DeviceLocale, preferredLanguage } from '@/lib/i18n/locale';

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
  return {
    language: preferredLanguage(locales.map(({ languageTag }) => languageTag)),
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization counts from Sunday.
    firstWeekday: firstWeekday ? firstWeekday - 1 || 7 : 1,
    currency: locales[0].currencyCode ?? 'EUR',
    timeZone: timeZone ?? '',
  };
}
