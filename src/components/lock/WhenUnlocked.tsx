import type { ReactNode } from 'react';

export function WhenUnlocked({ children }: { children: ReactNode }): ReactNode {
  return children;
}
