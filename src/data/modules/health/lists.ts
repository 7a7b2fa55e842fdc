import type { Day } from '@/lib/dates/days';
import { partition, sortedBy } from '@/lib/groups';
import { memoLast } from '@/lib/memo';

import { isInUse } from './doses';
import type { Appointment, Medication } from './schema';

export const medicationsByUse = memoLast((medications: readonly Medication[], today: Day) => {
  const [inUse, stopped] = partition(medications, (medication) => isInUse(medication, today));
  return { inUse, stopped };
});

/** Each part begins with the one nearest to today. */
export const appointmentsAround = memoLast((appointments: readonly Appointment[], today: Day) => {
  const [upcoming, past] = partition(
    sortedBy(appointments, ({ at }) => at),
    ({ at }) => at >= today,
  );
  return { upcoming, past: past.reverse() };
});
