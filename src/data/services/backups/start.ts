export function startBackups(): () => void {
  return () => undefined;
}
