import { useStorageStatus } from '@/data/storage/persistence';
import { lifecycle } from '@/lib/platform/lifecycle';
import { notifier } from '@/lib/platform/notifier';
import { registerAlertTasks } from '@/lib/platform/notifier/tasks';

import { reportFailure } from '../notices';
import { scheduler } from './appScheduler';

export function startAlerts(): () => void {
  registerAlertTasks().catch(reportFailure);
  const stopScheduler = scheduler.start(lifecycle);
  // A browser tab that handed the data to a newer one hands over the alerts too.
  const stopWatching = useStorageStatus.subscribe(({ phase }) => {
    if (phase !== 'otherTab') return;
    stopScheduler();
    notifier.cancelAll().catch(reportFailure);
  });
  return () => {
    stopScheduler();
    stopWatching();
  };
}
