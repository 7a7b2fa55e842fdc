import { type Collection } from '@/data/module';
import { collections } from '@/data/registry';
import type { KeyValueStore } from '@/lib/platform/keyValueTypes';

import type { State } from './store';
import {
  chunkKey,
  MIGRATIONS,
  NewerDataError,
  parseChunk,
  parseChunkKey,
  parseRoot,
  type Root,
  ROOT_KEY,
  toState,
} from './storedFormat';

export interface Salvage {
  state: State;
  /** False only when the stored lock setting was read, and is off. */
  mayBeLocked: boolean;
}

/** Damage is expected here: what cannot be read is left out. */
async function readOrSkip<Value>(read: () => Promise<Value>): Promise<Value | undefined> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof NewerDataError) throw error;
    return undefined;
  }
}

/** Without a root, every chunk counts, oldest first. */
async function findChunks(store: KeyValueStore): Promise<Root['chunks']> {
  const chunks: Root['chunks'] = {};
  const found = (await store.keys()).flatMap((key) => parseChunkKey(key) ?? []);
  for (const { collection, id } of found.sort((a, b) => a.id - b.id)) (chunks[collection] ??= []).push(id);
  return chunks;
}

/** Reads what it can of data that failed to load, one chunk at a time. It writes nothing. */
export async function salvage(store: KeyValueStore): Promise<Salvage> {
  const root = await readOrSkip(async () => parseRoot((await store.read([ROOT_KEY]))[0] ?? '', MIGRATIONS));
  const data = { ...root?.values };
  for (const [name, ids] of Object.entries(root?.chunks ?? (await findChunks(store)))) {
    const collection = (collections as Record<string, Collection<object>>)[name];
    const latest = new Map<unknown, object>();
    for (const key of ids.map((id) => chunkKey(name, id))) {
      const items = await readOrSkip(async () => parseChunk(key, (await store.read([key]))[0]));
      items?.forEach((item) => latest.set(collection?.keyOf(item) ?? item, item));
    }
    data[name] = [...latest.values()];
  }
  const state = toState(data, root?.version ?? MIGRATIONS.length + 1, MIGRATIONS);
  return { state, mayBeLocked: !root || state.lock.enabled };
}
