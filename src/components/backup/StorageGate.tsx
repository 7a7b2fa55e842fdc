import type { ReactNode } from 'react';

export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
