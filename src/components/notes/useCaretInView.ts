import { type RefObject, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { size, typography } from '@/theme/tokens';

import type { BodyEditor } from './useBodyEditor';

const LETTER_WIDTH = typography.input.fontSize / 2;

/** No platform tells where the caret is drawn, so the wrapped lines before and after it are estimated. */
function shareAboveCaret(before: string, after: string, width: number): number {
  const linesIn = (text: string): number =>
    text.split('\n').reduce((sum, line) => sum + Math.floor((line.length * LETTER_WIDTH) / width) + 1, 0);
  return linesIn(before) / (linesIn(before) + linesIn(after) - 1);
}

/** Props for the scroll view, which keep the caret in sight as the keyboard rises and as the note grows. */
export function useCaretInView(
  editor: BodyEditor,
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): ScrollViewProps {
  const view = useRef({ top: 0, height: 0 });

  const reveal = (): void => {
    const caret = editor.caret();
    if (!caret || !content.current) return;
    caret.input.measureLayout(content.current, (_, top, width, height) => {
      const bottom = top + height * shareAboveCaret(caret.before, caret.after, width);
      const y = bottom + size.target - view.current.height;
      if (y > view.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  };

  return {
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => {
      view.current.top = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      view.current.height = nativeEvent.layout.height;
      reveal();
    },
    // Within a long text the input follows its own caret, and does so exactly.
    onContentSizeChange: () => editor.caret()?.after === '' && reveal(),
  };
}
