import { defineCollection, defineLog, defineModule } from '@/data/module';

import { appointmentSchema, doseLogSchema, medicationSchema } from './schema';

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
  creatable: [],
});
