import { admits } from '@/data/lock/machine';

import { promptOwner } from './prompt';

/** One check, whatever the lock's setting. A device with no screen lock has nothing to check, and passes. */
export async function confirmOwner(): Promise<boolean> {
  return admits(await promptOwner('confirm'));
}
