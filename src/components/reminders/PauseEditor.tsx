import type { ReactNode } from 'react';

import { DateField } from '@/components/form/DateField';
import { EditorFrame } from '@/components/form/EditorFrame';
import { MissingRecord } from '@/components/form/Sheet';
import { useForm } from '@/components/form/useForm';
import { useTexts, useToday } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { pauseSeries } from '@/data/modules/reminders/actions';
import { addDays } from '@/lib/dates/days';
import { type Problem, problem } from '@/lib/validation/problems';

import { reminderMessages } from './messages';
import { type Target, useRouteOccurrence } from './useRouteOccurrence';

function PauseForm({ reminder }: Target): ReactNode {
  const t = useTexts(reminderMessages);
  const today = useToday();
  const form = useForm({
    key: `pause:${reminder.id}`,
    initial: { until: addDays(today, 7) },
    check: ({ until }): Record<string, Problem> => (until > today ? {} : { until: problem('future') }),
  });
  return (
    <EditorFrame title={t.pause} form={form} onSave={({ until }) => pauseSeries(reminder, until, new Date())}>
      <AppText variant="strong">{reminder.title}</AppText>
      <DateField label={t.resumesOn} future startsOpen {...form.field('until')} />
      <AppText tone="textSecond">{t.pauseHint}</AppText>
    </EditorFrame>
  );
}

export function PauseEditor(): ReactNode {
  const t = useTexts(reminderMessages);
  const target = useRouteOccurrence();
  return target ? <PauseForm {...target} /> : <MissingRecord title={t.pause} />;
}
