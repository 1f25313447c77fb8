import type { KeyValueStore } from '@/services/storage/keyValueStore';

/** A write is a call of `set` or `remove`. A failed write changes nothing. */
export interface MemoryStore extends KeyValueStore {
  entries: Map<string, string>;
  /** Writes attempted so far, failed ones included. */
  writeCount: number;
  /** While true, every write rejects. */
  shouldFailWrites: boolean;
  /** Makes one write reject: 1 is the next write, 2 the one after it. */
  failNthWrite: (writeNumber: number) => void;
}

export function createMemoryStore(initialEntries: Record<string, string> = {}): MemoryStore {
  let failingWriteCount: number | null = null;

  function beginWrite(key: string): void {
    store.writeCount += 1;
    if (store.shouldFailWrites || store.writeCount === failingWriteCount) {
      throw new Error(`Write ${store.writeCount} to key ${key} failed as the test requested.`);
    }
  }

  const store: MemoryStore = {
    entries: new Map(Object.entries(initialEntries)),
    writeCount: 0,
    shouldFailWrites: false,
    failNthWrite(writeNumber) {
      failingWriteCount = store.writeCount + writeNumber;
    },
    get: async (key) => store.entries.get(key) ?? null,
    async set(key, value) {
      beginWrite(key);
      store.entries.set(key, value);
    },
    async remove(key) {
      beginWrite(key);
      store.entries.delete(key);
    },
    listKeys: async () => [...store.entries.keys()],
  };
  return store;
}
