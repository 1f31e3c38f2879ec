// One bar a leg: solid up to early, pale on to best, with a dot for the actual. A few paths draw any number of legs.
import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { fonts, type Tone, useTheme } from '@/theme';

export interface Bar {
  number: number;
  tone: Tone;
  early: number | null;
  best: number | null;
  actual: number | null;
  isNight: boolean;
  isCurrent: boolean;
}

export const BEST_OPACITY = 0.4;

const HEIGHT = 132;
const PLOT = { left: 24, top: 8, bottom: HEIGHT - 24 };
const WIDEST_BAR = 28;
const MOST_LABELS = 7;
/** A wrong tap can give a leg hours, which must not flatten every bar. */
const ACTUAL_HEADROOM = 1.5;

export function LegBars({ bars, label }: { bars: readonly Bar[]; label: string }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const tallest = Math.max(1, ...bars.map(({ best, actual }) => best ?? actual ?? 0));
  const top = Math.min(
    tallest * ACTUAL_HEADROOM,
    Math.max(tallest, ...bars.map(({ actual }) => actual ?? 0)),
  );
  const y = scaleLinear([0, top], [PLOT.bottom, PLOT.top]).clamp(true);
  const step = (width - PLOT.left) / Math.max(1, bars.length);
  const barWidth = Math.min(WIDEST_BAR, step > 3 ? step * 0.7 : step);
  const dot = Math.min(8, Math.max(2, barWidth));
  const middle = (index: number) => PLOT.left + (index + 0.5) * step;
  const labelEvery = Math.ceil(bars.length / MOST_LABELS);

  const path = (draw: (bar: Bar, x: number) => string | false) =>
    bars.map((bar, index) => draw(bar, middle(index)) || '').join('');
  const column = (x: number, across: number, upTo: number) =>
    `M${x - across / 2} ${PLOT.bottom}V${upTo}h${across}V${PLOT.bottom}z`;
  const columns = (tone: Tone, figure: 'early' | 'best') =>
    path((bar, x) => bar.tone === tone && column(x, barWidth, y(bar[figure] ?? 0)));
  const dots = path(({ actual }, x) => actual !== null && `M${x} ${y(actual)}h0.01`);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={path(({ isNight }, x) => isNight && column(x, step, 0))} fill={colors.nightShade} />
          <G fontFamily={fonts.mono} fontSize={10} fill={colors.secondary}>
            {y.ticks(4).map((tick) => (
              <G key={tick}>
                <Line x1={PLOT.left} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.divider} />
                <Text x={PLOT.left - 5} y={y(tick) + 3} textAnchor="end">
                  {`${tick}`}
                </Text>
              </G>
            ))}
            {bars.map(
              ({ number }, index) =>
                index % labelEvery === 0 && (
                  <Text key={number} x={middle(index)} y={HEIGHT - 2} textAnchor="middle">
                    {`${number}`}
                  </Text>
                ),
            )}
          </G>
          {[...new Set(bars.map(({ tone }) => tone))].map((tone) => (
            <G key={tone} fill={colors[tone]}>
              <Path d={columns(tone, 'best')} fillOpacity={BEST_OPACITY} />
              <Path d={columns(tone, 'early')} />
            </G>
          ))}
          <Path d={dots} stroke={colors.card} strokeWidth={dot * 1.5} strokeLinecap="round" />
          <Path d={dots} stroke={colors.text} strokeWidth={dot} strokeLinecap="round" />
          <Path
            d={path(({ isCurrent }, x) => isCurrent && `M${x} ${PLOT.bottom + 2}l5 8h-10z`)}
            fill={colors.primary}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
