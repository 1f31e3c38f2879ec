// How many links to keep, and which to close. With three links each, a van of up to seven phones cannot partition.
import { HEARTBEAT_MS, type Peer } from './peer';
import type { ScanMode } from './radio';

/** Android supports seven. One stays free for an incoming connection. */
export const LINK_COUNT = { min: 3, target: 4, max: 6 };

/** Long enough for changes from the rest of each van to cross a link. */
const MIN_LINK_AGE_MS = 5000;

/** When vans meet, every phone gains links at once. If each closed one at once too, many would have to reconnect. */
const SETTLING_MS = 8000;

/** Some of `peers` can discover few others, as when this is the only unlocked iPhone in a van. */
export const isRelay = (peers: readonly Peer[]): boolean =>
  peers.some((peer) => peer.getInfo().linkCount < LINK_COUNT.min);

/** A relay with no free link rotates through the other phones, so it must keep discovering them. */
export const selectScanMode = (peers: readonly Peer[]): ScanMode =>
  peers.length === 0 || (peers.length >= LINK_COUNT.max && isRelay(peers)) ? 'lowLatency' : 'balanced';

/**
 * Of two links to one phone, the one to close. Only the leader decides, so the two ends never close one each. A
 * silent `older` may be dead, because the radio does not report that the peer's app has restarted.
 */
export const selectDuplicate = (older: Peer, newer: Peer, now: number): Peer =>
  now - older.getLastMessageAt() > HEARTBEAT_MS.follower ? older : newer;

interface SurplusOptions {
  now: number;
  isHidden: boolean;
  isInOtherVan(device: number): boolean;
}

/** If there are too many `peers` (oldest first), the oldest idle one that both phones can do without. */
export function selectSurplus(
  peers: readonly Peer[],
  { now, isHidden, isInOtherVan }: SurplusOptions,
): Peer | undefined {
  const hasNewLink = peers.some(({ authenticatedAt }) => now - authenticatedAt < SETTLING_MS);
  if (peers.length <= (hasNewLink ? LINK_COUNT.max : LINK_COUNT.target)) return undefined;
  const idle = peers.filter(
    (peer) => now - peer.authenticatedAt >= MIN_LINK_AGE_MS && !peer.syncSession.isAwaitingResponse(),
  );
  const otherVanPeer = peers.findLast(({ device }) => isInOtherVan(device));
  const replaceable = idle.filter((peer) => peer !== otherVanPeer && !(isHidden && peer.getInfo().isHidden));
  const redundant = replaceable.find((peer) => peer.getInfo().linkCount > LINK_COUNT.min);
  return redundant ?? (peers.length > LINK_COUNT.max ? (replaceable[0] ?? idle[0]) : undefined);
}
