import type { ReactNode } from 'react';

import { DateField } from '@/components/form/DateField';
import { RecordEditor } from '@/components/form/RecordEditor';
import { RepeatField } from '@/components/form/RepeatField';
import { TitleField } from '@/components/form/TextField';
import type { Form } from '@/components/form/useForm';
import { useModuleContext, useTexts } from '@/components/hooks/context';
import { moneyMessages } from '@/components/money/messages';
import { MoneyFields } from '@/components/money/MoneyFields';
import { AppText } from '@/components/ui/AppText';
import { saveBill } from '@/data/modules/finance/actions';
import { isSeries, seriesOf } from '@/data/modules/finance/billDates';
import { billStates, billType } from '@/data/modules/finance/billPlans';
import { editedSchedule } from '@/data/modules/finance/billSchedule';
import type { Bill } from '@/data/modules/finance/schema';
import { useStore } from '@/data/storage/store';
import { spelledOut } from '@/lib/recurrence/anchor';

import { financeMessages } from './messages';

function ScheduleFields({ form }: { form: Form<Bill> }): ReactNode {
  const t = useTexts(financeMessages);
  const { language } = useModuleContext().locale;
  const { values } = form;
  const stored = useStore((state) => billStates(state, language).find(({ id }) => id === values.id));
  const schedule = editedSchedule(values, stored);
  return (
    <>
      {stored?.bill.paid && !isSeries(values) && (
        <AppText variant="caption" tone="textSecond">
          {t.paidOnce}
        </AppText>
      )}
      <DateField
        {...form.field('dueDate')}
        label={schedule.isNext ? t.nextDueDate : t.dueDate}
        value={schedule.day}
        onChange={(day) => form.set(schedule.withDay(day))}
      />
      <RepeatField
        {...form.field('repeat')}
        value={values.repeat && spelledOut(values.repeat, seriesOf(values).start)}
        start={schedule.day}
        onChange={(repeat) => form.set(schedule.withRule(repeat))}
      />
    </>
  );
}

export function BillEditor(): ReactNode {
  const t = useTexts(financeMessages);
  const { amount } = useTexts(moneyMessages);
  const { today, currency } = useModuleContext();
  return (
    <RecordEditor
      collection="bills"
      title={useTexts(billType.label)}
      blank={{ payee: '', currency, dueDate: today, paid: false }}
      nameOf={({ payee }) => payee}
      onSave={saveBill}
      alerts
    >
      {(form, isNew) => (
        <>
          <TitleField {...form.field('payee')} label={t.payee} autoFocus={isNew} />
          <MoneyFields form={form} amounts={[{ name: 'amountMinor', label: amount }]} />
          <ScheduleFields form={form} />
        </>
      )}
    </RecordEditor>
  );
}
