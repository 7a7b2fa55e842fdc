import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme/tokens';

const isIos = Platform.OS === 'ios';
let keyboardHeight = 0;

function subscribe(listener: () => void): () => void {
  const report = (height: number): void => {
    keyboardHeight = height;
    listener();
  };
  const subscriptions = [
    Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
      report(event.endCoordinates.height),
    ),
    Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () => report(0)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** How much of the window the keyboard covers. Android leaves its navigation bar out of the height. */
export function useKeyboardCover(): number {
  const height = useSyncExternalStore(subscribe, () => keyboardHeight);
  const { bottom } = useSafeAreaInsets();
  return height > 0 && !isIos ? height + bottom : height;
}

/** The margin that keeps a bottom control clear of the home bar or the keyboard. */
export function useBottomMargin(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardCover() > 0 ? space.sm : Math.max(bottom, space.md);
}
