import { collectionNames } from '@/data/registry';
import { KnownError } from '@/lib/errors';
import type { Entry, KeyValueStore } from '@/lib/platform/keyValueTypes';

import { type Chunk, rechunk } from './chunks';
import { inSlices, type Work } from './slices';
import type { State } from './store';
import {
  chunkKey,
  MIGRATIONS,
  parseChunk,
  parseChunkKey,
  parseRoot,
  ROOT_KEY,
  serializeRoot,
  toState,
  VALUE_NAMES,
} from './storedFormat';

type Layout = Record<string, readonly Chunk[]>;

interface Repository {
  /** Resolves with nothing on a fresh install. It writes nothing. */
  load(): Promise<State | undefined>;
  /** Stores all of the state, or rejects and leaves a whole one. Calls must not overlap. */
  save(state: State, options?: { readsBack?: boolean }): Promise<void>;
  /** Lets `save` replace data that could not be loaded. */
  abandonStored(): Promise<void>;
  /** Deletes the chunks that the stored state no longer needs. */
  sweep(): Promise<void>;
}

const keysOf = (layout: Layout): string[] =>
  Object.entries(layout).flatMap(([name, chunks]) => chunks.map(({ id }) => chunkKey(name, id)));

const mapValues = <From, To>(
  from: Record<string, From>,
  convert: (value: From, name: string) => To,
): Record<string, To> =>
  Object.fromEntries(Object.entries(from).map(([name, value]) => [name, convert(value, name)]));

/**
 * Changed records go into new chunks, and then one write of the root switches to them. Until that
 * write the old state is whole, and after it the new one is.
 */
export function createRepository(store: KeyValueStore, migrations = MIGRATIONS): Repository {
  const version = migrations.length + 1;
  let layout: Layout = {};
  /** What `layout` holds. */
  let held: State | undefined;
  let storedRoot: string | undefined;
  let isFresh = false;
  /** After a failed write, either root may be the stored one, so the chunks of both must stay. */
  let isRootCertain = false;
  let lastId = 0;
  const unused = new Set<string>();

  function takeStock(keys: readonly string[]): void {
    for (const key of keys) {
      const chunk = parseChunkKey(key);
      if (!chunk) continue;
      unused.add(key);
      lastId = Math.max(lastId, chunk.id);
    }
  }

  async function load(): Promise<State | undefined> {
    const [keys, [text]] = await Promise.all([store.keys(), store.read([ROOT_KEY])]);
    takeStock(keys);
    if (text === undefined) {
      if (unused.size > 0 || keys.includes(ROOT_KEY))
        throw new KnownError('damaged', 'The index is missing.');
      isFresh = true;
      return undefined;
    }
    const root = parseRoot(text, migrations);
    const wanted = Object.entries(root.chunks).flatMap(([name, ids]) => ids.map((id) => chunkKey(name, id)));
    const texts = wanted.length > 0 ? await store.read(wanted) : [];
    let next = 0;
    const found = mapValues(root.chunks, (ids, name) =>
      ids.map((id): Chunk => {
        const json = texts[next++];
        return { id, items: parseChunk(chunkKey(name, id), json), length: json?.length ?? 0 };
      }),
    );
    const records = mapValues(found, (chunks) =>
      ([] as object[]).concat(...chunks.map(({ items }) => items)),
    );
    const state = toState({ ...root.values, ...records }, root.version, migrations);

    layout = found;
    held = root.version === version ? state : undefined;
    storedRoot = text;
    isRootCertain = true;
    wanted.forEach((key) => unused.delete(key));
    return state;
  }

  function* plan(state: State): Work<{ next: Layout; added: Entry[] }> {
    const next: Layout = {};
    const added: Entry[] = [];
    for (const name of collectionNames) {
      const add = (text: string): number => {
        added.push([chunkKey(name, ++lastId), text]);
        return lastId;
      };
      const stored = layout[name] ?? [];
      const chunks = held?.[name] === state[name] ? stored : yield* rechunk(stored, state[name], add);
      if (chunks.length > 0) next[name] = chunks;
    }
    return { next, added };
  }

  async function readBack(entries: Entry[]): Promise<void> {
    const texts = await store.read(entries.map(([key]) => key));
    if (entries.some(([, text], index) => text !== texts[index]))
      throw new KnownError('incomplete', 'The data was not stored in full.');
  }

  /** Gives back the room that a failed save took, unless its root was stored after all. */
  async function rollBack(): Promise<void> {
    const [text] = await store.read([ROOT_KEY]);
    isRootCertain = storedRoot !== undefined && text === storedRoot;
    await sweep();
  }

  async function save(state: State, { readsBack = false } = {}): Promise<void> {
    const { next, added } = await inSlices(plan(state));
    const root = serializeRoot({
      version,
      values: Object.fromEntries(VALUE_NAMES.map((name) => [name, state[name]])),
      chunks: mapValues(next, (chunks) => chunks.map(({ id }) => id)),
    });
    if (root === storedRoot && isRootCertain) return;

    // An empty root goes first, so that chunks without a root always mean damage.
    const opening: Entry[] = isFresh ? [[ROOT_KEY, serializeRoot({ version, values: {}, chunks: {} })]] : [];
    added.forEach(([key]) => unused.add(key));
    isRootCertain = false;
    try {
      if (readsBack) {
        await store.write(opening, added);
        await readBack(added);
        await store.write([[ROOT_KEY, root]]);
      } else {
        await store.write(opening, added, [[ROOT_KEY, root]]);
      }
    } catch (error) {
      // The write's error is the one to show. Chunks left here go with a later sweep.
      await Promise.allSettled([rollBack()]);
      throw error;
    }

    const changed = (from: Layout): Layout =>
      mapValues(from, (chunks, name) => (layout[name] === next[name] ? [] : chunks));
    keysOf(changed(layout)).forEach((key) => unused.add(key));
    keysOf(changed(next)).forEach((key) => unused.delete(key));
    [layout, held, storedRoot, isRootCertain, isFresh] = [next, state, root, true, false];
  }

  async function sweep(): Promise<void> {
    const keys = [...unused];
    if (!isRootCertain || keys.length === 0) return;
    await store.remove(keys);
    keys.forEach((key) => unused.delete(key));
  }

  return { load, save, sweep, abandonStored: async () => takeStock(await store.keys()) };
}
