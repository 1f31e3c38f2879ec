// The phone's sync state, as the badge's text and one sentence of explanation.
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { IconName } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { getErrorText } from '@/i18n/errorText';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import { countNearPeers } from '@/store/bluetooth/condition';
import { getBlockingErrorCode } from '@/store/cloud/statusStore';
import type { Tone } from '@/theme';

interface SyncSummary {
  title: string;
  text: string;
  icon: IconName;
  tone: Tone;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { cloudStatus, bluetooth } = useStores();
  const format = useFormat();
  const now = useNow(HOUR_MS);
  const isOnline = useStore(cloudStatus, (status) => status.isOnline);
  const errorCode = useStore(cloudStatus, getBlockingErrorCode);
  const since = useStore(cloudStatus, (status) => status.offlineSince) ?? now;
  const count = useStore(bluetooth, ({ status }) => countNearPeers(status));

  if (isOnline) {
    const title = t('sync.badge.online');
    return { title, text: t('sync.summary.online'), icon: 'cloud-check-outline', tone: 'success' };
  }
  if (count > 0) {
    const title = t('sync.badge.bluetooth', { count });
    const text = [t('sync.summary.bluetooth'), errorCode && getErrorText(errorCode)]
      .filter(Boolean)
      .join(' ');
    return { title, text, icon: 'bluetooth-connect', tone: 'info' };
  }
  if (errorCode === 'signedOut') {
    const title = t('sync.badge.signedOut');
    return { title, text: t('sync.summary.signedOut'), icon: 'account-alert-outline', tone: 'warning' };
  }
  // A bare time that is over a day old would read as today's.
  const time = format.clock(since, { weekday: now - since >= DAY_MS });
  if (errorCode) {
    const title = t(errorCode === 'projectPaused' ? 'sync.badge.paused' : 'sync.badge.notSynced', { time });
    return { title, text: getErrorText(errorCode), icon: 'cloud-alert-outline', tone: 'warning' };
  }
  const title = t('sync.badge.offline', { time });
  return { title, text: t('sync.summary.offline'), icon: 'cloud-off-outline', tone: 'warning' };
}
