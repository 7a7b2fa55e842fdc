import { anyOf, type Vocabulary } from '../meaning';
import { dates } from './dates';
import { lookalikes } from './lookalikes';
import { repeats } from './repeats';
import { times } from './times';
import { suffixes, words } from './words';

export const turkish: Vocabulary = {
  rules: {
    ...words,
    ...dates,
    ...times,
    ...repeats,
    ...lookalikes,
    remind: anyOf('hatırlat|hatırlatsana', 'hatırlatır mısın', 'hatırlatıcı|hatırlatma kur|ekle'),
    kind: {
      ...anyOf('bana|diye <remind>', 'bana? hatırlatıcı|hatırlatma kur|ekle'),
      // Not in "Ali'ye borcunu hatırlat", where someone else is to be reminded.
      '<remind>': { needs: 'addressed' },
      '<doing> <remind>': { keeps: 'first' },
      alarm: { alarm: true, needs: 'timed' },
      'alarm -i? kur|ayarla': { alarm: true, needs: 'timed' },
      'uyandır|kaldır': { alarm: true, needs: 'linked' },
    },
    link: anyOf('bana|beni'),
  },
  suffixes,
  shapes: {
    /** The second noun of a compound: "cuma toplantısı", "gece lambasını". */
    owned: /[aeiu]s[iu](n[aeiu]|nd[ae]n?)?$/,
    /** Things that are named by their day, or by their time: "salı dersini", "8.15 trenine". */
    attended: /^(ders|kurs|sinav|mac|nobet|ucus|seans|rezervasyon)[iu]n[iu]$/,
    boarded: /^(tren|vapur|otobus|ucag|ucus|feribot|sefer|seans)[iu]n[aeiu]$/,
    /** "Almayı", "aramamı". */
    doing: /m[ae](y|m)[iu]$/,
    /** What a wait counts from, when that is not now: "yemekten", "yıkadıktan". */
    afterWhat: /^(yemek|ameliyat|kahvalti|asi|ilac|toplanti|ders|sinav|randevu)[dt][ae]n$|[dt][iu]kt[ae]n$/,
  },
  falseFriends: /^(şal|uç|ön$|önd)/i,
};
