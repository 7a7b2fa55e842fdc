import type { BackupRecord } from '@/data/device/backups';
import { collectionNames, type Records } from '@/data/registry';
import { type Day, daysBetween } from '@/lib/dates/days';
import { type Instant, localDay } from '@/lib/dates/wallClock';

import type { Copy } from './copies';

const WEEK_DAYS = 7;
const SUGGEST_AFTER_DAYS = 30;

const daysSince = (instant: Instant, today: Day): number => daysBetween(localDay(new Date(instant)), today);

export const countRecords = (records: Records): number =>
  collectionNames.reduce((sum, name) => sum + records[name].length, 0);

/** A copy dated in the future was made under a wrong clock, and does not count. */
export function isWeeklyCopyDue(copies: readonly Copy[], today: Day): boolean {
  const ages = copies.filter(({ kind }) => kind === 'weekly').map(({ madeAt }) => daysSince(madeAt, today));
  return !ages.some((age) => Math.abs(age) < WEEK_DAYS);
}

export function isBackupSuggested({ lastBackupAt, recordsSince }: BackupRecord, today: Day): boolean {
  return recordsSince !== undefined && daysSince(lastBackupAt ?? recordsSince, today) >= SUGGEST_AFTER_DAYS;
}
