import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { fromMetric, toMetric } from '@/lib/units';
import { AreaChart, type Axes } from './AreaChart';

const MIN_SPAN_M = 80;

interface Props {
  /** At even steps along the leg. */
  heightsM: readonly number[];
  distanceKm: number;
  /** A low outline with no axes. */
  sketch?: boolean;
}

export function ElevationProfile({ heightsM, distanceKm, sketch }: Props) {
  const { t } = useTranslation();
  const { units, unit, height } = useFormat();
  const length = fromMetric('distance', distanceKm, units);
  const axes: Axes = {
    xTicks: scaleLinear([0, length], [0, 1])
      .ticks(4)
      .map((at, index, all) => ({
        at,
        label: index === all.length - 1 ? `${at} ${unit.distance}` : `${at}`,
      })),
    yLabel: (value) => height(toMetric('height', value, units)),
  };
  return (
    <AreaChart
      points={heightsM.map((metres, step) => [
        (length * step) / Math.max(1, heightsM.length - 1),
        fromMetric('height', metres, units),
      ])}
      leastSpan={fromMetric('height', MIN_SPAN_M, units)}
      height={sketch ? 36 : 150}
      axes={sketch ? undefined : axes}
      label={t('course.profile', {
        start: height(heightsM[0]),
        top: height(Math.max(...heightsM)),
        end: height(heightsM.at(-1)),
      })}
    />
  );
}
