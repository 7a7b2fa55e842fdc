import fc from 'fast-check';

import { completeOccurrence } from '@/data/agenda/actions';
import { busyDays, occurrencesOn } from '@/data/agenda/calendar';
import { nextOpen, occurrenceOn, openBetween } from '@/data/agenda/occurrences';
import { undoLast } from '@/data/services/notices';
import { useStore } from '@/data/storage/store';
import { addDays } from '@/lib/dates/days';
import { seriesDays } from '@/lib/recurrence/series';
import { problemsOf } from '@/lib/validation/check';
import { anyRule, dayWithin } from '@test/arbitraryRules';
import { reminder } from '@test/records';
import { agendaOn, plansOn, startWith } from '@test/organizer';

import {
  currentPlanOf,
  deleteReminder,
  editReminder,
  moveAllToToday,
  moveOccurrence,
  pauseSeries,
  switchAlarmOff,
  switchAlarmOn,
} from './actions';
import { draftAt, editProblems, editScopes } from './draft';
import { reminderSchema } from './schema';
import { quickMoves } from './timing';

const TODAY = '2027-03-17';
const NOW = new Date('2027-03-17T10:00:00Z');

const first = () => useStore.getState().reminders[0];
const shownOn = (day) => occurrencesOn(plansOn(TODAY), day).map(({ plan, time }) => `${plan.title} ${time}`);
const dots = (month = '2027-03') =>
  [...busyDays(plansOn(TODAY), month)].sort().map((day) => Number(day.slice(8)));

function editOf(day, changes) {
  const before = draftAt(first(), occurrenceOn(currentPlanOf(first()), day));
  return { reminder: first(), day, before, after: { ...before, ...changes } };
}

function startSwimming() {
  const swim = reminder({
    title: 'Swim',
    startAt: '2027-03-01T19:00',
    repeat: { freq: 'weekly', weekdays: [1, 3] },
  });
  const done = (day) => ({ reminderId: swim.id, occurrenceDate: day, doneAt: `${day}T19:30:00.000Z` });
  startWith({ reminders: [swim], completions: [done('2027-03-01'), done('2027-03-03')] });
}

const SWIM_DAYS = [1, 3, 8, 10, 15, 17, 22, 24, 29, 31];

afterEach(() => {
  for (const record of useStore.getState().reminders) expect(problemsOf(reminderSchema, record)).toEqual({});
});

describe('editing a series', () => {
  beforeEach(startSwimming);

  test('field report 5: a rename from a later occurrence keeps the start, the dots and the history', () => {
    const edit = editOf(TODAY, { title: 'Pool' });
    expect(editScopes(edit)).toEqual(['one', 'later', 'all']);
    editReminder(edit, 'all', NOW);
    expect(first().startAt).toBe('2027-03-01T19:00');
    expect(dots()).toEqual(SWIM_DAYS);
    expect(useStore.getState().completions).toHaveLength(2);
    expect(nextOpen(plansOn(TODAY)[0], TODAY).plan.title).toBe('Pool');
  });

  test('an end on the day to which an occurrence was moved keeps that occurrence', () => {
    moveOccurrence(first(), '2027-03-22', '2027-03-20T19:00', NOW);
    const edit = editOf('2027-03-22', { title: 'Last swim', endDate: '2027-03-20' });
    expect(editProblems(edit)).toEqual({});
    editReminder(edit, 'later', NOW);
    expect(shownOn('2027-03-20')).toEqual(['Last swim 19:00']);
    expect(dots()).toEqual([1, 3, 8, 10, 15, 17, 20]);
  });

  test('an occurrence that was moved past the end can be edited there, and not moved further', () => {
    editReminder(editOf(TODAY, { endDate: TODAY }), 'all', NOW);
    moveOccurrence(first(), TODAY, '2027-03-18T19:00', NOW);
    expect(editProblems(editOf(TODAY, { title: 'Pool' }))).toEqual({});
    expect(Object.keys(editProblems(editOf(TODAY, { startAt: '2027-03-19' })))).toEqual(['endDate']);
  });

  test('deleting this and later ones takes today’s tick off the dashboard too', () => {
    completeOccurrence(agendaOn(TODAY).timed[0], NOW);
    deleteReminder(first(), TODAY, 'later', NOW);
    expect([agendaOn(TODAY).settled, shownOn(TODAY)]).toEqual([[], []]);
  });

  test('only this one leaves the rest alone', () => {
    editReminder(editOf(TODAY, { title: 'Gala', startAt: `${TODAY}T20:00` }), 'one', NOW);
    expect(['2027-03-15', TODAY, '2027-03-22'].map(shownOn)).toEqual([
      ['Swim 19:00'],
      ['Gala 20:00'],
      ['Swim 19:00'],
    ]);
  });

  test('this and later ones splits it, and Undo joins it again', () => {
    const before = useStore.getState().reminders;
    editReminder(editOf(TODAY, { startAt: `${TODAY}T07:00` }), 'later', NOW);
    expect(['2027-03-15', TODAY, '2027-03-22'].map(shownOn)).toEqual([
      ['Swim 19:00'],
      ['Swim 07:00'],
      ['Swim 07:00'],
    ]);
    undoLast();
    expect(useStore.getState().reminders).toEqual(before);
  });

  test('a new rule makes no earlier day missed', () => {
    editReminder(editOf(TODAY, { repeat: { freq: 'daily' } }), 'all', NOW);
    expect(agendaOn(TODAY).overdue).toEqual([]);
  });

  test.each([
    ['one', [1, 3, 8, 10, 15, 22, 24, 29, 31]],
    ['later', [1, 3, 8, 10, 15]],
    ['all', []],
  ])('deleting %s', (scope, left) => {
    deleteReminder(first(), TODAY, scope, NOW);
    expect(dots()).toEqual(left);
    expect(useStore.getState().completions).toHaveLength(scope === 'all' ? 0 : 2);
    undoLast();
    expect(dots()).toEqual(SWIM_DAYS);
  });

  test('a move takes one occurrence to another day', () => {
    moveOccurrence(first(), TODAY, '2027-03-18T08:00', NOW);
    expect([TODAY, '2027-03-18', '2027-03-22'].map(shownOn)).toEqual([[], ['Swim 08:00'], ['Swim 19:00']]);
  });

  test('a pause hides its days, and they stay unmissed after an early resume', () => {
    completeOccurrence(agendaOn(TODAY).overdue[0], NOW);
    pauseSeries(first(), '2027-03-31', NOW);
    expect(dots().filter((date) => date >= 17)).toEqual([31]);
    pauseSeries(first(), undefined, new Date('2027-03-24T10:00:00Z'));
    expect(agendaOn('2027-03-24')).toMatchObject({ overdue: [], timed: [{ day: '2027-03-24' }] });
  });
});

