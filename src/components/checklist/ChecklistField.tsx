import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import type { FieldProps } from '@/components/form/useForm';
import { useTexts } from '@/components/hooks/context';
import { IconButton } from '@/components/ui/Button';

import { ChecklistRow } from './ChecklistRow';
import { EntryField } from './EntryField';
import { checklistMessages } from './messages';

interface Item {
  text: string;
  done: boolean;
}

/** A checklist inside an editor. The line being typed is already the value's last item, so Save keeps it. */
export function ChecklistField({
  label,
  value,
  onChange,
  error,
}: FieldProps<Item[]> & { label: string }): ReactNode {
  const t = useTexts(checklistMessages);
  const [typed, setTyped] = useState('');
  const rows = typed.trim() ? value.slice(0, -1) : value;
  const type = (text: string): void => {
    setTyped(text);
    onChange(text.trim() ? [...rows, { text: text.trim(), done: false }] : rows);
  };
  return (
    <Field label={label}>
      <View>
        {rows.map((item, index) => (
          <ChecklistRow
            key={index}
            text={item.text}
            checked={item.done}
            onToggle={() =>
              onChange(value.map((one, i) => (i === index ? { ...one, done: !one.done } : one)))
            }
            trailing={
              <IconButton
                icon={X}
                edge
                label={t.remove(item.text)}
                onPress={() => onChange(value.filter((_, i) => i !== index))}
              />
            }
            testID="checklist-row"
          />
        ))}
      </View>
      <EntryField text={{ value: typed, onChange: type, error }} onAdd={() => !error && setTyped('')} />
    </Field>
  );
}
