import type { Day } from '@/lib/dates/days';
import type { Instant } from '@/lib/dates/wallClock';

export interface Snooze {
  planId: string;
  day: Day;
  until: Instant;
}

export interface AlertRecord {
  snoozes: readonly Snooze[];
}

export const initialAlerts: AlertRecord = { snoozes: [] };
