import { testSnooze } from '@/data/alerts/testAlarm';
import { useStore } from '@/data/storage/store';
import { notifier } from '@/lib/platform/notifier';
import { type AlarmPermission, systemAlarms } from '@/lib/platform/notifier/systemAlarms';

import { scheduler } from './appScheduler';
import { changeAlertRecord, currentSource, keepSnooze } from './record';

export type AlertPermission = 'notifications' | AlarmPermission;

async function askForNotifications(): Promise<void> {
  if ((await notifier.permissionState()) === 'undetermined') await notifier.requestPermission();
  changeAlertRecord({ hasAskedPermission: true });
}

/** Call it after saving something that alerts. Each of the system's prompts is shown once. */
export async function askForAlertPermission(): Promise<void> {
  const { settings, alerts } = useStore.getState();
  if (!settings.notificationsEnabled) return;
  if (!alerts.hasAskedPermission) await askForNotifications();
  const canAsk = (await systemAlarms?.getPermissions())?.alarmKit === 'undetermined';
  if (canAsk && currentSource().plans.some(({ kind }) => kind === 'alarm')) await fixPermission('alarmKit');
}

/** Shows the system's prompt while it still has one, and its settings after that. */
export async function fixPermission(permission: AlertPermission): Promise<void> {
  if (permission !== 'notifications') await systemAlarms?.requestPermission(permission);
  else if ((await notifier.permissionState()) === 'denied') await notifier.openSettings?.();
  else await askForNotifications();
  await scheduler.refill();
}

export async function ringTestAlarm(): Promise<void> {
  keepSnooze(testSnooze(new Date()));
  await askForAlertPermission();
}
