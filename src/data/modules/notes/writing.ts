import { currentTexts } from '@/data/services/context';
import { dropDraft, keepDraft, useDrafts } from '@/data/services/drafts';
import { showNotice } from '@/data/services/notices';
import { findRecord, withoutRecords, withRecord } from '@/data/storage/records';
import { commit, useStore } from '@/data/storage/store';
import { newId } from '@/lib/platform/ids';
import { BODY_LIMIT } from '@/lib/validation/fields';

import { trashNote } from './actions';
import { withPlainLineEnds } from './edits';
import { noteMessages } from './messages';
import type { Note } from './schema';
import { fitToNotes, isBlank, isSameText, type NoteText } from './text';

/** Beyond this, typing would crawl, so a paste is refused and stays on the clipboard. */
export const EDITOR_LIMIT = 10 * BODY_LIMIT;

/** An open note. Every change is stored at once; the draft adds what only the editor needs. */
interface NoteDraft extends NoteText {
  /** The point to revert to. A new note has none. */
  opened?: Note;
  /** The notes that hold the text past the limit. */
  continuationIds: readonly string[];
  /** `updatedAt` of the record as this draft left it. */
  storedAt?: string;
}

export const draftKey = (id: string): string => `notes:${id}`;

const storedNote = (id: string): Note | undefined => findRecord(useStore.getState(), 'notes', id);

const editableText = (note: NoteText | undefined): NoteText => ({
  title: note?.title ?? '',
  body: withPlainLineEnds(note?.body ?? ''),
});

/** The kept draft, unless the record has since been replaced, as by a restore. */
export function draftFor(note: Note | undefined, kept: object | undefined): NoteDraft {
  const draft = kept as NoteDraft | undefined;
  if (draft && draft.storedAt === note?.updatedAt) return draft;
  return { ...editableText(note), opened: note, continuationIds: [] };
}

export const currentDraft = (id: string): NoteDraft =>
  draftFor(storedNote(id), useDrafts.getState()[draftKey(id)]);

/** A new note that was emptied again has a draft but no record. */
export function isOpenable(id: string): boolean {
  const note = storedNote(id);
  return note ? !note.trashedAt : useDrafts.getState()[draftKey(id)] !== undefined;
}

export const canRevert = (draft: NoteDraft): boolean =>
  draft.opened !== undefined && !isSameText(draft, editableText(draft.opened));

/** An emptied note stays stored as it was opened, so that a slip and a closed app lose nothing. */
function recordsFor(id: string, draft: NoteDraft): Note[] {
  const { opened, continuationIds } = draft;
  if (opened && (isBlank(draft) || !canRevert(draft))) {
    return [{ id, title: opened.title, body: opened.body, updatedAt: opened.updatedAt }];
  }
  if (isBlank(draft)) return [];
  const ids = [id, ...continuationIds];
  return fitToNotes(draft).map(({ title, body }, part) => ({
    id: ids[part] ?? newId(),
    title,
    body,
    // A millisecond apart, so that the list shows the parts in order.
    updatedAt: new Date(Date.now() - part).toISOString(),
  }));
}

export function writeNote(id: string, changes: Partial<NoteText>): void {
  const draft = { ...currentDraft(id), ...changes };
  if (draft.title.length + draft.body.length > EDITOR_LIMIT) {
    showNotice(currentTexts(noteMessages).refused(EDITOR_LIMIT));
    return;
  }
  const notes = recordsFor(id, draft);
  const pin = storedNote(id)?.pinned ? { pinned: true } : {};
  const unused = [id, ...draft.continuationIds].slice(notes.length);

  let records = useStore.getState();
  if (unused.length > 0) records = { ...records, ...withoutRecords(records, 'notes', unused) };
  for (const note of notes) records = { ...records, ...withRecord(records, 'notes', { ...note, ...pin }) };
  commit({ notes: records.notes });
  const continuationIds = notes.slice(1).map((note) => note.id);
  keepDraft(draftKey(id), { ...draft, continuationIds, storedAt: notes[0]?.updatedAt } satisfies NoteDraft);
}

export function revertNote(id: string): void {
  const { title, body, opened } = currentDraft(id);
  writeNote(id, editableText(opened));
  showNotice(currentTexts(noteMessages).reverted, () => {
    const isStillOpen = useDrafts.getState()[draftKey(id)] !== undefined;
    writeNote(id, { title, body });
    if (!isStillOpen) closeNote(id);
  });
}

/** Moves the open note to the trash, together with the notes that continue it. */
export function discardNote(id: string): void {
  const note = storedNote(id);
  if (note && !note.trashedAt) trashNote(note, currentDraft(id).continuationIds);
  dropDraft(draftKey(id));
}

/** The user left the editor. A note that they emptied goes to the trash with the text it had. */
export function closeNote(id: string): void {
  if (isBlank(currentDraft(id))) discardNote(id);
  else dropDraft(draftKey(id));
}
