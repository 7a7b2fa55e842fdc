import { defineMessages } from '@/lib/i18n/messages';

export const calendarMessages = defineMessages({
  en: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    hasItems: 'has items',
    addOn: (day: string) => `Add a reminder on ${day}`,
    empty: 'Nothing planned on this day.',
  },
  tr: {
    previousMonth: 'Önceki ay',
    nextMonth: 'Sonraki ay',
    hasItems: 'plan var',
    addOn: (day) => `${day} için hatırlatıcı ekle`,
    empty: 'Seçilen gün için bir plan yok.',
  },
});
