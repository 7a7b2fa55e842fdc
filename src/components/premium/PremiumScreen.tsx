import type { ReactNode } from 'react';

import { Toolbar } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';

import { PremiumSettings } from './PremiumSettings';

/** Where the banner leads: the card from Settings, by itself. */
export function PremiumScreen(): ReactNode {
  return (
    <ScrollScreen>
      <Toolbar />
      <PremiumSettings />
    </ScrollScreen>
  );
}
