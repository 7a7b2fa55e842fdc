import { collectionNames } from '@/data/registry';
import { localDay, localTime } from '@/lib/dates/wallClock';

import { inSlices, type Work } from '../slices';
import type { State } from '../store';
import { BACKUP_FORMAT, BACKUP_VERSION, type Section, SIZE_LIMIT } from './format';

const RECORDS_PER_STEP = 200;
const NEVER = new Date(0).toISOString();

/** The format has a place for these fields of the device, though a restore ignores them. */
function settingsOf({ settings, lock, premium }: State): object {
  return {
    ...settings,
    lockEnabled: lock.enabled,
    isPremium: premium.isPremium,
    premiumCheckedAt: premium.checkedAt ?? NEVER,
  };
}

function* serializeList(section: Section, items: readonly object[]): Work<string> {
  const parts: string[] = [];
  for (let start = 0; start < items.length; start += RECORDS_PER_STEP) {
    const some = items.slice(start, start + RECORDS_PER_STEP);
    const complete = section === 'reminders' ? some.map((item) => ({ ...item, notificationIds: [] })) : some;
    // Unescaped, U+FFFD would look like a file saved in the wrong encoding.
    parts.push(JSON.stringify(complete).slice(1, -1).replaceAll('\uFFFD', '\\ufffd'));
    yield;
  }
  return `"${section}":[${parts.join(',\n')}]`;
}

function* serialize(state: State, now: Date): Work<string> {
  const lists = [yield* serializeList('settings', [settingsOf(state)])];
  for (const name of collectionNames) lists.push(yield* serializeList(name, state[name]));
  const header = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt: now });
  return `${header.slice(0, -1)},"data":{\n${lists.join(',\n')}\n}}\n`;
}

/** The text of a backup file. */
export const writeBackup = (state: State, now: Date): Promise<string> => inSlices(serialize(state, now));

export const fileNameAt = (madeAt: Date): string =>
  `daily-organizer-${localDay(madeAt)}-${localTime(madeAt).replace(':', '')}.json`;

/** Whether a restore would refuse the text. A character takes at most three bytes. */
export const isTooLarge = (text: string): boolean =>
  text.length * 3 > SIZE_LIMIT && new TextEncoder().encode(text).length > SIZE_LIMIT;
