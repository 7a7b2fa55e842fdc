import { completeOccurrence, reopenOccurrence, skipOccurrence } from '@/data/agenda/actions';
import { undoLast } from '@/data/services/notices';
import { deleteRecord } from '@/data/storage/actions';
import { problemsOf } from '@/lib/validation/check';
import { agendaUntil, noonOn, startWith, stored } from '@test/organizer';

import { saveMaintenance } from './actions';
import { nextDueProblems } from './readings';
import { type Maintenance, maintenanceSchema, type Vehicle } from './schema';
import { comingServices, isDue, typeSuggestions } from './services';

const car: Vehicle = { id: 'car', name: 'Hatchback', odometerKm: 84200 };
const oil: Maintenance = {
  id: 'oil',
  vehicleId: 'car',
  type: 'Yağ değişimi',
  date: '2026-07-01',
  odometerKm: 75000,
  nextDueDate: '2027-07-01',
  nextDueKm: 85000,
};

const serviceIds = (maintenance: Maintenance[]) =>
  comingServices([car], maintenance)
    .get('car')
    ?.map(({ record }) => record.id);

test.each([
  ['2027-06-30', 84999, false],
  ['2027-07-01', 84999, true],
  ['2027-06-30', 85000, true],
])('on %s at %d km, due is %s', (today, odometerKm, due) => {
  const vehicle = { ...car, odometerKm };
  startWith({ vehicles: [vehicle], maintenance: [oil] });
  expect(isDue({ id: '', record: oil, vehicle }, today)).toBe(due);
  expect(agendaUntil(today).openDays).toEqual(due ? [today] : []);
});

test('a service due by the odometer alone stays on today until it is done', () => {
  startWith({ vehicles: [{ ...car, odometerKm: 85000 }], maintenance: [{ ...oil, nextDueDate: undefined }] });
  expect(agendaUntil('2027-01-06').openDays).toEqual(['2027-01-06']);
  expect(agendaUntil('2027-01-07').openDays).toEqual(['2027-01-07']);
  completeOccurrence(agendaUntil('2027-01-07').open[0]!, noonOn('2027-01-07'));
  expect(agendaUntil('2027-01-08')).toMatchObject({ openDays: [], settledDays: ['2027-01-07'] });
});

test('a newer record of a type replaces the older one’s service, however it is spelt or ordered', () => {
  const newer = { ...oil, id: 'newer', type: 'YAG  DEGISIMI', date: '2027-01-01' };
  expect(serviceIds([newer, oil])).toEqual(['newer']);
  expect(serviceIds([oil, { ...newer, nextDueDate: undefined, nextDueKm: undefined }])).toEqual([]);
  expect(serviceIds([{ ...newer, date: oil.date, odometerKm: 75100 }, oil])).toEqual(['newer']);
  expect(serviceIds([oil, { ...newer, type: 'Tyres' }])).toEqual(['oil', 'newer']);
  expect(serviceIds([oil, { ...newer, vehicleId: 'van' }])).toEqual(['oil']);
});

test('a tick logs the service once with the same intervals, and taking it back removes the log', () => {
  startWith({ vehicles: [car], maintenance: [oil] });
  const due = agendaUntil('2027-07-03').open[0]!;
  completeOccurrence(due, noonOn('2027-07-03'));
  completeOccurrence(due, noonOn('2027-07-03'));
  expect(stored().maintenance).toMatchObject([
    oil,
    { date: '2027-07-03', odometerKm: 84200, nextDueDate: '2028-07-02', nextDueKm: 94200 },
  ]);
  expect(problemsOf(maintenanceSchema, stored().maintenance[1])).toEqual({});
  reopenOccurrence(agendaUntil('2027-07-03').settled[0]!);
  expect(stored().maintenance).toEqual([oil]);
});

test('a skipped service logs nothing', () => {
  startWith({ vehicles: [car], maintenance: [oil] });
  skipOccurrence(agendaUntil('2027-07-03').open[0]!, noonOn('2027-07-03'));
  expect(stored().maintenance).toEqual([oil]);
  expect(agendaUntil('2027-07-03').openDays).toEqual([]);
});

test('a record’s reading moves the odometer on, and an older one never back', () => {
  startWith({ vehicles: [car] });
  saveMaintenance(oil);
  expect(stored().vehicles).toEqual([car]);
  saveMaintenance({ ...oil, odometerKm: 86000 });
  expect(stored().vehicles).toMatchObject([{ odometerKm: 86000 }]);
});

test('correcting a mistyped reading takes the odometer back, to no less than another record’s', () => {
  startWith({ vehicles: [car], maintenance: [{ ...oil, odometerKm: 84500 }] });
  const readings = [849000, 84900, 80000].map((odometerKm) => {
    saveMaintenance({ ...oil, id: 'tyres', odometerKm });
    return stored().vehicles[0]?.odometerKm;
  });
  expect(readings).toEqual([849000, 84900, 84500]);
});

test.each([
  ['mistyped', [750000, 75000]],
  ['first given as the present one', [car.odometerKm, 75000]],
  ['mistyped and then left out', [750000, undefined]],
])('an old reading that was %s leaves the odometer as it was entered', (_, readings) => {
  startWith({ vehicles: [car] });
  for (const odometerKm of readings) saveMaintenance({ ...oil, odometerKm });
  expect(stored().vehicles).toEqual([car]);
});

test('a next service cannot lie before its record', () => {
  expect(nextDueProblems(oil)).toEqual({});
  expect(nextDueProblems({ ...oil, odometerKm: undefined, nextDueKm: 10000 })).toEqual({});
  expect(nextDueProblems({ ...oil, nextDueKm: 10000, nextDueDate: '2026-06-30' })).toMatchObject({
    nextDueKm: { code: 'tooSmall', limit: 75000 },
    nextDueDate: { code: 'endBeforeStart' },
  });
});

test('deleting a vehicle takes its records and services, and undo brings them back', () => {
  const van = { ...oil, id: 'van oil', vehicleId: 'van', nextDueDate: undefined };
  startWith({ vehicles: [car, { ...car, id: 'van' }], maintenance: [oil, van] });
  deleteRecord('vehicles', 'car', car.name);
  expect(stored().maintenance).toEqual([van]);
  expect(agendaUntil('2027-07-01').openDays).toEqual([]);
  undoLast();
  expect(agendaUntil('2027-07-01').openDays).toEqual(['2027-07-01']);
});

test('the types in use are suggested first, each once', () => {
  expect(typeSuggestions([{ ...oil, type: 'muayene' }], 'car', ['Lastik', 'Muayene'])).toEqual([
    'muayene',
    'Lastik',
  ]);
});
