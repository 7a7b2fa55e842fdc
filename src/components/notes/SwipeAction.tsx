import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type LucideIcon } from '@/components/ui/Icon';
import { themedStyles } from '@/theme/theme';
import { size, space } from '@/theme/tokens';

export const ACTION_WIDTH = 2 * size.button;

/** How far a row must be pulled before letting go acts. */
export const SWIPE_THRESHOLD = 0.7 * ACTION_WIDTH;

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone: 'blue' | 'olive';
  run(): void;
}

export interface SwipeRowProps {
  /** Uncovered by a swipe to the right. */
  leading: SwipeAction;
  trailing: SwipeAction;
  children: ReactNode;
}

/** What lies under a row. Screen readers use the row's own button instead. */
export function SwipeActionPanel({ action }: { action: SwipeAction }): ReactNode {
  const styles = useSwipeStyles();
  return (
    <View aria-hidden style={[styles.panel, styles[action.tone]]}>
      <Icon icon={action.icon} tone="onAccent" />
      <AppText variant="label" tone="onAccent" centered maxFontSizeMultiplier={1.2}>
        {action.label}
      </AppText>
    </View>
  );
}

export const useSwipeStyles = themedStyles(({ colors }) => ({
  panel: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  blue: { backgroundColor: colors.blue },
  olive: { backgroundColor: colors.olive },
  cover: { backgroundColor: colors.card },
}));
