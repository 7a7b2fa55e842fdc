import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect, useState } from 'react';

import { useTexts, useToday } from '@/components/hooks/context';
import { inSlots, useTopRowsFirst } from '@/components/search/resultRows';
import { NothingFound, SearchField } from '@/components/search/SearchField';
import { useRecordsInView } from '@/components/search/useRecordsInView';
import { IconButton } from '@/components/ui/Button';
import { CardList, section } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { findNotes, notesByAge, keptNotes, noteEntries } from '@/data/modules/notes/list';
import { warmIndex } from '@/data/search/find';
import { wordsOf } from '@/lib/text/match';

import { notesMessages } from './messages';
import { NoteRow } from './NoteRow';

const FIRST_ROWS = 9;

const addNote = (): void => router.push('/notes/note');

export function NotesScreen(): ReactNode {
  const t = useTexts(notesMessages);
  const today = useToday();
  const { notes } = useRecordsInView();
  const [query, setQuery] = useState('');
  const [wasFocused, setWasFocused] = useState(false);
  const isSearching = wasFocused || query !== '';
  // Searching a cold index would hold up typing, so the first results wait for it.
  const [isWarm, setIsWarm] = useState(false);
  useEffect(() => {
    if (isSearching) return warmIndex([() => noteEntries(notes)], () => setIsWarm(true));
  }, [isSearching, notes]);

  const count = keptNotes(notes).length;
  const words = wordsOf(isWarm ? query : '');
  const found = words.length > 0 ? findNotes(notes, words) : undefined;
  const rows = found
    ? section(t.found(found.length), inSlots('found', found), { key: 'found' })
    : notesByAge(notes, today).flatMap(([name, group]) =>
        section(
          t.groups[name],
          group.map((note) => ({ key: note.id, hit: note })),
          { tone: name === 'pinned' ? 'blue' : undefined },
        ),
      );
  const shown = useTopRowsFirst(rows, found !== undefined && found.length > 0);

  const header = (
    <>
      <Header
        title={t.title}
        subtitle={count > 0 ? t.count(count) : undefined}
        onAdd={addNote}
        actions={
          <IconButton
            icon={Trash2}
            label={t.trash}
            onPress={() => router.push('/notes/trash')}
            testID="notes-trash"
          />
        }
      />
      {(count > 0 || query !== '') && (
        <SearchField
          label={t.search}
          value={query}
          onChangeText={setQuery}
          onFocus={() => setWasFocused(true)}
          testID="notes-search"
        />
      )}
    </>
  );

  return (
    <Screen>
      <CardList
        flush
        firstRows={FIRST_ROWS}
        rows={shown}
        keyOf={({ key }) => key}
        renderRow={({ hit }) => <NoteRow note={hit} words={words} />}
        header={header}
        empty={
          found ? (
            <NothingFound />
          ) : (
            <EmptyState icon={NotebookPen} title={t.emptyTitle} hint={t.emptyHint} onAdd={addNote} />
          )
        }
      />
    </Screen>
  );
}
