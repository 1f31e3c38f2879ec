// Three ways to choose one of a few: chips that filter, tiles with icons, and segments for short words.
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { layout, radius, space, tint, type Tone, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

interface Props<Value> {
  /** Names the group for screen readers. Put it in a `Field` to show a name too. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): unknown;
  style?: StyleProp<ViewStyle>;
}

interface RadiosProps<Value> extends Pick<Props<Value>, 'options' | 'value' | 'onChange'> {
  look(tone: Tone, isChosen: boolean): StyleProp<ViewStyle>;
  children(option: Choice<Value> & { tone: Tone }, isChosen: boolean): ReactNode;
}

function Radios<Value>({ options, value, onChange, look, children }: RadiosProps<Value>) {
  return options.map(({ tone = 'primary', ...option }) => {
    const isChosen = option.value === value;
    return (
      <Tappable
        key={String(option.value)}
        role="radio"
        aria-checked={isChosen}
        disabled={option.disabled}
        onPress={() => onChange(option.value)}
        style={[look(tone, isChosen), option.disabled && styles.disabled]}
      >
        {children({ ...option, tone }, isChosen)}
      </Tappable>
    );
  });
}

export function FilterChips<Value>({ label, style, ...choice }: Props<Value>) {
  const { colors } = useTheme();
  const fill = (tone: Tone, isChosen: boolean) => ({
    backgroundColor: colors[isChosen ? tone : 'card'],
    borderColor: colors[isChosen ? tone : 'divider'],
  });
  return (
    <Row wrap role="radiogroup" aria-label={label} lineGap="none" style={style}>
      <Radios {...choice} look={() => styles.chipTarget}>
        {({ icon, label, tone }, isChosen) => (
          <View style={[styles.chip, fill(tone, isChosen)]}>
            {icon && <Icon name={icon} size={16} tone={isChosen ? 'onFill' : tone} />}
            <Text variant="smallStrong" tone={isChosen ? 'onFill' : 'secondary'}>
              {label}
            </Text>
          </View>
        )}
      </Radios>
    </Row>
  );
}

export function ChoiceTiles<Value>({ label, style, ...choice }: Props<Value>) {
  const { colors } = useTheme();
  const look = (tone: Tone, isChosen: boolean) => [
    styles.tile,
    isChosen
      ? { backgroundColor: tint(colors[tone]), borderColor: colors[tone] }
      : { backgroundColor: colors.card, borderColor: colors.divider },
  ];
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={label} style={style}>
      <Radios {...choice} look={look}>
        {({ icon, label, tone }, isChosen) => (
          <>
            {icon && <Icon name={icon} size={24} tone={isChosen ? tone : 'secondary'} />}
            <Text variant="smallStrong" tone={isChosen ? tone : 'secondary'} align="center">
              {label}
            </Text>
          </>
        )}
      </Radios>
    </Row>
  );
}

export function Segmented<Value>({ label, style, ...choice }: Props<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }, style]}
    >
      <Radios {...choice} look={() => styles.segmentTarget}>
        {({ icon, label, tone }, isChosen) => {
          const ink = isChosen ? 'onFill' : 'secondary';
          const backgroundColor = colors[isChosen ? tone : 'inset'];
          return (
            <Row gap="xs" justify="center" style={[styles.segment, { backgroundColor }]}>
              {icon && <Icon name={icon} size={16} tone={ink} />}
              <Text variant="smallStrong" tone={ink} align="center">
                {label}
              </Text>
            </Row>
          );
        }}
      </Radios>
    </View>
  );
}

const styles = StyleSheet.create({
  chipTarget: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  tile: {
    flexGrow: 1,
    flexBasis: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: layout.touch,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
  track: { flexDirection: 'row', maxWidth: '100%', borderRadius: radius.xl },
  segmentTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: layout.touch,
    padding: space.xs,
    borderRadius: radius.xl,
  },
  segment: {
    flexGrow: 1,
    minHeight: 36,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.xl - space.xs,
  },
  disabled: { opacity: 0.45 },
});
