import { accessOf } from '@/data/lock/machine';
import { useStore } from '@/data/storage/store';

import { onAccessChange, useLockSession } from '../lock/session';

/** Acts at once if the app is open to its owner, and else as soon as it is. */
export function whenUnlocked(act: () => void): void {
  if (accessOf(useLockSession.getState(), useStore.getState().lock.enabled) === 'open') return act();
  const stop = onAccessChange((access) => {
    if (access !== 'open') return;
    stop();
    act();
  });
}
