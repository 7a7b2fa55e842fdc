import type { ReactNode } from 'react';

import { DateField, TimeField } from '@/components/form/DateField';
import { RecordEditor } from '@/components/form/RecordEditor';
import { TextField, TitleField } from '@/components/form/TextField';
import { useTexts, useToday } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { appointmentType } from '@/data/modules/health/appointments';
import { healthMessages } from '@/data/modules/health/messages';
import { addDays } from '@/lib/dates/days';
import { plannedDay, plannedTime, toPlannedAt } from '@/lib/dates/wallClock';
import { commonMessages } from '@/lib/i18n/common';

export function AppointmentEditor(): ReactNode {
  const t = useTexts(healthMessages);
  const common = useTexts(commonMessages);
  const today = useToday();
  return (
    <RecordEditor
      collection="appointments"
      title={useTexts(appointmentType.label)}
      blank={{ at: toPlannedAt(addDays(today, 1), '09:00') }}
      nameOf={({ title }) => title}
      alerts
    >
      {(form, isNew) => {
        const [day, time] = [plannedDay(form.values.at), plannedTime(form.values.at)];
        return (
          <>
            <TitleField label={t.title} autoFocus={isNew} {...form.field('title')} />
            <DateField
              label={t.date}
              value={day}
              onChange={(picked) => form.set({ at: toPlannedAt(picked, time) })}
              error={form.errors.at}
              testID="field-date"
            />
            <TimeField
              label={t.time}
              optional
              value={time}
              onChange={(picked) => form.set({ at: toPlannedAt(day, picked) })}
              testID="field-time"
            />
            <AppText variant="caption" tone="textSecond">
              {time ? t.timedAlerts : t.untimedAlerts}
            </AppText>
            <TextField label={t.place} {...form.field('place')} />
            <TextField label={common.note} multiline {...form.field('note')} />
          </>
        );
      }}
    </RecordEditor>
  );
}
