// When the exchange shown is due or was recorded, and anything about it that needs the user's attention.
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '@/components/ui';
import { listMissingExchanges } from '@/domain/handoffs';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useTeam } from '@/hooks/useTeam';
import { describeRecordTime } from '@/i18n/describeRecordTime';
import { MINUTE_MS } from '@/lib/time';
import { clampMistimedRecords } from '@/raceDay';
import { hasClockSkew } from '@/raceDay/clockSkews';
import { isFutureTime } from '@/raceDay/recordBounds';
import { getExpectedAt } from '@/raceDay/recordChecks';
import { RivalTap } from './RivalTap';

/** `isTarget` is true if the recorder chose the exchange, and false if the user did. */
export function ExchangeStatus({ exchangeNumber, isTarget }: { exchangeNumber: number; isTarget: boolean }) {
  const { t } = useTranslation();
  const team = useTeam();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const handoff = team.handoffs[exchangeNumber];
  const [firstMissing] = listMissingExchanges(team, exchangeNumber);
  const dueText = t(exchangeNumber === 0 ? 'handoff.planned' : 'handoff.expected', {
    time: format.clock(getExpectedAt(clampMistimedRecords(team, now), exchangeNumber), { weekday: true }),
  });

  function getNote(): string | null {
    if (handoff && isFutureTime(handoff.at, now)) return t('handoff.inFuture');
    if (handoff) return hasClockSkew(team, handoff) ? t('handoff.clockSkew') : null;
    return isTarget && firstMissing ? t('handoff.passedOver', { number: firstMissing }) : null;
  }
  const note = getNote();

  return (
    <Stack gap="xs" align="center">
      <Text variant="subheading" tone={handoff ? 'success' : 'secondary'} align="center">
        {handoff ? describeRecordTime(handoff, team, format) : dueText}
      </Text>
      {note !== null && (
        <Text variant="small" tone="warning" align="center">
          {note}
        </Text>
      )}
      <RivalTap exchangeNumber={exchangeNumber} />
    </Stack>
  );
}
