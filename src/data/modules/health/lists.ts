import { aroundToday } from '@/lib/aroundToday';
import type { Day } from '@/lib/dates/days';
import { partition } from '@/lib/groups';
import { memoLast } from '@/lib/memo';

import type { Appointment, Medication } from './schema';

export const isInUse = ({ active, endDate }: Medication, today: Day): boolean =>
  active && (endDate === undefined || endDate >= today);

export const medicationsByUse = memoLast((medications: readonly Medication[], today: Day) => {
  const [inUse, stopped] = partition(medications, (medication) => isInUse(medication, today));
  return { inUse, stopped };
});

export const appointmentsAround = memoLast((appointments: readonly Appointment[], today: Day) =>
  aroundToday(appointments, today, ({ at }) => at),
);
