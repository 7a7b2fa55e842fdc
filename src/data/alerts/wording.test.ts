import { NO_OUTCOMES } from '@/data/agenda/completions';
import { occurrenceOn } from '@/data/agenda/occurrences';
import { dosePlans } from '@/data/modules/health/doses';
import { planOfReminder } from '@/data/modules/reminders/plans';
import { english, reminder, turkish } from '@test/records';

import { leadAlert } from './alert';
import { worded } from './wording';

const planOf = (fields) => planOfReminder(reminder({ startAt: '2027-03-02T14:30', ...fields }), NO_OUTCOMES);
const [dose] = dosePlans(
  [{ id: 'm', name: 'Sertraline', dose: '50 mg', times: ['08:00'], startDate: '2027-03-02', active: true }],
  [],
);
const word = (plan, wording = {}, lead = {}) =>
  worded(
    leadAlert(occurrenceOn(plan, '2027-03-02'), lead, '09:00'),
    { locale: english, sound: 'chime', isNeutral: false, ...wording },
    false,
  );

test('a dose names the medicine, and offers Taken', () => {
  expect(word(dose)).toMatchObject({
    title: 'Sertraline',
    body: '08:00 · 50 mg',
    actions: { done: 'Taken', snooze: 'Snooze' },
  });
});

test('under the lock it names no record, and its Taken leads to the lock', () => {
  const alert = word(dose, { isNeutral: true });
  expect(alert).toMatchObject({
    title: 'Medication time',
    body: '08:00',
    actions: { done: 'Taken' },
    doneOpensApp: true,
  });
  expect(JSON.stringify(alert)).not.toMatch(/Sertraline|50 mg/);
});

test('an alarm never shows its note, and can be dismissed under the lock', () => {
  const alarm = planOf({ kind: 'alarm', note: 'Private' });
  expect(word(alarm)).toMatchObject({ kind: 'alarm', sound: 'alarm', body: '14:30' });
  expect(word(alarm, { isNeutral: true })).toMatchObject({ title: 'Alarm', actions: { done: 'Dismiss' } });
});

test('an early alert says when, as seen from the day it fires, and offers no Done', () => {
  expect(word(planOf({}), { locale: turkish }, { days: 1 })).toMatchObject({
    body: 'Yarın · 14:30',
    actions: { done: undefined },
  });
});

test('times follow the 12-hour setting, and an untimed item is for today', () => {
  expect(word(planOf({}), { locale: { ...english, uses24HourClock: false } }).body).toBe('2:30 PM');
  expect(word(planOf({ startAt: '2027-03-02' })).body).toBe('Today');
});

test('a long note is shortened between characters', () => {
  expect(word(planOf({ note: '🌱'.repeat(5000) })).body).toBe(`14:30 · ${'🌱'.repeat(99)}…`);
});
