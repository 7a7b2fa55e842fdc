import { useRinging } from '@/data/services/alerts/ringing';
import { createScheduler, LAUNCH_DELAY_MS, SETTLE_MS } from '@/data/services/alerts/scheduler';
import { refreshClock } from '@/data/services/clock';
import { useDestination } from '@/data/services/destination';
import { commit, type State, useStore } from '@/data/storage/store';

import { createMemoryNotifier, type Entry } from './doubles/memoryNotifier';
import type { createMemorySystemAlarms } from './doubles/memorySystemAlarms';
import { startWith } from './organizer';

interface Setup {
  /** On the local wall clock. */
  now: string;
  state?: Partial<State>;
  systemAlarms?: ReturnType<typeof createMemorySystemAlarms>;
  flushStore?(): Promise<void>;
}

let quitLatest: (() => void) | undefined;

/** The real store and scheduler on a phone made of doubles, under fake timers. */
export async function launchAlertPhone({
  now,
  state,
  systemAlarms,
  flushStore = async () => undefined,
}: Setup) {
  quitLatest?.();
  jest.useFakeTimers({ now: new Date(now) });
  startWith(state);
  const notifier = createMemoryNotifier();
  let onPresence: ((presence: string) => void) | undefined;
  const lifecycle = {
    current: () => 'active',
    subscribe(listener) {
      onPresence = listener;
      return () => (onPresence = undefined);
    },
  };

  const awaitingUnlock: (() => void)[] = [];

  const phone = {
    notifier,
    unlock: () => awaitingUnlock.splice(0).forEach((act) => act()),
    wait: (ms = SETTLE_MS) => jest.advanceTimersByTimeAsync(ms),
    quit() {
      quitLatest?.();
      quitLatest = undefined;
    },
    /** A new process: only what is stored survives. */
    async launch() {
      phone.quit();
      useStore.setState(JSON.parse(JSON.stringify(useStore.getState())), true);
      useRinging.setState({ queue: [] });
      useDestination.setState({ href: undefined });
      refreshClock();
      quitLatest = createScheduler(
        { notifier, systemAlarms: systemAlarms ?? null, flushStore },
        (act) => void awaitingUnlock.push(act),
      ).start(lifecycle);
      await phone.wait(LAUNCH_DELAY_MS);
    },
    leave: () => onPresence('background'),
    async resume() {
      refreshClock();
      onPresence('active');
      await phone.wait();
    },
    async change(patch: Partial<State>) {
      commit(patch);
      await phone.wait();
    },
    /** Moves the clock on, and returns what fired on the way. */
    async passUntil(time: string | number) {
      const end = new Date(time).getTime();
      const fired: Entry[] = [];
      if (quitLatest) await phone.wait();
      for (let [next] = notifier.list(); next && next.fireAt <= end; [next] = notifier.list()) {
        jest.setSystemTime(Math.max(next.fireAt, Date.now()));
        notifier.fire(next.id);
        fired.push(next);
        if (quitLatest) await phone.wait();
      }
      jest.setSystemTime(end);
      return fired;
    },
  };
  await phone.launch();
  return phone;
}
