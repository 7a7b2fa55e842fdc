import { type Access, accessOf } from '@/data/lock/machine';
import { useLockSession } from '@/data/services/lock/session';
import { useStore } from '@/data/storage/store';

/** Worked out during render, so that no frame is drawn before the lock applies. */
export function useAccess(): Access {
  const isEnabled = useStore((state) => state.lock.enabled);
  return useLockSession((session) => accessOf(session, isEnabled));
}
