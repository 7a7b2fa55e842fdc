import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { motion, size } from '@/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Wide rows dim, since scaling them would move their text a long way. */
  feedback?: 'scale' | 'dim';
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Touchable({
  style,
  feedback = 'scale',
  role = 'button',
  ...rest
}: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        rest.disabled && styles.dim,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ reducesMotion }) => ({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  dim: { opacity: motion.pressedOpacity },
  scale: reducesMotion ? { opacity: motion.pressedOpacity } : { transform: [{ scale: motion.pressedScale }] },
}));
