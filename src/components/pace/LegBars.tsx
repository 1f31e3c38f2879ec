// One bar a leg: a solid part, a pale part above it and a dot. A few paths draw any number of legs.
import { scaleLinear } from 'd3-scale';
import { G, Path } from 'react-native-svg';
import { type Tone, useTheme } from '@/theme';
import { LegChart, type LegChartProps, type LegColumn, PLOT } from './LegChart';

export interface Bar extends LegColumn {
  tone: Tone;
  solid: number | null;
  pale: number | null;
  dot: number | null;
}

export const PALE_OPACITY = 0.4;

const MAX_BAR_WIDTH = 28;
const BAR_RADIUS = 4;
/** A wrong tap can give a leg hours, which must not flatten every bar. */
const DOT_HEADROOM = 1.5;

function getBarPath(x: number, width: number, top: number): string {
  const r = Math.min(BAR_RADIUS, width / 2, PLOT.bottom - top);
  const cap = `q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}`;
  return `M${x - width / 2} ${PLOT.bottom}V${top + r}${cap}V${PLOT.bottom}z`;
}

export function LegBars(props: LegChartProps<Bar>) {
  const { colors } = useTheme();
  const bars = props.columns;
  const tallest = Math.max(4, ...bars.map(({ pale, dot }) => pale ?? dot ?? 0));
  const top = Math.min(tallest * DOT_HEADROOM, Math.max(tallest, ...bars.map(({ dot }) => dot ?? 0)));
  const y = scaleLinear([0, top], [PLOT.bottom, PLOT.top]).clamp(true);

  function renderBars(getX: (index: number) => number, columnWidth: number) {
    const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth > 3 ? columnWidth * 0.68 : columnWidth);
    const dotWidth = Math.min(8, Math.max(2, barWidth * 0.75));
    const getPath = (tone: Tone, part: 'solid' | 'pale') =>
      bars
        .map((bar, index) => (bar.tone === tone ? getBarPath(getX(index), barWidth, y(bar[part] ?? 0)) : ''))
        .join('');
    const dots = bars
      .map(({ dot }, index) => (dot === null ? '' : `M${getX(index)} ${y(dot)}h0.01`))
      .join('');
    return (
      <>
        {[...new Set(bars.map(({ tone }) => tone))].map((tone) => (
          <G key={tone}>
            <Path d={getPath(tone, 'pale')} fill={colors.raised} />
            <Path d={getPath(tone, 'pale')} fill={colors[tone]} fillOpacity={PALE_OPACITY} />
            <Path d={getPath(tone, 'solid')} fill={colors[tone]} />
          </G>
        ))}
        <Path d={dots} stroke={colors.raised} strokeWidth={dotWidth * 1.5} strokeLinecap="round" />
        <Path d={dots} stroke={colors.text} strokeWidth={dotWidth} strokeLinecap="round" />
      </>
    );
  }

  return (
    <LegChart {...props} y={y} ticks={y.ticks(4).map((value) => ({ value, text: `${value}` }))}>
      {renderBars}
    </LegChart>
  );
}
