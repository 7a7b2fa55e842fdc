import { create } from 'zustand';

import type { Instant } from '@/lib/dates/wallClock';
import type { PermissionState } from '@/lib/platform/notifier/notifier';
import type { AlarmPermissions } from '@/lib/platform/notifier/systemAlarms';

export interface AlertStatus {
  /** Absent until the first pass. */
  permission?: PermissionState;
  alarmPermissions: AlarmPermissions;
  notificationCount: number;
  systemAlarmCount: number;
  /** The last scheduled notification, when more wait beyond it. */
  scheduledUntil?: Instant;
  /** Why the latest pass left something undone. */
  failure?: string;
}

const initialAlertStatus: AlertStatus = {
  alarmPermissions: {},
  notificationCount: 0,
  systemAlarmCount: 0,
};

/** What the latest pass of the scheduler found. */
export const useAlertStatus = create<AlertStatus>(() => initialAlertStatus);
