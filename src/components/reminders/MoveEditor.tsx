import type { ReactNode } from 'react';

import { EditorFrame } from '@/components/form/EditorFrame';
import { MissingRecord } from '@/components/form/Sheet';
import { useForm } from '@/components/form/useForm';
import { useTexts, useToday } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { moveOccurrence } from '@/data/modules/reminders/actions';
import { laterDay } from '@/lib/dates/days';
import { plannedDay, plannedTime, toPlannedAt } from '@/lib/dates/wallClock';

import { reminderMessages } from './messages';
import { type Target, useRouteOccurrence } from './useRouteOccurrence';
import { WhenFields } from './WhenFields';

function MoveForm({ reminder, occurrence: { day, dueDay, time } }: Target): ReactNode {
  const t = useTexts(reminderMessages);
  const initial = { to: toPlannedAt(laterDay(dueDay, useToday()), time) };
  const form = useForm({ key: `move:${reminder.id}@${day}`, initial });
  const { to } = form.values;
  return (
    <EditorFrame
      title={t.moveTitle}
      form={form}
      onSave={() => moveOccurrence(reminder, day, to, new Date())}
      alerts
    >
      <AppText variant="strong">{reminder.title}</AppText>
      <WhenFields
        at={to}
        onChangeDay={(picked) => form.set({ to: toPlannedAt(picked, plannedTime(to)) })}
        onChangeTime={(picked) => form.set({ to: toPlannedAt(plannedDay(to), picked) })}
        needsTime={reminder.kind === 'alarm'}
        timeStartsOpen
      />
    </EditorFrame>
  );
}

export function MoveEditor(): ReactNode {
  const t = useTexts(reminderMessages);
  const target = useRouteOccurrence();
  return target ? <MoveForm {...target} /> : <MissingRecord title={t.moveTitle} />;
}
