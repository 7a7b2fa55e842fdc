import { defineMessages } from '@/lib/i18n/messages';

export const settingsMessages = defineMessages({
  en: {
    title: 'Settings',
    subtitle: 'No account, no server. Your records stay on this device.',
    language: 'Language',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
  },
  tr: {
    title: 'Ayarlar',
    subtitle: 'Hesap yok, sunucu yok. Kayıtlarınız bu cihazda kalır.',
    language: 'Dil',
    theme: 'Tema',
    themes: { system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  },
});
