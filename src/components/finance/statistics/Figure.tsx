import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radius, size, space } from '@/theme/tokens';

interface Props {
  label: string;
  value: string;
  /** Its colour in the chart. */
  color?: string;
  testID?: string;
}

/** One line of a chart's legend, with the figure that the chart draws. */
export function Figure({ label, value, color, testID }: Props): ReactNode {
  return (
    <View style={styles.line} testID={testID}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant="strong" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // An amount that does not fit beside its label drops beneath it, and so never breaks.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: space.xs,
  },
  swatch: { width: size.smallIcon, height: size.smallIcon, borderRadius: radius.pill },
  label: { flexGrow: 1, flexBasis: '45%', minWidth: 0 },
  value: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
