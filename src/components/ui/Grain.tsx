import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import grain from '@assets/images/grain.png';

/** The faint stone texture of a card. */
export function Grain(): ReactNode {
  return <Image source={grain} resizeMode="repeat" fadeDuration={0} style={styles.fill} />;
}

const styles = StyleSheet.create({
  // Without these, an image keeps its file's size and ignores the four edges.
  fill: { ...StyleSheet.absoluteFill, width: undefined, height: undefined },
});
