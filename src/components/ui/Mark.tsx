import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import { markShape } from './markShape';

export function Mark({ size = 64 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G fill="none" strokeWidth={markShape.strokeWidth} strokeLinecap="round" strokeLinejoin="round">
        <Path d={markShape.leg} stroke={colors.text} />
        <Path d={markShape.baton} stroke={colors.glow} />
      </G>
    </Svg>
  );
}
