import { router } from 'expo-router';

import { sharedText, shownText, type NoteText } from '@/data/modules/notes/text';
import { currentTexts } from '@/data/services/context';
import { reportFailure, showNotice } from '@/data/services/notices';
import { shareText } from '@/lib/platform/shareText';

import { notesMessages } from './messages';

export function shareNote(note: NoteText): void {
  shareText(shownText(note).title, sharedText(note))
    .then((via) => via === 'clipboard' && showNotice(currentTexts(notesMessages).copied))
    .catch(reportFailure);
}

export function remindOfNote(sourceId: string): void {
  router.push({ pathname: '/reminders/edit', params: { sourceModule: 'notes', sourceId } });
}
