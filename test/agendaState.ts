import { openBetween, settledBetween } from '@/data/agenda/occurrences';
import type { Occurrence } from '@/data/agenda/plan';
import { allPlans } from '@/data/derived';
import { dismissNotice } from '@/data/services/notices';
import { initialState, type State, useStore } from '@/data/storage/store';
import { FIRST_DAY } from '@/lib/dates/days';

import { contextOn } from './records';

export const stored = () => useStore.getState();

export const startWith = (records: Partial<State>) =>
  useStore.setState({ ...initialState, ...records }, true);

export const noonOn = (day: string) => new Date(`${day}T12:00:00Z`);

/** What the agenda holds up to a day, as seen on that day. */
export function agendaUntil(today: string) {
  const plans = allPlans(stored(), contextOn(today));
  const open = plans.flatMap((plan) => openBetween(plan, FIRST_DAY, today));
  const settled = plans.flatMap((plan) => settledBetween(plan, FIRST_DAY, today));
  const days = (occurrences: Occurrence[]) => occurrences.map(({ day }) => day).sort();
  return { open, settled, openDays: days(open), settledDays: days(settled) };
}

afterEach(dismissNotice);
