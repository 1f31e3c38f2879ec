import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/lib/ports';

const keys = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

// AsyncStorage refuses an empty list.
export const storage: KeyValueStore = {
  keys,
  get: (key) => AsyncStorage.getItem(key),
  async entries(prefix) {
    const found = await keys(prefix);
    return found.length > 0
      ? (await AsyncStorage.multiGet(found)).map(([key, value]) => [key, value ?? ''])
      : [];
  },
  async set(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async remove(doomed) {
    if (doomed.length > 0) await AsyncStorage.multiRemove(doomed);
  },
};
