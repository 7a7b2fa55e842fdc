import type { ReactNode } from 'react';

import { WhenUnlocked } from '@/components/lock/WhenUnlocked';
import { DialogHost } from '@/components/ui/DialogHost';
import { useDialog } from '@/components/ui/dialogs';
import { Layer } from '@/components/ui/Layer';

import { ScreenStack } from './ScreenStack';

export function AppStack(): ReactNode {
  const hasDialog = useDialog((state) => state.dialog !== undefined);
  return (
    <>
      <Layer covered={hasDialog}>
        <ScreenStack />
      </Layer>
      {hasDialog && (
        <WhenUnlocked>
          <DialogHost />
        </WhenUnlocked>
      )}
    </>
  );
}
