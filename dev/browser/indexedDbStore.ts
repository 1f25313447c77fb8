import { createStore, del, get, keys, set } from 'idb-keyval';

import type { KeyValueStore } from '@/services/storage/keyValueStore';

export function createIndexedDbStore(databaseName: string): KeyValueStore {
  const objectStore = createStore(databaseName, 'values');
  return {
    get: async (key) => (await get<string>(key, objectStore)) ?? null,
    set: (key, value) => set(key, value, objectStore),
    remove: (key) => del(key, objectStore),
    listKeys: () => keys<string>(objectStore),
  };
}
