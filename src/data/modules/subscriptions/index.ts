import { defineCollection, defineModule } from '@/data/module';

import { subscriptionSchema } from './schema';

export const subscriptionsModule = defineModule({
  name: 'subscriptions',
  title: { en: 'Subscriptions', tr: 'Abonelikler' },
  glyph: 'subscription',
  href: '/subscriptions',
  collections: {
    trackedSubscriptions: defineCollection({
      label: { en: 'Subscriptions', tr: 'Abonelikler' },
      schema: () => subscriptionSchema,
    }),
  },
  creatable: [],
});
