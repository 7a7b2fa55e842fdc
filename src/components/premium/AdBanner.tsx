import type { ReactNode } from 'react';

export function AdBanner(): ReactNode {
  return null;
}
