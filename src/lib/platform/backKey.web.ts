import type * as device from './backKey';

const listeners: (() => void)[] = [];

function onKeyUp({ key }: KeyboardEvent): void {
  if (key === 'Escape') listeners.at(-1)?.();
}

/** In a browser, Escape closes the top layer. */
export const interceptBackKey: typeof device.interceptBackKey = (listener) => {
  document.addEventListener('keyup', onKeyUp);
  listeners.push(listener);
  return () => void listeners.splice(listeners.indexOf(listener), 1);
};
