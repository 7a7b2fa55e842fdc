import type { Instant } from '@/lib/dates/wallClock';

export interface BackupRecord {
  lastBackupAt?: Instant;
}

export const initialBackups: BackupRecord = {};
