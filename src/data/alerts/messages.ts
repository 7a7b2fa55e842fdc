import { defineMessages } from '@/lib/i18n/messages';

export const alertMessages = defineMessages({
  en: {
    alarm: 'Alarm',
    snooze: 'Snooze',
    dismiss: 'Dismiss',
    missedAlarm: 'Missed alarm',
    testAlarm: 'Test alarm',
    stillOpen: 'Still open',
    openForMore: 'Open the app so that later alerts can be scheduled.',
    reminders: 'Reminders',
    sounds: { system: 'System', chime: 'Chime', bell: 'Bell', drop: 'Drop' },
  },
  tr: {
    alarm: 'Alarm',
    snooze: 'Ertele',
    dismiss: 'Kapat',
    missedAlarm: 'Kaçırılan alarm',
    testAlarm: 'Deneme alarmı',
    stillOpen: 'Hâlâ bekliyor',
    openForMore: 'Sonraki uyarıların kurulabilmesi için uygulamayı açın.',
    reminders: 'Hatırlatıcılar',
    sounds: { system: 'Sistem', chime: 'Melodi', bell: 'Çan', drop: 'Damla' },
  },
});
