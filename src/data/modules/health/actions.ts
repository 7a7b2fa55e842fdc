import { withRecord } from '@/data/storage/records';
import { commit, useStore } from '@/data/storage/store';
import type { Day } from '@/lib/dates/days';

import { withMovedLogs } from './doseLogs';
import type { Medication } from './schema';
import { doseTimes, withEarlierTimes } from './times';

export function saveMedication(edited: Medication, previous: Medication | undefined, today: Day): void {
  const times = doseTimes(edited);
  const added = times.filter((time) => !previous?.times.includes(time));
  const medication = { ...(previous ? withEarlierTimes(edited, previous, today) : edited), times };
  const state = useStore.getState();
  commit({
    ...withRecord(state, 'medications', medication),
    doseLogs: withMovedLogs(state.doseLogs, medication, added, today),
  });
}
