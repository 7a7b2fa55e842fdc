import { type ReactNode, useRef } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Grain } from '@/components/ui/Grain';
import { space } from '@/theme/tokens';

import { SWIPE_THRESHOLD, SwipeActionPanel, type SwipeRowProps, useSwipeStyles } from './SwipeAction';

export function SwipeRow({ leading, trailing, children }: SwipeRowProps): ReactNode {
  const styles = useSwipeStyles();
  const row = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={row}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      dragOffsetFromLeftEdge={space.lg}
      dragOffsetFromRightEdge={space.lg}
      overshootLeft={false}
      overshootRight={false}
      childrenContainerStyle={styles.cover}
      renderLeftActions={() => <SwipeActionPanel action={leading} />}
      renderRightActions={() => <SwipeActionPanel action={trailing} />}
      onSwipeableWillOpen={(direction) => {
        row.current?.close();
        (direction === SwipeDirection.RIGHT ? leading : trailing).run();
      }}
    >
      <Grain />
      {children}
    </ReanimatedSwipeable>
  );
}
