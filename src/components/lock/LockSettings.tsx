import type { ReactNode } from 'react';

export function LockSettings(): ReactNode {
  return null;
}
