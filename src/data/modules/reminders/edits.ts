import type { Completion } from '@/data/agenda/completionSchema';
import { type Patch, withoutRecords, withRecord } from '@/data/storage/records';
import type { Records } from '@/data/registry';
import { addDays, type Day, earlierDay, LAST_DAY, laterDay } from '@/lib/dates/days';
import { localDay, type PlannedAt, plannedDay, plannedTime, toPlannedAt } from '@/lib/dates/wallClock';
import { newId } from '@/lib/platform/ids';
import { spelledOut } from '@/lib/recurrence/anchor';

import { newReminder } from './create';
import { changesOf, type Edit, isFirstOccurrence, type Scope } from './draft';
import type { Reminder } from './schema';

// Pure edits of a reminder or a part of its series.

function stored(records: Records, now: Date, ...reminders: Reminder[]): Patch {
  return reminders.reduce<Patch>(
    (patch, reminder) =>
      withRecord({ ...records, ...patch }, 'reminders', { ...reminder, updatedAt: now.toISOString() }),
    {},
  );
}

function withoutCompletions(records: Records, { id }: Reminder, onlyDay?: Day): Completion[] {
  return records.completions.filter(
    ({ reminderId, occurrenceDate }) =>
      reminderId !== id || (onlyDay !== undefined && occurrenceDate !== onlyDay),
  );
}

/** Gives one occurrence another time. A reminder that does not repeat is then open again. */
export function moved(records: Records, reminder: Reminder, day: Day, to: PlannedAt, now: Date): Patch {
  if (!reminder.repeat) {
    const rescheduled = { ...reminder, startAt: to, endDate: undefined, off: undefined };
    return { ...stored(records, now, rescheduled), completions: withoutCompletions(records, reminder) };
  }
  const others = reminder.moves?.filter((move) => move.day !== day) ?? [];
  return stored(records, now, { ...reminder, moves: [...others, { day, to }] });
}

function withoutOne(records: Records, reminder: Reminder, day: Day, now: Date): Patch {
  const completions = withoutCompletions(records, reminder, day);
  // A rule that counts from the last time needs a skip to count from.
  if (reminder.repeat?.afterDone) {
    const skip = { reminderId: reminder.id, occurrenceDate: day, doneAt: now.toISOString(), skipped: true };
    return { completions: [...completions, skip] };
  }
  const removedDays = [...(reminder.removedDays ?? []), day];
  return { ...stored(records, now, { ...reminder, removedDays }), completions };
}

const endedBefore = (reminder: Reminder, day: Day): Reminder => ({
  ...reminder,
  endDate: earlierDay(addDays(day, -1), reminder.endDate ?? LAST_DAY),
});

export function deleted(records: Records, reminder: Reminder, day: Day, scope: Scope, now: Date): Patch {
  if (scope === 'one') return withoutOne(records, reminder, day, now);
  if (scope === 'later') return stored(records, now, endedBefore(reminder, day));
  return withoutRecords(records, 'reminders', [reminder.id]);
}

function editedOne(records: Records, edit: Edit, now: Date): Patch {
  const { reminder, day, after } = edit;
  if (!changesOf(edit).content) return moved(records, reminder, day, after.startAt, now);
  const single = newReminder({ ...after, repeat: undefined, endDate: undefined }, now);
  const rest = { ...records, ...withoutOne(records, reminder, day, now) };
  const carried = records.completions
    .filter(({ reminderId, occurrenceDate }) => reminderId === reminder.id && occurrenceDate === day)
    .map((completion) => ({
      ...completion,
      reminderId: single.id,
      occurrenceDate: plannedDay(single.startAt),
    }));
  return { ...stored(rest, now, single), completions: [...rest.completions, ...carried] };
}

/** The series with the edit applied, starting on `start` unless the edit chose a date. */
function editedSeries(edit: Edit, start: Day, now: Date): Reminder {
  const { reminder, day, after } = edit;
  const changed = changesOf(edit);
  const shownDay = plannedDay(after.startAt);
  const time = plannedTime(changed.time ? after.startAt : reminder.startAt);
  const isRescheduled = changed.date || changed.rule;
  const { title, note, kind, keepReminding, endDate, repeat } = after;
  // Whoever sets a new time on an alarm expects it to ring, and a reminder has no switch at all.
  const switchesOn = reminder.off && (isRescheduled || changed.time || kind === 'reminder');
  const firstDay = repeat && !changed.date ? start : shownDay;
  return {
    ...reminder,
    ...{ title, note, kind, keepReminding },
    startAt: repeat ? toPlannedAt(firstDay, time) : after.startAt,
    // The editor compares the end with the day that an occurrence was moved to, which may lie before its place.
    endDate: endDate && laterDay(endDate, firstDay),
    repeat: repeat && spelledOut(repeat, shownDay),
    moves: changed.date || changed.time ? reminder.moves?.filter((move) => move.day !== day) : reminder.moves,
    ...((isRescheduled || switchesOn) && { trackedFrom: localDay(now) }),
    ...(!repeat && { moves: undefined, pauses: undefined, removedDays: undefined }),
    ...(switchesOn && { off: undefined }),
  };
}

function editedLater(records: Records, edit: Edit, now: Date): Patch {
  const { reminder, day } = edit;
  const later = { ...editedSeries(edit, day, now), id: newId() };
  const completions = records.completions.map((completion) =>
    completion.reminderId === reminder.id && completion.occurrenceDate >= day
      ? { ...completion, reminderId: later.id }
      : completion,
  );
  return { ...stored(records, now, endedBefore(reminder, day), later), completions };
}

export function edited(records: Records, edit: Edit, scope: Scope, now: Date): Patch {
  const { reminder, day } = edit;
  if (scope === 'one') return editedOne(records, edit, now);
  if (scope === 'later') return editedLater(records, edit, now);
  const start = isFirstOccurrence(reminder, day) ? day : plannedDay(reminder.startAt);
  const patch = stored(records, now, editedSeries(edit, start, now));
  const isReopened = !reminder.repeat && reminder.startAt !== edit.after.startAt;
  return isReopened ? { ...patch, completions: withoutCompletions(records, reminder) } : patch;
}

/** Pauses from today until `until`. Without that day, it resumes today. */
export function paused(records: Records, reminder: Reminder, until: Day | undefined, now: Date): Patch {
  const today = localDay(now);
  const past = (reminder.pauses ?? [])
    .filter(({ from }) => from < today)
    .map((pause) => ({ ...pause, until: earlierDay(pause.until, today) }));
  return stored(records, now, { ...reminder, pauses: until ? [...past, { from: today, until }] : past });
}

/** The days that it spent switched off were not missed. */
export function switched(records: Records, reminder: Reminder, isOn: boolean, now: Date): Patch {
  return stored(
    records,
    now,
    isOn ? { ...reminder, off: undefined, trackedFrom: localDay(now) } : { ...reminder, off: true },
  );
}

/** Brings single reminders to today, each at its own time. */
export function movedToToday(records: Records, ids: ReadonlySet<string>, now: Date): Patch {
  const toToday = (reminder: Reminder): Reminder => ({
    ...reminder,
    startAt: toPlannedAt(localDay(now), plannedTime(reminder.startAt)),
    endDate: undefined,
    updatedAt: now.toISOString(),
  });
  return {
    reminders: records.reminders.map((reminder) => (ids.has(reminder.id) ? toToday(reminder) : reminder)),
  };
}
