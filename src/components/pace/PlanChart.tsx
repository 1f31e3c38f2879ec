// Time ahead of or behind the plan at each exchange: a solid line so far, then the likely line inside its range.
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { G, Line, Path, Text } from 'react-native-svg';
import type { PlanOffset } from '@/projection/plan';
import { fonts, useTheme } from '@/theme';
import { LegChart, type LegChartProps, type LegColumn, PLOT } from './LegChart';

interface PlanColumn extends LegColumn {
  offset: PlanOffset | null;
}

type Point = PlanOffset & { index: number };

export const RANGE_OPACITY = 0.2;

/** The start, at the left edge of the first column, is on plan by definition. */
const START: Point = { index: -0.5, isActual: true, sec: 0, fromSec: 0, toSec: 0 };
const MIN_SPAN_SEC = 600;
/** Each side of the plan line has at least this fraction of the span, which leaves room for its label. */
const MIN_SIDE_FRACTION = 0.2;
const MAX_MINUTES_SPAN_SEC = 3 * 3600;

export function PlanChart(props: LegChartProps<PlanColumn>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const points = [
    START,
    ...props.columns.flatMap(({ offset }, index) => (offset ? { ...offset, index } : [])),
  ];
  const lastActualIndex = points.findLastIndex(({ isActual }) => isActual);
  const actualPoints = points.slice(0, lastActualIndex + 1);
  const likelyPoints = points.slice(lastActualIndex);

  const minSec = Math.min(...points.map(({ fromSec }) => fromSec));
  const maxSec = Math.max(...points.map(({ toSec }) => toSec));
  const spanSec = Math.max(MIN_SPAN_SEC, maxSec - minSec);
  const sideSec = spanSec * MIN_SIDE_FRACTION;
  const domain = [Math.min(minSec, -sideSec), Math.max(maxSec, sideSec)];
  const y = scaleLinear(domain, [PLOT.top, PLOT.bottom]);
  const [unit, unitSec] =
    spanSec > MAX_MINUTES_SPAN_SEC ? (['hours', 3600] as const) : (['minutes', 60] as const);
  const ticks = scaleLinear(
    domain.map((sec) => sec / unitSec),
    [0, 1],
  )
    .ticks(4)
    .map((count) => ({
      value: count * unitSec,
      text: count === 0 ? t('pace.plan.axis') : t(`pace.plan.${unit}`, { value: Math.abs(count) }),
    }));

  function renderLines(getX: (index: number) => number) {
    const getPointX = ({ index }: Point) => getX(index);
    const getLinePath = line<Point>(getPointX, ({ sec }) => y(sec));
    const getRangePath = area<Point>(
      getPointX,
      ({ fromSec }) => y(fromSec),
      ({ toSec }) => y(toSec),
    );
    const left = getPointX(START);
    return (
      <>
        <Path d={getRangePath(likelyPoints) ?? ''} fill={colors.primary} fillOpacity={RANGE_OPACITY} />
        <Line x1={left} x2={getX(props.columns.length - 0.5)} y1={y(0)} y2={y(0)} stroke={colors.outline} />
        <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d={getLinePath(likelyPoints) ?? ''} stroke={colors.primary} strokeDasharray="1 5" />
          <Path d={getLinePath(actualPoints) ?? ''} stroke={colors.text} />
        </G>
        <G fontFamily={fonts.bold} fontSize={11} fill={colors.secondary}>
          <Text x={left + 8} y={PLOT.top + 6}>
            {t('pace.plan.aheadLabel')}
          </Text>
          <Text x={left + 8} y={PLOT.bottom - 3}>
            {t('pace.plan.behindLabel')}
          </Text>
        </G>
      </>
    );
  }

  return (
    <LegChart {...props} y={y} ticks={ticks}>
      {renderLines}
    </LegChart>
  );
}
