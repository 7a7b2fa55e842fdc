import type { Note } from '@/data/modules/notes/schema';

export const note = (id: string, fields: Partial<Note> = {}): Note => ({
  id,
  title: id,
  body: '',
  updatedAt: '2027-01-01T09:00:00.000Z',
  ...fields,
});
