import { localDay } from '@/lib/dates/wallClock';
import { fold } from '@/lib/text/fold';

import { canBeDue } from './days';
import { findPhrases, type Phrase } from './phrases';
import { type Schedule, scheduleOf } from './schedule';
import { supported, withoutRivals } from './support';
import { joinWords, splitWords, type Word } from './words';

/** A longer line could not hold a title short enough to save, so it is not read. */
export const LINE_LIMIT = 400;

const CHIP_KINDS = ['kind', 'date', 'time', 'repeat', 'end'] as const;

export type ChipKind = (typeof CHIP_KINDS)[number];

export interface QuickAddChip {
  kind: ChipKind;
  /** The phrases that it stands for, as typed. Passing them as `dismissed` removes it. */
  phrases: string[];
}

export interface QuickAdd extends Schedule {
  title: string;
  kind: 'reminder' | 'alarm';
  chips: QuickAddChip[];
}

interface QuickAddOptions {
  now: Date;
  /** Whether 3/5 is 5 March. */
  monthFirst?: boolean;
  /** Phrases that are to stay in the title. */
  dismissed?: readonly string[];
}

const typedText = (words: readonly Word[], { start, end }: Phrase): string =>
  words
    .slice(start, end)
    .map(({ typed }) => typed)
    .join(' ');

/** Punctuation typed later does not bring a dismissed phrase back. */
const identity = (text: string): string => fold(text).replace(/[.,;:!?]+$/, '');

function understand(
  words: readonly Word[],
  { now, monthFirst = false, dismissed = [] }: QuickAddOptions,
): Phrase[] {
  const today = localDay(now);
  const unwanted = dismissed.map(identity);
  const wanted = supported(findPhrases(words, monthFirst)).filter(
    (phrase) => unwanted.length === 0 || !unwanted.includes(identity(typedText(words, phrase))),
  );
  const repeats = wanted.some(({ kind }) => kind === 'repeat');
  const believed = (phrase: Phrase): Phrase =>
    canBeDue(phrase.meaning, today) ? phrase : { ...phrase, kind: 'text' };
  const phrases = withoutRivals(repeats ? wanted : wanted.map(believed));
  const isRequest = phrases.some(({ kind }) => kind === 'kind');
  return phrases.filter(({ kind }) => kind !== 'link' || isRequest);
}

/** Reads one line, in Turkish or English or both. Every word ends up in the title or in a chip. */
export function interpretLine(line: string, options: QuickAddOptions): QuickAdd {
  if (line.length > LINE_LIMIT) {
    return { title: line.trim(), kind: 'reminder', startAt: localDay(options.now), chips: [] };
  }
  const words = splitWords(line.trim());
  const phrases = understand(words, options);
  const understood = phrases.filter(({ kind }) => kind !== 'text');

  const isTaken = (index: number): boolean =>
    understood.some(
      ({ start, end, meaning: { keeps } }) =>
        keeps !== 'all' && index >= (keeps === 'first' ? start + 1 : start) && index < end,
    );
  const chips = CHIP_KINDS.map((kind) => ({
    kind,
    phrases: understood
      .filter((phrase) => (phrase.kind === 'link' ? 'kind' : phrase.kind) === kind)
      .map((phrase) => typedText(words, phrase)),
  }));
  return {
    title: joinWords(words, isTaken),
    kind: understood.some(({ meaning }) => meaning.alarm) ? 'alarm' : 'reminder',
    ...scheduleOf(phrases, options.now),
    chips: chips.filter((chip) => chip.phrases.length > 0),
  };
}
