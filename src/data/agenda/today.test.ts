import { undoLast } from '@/data/services/notices';
import { saveRecord } from '@/data/storage/actions';
import { useStore } from '@/data/storage/store';
import { reminder } from '@test/records';
import { agendaOn, plansOn, startWith } from '@test/organizer';

import { completeOccurrence, reopenOccurrence, settleOccurrence, skipOccurrence } from './actions';
import { busyDays } from './calendar';
import { correctedOutcome, historyOf, statusOf } from './history';
import { nextAlarmAt } from './nextAlarm';
import { summarize } from './today';

const daily = { freq: 'daily' };
const TODAY = '2027-03-04';
const NOW = new Date('2027-03-04T10:00:00Z');

test('field report 6: missed days are one overdue row, which one tap clears', () => {
  startWith({ reminders: [reminder({ startAt: '2027-03-01T09:00', repeat: daily })] });
  completeOccurrence(agendaOn(TODAY).timed[0], NOW);
  expect(agendaOn(TODAY)).toMatchObject({
    timed: [],
    settled: [{ day: TODAY }],
    overdue: [{ day: '2027-03-03', missedCount: 3 }],
  });
  expect(summarize(agendaOn(TODAY), '10:00')).toMatchObject({ due: 0, overdue: 1 });

  completeOccurrence(agendaOn(TODAY).overdue[0], NOW);
  expect(agendaOn(TODAY).overdue).toEqual([]);
  expect(historyOf(plansOn(TODAY)[0], TODAY).map(statusOf)).toEqual(['done', 'done', 'missed', 'missed']);

  reopenOccurrence(agendaOn(TODAY).settled[0]);
  expect(agendaOn(TODAY).overdue).toMatchObject([{ missedCount: 3 }]);
});

test('an item whose time has passed is due and overdue, and shown once', () => {
  startWith({ reminders: [reminder({ startAt: `${TODAY}T08:00` }), reminder({ startAt: TODAY })] });
  expect(agendaOn(TODAY).overdue).toEqual([]);
  expect(summarize(agendaOn(TODAY), '08:00')).toEqual({ due: 2, overdue: 0, passed: 0 });
  expect(summarize(agendaOn(TODAY), '14:57')).toEqual({ due: 2, overdue: 1, passed: 1 });
  expect(summarize(agendaOn('2027-03-05'), '00:00')).toEqual({ due: 0, overdue: 2, passed: 0 });
});

test('days before a series was created are not missed, but a single past date is', () => {
  const createdAt = '2027-03-03T12:00:00.000Z';
  startWith({
    reminders: [
      reminder({ startAt: '1990-01-01', repeat: daily, createdAt }),
      reminder({ startAt: '2027-02-01', createdAt }),
    ],
  });
  expect(agendaOn(TODAY).overdue.map(({ day, missedCount }) => [day, missedCount])).toEqual([
    ['2027-02-01', undefined],
    ['2027-03-03', undefined],
  ]);
});

test('a repeating alarm lapses at the end of its day', () => {
  startWith({ reminders: [reminder({ kind: 'alarm', startAt: '2027-03-01T06:45', repeat: daily })] });
  expect(agendaOn(TODAY)).toMatchObject({ overdue: [], timed: [{ day: TODAY }] });
});

test('the next alarm passes over what has rung or is skipped, and counts a snooze', () => {
  const alarm = reminder({ kind: 'alarm', startAt: '2027-03-01T06:45', repeat: daily });
  startWith({ reminders: [alarm] });
  const next = (snoozes = []) => nextAlarmAt(plansOn(TODAY), snoozes, `${TODAY}T06:50`);
  expect(next()).toBe('2027-03-05T06:45');
  expect(
    next([{ planId: alarm.id, day: TODAY, dueAt: `${TODAY}T06:45`, until: `${TODAY}T06:55:00.000Z` }]),
  ).toBe(`${TODAY}T06:55`);
  skipOccurrence(agendaOn('2027-03-05').timed[0], NOW);
  expect(next()).toBe('2027-03-06T06:45');
});

test('a done occurrence keeps its dot, and a skipped one loses it', () => {
  startWith({ reminders: [reminder({ startAt: TODAY, repeat: daily, endDate: '2027-03-06' })] });
  completeOccurrence(agendaOn(TODAY).untimed[0], NOW);
  skipOccurrence(agendaOn('2027-03-05').untimed[0], NOW);
  expect([...busyDays(plansOn(TODAY), '2027-03')].sort()).toEqual([TODAY, '2027-03-06']);
});

test('a correction to the history does not count as done today', () => {
  startWith({ reminders: [reminder({ startAt: '2027-03-03T09:00', repeat: daily })] });
  const [missed] = historyOf(plansOn(TODAY)[0], TODAY);
  settleOccurrence(missed, correctedOutcome(missed, 'done'));
  expect(agendaOn(TODAY)).toMatchObject({ overdue: [], settled: [] });
});

test('Undo takes back its own change and keeps later ones', () => {
  startWith({ reminders: [reminder({ startAt: TODAY })] });
  completeOccurrence(agendaOn(TODAY).untimed[0], NOW);
  const later = { reminderId: 'other', occurrenceDate: TODAY, doneAt: NOW.toISOString() };
  saveRecord('completions', later);
  undoLast();
  expect(useStore.getState().completions).toEqual([later]);
});
