// Teammates' phones: those that are near, then the rest by when they were last heard.
import { useTranslation } from 'react-i18next';
import { Avatar, ListGroup, ListRow, Tag, Text } from '@/components/ui';
import { useBluetooth } from '@/hooks/useBluetooth';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useMe, useTeam } from '@/hooks/useTeam';
import { joinWithDots } from '@/i18n/roster';
import { MINUTE_MS } from '@/lib/time';
import { hasEnoughLinks } from '@/store/bluetooth/condition';
import { listPhones } from '@/store/bluetooth/phones';
import { getVanTone } from '@/theme';

export function PeerList() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const { status } = useBluetooth();
  const team = useTeam();
  const { heard, unheard } = listPhones(team, useMe(), status.peers);
  return (
    <>
      <ListGroup>
        {heard.map(({ device, owner, isNear, isSynced, lastSeenAt }) => (
          <ListRow
            key={device}
            left={<Avatar name={owner.name} tone={isNear ? getVanTone(owner.van) : 'secondary'} size={36} />}
            title={format.name(owner)}
            detail={joinWithDots(
              team.race.vanCount === 2 && format.van(owner.van),
              t(`sync.peer.${!isNear ? 'heard' : isSynced ? 'inStep' : 'catchingUp'}`, {
                ago: format.ago(lastSeenAt, now),
              }),
            )}
            right={isNear && <Tag label={t('sync.peer.near')} tone="success" />}
          />
        ))}
        {unheard.length > 0 && (
          <ListRow
            icon="cellphone-off"
            tone="secondary"
            title={t('sync.peer.unheard')}
            detail={format.list(unheard.map(format.name))}
          />
        )}
        {heard.length + unheard.length === 0 && (
          <ListRow
            icon="account-plus-outline"
            title={t('sync.peer.alone')}
            detail={t('sync.peer.aloneDetail')}
          />
        )}
      </ListGroup>
      {hasEnoughLinks(status) && (
        <Text variant="small" tone="secondary">
          {t('sync.peer.relayed')}
        </Text>
      )}
    </>
  );
}
