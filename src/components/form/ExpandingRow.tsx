import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type LucideIcon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

import { Field } from './Field';

interface Props {
  icon: LucideIcon;
  label: string;
  /** The present value, in words. */
  summary?: string;
  startsOpen?: boolean;
  error?: string;
  children: ReactNode;
  testID?: string;
}

export function ExpandingRow({
  icon,
  label,
  summary,
  startsOpen = false,
  error,
  children,
  testID,
}: Props): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(startsOpen);
  const toggle = (): void => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };
  return (
    <Field error={error}>
      <View style={styles.well}>
        <Touchable feedback="dim" aria-expanded={isOpen} onPress={toggle} style={styles.row} testID={testID}>
          <Icon icon={icon} tone="blue" />
          <AppText style={styles.label}>{label}</AppText>
          <AppText variant="label" tone="blue" style={styles.summary}>
            {summary}
          </AppText>
          <Icon icon={isOpen ? ChevronDown : ChevronRight} tone="textSecond" size={size.smallIcon} />
        </Touchable>
        {isOpen && <View style={styles.content}>{children}</View>}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  well: { paddingHorizontal: space.md, borderRadius: radius.field, backgroundColor: colors.sunken },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
  summary: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  content: { gap: space.sm, paddingBottom: space.md },
}));
