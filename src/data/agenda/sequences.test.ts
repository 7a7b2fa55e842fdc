// Random weeks of real actions, offered as the screens offer them. Each step must leave every view agreeing.
import fc from 'fast-check';

import { saveBill } from '@/data/modules/finance/actions';
import { billStates } from '@/data/modules/finance/billPlans';
import { editedSchedule } from '@/data/modules/finance/billSchedule';
import { saveMedication } from '@/data/modules/health/actions';
import {
  deleteReminder,
  editReminder,
  findReminder,
  moveOccurrence,
  pauseSeries,
} from '@/data/modules/reminders/actions';
import { deleteScopes, draftAt, editProblems, editScopes } from '@/data/modules/reminders/draft';
import { collectionNames } from '@/data/registry';
import { currentContext, currentPlans } from '@/data/services/context';
import { dismissNotice, undoLast, useNotice } from '@/data/services/notices';
import { readBackup } from '@/data/storage/backup/read';
import { writeBackup } from '@/data/storage/backup/write';
import { addDays, FIRST_DAY, LAST_DAY, monthOf } from '@/lib/dates/days';
import { plannedDay, plannedTime, toPlannedAt } from '@/lib/dates/wallClock';
import { followingDate } from '@/lib/recurrence/anchor';
import { calendarDay, dashboard, nextAlertTimes, openOrganizer, setClock, stored } from '@test/organizer';
import { reminder } from '@test/records';

import { completeOccurrence, reopenOccurrence, skipOccurrence } from './actions';
import { busyDays } from './calendar';
import { nextOpen, settledBetween } from './occurrences';
import { occurrenceKey } from './plan';

const START = '2027-01-28';
const RULES = [
  undefined,
  { freq: 'daily' },
  { freq: 'weekly' },
  { freq: 'monthly' },
  { freq: 'interval', intervalDays: 2 },
];
const TIMES = [undefined, '08:00', '20:00'];

const today = () => currentContext().today;
const oneOf = (items, choice) => items[choice % items.length];
const dayNear = (choice) => addDays(today(), (choice % 9) - 3);
const daysNear = () => Array.from({ length: 9 }, (_, choice) => dayNear(choice));
const keys = (occurrences) => occurrences.map(occurrenceKey).sort();

/** Acts on one of the calendar's rows near today. */
const onRow =
  (isOffered, act) =>
  ([choice, ...rest]) => {
    const row = oneOf(daysNear().flatMap(calendarDay).filter(isOffered), choice);
    if (row) act(row, rest, findReminder(row.plan.id));
  };

const isOpen = ({ outcome }) => !outcome;
const isReminder = ({ plan }) => plan.sourceModule === 'reminders';
const isOpenInSeries = (row) => isReminder(row) && isOpen(row) && row.plan.repeat;

const DRAFT_CHANGES = [
  () => ({ title: 'Renamed' }),
  ({ startAt }, choice) => ({ startAt: toPlannedAt(plannedDay(startAt), oneOf(TIMES, choice)) }),
  ({ startAt, repeat }, choice) => ({
    startAt: toPlannedAt(dayNear(choice), plannedTime(startAt)),
    repeat: repeat && followingDate(repeat, plannedDay(startAt), dayNear(choice)),
  }),
  ({ endDate }, choice) => ({ repeat: oneOf(RULES, choice), endDate: oneOf(RULES, choice) && endDate }),
  ({ repeat }, choice) => ({ endDate: repeat && dayNear(choice) }),
];

