// How this phone is in touch, in the few words of the badge.
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import { countNearPeers } from '@/store/bluetooth/condition';

export function useSyncSummary() {
  const { t } = useTranslation();
  const { cloudStatus, bluetooth } = useStores();
  const format = useFormat();
  const now = useNow(HOUR_MS);
  const isOnline = useStore(cloudStatus, (status) => status.isOnline);
  const since = useStore(cloudStatus, (status) => status.offlineSince) ?? now;
  const peers = useStore(bluetooth, ({ status }) => countNearPeers(status));

  if (isOnline)
    return {
      way: 'online',
      text: t('sync.badge.online'),
      icon: 'cloud-check-outline',
      tone: 'success',
    } as const;
  if (peers > 0) {
    const text = t('sync.badge.bluetooth', { count: peers });
    return { way: 'bluetooth', text, icon: 'bluetooth-connect', tone: 'info' } as const;
  }
  // A bare time that is over a day old would read as today's.
  const text = t('sync.badge.offline', { time: format.clock(since, { weekday: now - since >= DAY_MS }) });
  return { way: 'offline', text, icon: 'cloud-off-outline', tone: 'warning' } as const;
}
