import type { Href } from 'expo-router';

import { NO_OUTCOMES } from '@/data/agenda/completions';
import { type Occurrence, ON_TIME, type Outcome, type Plan, type PlanType } from '@/data/agenda/plan';
import type { Day } from '@/lib/dates/days';
import { plannedDay, plannedTime, type Time, toPlannedAt, toTime } from '@/lib/dates/wallClock';
import { groupBy, partition } from '@/lib/groups';
import { memoEach, memoLast } from '@/lib/memo';
import { ascending } from '@/lib/order';

import type { DoseLog, Medication } from './schema';

export const medicationEditor = (id?: string): Href => ({
  pathname: '/health/medication-edit',
  params: { id },
});

const doseType: PlanType = {
  glyph: 'medication',
  label: { en: 'Medication time', tr: 'İlaç saati' },
  doneLabel: { en: 'Taken', tr: 'Alındı' },
  whenMissed: 'lapse',
  editor: (plan) => medicationEditor(plan.sourceId),
};

const DAILY = { freq: 'daily' } as const;

export const doseTimes = ({ times }: Medication): Time[] => [...new Set(times)].sort();

export const FIRST_DOSE_TIME: Time = '08:00';

const SUGGESTED_TIMES = [
  FIRST_DOSE_TIME,
  '20:00',
  '14:00',
  ...Array.from({ length: 24 }, (_, hour) => toTime((hour + 9) % 24, 0)),
];

/** A time for one more dose: morning, evening and midday, then any free hour. */
export const suggestedTime = (times: readonly Time[]): Time | undefined =>
  SUGGESTED_TIMES.find((time) => !times.includes(time));

export const isInUse = ({ active, endDate }: Medication, today: Day): boolean =>
  active && (endDate === undefined || endDate >= today);

const logsByMedication = memoLast((logs: readonly DoseLog[]) => groupBy(logs, (log) => log.medicationId));

function outcomesAt(time: Time, logs: readonly DoseLog[]): Map<Day, Outcome> {
  const outcomes = new Map<Day, Outcome>();
  for (const { scheduledAt, takenAt, skippedAt } of logs) {
    const doneAt = takenAt ?? skippedAt;
    if (doneAt && plannedTime(scheduledAt) === time) {
      outcomes.set(plannedDay(scheduledAt), { doneAt, skipped: !takenAt });
    }
  }
  return outcomes;
}

const plansOfMedication = memoEach((medication: Medication, logs: readonly DoseLog[] | undefined): Plan[] =>
  doseTimes(medication).map((time) => ({
    id: `${medication.id}/${time}`,
    type: doseType,
    sourceModule: 'health',
    sourceId: medication.id,
    kind: 'reminder',
    title: medication.name,
    detail: medication.dose,
    start: medication.startDate,
    time,
    repeat: DAILY,
    endDate: medication.endDate,
    outcomes: logs ? outcomesAt(time, logs) : NO_OUTCOMES,
    alerts: ON_TIME,
    trackedFrom: medication.trackedFrom,
    off: !medication.active,
  })),
);

/** One plan for each time of day of each medication. */
export function dosePlans(medications: readonly Medication[], logs: readonly DoseLog[]): Plan[] {
  const logsOf = logsByMedication(logs);
  return medications.flatMap((medication) => plansOfMedication(medication, logsOf.get(medication.id)));
}

export const isDose = ({ plan }: Occurrence): boolean => plan.type === doseType;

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
 * Moves each log whose time of day is gone to the nearest of the `added` times that its day has free.
 * Otherwise a dose that was taken at 08:00 and then moved to 09:00 would be due a second time.
 */
export function withMovedLogs(
  logs: readonly DoseLog[],
  medication: Medication,
  added: readonly Time[],
): readonly DoseLog[] {
  const timeOf = (log: DoseLog): Time => plannedTime(log.scheduledAt) ?? '00:00';
  const own = logsByMedication(logs).get(medication.id) ?? [];
  const [kept, stranded] = partition(own, (log) => medication.times.includes(timeOf(log)));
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
