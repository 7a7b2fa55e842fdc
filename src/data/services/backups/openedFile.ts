import { backups } from '.';

/** Takes a file that was opened into the app to the restore preview, and lets other links through. */
export function redirectOpenedFile({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!/^(content|file):\/\//i.test(path)) return path;
  void backups.previewOpened(path);
  return initial ? '/' : null;
}
