import type { Href } from 'expo-router';

import { outcomesOf, withCompletion } from '@/data/agenda/completions';
import type { Completion } from '@/data/agenda/completionSchema';
import {
  type Occurrence,
  ON_TIME,
  type Outcome,
  type Outcomes,
  type Plan,
  type PlanType,
} from '@/data/agenda/plan';
import type { ModuleContext } from '@/data/module';
import { addDays, type Day, daysBetween, earlierDay, LAST_DAY } from '@/lib/dates/days';
import { localDay } from '@/lib/dates/wallClock';
import { memoEach, memoLast } from '@/lib/memo';
import { newId } from '@/lib/platform/ids';

import { KM_LIMIT, type Maintenance, type Vehicle } from './schema';
import { comingServices, isDueByOdometer, type Service } from './services';

interface Garage {
  vehicles: readonly Vehicle[];
  maintenance: readonly Maintenance[];
  completions: readonly Completion[];
}

export const vehiclePage = (id: string): Href => ({ pathname: '/vehicle/detail', params: { id } });

export const maintenanceEditor = (id: string): Href => ({
  pathname: '/vehicle/maintenance-edit',
  params: { id },
});

export const serviceType: PlanType = {
  glyph: 'service',
  label: { en: 'Vehicle service', tr: 'Araç bakımı' },
  whenMissed: 'each',
  editor: (plan) => maintenanceEditor(plan.sourceId),
};

function planOf(record: Maintenance, vehicle: Vehicle, start: Day, outcomes: Outcomes): Plan {
  return {
    id: record.id,
    type: serviceType,
    sourceModule: 'vehicle',
    sourceId: record.id,
    kind: 'reminder',
    title: record.type,
    detail: vehicle.name,
    start,
    outcomes,
    alerts: ON_TIME,
  };
}

/** A service that only the odometer has made due has no date of its own, so it stays on today. */
const openPlansOn = memoLast((today: Day) =>
  memoEach((service: Service, skips: Outcomes): Plan | undefined => {
    const { record, vehicle } = service;
    const date = record.nextDueDate;
    if (!isDueByOdometer(service) || (date && date <= today))
      return date ? planOf(record, vehicle, date, skips) : undefined;
    return { ...planOf(record, vehicle, today, skips), alerts: [] };
  }),
);

/** A ticked service shows as done on the day it was due, and leads to the record that the tick wrote. */
const donePlans = memoLast((vehicles: Garage['vehicles'], maintenance: Garage['maintenance']): Plan[] => {
  const written = maintenance.filter(({ ticked }) => ticked);
  const vehiclesById = new Map(written.length > 0 ? vehicles.map((vehicle) => [vehicle.id, vehicle]) : []);
  return written.flatMap((record) => {
    const vehicle = vehiclesById.get(record.vehicleId);
    if (!vehicle || !record.ticked) return [];
    const { maintenanceId, dueDay } = record.ticked;
    return { ...planOf(record, vehicle, dueDay, new Map([[dueDay, record.ticked]])), id: maintenanceId };
  });
});

export function servicePlans(
  { vehicles, maintenance, completions }: Garage,
  { today }: ModuleContext,
): Plan[] {
  const openPlan = openPlansOn(today);
  return [...comingServices(vehicles, maintenance).values()]
    .flat()
    .flatMap((service) => openPlan(service, outcomesOf(completions, service.record.id)) ?? [])
    .concat(donePlans(vehicles, maintenance));
}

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
