import type { Files } from '@/lib/platform/fileTypes';

export function memoryFiles() {
  const kept = new Map<string, string>();
  const files = {
    kept,
    shared: [] as { name: string; text: string }[],
    /** What the picker returns. */
    picked: '',
    pick: async () => files.open(),
    open: () => ({ size: Buffer.byteLength(files.picked), text: async () => files.picked, release() {} }),
    share: async (name, text) => void files.shared.push({ name, text }),
    clearTemporary() {},
    folder: {
      list: async () => [...kept.keys()],
      read: async (name) => kept.get(name) ?? Promise.reject(new Error('No such file')),
      write: async (name, text) => void kept.set(name, text),
      remove: async (name) => void kept.delete(name),
    },
  } satisfies Files & Record<string, unknown>;
  return files;
}
