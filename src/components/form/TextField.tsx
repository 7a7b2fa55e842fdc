import { type ComponentPropsWithRef, type ReactNode, useState } from 'react';
import { Keyboard, Platform, TextInput, type TextStyle } from 'react-native';

import { SCALE_LIMITS } from '@/components/ui/AppText';
import { themedStyles, useTheme } from '@/theme/theme';
import { radius, size, space, typography } from '@/theme/tokens';

import { Field } from './Field';
import type { FieldProps } from './useForm';

type InputProps = ComponentPropsWithRef<typeof TextInput>;

/** iOS keeps the caret above the keyboard only in a text area that grows and does not scroll. */
const AREAS_SCROLL = Platform.OS !== 'ios';

// A browser needs telling to grow a text area. Phones do so unasked.
const GROWS = { fieldSizing: 'content' } as TextStyle;

/** A bare text input in the app's colours. */
export function Input({ style, ...rest }: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textThird}
      cursorColor={colors.blue}
      keyboardAppearance={scheme}
      autoComplete="off"
      style={[useStyles().input, rest.multiline && GROWS, style]}
      {...rest}
    />
  );
}

interface TextFieldProps extends Omit<InputProps, 'value' | 'onChange'> {
  label: string;
  value: string | undefined;
  onChange(value: string): void;
  error?: string;
  /** It stands inside an `ExpandingRow`, whose ground is the field's usual colour. */
  inWell?: boolean;
}

export function TextField({
  label,
  value = '',
  onChange,
  error,
  inWell,
  ...rest
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label} error={error}>
      <Input
        aria-label={label}
        aria-invalid={error !== undefined}
        value={value}
        onChangeText={onChange}
        scrollEnabled={rest.multiline && AREAS_SCROLL}
        style={[styles.sunken, inWell && styles.raised, rest.multiline && styles.multiline]}
        {...rest}
      />
    </Field>
  );
}

/** The large first field of an editor. Its label is its placeholder. It wraps, but holds no line break. */
export function TitleField({ label, value = '', onChange, error, ...rest }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field error={error}>
      <Input
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholder={label}
        maxFontSizeMultiplier={SCALE_LIMITS.titleField}
        value={value}
        onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
        multiline
        submitBehavior="blurAndSubmit"
        // The browser build knows only this older name, and heeds it only beside a handler.
        blurOnSubmit
        onSubmitEditing={Keyboard.dismiss}
        enterKeyHint="done"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.title, isFocused && styles.focusedTitle]}
        {...rest}
      />
    </Field>
  );
}

/** Reads "84200", "84 200", "84.200" and "84,200" alike. Anything else is NaN, which schemas refuse. */
function readWholeNumber(text: string): number | undefined {
  const typed = text.trim();
  if (typed === '') return undefined;
  return /^(\d+|\d{1,3}([\s.,]\d{3})+)$/.test(typed) ? Number(typed.replace(/\D/g, '')) : NaN;
}

export function NumberField<Value extends number | undefined>(
  props: FieldProps<Value> & Pick<TextFieldProps, 'label' | 'placeholder' | 'inWell'>,
): ReactNode {
  const { value, onChange, ...rest } = props;
  const [typed, setTyped] = useState('');
  const stored = value === undefined || Number.isNaN(value) ? '' : String(value);
  return (
    <TextField
      {...rest}
      inputMode="numeric"
      value={Object.is(readWholeNumber(typed), value) ? typed : stored}
      onChange={(text) => {
        setTyped(text);
        onChange(readWholeNumber(text) as Value);
      }}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    fontSize: typography.input.fontSize,
    color: colors.text,
    minHeight: size.target,
    minWidth: 0,
    padding: 0,
  },
  sunken: { paddingHorizontal: space.md, borderRadius: radius.field, backgroundColor: colors.sunken },
  raised: { backgroundColor: colors.card },
  multiline: {
    minHeight: 2 * size.target,
    maxHeight: AREAS_SCROLL ? 4 * size.target : undefined,
    paddingVertical: space.sm,
    verticalAlign: 'top',
  },
  title: {
    fontSize: typography.titleField.fontSize,
    fontWeight: typography.titleField.fontWeight,
    maxHeight: 4 * size.target,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    // The line shows the focus. A browser's ring would cut through the first letter.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focusedTitle: { borderBottomColor: colors.blue },
}));
