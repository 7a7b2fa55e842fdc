import { openBetween } from '@/data/agenda/occurrences';
import type { Occurrence, Plan } from '@/data/agenda/plan';
import { type AlertSource, findPlan } from '@/data/alerts/alert';
import { alertMessages } from '@/data/alerts/messages';
import { ringTimeOf, systemAlarmsOf } from '@/data/alerts/systemPlan';
import { useStore } from '@/data/storage/store';
import { addDays } from '@/lib/dates/days';
import { localDay, localPlannedAt, plannedDay, type PlannedAt } from '@/lib/dates/wallClock';
import type { SystemAlarms } from '@/lib/platform/notifier/systemAlarms';

import { currentTexts } from '../context';
import { currentSource, finishOccurrence, snoozeOccurrence } from './record';

function ringingAt(source: AlertSource, planId: string, time: PlannedAt): readonly Occurrence[] {
  const plan = findPlan(source, planId);
  const open = plan ? openBetween(plan, plannedDay(time), plannedDay(time)) : [];
  return open.filter((occurrence) => ringTimeOf(occurrence, source.untimedAlertTime) === time);
}

/** Stores each Snooze and Dismiss that the system took while no JavaScript ran. */
export async function takeSystemEvents(system: SystemAlarms, flushStore: () => Promise<void>): Promise<void> {
  const events = await system.readEvents();
  if (events.length === 0) return;
  for (const event of events) {
    for (const occurrence of ringingAt(currentSource(), event.alarmId, event.occurrence)) {
      if (event.type === 'dismissed') finishOccurrence(occurrence, new Date(event.at));
      if (event.type === 'snoozed') snoozeOccurrence(occurrence, new Date(event.until));
    }
  }
  await flushStore();
  await system.acknowledge(events.map(({ id }) => id));
}

/** Whether a ring of the last day, open in the plan as it was, has since been settled, moved or deleted. */
function hasLostRing(before: Plan, source: AlertSource, now: Date): boolean {
  if (findPlan(source, before.id) === before) return false;
  const today = localDay(now);
  return openBetween(before, addDays(today, -1), today)
    .map((occurrence) => ringTimeOf(occurrence, source.untimedAlertTime))
    .some((time) => time <= localPlannedAt(now) && ringingAt(source, before.id, time).length === 0);
}

/** Hands the alarms to the system, and resolves to those that it holds. */
export async function syncSystemAlarms(
  system: SystemAlarms,
  source: AlertSource,
  heldBefore: readonly Plan[] = [],
): Promise<Plan[]> {
  const now = new Date();
  const { alarm, snooze, dismiss, missedAlarm } = currentTexts(alertMessages);
  const heldIds = await system.replace({
    alarms: systemAlarmsOf(source, now),
    labels: { alarm, snooze, dismiss, missed: missedAlarm },
    snoozeMinutes: useStore.getState().settings.snoozeMinutes,
  });
  for (const plan of heldBefore) if (hasLostRing(plan, source, now)) await system.stopRinging(plan.id);
  return heldIds.flatMap((id) => findPlan(source, id) ?? []);
}
