import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';

import { useModuleContext, useTexts } from '@/components/hooks/context';
import { Chip } from '@/components/ui/Chip';
import { localDay, localTime, momentOf } from '@/lib/dates/wallClock';
import { useTheme } from '@/theme/theme';

import { formMessages } from './messages';
import type { PickerProps } from './pickerProps';

// Clocks change on no such day, so every time exists on it.
const STEADY_DAY = '2001-01-15';

/** The system's date or time picker: inline on iOS, a dialog on Android. */
export function Picker({ mode, label, value, onChange, testID }: PickerProps): ReactNode {
  const t = useTexts(formMessages);
  const { today, locale } = useModuleContext();
  const { colors, scheme } = useTheme();
  const picker = {
    mode,
    value: mode === 'date' ? momentOf(value ?? today, '12:00') : momentOf(STEADY_DAY, value ?? '09:00'),
    onValueChange: (_: unknown, picked: Date) =>
      onChange(mode === 'date' ? localDay(picked) : localTime(picked)),
  };

  // The lock unmounts the editor, and Android's dialog must not outlive it.
  useEffect(
    () => (Platform.OS === 'android' ? () => void DateTimePickerAndroid.dismiss(mode) : undefined),
    [mode],
  );

  if (Platform.OS === 'android') {
    const open = (): void => DateTimePickerAndroid.open({ ...picker, is24Hour: locale.uses24HourClock });
    return (
      <Chip
        label={t.choose}
        aria-label={`${t.choose}: ${label}`}
        icon={Pencil}
        onPress={open}
        testID={testID}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      display={mode === 'date' ? 'inline' : 'compact'}
      locale={mode === 'date' ? locale.language : undefined}
      themeVariant={scheme}
      accentColor={colors.blue}
      accessibilityLabel={label}
      testID={testID}
    />
  );
}
