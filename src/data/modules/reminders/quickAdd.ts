import { askForAlertPermission } from '@/data/services/alerts/permission';
import { currentContext } from '@/data/services/context';
import { dropDraft, keepDraft, useDrafts } from '@/data/services/drafts';
import { reportFailure } from '@/data/services/notices';
import { commitWithUndo } from '@/data/storage/actions';
import { withRecord } from '@/data/storage/records';
import { useStore } from '@/data/storage/store';
import { formatWhen } from '@/lib/dates/format';
import { localDay, localPlannedAt, plannedDay, plannedTime } from '@/lib/dates/wallClock';
import { defineMessages, type Language } from '@/lib/i18n/messages';
import { parseQuickAdd, type QuickAdd, type QuickAddChip } from '@/lib/quickAdd/parse';
import { problemsOf } from '@/lib/validation/check';
import { describeProblem } from '@/lib/validation/problems';

import { NEW_REMINDER_DRAFT, newReminder } from './create';
import { alarmType } from './plans';
import { type Reminder, type ReminderDraft, reminderSchema } from './schema';

const messages = defineMessages({
  en: {
    added: (when: string, title: string) => `Added for ${when}: ${title}`,
    noTitle: 'Add what to be reminded of.',
    longTitle: (advice: string) => `The title is too long. ${advice}`,
    alarmNeedsTime: 'An alarm needs a time, such as 7:30.',
    alarmPassed: 'That time has passed, so the alarm would not ring.',
  },
  tr: {
    added: (when, title) => `${when} için eklendi: ${title}`,
    noTitle: 'Neyin hatırlatılacağını da yazın.',
    longTitle: (advice) => `Başlık çok uzun. ${advice}`,
    alarmNeedsTime: 'Alarm için bir saat yazın, örneğin 7.30.',
    alarmPassed: 'Bu saat geçtiği için alarm çalmaz.',
  },
});

const DRAFT = 'quickAdd';

/** The line being typed, and the phrases whose chips were removed. */
export interface QuickAddLine {
  text: string;
  dismissed: readonly string[];
}

const EMPTY_LINE: QuickAddLine = { text: '', dismissed: [] };

const lineIn = (drafts: Record<string, object | undefined>): QuickAddLine =>
  (drafts[DRAFT] as QuickAddLine | undefined) ?? EMPTY_LINE;

const currentLine = (): QuickAddLine => lineIn(useDrafts.getState());

export const useQuickAddLine = (): QuickAddLine => useDrafts(lineIn);

export function typeLine(text: string): void {
  if (text === '') dropDraft(DRAFT);
  else keepDraft(DRAFT, { ...currentLine(), text });
}

export function dismissChip({ phrases }: QuickAddChip): void {
  const { text, dismissed } = currentLine();
  keepDraft(DRAFT, { text, dismissed: [...dismissed, ...phrases] });
}

let regionPutsMonthFirst: boolean | undefined;

export function readLine({ text, dismissed }: QuickAddLine, now: Date, language: Language): QuickAdd {
  regionPutsMonthFirst ??= /12\D+31/.test(new Date(2000, 11, 31).toLocaleDateString());
  return parseQuickAdd(text, { now, dismissed, monthFirst: language === 'en' && regionPutsMonthFirst });
}

function currentDraft(now: Date, language: Language): ReminderDraft {
  const { chips, ...draft } = readLine(currentLine(), now, language);
  return draft.kind === 'alarm' ? { ...draft, title: draft.title || alarmType.label[language] } : draft;
}

function whyNotSaved(reminder: Reminder, now: Date, language: Language): string | undefined {
  const t = messages[language];
  if (reminder.kind === 'alarm') {
    if (!plannedTime(reminder.startAt)) return t.alarmNeedsTime;
    if (!reminder.repeat && reminder.startAt <= localPlannedAt(now)) return t.alarmPassed;
  }
  if (reminder.title === '') return t.noTitle;
  const { title, ...others } = problemsOf(reminderSchema, reminder);
  if (title) return t.longTitle(describeProblem(title, language));
  const [other] = Object.values(others);
  return other && describeProblem(other, language);
}

/** Saves the line and empties it. If it cannot be saved, the line stays and the reason is returned. */
export function saveLine(now: Date): string | undefined {
  if (currentLine().text.trim() === '') return undefined;
  const { locale } = currentContext();
  const reminder = newReminder(currentDraft(now, locale.language), now);
  const refusal = whyNotSaved(reminder, now, locale.language);
  if (refusal) return refusal;

  const { startAt, title } = reminder;
  const when = formatWhen(plannedDay(startAt), plannedTime(startAt), localDay(now), locale);
  commitWithUndo(
    messages[locale.language].added(when, title),
    withRecord(useStore.getState(), 'reminders', reminder),
  );
  dropDraft(DRAFT);
  askForAlertPermission().catch(reportFailure);
  return undefined;
}

/** Moves the line into the full editor's draft. */
export function handLineToEditor(now: Date): void {
  keepDraft(NEW_REMINDER_DRAFT, currentDraft(now, currentContext().locale.language));
  dropDraft(DRAFT);
}
