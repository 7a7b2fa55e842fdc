import type * as device from './connectivity';

export const isOffline: typeof device.isOffline = async () => !navigator.onLine;
