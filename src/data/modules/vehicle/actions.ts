import { saveRecord } from '@/data/storage/actions';
import { findRecord, withRecord } from '@/data/storage/records';
import { commit, useStore } from '@/data/storage/store';

import { withReading } from './readings';
import type { Maintenance } from './schema';

export function saveMaintenance(record: Maintenance): void {
  const state = useStore.getState();
  const vehicle = findRecord(state, 'vehicles', record.vehicleId);
  if (!vehicle) return saveRecord('maintenance', record);
  const saved = withReading(vehicle, state.maintenance, record);
  commit({
    ...withRecord(state, 'maintenance', saved.record),
    ...withRecord(state, 'vehicles', saved.vehicle),
  });
}
