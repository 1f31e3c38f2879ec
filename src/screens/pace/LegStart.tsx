// When and where a leg starts, from whom, and whether it is dark.
import { useTranslation } from 'react-i18next';
import { DaylightTag } from '@/components/pace/DaylightTag';
import { Divider, Fact, Row } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { describeStartOverride } from '@/i18n/stops';
import { type LegPlan, listRemainingStops } from '@/raceDay';
import { ExchangePlace } from '../race/ExchangePlace';
import { Figure, HeroClock } from '../race/Figures';
import type { RaceNow } from '../race/useRaceNow';
import { LeaveByFigure } from './LeaveByFigure';

export function LegStart({ team, now, plan }: RaceNow & { plan: LegPlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { leg, start } = plan;
  const override = describeStartOverride(plan, format);
  const hasStarted = (start.expectedAt ?? Infinity) <= now;
  const state = !start.isExact ? 'expected' : hasStarted ? 'past' : 'fixed';
  const stop =
    start.van && listRemainingStops(team, start.van, now).find(({ drop }) => drop?.leg.id === leg.id);
  return (
    <>
      <HeroClock
        name={t(`pace.why.start.${state}`)}
        at={start.expectedAt}
        now={now}
        tone="primary"
        tag={<DaylightTag team={team} plan={plan} />}
        testID="leg-start"
      />
      <ExchangePlace number={start.exchange.number} />
      {!!override && <Fact icon="pause-circle-outline" tone="warning" text={override} />}
      {stop && !start.isContinuation && start.readyByAt !== null && (
        <>
          <Divider />
          <Row wrap align="flex-start">
            <Figure name={t('race.mine.readyBy')} value={format.clock(start.readyByAt, { weekday: true })} />
            <LeaveByFigure stop={stop} testID="start-leave-by" />
          </Row>
        </>
      )}
    </>
  );
}
