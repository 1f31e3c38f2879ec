// A member's effort and legs, and what the user may do about their place on the team.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { legOption } from '@/components/roster/options';
import { ListGroup, ListRow, Section } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { canEditFitness } from '@/domain/roles';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useTeam } from '@/hooks/useTeam';
import { dotted, effortText, startText, terrainText } from '@/i18n/roster';
import { isNightLeg } from '@/projection';
import { workloadOf } from '@/projection/workload';
import { MembershipRows } from './MembershipRows';
import { WorkloadFacts } from './WorkloadFacts';

export function MemberDetails({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const me = useMe();
  const workload = workloadOf(team, member.id);
  const editFitness = () => navigation.navigate('Fitness', { memberId: member.id });
  return (
    <>
      <ListGroup>
        <ListRow
          icon="timer-outline"
          tone={member.fitness ? 'primary' : 'warning'}
          title={t('roster.member.fitness')}
          detail={member.fitness ? effortText(member.fitness, format) : t('roster.member.noFitness')}
          onPress={canEditFitness(team, me, member.id) ? editFitness : undefined}
        />
      </ListGroup>
      {workload.legs.length > 0 && (
        <Section title={t('roster.member.legs')}>
          <WorkloadFacts {...workload} />
          <ListGroup>
            {workload.legs.map((leg) => (
              <ListRow
                key={leg.id}
                left={legOption(team, leg, format).left}
                title={dotted(t('roster.leg', { number: leg.number }), startText(team, leg, format))}
                detail={dotted(
                  terrainText([leg], format),
                  isNightLeg(team, leg.number) && t('roster.atNight'),
                )}
                onPress={() => navigation.navigate('LegBreakdown', { legId: leg.id })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <MembershipRows member={member} />
    </>
  );
}
