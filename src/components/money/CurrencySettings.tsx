import type { ReactNode } from 'react';

export function CurrencySettings(): ReactNode {
  return null;
}
