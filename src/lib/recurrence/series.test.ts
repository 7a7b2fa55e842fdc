import fc from 'fast-check';

import { addDays, FIRST_DAY, LAST_DAY } from '@/lib/dates/days';
import { momentOf } from '@/lib/dates/wallClock';
import { anyRule, dayWithin } from '@test/arbitraryRules';
import { english, turkish } from '@test/records';
import { oracleDays } from '@test/recurrenceOracle';
import { travelTo, ZONES } from '@test/zones';

import { describeRepeat } from './describe';
import { seriesDays } from './series';

const in2027 = (series, limit = 4) => seriesDays(series, '2027-01-01', '2027-12-31', limit);

test('field report 1: a monthly rule returns to its date after a shorter month', () => {
  const repeat = { freq: 'monthly' };
  expect(in2027({ start: '2027-01-31', repeat })).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
  expect(in2027({ start: '2027-01-30', repeat }, 3)).toEqual(['2027-01-30', '2027-02-28', '2027-03-30']);
});

test('29 February falls on the 28th, and returns in a leap year', () => {
  const series = { start: '2024-02-29', repeat: { freq: 'yearly' } };
  expect(seriesDays(series, '2027-01-01', '2028-12-31')).toEqual(['2027-02-28', '2028-02-29']);
});

test.each([
  ['first', FIRST_DAY, (day) => day],
  ['last', '1900-01-31', (day) => addDays(day, 1)],
])('the %s day of every month is found, from that very day, in every year', (_, start, firstOfMonth) => {
  const series = { start, repeat: { freq: 'monthly' } };
  const days = seriesDays(series, FIRST_DAY, LAST_DAY);
  expect(days).toHaveLength(1100 * 12);
  expect(days.filter((day) => !firstOfMonth(day).endsWith('-01'))).toEqual([]);
  expect(days.flatMap((day) => seriesDays(series, day, day))).toEqual(days);
});

test('field report 2: 08:00 stays 08:00 across a clock change', () => {
  travelTo('Europe/Berlin');
  const days = in2027({ start: '2027-03-27', repeat: { freq: 'interval', intervalDays: 2 } }, 2);
  expect(days.map((day) => momentOf(day, '08:00').toISOString())).toEqual([
    '2027-03-27T07:00:00.000Z',
    '2027-03-29T06:00:00.000Z',
  ]);
});

test('a skipped time moves forward by the gap, and a repeated one is the first', () => {
  travelTo('Europe/Berlin');
  expect(momentOf('2027-03-28', '02:30').toISOString()).toBe('2027-03-28T01:30:00.000Z');
  expect(momentOf('2027-10-31', '02:30').toISOString()).toBe('2027-10-31T00:30:00.000Z');
});

test('field report 4: the end date is included', () => {
  const series = { start: '2027-03-01', repeat: { freq: 'daily' }, endDate: '2027-03-03' };
  expect(in2027(series)).toEqual(['2027-03-01', '2027-03-02', '2027-03-03']);
});

test.each(ZONES)('every rule agrees with a day-by-day oracle in %s', (zone) => {
  travelTo(zone);
  const series = fc.record({
    start: fc.oneof(dayWithin('1990-01-01', 14_000), dayWithin('2027-01-25', 70)),
    repeat: anyRule,
    endDate: fc.option(dayWithin('2027-04-10', 400), { nil: undefined }),
  });
  fc.assert(
    fc.property(series, dayWithin('2026-12-01', 450), (rule, from) => {
      const to = addDays(from, 100);
      expect(seriesDays(rule, from, to)).toEqual(oracleDays(rule, from, to));
    }),
    { seed: 2027, numRuns: 250 },
  );
});

test.each([
  [{ freq: 'weekly', weekdays: [3, 1] }, 'Every Monday and Wednesday', 'Her pazartesi ve çarşamba'],
  [{ freq: 'weekly', weekdays: [1, 2, 3, 4, 5] }, 'Every weekday', 'Hafta içi her gün'],
  [{ freq: 'weekly', every: 2 }, 'Every 2 weeks on Sunday', '2 haftada bir, pazar'],
  [{ freq: 'monthly' }, 'Every month on the last day', 'Her ayın son günü'],
  [{ freq: 'monthly', monthDay: 30 }, 'Every month on day 30', 'Her ayın 30. günü'],
  [{ freq: 'monthly', monthWeek: -1 }, 'Every month on the last Sunday', 'Her ayın son pazar günü'],
  [{ freq: 'yearly' }, 'Every year on 31 January', 'Her yıl 31 Ocak'],
  [
    { freq: 'interval', intervalDays: 3, afterDone: true },
    '3 days after it was last done',
    'Tamamlandıktan 3 gün sonra',
  ],
])('%j is read back in words', (rule, inEnglish, inTurkish) => {
  expect(describeRepeat(rule, '2027-01-31', english)).toBe(inEnglish);
  expect(describeRepeat(rule, '2027-01-31', turkish)).toBe(inTurkish);
});
