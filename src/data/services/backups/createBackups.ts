import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { allPlans } from '@/data/derived';
import { initialBackups } from '@/data/device/backups';
import { emptyRecords } from '@/data/registry';
import { currentContext, currentTexts } from '@/data/services/context';
import { useDrafts } from '@/data/services/drafts';
import { openWhenReady } from '@/data/services/destination';
import { dismissNotice, reportFailure } from '@/data/services/notices';
import { defaultSettings } from '@/data/settings/defaults';
import { type Backup, type Fault, InvalidBackup, SIZE_LIMIT } from '@/data/storage/backup/format';
import { readBackup } from '@/data/storage/backup/read';
import { fileNameAt, isTooLarge, writeBackup } from '@/data/storage/backup/write';
import type { Persistence } from '@/data/storage/createPersistence';
import { commit, type State, useStore } from '@/data/storage/store';
import { localDay, MINUTE_MS } from '@/lib/dates/wallClock';
import { messageOf } from '@/lib/errors';
import type { Files, IncomingFile } from '@/lib/platform/fileTypes';

import { type Copy, dropOldCopies, listCopies, makeCopy } from './copies';
import { limitMessages } from './messages';
import { countRecords, isWeeklyCopyDue } from './rules';

export type Task = 'create' | 'check' | 'restore' | 'erase';

export type Step =
  | { name: 'idle' | 'created' | 'erased' }
  | { name: 'working'; task: Task; fraction?: number }
  | { name: 'failed'; task: Task; cause: string }
  | { name: 'refused'; fault: Fault }
  | { name: 'preview'; backup: Backup }
  | { name: 'restored'; count: number; safetyCopy?: Copy };

export interface Backups {
  /** It lives outside the screens, since the lock may unmount them while the picker is open. */
  useBackups: UseBoundStore<StoreApi<{ step: Step; copies: readonly Copy[] }>>;
  refreshCopies(): Promise<void>;
  /** Shares the present state, or what was salvaged of it. */
  createBackup(salvaged?: State): Promise<void>;
  shareCopy(copy: Copy): Promise<void>;
  previewPicked(): Promise<void>;
  previewOpened(uri: string): Promise<void>;
  previewCopy(copy: Copy): Promise<void>;
  previewSalvaged(salvaged: State): Promise<void>;
  /** Restores the previewed backup over the present state, or over what was salvaged of it. */
  confirmRestore(salvaged?: State): Promise<void>;
  eraseAll(): Promise<void>;
  /** Makes the weekly copy if it is due, and deletes temporary files. */
  upkeep(): Promise<void>;
  /** Closes a preview or a result. */
  dismiss(): void;
}

/** The app that a backup was shared to may take this long to read it. */
const TEMPORARY_FILE_MS = 10 * MINUTE_MS;

const IDLE: Step = { name: 'idle' };

/** The state with other records in it. The device's slices stay, less the snoozes of what is gone. */
function withContent(state: State, { records, settings = state.settings }: Omit<Backup, 'createdAt'>): State {
  const plans = state.alerts.snoozes.length > 0 ? allPlans(records, currentContext()) : [];
  const snoozes = state.alerts.snoozes.filter(({ planId }) => plans.some(({ id }) => id === planId));
  const alerts = snoozes.length < state.alerts.snoozes.length ? { ...state.alerts, snoozes } : state.alerts;
  return { ...state, ...records, settings, alerts };
}

