import type { ReactNode } from 'react';

import { useStorageStatus } from '@/data/storage/persistence';

import { RecoveryScreen } from './RecoveryScreen';

/** Shows the app once the store holds the saved state. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const phase = useStorageStatus((status) => status.phase);
  if (phase === 'loading') return null;
  return phase === 'ready' ? children : <RecoveryScreen />;
}
