import { Navigator } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { isSheet, Scene } from './Scene';

function Screens(): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = Navigator.useContext();
  // When storage loads late, history has noted the first page without its keys, and Back would remount it.
  // A change of nothing makes history note it again.
  useEffect(() => navigation.dispatch({ type: 'SET_PARAMS', payload: { params: {} } }), [navigation]);
  const lastPage = state.routes.findLastIndex((route) => !isSheet(route));
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} style={[StyleSheet.absoluteFill, index < lastPage && styles.hidden]}>
          <Scene isCovered={index !== state.index}>{descriptors[key]?.render()}</Scene>
        </View>
      ))}
    </NavigationContent>
  );
}

/** The router's own stack brings headers and animations that a browser would load and never show. */
export function ScreenStack(): ReactNode {
  return (
    <Navigator>
      <Screens />
    </Navigator>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
