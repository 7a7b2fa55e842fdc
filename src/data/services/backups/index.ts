import { persistence } from '@/data/storage/persistence';
import { files } from '@/lib/platform/files';

import { createBackups } from './createBackups';

export const backups = createBackups(files, persistence);

export const { useBackups } = backups;
