import { ascending } from '@/lib/order';

import { characterEdge, ELLIPSIS, shorten } from './cut';
import { fold } from './fold';

/** The folded words of what was typed. They are only ever compared as text, never as patterns. */
export type Words = readonly string[];

interface Segment {
  text: string;
  isMatch: boolean;
}

const SNIPPET_LEAD = 24;
const SNIPPET_LENGTH = 110;
const STRIDES = [1024, 32, 1];

export const wordsOf = (query: string): Words => [...new Set(fold(query).split(/\s+/))].filter(Boolean);

export function hasEveryWord(folded: string, words: Words): boolean {
  for (let i = 0; i < words.length; i++) if (!folded.includes(words[i] as string)) return false;
  return true;
}

/** Where an index of `fold(text)` lies in the text. Folding changes lengths, so it is walked in strides. */
function unfoldedIndex(text: string, foldedIndex: number): number {
  let index = 0;
  let remaining = foldedIndex;
  for (const stride of STRIDES) {
    while (index < text.length) {
      const { length } = fold(text.slice(index, index + stride));
      if (length > remaining) break;
      remaining -= length;
      index += stride;
    }
  }
  return Math.min(index, text.length);
}

function matchedRanges(text: string, words: Words): [start: number, end: number][] {
  const folded = fold(text);
  const isAligned = folded === text.toLowerCase() && folded.length === text.length;
  const edge = (at: number, direction: -1 | 1): number =>
    characterEdge(text, isAligned ? at : unfoldedIndex(text, at), direction);
  const ranges: [number, number][] = [];
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      ranges.push([edge(at, -1), edge(at + word.length, 1)]);
    }
  }
  return ranges.sort(ascending(([start]) => start));
}

/** A short text, in stretches that match and stretches that do not. */
export function highlight(text: string, words: Words): Segment[] {
  const segments: Segment[] = [];
  let position = 0;
  const extendTo = (end: number, isMatch: boolean): void => {
    if (end <= position) return;
    segments.push({ text: text.slice(position, end), isMatch });
    position = end;
  };
  for (const [start, end] of matchedRanges(text, words)) {
    extendTo(start, false);
    extendTo(end, true);
  }
  extendTo(text.length, false);
  return segments;
}

/** One short line of the text, beginning just before the earliest of the words. */
export function snippet(text: string, words: Words = []): string {
  const folded = words.length > 0 ? fold(text) : '';
  const found = words.map((word) => folded.indexOf(word)).filter((at) => at >= 0);
  const match = found.length > 0 ? unfoldedIndex(text, Math.min(...found)) : 0;

  let start = 0;
  if (match > SNIPPET_LEAD) {
    const wordGap = text.slice(match - SNIPPET_LEAD, match).search(/\s/);
    start = characterEdge(text, match - SNIPPET_LEAD + wordGap + 1, -1);
  }
  const line = shorten(text.slice(start).trimStart(), SNIPPET_LENGTH)
    .trimEnd()
    .replace(/\s*\n\s*/g, ' · ');
  return start > 0 ? ELLIPSIS + line : line;
}
