import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { type Alert, type AlertEvent, type Notifier, type PermissionState, signatureOf } from './notifier';
import type { SystemAlarms } from './systemAlarms';

/** What travels with a notification, so that the system's own list says what is scheduled. */
type Payload = { kind?: Alert['kind']; fireAt?: number; signature?: string };

const payloadOf = ({ content }: Notifications.NotificationRequest): Payload => content.data ?? {};

const isAndroid = Platform.OS === 'android';

export function eventOf({ actionIdentifier, notification }: Notifications.NotificationResponse): AlertEvent {
  return {
    type: actionIdentifier === 'done' || actionIdentifier === 'snooze' ? actionIdentifier : 'opened',
    id: notification.request.identifier,
    deliveredAt: notification.date,
  };
}

async function permissionState(): Promise<PermissionState> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android's own status is "denied" before it was ever asked.
  return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
}

/** A channel's sound can never change, so each sound has its own. */
const channelOf = ({ sound }: Alert): string => `alerts_${sound}`;

function createChannel(alert: Alert): Promise<unknown> {
  const { ALARM, NOTIFICATION } = Notifications.AndroidAudioUsage;
  return Notifications.setNotificationChannelAsync(channelOf(alert), {
    name: alert.channelName,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    audioAttributes: { usage: alert.kind === 'alarm' ? ALARM : NOTIFICATION },
    ...(alert.sound !== 'system' && { sound: `${alert.sound}.wav` }),
  });
}

/** One category for each set of buttons. Its id must hold neither ":" nor "-". */
const categoryOf = ({ actions, doneOpensApp }: Alert): string =>
  encodeURIComponent(`${actions.done ?? ''} ${actions.snooze}${doneOpensApp ? ' opens' : ''}`).replace(
    /\W/g,
    '_',
  );

function createCategory(alert: Alert): Promise<unknown> {
  // Only Android runs a task for a button. On iOS a closed app learns of it by being opened.
  const opensApp = (button: string): boolean =>
    !isAndroid || (button === 'done' && alert.doneOpensApp === true);
  const buttons = Object.entries(alert.actions).flatMap(([identifier, buttonTitle]) =>
    buttonTitle ? [{ identifier, buttonTitle, options: { opensAppToForeground: opensApp(identifier) } }] : [],
  );
  return Notifications.setNotificationCategoryAsync(categoryOf(alert), buttons);
}

function triggerOf(alert: Alert, at: Date): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (isAndroid || !alert.isOnWallClock) return { type: DATE, date: at, channelId: channelOf(alert) };
  return {
    type: CALENDAR,
    year: at.getFullYear(),
    month: at.getMonth() + 1,
    day: at.getDate(),
    hour: at.getHours(),
    minute: at.getMinutes(),
    second: at.getSeconds(),
  };
}

function subscribe(listener: (event: AlertEvent) => void): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      // In the open app, the ringing screen stands in for an alarm's banner and sound.
      const shows = payloadOf(request).kind !== 'alarm';
      return {
        shouldShowBanner: shows,
        shouldShowList: shows,
        shouldPlaySound: shows,
        shouldSetBadge: false,
      };
    },
  });
  const answer = (response: Notifications.NotificationResponse): void => {
    Notifications.clearLastNotificationResponse();
    listener(eventOf(response));
  };
  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(answer),
    Notifications.addNotificationReceivedListener(({ request, date }) =>
      listener({ type: 'fired', id: request.identifier, deliveredAt: date }),
    ),
  ];
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) answer(launchedBy);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createDeviceNotifier(systemAlarms: SystemAlarms | null): Notifier {
  const prepared = new Set<string>();
  const once = async (key: string, create: () => Promise<unknown>): Promise<void> => {
    if (!prepared.has(key)) await create();
    prepared.add(key);
  };

  // Android goes on listing requests whose alarms a force stop removed, and an alarm set without the
  // exact alarm permission stays inexact. So only those set by this process, since a grant, are trusted.
  let armed = new Set<string>();
  let wasInexact = false;
  const forgetInexact = async (): Promise<void> => {
    // A module that fails is the scheduler's to report. Notifications must go on without it.
    const [permissions] = await Promise.allSettled([systemAlarms?.getPermissions()]);
    if (permissions.status === 'rejected') return;
    const isInexact = permissions.value?.exactAlarms === 'denied';
    if (wasInexact && !isInexact) armed = new Set();
    wasInexact = isInexact;
  };

  return {
    async schedule(alert, fireAt) {
      if ((await permissionState()) !== 'granted') return null;
      if (isAndroid) await once(channelOf(alert) + alert.channelName, () => createChannel(alert));
      await once(categoryOf(alert), () => createCategory(alert));
      const data: Payload = { kind: alert.kind, fireAt: fireAt.getTime(), signature: signatureOf(alert) };
      const id = await Notifications.scheduleNotificationAsync({
        identifier: alert.id,
        content: {
          title: alert.title,
          body: alert.body,
          data,
          sound: alert.sound === 'system' ? 'default' : `${alert.sound}.wav`,
          categoryIdentifier: categoryOf(alert),
          priority: Notifications.AndroidNotificationPriority.HIGH,
          interruptionLevel: alert.kind === 'alarm' ? 'timeSensitive' : 'active',
        },
        trigger: triggerOf(alert, fireAt),
      });
      armed.add(id);
      return id;
    },
    async pending() {
      if (isAndroid) await forgetInexact();
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      armed = new Set(requests.map(({ identifier }) => identifier).filter((id) => armed.has(id)));
      return requests.map((request) => {
        const { fireAt = 0, signature } = payloadOf(request);
        const id = request.identifier;
        return { id, fireAt, signature: !isAndroid || armed.has(id) ? signature : undefined };
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    async delivered() {
      const shown = await Notifications.getPresentedNotificationsAsync();
      // Android also lists what the system alarm module shows.
      return shown.filter(({ request }) => payloadOf(request).kind).map(({ request }) => request.identifier);
    },
    clearDelivered: (id) => Notifications.dismissNotificationAsync(id),
    permissionState,
    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openSettings: () => Linking.openSettings(),
    ringsInPage: false,
    subscribe,
  };
}
