import type { Occurrence, Outcome } from '@/data/agenda/plan';
import type { Day } from '@/lib/dates/days';
import { plannedDay, plannedTime, type Time, toPlannedAt } from '@/lib/dates/wallClock';
import { groupBy, partition } from '@/lib/groups';
import { memoLast } from '@/lib/memo';
import { ascending } from '@/lib/order';

import type { DoseLog, Medication } from './schema';

export const logsByMedication = memoLast((logs: readonly DoseLog[]) =>
  groupBy(logs, (log) => log.medicationId),
);

const timeOf = (log: DoseLog): Time => plannedTime(log.scheduledAt) ?? '00:00';

/** How one medication's doses ended, by their time of day. */
export function outcomesByTime(logs: readonly DoseLog[]): Map<Time, Map<Day, Outcome>> {
  const byTime = new Map<Time, Map<Day, Outcome>>();
  for (const log of logs) {
    const doneAt = log.takenAt ?? log.skippedAt;
    const time = plannedTime(log.scheduledAt);
    if (!doneAt || !time) continue;
    const outcomes = byTime.get(time) ?? new Map<Day, Outcome>();
    byTime.set(time, outcomes.set(plannedDay(log.scheduledAt), { doneAt, skipped: !log.takenAt }));
  }
  return byTime;
}

/** Logs a dose under the day it was planned for, however late it is ticked. Without an outcome, reopens it. */
export function withDoseLog(
  logs: readonly DoseLog[],
  { plan, day }: Occurrence,
  outcome: Outcome | undefined,
): DoseLog[] {
  const dose = { medicationId: plan.sourceId, scheduledAt: toPlannedAt(day, plan.time) };
  const others = logs.filter(
    (log) => log.scheduledAt !== dose.scheduledAt || log.medicationId !== dose.medicationId,
  );
  if (!outcome) return others;
  return [...others, { ...dose, [outcome.skipped ? 'skippedAt' : 'takenAt']: outcome.doneAt }];
}

const minutesOf = (time: Time): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/**
 * From today on, moves each log whose time of day is gone to the nearest of the `added` times that its day
 * has free. Otherwise a dose that was taken at 08:00 and then moved to 09:00 would be due a second time.
 */
export function withMovedLogs(
  logs: readonly DoseLog[],
  medication: Medication,
  added: readonly Time[],
  today: Day,
): readonly DoseLog[] {
  const own = logsByMedication(logs).get(medication.id) ?? [];
  const [kept, stranded] = partition(
    own.filter(({ scheduledAt }) => scheduledAt >= today),
    (log) => medication.times.includes(timeOf(log)),
  );
  const filled = new Set(kept.map((log) => log.scheduledAt));
  const moved = new Map<DoseLog, DoseLog>();

  for (const log of stranded.sort(ascending(timeOf))) {
    const scheduledAt = [...added]
      .sort(ascending((time) => Math.abs(minutesOf(time) - minutesOf(timeOf(log)))))
      .map((time) => toPlannedAt(plannedDay(log.scheduledAt), time))
      .find((slot) => !filled.has(slot));
    if (scheduledAt) {
      filled.add(scheduledAt);
      moved.set(log, { ...log, scheduledAt });
    }
  }
  return moved.size > 0 ? logs.map((log) => moved.get(log) ?? log) : logs;
}
