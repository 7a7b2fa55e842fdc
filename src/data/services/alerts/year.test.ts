import fc from 'fast-check';

import { settleOccurrence, skipOccurrence } from '@/data/agenda/actions';
import { openBetween } from '@/data/agenda/occurrences';
import { deleted, moved, paused, switched } from '@/data/modules/reminders/edits';
import { refreshClock } from '@/data/services/clock';
import { currentPlans } from '@/data/services/context';
import { saveRecord } from '@/data/storage/actions';
import { changeSettings, commit, useStore } from '@/data/storage/store';
import { addDays } from '@/lib/dates/days';
import { HOUR_MS, localDay, MINUTE_MS, momentOf } from '@/lib/dates/wallClock';
import { launchAlertPhone } from '@test/alertPhone';
import { createMemorySystemAlarms } from '@test/doubles/memorySystemAlarms';
import { reminder } from '@test/records';
import { travelTo, ZONES } from '@test/zones';

import { RETRY_MS } from './scheduler';
import { useAlertStatus } from './status';

// A year of use. After each thing the user does, a plain model lists every alert that is owed, with no
// budget, pruning or diffing. Then time passes with the app closed or open, and what fired must be that list.

const TIMES = ['00:00', '02:15', '02:30', '07:00', '09:00', '09:00', '13:45', '18:00', '23:30', undefined];
const REPEATS = [
  undefined,
  undefined,
  { freq: 'daily' },
  { freq: 'daily' },
  { freq: 'weekly', weekdays: [1, 3, 7] },
  { freq: 'weekly', weekdays: [2], every: 2 },
  { freq: 'monthly' },
  { freq: 'monthly', every: 2 },
  { freq: 'monthly', monthWeek: -1, weekdays: [5] },
  { freq: 'monthly', monthWeek: 2, weekdays: [7] },
  { freq: 'interval', intervalDays: 3 },
  { freq: 'interval', intervalDays: 2, afterDone: true },
  { freq: 'yearly' },
];
const HOURS_AWAY = [0.05, 0.2, 0.5, 1, 3, 6, 9, 14, 24, 30];
const LONG_AWAY_HOURS = 8 * 24;

interface Owed {
  key: string;
  title: string;
  at: number;
  /** The system rings it, outside the budget. */
  isHeld: boolean;
  occurrenceKey: string;
}

function owedAlerts(snoozes: Map<string, number>, hasSystem: boolean): Owed[] {
  const { untimedAlertTime, notificationsEnabled } = useStore.getState().settings;
  const today = localDay(new Date());
  return (notificationsEnabled ? currentPlans() : []).flatMap((plan) =>
    openBetween(plan, addDays(today, -14), addDays(today, 10)).flatMap(({ day, dueDay, time }) => {
      const occurrenceKey = `${plan.id} ${day} ${dueDay} ${time}`;
      const until = snoozes.get(occurrenceKey) ?? 0;
      const owed = (slot, at, rings) => {
        const isHeld = hasSystem && rings && plan.kind === 'alarm';
        return { key: `${occurrenceKey} ${slot}`, title: plan.title, at, isHeld, occurrenceKey };
      };
      const followUps = (plan.followUpMinutes ?? []).map((minutes) => ({ minutes: -minutes }));
      return [...plan.alerts, ...followUps]
        .map(({ days = 0, minutes = 0 }) => {
          const at =
            momentOf(addDays(dueDay, -days), time ?? untimedAlertTime).getTime() - minutes * MINUTE_MS;
          return owed(`${days} ${minutes}`, at, days === 0 && minutes === 0);
        })
        .filter(({ at, isHeld }) => at > until || isHeld)
        .concat(until ? owed(until, until, true) : []);
    }),
  );
}

const described = (alerts: { title: string; at: number }[]) =>
  alerts.map(({ title, at }) => `${new Date(at).toISOString().slice(0, 16)} ${title}`).sort();

const minuteOf = (at: number) => Math.floor(at / MINUTE_MS);

const matches = (owed: Owed) => (other) =>
  other.title === owed.title && minuteOf(other.at) === minuteOf(owed.at);

