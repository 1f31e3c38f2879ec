// A leg's times of day, under the whole name of the exchange where it ends.
import { useTranslation } from 'react-i18next';
import { ArrivalRange, type Pin } from '@/components/pace/ArrivalRange';
import { Card, ListGroup, ListRow, Section, Text } from '@/components/ui';
import { useExchangeText } from '@/hooks/useExchangeText';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useProjection } from '@/hooks/useProjection';
import { MINUTE_MS } from '@/lib/time';
import type { ScheduledLeg } from '@/projection';
import type { Tone } from '@/theme';

export function LegClock({ row: { leg, times } }: { row: ScheduledLeg }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const { title, place, runners } = useExchangeText(leg.number);
  const isAhead = leg.number > useProjection().reached;
  const { likely, startAt, earlyStartAt, leaveByAt, earlyArrivalAt, bestArrivalAt, actualArrivalAt } = times;

  const clock = (at: number | null) => format.clock(at, { weekday: true });
  const figure = (text: string, tone?: Tone) => (
    <Text variant="strong" tone={tone} align="right">
      {text}
    </Text>
  );
  const pin = (name: 'early' | 'best' | 'actual', at: number, tone: Tone): Pin => ({
    at,
    tone,
    text: `${t(`pace.chart.${name}`)} ${clock(at)}`,
  });

  return (
    <Section title={t('pace.why.clock')}>
      <ListGroup>
        <ListRow
          icon="run"
          title={t(times.isStartKnown ? 'pace.why.start' : 'pace.why.expectedStart')}
          detail={earlyStartAt === startAt ? '' : t('pace.why.earlyStart', { time: clock(earlyStartAt) })}
          right={figure(clock(startAt))}
        />
        {isAhead && (
          <ListRow
            icon="van-passenger"
            tone="urgent"
            title={t(leaveByAt !== null && leaveByAt <= now ? 'pace.why.leaveNow' : 'pace.why.leaveBy')}
            detail={t('pace.why.drive', { minutes: leg.driveMin })}
            right={figure(clock(leaveByAt), 'urgent')}
          />
        )}
        <ListRow
          icon="map-marker-outline"
          title={title}
          detail={[place, runners].filter(Boolean).join('\n')}
        />
        {likely && bestArrivalAt !== null && earlyArrivalAt !== null ? (
          <Card gap="md">
            <ArrivalRange
              label={t('pace.why.likely')}
              from={{ at: likely.from, text: format.clock(likely.from) }}
              to={{ at: likely.to, text: format.clock(likely.to) }}
              above={pin('best', bestArrivalAt, 'primary')}
              below={
                actualArrivalAt === null
                  ? pin('early', earlyArrivalAt, 'info')
                  : pin('actual', actualArrivalAt, 'text')
              }
            />
            {isAhead && (
              <Text variant="small" tone="secondary">
                {t(
                  times.breakdown && !times.form.legsCounted
                    ? 'pace.why.likelyUntried'
                    : 'pace.why.likelyTried',
                )}
              </Text>
            )}
          </Card>
        ) : (
          <ListRow
            title={t(isAhead ? 'pace.table.column.bestArrival' : 'pace.table.column.actualArrival')}
            detail={isAhead && !times.gap ? t('pace.why.blocked') : ''}
            right={figure(clock(actualArrivalAt))}
          />
        )}
      </ListGroup>
    </Section>
  );
}
