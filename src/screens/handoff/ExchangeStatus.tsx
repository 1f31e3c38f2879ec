// What is known of the exchange on show: when it is due or was recorded, and a rival tap for leads to judge.
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useProjection } from '@/hooks/useProjection';
import { useTeam } from '@/hooks/useTeam';
import { describeRecordTime } from '@/i18n/describeRecordTime';
import { RivalTap } from './RivalTap';

export function ExchangeStatus({
  exchangeNumber,
  passedOver,
}: {
  exchangeNumber: number;
  passedOver: number | null;
}) {
  const { t } = useTranslation();
  const team = useTeam();
  const format = useFormat();
  const { legs, startAt } = useProjection();
  const handoff = team.handoffs[exchangeNumber];
  const due =
    exchangeNumber === 0
      ? t('handoff.planned', { time: format.clock(startAt, { weekday: true }) })
      : t('handoff.expected', {
          time: format.clock(legs[exchangeNumber - 1]?.bestArrivalAt, { weekday: true }),
        });

  return (
    <Stack gap="xs" align="center">
      <Text variant="subheading" tone={handoff ? 'success' : 'secondary'} align="center">
        {handoff ? describeRecordTime(handoff, team, format) : due}
      </Text>
      {passedOver !== null && !handoff && (
        <Text variant="small" tone="warning" align="center">
          {t('handoff.passedOver', { number: passedOver })}
        </Text>
      )}
      <RivalTap exchangeNumber={exchangeNumber} />
    </Stack>
  );
}
