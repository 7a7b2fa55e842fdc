import { defineMessages, plural } from '@/lib/i18n/messages';

export const reminderNotices = defineMessages({
  en: {
    saved: (title: string, when: string) => `Saved: ${title} · ${when}`,
    moved: (title: string, when: string) => `Moved: ${title} · ${when}`,
    movedToToday: (count: number) => `${plural(count, 'reminder')} moved to today`,
    paused: (title: string, day: string) => `Paused: ${title} · resumes ${day}`,
    resumed: (title: string) => `Resumed: ${title}`,
    switchedOn: (title: string, when: string) => `On: ${title} · ${when}`,
    switchedOff: (title: string) => `Off: ${title}`,
    noneLeft: 'no dates left',
  },
  tr: {
    saved: (title, when) => `Kaydedildi: ${title} · ${when}`,
    moved: (title, when) => `Taşındı: ${title} · ${when}`,
    movedToToday: (count) => `${count} hatırlatıcı bugüne taşındı`,
    paused: (title, day) => `Duraklatıldı: ${title} · yeniden başlama: ${day}`,
    resumed: (title) => `Devam ediyor: ${title}`,
    switchedOn: (title, when) => `Açıldı: ${title} · ${when}`,
    switchedOff: (title) => `Kapatıldı: ${title}`,
    noneLeft: 'başka tarih kalmadı',
  },
});
