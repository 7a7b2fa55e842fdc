import { lifecycle } from './lifecycle';

/** Android stops all timers in the background, where a save must still reach its end. */
export function pause(): Promise<void> {
  return new Promise((resolve) => {
    if (lifecycle.current() === 'background') return resolve();
    const timer = setTimeout(resume);
    const stopListening = lifecycle.subscribe(resume);
    function resume(): void {
      clearTimeout(timer);
      stopListening();
      resolve();
    }
  });
}
