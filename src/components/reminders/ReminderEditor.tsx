import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { EditorFrame } from '@/components/form/EditorFrame';
import { formMessages } from '@/components/form/messages';
import { MissingRecord } from '@/components/form/Sheet';
import { useForm } from '@/components/form/useForm';
import { useTexts, useToday } from '@/components/hooks/context';
import { ask, confirm, type DialogOption } from '@/components/ui/dialogs';
import { addReminder, deleteReminder, editReminder } from '@/data/modules/reminders/actions';
import { NEW_REMINDER_DRAFT } from '@/data/modules/reminders/create';
import { deleteScopes, draftAt, editProblems, editScopes, type Scope } from '@/data/modules/reminders/draft';
import { draftSchema, type ReminderDraft } from '@/data/modules/reminders/schema';
import { nextFullHour } from '@/data/modules/reminders/timing';
import { isDay } from '@/lib/dates/days';
import { commonMessages } from '@/lib/i18n/common';
import { problemsOf } from '@/lib/validation/check';

import { reminderMessages } from './messages';
import { ReminderFields } from './ReminderFields';
import { SourceLink, useSource } from './source';
import { type Target, useRouteOccurrence } from './useRouteOccurrence';

type Params = Partial<Record<'id' | 'day' | 'kind' | 'sourceModule' | 'sourceId', string>>;

const check = (draft: ReminderDraft): ReturnType<typeof problemsOf> => problemsOf(draftSchema, draft);

function NewReminder({ day = '', kind, sourceModule, sourceId }: Params): ReactNode {
  const t = useTexts(reminderMessages);
  const today = useToday();
  const source = useSource({ sourceModule, sourceId });
  const [initial] = useState((): ReminderDraft => {
    if (kind === 'alarm') return { kind, title: '', startAt: nextFullHour(new Date()) };
    const about = source && { title: source.title, sourceModule, sourceId };
    return { kind: 'reminder', title: '', startAt: isDay(day) ? day : today, ...about };
  });
  // A link can open one new reminder over another, and each keeps its own draft.
  const key = [NEW_REMINDER_DRAFT, day, kind, sourceId].filter(Boolean).join(':');
  const form = useForm({ key, initial, check });
  return (
    <EditorFrame
      title={t.kinds[form.values.kind]}
      form={form}
      onSave={(draft) => addReminder(draft, new Date())}
      alerts
    >
      <ReminderFields form={form} isNew hasOpenDate={!day && form.values.startAt === initial.startAt} />
    </EditorFrame>
  );
}

function SavedReminder({ reminder, occurrence }: Target): ReactNode {
  const t = useTexts(reminderMessages);
  const { deleteTitle } = useTexts(formMessages);
  const common = useTexts(commonMessages);
  const { day } = occurrence;
  const before = draftAt(reminder, occurrence);
  const form = useForm({
    key: `reminders:${reminder.id}@${day}`,
    initial: before,
    check: (after) => editProblems({ reminder, day, before, after }),
  });
  const optionsFor = (scopes: Scope[], warns?: boolean): DialogOption<Scope>[] =>
    scopes.map((value) => ({ value, label: t.scopes[value], warns, testID: `scope-${value}` }));

  const save = async (after: ReminderDraft): Promise<boolean> => {
    const edit = { reminder, day, before, after };
    const scopes = editScopes(edit);
    const scope =
      scopes.length > 1 ? await ask({ title: t.saveScope, options: optionsFor(scopes) }) : scopes[0];
    if (scope) editReminder(edit, scope, new Date());
    return scope !== undefined;
  };

  const remove = async (): Promise<boolean> => {
    const title = deleteTitle(reminder.title);
    const scope = reminder.repeat
      ? await ask({ title, message: t.deleteScope, options: optionsFor(deleteScopes(reminder, day), true) })
      : (await confirm({ title, confirmLabel: common.delete })) && 'all';
    if (scope) deleteReminder(reminder, day, scope, new Date());
    return Boolean(scope);
  };

  return (
    <EditorFrame title={t.kinds[form.values.kind]} form={form} onSave={save} onDelete={remove} alerts>
      <SourceLink sourceModule={reminder.sourceModule} sourceId={reminder.sourceId} />
      <ReminderFields form={form} isNew={false} hasOpenDate={false} />
    </EditorFrame>
  );
}

export function ReminderEditor(): ReactNode {
  const t = useTexts(reminderMessages);
  const params = useLocalSearchParams<Params>();
  const target = useRouteOccurrence();
  if (!params.id) return <NewReminder {...params} />;
  return target ? <SavedReminder {...target} /> : <MissingRecord title={t.kinds.reminder} />;
}
