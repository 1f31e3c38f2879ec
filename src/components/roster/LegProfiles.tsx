// The elevation profiles of one runner's legs, side by side.
import { area, curveMonotoneX, line } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, Row, Text } from '@/components/ui';
import type { Leg } from '@/domain/entities';
import { sumDistanceKm } from '@/domain/roster/assignments';
import { useFormat } from '@/hooks/useFormat';
import { type Tone, useTheme } from '@/theme';

const VIEW_WIDTH = 100;
const HEIGHT = 44;
const BASE_HEIGHT = 6;
const STROKE_WIDTH = 1.5;
const MIN_SPAN_M = 120;
const MAX_LEGS_WITH_DISTANCE = 3;
const MAX_LEGS_WITH_NUMBER = 8;

const hasElevation = ({ profile, gainM, lossM }: Leg): boolean => profile !== null || gainM + lossM > 0;

/** A leg with no measured profile is drawn as its whole climb followed by its whole descent. */
function getProfilePoints({ profile, gainM, lossM }: Leg): [fraction: number, heightM: number][] {
  if (profile && profile.length > 1)
    return profile.map((heightM, index) => [index / (profile.length - 1), heightM]);
  const summit = gainM + lossM > 0 ? gainM / (gainM + lossM) : 0.5;
  return [
    [0, 0],
    [0.1 + 0.8 * summit, gainM],
    [1, gainM - lossM],
  ];
}

function getHeightRange(leg: Leg): { minM: number; spanM: number } {
  const heightsM = getProfilePoints(leg).map(([, heightM]) => heightM);
  const minM = Math.min(...heightsM);
  return { minM, spanM: Math.max(...heightsM) - minM };
}

/** The distance that fills the width, and the height that fills the chart. */
export interface ProfileScale {
  distanceKm: number;
  spanM: number;
}

/** One scale for several runners, so that their profiles can be compared by eye. */
export const getProfileScale = (legsByRunner: readonly (readonly Leg[])[]): ProfileScale => ({
  distanceKm: Math.max(...legsByRunner.map(sumDistanceKm)),
  spanM: Math.max(MIN_SPAN_M, ...legsByRunner.flat().map((leg) => getHeightRange(leg).spanM)),
});

function Profile({ leg, spanM, color }: { leg: Leg; spanM: number; color: string }) {
  const { minM } = getHeightRange(leg);
  const points = getProfilePoints(leg).map(([fraction, heightM]): [number, number] => [
    fraction * VIEW_WIDTH,
    HEIGHT - BASE_HEIGHT - ((heightM - minM) / spanM) * (HEIGHT - BASE_HEIGHT - STROKE_WIDTH),
  ]);
  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${VIEW_WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
      <Path d={area().y0(HEIGHT).curve(curveMonotoneX)(points) ?? ''} fill={color} fillOpacity={0.16} />
      {hasElevation(leg) && (
        <Path
          d={line().curve(curveMonotoneX)(points) ?? ''}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray={leg.profile ? undefined : [4, 3]}
          vectorEffect="non-scaling-stroke"
        />
      )}
    </Svg>
  );
}

interface Props {
  legs: readonly Leg[];
  tone: Tone;
  isNight(leg: Leg): boolean;
  scale?: ProfileScale;
}

/** Hidden from screen readers: show the same figures as text beside it. */
export function LegProfiles({ legs, tone, isNight, scale = getProfileScale([legs]) }: Props) {
  const { colors } = useTheme();
  const format = useFormat();
  const measuredLegs = legs.filter(({ distanceKm }) => distanceKm !== null);
  if (measuredLegs.length === 0) return null;
  const hasLabels = measuredLegs.length <= MAX_LEGS_WITH_NUMBER;
  return (
    <Row
      aria-hidden
      gap={hasLabels ? 'xs' : 'none'}
      align="flex-start"
      style={{ width: `${(100 * sumDistanceKm(legs)) / scale.distanceKm}%` }}
    >
      {measuredLegs.map((leg) => (
        <View key={leg.id} style={[styles.leg, { flexGrow: leg.distanceKm ?? 0 }]}>
          <Profile leg={leg} spanM={scale.spanM} color={colors[tone]} />
          {hasLabels && (
            <Row wrap gap="xs" lineGap="none" justify="center" style={styles.label}>
              {isNight(leg) && <Icon name="weather-night" size={12} tone={tone} />}
              <Text variant="caption" tone="secondary">
                {measuredLegs.length <= MAX_LEGS_WITH_DISTANCE ? format.distance(leg.distanceKm) : leg.number}
              </Text>
            </Row>
          )}
        </View>
      ))}
    </Row>
  );
}

/** Explains the dashed profiles, if `legs` has any. */
export function SketchNote({ legs }: Pick<Props, 'legs'>) {
  const { t } = useTranslation();
  if (!legs.some((leg) => leg.distanceKm !== null && !leg.profile && hasElevation(leg))) return null;
  return (
    <Text variant="caption" tone="faint">
      {t('roster.sketchNote')}
    </Text>
  );
}

const styles = StyleSheet.create({ leg: { flexBasis: 0, minWidth: 0 }, label: { marginTop: 2 } });
