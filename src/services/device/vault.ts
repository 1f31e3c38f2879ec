import * as SecureStore from 'expo-secure-store';
import type { Vault } from '@/lib/ports';

// Readable by a locked phone that Bluetooth wakes, and never copied to a backup or another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
