import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/components/ui/layout';
import { SERIF } from '@/theme/tokens';
import serif from '@expo-google-fonts/cormorant-garamond/700Bold/CormorantGaramond_700Bold.ttf';

document.fonts.add(new FontFace(SERIF, `url("${serif}")`, { display: 'swap' }));

/** A browser swaps the font in when it arrives, and makes room for its own keyboard. */
export function Window({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="main" style={useLayout().fill}>
      {children}
    </View>
  );
}
