import { currentTexts } from '@/data/services/context';
import { dismissNotice, showNotice } from '@/data/services/notices';
import { commitWithUndo } from '@/data/storage/actions';
import { type Patch, withoutRecords } from '@/data/storage/records';
import { commit, useStore } from '@/data/storage/store';

import { entryOf } from './list';
import { noteMessages } from './messages';
import type { Note } from './schema';

// None of these is an edit, so `updatedAt` and the note's place in the list stay.

function changed(ids: readonly string[], change: (note: Note) => Note): Patch {
  return { notes: useStore.getState().notes.map((note) => (ids.includes(note.id) ? change(note) : note)) };
}

const nameOf = (note: Note): string => entryOf(note).title || currentTexts(noteMessages).untitled;

export function togglePin(id: string): void {
  commit(changed([id], ({ pinned, ...note }) => (pinned ? note : { ...note, pinned: true })));
}

export function trashNote(note: Note, continuationIds: readonly string[] = []): void {
  const trashedAt = new Date().toISOString();
  commitWithUndo(
    currentTexts(noteMessages).trashed(nameOf(note)),
    changed([note.id, ...continuationIds], (each) => ({ ...each, trashedAt })),
  );
}

export function restoreNote(note: Note): void {
  commit(changed([note.id], ({ trashedAt, ...restored }) => restored));
  showNotice(currentTexts(noteMessages).restored(nameOf(note)));
}

export function deleteForGood(notes: readonly Note[]): void {
  const ids = notes.map((note) => note.id);
  commit(withoutRecords(useStore.getState(), 'notes', ids));
  // An Undo that still shows would bring the note back.
  dismissNotice();
}
