import { defineCollection, defineModule } from '@/data/module';

import { cycleEntrySchema } from './schema';

export const cyclesModule = defineModule({
  name: 'womens-health',
  title: { en: 'Women’s Health', tr: 'Kadın Sağlığı' },
  glyph: 'cycle',
  href: '/womens-health',
  collections: {
    cycleEntries: defineCollection({
      label: { en: 'Periods', tr: 'Regl kayıtları' },
      schema: () => cycleEntrySchema,
    }),
  },
  creatable: [],
});
