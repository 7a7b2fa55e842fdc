import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme/theme';

import { isSheet, Scene } from './Scene';

// A contained presentation stays inside the app's own views, and so beneath the lock.
const SHEET = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  gestureEnabled: false,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

// iOS presents every screen that opens from a sheet, by default above the lock and the dialogs.
const PAGE_OVER_SHEET = { presentation: SHEET.presentation, gestureEnabled: false } as const;

function liesOverSheet(key: string, routes: readonly { key: string; name: string }[]): boolean {
  const index = routes.findIndex((route) => route.key === key);
  return routes.slice(1, Math.max(index, 0)).some(isSheet);
}

function StackScene({ children }: { children: ReactNode }): ReactNode {
  return <Scene isCovered={!useIsFocused()}>{children}</Scene>;
}

export function ScreenStack(): ReactNode {
  const { colors, reducesMotion } = useTheme();
  return (
    <Stack
      screenLayout={({ children }) => <StackScene>{children}</StackScene>}
      screenOptions={({ route, navigation }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        ...(Platform.OS === 'ios' &&
          liesOverSheet(route.key, navigation.getState().routes) &&
          PAGE_OVER_SHEET),
        ...(isSheet(route) && SHEET),
        ...(reducesMotion && { animation: 'none' }),
      })}
    />
  );
}
