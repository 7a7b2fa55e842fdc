import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { space } from '@/theme/tokens';

import { reportSwipe, type SwipeAreaProps } from './swipe';

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.lg, space.lg])
    .failOffsetY([-space.md, space.md])
    .onEnd(({ translationX, translationY }) => reportSwipe(translationX, translationY, onSwipe));
  return <GestureDetector gesture={pan}>{children}</GestureDetector>;
}
