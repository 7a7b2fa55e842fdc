import { flushStore } from '@/data/storage/persistence';
import { useStore } from '@/data/storage/store';
import { lifecycle } from '@/lib/platform/lifecycle';

/** A failure shows in the storage banner. */
function saveIfAway(): void {
  if (lifecycle.current() !== 'active') void Promise.allSettled([flushStore()]);
}

/** Away from the screen, timers stop and the app can be killed, so a save cannot wait for one. */
export function saveWhenAway(): () => void {
  const stops = [useStore.subscribe(saveIfAway), lifecycle.subscribe(saveIfAway)];
  return () => stops.forEach((stop) => stop());
}
