import { findRecord, withRecord } from '@/data/storage/records';
import { commit, useStore } from '@/data/storage/store';

import type { Maintenance } from './schema';

/** A reading above the vehicle's own moves its odometer on. */
export function saveMaintenance(record: Maintenance): void {
  const state = useStore.getState();
  const vehicle = findRecord(state, 'vehicles', record.vehicleId);
  const { odometerKm = 0 } = record;
  const isNewReading = odometerKm !== findRecord(state, 'maintenance', record.id)?.odometerKm;
  commit({
    ...withRecord(state, 'maintenance', record),
    ...(vehicle &&
      isNewReading &&
      odometerKm > vehicle.odometerKm &&
      withRecord(state, 'vehicles', { ...vehicle, odometerKm })),
  });
}
