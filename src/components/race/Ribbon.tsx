// The whole race as one strip: a lane for each van, the night shaded, and a mark for now.
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { radius, useTheme, getVanTone } from '@/theme';
import { Icon, Row, Text } from '../ui';
import type { RibbonShape } from './ribbonShape';

const SKY = 24;
const LANE = 18;
const LANE_GAP = 4;
const HEIGHT = SKY + 2 * LANE + LANE_GAP + 8;
const DOT = 5;
const MOON = 14;

interface Props {
  shape: RibbonShape;
  /** From 0 to 1, or null when no leg is under way. */
  mark: number | null;
  label: string;
}

const Legs = memo(function Legs({
  shape: { legs, hasTwoLanes },
  width,
}: {
  shape: RibbonShape;
  width: number;
}) {
  const { colors } = useTheme();
  return legs.map(({ number, from, to, van, isDone }) => {
    const room = (to - from) * width;
    return (
      <Rect
        key={number}
        x={DOT + from * width}
        // A single lane, or a leg with no runner, lies between the two.
        y={SKY + ((hasTwoLanes && van ? van : 1.5) - 1) * (LANE + LANE_GAP)}
        width={Math.max(room - 1.5, room * 0.75)}
        height={LANE}
        rx={2}
        fill={colors[van ? getVanTone(van) : 'faint']}
        opacity={isDone ? 1 : 0.42}
      />
    );
  });
});

export function Ribbon({ shape, mark, label }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [outerWidth, setOuterWidth] = useState(0);
  const width = Math.max(0, outerWidth - 2 * DOT);
  const nights = shape.nights.map(({ from, to }) => ({
    left: DOT + from * width,
    width: Math.max(0, to - from) * width,
  }));
  const hasMoon = (night: (typeof nights)[number]) =>
    night.width > MOON &&
    (mark === null || Math.abs(DOT + mark * width - night.left - night.width / 2) > MOON);
  return (
    <Row accessible role="img" aria-label={label} gap="xs" align="flex-start">
      <View style={styles.lanes}>
        {shape.hasTwoLanes &&
          ([1, 2] as const).map((van) => (
            <Text
              key={van}
              variant="caption"
              tone={getVanTone(van)}
              allowFontScaling={false}
              style={styles.lane}
            >
              {t('common.van', { van })}
            </Text>
          ))}
      </View>
      <View style={styles.strip} onLayout={({ nativeEvent }) => setOuterWidth(nativeEvent.layout.width)}>
        {nights.map((night, index) => (
          <View key={index} style={[styles.night, night, { backgroundColor: colors.nightShade }]}>
            {hasMoon(night) && <Icon name="weather-night" size={MOON} />}
          </View>
        ))}
        <Svg width={outerWidth} height={HEIGHT} style={styles.drawing}>
          <Legs shape={shape} width={width} />
          {mark !== null && (
            <>
              <Rect
                x={DOT + mark * width - 1}
                y={SKY / 2}
                width={2}
                height={HEIGHT - SKY / 2}
                rx={1}
                fill={colors.text}
              />
              <Circle cx={DOT + mark * width} cy={SKY / 2} r={DOT} fill={colors.text} />
            </>
          )}
        </Svg>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  lanes: { paddingTop: SKY, gap: LANE_GAP },
  lane: { lineHeight: LANE },
  strip: { flex: 1, height: HEIGHT },
  drawing: { position: 'absolute' },
  night: {
    position: 'absolute',
    height: HEIGHT,
    alignItems: 'center',
    paddingTop: (SKY - MOON) / 2,
    borderRadius: radius.sm,
  },
});
