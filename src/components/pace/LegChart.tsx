// The frame of a chart with one column per leg: axes, night shading, and a pointer that a finger moves.
import type { ScaleLinear } from 'd3-scale';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { fonts, useTheme } from '@/theme';

export interface LegColumn {
  number: number;
  isNight: boolean;
}

export interface LegChartProps<Column extends LegColumn> {
  columns: readonly Column[];
  label: string;
  selectedNumber: number;
  /** Called on a tap, and as a finger slides along the chart. */
  onSelect(number: number): void;
}

interface Props extends LegChartProps<LegColumn> {
  y: ScaleLinear<number, number>;
  ticks: readonly { value: number; text: string }[];
  /** `getX` gives the centre of the column at `index`. */
  children(getX: (index: number) => number, columnWidth: number): ReactNode;
}

const HEIGHT = 148;
export const PLOT = { top: 8, bottom: HEIGHT - 24 };
const CHARACTER_WIDTH = 6;
const MAX_LEG_LABELS = 7;
const SLIDE_DISTANCE = 8;

export function LegChart({ columns, label, selectedNumber, onSelect, y, ticks, children }: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const left = (Math.max(...ticks.map(({ text }) => text.length)) + 1) * CHARACTER_WIDTH;
  const columnWidth = (width - left) / columns.length;
  const getX = (index: number) => left + (index + 0.5) * columnWidth;
  const labelStride = Math.ceil(columns.length / MAX_LEG_LABELS);
  const nightPath = columns
    .map(({ isNight }, index) => (isNight ? `M${getX(index - 0.5)} 0V${PLOT.bottom}h${columnWidth}V0z` : ''))
    .join('');
  const pointerX = getX(columns.findIndex(({ number }) => number === selectedNumber));

  function selectColumn({ x }: { x: number }) {
    const column = columns[Math.floor((x - left) / columnWidth)];
    if (column) onSelect(column.number);
  }
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-SLIDE_DISTANCE, SLIDE_DISTANCE]).onUpdate(selectColumn),
    Gesture.Tap().runOnJS(true).maxDistance(SLIDE_DISTANCE).onStart(selectColumn),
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
            <Path d={nightPath} fill={colors.nightShade} />
            <G fontFamily={fonts.mono} fontSize={10} fill={colors.secondary}>
              {ticks.map(({ value, text }) => (
                <G key={value}>
                  <Line x1={left} x2={width} y1={y(value)} y2={y(value)} stroke={colors.divider} />
                  <Text x={left - 5} y={y(value) + 3} textAnchor="end">
                    {text}
                  </Text>
                </G>
              ))}
              {columns.map(
                ({ number }, index) =>
                  index % labelStride === 0 && (
                    <Text key={number} x={getX(index)} y={HEIGHT - 2} textAnchor="middle">
                      {`${number}`}
                    </Text>
                  ),
              )}
            </G>
            <Path
              d={`M${pointerX} 0V${PLOT.bottom + 3}l4 7h-8l4 -7`}
              fill={colors.text}
              stroke={colors.text}
              strokeLinejoin="round"
            />
            {children(getX, columnWidth)}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
