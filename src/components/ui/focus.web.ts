import { useEffect, useRef } from 'react';

import type * as device from './focus';

export const takeFocus: typeof device.takeFocus = (layer) => {
  // A field inside may have taken it already.
  if (!(layer instanceof HTMLElement) || layer.contains(document.activeElement)) return;
  layer.tabIndex = -1;
  layer.style.outline = 'none';
  layer.focus({ preventScroll: true });
};

export const useFocusReturn: typeof device.useFocusReturn = (covered) => {
  const lastFocused = useRef<HTMLElement>(undefined);
  useEffect(() => {
    if (!covered && document.activeElement === document.body)
      lastFocused.current?.focus({ preventScroll: true });
  }, [covered]);
  return ({ target }) => {
    if (target instanceof HTMLElement) lastFocused.current = target;
  };
};
