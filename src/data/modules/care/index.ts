import { defineCollection, defineModule } from '@/data/module';

import { careSubjectSchema, careTaskSchema } from './schema';

export const careModule = defineModule({
  name: 'pets-plants',
  title: { en: 'Pets & Plants', tr: 'Hayvanlar ve Bitkiler' },
  glyph: 'pet',
  href: '/pets-plants',
  collections: {
    careSubjects: defineCollection({
      label: { en: 'Pets and plants', tr: 'Hayvanlar ve bitkiler' },
      schema: () => careSubjectSchema,
    }),
    careTasks: defineCollection({
      label: { en: 'Care tasks', tr: 'Bakım görevleri' },
      schema: () => careTaskSchema,
      parent: { collection: 'careSubjects', field: 'subjectId' },
    }),
  },
  creatable: [],
});
