import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/services/storage/keyValueStore';

/** For small values only: Android writes an entry over about 2 MB but cannot read it back. */
export const settingsStore: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  listKeys: async () => [...(await AsyncStorage.getAllKeys())],
};
