import { completeOccurrence, reopenOccurrence, skipOccurrence } from '@/data/agenda/actions';
import { undoLast } from '@/data/services/notices';
import { deleteRecord } from '@/data/storage/actions';
import { problemsOf } from '@/lib/validation/check';
import { launchAlertPhone } from '@test/alertPhone';
import { calendarDay, dashboard, nextAlertTimes, openOrganizer, stored, tileOf } from '@test/organizer';

import { saveMedication } from './actions';
import { appointmentsAround } from './lists';
import { medicationSchema } from './schema';

const TODAY = '2027-03-10';

const iron = { id: 'iron', name: 'Iron', dose: '1 tablet', startDate: '2027-03-01', active: true };

function takeMedication(times: string[], fields = {}) {
  openOrganizer(`${TODAY}T10:00`, { medications: [{ ...iron, times, ...fields }] });
}

function edit(changes: object, today = TODAY) {
  const [previous] = stored().medications;
  saveMedication({ ...previous, ...changes }, previous, today);
}

const dueTimes = () => dashboard().timed.map(({ time }) => time);
const take = (time: string, day = TODAY) =>
  completeOccurrence(
    calendarDay(day).find((dose) => dose.time === time),
    new Date(),
  );

describe('doses', () => {
  test('each time of day is a row and an alert, even if it is listed twice', () => {
    takeMedication(['20:00', '08:00', '20:00']);
    expect(dueTimes()).toEqual(['08:00', '20:00']);
    expect(nextAlertTimes(3)).toEqual(['2027-03-10T20:00', '2027-03-11T08:00', '2027-03-11T20:00']);
  });

  test('earlier days lapse, and the last day is included', () => {
    takeMedication(['20:00'], { endDate: '2027-03-11' });
    expect(dashboard().overdue).toEqual([]);
    expect(nextAlertTimes()).toEqual(['2027-03-10T20:00', '2027-03-11T20:00']);
  });

  test('Taken logs that dose alone, and can be taken back', () => {
    takeMedication(['08:00', '20:00']);
    take('20:00');
    expect(stored().doseLogs).toEqual([
      { medicationId: 'iron', scheduledAt: '2027-03-10T20:00', takenAt: '2027-03-10T10:00:00.000Z' },
    ]);
    expect(dueTimes()).toEqual(['08:00']);
    expect(nextAlertTimes(1)).toEqual(['2027-03-11T08:00']);
    expect(tileOf('health')).toEqual({ figure: '1', caption: 'dose left today' });

    reopenOccurrence(dashboard().settled[0]);
    expect(dueTimes()).toEqual(['08:00', '20:00']);
  });

  test('a skipped dose is settled but not taken', () => {
    takeMedication(['08:00']);
    skipOccurrence(dashboard().timed[0], new Date());
    expect(dashboard().settled[0].outcome.skipped).toBe(true);
    expect(stored().doseLogs[0].takenAt).toBeUndefined();
  });

  test('a restored log that was never taken leaves its dose due', () => {
    takeMedication(['08:00']);
    openOrganizer(`${TODAY}T10:00`, {
      ...stored(),
      doseLogs: [{ medicationId: 'iron', scheduledAt: `${TODAY}T08:00` }],
    });
    take('08:00');
    expect(stored().doseLogs).toEqual([expect.objectContaining({ takenAt: expect.any(String) })]);
  });

  test('a restored log without a time makes no dose of its own', () => {
    openOrganizer(`${TODAY}T10:00`, {
      medications: [{ ...iron, times: ['08:00'] }],
      doseLogs: [{ medicationId: 'iron', scheduledAt: TODAY, takenAt: `${TODAY}T08:00:00.000Z` }],
    });
    expect(calendarDay(TODAY).map(({ time }) => time)).toEqual(['08:00']);
  });

  test('a paused medication keeps its history, and has no row or alert until it is resumed', () => {
    takeMedication(['08:00', '20:00']);
    take('08:00');
    edit({ active: false });
    expect([dueTimes(), nextAlertTimes()]).toEqual([[], []]);
    expect(dashboard().settled).toHaveLength(1);

    edit({ active: true });
    expect(dueTimes()).toEqual(['20:00']);
  });

  test('deleting a medication takes its logs and alerts, and Undo returns them', () => {
    takeMedication(['08:00', '20:00']);
    take('08:00');
    deleteRecord('medications', 'iron', 'Iron');
    expect([stored().doseLogs, nextAlertTimes()]).toEqual([[], []]);

    undoLast();
    expect([dueTimes(), nextAlertTimes(1)]).toEqual([['20:00'], ['2027-03-10T20:00']]);
  });
});

describe('on a phone', () => {
  const launchWith = (time: string) =>
    launchAlertPhone({ now: `${TODAY}T10:00`, state: { medications: [{ ...iron, times: [time] }] } });

  test('field report 10: a dose moved from 14:00 to 15:30 alerts once and is one row', async () => {
    const phone = await launchWith('14:00');
    edit({ times: ['15:30'] });
    await phone.resume();
    await phone.resume();

    expect(dueTimes()).toEqual(['15:30']);
    expect(await phone.passUntil(`${TODAY}T23:59`)).toMatchObject([{ fireAt: Date.parse(`${TODAY}T15:30`) }]);
    phone.quit();
  });

  test('field report 21: Taken after midnight is logged for the day before', async () => {
    const phone = await launchWith('23:30');
    const [alert] = await phone.passUntil('2027-03-11T00:20');
    expect(alert.actions.done).toBe('Taken');
    phone.notifier.answer(alert, 'done');
    await phone.resume();

    expect(stored().doseLogs).toEqual([
      { medicationId: 'iron', scheduledAt: '2027-03-10T23:30', takenAt: '2027-03-11T00:20:00.000Z' },
    ]);
    expect(dashboard().timed).toMatchObject([{ day: '2027-03-11', time: '23:30' }]);
    expect(phone.notifier.list()[0].fireAt).toBe(Date.parse('2027-03-11T23:30'));
    phone.quit();
  });
});

