import type { CSSProperties, ReactNode } from 'react';

import grain from '@assets/images/grain.png';

const { uri } = grain as unknown as { uri: string };
const fill: CSSProperties = { position: 'absolute', inset: 0, zIndex: -1, backgroundImage: `url(${uri})` };

/** react-native-web's Image does not tile. */
export function Grain(): ReactNode {
  return <div style={fill} />;
}
