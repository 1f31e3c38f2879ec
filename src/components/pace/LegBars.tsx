// One bar a leg: a solid part, a pale part above it and a dot. A few paths draw any number of legs.
import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { fonts, type Tone, useTheme } from '@/theme';

export interface Bar {
  number: number;
  tone: Tone;
  solid: number | null;
  pale: number | null;
  dot: number | null;
  isNight: boolean;
}

interface Props {
  bars: readonly Bar[];
  label: string;
  chosenNumber: number;
  /** On a tap, and as a finger slides along the chart. */
  onChoose(number: number): void;
}

export const PALE_OPACITY = 0.4;

const HEIGHT = 148;
const PLOT = { top: 8, bottom: HEIGHT - 24 };
const DIGIT_WIDTH = 6;
const WIDEST_BAR = 28;
const MOST_LABELS = 7;
/** A wrong tap can give a leg hours, which must not flatten every bar. */
const DOT_HEADROOM = 1.5;
const SLIDE_DISTANCE = 8;

function column(x: number, across: number, upTo: number, roundness = 0): string {
  const r = Math.min(roundness, across / 2, PLOT.bottom - upTo);
  const cap = `q0 ${-r} ${r} ${-r}h${across - 2 * r}q${r} 0 ${r} ${r}`;
  return `M${x - across / 2} ${PLOT.bottom}V${upTo + r}${cap}V${PLOT.bottom}z`;
}

export function LegBars({ bars, label, chosenNumber, onChoose }: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const tallest = Math.max(4, ...bars.map(({ pale, dot }) => pale ?? dot ?? 0));
  const top = Math.min(tallest * DOT_HEADROOM, Math.max(tallest, ...bars.map(({ dot }) => dot ?? 0)));
  const y = scaleLinear([0, top], [PLOT.bottom, PLOT.top]).clamp(true);
  const ticks = y.ticks(4);
  const left = (`${ticks.at(-1)}`.length + 1) * DIGIT_WIDTH;
  const step = (width - left) / bars.length;
  const barWidth = Math.min(WIDEST_BAR, step > 3 ? step * 0.68 : step);
  const dotWidth = Math.min(8, Math.max(2, barWidth * 0.75));
  const middle = (index: number) => left + (index + 0.5) * step;
  const labelEvery = Math.ceil(bars.length / MOST_LABELS);

  const path = (draw: (bar: Bar, x: number) => string | false) =>
    bars.map((bar, index) => draw(bar, middle(index)) || '').join('');
  const columns = (tone: Tone, part: 'solid' | 'pale') =>
    path((bar, x) => bar.tone === tone && column(x, barWidth, y(bar[part] ?? 0), 4));
  const dots = path(({ dot }, x) => dot !== null && `M${x} ${y(dot)}h0.01`);
  const pointer = path(
    ({ number }, x) => number === chosenNumber && `M${x} 0V${PLOT.bottom + 3}l4 7h-8l4 -7`,
  );

  function choose({ x }: { x: number }) {
    const bar = bars[Math.floor((x - left) / step)];
    if (bar) onChoose(bar.number);
  }
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-SLIDE_DISTANCE, SLIDE_DISTANCE]).onUpdate(choose),
    Gesture.Tap().runOnJS(true).maxDistance(SLIDE_DISTANCE).onStart(choose),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > left && (
          <Svg width={width} height={HEIGHT}>
            <Path d={path(({ isNight }, x) => isNight && column(x, step, 0))} fill={colors.nightShade} />
            <G fontFamily={fonts.mono} fontSize={10} fill={colors.secondary}>
              {ticks.map((tick) => (
                <G key={tick}>
                  <Line x1={left} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.divider} />
                  <Text x={left - 5} y={y(tick) + 3} textAnchor="end">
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
            <Path d={pointer} fill={colors.text} stroke={colors.text} strokeLinejoin="round" />
            {[...new Set(bars.map(({ tone }) => tone))].map((tone) => (
              <G key={tone}>
                <Path d={columns(tone, 'pale')} fill={colors.raised} />
                <Path d={columns(tone, 'pale')} fill={colors[tone]} fillOpacity={PALE_OPACITY} />
                <Path d={columns(tone, 'solid')} fill={colors[tone]} />
              </G>
            ))}
            <Path d={dots} stroke={colors.raised} strokeWidth={dotWidth * 1.5} strokeLinecap="round" />
            <Path d={dots} stroke={colors.text} strokeWidth={dotWidth} strokeLinecap="round" />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
