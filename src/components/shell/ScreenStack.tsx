import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme/theme';

import { isSheet, Scene } from './Scene';

// A contained presentation stays inside the app's own views, and so beneath the lock.
const SHEET = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  gestureEnabled: false,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

function StackScene({ children }: { children: ReactNode }): ReactNode {
  return <Scene isCovered={!useIsFocused()}>{children}</Scene>;
}

export function ScreenStack(): ReactNode {
  const { colors, reducesMotion } = useTheme();
  return (
    <Stack
      screenLayout={({ children }) => <StackScene>{children}</StackScene>}
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        ...(isSheet(route) && SHEET),
        ...(reducesMotion && { animation: 'none' }),
      })}
    />
  );
}
