import type * as device from './timeZone';

/** Browsers follow the system's zone by themselves. */
export const adoptNewTimeZone: typeof device.adoptNewTimeZone = () => Promise.resolve();

export const takeHandover: typeof device.takeHandover = () => Promise.resolve(undefined);
