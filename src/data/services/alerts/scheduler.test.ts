import { completeOccurrence } from '@/data/agenda/actions';
import { occurrenceOn } from '@/data/agenda/occurrences';
import { keepSnooze } from '@/data/services/alerts/record';
import { testSnooze } from '@/data/alerts/testAlarm';
import { currentPlans } from '@/data/services/context';
import { useDestination } from '@/data/services/destination';
import { undoLast } from '@/data/services/notices';
import { changeSettings, commit, useStore } from '@/data/storage/store';
import { localPlannedAt } from '@/lib/dates/wallClock';
import { launchAlertPhone } from '@test/alertPhone';
import { createMemorySystemAlarms } from '@test/doubles/memorySystemAlarms';
import { reminder } from '@test/records';
import { travelTo } from '@test/zones';

import { dismiss, snooze, useRinging } from './ringing';
import { RETRY_MS } from './scheduler';
import { useAlertStatus } from './status';

const DAILY = { freq: 'daily' };
const alarm = (fields) => reminder({ kind: 'alarm', title: 'Wake up', ...fields });
const launch = (now, reminders, setup = {}) => launchAlertPhone({ now, state: { reminders }, ...setup });
const timesOf = (entries) => entries.map(({ fireAt, at }) => localPlannedAt(new Date(fireAt ?? at)));
const ringing = () => useRinging.getState().queue;
const tick = ({ id }, day, missedCount?) =>
  completeOccurrence(
    {
      ...occurrenceOn(
        currentPlans().find((plan) => plan.id === id),
        day,
      ),
      missedCount,
    },
    new Date(),
  );
const medication = (name, times) => ({
  id: name,
  name,
  dose: '5 mg',
  times,
  startDate: '2027-03-01',
  active: true,
});

describe('field reports', () => {
  test('field report 3: an alarm at a time that the clock skips rings once', async () => {
    travelTo('Europe/Berlin');
    const phone = await launch('2027-03-27T12:00', [alarm({ startAt: '2027-03-01T02:30', repeat: DAILY })]);
    const early = await phone.passUntil('2027-03-28T03:10');
    await phone.launch();
    const fired = [...early, ...(await phone.passUntil('2027-03-29T12:00'))];
    expect(timesOf(fired)).toEqual(['2027-03-28T03:30', '2027-03-29T02:30']);
  });

  test('an alarm at a time that the clock repeats rings once, the first time', async () => {
    travelTo('Europe/Berlin');
    const phone = await launch('2027-10-30T12:00', [alarm({ startAt: '2027-10-01T02:30', repeat: DAILY })]);
    const first = await phone.passUntil('2027-10-31T02:10+01:00');
    await phone.launch();
    expect(first.map(({ fireAt }) => fireAt)).toEqual([Date.parse('2027-10-31T02:30+02:00')]);
    expect(await phone.passUntil('2027-10-31T12:00')).toEqual([]);
  });

  test('field report 9: a snooze survives an edit and a relaunch, and rings once', async () => {
    const [wake, other] = [alarm({ startAt: '2027-03-01T07:00' }), reminder({ startAt: '2027-03-02T12:00' })];
    const phone = await launch('2027-03-01T06:00', [wake, other]);
    await phone.passUntil('2027-03-01T07:01');
    snooze(ringing()[0], new Date());
    await phone.wait();
    expect(ringing()).toEqual([]);
    await phone.passUntil('2027-03-01T07:03');
    await phone.change({ reminders: [wake, { ...other, title: 'Renamed' }] });
    await phone.passUntil('2027-03-01T07:05');
    await phone.launch();
    expect(timesOf(await phone.passUntil('2027-03-01T23:00'))).toEqual(['2027-03-01T07:11']);
    expect(ringing()).toHaveLength(1);
  });

  test('field report 11: ticking clears the tray, stops what has not fired, and keeps later repeats', async () => {
    const a = reminder({ startAt: '2027-03-01T09:00', repeat: DAILY });
    const b = reminder({ startAt: '2027-03-01T18:00', repeat: DAILY });
    const phone = await launch('2027-03-01T08:00', [a, b]);
    await phone.passUntil('2027-03-01T09:05');
    expect(phone.notifier.tray.size).toBe(1);
    tick(a, '2027-03-01');
    tick(b, '2027-03-01');
    await phone.wait();
    expect(phone.notifier.tray.size).toBe(0);
    expect(timesOf(await phone.passUntil('2027-03-02T23:00'))).toEqual([
      '2027-03-02T09:00',
      '2027-03-02T18:00',
    ]);
  });

  test('field report 12: the nearest 60 are pending, and the last asks to open the app', async () => {
    const medications = ['A', 'B', 'C'].map((name) => medication(name, ['06:00', '12:00', '18:00', '22:00']));
    const { notifier } = await launchAlertPhone({ now: '2027-03-01T00:00', state: { medications } });
    const pending = notifier.list();
    expect(pending).toHaveLength(60);
    expect(timesOf(pending).at(-1)).toBe('2027-03-05T22:00');
    expect(pending.filter(({ body }) => body.includes('Open the app'))).toEqual([pending.at(-1)]);
    expect(useAlertStatus.getState().scheduledUntil).toBe('2027-03-05T22:00:00.000Z');
  });
});

