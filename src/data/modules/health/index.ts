import { outcomesOf, withCompletion } from '@/data/agenda/completions';
import { openBetween } from '@/data/agenda/occurrences';
import { defineCollection, defineLog, defineModule, type SearchEntry } from '@/data/module';
import { caption } from '@/lib/i18n/messages';
import { memoEach } from '@/lib/memo';

import { appointmentEditor, appointmentType, planOfAppointment } from './appointments';
import { withDoseLog } from './doseLogs';
import { dosePlans, isDose, medicationEditor } from './doses';
import { appointmentsAround, medicationsByUse } from './lists';
import { healthMessages } from './messages';
import {
  type Appointment,
  appointmentSchema,
  doseLogSchema,
  type Medication,
  medicationSchema,
} from './schema';

export const medicationLabel = { en: 'Medication', tr: 'İlaç' };

const medicationEntry = memoEach(({ id, name, dose }: Medication): SearchEntry => ({
  id,
  glyph: 'medication',
  title: name,
  text: dose,
  href: medicationEditor(id),
}));

const appointmentEntry = memoEach(({ id, title, place, note }: Appointment): SearchEntry => ({
  id,
  glyph: 'appointment',
  title,
  text: caption(place, note),
  href: appointmentEditor(id),
}));

export const healthModule = defineModule({
  name: 'health',
  title: { en: 'Health', tr: 'Sağlık' },
  glyph: 'health',
  href: '/health',
  collections: {
    medications: defineCollection({
      label: { en: 'Medications', tr: 'İlaçlar' },
      schema: () => medicationSchema,
    }),
    doseLogs: defineLog({
      label: { en: 'Doses taken', tr: 'Alınan dozlar' },
      schema: () => doseLogSchema,
      keyOf: ({ medicationId, scheduledAt }) => `${medicationId}@${scheduledAt}`,
      parent: { collection: 'medications', field: 'medicationId' },
    }),
    appointments: defineCollection({
      label: { en: 'Appointments', tr: 'Randevular' },
      schema: () => appointmentSchema,
    }),
  },
  creatable: [
    { label: medicationLabel, glyph: 'medication', href: '/health/medication-edit' },
    { label: appointmentType.label, glyph: 'appointment', href: '/health/appointment-edit' },
  ],
  tile({ medications, doseLogs, appointments }, { today, locale }) {
    const t = healthMessages[locale.language];
    const { inUse } = medicationsByUse(medications, today);
    const { upcoming } = appointmentsAround(appointments, today);
    if (inUse.length === 0) {
      return { figure: String(upcoming.length), caption: t.appointmentsAhead(upcoming.length) };
    }
    const left = dosePlans(inUse, doseLogs).flatMap((plan) => openBetween(plan, today, today)).length;
    return { figure: String(left), caption: t.dosesLeft(left) };
  },
  plans: ({ medications, doseLogs, appointments, completions }) =>
    dosePlans(medications, doseLogs).concat(
      appointments.map((one) => planOfAppointment(one, outcomesOf(completions, one.id))),
    ),
  settle: ({ doseLogs, completions }, occurrence, outcome) =>
    isDose(occurrence)
      ? { doseLogs: withDoseLog(doseLogs, occurrence, outcome) }
      : { completions: withCompletion(completions, occurrence, outcome) },
  searchEntries: ({ medications, appointments }) => [
    ...medications.map((one) => medicationEntry(one)),
    ...appointments.map((one) => appointmentEntry(one)),
  ],
});
