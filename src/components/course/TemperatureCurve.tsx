import { useTranslation } from 'react-i18next';
import { Card, StatTile, StatTiles } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { HOUR_MS } from '@/lib/time';
import { fromMetric, toMetric } from '@/lib/units';
import type { TimedLeg } from '@/projection/temperatures';
import { AreaChart } from './AreaChart';

const MIN_SPAN_DEGREES = 10;
/** Of the chart's width, so that labels stay apart on the narrowest phone. */
const MIN_TICK_GAP = 0.4;

const upToHour = (ms: number) => Math.ceil(ms / HOUR_MS) * HOUR_MS;

/** The temperature of each leg over the hours of the race, with the coolest and the warmest. Needs a leg or more. */
export function TemperatureCurve({ legs }: { legs: readonly (TimedLeg & { tempC: number })[] }) {
  const { t } = useTranslation();
  const { units, temperature, clock } = useFormat();
  const coolest = legs.reduce((a, b) => (b.tempC < a.tempC ? b : a));
  const warmest = legs.reduce((a, b) => (b.tempC > a.tempC ? b : a));
  const [from = 0, to = 0] = [legs[0]?.middleAt, legs.at(-1)?.middleAt];
  const xTicks = [0, 1, 2]
    .map((index) => upToHour(from) + index * upToHour((to - from) * MIN_TICK_GAP))
    .filter((at) => at <= to)
    .map((at) => ({ at, label: clock(at, { weekday: true }) }));
  return (
    <>
      {to > from && (
        <Card>
          <AreaChart
            tone="accent"
            height={160}
            leastSpan={MIN_SPAN_DEGREES}
            points={legs.map(({ middleAt, tempC }) => [middleAt, fromMetric('temperature', tempC, units)])}
            axes={{ xTicks, yLabel: (value) => temperature(toMetric('temperature', value, units)) }}
            label={t('course.temperatures.chart', {
              least: temperature(coolest.tempC),
              most: temperature(warmest.tempC),
            })}
          />
        </Card>
      )}
      <StatTiles>
        <StatTile
          icon="weather-night"
          tone="info"
          value={temperature(coolest.tempC)}
          label={t('course.temperatures.coolest', { number: coolest.leg.number })}
        />
        <StatTile
          icon="weather-sunny"
          tone="accent"
          value={temperature(warmest.tempC)}
          label={t('course.temperatures.warmest', { number: warmest.leg.number })}
        />
      </StatTiles>
    </>
  );
}
