// The elevation of the whole course, with each leg in its van's colour.
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { G, Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import type { ChartPoint } from './AreaChart';
import { ChartCanvas } from './ChartCanvas';
import { type OverviewProps, RunnerMarker } from './overviewParts';

const HEIGHT = 76;
const PLOT = { top: 12, bottom: HEIGHT - 12 };
/** The scale covers at least this, so that a flat course is drawn flat. */
const MIN_SPAN_M = 150;

export function CourseProfile({
  profile,
  legs,
  runner,
  label,
}: OverviewProps & { profile: readonly ChartPoint[][] }) {
  const { colors } = useTheme();
  const allPoints = profile.flat();
  const minM = allPoints.reduce((min, [, heightM]) => Math.min(min, heightM), Infinity);
  const maxM = allPoints.reduce((max, [, heightM]) => Math.max(max, heightM), minM + MIN_SPAN_M);
  const y = scaleLinear([minM, maxM], [PLOT.bottom, PLOT.top]);

  function renderProfile(width: number) {
    const x = scaleLinear([0, allPoints.at(-1)?.[0] ?? 1], [0, width]);
    const segments = legs.map((leg, index) => {
      const points = (profile[index] ?? []).map(([km, heightM]): ChartPoint => [x(km), y(heightM)]);
      return { ...leg, points, left: points[0]?.[0] ?? 0, right: points.at(-1)?.[0] ?? 0 };
    });
    const nightPath = segments
      .map(({ isNight, left, right }) => (isNight ? `M${left} 0H${right}V${HEIGHT}H${left}z` : ''))
      .join('');

    function renderRunner({ legIndex, progress }: NonNullable<typeof runner>) {
      const { points = [], left = 0, right = 0 } = segments[legIndex] ?? {};
      const runnerX = left + (right - left) * progress;
      const getY = scaleLinear(
        points.map(([pointX]) => pointX),
        points.map(([, pointY]) => pointY),
      );
      return <RunnerMarker x={runnerX} y={getY(runnerX)} />;
    }

    return (
      <>
        <Path d={nightPath} fill={colors.nightShade} />
        {[...new Set(legs.map(({ tone }) => tone))].map((tone) => {
          const getPath = (draw: (points: ChartPoint[]) => string | null) =>
            segments.map((segment) => (segment.tone === tone ? draw(segment.points) : '')).join('');
          return (
            <G key={tone}>
              <Path d={getPath(area().y0(HEIGHT))} fill={colors[tone]} fillOpacity={0.28} />
              <Path
                d={getPath(line())}
                fill="none"
                stroke={colors[tone]}
                strokeWidth={1.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </G>
          );
        })}
        {runner && renderRunner(runner)}
      </>
    );
  }

  return (
    <ChartCanvas label={label} height={HEIGHT}>
      {renderProfile}
    </ChartCanvas>
  );
}
