import { useStore } from 'zustand';
import type { Van } from '@/domain/entities';
import { useStores } from '@/hooks/useStores';
import { useTeam } from '@/hooks/useTeam';
import { isHeldByVan } from '@/sync/bluetooth/delivery';
import { listRaceDayChanges } from '@/sync/update';

/** `delivered` needs a confirmation from one of the van's phones. The server does not report who has pulled. */
export type VanDelivery = 'delivered' | 'onServer' | 'undelivered';

/** How far this phone's race-day changes have got toward `van`. Null if there is no such van or change. */
export function useVanDelivery(van: Van | null): VanDelivery | null {
  const stores = useStores();
  const team = useTeam();
  const replica = useStore(stores.team, (state) => (state.isPractice ? null : state.replica));
  const peers = useStore(stores.bluetooth, ({ status }) => (van === null ? null : status.peers));
  const hasUnsentChanges = useStore(stores.cloudStatus, ({ unsentCount }) => unsentCount > 0);
  if (!replica || !peers || van === null) return null;
  const changes = listRaceDayChanges(replica).filter(({ id }) => replica.log.get(id));
  if (changes.length === 0) return null;
  if (isHeldByVan(team, peers, van, changes)) return 'delivered';
  const isOnServer = !hasUnsentChanges && changes.every(({ id }) => !replica.log.unconfirmed.has(id));
  return isOnServer ? 'onServer' : 'undelivered';
}