describe('a pass', () => {
  const many = () =>
    Array.from({ length: 100 }, (_, i) =>
      reminder({ startAt: localPlannedAt(new Date(Date.UTC(2027, 2, 2, i))) }),
    );

  test.each([
    ['a new title', { title: 'Renamed' }, ['schedule']],
    ['a new time', { startAt: '2027-03-02T05:30' }, ['cancel', 'schedule']],
    ['a field that no alert shows', { updatedAt: '2027-03-01T08:00:00.000Z' }, []],
  ])('applies %s with at most two calls', async (_, change, calls) => {
    const reminders = many();
    const phone = await launch('2027-03-01T08:00', reminders);
    phone.notifier.calls = [];
    await phone.change({ reminders: useStore.getState().reminders.with(5, { ...reminders[5], ...change }) });
    expect(phone.notifier.calls).toEqual(calls);
  });

  test.each([
    ['adding', 10, 1],
    ['ticking', 10, 1],
    // The 60th comes or goes, and the request to open the app moves to the new last one.
    ['adding', 100, 3],
    ['ticking', 100, 3],
  ])('%s one of %i makes one call for each alert that changes, which is %i', async (edit, count, calls) => {
    const phone = await launch('2027-03-01T08:00', many().slice(0, count));
    const { reminders } = useStore.getState();
    const before = new Map(phone.notifier.scheduled);
    phone.notifier.calls = [];
    if (edit === 'ticking') tick(reminders[5], '2027-03-02');
    else commit({ reminders: [...reminders, reminder({ startAt: '2027-03-02T05:30' })] });
    await phone.wait();
    const after = phone.notifier.scheduled;
    const changed = [...new Set([...before.keys(), ...after.keys()])].filter(
      (id) => JSON.stringify(before.get(id)) !== JSON.stringify(after.get(id)),
    );
    expect([changed.length, phone.notifier.calls.length]).toEqual([calls, calls]);
  });

  test('changes nothing at a resume or a relaunch', async () => {
    const phone = await launch('2027-03-01T08:00', many());
    phone.notifier.calls = [];
    await phone.resume();
    await phone.launch();
    expect(phone.notifier.calls).toEqual([]);
  });

  test('waits for the screen, and does not run for a note', async () => {
    const phone = await launch('2027-03-01T08:00', []);
    const pending = jest.spyOn(phone.notifier, 'pending');
    await phone.change({
      notes: [{ id: 'n', title: 'Soup', body: 'Lentils', updatedAt: '2027-03-01T08:00:00Z' }],
    });
    commit({ reminders: many() });
    await phone.wait(0);
    expect(pending).not.toHaveBeenCalled();
    await phone.wait();
    expect(pending).toHaveBeenCalledTimes(1);
  });

  test('runs at once when the app is left', async () => {
    const phone = await launch('2027-03-01T08:00', []);
    commit({ reminders: [reminder({ startAt: '2027-03-01T09:00' })] });
    phone.leave();
    await phone.wait(0);
    expect(phone.notifier.scheduled.size).toBe(1);
  });

  test('follows the language, the sound and the time for untimed items', async () => {
    const phone = await launch('2027-03-01T08:00', [reminder({ startAt: '2027-03-02' })]);
    changeSettings({ language: 'tr', reminderSound: 'bell', untimedAlertTime: '10:30' });
    await phone.wait();
    expect(phone.notifier.list()).toMatchObject([
      {
        fireAt: Date.parse('2027-03-02T10:30'),
        sound: 'bell',
        actions: { done: 'Tamamlandı', snooze: 'Ertele' },
      },
    ]);
  });

  test('schedules nothing without permission, and everything once it is granted', async () => {
    const phone = await launch('2027-03-01T08:00', []);
    phone.notifier.permission = 'denied';
    await phone.change({ reminders: many() });
    expect(phone.notifier.calls).toEqual([]);
    expect(useAlertStatus.getState()).toMatchObject({ permission: 'denied', failure: undefined });
    phone.notifier.permission = 'granted';
    await phone.resume();
    expect(phone.notifier.scheduled.size).toBe(60);
  });

  test('the master switch silences notifications and system alarms', async () => {
    const systemAlarms = createMemorySystemAlarms();
    const phone = await launch('2027-03-01T08:00', [...many(), alarm({ startAt: '2027-03-02T07:00' })], {
      systemAlarms,
    });
    changeSettings({ notificationsEnabled: false });
    await phone.wait();
    expect([phone.notifier.scheduled.size, systemAlarms.held.length]).toEqual([0, 0]);
  });

  test('shows a failure, tries again, and delivers what came due meanwhile', async () => {
    const phone = await launch('2027-03-01T08:59:45', []);
    phone.notifier.fails = (call) => call === 'schedule';
    await phone.change({ reminders: [reminder({ startAt: '2027-03-01T09:00' })] });
    expect(useAlertStatus.getState().failure).toBe('schedule failed');
    phone.notifier.fails = () => false;
    await phone.wait(RETRY_MS);
    expect(useAlertStatus.getState().failure).toBeUndefined();
    expect(timesOf(await phone.passUntil('2027-03-01T12:00'))).toEqual(['2027-03-01T09:00']);
  });

  test('stays within the budget when cancelling fails', async () => {
    const phone = await launch('2027-03-01T08:00', many());
    phone.notifier.fails = (call) => call === 'cancel';
    await phone.change({ reminders: many() });
    expect(phone.notifier.mostPending).toBe(60);
  });

  test('leaves alone an alert that the phone is delivering late, for up to an hour', async () => {
    const phone = await launch('2027-03-01T08:00', [reminder({ startAt: '2027-03-01T09:00' })]);
    jest.setSystemTime(new Date('2027-03-01T09:20'));
    await phone.resume();
    expect(timesOf(phone.notifier.list())).toEqual(['2027-03-01T09:00']);
    jest.setSystemTime(new Date('2027-03-01T10:20'));
    await phone.resume();
    expect(phone.notifier.list()).toEqual([]);
  });

  test('does not alert for something entered after its time', async () => {
    const phone = await launch('2027-03-01T09:00:20', []);
    await phone.change({ reminders: [alarm({ startAt: '2027-03-01T09:00' })] });
    expect(phone.notifier.list()).toEqual([]);
  });
});

