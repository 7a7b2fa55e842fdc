import type { ModuleContext } from '@/data/module';
import type { Reminder } from '@/data/modules/reminders/schema';
import type { Locale } from '@/lib/i18n/locale';

export const english: Locale = { language: 'en', uses24HourClock: true, firstWeekday: 1 };
export const turkish: Locale = { ...english, language: 'tr' };

export const contextOn = (today: string, locale = english): ModuleContext => ({
  today,
  locale,
  currency: 'TRY',
});

let count = 0;

export function reminder(fields: Partial<Reminder> & Pick<Reminder, 'startAt'>): Reminder {
  const createdAt = '2020-01-01T12:00:00.000Z';
  count += 1;
  return {
    id: `reminder-${count}`,
    title: `Reminder ${count}`,
    kind: 'reminder',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}
