import { createDeviceNotifier } from './device';
import type { Notifier } from './notifier';
import { systemAlarms } from './systemAlarms';

export const notifier: Notifier = createDeviceNotifier(systemAlarms);
