import { accessOf, launched, shouldPrompt } from '@/data/lock/machine';
import { dismissNotice, reportFailure } from '@/data/services/notices';
import { useStore } from '@/data/storage/store';
import { onIncomingLink } from '@/lib/platform/comingAndGoing';
import { lifecycle } from '@/lib/platform/lifecycle';
import { privacyScreen } from '@/lib/platform/privacyScreen';

import { promptOwner, withdrawPrompt } from './prompt';
import { readClocks, send, useLockSession } from './session';

const restart = (): void => useLockSession.setState(launched(lifecycle.current()), true);

/** Feeds the machine, and carries out what it decides. */
export function startLock(): () => void {
  let isShielded = false;
  let wasLocked = false;

  const act = (): void => {
    const session = useLockSession.getState();
    const { enabled } = useStore.getState().lock;

    // Android can flag its window only while it has one.
    if (enabled !== isShielded && session.presence !== 'background') {
      isShielded = enabled;
      privacyScreen.setShielded(enabled).catch(reportFailure);
    }

    const isLocked = accessOf(session, enabled) === 'locked';
    if (isLocked && !wasLocked) {
      dismissNotice();
      privacyScreen.closeSystemSheets().catch(reportFailure);
    }
    wasLocked = isLocked;

    if (shouldPrompt(session, enabled)) void promptOwner('unlock');
  };

  restart();
  const stops = [
    useLockSession.subscribe(act),
    useStore.subscribe(act),
    lifecycle.subscribe((presence) => send({ type: 'presence', presence, at: readClocks() })),
    onIncomingLink(() => send({ type: 'link' })),
  ];
  act();

  return () => {
    stops.forEach((stop) => stop());
    withdrawPrompt();
    // Android can keep JavaScript alive after the app is closed. The next opening is a launch.
    restart();
  };
}
