import type { ReactNode } from 'react';
import { View } from 'react-native';

import { closeDialog } from '@/components/ui/dialogs';
import { useLayout } from '@/components/ui/layout';
import { SERIF } from '@/theme/tokens';
import serif from '@expo-google-fonts/cormorant-garamond/700Bold/CormorantGaramond_700Bold.ttf';

document.fonts.add(new FontFace(SERIF, `url("${serif}")`, { display: 'swap' }));

// react-native-web lets Space press buttons only.
document.addEventListener('keydown', (event) => {
  const { key, repeat, target } = event;
  const controls = '[role=checkbox], [role=switch], [role=radio], [role=tab]';
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(controls)) return;
  event.preventDefault();
  if (!repeat) target.click();
});

// A question must not outlast the screen that asked it.
window.addEventListener('popstate', () => closeDialog());

/** A browser swaps the font in when it arrives, and makes room for its own keyboard. */
export function Window({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="main" style={useLayout().fill}>
      {children}
    </View>
  );
}
