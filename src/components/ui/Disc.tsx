// An icon, a number or a person's initials on a tint of its own colour.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tint, type Tone, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  tone?: Tone;
  size?: number;
  square?: boolean;
}

function Disc({ tone, size, square, children }: Required<Props> & { children: ReactNode }) {
  const backgroundColor = tint(useTheme().colors[tone]);
  return (
    <View
      aria-hidden
      style={[styles.disc, square && styles.square, { width: size, height: size, backgroundColor }]}
    >
      {children}
    </View>
  );
}

export function IconDisc({ icon, tone = 'primary', size = 40, square = false }: Props & { icon: IconName }) {
  return (
    <Disc tone={tone} size={size} square={square}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </Disc>
  );
}

export function TextDisc({ text, tone = 'primary', size = 44, square = false }: Props & { text: string }) {
  return (
    <Disc tone={tone} size={size} square={square}>
      <Text
        variant="strong"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.54 }}
      >
        {text}
      </Text>
    </Disc>
  );
}

export function Avatar({ name, size = 44, ...rest }: Props & { name: string }) {
  const [first, ...others] = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return first ? (
    <TextDisc text={`${first}${others.at(-1) ?? ''}`.toUpperCase()} size={size} {...rest} />
  ) : (
    <IconDisc icon="account-outline" size={size} {...rest} />
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  square: { borderRadius: radius.md },
});
