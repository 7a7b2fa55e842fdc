import { defineMessages } from '@/lib/i18n/messages';

export const shellMessages = defineMessages({
  en: {
    tabs: { dashboard: 'Today', calendar: 'Calendar', modules: 'Modules', settings: 'Settings' },
    crashed: 'Something went wrong',
    crashedHint: 'Your saved records are not affected.',
    notFound: 'There is no such page',
    notFoundHint: 'The link may be old. Go back to see your day.',
  },
  tr: {
    tabs: { dashboard: 'Bugün', calendar: 'Takvim', modules: 'Modüller', settings: 'Ayarlar' },
    crashed: 'Bir sorun oluştu',
    crashedHint: 'Kayıtlarınız bundan etkilenmedi.',
    notFound: 'Böyle bir sayfa yok',
    notFoundHint: 'Bağlantı eski olabilir. Gününüzü görmek için geri dönün.',
  },
});
