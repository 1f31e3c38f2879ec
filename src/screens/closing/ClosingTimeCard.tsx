// One closing time, with its margin and its risk in words.
import { useTranslation } from 'react-i18next';
import { Card, IconDisc, Row, Stack, Tag, Text } from '@/components/ui';
import { useExchangeText } from '@/hooks/useExchangeText';
import { useFormat } from '@/hooks/useFormat';
import { SECOND_MS } from '@/lib/time';
import type { ClosingTime } from '@/raceDay/closingTimes';
import { RISK_TONES } from './riskTones';

export function ClosingTimeCard({ closing, onPress }: { closing: ClosingTime; onPress?(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { exchangeNumber, closesAt, risk } = closing;
  const { short, place } = useExchangeText(exchangeNumber);
  const arrivalAt = 'arrivalAt' in closing ? closing.arrivalAt : null;
  const tone = RISK_TONES[risk];
  return (
    <Card testID={`closing-time-${exchangeNumber}`} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconDisc icon="clock-alert-outline" tone={tone} />
        <Stack gap="none" grow>
          <Text variant="fieldName" tone="secondary">
            {t('closing.closes', { exchange: short })}
          </Text>
          <Row wrap lineGap="none" justify="space-between">
            <Text variant="heading">{format.clock(closesAt, { weekday: true })}</Text>
            <Tag tone={tone} label={t(`closing.risk.${risk}`)} />
          </Row>
          {!!place && (
            <Text variant="small" tone="secondary" numberOfLines={2}>
              {place}
            </Text>
          )}
        </Stack>
      </Row>
      <Text>
        {t(`closing.margin.${risk}`, {
          time: format.clock(arrivalAt, { weekday: true }),
          span: format.span(arrivalAt && (closesAt - arrivalAt) / SECOND_MS),
        })}
      </Text>
    </Card>
  );
}
