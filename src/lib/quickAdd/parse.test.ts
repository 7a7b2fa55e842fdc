import { allPhrases } from '@test/phrases';
import { travelTo } from '@test/zones';

import { fold } from '@/lib/text/fold';

import { interpretLine, type QuickAdd } from './parse';

const at = (local: string) => new Date(local);
const parse = (line: string, options = {}) =>
  interpretLine(line, { now: at('2027-01-06T10:00'), ...options });

function repeatColumn({ repeat, endDate }: QuickAdd) {
  if (!repeat) return '-';
  const { freq, weekdays, intervalDays, every, monthWeek, monthDay, afterDone } = repeat;
  return [
    freq,
    weekdays?.join(),
    intervalDays,
    every && `every=${every}`,
    monthWeek && `week=${monthWeek}`,
    monthDay && `day=${monthDay}`,
    afterDone && 'afterDone',
    endDate && `until=${endDate}`,
  ]
    .filter(Boolean)
    .join(' ');
}

const columns = (read: QuickAdd) => [read.title, read.startAt, repeatColumn(read), read.kind];

describe('the phrase files', () => {
  test.each(allPhrases())('%s', (typed, ...expected) => {
    expect(columns(parse(typed))).toEqual(expected);
  });

  test.each([
    ['in capitals', (line: string) => line.toLocaleUpperCase('tr')],
    ['with curly apostrophes', (line: string) => line.replaceAll("'", '’')],
    ['with decomposed accents', (line: string) => line.normalize('NFD')],
    ['without accents', fold],
  ])('mean the same %s', (_, retype) => {
    // Without its accent, "şalı" (her shawl) is Tuesday.
    for (const [typed, title, ...schedule] of allPhrases().filter(([typed]) => !typed.startsWith('şalı'))) {
      const [readTitle, ...readSchedule] = columns(parse(retype(typed)));
      expect([typed, fold(readTitle), ...readSchedule]).toEqual([typed, fold(title), ...schedule]);
    }
  });
});

describe('at other moments', () => {
  test.each([
    ['2027-01-06T17:00', 'call at 8', '2027-01-06T20:00'],
    ['2027-01-06T17:00', 'alarm at 8', '2027-01-07T08:00'],
    ['2027-01-06T17:00', 'call at 08:00', '2027-01-07T08:00'],
    ['2027-01-06T20:10', 'walk this evening', '2027-01-06T21:00'],
    ['2027-01-06T23:50', 'oven in 20 minutes', '2027-01-07T00:10'],
    ['2027-01-07T00:30', 'match tonight at 2', '2027-01-07T02:00'],
    ['2027-01-06T19:00', 'yoga wednesday 18:00', '2027-01-13T18:00'],
    ['2027-01-10T10:00', 'haftaya salı ders', '2027-01-12'],
    ['2027-01-10T10:00', 'paint this weekend', '2027-01-10'],
    ['2027-01-31T10:00', 'review next month', '2027-02-28'],
    ['2027-02-10T10:00', 'pay on the 31st', '2027-03-31'],
    ['2027-12-30T10:00', '2 Ocak tatil', '2028-01-02'],
  ])('at %s, "%s" is due at %s', (now, line, startAt) => {
    expect(parse(line, { now: at(now) }).startAt).toBe(startAt);
  });

  test.each(['rent on the 31st every month', 'kira her ayın son günü', 'rent monthly on the last day'])(
    '"%s" begins in February and still aims for the 31st',
    (line) => {
      expect(parse(line, { now: at('2027-02-10T10:00') })).toMatchObject({
        startAt: '2027-02-28',
        repeat: { freq: 'monthly', monthDay: 31 },
      });
    },
  );

  test('a wait is elapsed time across a clock change', () => {
    travelTo('Europe/Berlin');
    expect(parse('oven in 2 hours', { now: at('2027-03-28T01:30') }).startAt).toBe('2027-03-28T04:30');
  });
});

test('the region orders a date with slashes, unless only one order is a date', () => {
  const days = (monthFirst: boolean) =>
    ['on 3/5', '3/5/2027', '15/02', '02/15', '03.05.2027'].map((line) => parse(line, { monthFirst }).startAt);
  expect(days(false)).toEqual(['2027-05-03', '2027-05-03', '2027-02-15', '2027-02-15', '2027-05-03']);
  expect(days(true)).toEqual(['2027-03-05', '2027-03-05', '2027-02-15', '2027-02-15', '2027-05-03']);
});

test('an end just before the start is kept for the form to refuse, and a far one is next year’s', () => {
  expect(parse('run daily starting 10 March until 5 March').endDate).toBe('2027-03-05');
  expect(parse('ski daily starting 1 Dec until 31 Jan').endDate).toBe('2028-01-31');
});

describe('removing a chip', () => {
  const without = (line: string, kind: string) =>
    parse(line, { dismissed: parse(line).chips.find((chip) => chip.kind === kind).phrases });

  test.each([
    ['Call tomorrow at 3pm', 'date', ['Call tomorrow', '2027-01-06T15:00', '-', 'reminder']],
    ['Call tomorrow at 3pm', 'time', ['Call at 3pm', '2027-01-07', '-', 'reminder']],
    ['brunch sat 11am', 'time', ['brunch 11am', '2027-01-09', '-', 'reminder']],
    ['alarm 7:00 gym', 'kind', ['alarm gym', '2027-01-07T07:00', '-', 'reminder']],
    ['remind me at 5 to go', 'kind', ['remind me to go', '2027-01-06T17:00', '-', 'reminder']],
    ['run every day until friday', 'repeat', ['run every day until friday', '2027-01-06', '-', 'reminder']],
    ['run every day until friday', 'end', ['run until friday', '2027-01-06', 'daily', 'reminder']],
    ['Annemi ara yarın akşam 8’de', 'time', ['Annemi ara akşam 8’de', '2027-01-07', '-', 'reminder']],
  ])('from "%s" returns the words of its %s', (line, kind, expected) => {
    expect(columns(without(line, kind))).toEqual(expected);
  });

  test('offers the other day that the line names', () => {
    expect(without('piano monday lesson friday', 'date')).toMatchObject({
      title: 'piano monday lesson',
      startAt: '2027-01-08',
    });
  });
});
