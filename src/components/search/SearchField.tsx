import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ComponentProps, type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { Input } from '@/components/form/TextField';
import { useTexts } from '@/components/hooks/context';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { commonMessages } from '@/lib/i18n/common';
import { themedStyles } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';

import { searchMessages } from './messages';

interface Props extends ComponentProps<typeof Input> {
  label: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const t = useTexts(commonMessages);
  const input = useRef<TextInput>(null);
  const clear = (): void => {
    rest.onChangeText('');
    input.current?.focus();
  };
  return (
    <View style={styles.field}>
      <Icon icon={Search} />
      <Input
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        {...rest}
      />
      {rest.value ? <IconButton icon={X} label={t.clear} onPress={clear} testID="search-clear" /> : null}
    </View>
  );
}

export function NothingFound(): ReactNode {
  const t = useTexts(searchMessages);
  return <EmptyState icon={Search} title={t.noneTitle} hint={t.noneHint} />;
}

const useStyles = themedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  // The caret shows the focus; a browser's square ring would cut across the pill.
  input: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
}));
