import { loadAsync } from 'expo-font';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/components/ui/layout';
import { reportFailure } from '@/data/services/notices';

import { fonts } from './fonts';

/** A browser swaps the font in when it arrives, and makes room for its own keyboard. */
export function Window({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => void loadAsync(fonts).catch(reportFailure), []);
  return (
    <View role="main" style={useLayout().fill}>
      {children}
    </View>
  );
}
