// Warns of legs that are with a runner who is out.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { listUncoveredLegs } from '@/domain/incidents/runnerOut';
import { useFormat } from '@/hooks/useFormat';
import { useCan, useTeam } from '@/hooks/useTeam';
import { formatLegNumbers } from '@/i18n/roster';

export function StrandedLegs() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const canEdit = useCan('editRoster');
  const member = team.members.find((other) => listUncoveredLegs(team, other).length > 0);
  if (!member) return null;
  const legs = listUncoveredLegs(team, member);
  const reassign = () => navigation.navigate('RunnerOut', { memberId: member.id });
  return (
    <Banner
      tone="warning"
      icon="bandage"
      title={t('roster.stranded.title', {
        name: format.name(member),
        count: legs.length,
        numbers: formatLegNumbers(legs, format),
      })}
      text={t('roster.stranded.text')}
      action={canEdit ? { label: t('roster.stranded.fix'), onPress: reassign } : undefined}
    />
  );
}
