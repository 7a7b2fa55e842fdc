import type * as device from './tasks';

// A closed page runs nothing.

export const defineAlertTasks: typeof device.defineAlertTasks = () => undefined;

export const registerAlertTasks: typeof device.registerAlertTasks = () => Promise.resolve();
