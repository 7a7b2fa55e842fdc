import { Platform } from 'react-native';

// expo-notifications on a phone, with the limits that iOS and Android document or show in the package's source.

const isIos = Platform.OS === 'ios';
const IOS_PENDING_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const SchedulableTriggerInputTypes = { CALENDAR: 'calendar', DATE: 'date' };
export const AndroidImportance = { HIGH: 6 };
export const AndroidAudioUsage = { ALARM: 4, NOTIFICATION: 5 };
export const AndroidNotificationPriority = { HIGH: 'high' };

const freshState = () => ({
  permission: 'undetermined',
  /** What the user says to the prompt. */
  grants: true,
  prompts: 0,
  scheduleCalls: 0,
  requests: new Map(),
  tray: new Map(),
  lastResponse: null,
  handler: undefined,
});

const received = new Set<Function>();
const responded = new Set<Function>();

export const phone = {
  ...freshState(),
  // These outlive a reset, as they outlive the app's process.
  channels: new Map(),
  categories: new Map(),
  reset: () => void Object.assign(phone, freshState()),

  /** Android removes the alarms, and the package's own list goes on naming them. */
  forceStop() {
    if (!isIos) phone.requests.forEach((entry) => (entry.isArmed = false));
  },

  /** Delivers what is due. An open app decides by its handler whether it shows. */
  async deliverDue({ isOpen = false } = {}) {
    for (const [id, { request, at, isArmed }] of phone.requests) {
      if (!isArmed || at > Date.now()) continue;
      phone.requests.delete(id);
      const notification = { request, date: isIos ? at / 1000 : at };
      const behavior = isOpen
        ? await phone.handler?.handleNotification(notification)
        : { shouldShowList: true };
      if (behavior?.shouldShowList) phone.tray.set(id, notification);
      if (isOpen) received.forEach((listener) => listener(notification));
    }
  },

  /** Taps a notification or one of its buttons. Android leaves it in the tray after a button. */
  respond(id, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
    const response = { actionIdentifier, notification: phone.tray.get(id) };
    if (isIos || actionIdentifier === DEFAULT_ACTION_IDENTIFIER) phone.tray.delete(id);
    phone.lastResponse = response;
    responded.forEach((listener) => listener(response));
    return response;
  },
};

export async function getPermissionsAsync() {
  const { permission } = phone;
  const status = !isIos && permission === 'undetermined' ? 'denied' : permission;
  return { status, granted: permission === 'granted', canAskAgain: permission !== 'denied' };
}

export async function requestPermissionsAsync() {
  if (phone.permission === 'undetermined') {
    phone.prompts += 1;
    phone.permission = phone.grants ? 'granted' : 'denied';
  }
  return getPermissionsAsync();
}

/** A channel keeps the sound that it was created with. */
export async function setNotificationChannelAsync(id, channel) {
  phone.channels.set(id, { ...channel, ...phone.channels.get(id), name: channel.name });
}

export async function setNotificationCategoryAsync(id, actions) {
  if (/[:-]/.test(id)) throw new Error('A category id may hold neither ":" nor "-"');
  phone.categories.set(id, actions);
}

function momentOf({ type, date, year, month, day, hour, minute, second }) {
  if (type === 'date') return Number(date);
  if (!isIos) throw new Error('Trigger of type: calendar is not supported on Android.');
  return new Date(year, month - 1, day, hour, minute, second).getTime();
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  phone.scheduleCalls += 1;
  const at = momentOf(trigger);
  const isFull =
    !phone.requests.has(identifier) &&
    phone.requests.size >= (isIos ? IOS_PENDING_LIMIT : ANDROID_ALARM_LIMIT);
  if (isIos && at <= Date.now()) throw new Error('time interval must be greater than 0');
  if (!isIos && isFull) throw new Error('Maximum limit of concurrent alarms 500 reached');
  if (!isIos && !phone.channels.has(trigger.channelId)) throw new Error('No such channel');
  if (at > Date.now() && !isFull) {
    const request = { identifier, trigger, content: JSON.parse(JSON.stringify(content)) };
    phone.requests.set(identifier, { request, at, isArmed: true });
  }
  return identifier;
}

const listen = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const getAllScheduledNotificationsAsync = async () =>
  [...phone.requests.values()].map(({ request }) => request);
export const cancelScheduledNotificationAsync = async (id) => void phone.requests.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => phone.requests.clear();
export const getPresentedNotificationsAsync = async () => [...phone.tray.values()];
export const dismissNotificationAsync = async (id) => void phone.tray.delete(id);
export const setNotificationHandler = (handler) => void (phone.handler = handler);
export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);
export const addNotificationReceivedListener = listen(received);
export const addNotificationResponseReceivedListener = listen(responded);
export const registerTaskAsync = async () => null;
