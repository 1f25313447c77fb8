import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/storage/keyValueStore';
import { readRecord, serializeRecord } from '@/services/storage/record';
import type { SaveQueue } from '@/services/storage/saveQueue';
import { createId } from '@/utils/id';

interface RecordStoreOptions<Value> {
  key: 'settings' | 'inventory';
  schema: ZodType<Value>;
  defaultValue: Value;
  keyValueStore: KeyValueStore;
  saveQueue: SaveQueue;
}

export interface RecordState<Value> {
  value: Value;
  /** While set, `value` starts from the default and no write touches the stored record. */
  isUnreadable: boolean;
  loadValue: () => Promise<void>;
  updateValue: (update: (value: Value) => Value) => void;
  /** Writes at once. Only a task of the save queue may call it. */
  writeValue: () => Promise<void>;
  /** Keeps a copy of the unreadable record under another key, and stores `value` in its place. */
  replaceUnreadableRecord: () => void;
}

export type RecordStore<Value> = StoreApi<RecordState<Value>>;

/** Creates the store of a value that is saved whole, as one record. */
export function createRecordStore<Value>(options: RecordStoreOptions<Value>): RecordStore<Value> {
  const { key, schema, defaultValue, keyValueStore, saveQueue } = options;

  function enqueueWrite(write: () => Promise<void>): void {
    saveQueue.enqueueTask({ key, subject: key, write });
  }

  return createStore<RecordState<Value>>((set, get) => ({
    value: defaultValue,
    isUnreadable: false,

    loadValue: async () => {
      try {
        const value = await readRecord(keyValueStore, key, schema);
        set({ value: value ?? defaultValue, isUnreadable: false });
      } catch {
        set({ isUnreadable: true });
      }
    },

    updateValue: (update) => {
      set({ value: update(get().value) });
      enqueueWrite(get().writeValue);
    },

    writeValue: async () => {
      if (get().isUnreadable) throw new Error(`Record "${key}" is unreadable and stays untouched`);
      await keyValueStore.set(key, serializeRecord(schema.parse(get().value)));
    },

    replaceUnreadableRecord: () =>
      enqueueWrite(async () => {
        const text = await keyValueStore.get(key);
        if (text !== null) await keyValueStore.set(`unreadable.${key}.${createId()}`, text);
        set({ isUnreadable: false });
        await get().writeValue();
      }),
  }));
}
