// How the phone stands with the server, and what is still waiting to reach it.
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Section } from '@/components/ui';
import { useCloudStatus, useOnlineActions } from '@/hooks/useAccount';
import { useBluetooth } from '@/hooks/useBluetooth';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { MINUTE_MS } from '@/lib/time';
import { getBlockingErrorCode } from '@/store/cloud/statusStore';

export function InternetSection() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const cloudStatus = useCloudStatus();
  const { isOnline, isSyncing, lastSyncAt, unsentCount } = cloudStatus;
  const offlineState = getBlockingErrorCode(cloudStatus) ? 'blocked' : 'unreachable';
  const { syncNow } = useOnlineActions();
  const { access, status } = useBluetooth();
  const count = status.unshared.length;
  // Only a running engine knows what teammates hold.
  const unsentDetail =
    access !== 'granted'
      ? t('sync.internet.kept')
      : count > 0
        ? t('sync.internet.unshared', { count })
        : t('sync.internet.shared');
  return (
    <Section title={t('sync.internet.title')}>
      <ListGroup>
        <ListRow
          icon={isOnline ? 'cloud-check-outline' : 'cloud-off-outline'}
          tone={isOnline ? 'success' : 'secondary'}
          title={t(`sync.internet.${isSyncing ? 'syncing' : isOnline ? 'connected' : offlineState}`)}
          detail={
            lastSyncAt === null
              ? t('sync.internet.never')
              : t('sync.internet.lastSync', { ago: format.ago(lastSyncAt, now) })
          }
        />
        {unsentCount > 0 ? (
          <ListRow
            icon="tray-arrow-up"
            tone="warning"
            title={t('sync.internet.pending', { count: unsentCount })}
            detail={unsentDetail}
          />
        ) : (
          <ListRow icon="check" tone="success" title={t('sync.internet.nothingPending')} />
        )}
      </ListGroup>
      <Button
        variant="tonal"
        icon="sync"
        label={t('sync.internet.syncNow')}
        loading={isSyncing}
        onPress={syncNow}
      />
    </Section>
  );
}
