import { outcomesOf } from '@/data/agenda/completions';
import { defineCollection, defineModule, type SearchEntry } from '@/data/module';
import { memoEach } from '@/lib/memo';

import { describeSchedule } from './describe';
import { alarmType, planOfReminder, reminderEditor, reminderType } from './plans';
import { type Reminder, reminderSchema } from './schema';

const title = { en: 'Reminders and alarms', tr: 'Hatırlatıcılar ve alarmlar' };

const searchEntryOf = memoEach((reminder: Reminder): SearchEntry => ({
  id: reminder.id,
  glyph: reminder.kind,
  title: reminder.title,
  text: reminder.note,
  detail: (context) => describeSchedule(reminder, context),
  href: reminderEditor(reminder.id),
}));

export const remindersModule = defineModule({
  name: 'reminders',
  title,
  glyph: 'reminder',
  href: '/reminders',
  collections: { reminders: defineCollection({ label: title, schema: () => reminderSchema }) },
  creatable: [
    { label: reminderType.label, glyph: 'reminder', href: '/reminders/edit' },
    { label: alarmType.label, glyph: 'alarm', href: '/reminders/edit?kind=alarm' },
  ],
  plans: ({ reminders, completions }) =>
    reminders.map((reminder) => planOfReminder(reminder, outcomesOf(completions, reminder.id))),
  // The newest first, since an old one of the same name is seldom the one looked for.
  searchEntries: ({ reminders }) => reminders.map((reminder) => searchEntryOf(reminder)).reverse(),
});
