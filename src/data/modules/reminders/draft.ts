import type { Occurrence } from '@/data/agenda/plan';
import { type Day, earlierDay, LAST_DAY } from '@/lib/dates/days';
import { plannedDay, plannedTime, toPlannedAt } from '@/lib/dates/wallClock';
import { followingDate, spelledOut } from '@/lib/recurrence/anchor';
import { seriesDays } from '@/lib/recurrence/series';
import { problemsOf } from '@/lib/validation/check';

import { draftSchema, type Reminder, type ReminderDraft } from './schema';

export type Scope = 'one' | 'later' | 'all';

/** An edit of a reminder, made from one of its occurrences. */
export interface Edit {
  reminder: Reminder;
  day: Day;
  before: ReminderDraft;
  after: ReminderDraft;
}

const COMPARED_DAYS = 8;

/** What the editor shows for an occurrence: its own date and time, and the series' rule. */
export function draftAt(reminder: Reminder, { dueDay, time }: Occurrence): ReminderDraft {
  const { title, note, kind, repeat, endDate, keepReminding, sourceModule, sourceId } = reminder;
  return {
    ...{ title, note, kind, endDate, keepReminding, sourceModule, sourceId },
    startAt: toPlannedAt(dueDay, time),
    repeat: repeat && spelledOut(repeat, plannedDay(reminder.startAt)),
  };
}

export function changesOf({
  before,
  after,
}: Edit): Record<'date' | 'time' | 'rule' | 'end' | 'content', boolean> {
  const differs = (name: keyof ReminderDraft): boolean =>
    JSON.stringify(before[name] || undefined) !== JSON.stringify(after[name] || undefined);
  return {
    date: plannedDay(before.startAt) !== plannedDay(after.startAt),
    time: plannedTime(before.startAt) !== plannedTime(after.startAt),
    rule: differs('repeat'),
    end: differs('endDate'),
    content: (['title', 'note', 'kind', 'keepReminding'] as const).some(differs),
  };
}

/** An occurrence that was moved past the series' end can still be edited where it is. */
export function editProblems(edit: Edit): ReturnType<typeof problemsOf> {
  const { day, after } = edit;
  const startAt = changesOf(edit).date ? after.startAt : earlierDay(day, plannedDay(after.startAt));
  return problemsOf(draftSchema, { ...after, startAt });
}

export function isFirstOccurrence({ startAt, repeat }: Reminder, day: Day): boolean {
  const start = plannedDay(startAt);
  return day <= (seriesDays({ start, repeat }, start, LAST_DAY, 1)[0] ?? start);
}

/** Whether the new rule, counted from the series' own start, gives the dates that the editor read back. */
function keepsStart({ reminder, after }: Edit): boolean {
  const day = plannedDay(after.startAt);
  const repeat = after.repeat && spelledOut(after.repeat, day);
  const daysFrom = (start: Day): string => seriesDays({ start, repeat }, day, LAST_DAY, COMPARED_DAYS).join();
  return daysFrom(plannedDay(reminder.startAt)) === daysFrom(day);
}

/** A new date drags the rule along with it, which is no change to the rule by the user. */
function hasOwnRule({ before, after }: Edit): boolean {
  const [from, to] = [plannedDay(before.startAt), plannedDay(after.startAt)];
  const expected = before.repeat && from !== to ? followingDate(before.repeat, from, to) : before.repeat;
  return JSON.stringify(after.repeat) !== JSON.stringify(expected);
}

/** The ways in which an edit can apply. With more than one, the user is asked. */
export function editScopes(edit: Edit): Scope[] {
  const { reminder, day } = edit;
  const changed = changesOf(edit);
  if (!reminder.repeat || !Object.values(changed).includes(true)) return ['all'];
  const one: Scope[] = changed.end || hasOwnRule(edit) ? [] : ['one'];
  if (isFirstOccurrence(reminder, day)) return [...one, 'all'];
  if (changed.date || (changed.rule && !keepsStart(edit))) return [...one, 'later'];
  return changed.end && !changed.rule && !changed.time && !changed.content
    ? ['all']
    : [...one, 'later', 'all'];
}

export function deleteScopes(reminder: Reminder, day: Day): Scope[] {
  if (!reminder.repeat) return ['all'];
  return isFirstOccurrence(reminder, day) ? ['one', 'all'] : ['one', 'later', 'all'];
}
