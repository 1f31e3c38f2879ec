// Lets a lead choose anyone, with their own van listed first.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, PickerSheet, SelectField } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useTeam } from '@/hooks/useTeam';
import { joinWithDots, describeEffort } from '@/i18n/roster';
import { getVanTone } from '@/theme';

export function RunnerPicker({ runner, onPick }: { runner: Member; onPick(memberId: string): unknown }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { members, race } = useTeam();
  const me = useMe();
  const [isOpen, setIsOpen] = useState(false);

  const formatName = (member: Member) =>
    member.id === me.id ? t('fitness.you', { name: format.name(member) }) : format.name(member);
  const options = [
    ...members.filter(({ van }) => van === me.van),
    ...members.filter(({ van }) => van !== me.van),
  ].map((member) => ({
    value: member.id,
    label: formatName(member),
    detail: joinWithDots(
      race.vanCount === 2 && format.van(member.van),
      member.fitness ? describeEffort(member.fitness, format) : t('fitness.noEffort'),
    ),
    left: <Avatar name={member.name} tone={getVanTone(member.van)} size={36} />,
  }));

  return (
    <>
      <SelectField
        label={t('fitness.runner')}
        icon="account-outline"
        value={formatName(runner)}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        title={t('fitness.pick')}
        options={options}
        value={runner.id}
        onPick={(id) => id !== runner.id && onPick(id)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
