import type { ReactNode } from 'react';

export function QuickAddBar(): ReactNode {
  return null;
}
