import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { type Tone, useTheme } from '@/theme';

export type IconName = MaterialDesignIconsIconName;

/** Hidden from screen readers: the text or control beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  tone = 'secondary',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useTheme().colors[tone]} />;
}
