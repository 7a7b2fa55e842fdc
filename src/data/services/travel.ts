import { flushStore } from '@/data/storage/persistence';

import { useClock } from './clock';
import { hasUnsavedInput, useDrafts } from './drafts';
import { reportFailure } from './notices';

/** After a zone change, calls `adopt` as soon as that can lose neither input nor an unwritten change. */
export function followTimeZone(adopt: () => Promise<void>): () => void {
  let adopted = useClock.getState().timeZone;
  const check = (): void => {
    const { timeZone } = useClock.getState();
    if (timeZone === adopted || hasUnsavedInput()) return;
    adopted = timeZone;
    flushStore().then(adopt).catch(reportFailure);
  };
  const stops = [useClock.subscribe(check), useDrafts.subscribe(check)];
  return () => stops.forEach((stop) => stop());
}
