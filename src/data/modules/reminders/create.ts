import { newId } from '@/lib/platform/ids';

import type { Reminder, ReminderDraft } from './schema';

/** A `ReminderDraft` kept under this key fills the editor at `/reminders/edit`. */
export const NEW_REMINDER_DRAFT = 'reminders:new';

export function newReminder(draft: ReminderDraft, now: Date): Reminder {
  return { ...draft, id: newId(), createdAt: now.toISOString(), updatedAt: now.toISOString() };
}
