import { reloadAppAsync } from 'expo';

/** Hermes keeps the zone it started in, so only a new JavaScript runtime sees local time aright. */
export const adoptNewTimeZone = (): Promise<void> => reloadAppAsync('The time zone changed');
