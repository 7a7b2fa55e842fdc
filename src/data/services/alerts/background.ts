import { flushStore, whenLoaded } from '@/data/storage/persistence';
import type { AlertEvent } from '@/lib/platform/notifier/notifier';
import { defineAlertTasks } from '@/lib/platform/notifier/tasks';

import { refreshClock } from '../clock';
import { noteTime } from '../premium/status';
import { scheduler } from './appScheduler';
import { handleAlertEvent } from './events';
import { whenUnlocked } from './whenUnlocked';

async function work(event?: AlertEvent): Promise<boolean> {
  await whenLoaded();
  refreshClock();
  noteTime();
  if (event) handleAlertEvent(event, new Date(), whenUnlocked);
  const isComplete = await scheduler.refill();
  await flushStore();
  return isComplete;
}

defineAlertTasks(work);
