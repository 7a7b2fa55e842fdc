import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { radius, size } from '@/theme/tokens';

import { Icon, type LucideIcon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  /** Read aloud: what is being ticked. */
  label: string;
  checked: boolean;
  onPress(): void;
  icon?: LucideIcon;
  testID?: string;
}

export function CheckMark({ label, checked, icon = Check, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={checked} aria-label={label} {...rest}>
      <View style={[styles.ring, checked && styles.filled]}>
        {checked && <Icon icon={icon} tone="onAccent" size={size.smallIcon + 2} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ring: {
    width: size.check,
    height: size.check,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textThird,
  },
  filled: { backgroundColor: colors.blue, borderColor: colors.blue },
}));
