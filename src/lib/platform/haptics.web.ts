import type * as device from './haptics';

export const confirmByTouch: typeof device.confirmByTouch = async () => {
  navigator.vibrate?.(10);
};
