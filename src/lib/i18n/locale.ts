import type { Weekday } from '@/lib/dates/days';

import type { Language } from './messages';

export interface Locale {
  language: Language;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}

export interface DeviceLocale extends Locale {
  currency: string;
  timeZone: string;
}

const MONDAY: Weekday = 1;

export function resolveLocale(choice: Language | 'system', device: Locale): Locale {
  const language = choice === 'system' ? device.language : choice;
  return {
    language,
    uses24HourClock: device.uses24HourClock,
    firstWeekday: language === 'tr' ? MONDAY : device.firstWeekday,
  };
}
