import { completeOccurrence } from '@/data/agenda/actions';
import { openOn } from '@/data/agenda/occurrences';
import { findAlert, findOpen, findPlan, rings, subjectOf } from '@/data/alerts/alert';
import { useStore } from '@/data/storage/store';
import { MINUTE_MS } from '@/lib/dates/wallClock';
import type { AlertEvent } from '@/lib/platform/notifier/notifier';

import { openWhenReady } from '../destination';
import { changeAlertRecord, currentSource, currentWording } from './record';
import { dismiss, ring, snooze } from './ringing';

const ANSWERS_KEPT = 50;

/** An unlock later than this after a press of Done does not show that the owner pressed it. */
const UNLOCK_MS = MINUTE_MS;

export type WhenUnlocked = (act: () => void) => void;

/** Android reports a button to the background task, and again to the app when it next opens. */
function isFirstAnswer({ id, deliveredAt }: AlertEvent): boolean {
  const key = `${deliveredAt} ${id}`;
  const { answered } = useStore.getState().alerts;
  if (answered.includes(key)) return false;
  changeAlertRecord({ answered: [...answered, key].slice(-ANSWERS_KEPT) });
  return true;
}

/** Acts on a notification that fired or was answered. A pass afterwards brings the tray up to date. */
export function handleAlertEvent(event: AlertEvent, now: Date, whenUnlocked: WhenUnlocked): void {
  if (event.type !== 'fired' && !isFirstAnswer(event)) return;
  const source = currentSource();
  const { planId, day } = subjectOf(event.id);
  const plan = findPlan(source, planId);
  if (!plan) return;
  const occurrence = openOn(plan, day);
  const alert = findAlert(source, event.id);
  const isAlarm = alert !== undefined && rings(alert);
  const open = (): void => openWhenReady(plan.type.editor(plan, day));

  if (event.type === 'snooze') {
    if (occurrence) snooze(occurrence, now);
  } else if (event.type === 'done' && (isAlarm || !currentWording().isNeutral)) {
    if (occurrence) dismiss(occurrence, now);
  } else if (event.type === 'done') {
    // The notification named no record, so the tick is shown, and can be undone.
    whenUnlocked(() => {
      const stillOpen = findOpen(currentSource(), planId, day);
      if (Date.now() - now.getTime() > UNLOCK_MS) open();
      else if (stillOpen) completeOccurrence(stillOpen, now);
    });
  } else if (isAlarm) {
    ring(alert.occurrence);
  } else if (event.type !== 'fired') {
    open();
  }
}
