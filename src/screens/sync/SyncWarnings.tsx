// Whatever could make this phone's picture of the race differ from its teammates'.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui';
import { useCloudStatus } from '@/hooks/useAccount';
import { useBluetooth } from '@/hooks/useBluetooth';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useMe, useTeam } from '@/hooks/useTeam';
import { SECOND_MS } from '@/lib/time';
import { hasWrongClock, isUnfindable } from '@/store/bluetooth/condition';
import { listPhones } from '@/store/bluetooth/phones';

const useHeardPhones = () => listPhones(useTeam(), useMe(), useBluetooth().status.peers).heard;

export function SyncWarnings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { needsSignIn } = useCloudStatus();
  const { status } = useBluetooth();
  const conflicting = useHeardPhones().filter(({ hasConflict }) => hasConflict);
  const newerCount = useStore(
    useStores().team,
    ({ replica }) => replica?.log.changes.filter(({ errorCode }) => errorCode === 'newerFormat').length ?? 0,
  );
  return (
    <>
      {needsSignIn && (
        <Banner
          tone="warning"
          title={t('sync.warning.signIn.title')}
          text={t('sync.warning.signIn.text')}
          action={{
            label: t('sync.warning.signIn.action'),
            onPress: () => navigation.navigate('SignInAgain'),
          }}
        />
      )}
      <ClockWarning />
      {newerCount > 0 && (
        <Banner
          tone="warning"
          icon="cellphone-arrow-down"
          title={t('sync.warning.newer.title')}
          text={t('sync.warning.newer.text', { count: newerCount })}
        />
      )}
      {conflicting.length > 0 && (
        <Banner
          tone="warning"
          title={t('sync.warning.clash.title')}
          text={t('sync.warning.clash.text', {
            names: format.list(conflicting.map(({ owner }) => format.name(owner))),
          })}
        />
      )}
      {isUnfindable(status) && (
        <Banner title={t('sync.bluetooth.unfindable.title')} text={t('sync.bluetooth.unfindable.text')} />
      )}
    </>
  );
}

function ClockWarning() {
  const { t } = useTranslation();
  const format = useFormat();
  const differing = useHeardPhones().filter(hasWrongClock);
  if (differing.length === 0) return null;
  const offsets = differing.map(({ clockOffsetMs }) => clockOffsetMs ?? 0);
  const how = differing.length > 1 ? 'several' : Math.max(...offsets) > 0 ? 'ahead' : 'behind';
  const finding = t(`sync.warning.clock.${how}`, {
    names: format.list(differing.map(({ owner }) => format.name(owner))),
    span: format.span(Math.max(...offsets.map(Math.abs)) / SECOND_MS),
  });
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={t('sync.warning.clock.title')}
      text={`${finding} ${t('sync.warning.clock.fix')}`}
    />
  );
}
