import { defineMessages } from '@/lib/i18n/messages';

export const calendarMessages = defineMessages({
  en: {
    hasItems: 'has items',
    addOn: (day: string) => `Add a reminder on ${day}`,
    empty: 'Nothing planned on this day.',
  },
  tr: {
    hasItems: 'plan var',
    addOn: (day) => `${day} için hatırlatıcı ekle`,
    empty: 'Seçilen gün için bir plan yok.',
  },
});
