import type { ReactNode } from 'react';

import { DateField } from '@/components/form/DateField';
import { RecordEditor } from '@/components/form/RecordEditor';
import { TextField, TitleField } from '@/components/form/TextField';
import { useTexts, useToday } from '@/components/hooks/context';
import { Toggle } from '@/components/ui/Toggle';
import { medicationLabel } from '@/data/modules/health';
import { saveMedication } from '@/data/modules/health/actions';
import { healthMessages } from '@/data/modules/health/messages';
import { FIRST_DOSE_TIME } from '@/data/modules/health/times';

import { DoseTimesField } from './DoseTimesField';

export function MedicationEditor(): ReactNode {
  const t = useTexts(healthMessages);
  const today = useToday();
  return (
    <RecordEditor
      collection="medications"
      title={useTexts(medicationLabel)}
      blank={{ dose: '', times: [FIRST_DOSE_TIME], startDate: today, active: true }}
      nameOf={({ name }) => name}
      onSave={(medication, previous) => saveMedication(medication, previous, today)}
      alerts
    >
      {(form, isNew) => (
        <>
          <TitleField label={t.name} autoFocus={isNew} {...form.field('name')} />
          <TextField label={t.dose} placeholder={t.doseExample} {...form.field('dose')} />
          <DoseTimesField {...form.field('times')} />
          <DateField label={t.startDate} {...form.field('startDate')} />
          <DateField label={t.endDate} optional {...form.field('endDate')} />
          {!isNew && <Toggle label={t.active} caption={t.activeHint} {...form.field('active')} />}
        </>
      )}
    </RecordEditor>
  );
}
