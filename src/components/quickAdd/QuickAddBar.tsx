import { router } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { FieldError } from '@/components/form/Field';
import { Input } from '@/components/form/TextField';
import { useTexts } from '@/components/hooks/context';
import { IconButton } from '@/components/ui/Button';
import { Slab } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import {
  dismissChip,
  handLineToEditor,
  saveLine,
  typeLine,
  useQuickAddLine,
} from '@/data/modules/reminders/quickAdd';
import { commonMessages } from '@/lib/i18n/common';
import { themedStyles, useTheme } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

import { quickAddMessages } from './messages';
import { UnderstoodChips } from './UnderstoodChips';

export function QuickAddBar(): ReactNode {
  const styles = useStyles();
  const { isCramped } = useTheme();
  const t = useTexts(quickAddMessages);
  const common = useTexts(commonMessages);
  const line = useQuickAddLine();
  const input = useRef<TextInput>(null);
  // A refusal is about one line, and goes as soon as that changes.
  const [refusal, setRefusal] = useState<{ line: typeof line; reason?: string }>();
  const hasText = line.text.trim() !== '';

  const save = (): void => {
    setRefusal({ line, reason: saveLine(new Date()) });
    input.current?.focus();
  };

  const openEditor = (): void => {
    input.current?.blur();
    handLineToEditor(new Date());
    router.push('/reminders/edit');
  };

  return (
    <View style={styles.bar} testID="quick-add">
      {hasText && (
        <UnderstoodChips
          line={line}
          onRemove={(chip) => {
            dismissChip(chip);
            input.current?.focus();
          }}
        />
      )}
      <FieldError error={refusal?.line === line ? refusal.reason : undefined} announced />
      <Slab style={styles.pill}>
        {!hasText && <Icon icon={Plus} />}
        <Input
          ref={input}
          aria-label={t.label}
          placeholder={isCramped ? t.label : t.placeholder}
          value={line.text}
          onChangeText={typeLine}
          onSubmitEditing={hasText ? save : () => input.current?.blur()}
          submitBehavior="submit"
          // The browser build knows only this older name.
          blurOnSubmit={false}
          enterKeyHint="done"
          style={styles.input}
          testID="quick-add-input"
        />
        {hasText && (
          <View style={styles.actions}>
            <IconButton
              icon={Maximize2}
              label={t.openEditor}
              onPress={openEditor}
              testID="quick-add-expand"
            />
            <IconButton
              icon={ArrowUp}
              label={common.add}
              tone="onAccent"
              onPress={save}
              style={styles.save}
              testID="quick-add-save"
            />
          </View>
        )}
      </Slab>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { gap: space.sm, marginTop: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.xs / 2,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  // The caret shows the focus. A browser's square ring would cut through the pill.
  input: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  actions: { flexDirection: 'row' },
  save: { borderRadius: radius.pill, backgroundColor: colors.blue },
}));
