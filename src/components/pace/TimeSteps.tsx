// A time built up step by step. Each bar is the running total, with the step's own part coloured at its end.
import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import { Divider, IconDisc, type IconName, Row, Stack, Text } from '@/components/ui';
import { tint, type Tone, useTheme } from '@/theme';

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

/** The scale starts short of the least total by this share of the time, since steps are small beside the whole. */
const LEAD_IN = 0.06;

export function Waterfall({ steps }: { steps: readonly Step[] }) {
  const { colors } = useTheme();
  const totals = steps.map(({ toSec }) => toSec);
  const [least, most] = [Math.min(...totals), Math.max(...totals)];
  const percent = scaleLinear([least - most * LEAD_IN, most], [0, 100]);

  return steps.map(({ key, icon, tone, title, text, figure, fromSec, toSec, isTotal }, index) => {
    const [from, to] = [percent(fromSec), percent(toSec)];
    const color = colors[tone];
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
            <View style={styles.bar}>
              <View
                style={{
                  width: `${Math.min(from, to)}%`,
                  backgroundColor: isTotal || index === 0 ? color : colors.divider,
                }}
              />
              {from !== to && (
                <View
                  style={[
                    styles.part,
                    {
                      width: `${Math.abs(to - from)}%`,
                      borderColor: color,
                      backgroundColor: to > from ? color : tint(color),
                    },
                  ]}
                />
              )}
            </View>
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
  bar: { flexDirection: 'row', height: 10, marginBottom: 2 },
  part: { borderWidth: 1 },
});
