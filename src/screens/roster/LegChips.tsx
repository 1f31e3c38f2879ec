// Legs as chips. A captain drags one to another runner, or taps it to choose.
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Tappable, Text } from '@/components/ui';
import type { Leg } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { useProjection } from '@/hooks/useProjection';
import { useCan, useTeam } from '@/hooks/useTeam';
import { isNightLeg } from '@/projection';
import { layout, radius, space, tint, type Tone, useTheme } from '@/theme';
import { Draggable } from './drag/Draggable';
import { LegDragContext } from './drag/legDrag';

export function LegChips({ legs, tone }: { legs: readonly Leg[]; tone: Tone }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const { reached } = useProjection();
  const canEdit = useCan('editRoster');
  const drag = use(LegDragContext);
  // A tint on the banner's own tint would leave the text too little contrast.
  const look = [styles.chip, { backgroundColor: tone === 'warning' ? colors.raised : tint(colors[tone]) }];

  function chip(leg: Leg) {
    const title = t('roster.leg', { number: leg.number });
    const distance = format.distance(leg.distanceKm);
    const mark = leg.number <= reached ? 'finished' : isNightLeg(team, leg.number) && 'atNight';
    const label = [title, distance, mark && t(`roster.${mark}`)].filter(Boolean).join(', ');
    const content = (
      <>
        <Row gap="xs">
          <Text variant="smallStrong" tone={tone}>
            {title}
          </Text>
          {mark && <Icon name={mark === 'finished' ? 'check-bold' : 'weather-night'} size={14} tone={tone} />}
        </Row>
        <Text variant="small">{distance}</Text>
      </>
    );
    const choose = () => drag.isHeld() || navigation.navigate('AssignLeg', { legId: leg.id });
    return canEdit ? (
      <Draggable id={leg.id} number={leg.number}>
        <Tappable aria-label={label} onPress={choose} style={look}>
          {content}
        </Tappable>
      </Draggable>
    ) : (
      <View accessible role="img" aria-label={label} style={look}>
        {content}
      </View>
    );
  }

  return (
    <Row wrap>
      {legs.map((leg) => (
        <View key={leg.id} style={styles.third}>
          {chip(leg)}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  third: { flexBasis: '28%', flexGrow: 1, maxWidth: '32%' },
  chip: {
    justifyContent: 'center',

    minHeight: layout.touch,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    borderRadius: radius.md,
  },
});
