import { create } from 'zustand';

import { confirmOwner } from '@/data/services/lock/confirmOwner';
import { persistence } from '@/data/storage/persistence';
import type { State } from '@/data/storage/store';
import { lifecycle } from '@/lib/platform/lifecycle';

import { backups } from '.';

interface Recovery {
  /** What can be read. It is here only while the user may see it. */
  salvaged?: State;
  isOwnerUnconfirmed?: boolean;
  failure?: unknown;
}

export const useRecovery = create<Recovery>(() => ({}));

const show = (recovery: Recovery): void => useRecovery.setState(recovery, true);

/** Recovery stands outside the lock, so it makes the lock's check itself. */
export async function openRecovery(): Promise<void> {
  try {
    const salvaged = await persistence.salvage();
    show(!salvaged.lock.enabled || (await confirmOwner()) ? { salvaged } : { isOwnerUnconfirmed: true });
  } catch (error) {
    show({ failure: error });
  }
}

/** Asks for the check again once the app has been left. Returns the function that closes recovery. */
export function guardRecovery(): () => void {
  const stop = lifecycle.subscribe((presence) => {
    if (presence === 'background' && useRecovery.getState().salvaged?.lock.enabled) show({});
  });
  return () => {
    stop();
    show({});
  };
}

export function retryLoading(): Promise<void> {
  backups.dismiss();
  return persistence.retryLoading();
}
