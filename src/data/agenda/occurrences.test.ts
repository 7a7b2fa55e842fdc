import fc from 'fast-check';

import { planOfReminder } from '@/data/modules/reminders/plans';
import { addDays } from '@/lib/dates/days';
import { anyRule, dayWithin } from '@test/arbitraryRules';
import { reminder } from '@test/records';
import { oracleDays } from '@test/recurrenceOracle';
import { travelTo, ZONES } from '@test/zones';

import { nextOpen, openBetween, settledBetween } from './occurrences';

const someDay = dayWithin('2027-03-10', 35);
const someDays = fc.uniqueArray(someDay, { maxLength: 8 });
const anySeries = fc.record({
  start: dayWithin('2027-01-01', 80),
  repeat: anyRule,
  skipped: someDays,
  removedDays: someDays,
  moves: fc.uniqueArray(fc.record({ day: someDay, to: someDay.map((day) => `${day}T18:30`) }), {
    selector: ({ day }) => day,
  }),
  pauses: fc.array(
    fc.tuple(someDay, fc.nat(10)).map(([from, length]) => ({ from, until: addDays(from, length) })),
    { maxLength: 2 },
  ),
});

const described = (occurrences) =>
  occurrences.map(({ day, dueDay, time }) => `${dueDay}T${time} ${day}`).sort();

test.each(ZONES)('skips, moves and pauses agree with the oracle in %s', (zone) => {
  travelTo(zone);
  fc.assert(
    fc.property(anySeries, someDay, ({ start, skipped, ...fields }, from) => {
      const to = addDays(from, 20);
      const outcomes = new Map(
        skipped.map((day) => [day, { doneAt: '2027-03-01T00:00:00.000Z', skipped: true }]),
      );
      const plan = planOfReminder(reminder({ startAt: `${start}T09:00`, ...fields }), outcomes);
      const dueWithin = (days) =>
        days
          .map((day) => `${fields.moves.find((move) => move.day === day)?.to ?? `${day}T09:00`} ${day}`)
          .filter((text) => text.slice(0, 10) >= from && text.slice(0, 10) <= to)
          .sort();
      const open = dueWithin(
        oracleDays({ start, repeat: fields.repeat }, '2027-03-01', '2027-05-15')
          .filter((day) => !skipped.includes(day) && !fields.removedDays.includes(day))
          .filter((day) => !fields.pauses.some((pause) => day >= pause.from && day < pause.until)),
      );

      expect(described(openBetween(plan, from, to))).toEqual(open);
      expect(described(settledBetween(plan, from, to))).toEqual(dueWithin(skipped));
      if (open.length > 0) expect(nextOpen(plan, from).dueDay).toBe(open[0].slice(0, 10));
    }),
    { seed: 7, numRuns: 150 },
  );
});

test.each(ZONES)('a rule that waits to be done is due that many local days later in %s', (zone) => {
  travelTo(zone);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 30 }), fc.nat(40), fc.nat(23), (intervalDays, late, hour) => {
      const series = reminder({
        startAt: '2027-03-10',
        repeat: { freq: 'interval', intervalDays, afterDone: true },
      });
      const doneAt = new Date(2027, 2, 10 + late, hour).toISOString();
      const open = (outcomes) => openBetween(planOfReminder(series, outcomes), '2027-01-01', '2027-12-31');

      expect(open(new Map()).map(({ day }) => day)).toEqual(['2027-03-10']);
      expect(open(new Map([['2027-03-10', { doneAt }]])).map(({ day }) => day)).toEqual([
        addDays('2027-03-10', late + intervalDays),
      ]);
    }),
    { seed: 7, numRuns: 50 },
  );
});
