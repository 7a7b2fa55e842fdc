import type { Instant } from '@/lib/dates/wallClock';

export interface BackupRecord {
  /** When a backup file was last handed to the user. */
  lastBackupAt?: Instant;
  /** When this device first held a record. */
  recordsSince?: Instant;
}

export const initialBackups: BackupRecord = {};
