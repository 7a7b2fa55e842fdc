import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';

import type { Access } from '@/data/lock/machine';
import { useDestination } from '@/data/services/destination';
import { hasUnsavedInput } from '@/data/services/drafts';
import { useLockSession } from '@/data/services/lock/session';

/** Two routes are the same screen only if they show the same record. */
const screenId = (name: string, params: object): string => name + JSON.stringify(params);

/** Decides which screen the user finds behind the lock. */
export function useArrival(access: Access): void {
  const navigation = useNavigationContainerRef();
  const href = useDestination((destination) => destination.href);
  const isLocked = access === 'locked';

  // The way back to the dashboard is taken on locking, so the old screen never flashes after an unlock.
  useEffect(() => {
    if (!isLocked || useLockSession.getState().hasErrand || hasUnsavedInput()) return;
    navigation.reset({ routes: [{ name: '(tabs)' }] });
  }, [isLocked, navigation]);

  // While the app is only covered, it is not yet known whether it will lock.
  useEffect(() => {
    if (href === undefined || access !== 'open') return;
    useDestination.setState({ href: undefined });
    router.navigate(href, { dangerouslySingular: screenId });
  }, [href, access]);
}