const ACTIONS = {
  wait: ([days]) => setClock(`${addDays(today(), 1 + (days % 2))}T10:00`),
  tick: onRow(isOpen, (row) => completeOccurrence(row, new Date())),
  untick: onRow(({ outcome }) => outcome, reopenOccurrence),
  skip: onRow(isOpenInSeries, (row) => skipOccurrence(row, new Date())),
  pause: onRow(isOpenInSeries, (_, [days], own) =>
    pauseSeries(own, addDays(today(), 1 + (days % 3)), new Date()),
  ),
  move: onRow(
    (row) => isReminder(row) && isOpen(row),
    ({ day }, [to, time], own) =>
      moveOccurrence(own, day, toPlannedAt(dayNear(to), oneOf(TIMES, time)), new Date()),
  ),
  remove: onRow(isReminder, ({ day }, [scope], own) =>
    deleteReminder(own, day, oneOf(deleteScopes(own, day), scope), new Date()),
  ),
  edit: onRow(isReminder, (row, [first, second, value, scope], own) => {
    const before = draftAt(own, row);
    const after = [first, second].reduce(
      (draft, change) => ({ ...draft, ...oneOf(DRAFT_CHANGES, change)(draft, value + change) }),
      before,
    );
    const edit = { reminder: own, day: row.day, before, after };
    if (Object.keys(editProblems(edit)).length === 0)
      editReminder(edit, oneOf(editScopes(edit), scope), new Date());
  }),
  editBill([first, second, value]) {
    const [state] = billStates(stored(), 'en');
    const draft = [first, second].reduce((bill, change) => {
      const { withDay, withRule } = editedSchedule(bill, state);
      const changes = [withDay(dayNear(value)), withRule(oneOf(RULES, value)), { amountMinor: 1 + value }];
      return { ...bill, ...oneOf(changes, change) };
    }, state.bill);
    saveBill(draft);
  },
  editMedication([times, active]) {
    const [previous] = stored().medications;
    const past = () => daysNear().slice(0, 3).flatMap(calendarDay);
    const before = keys(past());
    const changes = {
      times: oneOf([['08:00'], ['09:00', '20:00'], ['20:00']], times),
      active: active % 3 > 0,
    };
    saveMedication({ ...previous, ...changes }, previous, today());
    expect(keys(past())).toEqual(before);
  },
};

function expectViewsToAgree() {
  const { timed, untimed, settled } = dashboard();
  const dueToday = settled.filter(({ dueDay }) => dueDay === today());
  expect(keys([...timed, ...untimed, ...dueToday])).toEqual(keys(calendarDay(today())));
  for (const row of settled) expect(keys(calendarDay(row.dueDay))).toContain(occurrenceKey(row));

  for (const day of daysNear()) {
    const isBusy = calendarDay(day).some(({ outcome }) => !outcome?.skipped);
    expect([day, busyDays(currentPlans(), monthOf(day)).has(day)]).toEqual([day, isBusy]);
  }

  const now = `${today()}T10:00`;
  const due = daysNear()
    .flatMap(calendarDay)
    .filter(isOpen)
    .map(({ dueDay, time = '09:00' }) => toPlannedAt(dueDay, time));
  const alerts = nextAlertTimes().filter((at) => plannedDay(at) <= dayNear(8));
  expect(alerts).toEqual(due.filter((at) => at > now).sort());
}

function expectBillToAddUp() {
  const plans = currentPlans().filter(({ sourceModule }) => sourceModule === 'finance');
  const paid = plans.flatMap((plan) => settledBetween(plan, FIRST_DAY, LAST_DAY));
  expect(paid).toHaveLength(stored().transactions.length);
  const [earliest] = plans.flatMap((plan) => nextOpen(plan, FIRST_DAY)?.day ?? []).sort();
  expect(billStates(stored(), 'en')[0].next?.day).toBe(earliest);
}

const records = () => Object.fromEntries(collectionNames.map((name) => [name, stored()[name]]));

async function live(rules, steps) {
  const [reminderRule, billRule] = rules.map((choice) => oneOf(RULES, choice));
  openOrganizer(`${START}T10:00`, {
    reminders: [reminder({ startAt: '2027-01-26T20:00', repeat: reminderRule })],
    bills: [
      {
        id: 'bill',
        payee: 'Water',
        amountMinor: 100,
        currency: 'TRY',
        dueDate: START,
        repeat: billRule,
        paid: false,
      },
    ],
    medications: [
      { id: 'iron', name: 'Iron', dose: '1', times: ['08:00'], startDate: '2027-01-27', active: true },
    ],
  });
  for (const [name, choices] of steps) {
    const before = records();
    dismissNotice();
    ACTIONS[name](choices);
    if (useNotice.getState().notice?.undo) {
      undoLast();
      expect(records()).toEqual(before);
      ACTIONS[name](choices);
    }
    expectViewsToAgree();
    expectBillToAddUp();
  }
  expect((await readBackup(await writeBackup(stored(), new Date()))).records).toEqual(records());
}

test('whatever is done, the views agree, Undo returns, and a backup restores', async () => {
  const choices = (count) => fc.array(fc.nat(89), { minLength: count, maxLength: count });
  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), choices(5));
  await fc.assert(fc.asyncProperty(choices(2), fc.array(step, { maxLength: 25, size: 'max' }), live), {
    seed: 1,
    numRuns: 80,
  });
});
