import type * as device from './unload';

export const warnBeforeUnload: typeof device.warnBeforeUnload = () => {
  const warn = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
};
