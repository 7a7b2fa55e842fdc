import { defineCollection, defineModule } from '@/data/module';

import { noteSchema } from './schema';

export const notesModule = defineModule({
  name: 'notes',
  title: { en: 'Notes', tr: 'Notlar' },
  glyph: 'note',
  href: '/notes',
  collections: {
    notes: defineCollection({ label: { en: 'Notes', tr: 'Notlar' }, schema: () => noteSchema }),
  },
  creatable: [],
});
