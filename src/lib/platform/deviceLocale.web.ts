import { preferredLanguage } from '@/lib/i18n/locale';

import type * as device from './deviceLocale';

const CURRENCIES: Record<string, string> = { TR: 'TRY', GB: 'GBP', US: 'USD', CA: 'CAD', AU: 'AUD' };
const SUNDAY_FIRST_AND_12_HOURS = ['US', 'CA'];

/** A browser reports only languages. The zone is told by its offset, since starting Intl slows the launch. */
export const readDeviceLocale: typeof device.readDeviceLocale = () => {
  const [language, region = language === 'tr' ? 'TR' : 'US'] = navigator.language.split('-');
  const isAmerican = SUNDAY_FIRST_AND_12_HOURS.includes(region);
  return {
    language: preferredLanguage(navigator.languages),
    uses24HourClock: !isAmerican,
    firstWeekday: isAmerican ? 7 : 1,
    currency: CURRENCIES[region] ?? 'EUR',
    timeZone: String(new Date().getTimezoneOffset()),
  };
};
