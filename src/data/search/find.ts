import type { SearchEntry } from '@/data/module';
import { memoEach } from '@/lib/memo';
import { fold } from '@/lib/text/fold';
import { hasEveryWord, snippet, type Words } from '@/lib/text/match';

interface Folded {
  title: string;
  whole: string;
}

const WARMING_SLICE_MS = 10;
const ENTRIES_PER_STEP = 8;

const foldedEntry = memoEach(({ title, text }: SearchEntry): Folded => {
  const foldedTitle = fold(title);
  return { title: foldedTitle, whole: text ? `${foldedTitle}\n${fold(text)}` : foldedTitle };
});

/** Filled as entries are first read. An array is quicker to scan than the cache above. */
const indexOf = memoEach((entries: readonly SearchEntry[]) => new Array<Folded | undefined>(entries.length));

/** The first `limit` entries that hold every word: those with all of them in the title, then the others. */
export function findEntries(entries: readonly SearchEntry[], words: Words, limit = Infinity): SearchEntry[] {
  const index = indexOf(entries);
  const byTitle: SearchEntry[] = [];
  const byText: SearchEntry[] = [];
  for (let i = 0; i < entries.length && byTitle.length < limit; i++) {
    const entry = entries[i] as SearchEntry;
    const { title, whole } = (index[i] ??= foldedEntry(entry));
    if (hasEveryWord(title, words)) byTitle.push(entry);
    else if (entry.text && byText.length < limit && hasEveryWord(whole, words)) byText.push(entry);
  }
  return byTitle.concat(byText).slice(0, limit);
}

/** The part of the entry's text to show. It favours a word that the title does not already show. */
export function snippetOf(entry: SearchEntry, words: Words): string {
  const title = fold(entry.title);
  const unseen = words.filter((word) => !title.includes(word));
  return snippet(entry.text ?? '', unseen.length > 0 ? unseen : words);
}

type Source = () => readonly SearchEntry[];

/** Folds entries in slices between frames, so that no keystroke has to. Returns the function that stops. */
export function warmIndex(sources: readonly Source[], onWarm: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  let [source, next] = [0, 0];
  const work = (): void => {
    const deadline = performance.now() + WARMING_SLICE_MS;
    for (; source < sources.length; [source, next] = [source + 1, 0]) {
      const entries = (sources[source] as Source)();
      const index = indexOf(entries);
      while (next < entries.length) {
        index[next] ??= foldedEntry(entries[next] as SearchEntry);
        if (++next % ENTRIES_PER_STEP === 0 && performance.now() >= deadline) {
          timer = setTimeout(work);
          return;
        }
      }
    }
    onWarm();
  };
  timer = setTimeout(work);
  return () => clearTimeout(timer);
}
