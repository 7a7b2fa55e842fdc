import { type ReactNode, useRef } from 'react';

import { reportSwipe, type SwipeAreaProps } from './swipe';

/** Pointer events do the job, and keep Gesture Handler out of the web bundle. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const start = useRef({ x: 0, y: 0 });
  return (
    <div
      style={{ touchAction: 'pan-y', userSelect: 'none' }}
      onPointerDownCapture={({ clientX, clientY }) => (start.current = { x: clientX, y: clientY })}
      onPointerUpCapture={({ clientX, clientY }) =>
        reportSwipe(clientX - start.current.x, clientY - start.current.y, onSwipe)
      }
    >
      {children}
    </div>
  );
}
