import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** The buzz that confirms Done, Taken and Dismiss. */
export const confirmByTouch = (): Promise<void> => notificationAsync(NotificationFeedbackType.Success);
