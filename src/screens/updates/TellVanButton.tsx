import { useStore } from 'zustand';
import { Button } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { useMe, useTeam } from '@/hooks/useTeam';
import { getOtherVan } from '@/raceDay/vanChange';
import { useSendUpdate } from './useSendUpdate';
import { useVanDelivery } from './useVanDelivery';

/** Offered after a tap that can reach neither the server nor the other van. */
export function TellVanButton() {
  const delivery = useVanDelivery(getOtherVan(useTeam(), useMe().van));
  const isOnline = useStore(useStores().cloudStatus, (status) => status.isOnline);
  const { button } = useSendUpdate();
  return delivery === 'undelivered' && !isOnline ? (
    <Button {...button} size="small" variant="outline" />
  ) : null;
}
