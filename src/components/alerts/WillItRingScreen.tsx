import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useModuleContext, useTexts } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { useLayout } from '@/components/ui/layout';
import { ScrollScreen } from '@/components/ui/Screen';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { alertMessages } from '@/data/alerts/messages';
import { TEST_ALARM_SECONDS } from '@/data/alerts/testAlarm';
import { scheduler } from '@/data/services/alerts/appScheduler';
import { type AlertPermission, fixPermission, ringTestAlarm } from '@/data/services/alerts/permission';
import { useAlertStatus } from '@/data/services/alerts/status';
import { reportFailure, showNotice } from '@/data/services/notices';
import { useStore } from '@/data/storage/store';
import { formatInstant } from '@/lib/dates/format';
import { commonMessages } from '@/lib/i18n/common';
import { caption } from '@/lib/i18n/messages';
import { notifier } from '@/lib/platform/notifier';
import type { PermissionState } from '@/lib/platform/notifier/notifier';
import { space } from '@/theme/tokens';

import { MasterSwitch } from './MasterSwitch';
import { alertScreenMessages } from './messages';

const ORDER: readonly AlertPermission[] = [
  'notifications',
  'alarmKit',
  'exactAlarms',
  'fullScreen',
  'battery',
];

function PermissionRow({ name, state }: { name: AlertPermission; state: PermissionState }): ReactNode {
  const t = useTexts(alertScreenMessages);
  const layout = useLayout();
  const isGranted = state === 'granted';
  const isUpToBrowser = state === 'denied' && !notifier.openSettings;
  const tone = isGranted ? 'blue' : 'olive';
  const fixLabel = state === 'denied' ? t.openSettings : t.allow;
  return (
    <View style={styles.permission} testID={`permission-${name}`}>
      <Icon icon={isGranted ? CircleCheck : CircleAlert} tone={tone} />
      <View style={layout.fill}>
        <AppText>{t.needs[name].name}</AppText>
        <AppText variant="label" tone={tone}>
          {t.states[state]}
        </AppText>
        <AppText variant="caption" tone="textSecond">
          {isUpToBrowser ? t.allowInBrowser : t.needs[name].why}
        </AppText>
        {!isGranted && !isUpToBrowser && (
          <Button
            kind="link"
            label={fixLabel}
            aria-label={caption(fixLabel, t.needs[name].name)}
            onPress={() => fixPermission(name).catch(reportFailure)}
            style={styles.fix}
            testID={`fix-${name}`}
          />
        )}
      </View>
    </View>
  );
}

function Permissions(): ReactNode {
  const t = useTexts(alertScreenMessages);
  const { permission, alarmPermissions } = useAlertStatus((status) => status);
  const states = { notifications: permission, ...alarmPermissions };
  return (
    <SettingsCard title={t.permissions} caption={notifier.ringsInPage ? t.inBrowser : undefined}>
      {ORDER.map((name) => states[name] && <PermissionRow key={name} name={name} state={states[name]} />)}
    </SettingsCard>
  );
}

function Schedule(): ReactNode {
  const t = useTexts(alertScreenMessages);
  const { tryAgain } = useTexts(commonMessages);
  const { today, locale } = useModuleContext();
  const status = useAlertStatus((latest) => latest);
  const { permission, notificationCount, systemAlarmCount, scheduledUntil, failure } = status;
  // Without permission, a page holds only the alarms that it rings itself.
  const countOf = permission === 'granted' ? t.notificationCount : t.ringCount;
  const counts = caption(
    notificationCount > 0 && countOf(notificationCount),
    systemAlarmCount > 0 && t.alarmCount(systemAlarmCount),
  );
  return (
    <SettingsCard title={t.schedule}>
      <MasterSwitch />
      <View testID="alerts-scheduled">
        <AppText variant="strong">{counts || t.nothingScheduled}</AppText>
        {permission === 'granted' && notificationCount > 0 && failure === undefined && (
          <AppText tone="textSecond">
            {scheduledUntil ? t.scheduledUntil(formatInstant(scheduledUntil, today, locale)) : t.allScheduled}
          </AppText>
        )}
      </View>
      {failure !== undefined && (
        <Banner
          message={`${t.failed}: ${failure}`}
          action={{ label: tryAgain, onPress: () => scheduler.refill().catch(reportFailure) }}
        />
      )}
    </SettingsCard>
  );
}

export function WillItRingScreen(): ReactNode {
  const t = useTexts(alertScreenMessages);
  const { testAlarm } = useTexts(alertMessages);
  const isOn = useStore(({ settings }) => settings.notificationsEnabled);
  // This screen must tell the truth now, not after the pass that a launch puts off.
  useEffect(() => void scheduler.refill().catch(reportFailure), []);
  const test = (): void => {
    ringTestAlarm()
      .then((isSet) => showNotice(isSet ? t.testIsSet : t.testCannotRing))
      .catch(reportFailure);
  };
  return (
    <ScrollScreen>
      <Header title={t.willItRing} subtitle={t.willItRingHint} />
      <Permissions />
      <Schedule />
      <SettingsCard title={testAlarm} caption={t.testHint(TEST_ALARM_SECONDS)}>
        <Button icon={AlarmClock} label={t.ringTest} onPress={test} disabled={!isOn} testID="test-alarm" />
      </SettingsCard>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  permission: { flexDirection: 'row', gap: space.md },
  fix: { alignSelf: 'flex-start', justifyContent: 'flex-start' },
});
