import { outcomesOf } from '@/data/agenda/completions';
import { ON_TIME, type Outcomes, type Plan, type PlanType } from '@/data/agenda/plan';
import type { ModuleContext } from '@/data/module';
import type { Day } from '@/lib/dates/days';
import { memoEach, memoLast } from '@/lib/memo';

import { maintenanceEditor } from './links';
import type { Maintenance, Vehicle } from './schema';
import { comingServices, type Garage, isDueByOdometer, type Service } from './services';

export const serviceType: PlanType = {
  glyph: 'service',
  label: { en: 'Vehicle service', tr: 'Araç bakımı' },
  whenMissed: 'each',
  editor: (plan) => maintenanceEditor({ id: plan.sourceId }),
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
