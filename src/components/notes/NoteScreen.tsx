import { router, useLocalSearchParams } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/form/Field';
import { formMessages } from '@/components/form/messages';
import { useTexts } from '@/components/hooks/context';
import { useOnRouteClosed } from '@/components/hooks/useOnRouteClosed';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Toolbar } from '@/components/ui/Header';
import { useLayout } from '@/components/ui/layout';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { restoreNote } from '@/data/modules/notes/actions';
import { canRevert, closeNote, draftFor, draftKey, isOpenable } from '@/data/modules/notes/writing';
import { useDrafts } from '@/data/services/drafts';
import { findRecord } from '@/data/storage/records';
import { useStore } from '@/data/storage/store';
import { newId } from '@/lib/platform/ids';
import { BODY_LIMIT } from '@/lib/validation/fields';
import { space } from '@/theme/tokens';

import { notesMessages } from './messages';
import { NoteActions } from './NoteActions';
import { NoteFooter } from './NoteFooter';
import { NotePage } from './NotePage';
import { useBodyEditor } from './useBodyEditor';

function Editor({ id, isNew }: { id: string; isNew: boolean }): ReactNode {
  const layout = useLayout();
  const t = useTexts(notesMessages);
  const note = useStore((state) => findRecord(state, 'notes', id));
  const draft = draftFor(
    note,
    useDrafts((drafts) => drafts[draftKey(id)]),
  );
  const editor = useBodyEditor(id);
  const isStored = note !== undefined;
  const continuations = draft.continuationIds.length;

  useOnRouteClosed(() => closeNote(id));
  // With its id in the route, a new note is found again after the lock or a reload.
  useEffect(() => {
    if (isNew && isStored) router.setParams({ id });
  }, [isNew, isStored, id]);

  return (
    <Screen
      footer={<NoteFooter editor={editor} body={draft.body} updatedAt={note?.updatedAt} />}
      testID="note-editor"
    >
      <View style={[layout.column, styles.page]}>
        <Toolbar
          actions={
            <NoteActions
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

/** A reminder's link can outlast its note. */
function Gone({ id, onRestored }: { id: string; onRestored(): void }): ReactNode {
  const t = useTexts(notesMessages);
  const form = useTexts(formMessages);
  const trashed = useStore((state) => findRecord(state, 'notes', id));
  return (
    <ScrollScreen>
      <Toolbar />
      {trashed ? (
        <>
          <EmptyState icon={Trash2} title={t.inTrash} hint={t.inTrashHint} />
          <Button
            label={t.restore}
            icon={ArchiveRestore}
            onPress={() => {
              restoreNote(trashed);
              onRestored();
            }}
            testID="note-restore"
          />
        </>
      ) : (
        <EmptyState icon={FileX} title={form.gone} hint={form.goneHint} />
      )}
    </ScrollScreen>
  );
}

export function NoteScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string }>();
  const [{ id, isNew }] = useState(() => ({ id: params.id || newId(), isNew: !params.id }));
  const [isGone, setIsGone] = useState(() => !isNew && !isOpenable(id));
  return isGone ? <Gone id={id} onRestored={() => setIsGone(false)} /> : <Editor id={id} isNew={isNew} />;
}

const styles = StyleSheet.create({ page: { flex: 1, gap: space.xs, paddingTop: space.sm } });
