import { outcomesOf } from '@/data/agenda/completions';
import type { Occurrence, Plan } from '@/data/agenda/plan';
import { currentContext, currentTexts } from '@/data/services/context';
import { commitWithUndo } from '@/data/storage/actions';
import { findRecord, type Patch, withRecord } from '@/data/storage/records';
import { useStore } from '@/data/storage/store';
import type { Day } from '@/lib/dates/days';
import { formatRelativeDay, formatWhen } from '@/lib/dates/format';
import {
  localDay,
  localTime,
  type PlannedAt,
  plannedDay,
  plannedTime,
  toPlannedAt,
} from '@/lib/dates/wallClock';
import { commonMessages } from '@/lib/i18n/common';

import { newReminder } from './create';
import type { Edit, Scope } from './draft';
import { deleted, edited, moved, movedToToday, paused, switched } from './edits';
import { reminderNotices } from './messages';
import { planOfReminder } from './plans';
import type { Reminder, ReminderDraft } from './schema';
import { currentOccurrence, nextDayAt, upcoming } from './timing';

export const findReminder = (id: string | undefined): Reminder | undefined =>
  findRecord(useStore.getState(), 'reminders', id);

export const currentPlanOf = (reminder: Reminder): Plan =>
  planOfReminder(reminder, outcomesOf(useStore.getState().completions, reminder.id));

function inWords(at: PlannedAt): string {
  const { today, locale } = currentContext();
  return formatWhen(plannedDay(at), plannedTime(at), today, locale);
}

const dueInWords = ({ dueDay, time }: Occurrence): string => inWords(toPlannedAt(dueDay, time));

export function addReminder(draft: ReminderDraft, now: Date): void {
  const reminder = newReminder(draft, now);
  const due = dueInWords(currentOccurrence(currentPlanOf(reminder), localDay(now)));
  const patch = withRecord(useStore.getState(), 'reminders', reminder);
  commitWithUndo(currentTexts(reminderNotices).saved(draft.title, due), patch);
}

export function editReminder(edit: Edit, scope: Scope, now: Date): void {
  const message = currentTexts(reminderNotices).saved(edit.after.title, inWords(edit.after.startAt));
  commitWithUndo(message, edited(useStore.getState(), edit, scope, now));
}

export function deleteReminder(reminder: Reminder, day: Day, scope: Scope, now: Date): void {
  const patch = deleted(useStore.getState(), reminder, day, scope, now);
  commitWithUndo(currentTexts(commonMessages).deleted(reminder.title), patch);
}

export function moveOccurrence(reminder: Reminder, day: Day, to: PlannedAt, now: Date): void {
  const patch = moved(useStore.getState(), reminder, day, to, now);
  commitWithUndo(currentTexts(reminderNotices).moved(reminder.title, inWords(to)), patch);
}

/** Alarms stay where they are: one brought to today would ring unasked. */
export const canMoveToToday = ({ plan }: Occurrence): boolean =>
  plan.sourceModule === 'reminders' && plan.kind === 'reminder' && !plan.repeat;

export function moveAllToToday(overdue: readonly Occurrence[], now: Date): void {
  const ids = new Set(overdue.filter(canMoveToToday).map(({ plan }) => plan.id));
  commitWithUndo(
    currentTexts(reminderNotices).movedToToday(ids.size),
    movedToToday(useStore.getState(), ids, now),
  );
}

export function pauseSeries(reminder: Reminder, until: Day | undefined, now: Date): void {
  const t = currentTexts(reminderNotices);
  const { today, locale } = currentContext();
  const message = until
    ? t.paused(reminder.title, formatRelativeDay(until, today, locale))
    : t.resumed(reminder.title);
  commitWithUndo(message, paused(useStore.getState(), reminder, until, now));
}

export function switchAlarmOff(alarm: Reminder, now: Date): void {
  commitWithUndo(
    currentTexts(reminderNotices).switchedOff(alarm.title),
    switched(useStore.getState(), alarm, false, now),
  );
}

/** As in a clock app, a single alarm that has rung is set again for the next such time. */
export function switchAlarmOn(alarm: Reminder, now: Date): void {
  const t = currentTexts(reminderNotices);
  const announce = (when: string, patch: Patch): void =>
    commitWithUndo(t.switchedOn(alarm.title, when), patch);
  const next = upcoming({ ...currentPlanOf(alarm), off: false }, localDay(now), localTime(now));
  const time = plannedTime(alarm.startAt);
  if (next || alarm.repeat || !time) {
    announce(next ? dueInWords(next) : t.noneLeft, switched(useStore.getState(), alarm, true, now));
  } else {
    const again = toPlannedAt(nextDayAt(time, now), time);
    announce(inWords(again), moved(useStore.getState(), alarm, plannedDay(alarm.startAt), again, now));
  }
}
