import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { WhenUnlocked } from '@/components/lock/WhenUnlocked';
import { DialogHost } from '@/components/ui/DialogHost';
import { useDialog } from '@/components/ui/dialogs';
import { Layer } from '@/components/ui/Layer';
import { useTheme } from '@/theme/theme';

// A contained presentation stays inside the app's own views, and so beneath the lock.
const SHEET = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  gestureEnabled: false,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

function Scene({ children }: { children: ReactNode }): ReactNode {
  return (
    <Layer covered={!useIsFocused()}>
      <WhenUnlocked>{children}</WhenUnlocked>
    </Layer>
  );
}

export function AppStack(): ReactNode {
  const { colors, reducesMotion } = useTheme();
  const hasDialog = useDialog((state) => state.dialog !== undefined);
  return (
    <>
      <Layer covered={hasDialog}>
        <Stack
          screenLayout={({ children }) => <Scene>{children}</Scene>}
          screenOptions={({ route }) => ({
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
            ...(route.name.endsWith('edit') && SHEET),
            ...(reducesMotion && { animation: 'none' }),
          })}
        />
      </Layer>
      <WhenUnlocked>
        <DialogHost />
      </WhenUnlocked>
    </>
  );
}
