import type { ReactNode } from 'react';

import { WhenUnlocked } from '@/components/lock/WhenUnlocked';
import { Layer } from '@/components/ui/Layer';

/** A sheet lies over the screen before it, which stays in view. */
export const isSheet = (route: { name: string }): boolean => route.name.endsWith('edit');

/** Wraps every screen of the stack. */
export function Scene({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactNode {
  return (
    <Layer covered={isCovered}>
      <WhenUnlocked>{children}</WhenUnlocked>
    </Layer>
  );
}
