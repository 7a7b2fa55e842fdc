import { anyOf, type Rule } from '../meaning';

/** What only looks like a date, a time or an alarm. */
export const lookalikes = {
  label: anyOf(
    'oda|kat|daire|no|numara|sayfa|kanal|peron|kapı|salon|bölüm|madde|sürüm|beden|koltuk|fiyat|fiyatı|tutar|iphone|blok',
  ),
  measure: anyOf(
    'kuruş|dolar|avro|adet|tane|paket|kişi|kişilik|bardak|kaşık|derece|ölçek|liralık|inç|puan',
    'damla|tablet|sayfa|soru|şınav|mekik|tur|bin|<minuteWord>',
  ),
  event: anyOf('töreni|bayramı|tatili|planı|planını|programı|indirimi|stadı|bulvarı|parkı'),
  meal: anyOf('yemeği|yemeğine|yemeğini|yemeğinde|yemeğinden'),
  text: {
    ...anyOf(
      '<weekday>|<part>|<monthDay>|<weekend>|<workdays> <owned>|<event>',
      '<weekday> namaz|pazar -i|-ine|-inde|-inden',
      '<part> namaz|ezan -i|-ine|-inde|-inden',
      'gece kremi|kremini|kulübü|sütü|nöbeti',
      'pazar alışverişi|alışverişine|yeri|çantası|arabası',
      'cuma abi|bey|usta|amca|dayı|mesajı',
      'cuma -e git|gidilecek|gidelim',
      'kara|efsane|hayırlı|muhteşem cuma',
      'geçen|dün <weekday>|<part>|<weekend>',
      'geçen hafta <weekday>',
      '<digits> gece',
      '<number> buçuk <measure>|<hourWord>|<unit>',
      'sabah akşam',
      'sabah öğle|öğlen akşam',
      'gece gündüz',
      'bir aralık',
      'iki|üç|dört -de bir',
      '<digits> -de <digits> -i|-in?',
      '<span>|<wait> önce',
      '<afterWhat> <span>|<wait> sonra',
      '<number> saat <number> <minuteWord>',
      'her? <wait> -de <once>',
      '<unit> -de <number> kez|kere|defa|gün|saat|öğün',
      'yangın|araba|hırsız|duman|ev|kırmızı alarm -i?',
      'alarm pili|pilini|sistemi|sistemini|şifresi|şifresini|kodu|şirketi|şirketini|tak|taktır|kapat|al',
    ),
    'kahvaltı|uyan|kalk|kalkış|sahur': { hint: 'morning' },
    'akşam <meal>': { hint: 'evening' },
    'öğle|öğlen <meal>': { hint: 'noon' },
    'konser|sinema|maç|tiyatro|dizi': { hint: 'evening' },
    'yat|uyu': { hint: 'night' },
  },
} satisfies Record<string, Rule>;
