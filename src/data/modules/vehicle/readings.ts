import { type Problem, problem } from '@/lib/validation/problems';

import type { Maintenance, Vehicle } from './schema';

/**
 * The vehicle's odometer once `record` is saved. A higher reading moves it on. Correcting the reading that
 * it came from takes it back, or one mistyped digit would leave every service due.
 */
export function odometerAfter(
  { id, odometerKm }: Vehicle,
  maintenance: readonly Maintenance[],
  record: Maintenance,
): number {
  const previous = maintenance.find((other) => other.id === record.id);
  const reading = record.odometerKm;
  if (reading === undefined || reading === previous?.odometerKm) return odometerKm;
  // A tick's record took its reading from the odometer, not the other way round.
  if (previous?.odometerKm !== odometerKm || previous.ticked) return Math.max(odometerKm, reading);
  return maintenance
    .filter((other) => other.vehicleId === id && other !== previous)
    .reduce((highest, other) => Math.max(highest, other.odometerKm ?? 0), reading);
}

/** A next service that lies before its record would be due at once. Most often it is an interval, typed as a reading. */
export function nextDueProblems(record: Maintenance): Record<string, Problem> {
  const { date, odometerKm = 0, nextDueDate = date, nextDueKm = odometerKm } = record;
  return {
    ...(nextDueDate < date && { nextDueDate: problem('endBeforeStart') }),
    ...(nextDueKm < odometerKm && { nextDueKm: problem('tooSmall', odometerKm) }),
  };
}
