import { useEffect } from 'react';

import { confirm } from '@/components/ui/dialogs';
import { accessOf } from '@/data/lock/machine';
import { currentTexts } from '@/data/services/context';
import { switchLock } from '@/data/services/lock/actions';
import { useLockSession } from '@/data/services/lock/session';
import { reportFailure } from '@/data/services/notices';
import { useStore } from '@/data/storage/store';

import { lockMessages } from './messages';

async function explain(): Promise<void> {
  const { title, message, turnOff, keepOn } = currentTexts(lockMessages).unprotected;
  if (await confirm({ title, message, confirmLabel: turnOff, cancelLabel: keepOn })) await switchLock(false);
}

/** Says why the app opened without a check, each time that it does. */
export function useUnprotectedNotice(): void {
  useEffect(
    () =>
      useLockSession.subscribe((session, before) => {
        const wasLocked = accessOf(before, useStore.getState().lock.enabled) === 'locked';
        if (wasLocked && session.isAdmitted && session.lastResult === 'unprotected') {
          explain().catch(reportFailure);
        }
      }),
    [],
  );
}
