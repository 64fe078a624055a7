import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../services/KeyValueStore';

/** Uses AsyncStorage's default store, because its folder is marked to stay out of iCloud backups. */
export const keyValues: KeyValueStore = {
  get: key => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  // The library's own `clear` deletes that folder, and the mark is lost until the next launch.
  clear: async () => AsyncStorage.removeMany(await AsyncStorage.getAllKeys()),
};
