import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';

import { DateField } from '@/components/form/DateField';
import { ExpandingRow } from '@/components/form/ExpandingRow';
import { RepeatField } from '@/components/form/RepeatField';
import { TextField, TitleField } from '@/components/form/TextField';
import type { Form } from '@/components/form/useForm';
import { useTexts } from '@/components/hooks/context';
import { Choices } from '@/components/ui/Chip';
import { glyphs } from '@/components/ui/glyphs';
import { Toggle } from '@/components/ui/Toggle';
import { FOLLOW_UP_MINUTES } from '@/data/modules/reminders/plans';
import type { ReminderDraft } from '@/data/modules/reminders/schema';
import { nextDayAt, nextFullHour } from '@/data/modules/reminders/timing';
import { type Day, laterDay } from '@/lib/dates/days';
import { plannedDay, plannedTime, type Time, toPlannedAt } from '@/lib/dates/wallClock';
import { commonMessages } from '@/lib/i18n/common';
import { followingDate } from '@/lib/recurrence/anchor';

import { reminderMessages } from './messages';
import { MoreRepeats } from './MoreRepeats';
import { WhenFields } from './WhenFields';

const KINDS = ['reminder', 'alarm'] as const;

interface Props {
  form: Form<ReminderDraft>;
  isNew: boolean;
  /** No day was asked for, so an alarm goes to the next time that the clock shows its time. */
  hasOpenDate: boolean;
}

export function ReminderFields({ form, isNew, hasOpenDate }: Props): ReactNode {
  const t = useTexts(reminderMessages);
  const common = useTexts(commonMessages);
  const { kind, startAt, repeat, endDate, keepReminding } = form.values;
  const [day, time] = [plannedDay(startAt), plannedTime(startAt)];
  const [followsTime, setFollowsTime] = useState(hasOpenDate);

  const changeDay = (picked: Day): void => {
    setFollowsTime(false);
    form.set({ startAt: toPlannedAt(picked, time), repeat: repeat && followingDate(repeat, day, picked) });
  };
  const changeTime = (picked: Time | undefined, pickedKind = kind): void => {
    // Other rules take their days from the date, which then must not shift.
    const namesItsDays = !repeat || repeat.freq === 'daily' || (repeat.freq === 'weekly' && repeat.weekdays);
    const follows = followsTime && picked && pickedKind === 'alarm' && namesItsDays;
    form.set({
      kind: pickedKind,
      startAt: toPlannedAt(follows ? nextDayAt(picked, new Date()) : day, picked),
    });
  };
  const changeKind = (picked: ReminderDraft['kind']): void => {
    if (picked === 'reminder' || time) return changeTime(time, picked);
    const soon = nextFullHour(new Date());
    form.set({ kind: picked, startAt: toPlannedAt(laterDay(day, plannedDay(soon)), plannedTime(soon)) });
  };

  return (
    <>
      <TitleField label={t.title} autoFocus={isNew} {...form.field('title')} />
      <Choices
        label={t.kind}
        options={KINDS.map((value) => ({ value, label: t.kinds[value], icon: glyphs[value] }))}
        value={kind}
        onChange={changeKind}
        testID="kind"
      />
      <WhenFields
        at={startAt}
        onChangeDay={changeDay}
        onChangeTime={changeTime}
        needsTime={kind === 'alarm'}
        repeats={repeat !== undefined}
        timeStartsOpen={isNew}
      />
      <RepeatField
        {...form.field('repeat')}
        onChange={(rule) => form.set({ repeat: rule, endDate: rule && endDate })}
        start={day}
        endDate={endDate}
      />
      {repeat && <DateField label={t.endDate} optional {...form.field('endDate')} />}
      <TextField label={common.note} multiline {...form.field('note')} />
      <ExpandingRow
        icon={SlidersHorizontal}
        label={common.more}
        summary={keepReminding ? t.keepReminding : undefined}
        testID="field-more"
      >
        {repeat && <MoreRepeats rule={repeat} start={day} onChange={(rule) => form.set({ repeat: rule })} />}
        <Toggle
          label={t.keepReminding}
          caption={t.keepRemindingHint(...FOLLOW_UP_MINUTES)}
          {...form.field('keepReminding')}
        />
      </ExpandingRow>
    </>
  );
}
