import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale, useTexts } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { Sunlight } from '@/components/ui/Sunlight';
import { Button } from '@/components/ui/Button';
import { IconWell } from '@/components/ui/EmptyState';
import { takeFocus } from '@/components/ui/focus';
import type { Occurrence } from '@/data/agenda/plan';
import { alertMessages } from '@/data/alerts/messages';
import { dismiss, snooze } from '@/data/services/alerts/ringing';
import { reportFailure } from '@/data/services/notices';
import { useStore } from '@/data/storage/store';
import { formatTime } from '@/lib/dates/format';
import { MINUTE_MS } from '@/lib/dates/wallClock';
import { caption } from '@/lib/i18n/messages';
import { announce } from '@/lib/platform/accessibility';
import { interceptBackKey } from '@/lib/platform/backKey';
import { confirmByTouch } from '@/lib/platform/haptics';
import { startRinging, stopSound } from '@/lib/platform/sound';
import { size, space } from '@/theme/tokens';

import { alertScreenMessages } from './messages';

/** After this, an unanswered alarm stays on screen in silence. */
const SOUND_MS = 10 * MINUTE_MS;

interface Props {
  occurrence: Occurrence;
  /** How many alarms are queued behind it. Each new one sounds afresh. */
  waiting: number;
}

export function RingingScreen({ occurrence, waiting }: Props): ReactNode {
  const t = useTexts(alertMessages);
  const { snoozeFor } = useTexts(alertScreenMessages);
  const { snoozeMinutes, untimedAlertTime } = useStore((state) => state.settings);
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height && height < size.content;
  const time = formatTime(occurrence.time ?? untimedAlertTime, useLocale());
  const { title } = occurrence.plan;
  const label = caption(t.alarm, time, title);

  useEffect(() => {
    Keyboard.dismiss();
    // Back must neither end the alarm nor move the screens beneath it.
    return interceptBackKey(() => undefined);
  }, []);

  useEffect(() => {
    announce(label);
    startRinging().catch(reportFailure);
    const timer = setTimeout(stopSound, SOUND_MS);
    return () => {
      clearTimeout(timer);
      stopSound();
    };
  }, [label, waiting]);

  const answer = (action: typeof dismiss): void => {
    action(occurrence, new Date());
    confirmByTouch().catch(reportFailure);
  };

  return (
    <View
      ref={takeFocus}
      role="alertdialog"
      aria-modal
      aria-label={label}
      style={StyleSheet.absoluteFill}
      testID="alarm-ringing"
    >
      <Sunlight />
      <View
        style={[
          styles.column,
          isLandscape && styles.sideBySide,
          { paddingTop: top + space.lg, paddingBottom: bottom + space.xl },
        ]}
      >
        <ScrollView style={styles.half} contentContainerStyle={styles.subject} tabIndex={0}>
          <IconWell icon={AlarmClock} />
          <AppText variant="display" centered>
            {time}
          </AppText>
          <AppText
            variant="heading"
            role="heading"
            aria-level={1}
            aria-live="assertive"
            centered
            style={styles.title}
          >
            {title}
          </AppText>
        </ScrollView>
        <View style={[styles.answers, isLandscape && styles.half]}>
          <Button
            kind="secondary"
            label={snoozeFor(snoozeMinutes)}
            onPress={() => answer(snooze)}
            style={styles.button}
            testID="alarm-snooze"
          />
          <Button
            label={t.dismiss}
            onPress={() => answer(dismiss)}
            style={styles.button}
            testID="alarm-dismiss"
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  // Stacked, the buttons would leave a phone on its side no room for the title.
  sideBySide: { flexDirection: 'row', maxWidth: size.content },
  half: { flex: 1 },
  answers: { justifyContent: 'center', gap: space.md },
  subject: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  title: { alignSelf: 'stretch' },
  button: { minHeight: size.button + space.lg },
});
