// The addresses that have advertised the team's service, and which of them are worth a connect. A phone changes its
// address every few minutes, and only authentication tells which device is behind one.
import type { CloseReason } from './messages';

/** How long a phone is assumed to stay in range after its advert or its link. */
const IN_RANGE_MS = 15_000;
/** Longer than two scan restarts. A van that was away for longer is treated as unknown, so it is connected at once. */
const EXPIRY_MS = 70_000;
/** Most connection failures are transient. */
const IMMEDIATE_RETRY_COUNT = 4;
const BACKOFF_MS = { initial: 1000, max: 20_000 };
/** An iPhone accepts connections even when its app is closed, so reconnecting to it must end. */
const MAX_RECONNECT_COUNT = 8;
/** Duplicate links may share one radio connection and close together. Their delay lets the peer reconnect alone. */
const COOLDOWN_MS: Partial<Record<CloseReason, number>> = {
  duplicate: 5000,
  crowded: 10_000,
  refused: 60_000,
};

export interface AddressEntry {
  address: string;
  device: number | null;
  /**
   * - `discovered`: its advert was received at `seenAt`.
   * - `lost`: its link failed at `seenAt`, and no advert has been received since.
   * - `absent`: it said goodbye, or could not be reached.
   */
  status: 'discovered' | 'lost' | 'absent';
  seenAt: number;
  /** A connect to it is in progress, or has produced a link that is open. */
  isInUse: boolean;
  /** A link that this phone made to it has been lost, has timed out or has carried a damaged message. */
  hasFailedLink: boolean;
  failureCount: number;
  retryAt: number;
}

export type AddressBook = ReturnType<typeof createAddressBook>;

export function createAddressBook(getElapsedMs: () => number, addJitter: (ms: number) => number) {
  const entries = new Map<string, AddressEntry>();
  const lastLinks = new Map<number | null, { closedAt: number; retryAt: number }>();

  function setStatus(address: string, status: AddressEntry['status']): void {
    const entry = entries.get(address) ?? {
      address,
      device: null,
      isInUse: false,
      hasFailedLink: false,
      failureCount: 0,
      retryAt: 0,
    };
    entries.set(address, Object.assign(entry, { status, seenAt: getElapsedMs() }));
  }

  function backOff(entry: AddressEntry, minDelayMs = 0): void {
    const exponent = entry.failureCount++ - IMMEDIATE_RETRY_COUNT;
    const delayMs =
      exponent < 0 ? 0 : addJitter(Math.min(BACKOFF_MS.initial * 2 ** exponent, BACKOFF_MS.max));
    entry.retryAt = getElapsedMs() + Math.max(delayMs, minDelayMs);
    entry.isInUse = false;
    if (entry.status === 'lost' && entry.failureCount > MAX_RECONNECT_COUNT) entry.status = 'absent';
  }

  const isRecent = ({ seenAt }: AddressEntry): boolean => getElapsedMs() - seenAt <= IN_RANGE_MS;

  /** Fewest failures first; then unknown addresses; then the device that has gone longest without a link. */
  function compareEntries(a: AddressEntry, b: AddressEntry): number {
    const getClosedAt = ({ device }: AddressEntry) => lastLinks.get(device)?.closedAt ?? -1;
    return (
      a.failureCount - b.failureCount ||
      Number(a.device !== null) - Number(b.device !== null) ||
      getClosedAt(a) - getClosedAt(b)
    );
  }

  return {
    backOff,
    isRecent,
    recordLostAddress: (address: string): void => setStatus(address, 'lost'),

    /** Returns true unless `address` was already known to be in range. */
    recordDiscovery(address: string): boolean {
      const entry = entries.get(address);
      const wasInRange = entry?.status === 'discovered' && isRecent(entry);
      setStatus(address, 'discovered');
      return !wasInRange;
    },

    /** `entry` replaces the earlier address of `device`. */
    recordIdentity(entry: AddressEntry, device: number): void {
      for (const other of entries.values())
        if (other !== entry && other.device === device) entries.delete(other.address);
      entry.device = device;
    },

    /** `connectedEntry` is null for an incoming link, and `device` for an unauthenticated one. */
    recordClose(reason: CloseReason, device: number | null, connectedEntry: AddressEntry | null): void {
      const cooldownMs = COOLDOWN_MS[reason] ?? 0;
      const entry = device === null ? null : [...entries.values()].find((other) => other.device === device);
      if (entry && reason === 'lost') entry.failureCount = 0;
      if (connectedEntry) {
        backOff(connectedEntry, cooldownMs);
        connectedEntry.hasFailedLink ||= reason === 'lost' || reason === 'silent' || reason === 'broken';
      }
      if (device === null || reason === 'duplicate') return;
      lastLinks.set(device, { closedAt: getElapsedMs(), retryAt: getElapsedMs() + cooldownMs });
      if (entry && cooldownMs === 0) setStatus(entry.address, reason === 'leaving' ? 'absent' : 'lost');
    },

    removeExpired(linkedDevices: readonly (number | null)[]): void {
      for (const { address, device, status, seenAt, isInUse } of entries.values()) {
        const isNeeded = isInUse || status === 'lost' || linkedDevices.includes(device);
        if (!isNeeded && getElapsedMs() - seenAt > EXPIRY_MS) entries.delete(address);
      }
    },

    /** The entries with `status` that may be connected now, in order of priority. */
    listAvailable(status: 'discovered' | 'lost', linkedDevices: readonly (number | null)[]): AddressEntry[] {
      const now = getElapsedMs();
      return [...entries.values()]
        .filter((entry) => entry.status === status && !entry.isInUse && !linkedDevices.includes(entry.device))
        .filter(({ device, retryAt }) => now >= Math.max(retryAt, lastLinks.get(device)?.retryAt ?? 0))
        .sort(compareEntries);
    },
  };
}
