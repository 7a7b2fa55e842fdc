import { askForAlertPermission } from '@/data/services/alerts/permission';
import { currentPlans } from '@/data/services/context';
import { reportFailure } from '@/data/services/notices';
import { persistence } from '@/data/storage/persistence';
import { files } from '@/lib/platform/files';

import { createBackups } from './createBackups';

/** On a new phone nothing else would ask, and the restored reminders would stay silent. */
function askToAlert(): void {
  if (currentPlans().some((plan) => plan.alerts.length > 0)) askForAlertPermission().catch(reportFailure);
}

export const backups = createBackups(files, persistence, askToAlert);

export const { useBackups } = backups;
