// This phone's links to its teammates: accepts and makes connections, and closes duplicate, surplus and revoked ones.
import { getDeviceOwner } from '@/domain/race';
import type { Host } from '@/lib/ports';
import type { Replica, Update } from '../replica';
import { type AddressEntry, createAddressBook } from './addressBook';
import { createChunkAssembler } from './chunks';
import { createConnector } from './connector';
import type { Curves } from './curves';
import { createInventory } from './inventory';
import { type Link, type LinkContext, openLink } from './link';
import { LINK_COUNT, selectDuplicate, selectSurplus } from './linkPolicy';
import type { CloseReason } from './messages';
import type { Peer } from './peer';
import type { Central, Pipe, PipeListener, RadioMode } from './radio';
import type { TeamKeys } from './teamKeys';
import { TIMEOUT_MS } from './timeouts';

/** A whole team may connect at once. Beyond that, the oldest unauthenticated link is closed. */
const MAX_UNAUTHENTICATED_LINKS = 12;

interface MeshOptions {
  replica: Replica;
  central: Central;
  keys: TeamKeys;
  curves: Curves;
  host: LinkContext['host'] & Pick<Host, 'platform'>;
  getElapsedMs(): number;
  requestTick(): void;
  /** A connect failed, or a link closed that was still needed. */
  onPeerLost(): void;
}

export function createMesh(options: MeshOptions) {
  const { replica, central, keys, host, getElapsedMs, requestTick, onPeerLost } = options;
  /** Oldest first. */
  let links: readonly Link[] = [];
  let interruptedLinkCount = 0;

  const listPeers = (): Peer[] => links.map((link) => link.getPeer()).filter((peer) => peer !== null);
  const isHidden = () => host.platform === 'ios' && !host.foreground.isForeground();
  const getVan = (device: number) => getDeviceOwner(replica.team, device)?.van;
  const isInOtherVan = (device: number) => getVan(device) !== getVan(replica.credentials.device);
  /** Scales `ms` by 0.75 to 1.25, so that phones do not act simultaneously. */
  const addJitter = (ms: number) => ms * (0.75 + (host.randomBytes(1)[0] ?? 0) / 512);

  const inventory = createInventory(replica.log);
  const addressBook = createAddressBook(getElapsedMs, addJitter);
  const connector = createConnector({
    ...options,
    service: keys.service,
    addressBook,
    addJitter,
    isInOtherVan,
    accept,
    onFailure: onPeerLost,
  });
  const linkContext: LinkContext = {
    ...options,
    inventory,
    addChunk: createChunkAssembler(),
    listAcceptedRanges: () => listPeers().flatMap(({ syncSession }) => syncSession.listAcceptedRanges()),
    getInterruptedLinkCount: () => interruptedLinkCount,
    isCongested() {
      const peers = listPeers();
      return peers.some((peer) => peer.isDeliveringBacklog()) && peers.every((peer) => peer.hasSmallFrames());
    },
    getOwnInfo({ newLinkCount = 0 } = {}) {
      const linkCount = new Set(listPeers().map(({ device }) => device)).size + newLinkCount;
      return {
        clock: Math.round(host.clock.now()),
        // Each change of this count is sent on every link, and peers compare it only with `LINK_COUNT.min`.
        linkCount: Math.min(linkCount, LINK_COUNT.min + 1),
        isHidden: isHidden(),
        requestsOffers: linkCount > 1 || undefined,
      };
    },
  };

  /** `entry` is null for an incoming connection. */
  function accept(pipe: Pipe, entry: AddressEntry | null = null): PipeListener {
    const link: Link = openLink(pipe, entry ? 'central' : 'peripheral', linkContext, {
      onAuthenticated(peer) {
        if (entry) addressBook.recordIdentity(entry, peer.device);
        const existing = listPeers().find((other) => other !== peer && other.device === peer.device);
        if (existing && peer.isLeader) selectDuplicate(existing, peer, getElapsedMs()).close('duplicate');
      },
      onMessage: requestTick,
      onClosed(reason, peer) {
        links = links.filter((other) => other !== link);
        if (peer?.isDeliveringBacklog()) interruptedLinkCount++;
        addressBook.recordClose(reason, peer?.device ?? null, entry);
        if (reason === 'duplicate' || reason === 'crowded' || reason === 'refused') requestTick();
        else onPeerLost();
      },
    });
    links = [...links, link];
    const unauthenticated = links.filter((other) => !other.getPeer());
    if (unauthenticated.length > MAX_UNAUTHENTICATED_LINKS) unauthenticated[0]?.close('crowded');
    return link.pipeListener;
  }

  function closeAll(reason: CloseReason): void {
    connector.cancelAll();
    links.forEach((link) => link.close(reason));
  }

  /** Neither of two suspended iPhones would wake at the end of race hours to close the link between them. */
  function closeIdleHiddenPeers(): void {
    for (const peer of listPeers())
      if (peer.getInfo().isHidden && peer.getIdleMs() >= TIMEOUT_MS.idle) peer.close('leaving');
  }

  return {
    accept,
    listPeers,
    recordDiscovery: addressBook.recordDiscovery,
    closeAll,

    reconnectRestored(): void {
      const addresses = central.releaseRestoredConnections();
      addresses.forEach(addressBook.recordLostAddress);
      if (addresses.length > 0) host.diagnostics.logEvent('radio.restored', { peerCount: addresses.length });
    },

    /** Call synchronously as the log changes, so that nothing is sent to a device after its revocation. */
    applyUpdate(update: Update): void {
      inventory.applyUpdate(update);
      for (const peer of listPeers())
        if (replica.team.devices.get(peer.device)?.revoked) peer.close('refused');
    },

    tick(mode: RadioMode): void {
      if (mode === 'off' || mode === 'standby') return closeAll('leaving');
      links.forEach((link) => link.tick());
      if (mode === 'closing') closeIdleHiddenPeers();
      selectSurplus(listPeers(), { now: getElapsedMs(), isHidden: isHidden(), isInOtherVan })?.close(
        'crowded',
      );
      connector.tick(listPeers(), links.length, host.platform === 'ios' && mode === 'active');
    },
  };
}
