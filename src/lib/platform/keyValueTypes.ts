export type Entry = [key: string, value: string];

export interface KeyValueStore {
  /** Resolves once no other copy of the app can write. `onWait` is called if one has to close first. */
  claim(onWait: () => void): Promise<void>;
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<(string | undefined)[]>;
  /** A batch may be stored in part, but never before all of the batch ahead of it. */
  write(...batches: Entry[][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}
