import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Lets the system's own parts, such as pickers and the keyboard, follow the app's theme. */
export function applyAppearance(choice: 'light' | 'dark' | 'system'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}

export const paintWindow = (color: string): Promise<void> => setBackgroundColorAsync(color);
