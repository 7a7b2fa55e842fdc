import type { Weekday } from '@/lib/dates/days';

export type Unit = 'day' | 'week' | 'month' | 'year';

export type DayPart = 'morning' | 'noon' | 'afternoon' | 'lateAfternoon' | 'evening' | 'night' | 'midnight';

/** The company that a doubtful phrase must keep to be believed. See `support.ts`. */
export type Need =
  | 'after'
  | 'beside'
  | 'closing'
  | 'enclosed'
  | 'outer'
  | 'timed'
  | 'repeating'
  | 'requested'
  | 'linked'
  | 'addressed'
  | 'opening'
  | 'daily';

/** What some words say, in no language and apart from today's date. */
export interface Meaning {
  /** A number that has no role yet. */
  value?: number;

  /** In a date, how far ahead. In a repeat, the step. */
  count?: number;
  unit?: Unit;
  weekdays?: Weekday[];
  /** The last of a range of weekdays. */
  through?: Weekday;
  except?: Weekday[];
  monthWeek?: number;
  date?: number;
  /** The last day of the month, whatever its length. */
  monthEnd?: boolean;
  month?: number;
  year?: number;
  /** Where a range of dates ends. */
  last?: Meaning;
  /** "A week on Friday". */
  weeksLater?: number;
  /** A day on which a repeat begins, and not one on which it falls. */
  starts?: boolean;
  afterDone?: boolean;
  /** An end that counts from the first day: "for 10 days". */
  lasting?: boolean;
  /** An end after this many occurrences. */
  times?: number;
  /** With nothing to repeat, this end is the day on which it is due. */
  deadline?: boolean;

  hours?: number;
  minutes?: number;
  hour?: number;
  minute?: number;
  minutesTo?: number;
  /** `given` is an hour that needs no such word, like 07:00. */
  half?: 'am' | 'pm' | 'given';
  part?: DayPart;
  /** A word of the title, like "dinner", that tells which half of the day an hour is in. */
  hint?: DayPart;

  alarm?: boolean;
  needs?: Need;
  /** Gives way to a phrase that runs on past it: "room 5", but "clean room 5 pm". */
  yields?: boolean;
  /** Not read so at all when more of the title follows: "Friday week", but "Friday week review". */
  final?: boolean;
  /** Words that are understood, and yet belong in the title. */
  keeps?: 'first' | 'all';
}

/**
 * Patterns, and what each adds to the meaning of its parts. A pattern is a row of elements:
 * `word`, `-suffix`, `<rule>`, `<rule:field>` to put that rule's value into a field,
 * `this|that` for a choice, and a closing `?` for an element that may be missing.
 */
export type Rule = Record<string, Meaning>;

/** The rules that every language words. `text` is what only looks like the others, and stays in the title. */
export const PHRASE_KINDS = ['text', 'kind', 'link', 'repeat', 'end', 'date', 'time'] as const;

export type PhraseKind = (typeof PHRASE_KINDS)[number];

export interface Vocabulary {
  rules: Record<PhraseKind, Rule> & Record<string, Rule>;
  /** Each suffix by the name that patterns use, with its spellings. */
  suffixes?: Record<string, string>;
  /** Rules for words known by their shape, tried on the folded word. */
  shapes?: Record<string, RegExp>;
  /** Other words that would become ours without their accents, tried on the word as typed. */
  falseFriends?: RegExp;
  /** Words that begin a new clause, so that the word before them describes nothing. */
  joiners?: string;
}

/** A rule of patterns that add no meaning of their own. */
export const anyOf = (...patterns: string[]): Rule => Object.fromEntries(patterns.map((text) => [text, {}]));

/** A rule whose words have the values `first`, `first + step` and so on. */
export function counted(names: string, first: number = 1, step: number = 1): Rule {
  return Object.fromEntries(names.split(' ').map((name, i) => [name, { value: first + i * step }]));
}

export const weekday = (day: Weekday, needs?: Need): Meaning => ({ value: day, weekdays: [day], needs });

export const WORKDAYS: Weekday[] = [1, 2, 3, 4, 5];
export const WEEKEND: Weekday[] = [6, 7];

/** "In 20 minutes". */
export const isWait = ({ hours, minutes }: Meaning): boolean => (hours ?? minutes) !== undefined;

/** "Friday", with no word on which one. */
export function isPlainWeekday({ weekdays, unit, monthWeek, date }: Meaning): boolean {
  return weekdays?.length === 1 && (unit ?? monthWeek ?? date) === undefined;
}
