import { defineCollection, defineModule } from '@/data/module';

import { specialDaySchema, tripSchema } from './schema';

export const occasionsModule = defineModule({
  name: 'special-days',
  title: { en: 'Special Days & Travel', tr: 'Özel Günler ve Seyahat' },
  glyph: 'specialDay',
  href: '/special-days',
  collections: {
    specialDays: defineCollection({
      label: { en: 'Special days', tr: 'Özel günler' },
      schema: () => specialDaySchema,
    }),
    trips: defineCollection({ label: { en: 'Trips', tr: 'Seyahatler' }, schema: () => tripSchema }),
  },
  creatable: [],
});
