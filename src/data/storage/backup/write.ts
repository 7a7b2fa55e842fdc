import { collectionNames } from '@/data/registry';
import { localDay, localTime } from '@/lib/dates/wallClock';

import { inSlices } from '../slices';
import type { State } from '../store';
import { BACKUP_FORMAT, BACKUP_VERSION, SIZE_LIMIT } from './format';
import { type List, writeLines } from './lines';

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

const withNotificationIds = (reminder: object): object => ({ ...reminder, notificationIds: [] });

/** The text of a backup file. */
export function writeBackup(state: State, now: Date): Promise<string> {
  const lists = collectionNames.map((name): List => ({
    name,
    items: state[name],
    complete: name === 'reminders' ? withNotificationIds : undefined,
  }));
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt: now };
  return inSlices(writeLines(header, [{ name: 'settings', items: [settingsOf(state)] }, ...lists]));
}

export const fileNameAt = (madeAt: Date): string =>
  `daily-organizer-${localDay(madeAt)}-${localTime(madeAt).replace(':', '')}.json`;

/** Whether a restore would refuse the text. A character takes at most three bytes. */
export const isTooLarge = (text: string): boolean =>
  text.length * 3 > SIZE_LIMIT && new TextEncoder().encode(text).length > SIZE_LIMIT;
