// One closing time, with its margin and its risk in words.
import { useTranslation } from 'react-i18next';
import { Card, Icon, IconDisc, Row, Stack, Tag, Text } from '@/components/ui';
import { useExchangeLabels } from '@/hooks/useExchangeLabels';
import { useFormat } from '@/hooks/useFormat';
import { MINUTE_MS } from '@/lib/time';
import { type ClosingTime, getClosingRisk } from '@/raceDay/closingTimes';
import type { RaceNow } from '../race/useRaceNow';
import { RISK_TONES } from './riskTones';

interface Props extends Pick<RaceNow, 'now' | 'position'> {
  closing: ClosingTime;
  omitsPlace?: boolean;
  onPress?(): void;
}

export function ClosingTimeCard({ closing, now, position, omitsPlace, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { exchangeNumber, closesAt } = closing;
  const risk = getClosingRisk(closing, now);
  const { short, place } = useExchangeLabels(exchangeNumber);
  const arrivalAt = 'arrivalAt' in closing ? closing.arrivalAt : null;
  // Whole clock minutes, so that the margin agrees with the two times shown.
  const marginMin = arrivalAt && Math.floor(closesAt / MINUTE_MS) - Math.floor(arrivalAt / MINUTE_MS);
  const tone = RISK_TONES[risk];
  // The likely arrivals do not move with the clock, so a margin omits the delay of an overdue runner.
  const isMarginStale = !!position?.isStale && (risk === 'safe' || risk === 'tight');
  return (
    <Card testID={`closing-time-${exchangeNumber}`} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconDisc icon="clock-alert-outline" tone={tone} />
        <Stack gap="xs" grow>
          <Text variant="fieldName" tone="secondary">
            {t('closing.closes', { exchange: short })}
          </Text>
          <Row wrap lineGap="xs">
            <Text variant="subheading">{format.clock(closesAt, { weekday: true })}</Text>
            <Tag tone={tone} label={t(`closing.risk.${risk}`)} />
          </Row>
          {!!place && !omitsPlace && (
            <Text variant="small" tone="secondary" numberOfLines={2}>
              {place}
            </Text>
          )}
        </Stack>
        {onPress && <Icon name="chevron-right" size={22} tone="faint" />}
      </Row>
      <Text>
        {t(`closing.margin.${risk}`, {
          time: format.clock(arrivalAt, { weekday: true }),
          span: format.span(marginMin && marginMin * 60),
        })}
      </Text>
      {isMarginStale && (
        <Text variant="small" tone="secondary">
          {t('closing.stale', { number: position.recorded.leg.number })}
        </Text>
      )}
    </Card>
  );
}
