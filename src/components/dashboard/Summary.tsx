import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useModuleContext, useTexts } from '@/components/hooks/context';
import { usePlans } from '@/components/hooks/usePlans';
import { AppText, type Tone } from '@/components/ui/AppText';
import { nextAlarmAt } from '@/data/agenda/nextAlarm';
import { useClock } from '@/data/services/clock';
import { useStore } from '@/data/storage/store';
import { formatRelativeDay, formatTime } from '@/lib/dates/format';
import { plannedDay, plannedTime, toPlannedAt } from '@/lib/dates/wallClock';
import { caption } from '@/lib/i18n/messages';
import { space } from '@/theme/tokens';

import { dashboardMessages } from './messages';

interface FigureProps {
  value: string | number;
  label: string;
  tone?: Tone;
  testID: string;
}

function Figure({ value, label, tone, testID }: FigureProps): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="heading" tone={tone} testID={testID}>
        {value}
      </AppText>
      <AppText variant="caption" tone="textSecond">
        {label}
      </AppText>
    </View>
  );
}

function NextAlarm(): ReactNode {
  const t = useTexts(dashboardMessages);
  const { today, locale } = useModuleContext();
  const now = useClock((clock) => clock.time);
  const snoozes = useStore((state) => state.alerts.snoozes);
  const canRing = useStore((state) => state.settings.notificationsEnabled);
  const at = nextAlarmAt(usePlans(), snoozes, toPlannedAt(today, now));
  const time = at && plannedTime(at);
  if (!at || !time || !canRing)
    return <Figure value="–" label={t.noAlarm} tone="textSecond" testID="summary-alarm" />;
  const day = plannedDay(at) !== today && formatRelativeDay(plannedDay(at), today, locale);
  return <Figure value={formatTime(time, locale)} label={caption(t.nextAlarm, day)} testID="summary-alarm" />;
}

export function Summary({ due, overdue }: { due: number; overdue: number }): ReactNode {
  const t = useTexts(dashboardMessages);
  return (
    <View style={styles.row} testID="summary">
      <Figure value={due} label={t.due} testID="summary-due" />
      <Figure
        value={overdue}
        label={t.overdue}
        tone={overdue > 0 ? 'olive' : 'text'}
        testID="summary-overdue"
      />
      <NextAlarm />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, marginTop: -space.sm },
  figure: { maxWidth: '100%' },
});
