import { type InferType, object } from 'yup';

import { BODY_LIMIT, flag, id, instant, text } from '@/lib/validation/fields';

export const noteSchema = object({
  id: id(),
  title: text(),
  body: text(BODY_LIMIT),
  updatedAt: instant(),
  pinned: flag().optional(),
  trashedAt: instant().optional(),
});

export type Note = InferType<typeof noteSchema>;
