import { type ComponentPropsWithRef, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Platform, type View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { motion, space } from '@/theme/tokens';

/** Rises a little into place. */
export function Entrance({ style, ...rest }: ComponentPropsWithRef<typeof View>): ReactNode {
  const { reducesMotion } = useTheme();
  const [offset] = useState(() => new Animated.Value(reducesMotion ? 0 : space.xl));
  useEffect(() => {
    const rise = Animated.timing(offset, {
      toValue: 0,
      duration: motion.entranceMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return rise.stop;
  }, [offset]);
  return <Animated.View style={[style, { transform: [{ translateY: offset }] }]} {...rest} />;
}
