import type { Href } from 'expo-router';

import { NO_OUTCOMES } from '@/data/agenda/completions';
import { type Occurrence, ON_TIME, type Outcomes, type Plan, type PlanType } from '@/data/agenda/plan';
import { earlierDay, FIRST_DAY, LAST_DAY, laterDay } from '@/lib/dates/days';
import type { Time } from '@/lib/dates/wallClock';
import { partition } from '@/lib/groups';
import { memoEach } from '@/lib/memo';

import { logsByMedication, outcomesByTime } from './doseLogs';
import type { DoseLog, Medication } from './schema';
import { type Regimen, regimensOf } from './times';

export const medicationEditor = (id?: string): Href => ({
  pathname: '/health/medication-edit',
  params: { id },
});

const doseType: PlanType = {
  glyph: 'medication',
  label: { en: 'Medication time', tr: 'İlaç saati' },
  doneLabel: { en: 'Taken', tr: 'Alındı' },
  whenMissed: 'lapse',
  editor: (plan) => medicationEditor(plan.sourceId),
};

const DAILY = { freq: 'daily' } as const;

function planOf(medication: Medication, regimens: Regimen[], time: Time, outcomes: Outcomes): Plan {
  const [taking, pauses] = partition(regimens, ({ times }) => times.includes(time));
  // A time that is out of use ends with its history, so that no search runs on through an endless pause.
  const lastDay = [...outcomes.keys()].reduce(laterDay, taking.at(-1)?.until ?? FIRST_DAY);
  return {
    id: `${medication.id}/${time}`,
    type: doseType,
    sourceModule: 'health',
    sourceId: medication.id,
    kind: 'reminder',
    title: medication.name,
    detail: medication.dose,
    start: medication.startDate,
    time,
    repeat: DAILY,
    endDate: earlierDay(medication.endDate ?? LAST_DAY, lastDay),
    outcomes,
    alerts: ON_TIME,
    pauses,
  };
}

const plansOfMedication = memoEach((medication: Medication, logs: readonly DoseLog[] | undefined): Plan[] => {
  const regimens = regimensOf(medication);
  const outcomes = outcomesByTime(logs ?? []);
  const times = new Set([...regimens.flatMap((regimen) => regimen.times), ...outcomes.keys()]);
  return [...times].map((time) => planOf(medication, regimens, time, outcomes.get(time) ?? NO_OUTCOMES));
});

/** One plan for each time of day that a medication has or had. */
export function dosePlans(medications: readonly Medication[], logs: readonly DoseLog[]): Plan[] {
  const logsOf = logsByMedication(logs);
  return medications.flatMap((medication) => plansOfMedication(medication, logsOf.get(medication.id)));
}

export const isDose = ({ plan }: Occurrence): boolean => plan.type === doseType;
