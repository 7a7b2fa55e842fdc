import type * as device from './deviceStore';

/** A browser has no app store. */
export const deviceStore: typeof device.deviceStore = () => undefined;
