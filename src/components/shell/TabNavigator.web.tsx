import { Navigator, TabRouter } from 'expo-router';
import { Activity, type ReactNode, useState } from 'react';

import { TabBar } from './TabBar';

/** A tab mounts at its first visit, and then rests while it is out of sight. */
function Tab({ isSelected, children }: { isSelected: boolean; children: ReactNode }): ReactNode {
  const [wasVisited, setWasVisited] = useState(false);
  if (isSelected && !wasVisited) setWasVisited(true);
  return wasVisited && <Activity mode={isSelected ? 'visible' : 'hidden'}>{children}</Activity>;
}

function Tabs(): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <Tab key={key} isSelected={index === state.index}>
          {descriptors[key]?.render()}
        </Tab>
      ))}
      <TabBar selected={state.routes[state.index]?.name} onSelect={navigation.navigate} />
    </NavigationContent>
  );
}

/** Lighter to launch than the router's own tabs. */
export function TabNavigator(): ReactNode {
  return (
    <Navigator router={TabRouter} initialRouteName="index">
      <Tabs />
    </Navigator>
  );
}
