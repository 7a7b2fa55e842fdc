import type * as device from './appearance';

export const applyAppearance: typeof device.applyAppearance = (choice) => {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
};

export const paintWindow: typeof device.paintWindow = async (color) => {
  document.body.style.backgroundColor = color;
};
