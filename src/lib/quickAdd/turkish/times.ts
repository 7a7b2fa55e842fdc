import { anyOf, counted, type Rule } from '../meaning';

export const times = {
  wait: {
    'yarım saat': { minutes: 30 },
    'çeyrek saat': { minutes: 15 },
    '<number:hours> buçuk saat': { minutes: 30 },
  },
  /** An hour that needs "saat" or a suffix to be one. */
  vagueTime: {
    '<hour>|<dial>': {},
    '<hour> buçuk|buçuğ': { minute: 30 },
  },
  spokenTime: {
    '<hour> -i <number:minute> <minuteWord>? geçe|geçiyor': {},
    '<hour> -i çeyrek geçe|geçiyor': { minute: 15 },
    '<hour> -e <number:minutesTo> <minuteWord>? kala|var': {},
    '<hour> -e çeyrek kala|var': { minutesTo: 15 },
    '<numberWord:hour> <tens:minute> -de': {},
    'yarım -de': { hour: 12, minute: 30 },
  },
  plainNumber: {
    ...counted('iki üç dört beş altı yedi sekiz dokuz', 2),
    ...counted('onbir oniki', 11),
    '<tens> <ones>': {},
  },
  about: anyOf('gibi|civarı|civarında|sularında'),
  time: {
    ...anyOf(
      'saat? tam? <spokenTime>',
      'tam? saat tam? <vagueTime> -de|-e|<about>?',
      'saat <digitHour> <digits:minute> -de',
      'saat? <dial> -e kadar?',
      'saat <vagueTime> -e kadar',
      '<dial>|<digitHour> -de|<about>',
      '<digitHour> -e kadar',
      '<part> -leyin|-den',
      '<part> <vagueTime> -de|-e|<about>',
      '<part> -in <vagueTime> -inde',
      '<part> <dial>|<likelyHour>',
      'saat|<part> <vagueTime> -den önce|sonra',
      '<dial> -den önce|sonra',
      '<part> vakti|erken|erkenden',
      '<part> -e kadar|doğru?',
    ),
    '<hour> buçuk -de|<about>': { minute: 30 },
    '<hour> buçuğ -e kadar?': { minute: 30 },
    '<hour> buçuk': { minute: 30, needs: 'beside' },
    'gecenin <vagueTime> -inde': { part: 'night' },
    '<plainNumber:hour> -de': {},
    // These are also "on him" and "and also".
    'on -de': { hour: 10, needs: 'beside' },
    'bir -de': { hour: 1, needs: 'after' },
    '<digitHour> -den önce|sonra': { needs: 'after' },
    '<digitHour> -e': { needs: 'beside' },
    '<dial>|<digitHour> için': { needs: 'beside' },
    '<part>': {},
    'öğle|öğlen arası|arasında': { part: 'noon' },
    'sabah -e karşı': { part: 'morning' },
    '<part> -i|-inde|-ine': { needs: 'after' },
    'saat? <dial>|<digitHour> - <dial:value>|<digitHour:value> arası|arasında': { keeps: 'all' },
  },
} satisfies Record<string, Rule>;
