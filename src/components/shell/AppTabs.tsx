import { useNavigationState } from 'expo-router/react-navigation';
import { Tabs } from 'expo-router/js-tabs';
import { Activity, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Backdrop } from '@/components/ui/Backdrop';
import { useLayout } from '@/components/ui/layout';

import { TabBar, TABS } from './TabBar';

/** Phones freeze a tab that is out of sight. In a browser, Activity does the same. */
function BrowserScene({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.name === name);
  return <Activity mode={isSelected ? 'visible' : 'hidden'}>{children}</Activity>;
}

export function AppTabs(): ReactNode {
  return (
    <View style={useLayout().fill}>
      <Backdrop />
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ route, children }) =>
          Platform.OS === 'web' ? <BrowserScene name={route.name}>{children}</BrowserScene> : children
        }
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
    </View>
  );
}
