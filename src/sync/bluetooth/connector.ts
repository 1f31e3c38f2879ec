// Decides when to connect, and times each attempt.
import type { Host, Unsubscribe } from '@/lib/ports';
import type { AddressBook, AddressEntry } from './addressBook';
import { isRelay, LINK_COUNT } from './linkPolicy';
import type { Peer } from './peer';
import type { Central, Pipe, PipeListener } from './radio';
import { TIMEOUT_MS } from './timeouts';

/** The interval between connects to unlinked teammates, which join groups that would otherwise stay partitioned. */
const ROTATION_MS = { normal: 60_000, relay: 3000 };

/** The interval between connects to unknown addresses once the other van is linked. Each takes airtime from syncing. */
const PROBE_INTERVAL_MS = 20_000;

/** Longer than any address lasts. Without it, the restored addresses of successive evictions would accumulate. */
const UNKNOWN_ADDRESS_EXPIRY_MS = 30 * 60_000;

interface ConnectorOptions {
  central: Central;
  service: string;
  addressBook: AddressBook;
  host: Pick<Host, 'diagnostics' | 'foreground'>;
  getElapsedMs(): number;
  addJitter(ms: number): number;
  isInOtherVan(device: number): boolean;
  accept(pipe: Pipe, entry: AddressEntry): PipeListener;
  onFailure(): void;
}

interface Attempt {
  /** Null for a pending connect, which iOS completes whenever the peer returns, even if the app is suspended. */
  deadline: number | null;
  cancel: Unsubscribe;
}

export function createConnector(options: ConnectorOptions) {
  const { central, service, addressBook, host, getElapsedMs, addJitter, isInOtherVan } = options;
  const attempts = new Map<AddressEntry, Attempt>();
  let lastConnectAt = 0;
  let rotationMs = addJitter(ROTATION_MS.normal);

  const createDeadline = () => getElapsedMs() + TIMEOUT_MS.connect;

  function connect(entry: AddressEntry, deadline: number | null): void {
    entry.isInUse = true;
    const attempt: Attempt = {
      deadline,
      cancel: central.connect(service, entry.address, {
        onConnected: () => void (attempt.deadline = createDeadline()),
        accept(pipe) {
          attempts.delete(entry);
          // Unacknowledged writes can stall or be dropped, so they may have caused the failure.
          return options.accept(
            entry.hasFailedLink ? { ...pipe, sendUnacknowledged: pipe.send } : pipe,
            entry,
          );
        },
        onError(error) {
          host.diagnostics.logError('connect.failed', error, { device: entry.device });
          failAttempt(entry);
        },
      }),
    };
    attempts.set(entry, attempt);
  }

  function cancelAttempt(entry: AddressEntry): void {
    attempts.get(entry)?.cancel();
    attempts.delete(entry);
    entry.isInUse = false;
  }

  function failAttempt(entry: AddressEntry): void {
    cancelAttempt(entry);
    addressBook.backOff(entry);
    options.onFailure();
  }

  function updateAttempts(linkedDevices: readonly (number | null)[], allowsPending: boolean): void {
    for (const [entry, attempt] of attempts) {
      if (attempt.deadline === null) {
        const isExpired = entry.device === null && getElapsedMs() - entry.seenAt > UNKNOWN_ADDRESS_EXPIRY_MS;
        if (isExpired) entry.status = 'absent';
        if (isExpired || !allowsPending || linkedDevices.includes(entry.device)) cancelAttempt(entry);
        else if (entry.status === 'discovered') attempt.deadline = createDeadline();
      } else if (getElapsedMs() >= attempt.deadline) {
        host.diagnostics.logEvent('connect.timeout', { device: entry.device });
        const hasLeftRange = getElapsedMs() - entry.seenAt >= TIMEOUT_MS.connect;
        if (allowsPending && entry.device !== null) entry.status = 'lost';
        else if (hasLeftRange) entry.status = 'absent';
        failAttempt(entry);
      }
    }
  }

  /** An unknown address may be the other van, and one direct link to that van confirms that it has this van's times. */
  function selectEntry(entries: readonly AddressEntry[], peers: readonly Peer[]): AddressEntry | undefined {
    const isRotationDue = getElapsedMs() - lastConnectAt >= (isRelay(peers) ? ROTATION_MS.relay : rotationMs);
    if (peers.length < LINK_COUNT.min || isRotationDue) return entries[0];
    // A connect would take airtime from the backlog.
    if (peers.some((peer) => peer.isDeliveringBacklog())) return undefined;
    // Two phones can take a fourth link from each other indefinitely, which would keep locked iPhones awake.
    const needsExtraLink = host.foreground.isForeground() && peers.some((peer) => peer.hasSmallFrames());
    if (peers.length < LINK_COUNT.target && needsExtraLink) return entries[0];
    if (!peers.some(({ device }) => isInOtherVan(device)))
      return entries.find(({ device }) => device === null || isInOtherVan(device));
    const isProbeDue = getElapsedMs() - lastConnectAt >= PROBE_INTERVAL_MS;
    return isProbeDue ? entries.find(({ device }) => device === null) : undefined;
  }

  return {
    /** `linkCount` includes unauthenticated links. With `allowsPending`, each lost peer gets a pending connect. */
    tick(peers: readonly Peer[], linkCount: number, allowsPending: boolean): void {
      const linkedDevices = peers.map(({ device }) => device);
      updateAttempts(linkedDevices, allowsPending);
      addressBook.removeExpired(linkedDevices);
      for (const entry of allowsPending ? addressBook.listAvailable('lost', linkedDevices) : []) {
        host.diagnostics.logEvent('connect.pending', { device: entry.device });
        connect(entry, null);
      }

      // Android supports one attempt at a time.
      const isConnecting = [...attempts.values()].some(({ deadline }) => deadline !== null);
      if (isConnecting || linkCount > LINK_COUNT.max) return;
      // A link that is still authenticating may make another unnecessary.
      if (linkCount > peers.length && peers.length >= LINK_COUNT.min) return;
      const inRange = [
        ...addressBook.listAvailable('discovered', linkedDevices),
        ...addressBook.listAvailable('lost', linkedDevices),
      ].filter(addressBook.isRecent);
      const entry = selectEntry(inRange, peers);
      if (!entry) return;
      lastConnectAt = getElapsedMs();
      rotationMs = addJitter(ROTATION_MS.normal);
      connect(entry, lastConnectAt + TIMEOUT_MS[entry.status === 'lost' ? 'reconnect' : 'connect']);
    },

    cancelAll: (): void => [...attempts.keys()].forEach(cancelAttempt),
  };
}