describe('travel', () => {
  test('going west does not repeat an alert', async () => {
    travelTo('Europe/Istanbul');
    const phone = await launch('2027-03-01T08:00', [
      reminder({ startAt: '2027-03-01T09:00', repeat: DAILY }),
    ]);
    expect(await phone.passUntil('2027-03-01T09:30')).toHaveLength(1);
    travelTo('Europe/Berlin');
    await phone.launch();
    expect(timesOf(await phone.passUntil('2027-03-02T12:00'))).toEqual(['2027-03-02T09:00']);
  });

  test('going east delivers an alert that the clock jumped over', async () => {
    travelTo('Europe/Berlin');
    const phone = await launch('2027-03-01T08:30', [
      reminder({ startAt: '2027-03-01T09:00', repeat: DAILY }),
    ]);
    travelTo('Europe/Istanbul');
    await phone.launch();
    await phone.resume();
    expect(timesOf(await phone.passUntil('2027-03-02T12:00'))).toEqual([
      '2027-03-01T10:30',
      '2027-03-02T09:00',
    ]);
  });
});

describe('answers', () => {
  async function fired(record, state = {}) {
    const phone = await launchAlertPhone({
      now: '2027-03-01T08:00',
      state: { reminders: [record], ...state },
    });
    const [entry] = await phone.passUntil('2027-03-01T09:01');
    const answer = async (type) => {
      phone.notifier.answer(entry, type);
      await phone.wait(0);
    };
    return { phone, entry, answer };
  }
  const atNine = (fields = {}) => reminder({ startAt: '2027-03-01T09:00', ...fields });

  test('Done counts once, though the phone reports it again after a relaunch', async () => {
    const { phone, answer } = await fired(atNine());
    await answer('done');
    expect(useStore.getState().completions).toMatchObject([{ occurrenceDate: '2027-03-01' }]);
    expect(phone.notifier.tray.size).toBe(0);
    await phone.change({ completions: [] });
    await phone.launch();
    await answer('done');
    expect(useStore.getState().completions).toEqual([]);
  });

  test('Snooze counts once, and clears the tray', async () => {
    const { phone, answer } = await fired(atNine());
    await answer('snooze');
    expect(phone.notifier.tray.size).toBe(0);
    await phone.passUntil('2027-03-01T09:05');
    await answer('snooze');
    expect(timesOf(await phone.passUntil('2027-03-01T23:00'))).toEqual(['2027-03-01T09:11']);
  });

  test('Taken after midnight logs the dose of the day before', async () => {
    const state = { medications: [medication('A', ['23:30'])] };
    const phone = await launchAlertPhone({ now: '2027-03-10T22:00', state });
    const [entry] = await phone.passUntil('2027-03-11T00:20');
    expect(entry.actions.done).toBe('Taken');
    phone.notifier.answer(entry, 'done');
    expect(useStore.getState().doseLogs).toMatchObject([{ scheduledAt: '2027-03-10T23:30' }]);
  });

  test('a tap opens the item', async () => {
    const record = atNine();
    await (await fired(record)).answer('opened');
    expect(useDestination.getState().href).toMatchObject({ params: { id: record.id, day: '2027-03-01' } });
  });

  test('a tap on an alarm opens the ringing screen and nothing else', async () => {
    const { phone, answer } = await fired(atNine({ kind: 'alarm' }));
    await phone.launch();
    await answer('opened');
    expect(ringing()).toHaveLength(1);
    expect(useDestination.getState().href).toBeUndefined();
  });

  test('an answer to a deleted item changes nothing', async () => {
    const { phone, answer } = await fired(atNine());
    await phone.change({ reminders: [] });
    await answer('done');
    expect(useStore.getState().completions).toEqual([]);
  });

  const LOCKED = { lock: { enabled: true, showsDetails: false } };

  test('turning the lock on empties the tray, and no later alert names a record', async () => {
    const { phone } = await fired(atNine({ repeat: DAILY, title: 'Therapy' }));
    await phone.change(LOCKED);
    expect(phone.notifier.tray.size).toBe(0);
    expect(JSON.stringify(phone.notifier.list())).not.toContain('Therapy');
  });

  test('under the lock, Done counts once the app is unlocked, and can be undone', async () => {
    const { phone, answer } = await fired(atNine(), LOCKED);
    await answer('done');
    await phone.wait(20_000);
    expect(useStore.getState().completions).toEqual([]);
    phone.unlock();
    expect(useStore.getState().completions).toMatchObject([{ occurrenceDate: '2027-03-01' }]);
    undoLast();
    expect(useStore.getState().completions).toEqual([]);
  });

  test('a Done that nobody unlocked for only opens the item', async () => {
    const record = atNine();
    const { phone, answer } = await fired(record, LOCKED);
    await answer('done');
    await phone.wait(61_000);
    phone.unlock();
    expect(useStore.getState().completions).toEqual([]);
    expect(useDestination.getState().href).toMatchObject({ params: { id: record.id } });
  });

  test('a new time ends a snooze, and Undo of a tick brings one back', async () => {
    const record = atNine();
    const { phone, answer } = await fired(record);
    await answer('snooze');
    tick(record, '2027-03-01');
    await phone.wait();
    expect(phone.notifier.list()).toEqual([]);
    undoLast();
    await phone.wait();
    expect(timesOf(phone.notifier.list())).toEqual(['2027-03-01T09:11']);
    await phone.change({ reminders: [{ ...record, startAt: '2027-03-01T15:00' }] });
    expect(timesOf(phone.notifier.list())).toEqual(['2027-03-01T15:00']);
    expect(useStore.getState().alerts.snoozes).toEqual([]);
  });

  test('clearing a row of missed days clears their notifications', async () => {
    const record = atNine({ repeat: DAILY });
    const { phone } = await fired(record);
    await phone.passUntil('2027-03-03T12:00');
    tick(record, '2027-03-02', 2);
    await phone.wait();
    expect(timesOf([...phone.notifier.tray.values()])).toEqual(['2027-03-03T09:00']);
  });

  test('"Keep reminding me" follows up until it is done, and a snooze stands in for a follow-up', async () => {
    const record = atNine({ keepReminding: true });
    const { phone, answer } = await fired(record);
    await answer('snooze');
    const followUps = await phone.passUntil('2027-03-01T09:45');
    expect(timesOf(followUps)).toEqual(['2027-03-01T09:11', '2027-03-01T09:30']);
    expect(followUps[1].body).toBe('Still open · 09:00');
    tick(record, '2027-03-01');
    await phone.wait();
    expect([phone.notifier.scheduled.size, phone.notifier.tray.size]).toEqual([0, 0]);
  });

  test('overlapping alarms ring one after another, and Dismiss completes each', async () => {
    const phone = await launch(
      '2027-03-01T06:00',
      ['A', 'B'].map((title) => alarm({ title, startAt: '2027-03-01T07:00' })),
    );
    await phone.passUntil('2027-03-01T07:00');
    const [first] = ringing();
    dismiss(first, new Date());
    dismiss(first, new Date());
    expect(ringing().map(({ plan }) => plan.title)).toEqual(['B']);
    expect(useStore.getState().completions).toHaveLength(1);
  });

  test('the test alarm rings, and leaves nothing behind', async () => {
    const phone = await launch('2027-03-01T08:00', []);
    keepSnooze(testSnooze(new Date()));
    await phone.wait();
    expect(await phone.passUntil('2027-03-01T08:01')).toMatchObject([{ kind: 'alarm', title: 'Test alarm' }]);
    dismiss(ringing()[0], new Date());
    expect(useStore.getState()).toMatchObject({ completions: [], alerts: { snoozes: [] } });
  });
});

