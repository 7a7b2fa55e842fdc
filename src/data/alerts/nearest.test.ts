import fc from 'fast-check';

import { NO_OUTCOMES } from '@/data/agenda/completions';
import { openBetween } from '@/data/agenda/occurrences';
import { planOfReminder } from '@/data/modules/reminders/plans';
import { addDays } from '@/lib/dates/days';
import { localDay, localPlannedAt, MINUTE_MS } from '@/lib/dates/wallClock';
import { reminder } from '@test/records';
import { travelTo, ZONES } from '@test/zones';

import { findAlert, leadAlert, leadsOf } from './alert';
import { nearestAlerts } from './nearest';

const planOf = (fields, alerts = [{}]) => ({ ...planOfReminder(reminder(fields), NO_OUTCOMES), alerts });
const sourceOf = (plans) => ({ plans, snoozes: [], untimedAlertTime: '09:00' });
const nearest = (plans, after, count = 60) =>
  nearestAlerts(sourceOf(plans), { after: new Date(after).getTime(), count, accepts: () => true });
const timesOf = (alerts) => alerts.map(({ at }) => localPlannedAt(new Date(at)));

test('leads count days on the wall clock and minutes as elapsed time', () => {
  travelTo('Europe/Berlin');
  const visit = planOf({ startAt: '2027-03-28T03:30' }, [{ days: 1 }, { minutes: 60 }]);
  expect(timesOf(nearest([visit], '2027-03-01T00:00'))).toEqual(['2027-03-27T03:30', '2027-03-28T01:30']);
});

test('a lead of a year finds the occurrence after next', () => {
  const birthday = planOf({ startAt: '1990-06-01', repeat: { freq: 'yearly' } }, [{ days: 365 }]);
  const [first] = nearest([birthday], '2027-03-01T00:00');
  expect([timesOf([first]), first.occurrence.day]).toEqual([['2027-06-02T09:00'], '2028-06-01']);
});

test('a plan with no leads never alerts', () => {
  expect(nearest([planOf({ startAt: '2027-03-02' }, [])], '2027-03-01T00:00')).toEqual([]);
});

test('an id leads back to its alert, whatever characters the record’s id holds', () => {
  const plans = [planOf({ id: 'a|b@c/ç', startAt: '2027-03-02T08:00' })];
  const [alert] = nearest(plans, '2027-03-01T00:00');
  expect(findAlert(sourceOf(plans), alert.id)).toEqual(alert);
  expect(findAlert(sourceOf(plans), 'not ours')).toBeUndefined();
});

const CLOCK_CHANGES = [
  '2027-03-14T07:00Z',
  '2027-03-28T01:00Z',
  '2027-04-03T15:00Z',
  '2027-10-02T15:30Z',
  '2027-10-31T01:00Z',
  '2027-11-07T06:00Z',
];

test.each(ZONES)('ruling plans out loses no alert, around clock changes in %s', (zone) => {
  travelTo(zone);
  const time = fc.constantFrom(
    '00:00',
    '01:15',
    '01:45',
    '02:00',
    '02:15',
    '02:45',
    '03:00',
    '03:20',
    '23:59',
    '',
  );
  const shape = fc.record({
    offset: fc.integer({ min: -2, max: 2 }),
    time,
    repeat: fc.constantFrom(undefined, { freq: 'daily' }, { freq: 'interval', intervalDays: 2 }),
    keepReminding: fc.boolean(),
    movedTo: fc.option(time, { nil: undefined }),
    alerts: fc.constantFrom([{}], [{}], [{ days: 1 }, { minutes: 60 }]),
  });
  const property = fc.property(
    fc.constantFrom(...CLOCK_CHANGES),
    fc.integer({ min: -180, max: 180 }),
    fc.array(shape, { maxLength: 40, size: 'max' }),
    fc.integer({ min: 1, max: 8 }),
    (change, minutes, shapes, count) => {
      const after = Date.parse(change) + minutes * MINUTE_MS;
      const today = localDay(new Date(after));
      const at = (day, clock) => (clock ? `${day}T${clock}` : day);
      const plans = shapes.map(({ offset, movedTo, alerts, ...rest }) => {
        const start = addDays(today, offset);
        const moves =
          rest.repeat && movedTo !== undefined ? [{ day: start, to: at(today, movedTo) }] : undefined;
        return planOf({ ...rest, startAt: at(start, rest.time), moves }, alerts);
      });
      const everyAlert = plans
        .flatMap((plan) => openBetween(plan, addDays(today, -3), addDays(today, 22)))
        .flatMap((occurrence) =>
          leadsOf(occurrence.plan).map((lead) => leadAlert(occurrence, lead, '09:00').at),
        )
        .filter((moment) => moment > after)
        .sort((a, b) => a - b);
      expect(nearest(plans, after, count).map((alert) => alert.at)).toEqual(everyAlert.slice(0, count));
    },
  );
  fc.assert(property, { seed: 3, numRuns: 150 });
});
