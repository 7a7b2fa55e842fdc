import { create } from 'zustand';

import { advance, launched, type LockEvent, type LockState, type Reading } from '@/data/lock/machine';
import { lifecycle } from '@/lib/platform/lifecycle';

/** The machine's state. It is never stored, so every new process or JavaScript reload starts locked. */
export const useLockSession = create<LockState>(() => launched(lifecycle.current()));

export const readClocks = (): Reading => ({ wall: Date.now(), steady: performance.now() });

export function send(event: LockEvent): void {
  useLockSession.setState((state) => advance(state, event), true);
}
