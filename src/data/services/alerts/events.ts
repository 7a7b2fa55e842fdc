import { openOn } from '@/data/agenda/occurrences';
import { findAlert, findPlan, rings, subjectOf } from '@/data/alerts/alert';
import { useStore } from '@/data/storage/store';
import type { AlertEvent } from '@/lib/platform/notifier/notifier';

import { openWhenReady } from '../destination';
import { changeAlertRecord, currentSource, currentWording } from './record';
import { dismiss, ring, snooze } from './ringing';

const ANSWERS_KEPT = 50;

/** Android reports a button to the background task, and again to the app when it next opens. */
function isFirstAnswer({ id, deliveredAt }: AlertEvent): boolean {
  const key = `${deliveredAt} ${id}`;
  const { answered } = useStore.getState().alerts;
  if (answered.includes(key)) return false;
  changeAlertRecord({ answered: [...answered, key].slice(-ANSWERS_KEPT) });
  return true;
}

/** Acts on a notification that fired or was answered. A pass afterwards brings the tray up to date. */
export function handleAlertEvent(event: AlertEvent, now: Date): void {
  if (event.type !== 'fired' && !isFirstAnswer(event)) return;
  const source = currentSource();
  const { planId, day } = subjectOf(event.id);
  const plan = findPlan(source, planId);
  if (!plan) return;
  const occurrence = openOn(plan, day);
  const alert = findAlert(source, event.id);
  const isAlarm = alert !== undefined && rings(alert);

  if (event.type === 'snooze') {
    if (occurrence) snooze(occurrence, now);
  } else if (event.type === 'done' && (isAlarm || !currentWording().isNeutral)) {
    if (occurrence) dismiss(occurrence, now);
  } else if (isAlarm) {
    ring(alert.occurrence);
  } else if (event.type !== 'fired') {
    // Also the Done of a notification from before the lock was on: the item waits behind the lock.
    openWhenReady(plan.type.editor(plan, day));
  }
}
