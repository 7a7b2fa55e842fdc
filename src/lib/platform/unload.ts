/** Has a browser ask before it unloads the page, until the returned function is called. A phone has no such step. */
export function warnBeforeUnload(): () => void {
  return () => undefined;
}