test('a series on the 31st that is split in February returns to the 31st', () => {
  startWith({ reminders: [reminder({ startAt: '2027-01-31', repeat: { freq: 'monthly' } })] });
  editReminder(editOf('2027-02-28', { title: 'Rent' }), 'later', NOW);
  expect(dots()).toEqual([31]);
});

test('every scope on offer gives the coming dates that the editor read back', () => {
  fc.assert(
    fc.property(dayWithin('2026-10-01', 160), anyRule, anyRule, (startAt, repeat, newRule) => {
      startWith({ reminders: [reminder({ startAt, repeat })] });
      const { day } = nextOpen(plansOn(TODAY)[0], TODAY);
      const to = addDays(day, 200);
      const edit = editOf(day, { repeat: newRule });
      for (const scope of editScopes(edit)) {
        editReminder(edit, scope, NOW);
        const coming = plansOn(TODAY).flatMap((plan) =>
          openBetween(plan, day, to).map(({ dueDay }) => dueDay),
        );
        expect(coming).toEqual(seriesDays({ start: day, repeat: newRule }, day, to));
        undoLast();
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('a done reminder that gets a new time is open again', () => {
  startWith({ reminders: [reminder({ startAt: `${TODAY}T07:00` })] });
  completeOccurrence(agendaOn(TODAY).timed[0], NOW);
  editReminder(editOf(TODAY, { startAt: `${TODAY}T18:00` }), 'all', NOW);
  expect(agendaOn(TODAY)).toMatchObject({ settled: [], timed: [{ time: '18:00' }] });
});

test('moving all to today takes single reminders only, with their times', () => {
  startWith({
    reminders: [
      reminder({ startAt: '2027-03-10T18:00' }),
      reminder({ startAt: '2027-03-11T07:00', kind: 'alarm' }),
      reminder({ startAt: '2027-03-12', repeat: { freq: 'monthly' } }),
    ],
  });
  moveAllToToday(agendaOn(TODAY).overdue, NOW);
  expect(useStore.getState().reminders.map(({ startAt }) => startAt)).toEqual([
    `${TODAY}T18:00`,
    '2027-03-11T07:00',
    '2027-03-12',
  ]);
});

test('an alarm that is off has nothing due until it is on again', () => {
  startWith({
    reminders: [reminder({ kind: 'alarm', startAt: '2027-03-01T18:00', repeat: { freq: 'daily' } })],
  });
  switchAlarmOff(first(), NOW);
  expect(agendaOn(TODAY).timed).toEqual([]);
  switchAlarmOn(first(), NOW);
  expect(agendaOn(TODAY).timed).toHaveLength(1);
});

test('an alarm that is off and becomes a reminder is due again, with no day missed', () => {
  startWith({
    reminders: [
      reminder({ kind: 'alarm', startAt: '2027-03-01T18:00', repeat: { freq: 'daily' }, off: true }),
    ],
  });
  editReminder(editOf(TODAY, { kind: 'reminder' }), 'all', NOW);
  expect(agendaOn(TODAY)).toMatchObject({ overdue: [], timed: [{ time: '18:00' }] });
});

test.each([
  ['2027-03-15', ['today', 'hour', 'evening', 'tomorrow']],
  ['2027-03-15T15:00', ['today', 'hour', 'evening', 'tomorrow']],
  ['2027-03-15T08:00', ['hour', 'evening', 'tomorrow']],
  [TODAY, ['hour', 'evening', 'tomorrow']],
  ['2027-03-18T08:00', ['hour', 'evening']],
])('at 10:00, a reminder for %s can be moved to %j', (startAt, names) => {
  startWith({ reminders: [reminder({ startAt })] });
  const occurrence = occurrenceOn(currentPlanOf(first()), startAt.slice(0, 10));
  expect(quickMoves(occurrence, NOW).map(({ name }) => name)).toEqual(names);
});

test('switching on a single alarm that has rung sets it for the next such time', () => {
  startWith({ reminders: [reminder({ kind: 'alarm', startAt: '2027-03-01T07:00' })] });
  switchAlarmOn(first(), NOW);
  expect(first().startAt).toBe('2027-03-18T07:00');
});
