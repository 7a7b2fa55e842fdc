import { testSnooze } from '@/data/alerts/testAlarm';
import { useStore } from '@/data/storage/store';
import { notifier } from '@/lib/platform/notifier';
import { type AlarmPermission, systemAlarms } from '@/lib/platform/notifier/systemAlarms';

import { currentPlans } from '../context';
import { scheduler } from './appScheduler';
import { changeAlertRecord, keepSnooze } from './record';
import { useAlertStatus } from './status';

export type AlertPermission = 'notifications' | AlarmPermission;

async function askForNotifications(): Promise<void> {
  const noteAsked = (): void => changeAlertRecord({ hasAskedPermission: true });
  // A browser's prompt can be ignored for good, and the banner must not wait for that.
  if (notifier.ringsInPage) noteAsked();
  if ((await notifier.permissionState()) === 'undetermined') await notifier.requestPermission();
  noteAsked();
}

async function askOnce(needsAlarms: () => boolean): Promise<void> {
  if (!useStore.getState().alerts.hasAskedPermission) await askForNotifications();
  const canAsk = (await systemAlarms?.getPermissions())?.alarmKit === 'undetermined';
  if (canAsk && needsAlarms()) await fixPermission('alarmKit');
}

/** Call it after saving something that alerts. Each of the system's prompts is shown once. */
export async function askForAlertPermission(): Promise<void> {
  if (!useStore.getState().settings.notificationsEnabled) return;
  await askOnce(() => currentPlans().some(({ kind }) => kind === 'alarm'));
}

/** Shows the system's prompt the first time, and its settings after that. */
export async function fixPermission(permission: AlertPermission): Promise<void> {
  const wasRefused =
    useStore.getState().alerts.hasAskedPermission || useAlertStatus.getState().permission === 'denied';
  if (permission !== 'notifications') await systemAlarms?.requestPermission(permission);
  else if (wasRefused && notifier.openSettings) await notifier.openSettings();
  else await askForNotifications();
  await scheduler.refill();
}

/** Resolves to whether it will ring. */
export async function ringTestAlarm(): Promise<boolean> {
  if (!notifier.ringsInPage) await askOnce(() => true);
  keepSnooze(testSnooze(new Date()));
  const isComplete = await scheduler.refill();
  const { notificationCount, systemAlarmCount } = useAlertStatus.getState();
  return isComplete && notificationCount + systemAlarmCount > 0;
}
