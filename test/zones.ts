export const ZONES = ['Europe/Istanbul', 'Europe/Berlin', 'America/New_York', 'Australia/Lord_Howe'];

/** Moves the process to a time zone until the running test ends. */
export const travelTo = (zone: string): void => globalThis.setTimeZone(zone);
