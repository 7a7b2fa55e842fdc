import { reloadAppAsync } from 'expo';

import { keyValueStore } from './keyValue';

const HANDOVER_KEY = 'handover';

/**
 * Hermes keeps the zone it started in, so only a new JavaScript runtime sees local time aright. That one
 * gets `handover` from `takeHandover`.
 */
export async function adoptNewTimeZone(handover?: string): Promise<void> {
  if (handover !== undefined) await keyValueStore.write([[HANDOVER_KEY, handover]]);
  await reloadAppAsync('The time zone changed');
}

export async function takeHandover(): Promise<string | undefined> {
  const [handover] = await keyValueStore.read([HANDOVER_KEY]);
  if (handover !== undefined) await keyValueStore.remove([HANDOVER_KEY]);
  return handover;
}
