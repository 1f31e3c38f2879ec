// Which links to seek and give up. With three links each, no van of up to seven phones can split into islands.
import { HEARTBEAT_MS, type Link } from './link';
import type { ScanPace } from './radio';

/** Android holds seven, and one is left free so that a newcomer can always get in. */
export const LINKS = { least: 3, usual: 4, most: 6 };

/** Long enough for news from the rest of each van to have crossed it. */
const SETTLED_MS = 5000;

/** Its peers can find few others, as happens to the one unlocked iPhone in a van. */
export const isRelay = (links: readonly Link[]): boolean =>
  links.some(({ peer }) => peer.links < LINKS.least);

/** A relay that is full serves the rest in turns, and must keep them in sight. */
export const paceFor = (links: readonly Link[]): ScanPace =>
  links.length === 0 || (links.length >= LINKS.most && isRelay(links)) ? 'hard' : 'gentle';

/**
 * Of two links to one phone, the one to close. Only the leader is asked, so the two ends never close one each. The
 * older stays unless it has gone quiet, as it does when the peer's app restarts and the radio does not say so.
 */
export const spareTwin = (older: Link, newer: Link, now: number): Link =>
  now - older.peer.heardAt > HEARTBEAT_MS.follower ? older : newer;

/** The oldest link that is done with and that its peer can do without, if this phone has too many. */
export function spareLink(oldestFirst: readonly Link[], isHidden: boolean, now: number): Link | undefined {
  if (oldestFirst.length <= LINKS.usual) return undefined;
  const done = oldestFirst.filter(
    ({ openedAt, exchange }) => now - openedAt >= SETTLED_MS && !exchange.isWaiting(),
  );
  const replaceable = done.filter(({ peer }) => !(isHidden && peer.isHidden));
  const unneeded = replaceable.find(({ peer }) => peer.links > LINKS.least);
  return unneeded ?? (oldestFirst.length > LINKS.most ? (replaceable[0] ?? done[0]) : undefined);
}