async function simulate(seed: number, hasSystem: boolean) {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 30_000 });
  const below = (limit: number) => dice.pop() % limit;
  const oneOf = (options) => options[below(options.length)];

  travelTo('Europe/Berlin');
  const systemAlarms = hasSystem ? createMemorySystemAlarms() : undefined;
  // The user always acts 20 seconds into a minute, so that every retry ends before the next alert.
  const phone = await launchAlertPhone({ now: '2027-01-01T08:00:20', systemAlarms });
  const { notifier } = phone;
  const snoozes = new Map<string, number>();
  const firedKeys = new Set<string>();
  const seen = { fired: 0, snoozes: 0, fullBudgets: 0, failures: 0, jumpedOver: 0 };
  let unanswered: { owed: Owed; answer(snoozes: boolean): void } | undefined;
  const pendingAtDeparture = new Set<string>();
  let count = 0;

  const soon = () => addDays(localDay(new Date()), below(4));
  const at = (day, time) => (time ? `${day}T${time}` : day);
  const withReminder = (act) => {
    const { reminders } = useStore.getState();
    if (reminders.length > 0) act(oneOf(reminders));
  };
  const withOccurrence = (act) =>
    withReminder((record) => {
      const plan = currentPlans().find(({ id }) => id === record.id);
      const [occurrence] = openBetween(plan, addDays(soon(), -1), addDays(soon(), 40), 1);
      if (occurrence) act(record, occurrence);
    });
  const add = () => {
    const { reminders } = useStore.getState();
    if (reminders.length >= 30) commit({ reminders: reminders.slice(1) });
    const repeat = oneOf(REPEATS);
    const fields = {
      title: `Item ${++count}`,
      kind: oneOf(['reminder', 'reminder', 'alarm']),
      startAt: at(soon(), oneOf(TIMES)),
      endDate: repeat && below(4) === 0 ? addDays(soon(), 20) : undefined,
      keepReminding: below(3) === 0,
    };
    saveRecord('reminders', reminder({ ...fields, repeat }));
  };
  const edit = (change) => () =>
    withOccurrence((record, { day }) => commit(change(useStore.getState(), record, day)));
  const travel = () => {
    const pending = notifier.list().map(({ title, fireAt }) => ({ title, at: fireAt }));
    for (const owed of owedAlerts(snoozes, hasSystem)) {
      if (!owed.isHeld && pending.some(matches(owed))) pendingAtDeparture.add(owed.key);
    }
    travelTo(oneOf(['Europe/Berlin', 'Europe/Berlin', ...ZONES]));
  };
  const actions = [
    add,
    add,
    add,
    () =>
      saveRecord('appointments', {
        id: `visit-${count % 3}`,
        title: `Visit ${++count}`,
        at: at(soon(), oneOf(TIMES)),
      }),
    () => withReminder((record) => saveRecord('reminders', { ...record, title: `Item ${++count}` })),
    () =>
      withReminder((record) =>
        saveRecord('reminders', { ...record, startAt: at(record.startAt.slice(0, 10), oneOf(TIMES)) }),
      ),
    () =>
      withReminder((record) =>
        commit(switched(useStore.getState(), record, Boolean(record.off), new Date())),
      ),
    () =>
      withOccurrence((_, occurrence) => settleOccurrence(occurrence, { doneAt: new Date().toISOString() })),
    () => withOccurrence((_, occurrence) => skipOccurrence(occurrence, new Date())),
    edit((state, record, day) => moved(state, record, day, at(soon(), oneOf(TIMES)), new Date())),
    edit((state, record) => paused(state, record, oneOf([addDays(soon(), 3), undefined]), new Date())),
    edit((state, record, day) =>
      deleted(state, record, day, record.repeat ? oneOf(['one', 'later']) : 'all', new Date()),
    ),
    () =>
      changeSettings({
        snoozeMinutes: oneOf([5, 10, 30]),
        language: oneOf(['en', 'tr']),
        notificationsEnabled: below(8) > 0,
      }),
    () => changeSettings({ notificationsEnabled: true }),
    travel,
  ];

  let isClosed = false;
  for (const end = Date.parse('2028-01-01'); Date.now() < end;) {
    const actedAt = Date.now();
    pendingAtDeparture.clear();
    if (isClosed) await phone.launch();
    if (below(5) === 0) notifier.fails = () => below(4) === 0;
    if (unanswered && below(2) === 0) {
      const isSnooze = below(2) === 0;
      const until = Date.now() + useStore.getState().settings.snoozeMinutes * MINUTE_MS;
      if (isSnooze) snoozes.set(unanswered.owed.occurrenceKey, until);
      seen.snoozes += Number(isSnooze);
      unanswered.answer(isSnooze);
    } else {
      oneOf(actions)();
    }
    refreshClock();
    await (below(3) === 0 ? phone.resume() : phone.wait());
    notifier.fails = () => false;
    if (useAlertStatus.getState().failure) {
      seen.failures += 1;
      await phone.wait(RETRY_MS);
    }
    expect(useAlertStatus.getState().failure).toBeUndefined();

    const now = Date.now();
    const hours = below(25) === 0 ? LONG_AWAY_HOURS : oneOf(HOURS_AWAY);
    const next = actedAt + Math.round((hours * HOUR_MS) / MINUTE_MS) * MINUTE_MS;
    isClosed = hours > 3 || below(2) === 0;
    if (isClosed) phone.quit();
    const lastPending = notifier.list().at(-1)?.fireAt;
    const isFull = useAlertStatus.getState().scheduledUntil !== undefined;
    const covered = (time: number) => !isFull || time < lastPending;

    const all = owedAlerts(snoozes, hasSystem).filter(({ key, isHeld }) => isHeld || !firedKeys.has(key));
    const jumpedOver = all.filter(({ key, at: time }) => time <= actedAt && pendingAtDeparture.has(key));
    const due = all.filter(({ at: time }) => time > actedAt && time <= next);
    const notified = [
      ...jumpedOver.map((owed) => ({ ...owed, at: now })),
      ...due.filter(({ isHeld }) => !isHeld),
    ];
    const rung = systemAlarms?.ringsBetween(actedAt, next) ?? [];
    const fired = (await phone.passUntil(next)).map((entry) => ({ ...entry, at: entry.fireAt }));

    expect(described(rung)).toEqual(described(due.filter(({ isHeld }) => isHeld)));
    expect(described(fired.filter(({ at: time }) => covered(time)))).toEqual(
      described(notified.filter(({ at: time }) => covered(time))),
    );
    if (isFull && lastPending <= next) {
      seen.fullBudgets += 1;
      expect(fired).toHaveLength(60);
      expect(fired.filter(({ body }) => /Open the app|uygulamayı açın/.test(body))).toHaveLength(1);
    }

    for (const owed of notified) if (covered(owed.at) || fired.some(matches(owed))) firedKeys.add(owed.key);

    const last = due
      .filter((owed) => due.filter(matches(owed)).length === 1)
      .sort((a, b) => a.at - b.at)
      .at(-1);
    const [ring, entry] = last ? [rung.find(matches(last)), fired.find(matches(last))] : [];
    unanswered = (ring ?? entry) && {
      owed: last,
      answer: (isSnooze) =>
        ring
          ? systemAlarms.answer(ring, isSnooze ? 'snoozed' : 'dismissed')
          : notifier.answer(entry, isSnooze ? 'snooze' : 'done'),
    };
    seen.fired += fired.length + rung.length;
    seen.jumpedOver += jumpedOver.length;
  }
  return { ...seen, mostPending: notifier.mostPending };
}

test.each([
  ['notifications alone', 1, false],
  ['system alarms', 2, true],
])('a year with %s misses, doubles and leaves stale no alert', async (_, seed, hasSystem) => {
  const { mostPending, ...seen } = await simulate(seed, hasSystem);
  expect(mostPending).toBe(60);
  expect(seen.fired).toBeGreaterThan(1000);
  // The year must really have met each hard case.
  expect(Object.values(seen)).not.toContain(0);
});
