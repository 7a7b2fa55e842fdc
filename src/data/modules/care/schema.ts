import { type InferType, object } from 'yup';

import { repeatSchema } from '@/lib/recurrence/schema';
import { choice, day, id, title } from '@/lib/validation/fields';

export const careSubjectSchema = object({ id: id(), kind: choice(['pet', 'plant']), name: title() });

export const careTaskSchema = object({
  id: id(),
  subjectId: id(),
  action: title(),
  repeat: repeatSchema.defined(),
  nextDue: day(),
});

export type CareSubject = InferType<typeof careSubjectSchema>;
export type CareTask = InferType<typeof careTaskSchema>;
