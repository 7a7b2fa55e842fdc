import type { ReactElement } from 'react';

export interface SwipeAreaProps {
  /** 1 for a swipe to the left, which turns forward; -1 for one to the right. */
  onSwipe(step: number): void;
  children: ReactElement;
}

const SWIPE_DISTANCE = 50;

export function reportSwipe(across: number, down: number, onSwipe: SwipeAreaProps['onSwipe']): void {
  if (Math.abs(across) > Math.max(SWIPE_DISTANCE, Math.abs(down))) onSwipe(-Math.sign(across));
}
