// The course as straight lines between its exchanges, with north up.
import { Circle, G, Path, Text } from 'react-native-svg';
import { clamp } from '@/lib/number';
import { fonts, useTheme } from '@/theme';
import type { ChartPoint } from './AreaChart';
import { ChartCanvas } from './ChartCanvas';
import { type OverviewProps, RunnerMarker } from './overviewParts';

const PADDING = 14;
const HEIGHT_BOUNDS = { min: 72, max: 190 };
/** The card's inner width on a usual phone, which sets the height for a course's proportions. */
const USUAL_WIDTH = 310;
const MARKER_RADIUS = 9;

interface Props extends OverviewProps {
  /** By exchange number. */
  outline: readonly ChartPoint[];
  /** Where two overlap, the one earlier in the list is drawn. */
  markers: readonly { exchangeNumber: number; text: string }[];
}

function getExtent(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, size: max - min || Number.EPSILON };
}

export function CourseOutline({ outline, legs, markers, runner, label }: Props) {
  const { colors } = useTheme();
  const xExtent = getExtent(outline.map(([x]) => x));
  const yExtent = getExtent(outline.map(([, y]) => y));
  const height = clamp((USUAL_WIDTH * yExtent.size) / xExtent.size, HEIGHT_BOUNDS.min, HEIGHT_BOUNDS.max);

  function renderOutline(width: number) {
    const scale = Math.min((width - 2 * PADDING) / xExtent.size, (height - 2 * PADDING) / yExtent.size);
    /** The position `progress` of the way from an exchange to the next. */
    function getPosition(exchangeNumber: number, progress = 0) {
      const [x0, y0] = outline[exchangeNumber] ?? [0, 0];
      const [x1, y1] = outline[exchangeNumber + 1] ?? [x0, y0];
      return {
        x: width / 2 + (x0 + (x1 - x0) * progress - xExtent.middle) * scale,
        y: height / 2 + (y0 + (y1 - y0) * progress - yExtent.middle) * scale,
      };
    }
    const getPath = (includesLeg: (leg: Props['legs'][number]) => boolean) =>
      legs
        .map((leg, index) => {
          const [from, to] = [getPosition(index), getPosition(index + 1)];
          return includesLeg(leg) ? `M${from.x} ${from.y}L${to.x} ${to.y}` : '';
        })
        .join('');
    const visibleMarkers = markers
      .map((marker) => ({ ...marker, ...getPosition(marker.exchangeNumber) }))
      .filter(({ x, y }, index, all) =>
        all.slice(0, index).every((other) => Math.hypot(x - other.x, y - other.y) > 2 * MARKER_RADIUS),
      );

    return (
      <>
        <G fill="none" strokeLinecap="round" strokeWidth={4}>
          <Path d={getPath(({ isNight }) => isNight)} stroke={colors.nightShade} strokeWidth={24} />
          <Path
            d={getPath(({ isSkipped }) => isSkipped)}
            stroke={colors.faint}
            strokeWidth={2}
            strokeDasharray="1 4"
          />
          {[...new Set(legs.map(({ tone }) => tone))].map((tone) => (
            <Path
              key={tone}
              d={getPath((leg) => leg.tone === tone && !leg.isSkipped)}
              stroke={colors[tone]}
            />
          ))}
        </G>
        {visibleMarkers.map(({ exchangeNumber, text, x, y }) => (
          <G key={exchangeNumber}>
            <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={colors.raised} stroke={colors.secondary} />
            <Text
              x={x}
              y={y + 3.5}
              textAnchor="middle"
              fontFamily={fonts.bold}
              fontSize={10}
              fill={colors.text}
            >
              {text}
            </Text>
          </G>
        ))}
        {runner && <RunnerMarker {...getPosition(runner.legIndex, runner.progress)} />}
      </>
    );
  }

  return (
    <ChartCanvas label={label} height={height}>
      {renderOutline}
    </ChartCanvas>
  );
}
