import type { ReactNode } from 'react';

import { useAccess } from './useAccess';

/** While the app is locked its children do not exist: not on screen, and not for a screen reader. */
export function WhenUnlocked({ children }: { children: ReactNode }): ReactNode {
  return useAccess() === 'locked' ? null : children;
}
