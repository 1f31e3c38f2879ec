// Rows and columns with a gap from the spacing scale.
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { type Space, space } from '@/theme';

interface Props extends ViewProps {
  gap?: Space;
  /** Between the lines of a row that wraps, where that differs from `gap`. */
  lineGap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the spare room of its parent. */
  grow?: boolean;
}

export function Stack({ gap = 'md', lineGap = gap, align, justify, grow, style, ...rest }: Props) {
  const arrangement = {
    columnGap: space[gap],
    rowGap: space[lineGap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[arrangement, grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
