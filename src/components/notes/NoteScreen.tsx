import { router, useLocalSearchParams } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import FileX from 'lucide-react-native/icons/file-x';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pin from 'lucide-react-native/icons/pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/form/Field';
import { formMessages } from '@/components/form/messages';
import { useModuleContext, useTexts } from '@/components/hooks/context';
import { useKeyboardCover } from '@/components/hooks/keyboard';
import { goBack } from '@/components/hooks/navigation';
import { useOnRouteClosed } from '@/components/hooks/useOnRouteClosed';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Toolbar } from '@/components/ui/Header';
import { useLayout } from '@/components/ui/layout';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { togglePin } from '@/data/modules/notes/actions';
import {
  canRevert,
  closeNote,
  currentDraft,
  discardNote,
  draftFor,
  draftKey,
  isOpenable,
  revertNote,
} from '@/data/modules/notes/writing';
import { useDrafts } from '@/data/services/drafts';
import { findRecord } from '@/data/storage/records';
import { useStore } from '@/data/storage/store';
import { formatInstant } from '@/lib/dates/format';
import { commonMessages } from '@/lib/i18n/common';
import { newId } from '@/lib/platform/ids';
import { BODY_LIMIT, characterCount } from '@/lib/validation/fields';
import { space } from '@/theme/tokens';

import { remindOfNote, shareNote } from './commands';
import { notesMessages } from './messages';
import { NotePage } from './NotePage';
import { useBodyEditor } from './useBodyEditor';

const COUNTER_FROM = 0.9 * BODY_LIMIT;

interface ActionsProps {
  id: string;
  isStored: boolean;
  isPinned: boolean;
  isChanged: boolean;
}

function Actions({ id, isStored, isPinned, isChanged }: ActionsProps): ReactNode {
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

/** When the note was last saved or, near the limit, how long it is. */
function Status({ body, updatedAt }: { body: string; updatedAt?: string }): ReactNode {
  const t = useTexts(notesMessages);
  const { today, locale } = useModuleContext();
  const count = characterCount(body);
  const edited = updatedAt && t.edited(formatInstant(updatedAt, today, locale));
  return (
    <AppText
      variant="caption"
      tone={count > BODY_LIMIT ? 'olive' : 'textSecond'}
      style={styles.status}
      testID="note-status"
    >
      {count >= COUNTER_FROM ? t.counter(count, BODY_LIMIT) : edited}
    </AppText>
  );
}

function Editor({ id, isNew }: { id: string; isNew: boolean }): ReactNode {
  const layout = useLayout();
  const t = useTexts(notesMessages);
  const note = useStore((state) => findRecord(state, 'notes', id));
  const draft = draftFor(
    note,
    useDrafts((drafts) => drafts[draftKey(id)]),
  );
  const editor = useBodyEditor(id);
  const hasKeyboard = useKeyboardCover() > 0;
  const isStored = note !== undefined;
  const continuations = draft.continuationIds.length;

  useOnRouteClosed(() => closeNote(id));
  // With its id in the route, a new note is found again after the lock or a reload.
  useEffect(() => {
    if (isNew && isStored) router.setParams({ id });
  }, [isNew, isStored, id]);

  const footer = (
    <View style={layout.row}>
      <Button
        kind="link"
        icon={ListChecks}
        label={t.checklist}
        onPress={() => editor.toggleChecklist()}
        style={styles.checklist}
        testID="note-checklist"
      />
      <Status body={draft.body} updatedAt={note?.updatedAt} />
      {hasKeyboard && <IconButton icon={KeyboardOff} label={t.hideKeyboard} onPress={Keyboard.dismiss} />}
    </View>
  );

  return (
    <Screen footer={footer} testID="note-editor">
      <View style={[layout.column, styles.page]}>
        <Toolbar
          actions={
            <Actions
              id={id}
              isStored={isStored}
              isPinned={note?.pinned === true}
              isChanged={canRevert(draft)}
            />
          }
        />
        <NotePage id={id} editor={editor} title={draft.title} body={draft.body} isNew={isNew} />
        <FieldError error={continuations > 0 ? t.longBody(BODY_LIMIT, continuations) : undefined} announced />
      </View>
    </Screen>
  );
}

export function NoteScreen(): ReactNode {
  const t = useTexts(formMessages);
  const params = useLocalSearchParams<{ id?: string }>();
  const [{ id, isNew, isGone }] = useState(() =>
    params.id
      ? { id: params.id, isNew: false, isGone: !isOpenable(params.id) }
      : { id: newId(), isNew: true, isGone: false },
  );
  if (!isGone) return <Editor id={id} isNew={isNew} />;
  return (
    <ScrollScreen>
      <Toolbar />
      <EmptyState icon={FileX} title={t.gone} hint={t.goneHint} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.xs, paddingTop: space.sm },
  checklist: { flexShrink: 1 },
  status: { flex: 1, textAlign: 'right' },
});
