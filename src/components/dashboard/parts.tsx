import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale, useTexts } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Ornament } from '@/components/ui/Ornament';
import { Progress } from '@/components/ui/Progress';
import { Touchable } from '@/components/ui/Touchable';
import { formatTime } from '@/lib/dates/format';
import type { Time } from '@/lib/dates/wallClock';
import { caption, upperCase } from '@/lib/i18n/messages';
import { themedStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

import { dashboardMessages } from './messages';

export function DayProgress({ done, total }: { done: number; total: number }): ReactNode {
  const styles = useStyles();
  const label = useTexts(dashboardMessages).progress(done, total);
  return (
    <View style={[styles.row, styles.progress]}>
      <View style={styles.fill}>
        <Progress label={label} fraction={done / total} />
      </View>
      <AppText variant="caption" tone="textThird" aria-hidden>
        {label}
      </AppText>
    </View>
  );
}

export function NowLine({ time }: { time: Time }): ReactNode {
  const styles = useStyles();
  const t = useTexts(dashboardMessages);
  return (
    <View style={[styles.row, styles.now]} testID="now-line">
      <View style={styles.dot} />
      <AppText variant="caption" tone="blue">
        {caption(t.now, formatTime(time, useLocale()))}
      </AppText>
      <View style={[styles.fill, styles.rule]} />
    </View>
  );
}

export function DoneHeading({
  count,
  isOpen,
  onPress,
}: {
  count: number;
  isOpen: boolean;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  const t = useTexts(dashboardMessages);
  const { language } = useLocale();
  return (
    <View style={styles.done}>
      <Ornament />
      <Touchable
        feedback="dim"
        aria-expanded={isOpen}
        onPress={onPress}
        style={styles.row}
        testID="done-toggle"
      >
        <AppText variant="section" tone="textThird" style={styles.fill}>
          {upperCase(caption(t.done, String(count)), language)}
        </AppText>
        <Icon icon={isOpen ? ChevronDown : ChevronRight} size={size.smallIcon} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  progress: { paddingTop: space.sm },
  now: { paddingVertical: space.xs },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill, backgroundColor: colors.blue },
  rule: { height: 1, backgroundColor: colors.blue, opacity: 0.4 },
  done: { paddingTop: space.sm },
}));
