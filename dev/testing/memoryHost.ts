// A phone's storage, keychain and screen state, in memory. Reusing one across two sets of stores is a restart.
import { createDiagnostics } from '@/lib/diagnostics';
import type { Clock, KeyValueStore } from '@/lib/ports';
import { createSignal } from '@/lib/signal';
import type { Services } from '@/services';
import { seeded } from './seeded';

export interface MemoryStorage extends KeyValueStore {
  data: Map<string, string>;
  /** How many more entries can be written before writes fail, as on a full disk or at a kill. */
  writesLeft: number;
}

function createMemoryStorage(): MemoryStorage {
  const data = new Map<string, string>();
  const storage: MemoryStorage = {
    data,
    writesLeft: Infinity,
    get: async (key) => data.get(key) ?? null,
    keys: async (prefix) => [...data.keys()].filter((key) => key.startsWith(prefix)),
    entries: async (prefix) => [...data].filter(([key]) => key.startsWith(prefix)),
    async set(entries) {
      for (const [key, value] of entries) {
        if (storage.writesLeft-- <= 0) throw new Error('database or disk is full');
        data.set(key, value);
      }
    },
    remove: async (keys) => keys.forEach((key) => data.delete(key)),
  };
  return storage;
}

export interface MemoryHost extends Services {
  storage: MemoryStorage;
  secrets: Map<string, string>;
  setForeground(isForeground: boolean): void;
}

/** It has no cloud, radio or alarms: spread those over it. */
export function createMemoryHost(clock: Clock, seed: number | string): MemoryHost {
  const secrets = new Map<string, string>();
  const front = createSignal<boolean>();
  let inFront = true;
  return {
    platform: 'ios',
    clock,
    randomBytes: seeded(seed).bytes,
    storage: createMemoryStorage(),
    secrets,
    vault: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    foreground: { isForeground: () => inFront, subscribe: front.subscribe },
    setForeground: (isForeground) => front.emit((inFront = isForeground)),
    diagnostics: createDiagnostics(clock),
    yieldToEventLoop: async () => {},
    localUnits: 'metric',
    localTimeZone: 'UTC',
    getSystemClockFormat: () => '24h',
    cloud: null,
    bluetooth: null,
    alarms: null,
    raceService: null,
  };
}
