import { useTranslation } from 'react-i18next';
import { getDeviceOwner, getRealHandoff } from '@/domain/race';
import { useExchangeLabels } from '@/hooks/useExchangeLabels';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useTeam } from '@/hooks/useTeam';
import { PressNote } from './LastTap';
import type { Press } from './useRecorder';

/** Offers to record the time of a long press or of a tap that failed to save, until something is saved after it. */
export function UnsavedPress({ press, onRecord }: { press: Press; onRecord(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const me = useMe();
  const { short: exchange } = useExchangeLabels(press.exchangeNumber);
  const hasSavedSince = team.records.some(
    ({ createdAt, device }) => createdAt >= press.at && getDeviceOwner(team, device)?.id === me.id,
  );
  if (hasSavedSince || getRealHandoff(team, press.exchangeNumber)) return null;
  const text = t('handoff.unsaved.text', { exchange, time: format.clock(press.at, { seconds: true }) });
  return <PressNote text={text} tone="warning" label={t('handoff.unsaved.record')} onPress={onRecord} />;
}
