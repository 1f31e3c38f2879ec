// Edits a member, or adds a runner who has no account.
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { limits } from '@shared/limits';
import { changedValues, FormChoice, FormText, useSchemaForm } from '@/components/forms';
import { FormScreen, Text, useConfirm } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { isLastCaptain } from '@/domain/roster/members';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useMe, useSave, useTeam } from '@/hooks/useTeam';
import { i18n } from '@/i18n';
import { foldText } from '@/lib/text';
import { addRunners } from '@/store/addRunners';
import { roleIcons, vanChoices } from './choices';
import { MemberDetails } from './MemberDetails';

const roles = ['runner', 'vanLead', 'captain'] as const;

const schemaFor = (mustStayCaptain: boolean, isTaken: (name: string) => boolean) =>
  z.object({
    name: z
      .string()
      .trim()
      .min(1, i18n.t('roster.member.nameMissing'))
      .max(limits.nameChars)
      .refine((name) => !isTaken(name), i18n.t('roster.member.nameTaken')),
    van: z.literal([1, 2]),
    role: z
      .enum(roles)
      .refine((role) => role === 'captain' || !mustStayCaptain, i18n.t('roster.member.lastCaptain')),
  });

export function MemberForm({ member }: { member?: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const stores = useStores();
  const team = useTeam();
  const me = useMe();
  const save = useSave();
  const confirm = useConfirm();
  const mustStayCaptain = !!member && isLastCaptain(team, member);
  const { name = '', van = 1, role = 'runner' } = member ?? {};
  const isTaken = (typed: string) =>
    typed !== name &&
    team.members.some((other) => other !== member && foldText(other.name) === foldText(typed));
  const form = useSchemaForm(schemaFor(mustStayCaptain, isTaken), { name, van, role });
  const { control } = form;
  const chosenRole = useWatch({ control, name: 'role' });

  const submit = form.handleSubmit(async (values) => {
    const { name, ...row } = changedValues(form, values);
    const stepsDown = member?.id === me.id && values.role !== 'captain';
    if (stepsDown && !(await confirm(t('roster.member.stepDown', { returnObjects: true })))) return;
    const isSaved = member
      ? (await save([{ table: 'names', id: member.id, set: { name } }])) &&
        (await save([{ table: 'members', id: member.id, set: row }]))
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
      <FormChoice control={control} name="van" label={t('roster.member.van')} options={vanChoices(format)} />
      {member?.hasAccount ? (
        <FormChoice
          control={control}
          name="role"
          label={t('roster.member.role')}
          hint={t(mustStayCaptain ? 'roster.member.lastCaptain' : `roster.member.roleHint.${chosenRole}`)}
          options={roles.map((value) => ({
            value,
            label: format.role(value),
            icon: roleIcons[value],
            disabled: mustStayCaptain && value !== 'captain',
          }))}
        />
      ) : (
        <Text variant="small" tone="secondary">
          {t('roster.member.entryRole')}
        </Text>
      )}
      {member && <MemberDetails member={member} />}
    </FormScreen>
  );
}
