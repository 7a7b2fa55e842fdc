import { playSound } from '../sound';
import { createBrowserNotifier } from './browser';
import type * as device from './index';

export const notifier: typeof device.notifier = createBrowserNotifier((name) => playSound(name));
