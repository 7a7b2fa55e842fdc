import { defineMessages, plural } from '@/lib/i18n/messages';
import { shorten } from '@/lib/text/cut';

/** Leaves the undo bar room for what follows the title. */
const brief = (title: string): string => shorten(title, 32);

export const reminderNotices = defineMessages({
  en: {
    saved: (title: string, when: string) => `Saved: ${brief(title)} · ${when}`,
    moved: (title: string, when: string) => `Moved: ${brief(title)} · ${when}`,
    movedToToday: (count: number) => `${plural(count, 'reminder')} moved to today`,
    paused: (title: string, day: string) => `Paused: ${brief(title)} · resumes ${day}`,
    resumed: (title: string) => `Resumed: ${title}`,
    switchedOn: (title: string, when: string) => `On: ${brief(title)} · ${when}`,
    switchedOff: (title: string) => `Off: ${title}`,
    noneLeft: 'no dates left',
  },
  tr: {
    saved: (title, when) => `Kaydedildi: ${brief(title)} · ${when}`,
    moved: (title, when) => `Taşındı: ${brief(title)} · ${when}`,
    movedToToday: (count) => `${count} hatırlatıcı bugüne taşındı`,
    paused: (title, day) => `Duraklatıldı: ${brief(title)} · yeniden başlama: ${day}`,
    resumed: (title) => `Yeniden başladı: ${title}`,
    switchedOn: (title, when) => `Etkinleştirildi: ${brief(title)} · ${when}`,
    switchedOff: (title) => `Devre dışı: ${title}`,
    noneLeft: 'başka tarih kalmadı',
  },
});
