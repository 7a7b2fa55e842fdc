import { flushStore, whenLoaded } from '@/data/storage/persistence';
import type { AlertEvent } from '@/lib/platform/notifier/notifier';
import { defineAlertTasks } from '@/lib/platform/notifier/tasks';

import { refreshClock } from '../clock';
import { scheduler } from './appScheduler';
import { handleAlertEvent } from './events';

async function work(event?: AlertEvent): Promise<boolean> {
  await whenLoaded();
  refreshClock();
  if (event) handleAlertEvent(event, new Date());
  const isComplete = await scheduler.refill();
  await flushStore();
  return isComplete;
}

defineAlertTasks(work);
