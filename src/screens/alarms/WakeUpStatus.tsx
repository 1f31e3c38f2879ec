import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Fact, Row, Stack } from '@/components/ui';
import { useAlarms } from '@/hooks/useAlarms';
import { useIsPractice } from '@/hooks/useTeam';

/** Goes beneath "Sleep until". States whether the system holds that wake-up, and what could still silence it. */
export function WakeUpStatus({ exchangeNumber }: { exchangeNumber: number }) {
  const { t } = useTranslation();
  const { scheduled, obstacles, wakeMe } = useAlarms();
  if (useIsPractice() || !scheduled) return null;
  const wakeUp = scheduled.find(
    ({ kind, exchange }) => kind === 'wake' && exchange.number === exchangeNumber,
  );

  if (!wakeUp)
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
  return (
    <Stack gap="xs" align="flex-start">
      <Fact icon="alarm-check" tone="success" text={t('alarms.wakeUp.set')} />
      {wakeUp.delivery === 'notification' && <NotificationWarning />}
      {obstacles?.includes('doNotDisturb') && (
        <Fact icon="minus-circle-outline" tone="warning" text={t('alarms.wakeUp.doNotDisturb')} />
      )}
    </Stack>
  );
}

function NotificationWarning() {
  const { t } = useTranslation();
  const { obstacles, removeObstacle } = useAlarms();
  const obstacle = obstacles?.[0];
  const text =
    obstacle === 'silent'
      ? t('alarms.obstacle.silent.text')
      : t(`alarms.wakeUp.${Platform.OS === 'ios' ? 'ios' : 'android'}`);
  return (
    <>
      <Fact icon="bell-alert-outline" tone="warning" text={text} />
      {obstacle && (
        <Button
          label={t(`alarms.obstacle.${obstacle}.action`)}
          size="small"
          variant="outline"
          tone="warning"
          onPress={() => removeObstacle(obstacle)}
        />
      )}
    </>
  );
}
