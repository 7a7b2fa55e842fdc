import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';

const RING_RADII = [70, 130, 190, 250];
const RING_WIDTH = 26;

/** A soft gradient, with the rings of a sun in its top corner. */
export function Sunlight(): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.backdropTop, colors.background]}
      locations={[0, 0.55]}
      style={styles.fill}
    >
      {RING_RADII.map((r) => (
        <View
          key={r}
          style={[
            styles.ring,
            { top: -r, right: -r, width: 2 * r, height: 2 * r, borderRadius: r, borderColor: colors.motif },
          ]}
        />
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  ring: { position: 'absolute', borderWidth: RING_WIDTH },
});
