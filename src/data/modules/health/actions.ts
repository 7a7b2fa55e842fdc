import { withRecord } from '@/data/storage/records';
import { commit, useStore } from '@/data/storage/store';
import type { Day } from '@/lib/dates/days';

import { doseTimes, withMovedLogs } from './doses';
import type { Medication } from './schema';

export function saveMedication(edited: Medication, previous: Medication | undefined, today: Day): void {
  const times = doseTimes(edited);
  const added = times.filter((time) => !previous?.times.includes(time));
  const isResumed = edited.active && !previous?.active;
  const medication = { ...edited, times, ...((added.length > 0 || isResumed) && { trackedFrom: today }) };
  const state = useStore.getState();
  commit({
    ...withRecord(state, 'medications', medication),
    doseLogs: withMovedLogs(state.doseLogs, medication, added),
  });
}
