import type { ReactNode } from 'react';

export function RingingGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
