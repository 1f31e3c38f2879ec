// Who runs what: every slot of the rotation, to reorder by hand or by suggestion.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getProfileScale, SketchNote } from '@/components/roster/LegProfiles';
import { Unavailable } from '@/components/roster/Unavailable';
import { Banner, FormScreen, ScreenList, Stack } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { getRaceStatus, getLatestRealHandoff } from '@/domain/race';
import { buildRotationPatches, listAssignableLegs, listOverwrittenLegs } from '@/domain/roster/rotation';
import { moveRunner } from '@/domain/roster/slotEdits';
import { useClampedTeam } from '@/hooks/useClampedTeam';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useCan, useSave } from '@/hooks/useTeam';
import { describeSlotReason, formatLegNumbers } from '@/i18n/roster';
import { RotationOptions } from './RotationOptions';
import { SlotCard } from './SlotCard';
import { SlotPicker } from './SlotPicker';
import { SuggestionCard } from './SuggestionCard';
import { UnslottedRunners } from './UnslottedRunners';
import { useRotationDraft } from './useRotationDraft';

export function RunningOrderScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useClampedTeam();
  const save = useSave();
  const canEdit = useCan('editRoster');
  const { clock } = useStores();
  const isUnderWay = getLatestRealHandoff(team) !== null;
  const { rotation, slots, wishes, preview, suggestion, isDirty, suggest, update } = useRotationDraft(team);
  const [movingMember, setMovingMember] = useState<Member | null>(null);
  if (!canEdit) return <Unavailable title={t('roster.order.title')} lost="role" />;

  const scale = getProfileScale(slots.map(({ legs }) => legs));
  const [nextLeg] = listAssignableLegs(team);
  const overwrittenLegs = slots.length > 0 ? listOverwrittenLegs(team, rotation) : [];
  const warning = [
    isUnderWay && nextLeg && t('roster.order.underWay', { number: nextLeg.number }),
    overwrittenLegs.length > 0 &&
      t('roster.order.replaces', {
        count: overwrittenLegs.length,
        numbers: formatLegNumbers(overwrittenLegs, format),
      }),
  ]
    .filter(Boolean)
    .join(' ');

  async function apply() {
    const patches = buildRotationPatches(team, rotation, getRaceStatus(team, clock.now()));
    if (await save(patches, t('roster.order.done'))) navigation.goBack();
  }

  const togglePin = (runnerId: string) =>
    update({
      slots: rotation.slots.map((slot) =>
        slot.runnerId === runnerId ? { ...slot, isPinned: !slot.isPinned } : slot,
      ),
    });

  const header = (
    <Stack gap="lg">
      {!!warning && <Banner text={warning} />}
      <RotationOptions rotation={rotation} onChange={update} />
      {!isUnderWay && slots.length > 1 && scale.distanceKm > 0 && (
        <SuggestionCard suggestion={suggestion} slots={slots} wishes={wishes} onSuggest={suggest} />
      )}
    </Stack>
  );

  const footer = (
    <Stack>
      <SketchNote legs={slots.flatMap(({ legs }) => legs)} />
      <UnslottedRunners rotation={rotation} onChange={update} onPick={setMovingMember} />
    </Stack>
  );

  return (
    <FormScreen
      title={t('roster.order.title')}
      saveLabel={t('roster.order.apply')}
      saveDisabled={slots.length === 0}
      isDirty={isDirty}
      onSave={apply}
      scroll={false}
    >
      <ScreenList
        data={slots}
        keyExtractor={(_, index) => `${index}`}
        initialNumToRender={4}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item: slot, index }) => (
          <SlotCard
            {...{ preview, slot, index, scale }}
            wishes={wishes[index] ?? []}
            showsVan={rotation.vanCount === 2}
            reason={suggestion ? describeSlotReason(suggestion, slot, index) : undefined}
            onMove={() => setMovingMember(slot.runner)}
            onTogglePin={() => togglePin(slot.runnerId)}
          />
        )}
      />
      {movingMember && (
        <SlotPicker
          member={movingMember}
          slots={slots}
          onPick={(index) => update({ slots: moveRunner(rotation.slots, movingMember, index) })}
          onClose={() => setMovingMember(null)}
        />
      )}
    </FormScreen>
  );
}
