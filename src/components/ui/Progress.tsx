import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';

export function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
  bar: { height: '100%', backgroundColor: colors.blue },
}));
