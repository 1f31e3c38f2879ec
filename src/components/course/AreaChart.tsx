import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { G, Line, Path, Text as SvgText } from 'react-native-svg';
import { fonts, type Tone, useTheme } from '@/theme';
import { ChartCanvas } from './ChartCanvas';

export type ChartPoint = [x: number, y: number];

export interface Axes {
  xTicks: readonly { at: number; label: string }[];
  yLabel(value: number): string;
}

interface Props {
  /** In order of x, and in the units that the user reads, so that the grid falls on round figures. */
  points: ChartPoint[];
  /** The scale covers at least this, so that a small wobble is drawn small. */
  leastSpan: number;
  height: number;
  tone?: Tone;
  /** Without them it is a sketch, for a card in a list. */
  axes?: Axes;
  /** What it shows, for a screen reader. */
  label: string;
}

const margins = { withAxes: { left: 52, top: 8, bottom: 22 }, bare: { left: 0, top: 2, bottom: 1 } };
const LETTER_WIDTH = 6;

export function AreaChart({ points, leastSpan, height, tone = 'primary', axes, label }: Props) {
  const { colors } = useTheme();
  const { left, top, bottom } = margins[axes ? 'withAxes' : 'bare'];
  const values = points.map(([, value]) => value);
  const least = Math.min(...values) - leastSpan / 10;
  const y = scaleLinear([least, Math.max(least + leastSpan, ...values)], [height - bottom, top]);
  if (axes) y.nice(3);
  const lettering = { fill: colors.secondary, fontFamily: fonts.semiBold, fontSize: 11 };

  function renderChart(width: number) {
    const x = scaleLinear([points[0]?.[0] ?? 0, points.at(-1)?.[0] ?? 1], [left, width]);
    const drawn = points.map(([along, value]): ChartPoint => [x(along), y(value)]);
    return (
      <>
        {axes &&
          y.ticks(3).map((tick) => (
            <G key={tick}>
              <Line x1={left} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.divider} />
              <SvgText x={left - 6} y={y(tick) + 4} textAnchor="end" {...lettering}>
                {axes.yLabel(tick)}
              </SvgText>
            </G>
          ))}
        <Path
          d={
            area()
              .y0(height - bottom)
              .curve(curveMonotoneX)(drawn) ?? ''
          }
          fill={colors[tone]}
          fillOpacity={0.16}
        />
        <Path
          d={line().curve(curveMonotoneX)(drawn) ?? ''}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={axes ? 2 : 1.5}
          strokeLinejoin="round"
        />
        {axes?.xTicks.map(({ at, label: text }) => (
          <SvgText
            key={at}
            x={Math.min(x(at), width - (text.length * LETTER_WIDTH) / 2)}
            y={height - 4}
            textAnchor="middle"
            {...lettering}
          >
            {text}
          </SvgText>
        ))}
      </>
    );
  }

  return (
    <ChartCanvas label={label} height={height}>
      {renderChart}
    </ChartCanvas>
  );
}
