import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import type { FieldProps } from '@/components/form/useForm';
import { useTexts } from '@/components/hooks/context';
import { Button, IconButton } from '@/components/ui/Button';
import { useLayout } from '@/components/ui/layout';
import { healthMessages } from '@/data/modules/health/messages';
import { suggestedTime } from '@/data/modules/health/times';
import type { Time } from '@/lib/dates/wallClock';
import { size } from '@/theme/tokens';

export function DoseTimesField({ value: times, onChange, error }: FieldProps<Time[]>): ReactNode {
  const layout = useLayout();
  const t = useTexts(healthMessages);
  const suggestion = suggestedTime(times);
  return (
    <Field label={t.timesADay(new Set(times).size)} error={error}>
      {times.map((time, index) => (
        <View key={index} style={styles.row}>
          <View style={layout.fill}>
            <TimeField
              label={t.doseNumber(index + 1)}
              value={time}
              onChange={(picked) => onChange(times.map((one, i) => (i === index ? picked : one)))}
              testID={`field-time${index + 1}`}
            />
          </View>
          {times.length > 1 && (
            <IconButton
              icon={X}
              edge
              label={t.removeTime(t.doseNumber(index + 1))}
              onPress={() => onChange(times.filter((_, i) => i !== index))}
              style={styles.remove}
            />
          )}
        </View>
      ))}
      {suggestion && (
        <Button
          kind="link"
          icon={Plus}
          label={t.addTime}
          onPress={() => onChange([...times, suggestion])}
          style={styles.add}
          testID="add-time"
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  remove: { height: size.button },
  add: { alignSelf: 'flex-start' },
});
