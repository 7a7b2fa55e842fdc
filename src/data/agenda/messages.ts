import { defineMessages } from '@/lib/i18n/messages';

export const agendaMessages = defineMessages({
  en: {
    done: 'Done',
    skipped: 'Skipped',
    missed: 'Missed',
    repeats: 'Repeats',
    overdue: 'Overdue',
    snoozedUntil: (time: string) => `Snoozed until ${time}`,
    reopened: 'Open again',
    missedTimes: (count: number) => `missed ${count} times`,
  },
  tr: {
    done: 'Tamamlandı',
    skipped: 'Atlandı',
    missed: 'Kaçırıldı',
    repeats: 'Tekrarlanır',
    overdue: 'Gecikti',
    snoozedUntil: (time) => `Ertelendi: ${time}`,
    reopened: 'Yeniden açıldı',
    missedTimes: (count) => `${count} kez kaçırıldı`,
  },
});
