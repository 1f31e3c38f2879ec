import { useTranslation } from 'react-i18next';
import { Button, Fact, Row } from '@/components/ui';
import { useAlarms } from '@/hooks/useAlarms';
import { useIsPractice } from '@/hooks/useTeam';

/** Goes beneath "Sleep until", so that nobody sleeps on a wake-up that this phone does not hold. */
export function WakeUpStatus({ exchangeNumber }: { exchangeNumber: number }) {
  const { t } = useTranslation();
  const { set, wakeMe } = useAlarms();
  if (useIsPractice() || !set) return null;
  if (set.some(({ kind, exchange }) => kind === 'wake' && exchange.number === exchangeNumber))
    return <Fact icon="alarm-check" tone="success" text={t('alarms.wakeUp.set')} />;
  return (
    <Row justify="space-between">
      <Fact icon="alarm-off" tone="warning" text={t('alarms.wakeUp.unset')} />
      <Button
        label={t('alarms.wakeUp.action')}
        size="small"
        variant="outline"
        tone="warning"
        onPress={wakeMe}
      />
    </Row>
  );
}