export function createBackups(files: Files, persistence: Persistence, onRestored: () => void): Backups {
  const useBackups: Backups['useBackups'] = create(() => ({
    step: IDLE as Step,
    copies: [] as readonly Copy[],
  }));
  const currentStep = (): Step => useBackups.getState().step;
  const show = (step: Step): void => useBackups.setState({ step });
  const refreshCopies = async (): Promise<void> =>
    useBackups.setState({ copies: await listCopies(files.folder) });
  let lastJob = Promise.resolve();

  /** One job at a time, so that a weekly copy cannot outlive an erase, nor two restores mix. */
  const inTurn = (job: () => Promise<void>): Promise<void> => (lastJob = lastJob.then(job, job));

  function perform(task: Task, work: () => Promise<Step>): Promise<void> {
    show({ name: 'working', task });
    return inTurn(async () => {
      show({ name: 'working', task });
      try {
        show(await work());
      } catch (error) {
        const isRefusal = error instanceof InvalidBackup;
        show(
          isRefusal
            ? { name: 'refused', fault: error.fault }
            : { name: 'failed', task, cause: messageOf(error) },
        );
      }
    });
  }

  async function check(text: string): Promise<Step> {
    const backup = await readBackup(text, (fraction) => show({ name: 'working', task: 'check', fraction }));
    return { name: 'preview', backup };
  }

  async function checkFile(file: IncomingFile): Promise<Step> {
    try {
      if (file.size > SIZE_LIMIT) throw new InvalidBackup({ kind: 'tooLarge' });
      return await check(await file.text());
    } finally {
      file.release();
    }
  }

  /** The app may have locked meanwhile, or have been opened by the file. */
  function previewFile(open: () => IncomingFile): Promise<void> {
    openWhenReady('/backup');
    return perform('check', () => checkFile(open()));
  }

  async function replaceWith(next: State): Promise<void> {
    const present = useStore.getState();
    const changes = Object.entries(next).filter(([name, value]) => present[name as keyof State] !== value);
    await persistence.replaceStored(Object.fromEntries(changes));
    useDrafts.setState({}, true);
    dismissNotice();
  }

  async function restore(backup: Backup, salvaged?: State): Promise<Step> {
    const before = salvaged ?? useStore.getState();
    const safetyCopy =
      countRecords(before) > 0 ? await makeCopy(files.folder, 'safety', before, new Date()) : undefined;
    await replaceWith(withContent(salvaged ?? useStore.getState(), backup));
    onRestored();
    // The restore has happened, whatever becomes of the tidying.
    if (safetyCopy) await dropOldCopies(files.folder, safetyCopy).then(refreshCopies).catch(reportFailure);
    return { name: 'restored', count: countRecords(backup.records), safetyCopy };
  }

  async function share(text: string, madeAt: Date): Promise<Step> {
    if (isTooLarge(text)) throw new Error(currentTexts(limitMessages).tooLarge);
    await files.share(fileNameAt(madeAt), text);
    return { name: 'created' };
  }

  async function backUp(salvaged?: State): Promise<Step> {
    const now = new Date();
    const step = await share(await writeBackup(salvaged ?? useStore.getState(), now), now);
    if (!salvaged) commit({ backups: { ...useStore.getState().backups, lastBackupAt: now.toISOString() } });
    return step;
  }

  async function erase(): Promise<Step> {
    const emptied = withContent(useStore.getState(), { records: emptyRecords, settings: defaultSettings });
    await replaceWith({ ...emptied, backups: initialBackups });
    for (const name of await files.folder.list()) await files.folder.remove(name);
    files.clearTemporary(0);
    await Promise.all([persistence.purgeStore(), refreshCopies()]);
    return { name: 'erased' };
  }

  async function upkeep(): Promise<void> {
    files.clearTemporary(TEMPORARY_FILE_MS);
    const [state, now] = [useStore.getState(), new Date()];
    // Copies of nothing would push out the ones worth having.
    if (countRecords(state) === 0 || !isWeeklyCopyDue(await listCopies(files.folder), localDay(now))) return;
    await dropOldCopies(files.folder, await makeCopy(files.folder, 'weekly', state, now));
    await refreshCopies();
  }

  return {
    useBackups,
    refreshCopies,
    createBackup: (salvaged) => perform('create', () => backUp(salvaged)),
    shareCopy: ({ name, madeAt }) =>
      perform('create', async () => share(await files.folder.read(name), new Date(madeAt))),
    // Some browsers never report a cancelled picker, so nothing waits for one.
    previewPicked: () =>
      files.pick().then(
        (file) => file && previewFile(() => file),
        (error: unknown) => show({ name: 'failed', task: 'check', cause: messageOf(error) }),
      ),
    previewOpened: (uri) => previewFile(() => files.open(uri)),
    previewCopy: ({ name }) => perform('check', async () => check(await files.folder.read(name))),
    previewSalvaged: (salvaged) =>
      perform('check', async () => check(await writeBackup(salvaged, new Date()))),
    async confirmRestore(salvaged) {
      const step = currentStep();
      if (step.name === 'preview') await perform('restore', () => restore(step.backup, salvaged));
    },
    eraseAll: () => perform('erase', erase),
    upkeep: () => inTurn(upkeep),
    dismiss: () => currentStep().name !== 'working' && show(IDLE),
  };
}
