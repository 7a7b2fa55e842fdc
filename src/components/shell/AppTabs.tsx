import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sunlight } from '@/components/ui/Sunlight';
import { useLayout } from '@/components/ui/layout';

import { TabNavigator } from './TabNavigator';

export function AppTabs(): ReactNode {
  return (
    <View style={useLayout().fill}>
      <Sunlight />
      <TabNavigator />
    </View>
  );
}
