// Adds someone by name, or edits a member. Anyone but a captain edits only their own phone number and notes.
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newRow } from '@shared/ids';
import { limits } from '@shared/limits';
import { getChangedValues, FormChoice, FormText, useSchemaForm } from '@/components/forms';
import { getVanChoices, roleIcons } from '@/components/roster/choices';
import { Unavailable } from '@/components/roster/Unavailable';
import { FormScreen, useConfirm } from '@/components/ui';
import { createBlankMember } from '@/domain/blanks';
import type { Member } from '@/domain/entities';
import { buildMemberEditPatches } from '@/domain/roster/edits';
import { isLastCaptain } from '@/domain/roster/members';
import { getNextVan, listAvailableVans } from '@/domain/roster/vans';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useCan, useMe, useSave, useTeam } from '@/hooks/useTeam';
import { addRunners } from '@/store/addRunners';
import { createMemberSchema, ROLES } from './schemas';
import { useCanEditMember } from './useCanEditMember';

export function MemberFormScreen({ route: { params } }: { route: { params?: { memberId: string } } }) {
  const { t } = useTranslation();
  const memberId = params?.memberId ?? newRow();
  const member = useTeam().membersById.get(memberId);
  const canEdit = useCanEditMember(memberId);
  if (params && !member) return <Unavailable title={t('roster.title')} lost="member" />;
  if (!canEdit) return <Unavailable title={t('roster.title')} lost="role" />;
  return <MemberForm key={memberId} member={member} />;
}

function MemberForm({ member }: { member?: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const stores = useStores();
  const team = useTeam();
  const me = useMe();
  const save = useSave();
  const confirm = useConfirm();
  const isCaptain = useCan('editRoster');
  const { name, van, role, isDriver, contact } = member ?? {
    ...createBlankMember(''),
    van: getNextVan(team),
  };
  const form = useSchemaForm(createMemberSchema(team, member), { name, van, role, isDriver, ...contact });
  const { control } = form;
  const [chosenRole, isDriverChosen] = useWatch({ control, name: ['role', 'isDriver'] });
  const mustStayCaptain = !!member && isLastCaptain(team, member);
  const vans = listAvailableVans(team.race);

  const submit = form.handleSubmit(async (values) => {
    const stepsDown = isCaptain && member?.id === me.id && values.role !== 'captain';
    if (stepsDown && !(await confirm(t('roster.member.stepDown', { returnObjects: true })))) return;
    const changes = getChangedValues(form, values);
    const undoText = changes.isDriver && !changes.role ? t('roster.member.drives', values) : undefined;
    const isSaved = member
      ? await save(buildMemberEditPatches(team, member, changes), undoText)
      : await addRunners(
          stores,
          [{ ...values, member: null, effort: null }],
          t('roster.member.added', values),
        );
    if (isSaved) navigation.goBack();
  });

  return (
    <FormScreen
      title={member ? format.name(member) : t('roster.addRunner')}
      isDirty={form.formState.isDirty}
      onSave={submit}
    >
      {isCaptain && (
        <>
          <FormText
            control={control}
            name="name"
            label={t('roster.member.name')}
            autoFocus={!member}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            maxLength={limits.nameChars}
          />
          <FormChoice
            control={control}
            name="isDriver"
            label={t('roster.member.duty')}
            hint={isDriverChosen ? t('roster.member.driverHint') : undefined}
            options={[
              { value: false, icon: 'run-fast', label: t('roster.member.running') },
              { value: true, icon: 'steering', label: t('roster.member.driving') },
            ]}
          />
          {vans.length > 1 && (
            <FormChoice
              control={control}
              name="van"
              label={t('roster.member.van')}
              options={getVanChoices(vans, format)}
            />
          )}
        </>
      )}
      {isCaptain && member?.hasAccount && (
        <FormChoice
          control={control}
          name="role"
          label={t('roster.member.role')}
          hint={t(mustStayCaptain ? 'roster.member.lastCaptain' : `roster.member.roleHint.${chosenRole}`)}
          options={ROLES.map((value) => ({
            value,
            label: format.role(value),
            icon: roleIcons[value],
            disabled: mustStayCaptain && value !== 'captain',
          }))}
        />
      )}
      <FormText
        control={control}
        name="phone"
        label={t('roster.member.phone')}
        hint={t('roster.member.phoneHint')}
        inputMode="tel"
        enterKeyHint="done"
        autoComplete={member?.id === me.id ? 'tel' : 'off'}
        maxLength={limits.phoneChars}
      />
      <FormText
        multiline
        control={control}
        name="note"
        label={t('roster.member.note')}
        hint={t('roster.member.noteHint')}
        placeholder={t('roster.member.notePlaceholder')}
        maxLength={limits.noteChars}
      />
    </FormScreen>
  );
}
