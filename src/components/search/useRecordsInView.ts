import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { Records } from '@/data/registry';
import { useStore } from '@/data/storage/store';

const ignoreChanges = () => (): void => undefined;

/** Follows the store only while the screen is in front, so that typing in a note above it costs nothing here. */
export function useRecordsInView(): Records {
  return useSyncExternalStore(useIsFocused() ? useStore.subscribe : ignoreChanges, useStore.getState);
}
