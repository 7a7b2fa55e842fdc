import { changedStretch } from '@/lib/changes';

import { type Block, isTicked, markerOf, OPEN_MARKER, withoutMarkers, withTick } from './checklist';
import type { NoteText } from './text';

// What each key and button does to a note's body.

export interface Edit {
  body: string;
  /** Where in the body the caret belongs, when the input's own caret is no longer right. */
  caret?: number;
}

export const withPlainLineEnds = (text: string): string => text.replace(/\r\n?/g, '\n');

const endOf = ({ start, text }: Block): number => start + text.length;

/** Replaces the block and its marker, and puts the caret `tail` characters before the end of the new lines. */
function replaceBlock(body: string, block: Block, lines: string, tail?: number): Edit {
  const head = body.slice(0, block.start - block.marker.length) + lines;
  return {
    body: head + body.slice(endOf(block)),
    caret: tail === undefined ? undefined : head.length - tail,
  };
}

/** How much of the text follows what was just typed or pasted. */
function tailAfterChange(before: string, after: string): number {
  const { index, added } = changedStretch(before.split(''), after.split(''));
  return after.length - index - added.length;
}

function typeIntoItem(body: string, item: Block, text: string): Edit {
  const marker = item.marker.endsWith(' ') ? item.marker : `${item.marker} `;
  const open = withTick(marker, false);
  if (item.text.trim() === '' && text.includes('\n') && text.trim() === '')
    return replaceBlock(body, item, '', 0);
  // Enter before the first letter: the tick stays with its text.
  if (text === `\n${item.text}`)
    return replaceBlock(body, item, `${open}\n${marker}${item.text}`, item.text.length);
  // The space that ends a marker typed by hand.
  if (marker !== item.marker && text === ' ') return replaceBlock(body, item, marker, 0);

  const lines = text.split('\n');
  const items = lines
    .filter((line, index) => line.trim() !== '' || index === 0 || index === lines.length - 1)
    .map((line, index) => (markerOf(line) ? line : (index === 0 ? marker : open) + line))
    .join('\n');
  return replaceBlock(
    body,
    item,
    items,
    items === marker + text ? undefined : tailAfterChange(item.text, text),
  );
}

/** The block's input now holds `typed`. In an item, a new line continues the list, or ends it if the item is empty. */
export function typeInto(body: string, block: Block, typed: string): Edit {
  const text = withPlainLineEnds(typed);
  if (block.marker) return typeIntoItem(body, block, text);
  const gainedItems = withoutMarkers(text) !== text;
  return replaceBlock(body, block, text, gainedItems ? tailAfterChange(block.text, text) : undefined);
}

/** Of several lines pasted into the title, the first stays there and the others lead the body. */
export function typeIntoTitle(body: string, typed: string): NoteText {
  const [title = '', ...others] = withPlainLineEnds(typed).split('\n');
  const lead = others.join('\n').trim();
  return { title, body: lead && body ? `${lead}\n${body}` : lead || body };
}

/** Backspace before the block's first letter: an item becomes plain text, and plain text joins the line above. */
export function eraseBefore(body: string, block: Block): Edit {
  if (block.marker) return replaceBlock(body, block, block.text, block.text.length);
  if (block.start === 0) return { body };
  const above = body.slice(0, block.start - 1);
  const gap = markerOf(above.slice(above.lastIndexOf('\n') + 1)).endsWith(']') ? ' ' : '';
  return { body: above + gap + body.slice(block.start), caret: above.length + gap.length };
}

export function toggleTick(body: string, item: Block): Edit {
  return replaceBlock(body, item, withTick(item.marker, !isTicked(item.marker)) + item.text);
}

/** Turns the lines from `from` to `to` into items, or back into plain text if all of them are items. */
export function toggleChecklist(body: string, from: number, to: number): Edit {
  const start = body.slice(0, from).lastIndexOf('\n') + 1;
  const end = `${body}\n`.indexOf('\n', to);
  const lines = body.slice(start, end).split('\n');
  const toItem = (line: string): string =>
    markerOf(line) || (lines.length > 1 && line.trim() === '') ? line : OPEN_MARKER + line;
  const text = lines.every(markerOf) ? withoutMarkers(lines.join('\n')) : lines.map(toItem).join('\n');
  return replaceBlock(body, { marker: '', text: lines.join('\n'), start }, text, end - to);
}

export function appendItem(body: string): Edit {
  const longer = body + (body === '' || body.endsWith('\n') ? '' : '\n') + OPEN_MARKER;
  return { body: longer, caret: longer.length };
}

/** The block that holds a position of the body, and the position within its text. */
export function locate(blocks: readonly Block[], caret: number): { index: number; offset: number } {
  const index = blocks.findIndex((block) => caret <= endOf(block));
  return { index, offset: Math.max(0, caret - (blocks[index]?.start ?? 0)) };
}
