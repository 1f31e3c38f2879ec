// What the course's outline and its profile have in common.
import { Circle } from 'react-native-svg';
import { type Tone, useTheme } from '@/theme';

export interface OverviewProps {
  /** By leg index. */
  legs: readonly { tone: Tone; isNight: boolean; isSkipped: boolean }[];
  /** The runner's probable position; `progress` is the fraction of the leg covered. */
  runner: { legIndex: number; progress: number } | null;
  label: string;
}

export function RunnerMarker({ x, y }: { x: number; y: number }) {
  const { colors } = useTheme();
  return (
    <>
      <Circle cx={x} cy={y} r={11} fill={colors.urgent} fillOpacity={0.25} />
      <Circle
        testID="runner-marker"
        cx={x}
        cy={y}
        r={5.5}
        fill={colors.urgent}
        stroke={colors.raised}
        strokeWidth={2}
      />
    </>
  );
}
