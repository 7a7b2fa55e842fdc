import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useFocusReturn } from './focus';

interface Props extends ViewProps {
  /** Something lies over it: keep screen readers and a browser's Tab key out. */
  covered: boolean;
}

export function Layer({ covered, style, ...rest }: Props): ReactNode {
  const browserOnly = { inert: covered, onFocus: useFocusReturn(covered) };
  return (
    <View aria-hidden={covered} collapsable={false} style={[styles.fill, style]} {...browserOnly} {...rest} />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
