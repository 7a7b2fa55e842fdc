import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';

import { applyAppearance, paintWindow } from '@/lib/platform/appearance';

import { type Theme, ThemeContext } from './theme';
import { palettes, type Scheme, size, space } from './tokens';

interface Props {
  choice: Scheme | 'system';
  children: ReactNode;
}

function useReducesMotion(): boolean {
  const [reducesMotion, setReducesMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReducesMotion);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReducesMotion);
    return () => subscription.remove();
  }, []);
  return reducesMotion;
}

export function ThemeProvider({ choice, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const { width, fontScale } = useWindowDimensions();
  const isCramped = width / fontScale < size.crampedScreen;
  const roomyGutter = width < size.narrowScreen ? space.md : space.lg;
  const gutter = isCramped ? space.md - space.xs : roomyGutter;
  const reducesMotion = useReducesMotion();
  const theme = useMemo(
    (): Theme => ({ scheme, colors: palettes[scheme], gutter, isCramped, reducesMotion }),
    [scheme, gutter, isCramped, reducesMotion],
  );

  useEffect(() => applyAppearance(choice), [choice]);
  useEffect(() => void paintWindow(theme.colors.background), [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
