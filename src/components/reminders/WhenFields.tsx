import type { ReactNode } from 'react';

import { DateField, TimeField } from '@/components/form/DateField';
import { useTexts } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { useClock } from '@/data/services/clock';
import type { Day } from '@/lib/dates/days';
import { type PlannedAt, plannedDay, plannedTime, type Time, toPlannedAt } from '@/lib/dates/wallClock';

import { reminderMessages } from './messages';

interface Props {
  at: PlannedAt;
  onChangeDay(day: Day): void;
  onChangeTime(time: Time | undefined): void;
  needsTime: boolean;
  /** The date is where a series starts, so it may well lie in the past. */
  repeats?: boolean;
  timeStartsOpen: boolean;
}

export function WhenFields({
  at,
  onChangeDay,
  onChangeTime,
  needsTime,
  repeats,
  timeStartsOpen,
}: Props): ReactNode {
  const t = useTexts(reminderMessages);
  const [day, time] = [plannedDay(at), plannedTime(at)];
  const hasPassed = useClock((clock) =>
    time ? at <= toPlannedAt(clock.today, clock.time) : day < clock.today,
  );
  return (
    <>
      <DateField label={t.date} value={day} onChange={onChangeDay} testID="field-date" />
      <TimeField
        label={t.time}
        value={time}
        onChange={onChangeTime}
        optional={!needsTime}
        startsOpen={timeStartsOpen}
        testID="field-time"
      />
      {hasPassed && !repeats && (
        <AppText variant="caption" tone="olive">
          {t.hasPassed}
        </AppText>
      )}
    </>
  );
}
