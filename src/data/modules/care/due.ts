import { outcomesOf } from '@/data/agenda/completions';
import { agendaMessages } from '@/data/agenda/messages';
import { overdueItems } from '@/data/agenda/missed';
import { nextOpen, openOn } from '@/data/agenda/occurrences';
import type { Plan } from '@/data/agenda/plan';
import type { ModuleContext } from '@/data/module';
import { type Day, LAST_DAY } from '@/lib/dates/days';
import { formatRelativeDay } from '@/lib/dates/format';
import { sortedBy } from '@/lib/groups';

import type { CareSubject, CareTask } from './schema';
import { type CareRecords, plannerFor, tasksOf } from './tasks';

export interface DueTask {
  id: string;
  task: CareTask;
  /** The missed day that still waits for a tick, or else the next one. */
  day: Day;
  isOverdue: boolean;
}

export const isDue = (plan: Plan, today: Day): boolean =>
  openOn(plan, today) !== undefined || overdueItems(plan, today).length > 0;

function dueDayOf(plan: Plan, today: Day): Day {
  return (overdueItems(plan, today)[0] ?? nextOpen(plan, today))?.dueDay ?? LAST_DAY;
}

/** One pet's or plant's tasks, the most pressing first. */
export function dueTasksOf(
  subject: CareSubject,
  { careTasks, completions }: Omit<CareRecords, 'careSubjects'>,
  { today, locale }: ModuleContext,
): DueTask[] {
  const planOf = plannerFor(subject, locale.language);
  const tasks = tasksOf(careTasks, subject.id).map((task) => {
    const day = dueDayOf(planOf(task, outcomesOf(completions, task.id)), today);
    return { id: task.id, task, day, isOverdue: day < today };
  });
  return sortedBy(tasks, ({ day }) => day);
}

export function describeDue({ day, isOverdue }: DueTask, { today, locale }: ModuleContext): string {
  return isOverdue ? agendaMessages[locale.language].overdue : formatRelativeDay(day, today, locale);
}
