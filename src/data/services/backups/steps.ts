import { type Backup, type Fault, InvalidBackup } from '@/data/storage/backup/format';

import type { Copy } from './copies';

export type Task = 'create' | 'check' | 'restore' | 'erase';

/** The progress, question or result of what the user last asked for. */
export type Step =
  | { name: 'idle' | 'created' | 'erased' | 'tooLarge' }
  | { name: 'working'; task: Task; fraction?: number }
  | { name: 'failed'; task: Task; error: unknown }
  | { name: 'refused'; fault: Fault }
  | { name: 'preview'; backup: Backup }
  | { name: 'restored'; count: number; safetyCopy?: Copy };

export const failedStep = (task: Task, error: unknown): Step =>
  error instanceof InvalidBackup ? { name: 'refused', fault: error.fault } : { name: 'failed', task, error };
