import { findRecord, withRecord } from '@/data/storage/records';
import { commit, useStore } from '@/data/storage/store';

import { odometerAfter } from './readings';
import type { Maintenance } from './schema';

export function saveMaintenance(record: Maintenance): void {
  const state = useStore.getState();
  const vehicle = findRecord(state, 'vehicles', record.vehicleId);
  const moved = vehicle && { ...vehicle, odometerKm: odometerAfter(vehicle, state.maintenance, record) };
  commit({
    ...withRecord(state, 'maintenance', record),
    ...(moved && withRecord(state, 'vehicles', moved)),
  });
}
