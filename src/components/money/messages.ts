import { defineMessages } from '@/lib/i18n/messages';

export const moneyMessages = defineMessages({
  en: {
    amount: 'Amount',
    currency: 'Currency',
    currencyCode: 'Or a three-letter code',
    settingsCaption: 'New records start in this currency. Amounts are never converted.',
    faults: {
      unreadable: () => 'Enter an amount such as 250 or 1,250.50.',
      negative: () => 'Enter the amount without a minus sign.',
      ambiguous: () => 'Those three digits could be thousands or decimals. Write it like 1250 or 1.25.',
      tooPrecise: (currency: string, decimals: number) =>
        decimals > 0 ? `${currency} has ${decimals} decimal places.` : `${currency} has no decimal places.`,
      tooLarge: () => 'This amount is too large.',
    },
  },
  tr: {
    amount: 'Tutar',
    currency: 'Para birimi',
    currencyCode: 'Ya da üç harfli kod',
    settingsCaption: 'Yeni kayıtlar bu para birimiyle başlar. Para birimleri birbirine çevrilmez.',
    faults: {
      unreadable: () => '250 veya 1.250,50 gibi bir tutar girin.',
      negative: () => 'Tutarı eksi işareti olmadan girin.',
      ambiguous: () => 'Son üç basamak binlik de ondalık da olabilir. 1250 veya 1,25 gibi yazın.',
      tooPrecise: (currency, decimals) =>
        decimals > 0
          ? `${currency} için virgülden sonra en fazla ${decimals} basamak girin.`
          : `${currency} için küsurat kullanılmaz.`,
      tooLarge: () => 'Bu tutar çok büyük.',
    },
  },
});
