import { getDocumentAsync } from 'expo-document-picker';
import { createStore, del, get, keys, set } from 'idb-keyval';

import { KnownError } from '@/lib/errors';

import type { Files } from './fileTypes';

/** Long enough for a browser to have started the download. */
const DOWNLOAD_MS = 60_000;

const database = createStore('daily-organizer-backups', 'files');

export const files: Files = {
  async pick() {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const { file, uri = '' } = assets?.[0] ?? {};
    return file && { size: file.size, text: () => file.text(), release: () => URL.revokeObjectURL(uri) };
  },
  open() {
    throw new Error('A browser cannot open a file into the app.');
  },
  async share(name, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
  },
  clearTemporary: () => undefined,
  folder: {
    list: () => keys<string>(database),
    async read(name) {
      const text = await get<string>(name, database);
      if (text === undefined) throw new KnownError('missing', `${name} is missing.`);
      return text;
    },
    write: (name, text) => set(name, text, database),
    remove: (name) => del(name, database),
  },
};
