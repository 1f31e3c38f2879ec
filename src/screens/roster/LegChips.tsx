// Legs as chips. A captain drags one to another runner, or taps it to choose.
import { memo, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Tappable, Text } from '@/components/ui';
import type { Leg } from '@/domain/entities';
import { useClampedTeam } from '@/hooks/useClampedTeam';
import { useFormat } from '@/hooks/useFormat';
import { useCan } from '@/hooks/useTeam';
import { projectTeam } from '@/projection';
import { isPlannedNightLeg } from '@/projection/runningOrder/slots';
import { layout, radius, space, tint, type Tone, useTheme } from '@/theme';
import { LegDragContext } from './drag/legDrag';
import { LegGrid } from './drag/LegGrid';

export function LegChips({ legs, tone }: { legs: readonly Leg[]; tone: Tone }) {
  const team = useClampedTeam();
  const { reached } = projectTeam(team);
  function renderLeg({ id, number, name, distanceKm }: Leg) {
    const mark = number <= reached ? 'finished' : isPlannedNightLeg(team, number) && 'atNight';
    return <LegChip {...{ id, number, name, distanceKm, mark, tone }} />;
  }
  return <LegGrid legs={legs} renderLeg={renderLeg} />;
}

interface ChipProps extends Pick<Leg, 'id' | 'number' | 'name' | 'distanceKm'> {
  mark: 'finished' | 'atNight' | false;
  tone: Tone;
}

const LegChip = memo(function LegChip({ id, number, name, distanceKm, mark, tone }: ChipProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const canEdit = useCan('editRoster');
  const drag = use(LegDragContext);
  // A tint on the banner's own tint would leave the text too little contrast.
  const look = [styles.chip, { backgroundColor: tone === 'warning' ? colors.raised : tint(colors[tone]) }];
  const title = t('roster.leg', { number });
  const distance = format.distance(distanceKm);
  const label = [title, name, distance, mark && t(`roster.${mark}`)].filter(Boolean).join(', ');
  const content = (
    <>
      <Row gap="xs">
        <Text variant="smallStrong" tone={tone}>
          {title}
        </Text>
        {mark && <Icon name={mark === 'finished' ? 'check-bold' : 'weather-night'} size={14} tone={tone} />}
      </Row>
      {!!name && (
        <Text variant="small" numberOfLines={1}>
          {name}
        </Text>
      )}
      <Text variant="small">{distance}</Text>
    </>
  );
  return canEdit ? (
    <Tappable aria-label={label} onPress={() => drag.handlePress(id)} style={look}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="img" aria-label={label} style={look}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minHeight: layout.touch,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    borderRadius: radius.md,
  },
});
