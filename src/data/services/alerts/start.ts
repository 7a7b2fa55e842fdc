import { lifecycle } from '@/lib/platform/lifecycle';
import { registerAlertTasks } from '@/lib/platform/notifier/tasks';

import { reportFailure } from '../notices';
import { scheduler } from './appScheduler';

export function startAlerts(): () => void {
  registerAlertTasks().catch(reportFailure);
  return scheduler.start(lifecycle);
}
