import { flushStore } from '@/data/storage/persistence';
import { notifier } from '@/lib/platform/notifier';
import { systemAlarms } from '@/lib/platform/notifier/systemAlarms';

import { createScheduler } from './scheduler';
import { whenUnlocked } from './whenUnlocked';

/** The one scheduler, shared by the screens and the background tasks so that passes never overlap. */
export const scheduler = createScheduler({ notifier, systemAlarms, flushStore }, whenUnlocked);
