import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import { markShape } from './markShape';

export function Mark({ size = 64 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={markShape.moon} fill={colors.text} />
      <G fill="none" strokeWidth={markShape.strokeWidth} strokeLinecap="round">
        <Path d={markShape.road} stroke={colors.text} />
        <Path d={markShape.nextLeg} stroke={colors.glow} />
      </G>
    </Svg>
  );
}
