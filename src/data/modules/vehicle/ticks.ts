import { withCompletion } from '@/data/agenda/completions';
import type { Occurrence, Outcome } from '@/data/agenda/plan';
import { addDays, type Day, daysBetween, earlierDay, LAST_DAY } from '@/lib/dates/days';
import { localDay } from '@/lib/dates/wallClock';
import { newId } from '@/lib/platform/ids';

import { KM_LIMIT, type Maintenance, type Vehicle } from './schema';
import type { Garage } from './services';

/** The record of a service done now, which calls for the next one after the same time and distance. */
function followUp(
  record: Maintenance,
  { odometerKm }: Vehicle,
  dueDay: Day,
  { doneAt }: Outcome,
): Maintenance {
  const date = localDay(new Date(doneAt));
  const days = record.nextDueDate ? daysBetween(record.date, record.nextDueDate) : 0;
  const distance = (record.nextDueKm ?? 0) - (record.odometerKm ?? Infinity);
  return {
    id: newId(),
    vehicleId: record.vehicleId,
    type: record.type,
    date,
    odometerKm,
    ...(days > 0 && { nextDueDate: earlierDay(addDays(date, days), LAST_DAY) }),
    ...(distance > 0 && { nextDueKm: Math.min(odometerKm + distance, KM_LIMIT) }),
    ticked: { maintenanceId: record.id, dueDay, doneAt },
  };
}

/** A tick logs the service, once. Taking it back removes that record. */
export function settleService(
  garage: Garage,
  occurrence: Occurrence,
  outcome: Outcome | undefined,
): Partial<Garage> {
  const { vehicles, maintenance, completions } = garage;
  const { plan, day } = occurrence;
  const written = maintenance.find(({ ticked }) => ticked?.maintenanceId === plan.id);
  if (written) return outcome ? {} : { maintenance: maintenance.filter((other) => other !== written) };
  if (!outcome || outcome.skipped) return { completions: withCompletion(completions, occurrence, outcome) };

  const record = maintenance.find(({ id }) => id === plan.id);
  const vehicle = vehicles.find(({ id }) => id === record?.vehicleId);
  return record && vehicle ? { maintenance: [...maintenance, followUp(record, vehicle, day, outcome)] } : {};
}
