import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { haptics } from '@/services/device/haptics';

interface Props extends Omit<ComponentProps<typeof TouchableRipple>, 'children' | 'onPress'> {
  onPress(): unknown;
  haptic?: keyof typeof haptics;
  children: ReactNode;
}

/** What every control is made of: a press that is both seen and felt. */
export function Tappable({ onPress, haptic = 'tap', children, ...rest }: Props) {
  function press() {
    haptics[haptic]();
    onPress();
  }
  return (
    <TouchableRipple borderless role="button" onPress={press} {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
}
