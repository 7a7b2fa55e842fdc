import { ascending } from '@/lib/order';

import { isPlainWeekday, isWait, type Meaning, type Need } from './meaning';
import type { Phrase } from './phrases';

// Which phrases to believe. "sat" is a day in "sat 3pm", and a word in "study for SAT".

const saysWhen = ({ kind }: Phrase): boolean => kind !== 'text' && kind !== 'link';

const saysTime = ({ kind, meaning }: Phrase): boolean =>
  kind !== 'text' && ((meaning.hour ?? meaning.part) !== undefined || isWait(meaning));

/** A neighbour of the same kind is a rival, unless it says another thing: "morning", then "7". */
function canSupport(other: Phrase, phrase: Phrase): boolean {
  return saysWhen(other) && !claimsOf(other).some((claim) => claimsOf(phrase).includes(claim));
}

const follows = (phrase: Phrase, all: Phrase[]): boolean =>
  all.some((other) => other.end === phrase.start && canSupport(other, phrase));

const precedes = (phrase: Phrase, all: Phrase[]): boolean =>
  all.some((other) => other.start === phrase.end && canSupport(other, phrase));

function goesByWeekday({ unit, count = 1, weekdays, monthWeek }: Meaning): boolean {
  return weekdays ? !monthWeek : unit === 'day' && count === 1;
}

const NEEDS: Record<Need, (phrase: Phrase, all: Phrase[]) => boolean> = {
  after: follows,
  beside: (phrase, all) => follows(phrase, all) || precedes(phrase, all),
  closing: (phrase, all) => phrase.closes || precedes(phrase, all),
  enclosed: (phrase, all) => follows(phrase, all) && NEEDS.closing(phrase, all),
  outer: (phrase, all) => phrase.start === 0 || phrase.closes || NEEDS.beside(phrase, all),
  timed: (phrase, all) =>
    NEEDS.beside(phrase, all) ||
    (phrase.start === 0 && phrase.closes) ||
    ((phrase.start === 0 || phrase.closes) && all.some(saysTime)),
  repeating: (_, all) => all.some(({ kind }) => kind === 'repeat'),
  daily: (_, all) => all.some(({ kind, meaning }) => kind === 'repeat' && goesByWeekday(meaning)),
  opening: (phrase) => phrase.start === 0,
  linked: (_, all) => all.some(({ kind }) => kind === 'link'),
  addressed: (phrase, all) => NEEDS.linked(phrase, all) || NEEDS.beside(phrase, all),
  /** Only a request and its phrases stand before it: "remind me at 5 to". */
  requested(phrase, all) {
    const before = all.filter((other) => other.end <= phrase.start && saysWhen(other));
    const covered = before.reduce((count, { start, end }) => count + end - start, 0);
    return covered === phrase.start && before.some(({ kind }) => kind === 'kind');
  },
};

/** What a phrase decides. No two phrases decide the same thing. */
function claimsOf({ kind, meaning }: Phrase): string[] {
  const { unit, count = 1, weekdays, hour, part, starts } = meaning;
  if (isWait(meaning)) return ['date', 'hour', 'part'];
  const claims = [hour !== undefined && 'hour', part && 'part', (kind === 'date' || kind === 'end') && kind];
  if (kind === 'date' && isPlainWeekday(meaning) && !starts) claims.push('weekdays');
  if (kind === 'repeat') {
    const allowsWeekdays = unit === undefined || unit === 'week' || (unit === 'day' && count === 1);
    claims.push(unit && 'step', (weekdays || !allowsWeekdays) && 'weekdays');
  }
  return claims.filter((claim) => typeof claim === 'string');
}

/** Drops the doubtful phrases that lack their company, and then those that leaned on them. */
export function supported(phrases: Phrase[]): Phrase[] {
  const kept = phrases.filter((phrase) => NEEDS[phrase.meaning.needs as Need]?.(phrase, phrases) ?? true);
  return kept.length < phrases.length ? supported(kept) : kept;
}

/** An end belongs to a repeat. Without one, "cumaya kadar" is a day, and "for 10 days" is text. */
function withEndsSettled(phrases: Phrase[]): Phrase[] {
  const repeats = phrases.some(({ kind }) => kind === 'repeat');
  return phrases.map((phrase) => {
    if (phrase.kind !== 'end') return phrase;
    // "Sale ends Friday" keeps its verb, and "every day ends Friday" does not.
    if (repeats) return { ...phrase, meaning: { ...phrase.meaning, keeps: undefined } };
    return { ...phrase, kind: phrase.meaning.deadline ? 'date' : 'text' };
  });
}

/** In "before Friday 5pm" the day stays in the title. Its time must stay too, or it would be today's. */
function withoutStrandedTimes(phrases: Phrase[]): Phrase[] {
  if (phrases.some(({ kind }) => kind === 'date' || kind === 'repeat')) return phrases;
  const kept: Phrase[] = [];
  let strandedAt: number | undefined;
  for (const phrase of phrases) {
    const { weekdays, date } = phrase.meaning;
    if (phrase.kind === 'time' && phrase.start === strandedAt) strandedAt = phrase.end;
    else kept.push(phrase);
    if (phrase.kind === 'text' && (weekdays ?? date)) strandedAt = phrase.end;
  }
  return kept;
}

/** Lower wins. "Run it in 30 minutes tomorrow" is due tomorrow. */
function rank({ kind, meaning }: Phrase): number {
  if (meaning.needs) return 4;
  if (isWait(meaning)) return 3;
  if (kind !== 'date') return 0;
  return isPlainWeekday(meaning) ? 2 : 1;
}

/** Of two phrases that decide the same thing, the surer one wins, or else the first. */
export function withoutRivals(phrases: Phrase[]): Phrase[] {
  const settled = withoutStrandedTimes(withEndsSettled(phrases));
  const claimed = new Set<string>();
  const losers = new Set<Phrase>();
  for (const phrase of [...settled].sort(ascending(rank))) {
    const claims = phrase.kind === 'text' ? [] : claimsOf(phrase);
    if (claims.some((claim) => claimed.has(claim))) losers.add(phrase);
    else claims.forEach((claim) => claimed.add(claim));
  }
  return settled.filter((phrase) => !losers.has(phrase));
}
