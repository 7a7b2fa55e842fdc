export function startLock(): () => void {
  return () => undefined;
}
