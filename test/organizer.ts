import { occurrencesOn } from '@/data/agenda/calendar';
import { todayAgenda } from '@/data/agenda/today';
import { nearestAlerts } from '@/data/alerts/nearest';
import { moduleTile } from '@/data/derived';
import { modules } from '@/data/registry';
import { currentSource } from '@/data/services/alerts/record';
import { refreshClock } from '@/data/services/clock';
import { currentContext, currentPlans } from '@/data/services/context';
import { type State, useStore } from '@/data/storage/store';
import { localPlannedAt } from '@/lib/dates/wallClock';

import { startWith } from './storeFixture';

// What a module's records come to, read from the real store as the screens and the scheduler read it.

/** `at` is on the wall clock, as in `2027-03-10T09:00`. */
export function setClock(at: string) {
  jest.useFakeTimers({ now: new Date(at) });
  refreshClock();
}

export function openOrganizer(at: string, records: Partial<State>) {
  setClock(at);
  startWith(records);
}

export const stored = () => useStore.getState();

export const dashboard = () => todayAgenda(currentPlans(), currentContext().today);

export const calendarDay = (day: string) => occurrencesOn(currentPlans(), day);

export function nextAlertTimes(count = 60) {
  const alerts = nearestAlerts(currentSource(), { after: Date.now(), count, accepts: () => true });
  return alerts.map(({ at }) => localPlannedAt(new Date(at)));
}

export const tileOf = (name: string) =>
  moduleTile(
    modules.find((module) => module.name === name),
    stored(),
    currentContext(),
  );
