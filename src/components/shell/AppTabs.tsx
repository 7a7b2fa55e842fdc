import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Backdrop } from '@/components/ui/Backdrop';
import { useLayout } from '@/components/ui/layout';

import { TabNavigator } from './TabNavigator';

export function AppTabs(): ReactNode {
  return (
    <View style={useLayout().fill}>
      <Backdrop />
      <TabNavigator />
    </View>
  );
}
