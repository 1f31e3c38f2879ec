// One slot of the running order: who has it, what it asks of them, and whether that suits them.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LegProfiles, type ProfileScale } from '@/components/roster/LegProfiles';
import { Card, Fact, Facts, Icon, IconButton, Row, Tappable, Text, TextDisc } from '@/components/ui';
import type { Team } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { describeWish, joinWithDots, describeLegNumbers } from '@/i18n/roster';
import { isPlannedNightLeg, type SlotDetails } from '@/projection/runningOrder/slots';
import type { WishResult } from '@/projection/runningOrder/wishes';
import { getLegsWorkload } from '@/projection/workload';
import { layout, radius, space, getVanTone } from '@/theme';
import { WorkloadFacts } from '../WorkloadFacts';

interface Props {
  /** The team with the draft rotation applied. */
  preview: Team;
  slot: SlotDetails;
  index: number;
  scale: ProfileScale;
  wishes: readonly WishResult[];
  showsVan: boolean;
  /** Why a suggestion put this runner here. */
  reason?: string;
  onMove(): void;
  onTogglePin(): void;
}

export function SlotCard({
  preview,
  slot,
  index,
  scale,
  wishes,
  showsVan,
  reason,
  onMove,
  onTogglePin,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { runner, legs, van, isPinned } = slot;
  const name = format.name(runner);
  const changesVan = showsVan && van !== runner.van;
  return (
    <Card accessibilityLabel={name} testID={`slot-${index + 1}`}>
      <Row gap="none" style={styles.bar}>
        <Tappable aria-label={t('roster.order.move', { name })} style={styles.header} onPress={onMove}>
          <TextDisc text={`${index + 1}`} tone={getVanTone(van)} size={36} />
          <Text variant="subheading" grow numberOfLines={2}>
            {name}
          </Text>
          <Icon name="swap-vertical" size={22} />
        </Tappable>
        <IconButton
          icon={isPinned ? 'pin' : 'pin-outline'}
          variant={isPinned ? 'tonal' : 'plain'}
          tone={isPinned ? 'primary' : 'secondary'}
          label={t(isPinned ? 'roster.order.unpin' : 'roster.order.pin', { name })}
          onPress={onTogglePin}
        />
      </Row>
      <Text variant="fieldName" tone="secondary">
        {joinWithDots(showsVan && format.van(van), describeLegNumbers(legs, format))}
      </Text>
      <LegProfiles
        legs={legs}
        tone={getVanTone(van)}
        scale={scale}
        isNight={({ number }) => isPlannedNightLeg(preview, number)}
      />
      {legs.length > 0 && (
        <WorkloadFacts workload={getLegsWorkload(preview, legs)} show={['totals', 'longestTurn']} />
      )}
      {(wishes.length > 0 || changesVan || !!reason) && (
        <Facts>
          {!!reason && <Fact icon="lightbulb-on-outline" tone="primary" text={reason} />}
          {wishes.map(({ kind, excess }) => (
            <Fact
              key={kind}
              icon={excess > 0 ? 'alert-outline' : 'check-circle-outline'}
              tone={excess > 0 ? 'warning' : 'success'}
              text={t(excess > 0 ? 'roster.wishes.unmet' : 'roster.wishes.met', {
                wish: describeWish(preview, runner, kind, format),
              })}
            />
          ))}
          {changesVan && (
            <Fact icon="van-passenger" tone={getVanTone(van)} text={t('roster.order.changesVan', { van })} />
          )}
        </Facts>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -space.xs, marginRight: -space.sm },
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: layout.touch,
    paddingRight: space.sm,
    borderRadius: radius.md,
  },
});
