import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { KnownError } from '@/lib/errors';

import type { Files, IncomingFile } from './fileTypes';

const kept = (): Directory => new Directory(Paths.document, 'backups');
const outgoing = (): Directory => new Directory(Paths.cache, 'outgoing');
const unfinished = (): Directory => new Directory(Paths.cache, 'unfinished');

const contentsOf = (directory: Directory): (File | Directory)[] => (directory.exists ? directory.list() : []);

function discard(item: File | Directory): void {
  if (item.exists) item.delete();
}

async function writeChecked(directory: Directory, name: string, text: string): Promise<File> {
  directory.create({ idempotent: true, intermediates: true });
  const file = new File(directory, name);
  try {
    await file.write(text);
    if ((await file.text()) !== text) throw new KnownError('incomplete', 'The file was not written in full.');
    return file;
  } catch (error) {
    discard(file);
    throw error;
  }
}

/** iOS hands over a copy in an inbox of the app's own. Android lends the original, which must stay. */
function open(uri: string): IncomingFile {
  const file = new File(uri);
  const isCopy = Platform.OS === 'ios' && /\/(Documents\/|tmp\/[^/]+-)Inbox\/[^/]+$/.test(uri);
  return { size: file.size, text: () => file.text(), release: () => isCopy && discard(file) };
}

export const files: Files = {
  async pick() {
    // Any type, since Android labels JSON in several ways and users rename files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    return assets?.[0] && open(assets[0].uri);
  },
  open,
  async share(name, text) {
    discard(outgoing());
    const file = await writeChecked(outgoing(), name, text);
    try {
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } finally {
      // On Android the receiving app may read the file after the sheet has closed.
      if (Platform.OS === 'ios') discard(file);
    }
  },
  clearTemporary(ageMs) {
    const inbox = new Directory(Paths.document, 'Inbox');
    for (const item of [outgoing(), unfinished(), inbox].flatMap(contentsOf)) {
      if (Math.abs(Date.now() - (item.info().modificationTime ?? 0)) >= ageMs) item.delete();
    }
  },
  folder: {
    list: async () => contentsOf(kept()).map((file) => file.name),
    read: (name) => new File(kept(), name).text(),
    async write(name, text) {
      const file = await writeChecked(unfinished(), name, text);
      kept().create({ idempotent: true, intermediates: true });
      await file.move(new File(kept(), name), { overwrite: true });
    },
    remove: async (name) => discard(new File(kept(), name)),
  },
};
