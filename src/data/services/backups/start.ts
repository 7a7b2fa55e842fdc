import { useClock } from '@/data/services/clock';
import { reportFailure } from '@/data/services/notices';
import { saveWhenAway } from '@/data/services/saveWhenAway';
import { commit, useStore } from '@/data/storage/store';
import { lifecycle } from '@/lib/platform/lifecycle';

import { backups } from '.';
import { countRecords } from './rules';

/** Leaves launch and resume to the screens. */
const UPKEEP_DELAY_MS = 5000;

function noteFirstRecord(): void {
  const state = useStore.getState();
  if (state.backups.recordsSince || countRecords(state) === 0) return;
  commit({ backups: { ...state.backups, recordsSince: new Date().toISOString() } });
}

export function startBackups(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const planUpkeep = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => backups.upkeep().catch(reportFailure), UPKEEP_DELAY_MS);
  };
  planUpkeep();
  noteFirstRecord();
  const stops = [
    useStore.subscribe(noteFirstRecord),
    saveWhenAway(),
    lifecycle.subscribe((presence) => presence === 'active' && planUpkeep()),
    useClock.subscribe((clock, before) => clock.today !== before.today && planUpkeep()),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
