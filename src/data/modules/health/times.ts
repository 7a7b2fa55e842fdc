import { type Day, FIRST_DAY, LAST_DAY } from '@/lib/dates/days';
import { type Time, toTime } from '@/lib/dates/wallClock';

import type { Medication } from './schema';

export const FIRST_DOSE_TIME: Time = '08:00';

const SUGGESTED_TIMES = [
  FIRST_DOSE_TIME,
  '20:00',
  '14:00',
  ...Array.from({ length: 24 }, (_, hour) => toTime((hour + 9) % 24, 0)),
];

/** A time for one more dose: morning, evening and midday, then any free hour. */
export const suggestedTime = (times: readonly Time[]): Time | undefined =>
  SUGGESTED_TIMES.find((time) => !times.includes(time));

export const doseTimes = ({ times }: Medication): Time[] => [...new Set(times)].sort();

const timesInEffect = (medication: Medication): Time[] => (medication.active ? doseTimes(medication) : []);

/** The days from `from` to the eve of `until`, which had these times. */
export interface Regimen {
  from: Day;
  until: Day;
  times: readonly Time[];
}

/** Oldest first. The last is the present one. */
export function regimensOf(medication: Medication): Regimen[] {
  const all = [...(medication.earlierTimes ?? []), { before: LAST_DAY, times: timesInEffect(medication) }];
  return all.map(({ before, times }, i) => ({ from: all[i - 1]?.before ?? FIRST_DAY, until: before, times }));
}

/** New times, a pause and its end apply from today on. Earlier days keep the doses that they had. */
export function withEarlierTimes(edited: Medication, previous: Medication, today: Day): Medication {
  const { earlierTimes = [] } = previous;
  const times = timesInEffect(previous);
  const isPastKept = previous.startDate >= today || earlierTimes.some(({ before }) => before >= today);
  if (isPastKept || times.join() === timesInEffect(edited).join()) return edited;
  return { ...edited, earlierTimes: [...earlierTimes, { before: today, times }] };
}
