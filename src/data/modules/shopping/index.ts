import { defineCollection, defineModule } from '@/data/module';

import { shoppingItemSchema, shoppingListSchema } from './schema';

export const shoppingModule = defineModule({
  name: 'shopping',
  title: { en: 'Shopping', tr: 'Alışveriş' },
  glyph: 'shopping',
  href: '/shopping',
  collections: {
    shoppingLists: defineCollection({
      label: { en: 'Shopping lists', tr: 'Alışveriş listeleri' },
      schema: () => shoppingListSchema,
    }),
    shoppingItems: defineCollection({
      label: { en: 'Shopping items', tr: 'Alışveriş ürünleri' },
      schema: () => shoppingItemSchema,
      parent: { collection: 'shoppingLists', field: 'listId' },
    }),
  },
  creatable: [],
});
