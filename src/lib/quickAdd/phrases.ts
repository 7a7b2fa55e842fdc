import { dayNumberOf } from '@/lib/dates/days';

import { buildChart } from './chart';
import { english } from './english';
import { compileGrammar, type Grammar } from './grammar';
import { type Meaning, PHRASE_KINDS, type PhraseKind } from './meaning';
import { tokenize } from './tokens';
import { turkish } from './turkish';
import type { Word } from './words';

/** The words from `start` up to `end`, read in one language. */
export interface Phrase {
  kind: PhraseKind;
  start: number;
  end: number;
  meaning: Meaning;
  /** Whether its clause ends with it. */
  closes: boolean;
}

const KINDS = new Map(PHRASE_KINDS.map((kind) => [`<${kind}>`, kind]));
const LEAP_YEAR = 2000;

let grammars: Grammar[] | undefined;

function isPossible(kind: PhraseKind, meaning: Meaning): boolean {
  const { hour = 0, minute = 0, minutesTo = 0, date = 1, month = 1, year = LEAP_YEAR, count = 1 } = meaning;
  const { last } = meaning;
  const longestStep = meaning.unit === 'day' ? 999 : 99;
  return (
    (hour < 24 || (hour === 24 && minute === 0)) &&
    Math.max(minute, minutesTo) < 60 &&
    Math.min(date, month) >= 1 &&
    month <= 12 &&
    (meaning.monthWeek ?? 1) <= 4 &&
    meaning.monthWeek !== 0 &&
    dayNumberOf(year, month, date) < dayNumberOf(year, month + 1, 1) &&
    (!last || (isPossible(kind, { month, ...last }) && (!!last.month || (last.date ?? 0) > date))) &&
    count <= longestStep &&
    (count > 0 || kind !== 'repeat')
  );
}

function readIn(grammar: Grammar, words: readonly Word[], monthFirst: boolean): Phrase[] {
  const tokens = tokenize(words, grammar);
  const phrases: Phrase[] = [];
  buildChart(tokens, grammar, monthFirst).forEach((matches, at) => {
    const start = tokens[at]?.word ?? 0;
    if (tokens[at - 1]?.word === start) return;
    for (const { symbol, end: next, meaning } of matches) {
      const kind = KINDS.get(symbol);
      const end = tokens[next]?.word ?? words.length;
      if (!kind || tokens[next - 1]?.word === end || !isPossible(kind, meaning)) continue;
      const following = tokens[next]?.text;
      const closes =
        following === undefined || grammar.joiners.has(following) || !!words[end - 1]?.endsClause;
      phrases.push({ kind, start, end, meaning, closes });
    }
  });
  return phrases;
}

/** First the leftmost, then the longest, then the surest. */
const byPreference = (a: Phrase, b: Phrase): number =>
  a.start - b.start ||
  b.end - a.end ||
  Number(!!a.meaning.needs) - Number(!!b.meaning.needs) ||
  PHRASE_KINDS.indexOf(a.kind) - PHRASE_KINDS.indexOf(b.kind);

/** The line's phrases in either language, in order and without overlap. */
export function findPhrases(words: readonly Word[], monthFirst: boolean): Phrase[] {
  // Built at the first letter typed, and not at launch.
  grammars ??= [english, turkish].map(compileGrammar);
  const read = grammars.flatMap((grammar) => readIn(grammar, words, monthFirst)).sort(byPreference);
  const sure = read.filter(({ kind, meaning }) => kind !== 'text' && !meaning.needs);
  const all = read.filter(
    ({ meaning, closes, end }) => !meaning.final || closes || sure.some(({ start }) => start === end),
  );
  const texts = all.filter(({ kind, meaning }) => kind === 'text' && !meaning.yields);

  // "At 5" is no time when "5 kg" runs on past it.
  const isOverrun = ({ kind, start, end, meaning }: Phrase): boolean => {
    if (kind === 'repeat' || (kind === 'text' && !meaning.yields) || words[end - 1]?.endsClause) return false;
    const rivals = meaning.yields ? sure : texts;
    return rivals.some((rival) => rival.start > start && rival.start < end && rival.end > end);
  };

  const chosen: Phrase[] = [];
  for (const phrase of all) {
    if (phrase.start >= (chosen.at(-1)?.end ?? 0) && !isOverrun(phrase)) chosen.push(phrase);
  }
  return chosen;
}
