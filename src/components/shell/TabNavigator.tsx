import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar, TABS } from './TabBar';

export function TabNavigator(): ReactNode {
  return (
    <Tabs
      tabBar={({ state, navigation }) => (
        <TabBar selected={state.routes[state.index]?.name} onSelect={navigation.navigate} />
      )}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        sceneStyle: { backgroundColor: 'transparent' },
      }}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
