// What a runner asks of the running order.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getChangedValues, FormMeasure, useSchemaForm } from '@/components/forms';
import { getMemberOption } from '@/components/roster/options';
import { Unavailable } from '@/components/roster/Unavailable';
import { FormScreen, ListGroup, PickerSheet, SelectField, SwitchRow, Text } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { listRosterMembers } from '@/domain/roster/rotation';
import { useFormat } from '@/hooks/useFormat';
import { useSave, useTeam } from '@/hooks/useTeam';
import { createWishesSchema } from './schemas';
import { useCanEditMember } from './useCanEditMember';

const dirty = { shouldDirty: true };

export function WishesScreen({ route: { params } }: { route: { params: { memberId: string } } }) {
  const { t } = useTranslation();
  const member = useTeam().membersById.get(params.memberId);
  const canEdit = useCanEditMember(params.memberId);
  if (!member || !canEdit)
    return <Unavailable title={t('roster.wishes.title')} lost={member ? 'role' : 'member'} />;
  return <WishesForm member={member} />;
}

function WishesForm({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const save = useSave();
  const [isPicking, setIsPicking] = useState(false);
  const form = useSchemaForm(createWishesSchema(format), member.preferences);
  const { control, setValue } = form;
  const [avoidsClimbs, avoidsDescents, rideWithId] = useWatch({
    control,
    name: ['avoidsClimbs', 'avoidsDescents', 'rideWithId'],
  });
  const partner = team.membersById.get(rideWithId ?? '');
  const teammates = listRosterMembers(team).filter(({ id }) => id !== member.id);

  const submit = form.handleSubmit(async (values) => {
    const changes = getChangedValues(form, values);
    const patch = {
      table: 'preferences',
      id: member.id,
      set: { ...member.preferences, ...changes },
    } as const;
    if (await save(Object.keys(changes).length > 0 ? [patch] : [])) navigation.goBack();
  });

  return (
    <FormScreen
      title={t('roster.wishes.title')}
      subtitle={format.name(member)}
      isDirty={form.formState.isDirty}
      onSave={submit}
    >
      <Text tone="secondary">{t('roster.wishes.intro')}</Text>
      <FormMeasure
        control={control}
        name="maxKm"
        measure="distance"
        label={t('roster.wishes.maxKm')}
        hint={t('roster.wishes.maxKmHint')}
      />
      <ListGroup>
        <SwitchRow
          icon="trending-up"
          title={t('roster.wishes.avoidsClimbs')}
          detail={t('roster.wishes.avoidsClimbsDetail')}
          value={avoidsClimbs}
          onChange={(value) => setValue('avoidsClimbs', value, dirty)}
        />
        <SwitchRow
          icon="trending-down"
          title={t('roster.wishes.avoidsDescents')}
          detail={t('roster.wishes.avoidsDescentsDetail')}
          value={avoidsDescents}
          onChange={(value) => setValue('avoidsDescents', value, dirty)}
        />
      </ListGroup>
      {team.race.vanCount === 2 && (
        <SelectField
          icon="van-passenger"
          label={t('roster.wishes.rideWith')}
          value={partner ? format.name(partner) : t('roster.wishes.anyone')}
          onPress={() => setIsPicking(true)}
        />
      )}
      <PickerSheet<string | null>
        visible={isPicking}
        title={t('roster.wishes.rideWith')}
        options={[
          { value: null, icon: 'account-group-outline', label: t('roster.wishes.anyone') },
          ...teammates.map((teammate) => getMemberOption(team, teammate, format)),
        ]}
        value={rideWithId}
        onPick={(id) => setValue('rideWithId', id, dirty)}
        onClose={() => setIsPicking(false)}
      />
    </FormScreen>
  );
}
