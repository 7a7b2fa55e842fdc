import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useModuleContext, useTexts } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CardList, section } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { glyphs } from '@/components/ui/glyphs';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { useLayout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import type { SearchEntry } from '@/data/module';
import { searchEverything, warmEverything } from '@/data/search/everything';
import { snippetOf } from '@/data/search/find';
import { caption } from '@/lib/i18n/messages';
import { type Words, wordsOf } from '@/lib/text/match';
import { space } from '@/theme/tokens';

import { MarkedText } from './MarkedText';
import { searchMessages } from './messages';
import { inSlots, useTopRowsFirst } from './resultRows';
import { NothingFound, SearchField } from './SearchField';
import { useRecordsInView } from './useRecordsInView';

function Result({ entry, words }: { entry: SearchEntry; words: Words }): ReactNode {
  const layout = useLayout();
  const context = useModuleContext();
  const snippet = snippetOf(entry, words);
  const detail = entry.detail?.(context);
  return (
    <Touchable
      feedback="dim"
      onPress={() => router.push(entry.href)}
      style={styles.result}
      testID="search-result"
    >
      <Icon icon={glyphs[entry.glyph]} />
      <View style={layout.fill}>
        <AppText>
          <MarkedText text={entry.title} words={words} />
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="textThird">
            {detail}
          </AppText>
        ) : null}
        {snippet ? (
          <AppText variant="caption" tone="textSecond" numberOfLines={2}>
            <MarkedText text={snippet} words={words} />
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

export function SearchScreen(): ReactNode {
  const t = useTexts(searchMessages);
  const context = useModuleContext();
  const records = useRecordsInView();
  const [query, setQuery] = useState('');
  const [expanded, setExpanded] = useState<string[]>([]);
  // Searching a cold index would hold up typing, so the first results wait for it.
  const [isWarm, setIsWarm] = useState(false);
  useEffect(() => warmEverything(records, context, () => setIsWarm(true)), [records, context]);

  const search = (text: string): void => {
    setQuery(text);
    setExpanded([]);
  };
  const words = wordsOf(isWarm ? query : '');
  const rows = searchEverything(records, context, words, expanded).flatMap(({ module, entries, hasMore }) => {
    const title = module.title[context.locale.language];
    const action = hasMore && (
      <Button
        kind="link"
        label={t.showAll}
        aria-label={caption(title, t.showAll)}
        onPress={() => setExpanded([...expanded, module.name])}
        testID={`search-all-${module.name}`}
      />
    );
    return section(title, inSlots(module.name, entries), { action });
  });
  const shown = useTopRowsFirst(rows, rows.length > 0);

  return (
    <Screen>
      <CardList
        rows={shown}
        header={
          <>
            <Header title={t.title} />
            <SearchField
              label={t.placeholder}
              value={query}
              onChangeText={search}
              autoFocus
              testID="search-input"
            />
          </>
        }
        keyOf={({ key }) => key}
        renderRow={({ hit }) => <Result entry={hit} words={words} />}
        empty={
          words.length > 0 ? (
            <NothingFound />
          ) : (
            <EmptyState icon={Search} title={t.startTitle} hint={t.startHint} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});
