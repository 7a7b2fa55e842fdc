import BellPlus from 'lucide-react-native/icons/bell-plus';
import Pin from 'lucide-react-native/icons/pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { useTexts } from '@/components/hooks/context';
import { goBack } from '@/components/hooks/navigation';
import { IconButton } from '@/components/ui/Button';
import { togglePin } from '@/data/modules/notes/actions';
import { currentDraft, discardNote, revertNote } from '@/data/modules/notes/writing';
import { commonMessages } from '@/lib/i18n/common';

import { remindOfNote, shareNote } from './commands';
import { notesMessages } from './messages';

interface Props {
  id: string;
  isStored: boolean;
  isPinned: boolean;
  isChanged: boolean;
}

/** The buttons above an open note. */
export function NoteActions({ id, isStored, isPinned, isChanged }: Props): ReactNode {
  const t = useTexts(notesMessages);
  const common = useTexts(commonMessages);
  const disabled = !isStored;
  const discard = (): void => {
    discardNote(id);
    goBack();
  };
  return (
    <>
      {isChanged && (
        <IconButton icon={RotateCcw} label={t.revert} onPress={() => revertNote(id)} testID="note-revert" />
      )}
      <IconButton
        icon={BellPlus}
        label={t.remindMe}
        disabled={disabled}
        onPress={() => remindOfNote(id)}
        testID="note-remind"
      />
      <IconButton
        icon={Share2}
        label={t.share}
        disabled={disabled}
        onPress={() => shareNote(currentDraft(id))}
        testID="note-share"
      />
      <IconButton
        icon={Pin}
        label={isPinned ? t.unpin : t.pin}
        tone={isPinned ? 'blue' : undefined}
        filled={isPinned}
        disabled={disabled}
        onPress={() => togglePin(id)}
        testID="note-pin"
      />
      <IconButton
        icon={Trash2}
        label={common.delete}
        disabled={disabled}
        onPress={discard}
        testID="note-delete"
      />
    </>
  );
}