describe('system alarms', () => {
  async function held(fields = {}, setup = {}) {
    const systemAlarms = createMemorySystemAlarms();
    const wake = alarm({ startAt: '2027-03-01T07:00', repeat: DAILY, ...fields });
    const phone = await launch('2027-03-01T06:00', [wake], { systemAlarms, ...setup });
    const ringsUntil = (time) => systemAlarms.ringsBetween(Date.now(), Date.parse(time));
    return { phone, systemAlarms, wake, ringsUntil };
  }

  test('a held alarm uses no notification, and rings on though the app stays closed', async () => {
    const { phone, ringsUntil } = await held();
    expect(phone.notifier.calls).toEqual([]);
    expect(ringsUntil('2028-03-01T00:00')).toHaveLength(366);
  });

  test('its follow-ups are notifications', async () => {
    const { phone } = await held({ repeat: undefined, keepReminding: true });
    expect(phone.notifier.list().map(({ kind }) => kind)).toEqual(['reminder', 'reminder', 'reminder']);
  });

  test('Snooze and Dismiss from a closed app are stored at the next launch', async () => {
    const { phone, systemAlarms, ringsUntil } = await held();
    const [ring] = ringsUntil('2027-03-01T12:00');
    phone.quit();
    await phone.passUntil('2027-03-01T07:01');
    systemAlarms.answer(ring, 'snoozed');
    await phone.launch();
    expect(timesOf(ringsUntil('2027-03-01T12:00'))).toEqual(['2027-03-01T07:11']);

    phone.quit();
    await phone.passUntil('2027-03-01T07:12');
    systemAlarms.answer(ring, 'dismissed');
    await phone.passUntil('2027-03-04T12:00');
    await phone.launch();
    expect(useStore.getState().completions).toMatchObject([
      { occurrenceDate: '2027-03-01', doneAt: '2027-03-01T07:12:00.000Z' },
    ]);
    expect(systemAlarms.events).toEqual([]);
  });

  test('an event is kept until what it says is stored', async () => {
    const { phone, systemAlarms, ringsUntil } = await held(
      {},
      { flushStore: () => Promise.reject(new Error('Full')) },
    );
    systemAlarms.answer(ringsUntil('2027-03-01T12:00')[0], 'dismissed');
    await phone.wait();
    expect(systemAlarms.events).toHaveLength(1);
    expect(useAlertStatus.getState().failure).toBe('Full');
  });

  test('a tick in the app silences a ring, and a new title does not', async () => {
    const { phone, systemAlarms, wake } = await held();
    await phone.passUntil('2027-03-01T07:00:30');
    await phone.change({ reminders: [{ ...wake, title: 'Up' }] });
    expect(systemAlarms.silenced).toEqual([]);
    tick(wake, '2027-03-01');
    await phone.wait();
    expect(systemAlarms.silenced).toEqual([wake.id]);
  });

  test.each([
    ['refuses', (system) => (system.limit = 0), undefined],
    ['fails', (system) => (system.isBroken = true), 'The alarm service is not available'],
  ])('notifications stand in when the system %s', async (_, breakIt, failure) => {
    const { phone, systemAlarms } = await held();
    breakIt(systemAlarms);
    await phone.resume();
    expect(phone.notifier.list()[0]).toMatchObject({ kind: 'alarm', fireAt: Date.parse('2027-03-01T07:00') });
    expect(useAlertStatus.getState().failure).toBe(failure);
  });
});
