// Who runs what: every slot of the rotation, to reorder by hand or by suggestion.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getProfileScale } from '@/components/roster/LegProfiles';
import { Unavailable } from '@/components/roster/Unavailable';
import {
  Avatar,
  Banner,
  FormScreen,
  Icon,
  ListGroup,
  ListRow,
  ScreenList,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import type { Member } from '@/domain/entities';
import { appendRunners, buildRotationPatches, canRun, moveRunner } from '@/domain/roster/rotation';
import { useFormat } from '@/hooks/useFormat';
import { useProjection } from '@/hooks/useProjection';
import { useCan, useSave, useTeam } from '@/hooks/useTeam';
import { describeSlotReason, outText } from '@/i18n/roster';
import { RotationOptions } from './RotationOptions';
import { SlotCard } from './SlotCard';
import { SlotPicker } from './SlotPicker';
import { SuggestionCard } from './SuggestionCard';
import { useRotationDraft } from './useRotationDraft';

export function RunningOrderScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const save = useSave();
  const canEdit = useCan('editRoster');
  const isUnderWay = useProjection().reached > 0;
  const { rotation, slots, wishes, preview, suggestion, isDirty, suggest, update } = useRotationDraft(team);
  const [movingMember, setMovingMember] = useState<Member | null>(null);
  if (!canEdit) return <Unavailable title={t('roster.order.title')} lost="role" />;

  const scale = getProfileScale(slots.map(({ legs }) => legs));
  const others = team.members.filter(
    ({ id, isDriver }) => !isDriver && !slots.some(({ runnerId }) => runnerId === id),
  );
  const hasSketches = team.legs.some(({ distanceKm, profile }) => distanceKm !== null && !profile);

  async function apply() {
    if (await save(buildRotationPatches(team, rotation), t('roster.order.done'))) navigation.goBack();
  }

  const togglePin = (runnerId: string) =>
    update({
      slots: rotation.slots.map((slot) =>
        slot.runnerId === runnerId ? { ...slot, isPinned: !slot.isPinned } : slot,
      ),
    });

  const addEveryone = {
    label: t('roster.order.addEveryone'),
    onPress: () => update({ slots: appendRunners(rotation, others.filter(canRun)) }),
  };

  const header = (
    <Stack gap="lg">
      {isUnderWay && <Banner text={t('roster.order.underWay')} />}
      <RotationOptions rotation={rotation} onChange={update} />
      {!isUnderWay && slots.length > 1 && scale.distanceKm > 0 && (
        <SuggestionCard suggestion={suggestion} slots={slots} wishes={wishes} onSuggest={suggest} />
      )}
    </Stack>
  );

  const footer = (
    <Stack>
      {hasSketches && slots.length > 0 && (
        <Text variant="small" tone="secondary">
          {t('roster.sketchNote')}
        </Text>
      )}
      {others.length > 0 && (
        <Section title={t('roster.order.notRunning')} action={others.some(canRun) ? addEveryone : undefined}>
          <ListGroup>
            {others.map((member) => (
              <ListRow
                key={member.id}
                title={format.name(member)}
                detail={outText(member)}
                left={<Avatar name={member.name} tone="secondary" size={40} />}
                right={<Icon name="plus" size={22} tone="primary" />}
                onPress={() => setMovingMember(member)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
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
