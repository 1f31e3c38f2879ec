// A browser has no keychain, so its keys lie in the site's own storage.
import type { Vault } from '@/lib/ports';
import { storage } from './storage';

export const vault: Vault = {
  get: storage.get,
  set: (key, value) => storage.set([[key, value]]),
  remove: (key) => storage.remove([key]),
};
