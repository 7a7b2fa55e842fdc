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
  event: anyOf(
    'töreni|bayramı|tatili|planı|planını|programı|indirimi|stadı|bulvarı|parkı',
    'dersini|kursunu|sınavını|maçını|nöbetini|uçuşunu|seansını',
  ),
  holiday: anyOf('23 nisan', '19 mayıs', '30 ağustos', '29 ekim', '10 kasım'),
  or: anyOf('veya|yada', 'ya da'),
  meal: anyOf('yemeği|yemeğine|yemeğini|yemeğinde|yemeğinden'),
  text: {
    ...anyOf(
      '<weekday>|<part>|<monthDay>|<weekend>|<workdays> <owned>|<event>',
      '<holiday> <maybeOwned>',
      '<weekday> namaz|pazar -i|-ine|-inde|-inden',
      '<part> namaz|ezan -i|-ine|-inde|-inden',
      'gece kremi|kremini|kulübü|sütü|nöbeti',
      'pazar alışverişi|alışverişine|yeri|çantası|arabası',
      'cuma abi|bey|usta|amca|dayı|mesajı -i|-e|-den|-in?',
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
      '<span>|<wait> önce',
      '<afterWhat> <span>|<wait> sonra',
      '<day>|<vagueTime> -den <span>|<wait> sonra',
      '<day> değil',
      'saat? <vagueTime> -de? değil',
      '<day> <or> <day>',
      'saat? <vagueTime> -de? <or> <vagueTime> -de?',
      // To some this is next week, and to others the one after.
      'öbür hafta <namedDay>',
      '<number> saat <number> <minuteWord>',
      'her? <wait> -de <once>',
      '<unit> -de <number> kez|kere|defa|gün|saat|öğün',
      'yangın|araba|hırsız|duman|ev|kırmızı alarm -i?',
      'alarm pili|pilini|sistemi|sistemini|şifresi|şifresini|kodu|şirketi|şirketini|tak|taktır|kapat|al',
    ),
    // Fractions: "3'te 1". In "sabah 7'de 1 tablet", the time wins.
    '<digits> -de 1': { yields: true },
    '<digits> -de <digits> -i|-in|oranında': { yields: true },
    'kahvaltı|uyan|kalk|kalkış|sahur': { hint: 'morning' },
    'akşam <meal>': { hint: 'evening' },
    'öğle|öğlen <meal>': { hint: 'noon' },
    'konser|sinema|maç|tiyatro|dizi': { hint: 'evening' },
    'yat|uyu': { hint: 'night' },
  },
} satisfies Record<string, Rule>;
