import { todayAgenda } from '@/data/agenda/today';
import { allPlans } from '@/data/derived';
import { dismissNotice } from '@/data/services/notices';
import { initialState, type State, useStore } from '@/data/storage/store';

import { contextOn } from './records';

afterEach(dismissNotice);

export const startWith = (state: Partial<State>) => useStore.setState({ ...initialState, ...state }, true);

export const plansOn = (today: string) => allPlans(useStore.getState(), contextOn(today));

export const agendaOn = (today: string) => todayAgenda(plansOn(today), today);
