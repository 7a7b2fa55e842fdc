import { modules } from '@/data/registry';
import { commit, useStore } from '@/data/storage/store';

import { useClock } from './clock';

function tidyModules(): void {
  for (const module of modules) {
    const patch = module.tidy?.(useStore.getState(), new Date()) ?? {};
    if (Object.keys(patch).length > 0) commit(patch);
  }
}

export function startHousekeeping(): () => void {
  tidyModules();
  return useClock.subscribe((clock, before) => clock.today !== before.today && tidyModules());
}
