// A time built up step by step. Each bar runs from the total before its step to the total after, on one scale.
import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import { Divider, IconDisc, type IconName, Row, Stack, Text } from '@/components/ui';
import { radius, type Tone, useTheme } from '@/theme';

export interface Step {
  key: string;
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
  figure: string;
  fromSec: number;
  toSec: number;
  isTotal?: boolean;
}

const KNOB = 12;
const TRACK = 6;
/** The scale spans at least this share of the time, so that a few seconds look like a few seconds. */
const LEAST_SPAN = 0.12;

export function Waterfall({ steps }: { steps: readonly Step[] }) {
  const { colors } = useTheme();
  const totals = steps.map(({ toSec }) => toSec);
  const [least, most] = [Math.min(...totals), Math.max(...totals)];
  const spare = Math.max(0, most * LEAST_SPAN - (most - least)) / 2;
  const percent = scaleLinear([least - spare, most + spare], [0, 100]);

  return steps.map(({ key, icon, tone, title, text, figure, fromSec, toSec, isTotal }) => {
    const [from, to] = [percent(fromSec), percent(toSec)];
    const backgroundColor = colors[tone];
    return (
      <Stack key={key} gap="lg">
        {isTotal && <Divider />}
        <Row accessible gap="md" align="flex-start">
          <IconDisc square icon={icon} tone={tone} size={36} />
          <Stack gap="xs" grow>
            <Row>
              <Text variant={isTotal ? 'subheading' : 'strong'} grow>
                {title}
              </Text>
              <Text variant={isTotal ? 'subheading' : 'figure'} tone={tone} testID={`step-${key}`}>
                {figure}
              </Text>
            </Row>
            {!isTotal && (
              <View style={[styles.track, { backgroundColor: colors.divider }]}>
                <View style={styles.scale}>
                  <View
                    style={[
                      styles.bar,
                      { backgroundColor, left: `${Math.min(from, to)}%`, width: `${Math.abs(to - from)}%` },
                    ]}
                  />
                  <View style={[styles.knob, { backgroundColor, left: `${to}%` }]} />
                </View>
              </View>
            )}
            <Text variant="small" tone="secondary">
              {text}
            </Text>
          </Stack>
        </Row>
      </Stack>
    );
  });
}

const styles = StyleSheet.create({
  track: { marginVertical: (KNOB - TRACK) / 2, paddingHorizontal: KNOB / 2, borderRadius: radius.pill },
  scale: { height: TRACK },
  bar: { position: 'absolute', height: TRACK, borderRadius: radius.pill },
  knob: {
    position: 'absolute',
    top: (TRACK - KNOB) / 2,
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radius.pill,
  },
});
