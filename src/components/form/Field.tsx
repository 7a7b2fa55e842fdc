import { type ReactNode, use, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Choice, Choices } from '@/components/ui/Chip';
import { announce } from '@/lib/platform/accessibility';
import { space } from '@/theme/tokens';

import { FaultContext } from './FieldScroller';
import type { FieldProps } from './useForm';

export function FieldError({ error, announced }: { error?: string; announced?: boolean }): ReactNode {
  useEffect(() => {
    if (error && announced) announce(error);
  }, [error, announced]);
  if (!error) return null;
  return (
    <AppText variant="label" tone="olive" {...(announced && { role: 'alert', 'aria-live': 'polite' })}>
      {error}
    </AppText>
  );
}

/** A control under its label, with its error beside it. */
export function Field({
  label,
  error,
  children,
}: {
  label?: string;
  error?: string;
  children: ReactNode;
}): ReactNode {
  const markFault = use(FaultContext);
  return (
    <View ref={error ? markFault : undefined} style={styles.field}>
      {label ? (
        <AppText variant="label" tone="textSecond">
          {label}
        </AppText>
      ) : null}
      {children}
      <FieldError error={error} />
    </View>
  );
}

interface ChoiceFieldProps<Value> extends FieldProps<Value> {
  label: string;
  options: readonly Choice<NoInfer<Value>>[];
}

export function ChoiceField<Value>({ error, ...choices }: ChoiceFieldProps<Value>): ReactNode {
  return (
    <Field label={choices.label} error={error}>
      <Choices {...choices} />
    </Field>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
