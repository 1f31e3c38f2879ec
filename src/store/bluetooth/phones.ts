// Puts names to the phones that Bluetooth has heard.
import type { Member, Team } from '@/domain/entities';
import { getDeviceOwner } from '@/domain/race';
import type { PeerStatus } from '@/sync/bluetooth/status';

export function listPhones(team: Team, me: Member, peers: readonly PeerStatus[]) {
  // Those that are near keep their order, since each is heard again every few seconds.
  const recency = ({ isNear, lastSeenAt }: PeerStatus) => (isNear ? Number.MAX_SAFE_INTEGER : lastSeenAt);
  const heard = peers
    .flatMap((peer) => {
      const owner = getDeviceOwner(team, peer.device);
      return owner ? { ...peer, owner } : [];
    })
    .sort((a, b) => recency(b) - recency(a));
  const unheard = team.members.filter(
    ({ id, hasAccount }) => hasAccount && id !== me.id && !heard.some(({ owner }) => owner.id === id),
  );
  return { heard, unheard };
}
