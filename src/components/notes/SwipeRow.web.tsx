import { type CSSProperties, type PointerEvent, type ReactNode, useRef, useState } from 'react';

import { space } from '@/theme/tokens';

import { ACTION_WIDTH, SWIPE_THRESHOLD, SwipeActionPanel, type SwipeRowProps } from './SwipeAction';

const frame: CSSProperties = { position: 'relative', touchAction: 'pan-y', userSelect: 'none' };
const beside: CSSProperties = { position: 'absolute', top: 0, bottom: 0, display: 'flex' };

/** Pointer events are enough here, and keep Gesture Handler and Reanimated out of the web bundle. */
export function SwipeRow({ leading, trailing, children }: SwipeRowProps): ReactNode {
  const startX = useRef<number>(undefined);
  const [offset, setOffset] = useState(0);
  const action = offset > 0 ? leading : trailing;

  const follow = (event: PointerEvent): void => {
    if (startX.current === undefined || event.buttons === 0) return;
    const distance = event.clientX - startX.current;
    if (offset === 0 && Math.abs(distance) < space.md) return;
    // Capturing also keeps the release from counting as a click on the row.
    event.currentTarget.setPointerCapture(event.pointerId);
    setOffset(Math.max(-ACTION_WIDTH, Math.min(distance, ACTION_WIDTH)));
  };
  const settle = (): void => {
    startX.current = undefined;
    setOffset(0);
  };
  const release = (): void => {
    settle();
    if (Math.abs(offset) >= SWIPE_THRESHOLD) action.run();
  };

  return (
    <div
      style={{ ...frame, left: offset }}
      onPointerDown={(event) => (startX.current = event.clientX)}
      onPointerMove={follow}
      onPointerUp={release}
      onPointerCancel={settle}
    >
      {offset !== 0 && (
        <div style={{ ...beside, [offset > 0 ? 'right' : 'left']: '100%' }}>
          <SwipeActionPanel action={action} />
        </div>
      )}
      {children}
    </div>
  );
}