describe('changing the times after a dose was taken', () => {
  test.each([
    { before: ['08:00', '20:00'], taken: ['08:00'], after: ['11:00', '20:00'], due: ['20:00'] },
    { before: ['08:00', '20:00'], taken: ['20:00'], after: ['09:00', '21:00'], due: ['09:00'] },
    { before: ['08:00', '09:00'], taken: ['09:00', '08:00'], after: ['11:00', '22:00'], due: [] },
    { before: ['08:00'], taken: ['08:00'], after: ['09:00', '21:00'], due: ['21:00'] },
    { before: ['08:00'], taken: ['08:00'], after: ['08:00', '11:00'], due: ['11:00'] },
    { before: ['08:00', '20:00'], taken: ['08:00'], after: ['20:00'], due: ['20:00'] },
  ])('$before to $after with $taken taken leaves $due', ({ before, taken, after, due }) => {
    takeMedication(before);
    taken.forEach((time) => take(time));
    edit({ times: after });
    expect(dueTimes()).toEqual(due);
    expect(stored().doseLogs).toHaveLength(taken.length);
  });

  test('removing a time and adding its successor later is a move too', () => {
    takeMedication(['08:00', '20:00']);
    take('08:00');
    edit({ times: ['20:00'] });
    edit({ times: ['11:00', '20:00'] });
    expect(dueTimes()).toEqual(['20:00']);
  });

  const dosesOn = (day: string) => calendarDay(day).map(({ time, outcome }) => [time, outcome !== undefined]);

  test.each([[['11:00', '20:00']], [['20:00']], [['08:00', '14:00', '20:00']]])(
    'with %j from today on, earlier days keep what was taken and missed',
    (times) => {
      takeMedication(['08:00', '20:00']);
      take('08:00', '2027-03-09');
      edit({ times: ['06:00'] });
      edit({ times });
      expect(dosesOn('2027-03-09')).toEqual([
        ['08:00', true],
        ['20:00', false],
      ]);
      expect(dosesOn('2027-03-08')).toEqual([
        ['08:00', false],
        ['20:00', false],
      ]);
      expect(dueTimes()).toEqual(times);
      expect(nextAlertTimes().map((at) => at.slice(11))).toEqual(
        Array(60).fill(expect.stringMatching(times.join('|'))),
      );
      expect(problemsOf(medicationSchema, stored().medications[0])).toEqual({});
    },
  );

  test('a dose taken today stays done when its time is removed', () => {
    takeMedication(['08:00', '20:00']);
    take('08:00');
    edit({ times: ['20:00'] });
    expect(dosesOn(TODAY)).toEqual([
      ['08:00', true],
      ['20:00', false],
    ]);
    expect(dosesOn('2027-03-11')).toEqual([['20:00', false]]);
  });

  test('the days of a pause have no doses, and the days before it keep theirs', () => {
    takeMedication(['08:00']);
    edit({ active: false }, '2027-03-05');
    expect(dosesOn('2027-03-04')).toHaveLength(1);
    edit({ active: true });
    const days = ['2027-03-04', '2027-03-05', '2027-03-09', TODAY];
    expect(days.map((day) => dosesOn(day).length)).toEqual([1, 0, 0, 1]);
  });
});

describe('appointments', () => {
  const on = (at: string) => ({ id: at, title: 'Dentist', at });

  test('one alerts a day and an hour before, and lapses after its day', () => {
    openOrganizer(`${TODAY}T10:00`, { appointments: [on('2027-03-14T00:30'), on('2027-03-09T11:00')] });
    expect(nextAlertTimes()).toEqual(['2027-03-13T00:30', '2027-03-13T23:30']);
    expect(dashboard().overdue).toEqual([]);
    expect(tileOf('health')).toEqual({ figure: '1', caption: 'appointment ahead' });
  });

  test('one without a time alerts the day before and on its day', () => {
    openOrganizer(`${TODAY}T10:00`, { appointments: [on('2027-03-14')] });
    expect(nextAlertTimes()).toEqual(['2027-03-13T09:00', '2027-03-14T09:00']);
  });

  test('a tick is a completion, not a dose', () => {
    openOrganizer(`${TODAY}T10:00`, { appointments: [on(`${TODAY}T15:00`)] });
    take('15:00');
    expect([stored().completions.length, stored().doseLogs, nextAlertTimes()]).toEqual([1, [], []]);
  });

  test('the list runs outward from today', () => {
    const days = ['2027-03-01', '2027-04-01T08:00', '2027-03-09T23:00', `${TODAY}T00:00`];
    expect(appointmentsAround(days.map(on), TODAY)).toEqual({
      upcoming: [on(days[3]), on(days[1])],
      past: [on(days[2]), on(days[0])],
    });
  });
});
