// Where and when a leg ends: the exchange, the likely arrival with what it has learned, and any closing time.
import { useTranslation } from 'react-i18next';
import { ArrivalRange, type Pin } from '@/components/pace/ArrivalRange';
import { Card, Divider, Row, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { type LegProjection, projectTeam } from '@/projection';
import { type LegPlan, listRemainingStops } from '@/raceDay';
import { getClosingTime } from '@/raceDay/closingTimes';
import type { Tone } from '@/theme';
import { ClosingTimeCard } from '../closing/ClosingTimeCard';
import { ExchangePlace } from '../race/ExchangePlace';
import { Figure } from '../race/Figures';
import type { RaceNow } from '../race/useRaceNow';
import { LeaveByFigure } from './LeaveByFigure';
import { describeTrend } from './likelyText';

function LikelyRange({
  times: { likely, earlyArrivalAt, bestArrivalAt, actualArrivalAt },
}: {
  times: LegProjection;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!likely || bestArrivalAt === null || earlyArrivalAt === null) return null;
  const createPin = (name: 'early' | 'best' | 'actual', at: number, tone: Tone): Pin => ({
    at,
    tone,
    text: `${t(`pace.chart.${name}`)} ${format.clock(at, { weekday: true })}`,
  });
  return (
    <ArrivalRange
      label={t('pace.why.likely')}
      from={{ at: likely.from, text: format.clock(likely.from) }}
      to={{ at: likely.to, text: format.clock(likely.to) }}
      above={createPin('best', bestArrivalAt, 'primary')}
      below={
        actualArrivalAt === null
          ? createPin('early', earlyArrivalAt, 'info')
          : createPin('actual', actualArrivalAt, 'text')
      }
    />
  );
}

export function LegEnd({ team, now, position, plan: { leg, times, van } }: RaceNow & { plan: LegPlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { reached, trend } = projectTeam(team);
  const { likely, actualArrivalAt, gap } = times;
  const isAhead = leg.number > reached;
  const closing = getClosingTime(team, leg.number);
  const stop = van && listRemainingStops(team, van, now).find(({ incoming }) => incoming?.leg.id === leg.id);
  return (
    <Section title={t('pace.why.end')}>
      <Card gap="md">
        <ExchangePlace number={leg.number} />
        <Divider />
        <Row wrap align="flex-start">
          <Figure
            name={t(actualArrivalAt === null ? 'pace.why.likelyArrival' : 'pace.table.column.actualArrival')}
            value={format.clock(actualArrivalAt ?? likely?.at, { weekday: true })}
            testID="leg-arrival"
          />
          {stop && <LeaveByFigure stop={stop} testID="end-leave-by" />}
        </Row>
        <LikelyRange times={times} />
        {isAhead && !gap && (
          <Text variant="small" tone="secondary">
            {likely ? describeTrend(trend) : t('pace.why.blocked')}
          </Text>
        )}
      </Card>
      {closing && <ClosingTimeCard closing={closing} now={now} position={position} omitsPlace />}
    </Section>
  );
}
