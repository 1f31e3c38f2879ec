// A host for Hermes that measures how long the JS thread is blocked. A block ends wherever a phone would return to
// its event loop: at a yield, a timer, or a call to native storage.
import { createDiagnostics } from '@/lib/diagnostics';
import type { Services } from '@/services';
import type { StoredPhone } from '../testing/storedPhone';

export function createTimedHost({ storage, keychain }: StoredPhone, now: number) {
  let blockStartedAt = performance.now();
  let longestBlockMs = 0;
  const timers: (() => unknown)[] = [];

  async function endBlock<T>(runNatively: () => T): Promise<T> {
    longestBlockMs = Math.max(longestBlockMs, performance.now() - blockStartedAt);
    const result = runNatively();
    blockStartedAt = performance.now();
    return result;
  }

  const listEntries = (prefix: string) => Object.entries(storage).filter(([key]) => key.startsWith(prefix));
  const clock = {
    now: () => now,
    uptime: () => performance.now(),
    after(_delayMs: number, run: () => void) {
      timers.push(run);
      return () => {};
    },
  };

  const host: Services = {
    platform: 'android',
    clock,
    randomBytes: (length) => Uint8Array.from({ length }, () => Math.random() * 256),
    storage: {
      get: (key) => endBlock(() => storage[key] ?? null),
      keys: (prefix) => endBlock(() => listEntries(prefix).map(([key]) => key)),
      entries: (prefix) => endBlock(() => listEntries(prefix)),
      set: (entries) => endBlock(() => entries.forEach(([key, value]) => (storage[key] = value))),
      remove: (keys) => endBlock(() => keys.forEach((key) => delete storage[key])),
    },
    vault: {
      get: (key) => endBlock(() => keychain[key] ?? null),
      set: (key, value) => endBlock(() => void (keychain[key] = value)),
      remove: (key) => endBlock(() => void delete keychain[key]),
    },
    foreground: { isForeground: () => true, subscribe: () => () => {} },
    diagnostics: createDiagnostics(clock),
    yieldToEventLoop: () => endBlock(() => {}),
    localUnits: 'metric',
    localTimeZone: 'UTC',
    getSystemClockFormat: () => '24h',
    cloud: null,
    bluetooth: null,
    alarms: null,
    raceService: null,
  };

  return {
    host,

    /** Runs the timers that are set, each as a block of its own. */
    async runTimers(): Promise<void> {
      for (const run of timers.splice(0)) {
        await run();
        await host.yieldToEventLoop();
      }
    },

    async measure(work: () => Promise<unknown>): Promise<{ totalMs: number; longestBlockMs: number }> {
      const startedAt = (blockStartedAt = performance.now());
      longestBlockMs = 0;
      await work();
      await host.yieldToEventLoop();
      return { totalMs: performance.now() - startedAt, longestBlockMs };
    },
  };
}
