import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './keyValueTypes';

export const keyValueStore: KeyValueStore = {
  // A phone runs one copy of the app.
  claim: () => Promise.resolve(),
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    if (keys.length === 0) return [];
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? undefined);
  },
  async write(...batches) {
    for (const batch of batches) if (batch.length > 0) await AsyncStorage.multiSet(batch);
  },
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
