import { useLayoutEffect, useState } from 'react';
import { Platform, type TextInput } from 'react-native';

import { type Block, blocksOf } from '@/data/modules/notes/checklist';
import {
  appendItem,
  type Edit,
  eraseBefore,
  locate,
  toggleChecklist,
  toggleTick,
  typeInto,
} from '@/data/modules/notes/edits';
import { currentDraft, writeNote } from '@/data/modules/notes/writing';
import { placeCaret } from '@/lib/platform/caret';

interface Range {
  start: number;
  end: number;
}

/** Android keyboards may report a Backspace after it has already deleted a letter. */
const LATE_BACKSPACE_MS = Platform.OS === 'android' ? 50 : 0;

/** Makes the inputs of a note's blocks behave as one text. It reads the latest draft, as keys can outrun renders. */
export class BodyEditor {
  private readonly inputs = new Map<number, TextInput>();
  private readonly selections = new Map<number, Range>();
  /** The block that had the focus last. */
  private active?: number;
  private changedAt = 0;

  constructor(
    private readonly id: string,
    /** Places the caret once the blocks have been drawn anew. */
    private readonly requestCaret: (request: { caret: number }) => void,
  ) {}

  attach(index: number, input: TextInput | null): void {
    if (input) this.inputs.set(index, input);
    else this.inputs.delete(index);
  }

  noteFocus(index: number | undefined): void {
    this.active = index;
  }

  noteSelection(index: number, selection: Range): void {
    this.selections.set(index, selection);
  }

  /** The focused input, and its text before and after the caret. */
  caret(): { input: TextInput; before: string; after: string } | undefined {
    const input = this.inputs.get(this.active ?? -1);
    const block = this.blockAt(this.active ?? -1);
    if (!input?.isFocused() || !block) return undefined;
    return {
      input,
      before: block.text.slice(0, block.selection.end),
      after: block.text.slice(block.selection.end),
    };
  }

  moveTo(caret: number): void {
    const { index, offset } = locate(blocksOf(this.body()), caret);
    const input = this.inputs.get(index);
    if (!input) return;
    placeCaret(input, offset);
    this.noteSelection(index, { start: offset, end: offset });
  }

  moveToEnd(): void {
    this.moveTo(this.body().length);
  }

  type(index: number, text: string): void {
    this.changedAt = Date.now();
    this.edit(index, (body, block) => typeInto(body, block, text));
  }

  breakLine(index: number): void {
    this.edit(index, (body, block) => {
      const { text, selection } = block;
      return typeInto(body, block, `${text.slice(0, selection.start)}\n${text.slice(selection.end)}`);
    });
  }

  tick(index: number): void {
    this.edit(index, toggleTick);
  }

  toggleChecklist(): void {
    const block = this.blockAt(this.active ?? -1);
    if (!block) return this.apply(appendItem(this.body()));
    const { start, selection } = block;
    this.apply(toggleChecklist(this.body(), start + selection.start, start + selection.end));
  }

  /** Handles the keys that cross from one block to another, and says whether this was one. */
  pressKey(index: number, key: string): boolean {
    const block = key.length > 1 ? this.blockAt(index) : undefined;
    if (!block) return false;
    const { start, marker, text, selection } = block;
    const isAtStart = selection.end === 0;
    const isAtEnd = selection.start === text.length;

    if (key === 'Backspace' && isAtStart && start > 0 && Date.now() - this.changedAt >= LATE_BACKSPACE_MS) {
      this.edit(index, eraseBefore);
    } else if ((key === 'ArrowUp' || key === 'ArrowLeft') && isAtStart && index > 0) {
      this.moveTo(start - marker.length - 1);
    } else if ((key === 'ArrowDown' || key === 'ArrowRight') && isAtEnd) {
      this.moveTo(start + text.length + 1);
    } else return false;
    return true;
  }

  private body(): string {
    return currentDraft(this.id).body;
  }

  private blockAt(index: number): (Block & { selection: Range }) | undefined {
    const block = blocksOf(this.body())[index];
    if (!block) return undefined;
    const { length } = block.text;
    const { start = length, end = length } = this.selections.get(index) ?? {};
    return {
      ...block,
      selection: { start: Math.min(start, end, length), end: Math.min(Math.max(start, end), length) },
    };
  }

  private edit(index: number, change: (body: string, block: Block & { selection: Range }) => Edit): void {
    const block = this.blockAt(index);
    if (block) this.apply(change(this.body(), block));
  }

  private apply({ body, caret }: Edit): void {
    writeNote(this.id, { body });
    if (caret !== undefined) this.requestCaret({ caret });
  }
}

export function useBodyEditor(id: string): BodyEditor {
  const [request, setRequest] = useState<{ caret: number }>();
  const [editor] = useState(() => new BodyEditor(id, setRequest));
  useLayoutEffect(() => request && editor.moveTo(request.caret), [editor, request]);
  return editor;
}
