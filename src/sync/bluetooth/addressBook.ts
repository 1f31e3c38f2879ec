// The addresses that advertise the team's service, and which of them is worth dialling. An address only hints at
// a phone: it changes every few minutes, and who it is becomes known by a handshake alone.
import type { Ending } from './channel';

const FRESH_MS = 15_000;
/** Over two renewals of the scan. A van that was away for longer is dialled as a newcomer. */
const FORGET_MS = 70_000;
/** Most failures pass at once, and a sleeping phone has no timer to wait on. */
const FREE_RETRIES = 4;
const BACKOFF_MS = { first: 1000, most: 20_000 };
/** Twin links may share one radio connection and fall together. The rest lets the other phone redial alone. */
const REST_MS: Partial<Record<Ending, number>> = { duplicate: 5000, crowded: 10_000, refused: 60_000 };

export interface Entry {
  address: string;
  device: number | null;
  seenAt: number;
  /** `guess`: its link was just lost, and it may still be there. `gone`: it was dialled in vain since it was seen. */
  presence: 'seen' | 'guess' | 'gone';
  /** It is being dialled, or a link that was dialled to it is open. */
  isBusy: boolean;
  failures: number;
  notBefore: number;
}

export type AddressBook = ReturnType<typeof createAddressBook>;

export function createAddressBook(elapsed: () => number, jittered: (ms: number) => number) {
  const entries = new Map<string, Entry>();
  const partings = new Map<number | null, { at: number; restMs: number }>();
  const partedAt = ({ device }: Entry) => (device === null ? -2 : (partings.get(device)?.at ?? -1));

  function backOff(entry: Entry, leastMs = 0): void {
    const doublings = ++entry.failures - FREE_RETRIES - 1;
    const waitMs = doublings < 0 ? 0 : jittered(Math.min(BACKOFF_MS.first * 2 ** doublings, BACKOFF_MS.most));
    entry.notBefore = elapsed() + Math.max(waitMs, leastMs);
    entry.isBusy = false;
  }

  return {
    backOff,
    clear: (): void => entries.clear(),

    /** Says whether the address had been out of sight. */
    sight(address: string): boolean {
      const entry = entries.get(address);
      const isNews = entry?.presence !== 'seen' || elapsed() - entry.seenAt > FRESH_MS;
      const blank = { address, device: null, isBusy: false, failures: 0, notBefore: 0 };
      entries.set(address, Object.assign(entry ?? blank, { seenAt: elapsed(), presence: 'seen' as const }));
      return isNews;
    },

    /** `dialled` is null where the peer made the call. */
    noteEnding(ending: Ending, device: number | null, dialled: Entry | null): void {
      const restMs = REST_MS[ending] ?? 0;
      if (dialled) backOff(dialled, restMs);
      if (device === null || ending === 'duplicate') return;
      partings.set(device, { at: elapsed(), restMs });
      for (const entry of entries.values()) {
        if (entry.device !== device || restMs > 0) continue;
        Object.assign(entry, { seenAt: elapsed(), presence: ending === 'leaving' ? 'gone' : 'guess' });
        if (ending === 'lost') entry.failures = 0;
      }
    },

    /** Strangers first, then whoever has gone longest without a link. */
    candidates(linked: readonly (number | null)[]): Entry[] {
      const now = elapsed();
      const ready: Entry[] = [];
      for (const entry of entries.values()) {
        if (entry.isBusy || linked.includes(entry.device)) continue;
        const parting = partings.get(entry.device);
        const isResting = now < entry.notBefore || (parting && now < parting.at + parting.restMs);
        if (now - entry.seenAt > FORGET_MS) entries.delete(entry.address);
        else if (now - entry.seenAt <= FRESH_MS && entry.presence !== 'gone' && !isResting) ready.push(entry);
      }
      const doubt = ({ presence, failures }: Entry) => failures + Number(presence === 'guess');
      return ready.sort((a, b) => doubt(a) - doubt(b) || partedAt(a) - partedAt(b));
    },
  };
}
