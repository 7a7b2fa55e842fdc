import type { ReactNode } from 'react';

export function AlertsBanner(): ReactNode {
  return null;
}
