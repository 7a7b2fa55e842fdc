export function startPremium(): () => void {
  return () => undefined;
}
