// A member's phone number, effort, wishes, notes and legs.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ContactButtons } from '@/components/roster/ContactButtons';
import { getLegOption } from '@/components/roster/options';
import { ListGroup, ListRow, Section } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { canEditFitness } from '@/domain/roles';
import { listRunnerLegs } from '@/domain/roster/assignments';
import { useClampedTeam } from '@/hooks/useClampedTeam';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useTeam';
import { describeWishes, joinWithDots, describeEffort, startText, describeTerrain } from '@/i18n/roster';
import { isPlannedNightLeg } from '@/projection/runningOrder/slots';
import { useCanEditMember } from './useCanEditMember';

export function MemberDetails({ member }: { member: Member }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const team = useClampedTeam();
  const me = useMe();
  const canEdit = useCanEditMember(member.id);
  const params = { memberId: member.id };
  const { phone, note } = member.contact;
  const legs = listRunnerLegs(team, member.id);
  const wishes = describeWishes(team, member, format);
  return (
    <>
      <ListGroup>
        {!!phone && (
          <ListRow icon="cellphone" title={phone} right={<ContactButtons compact member={member} />} />
        )}
        {!phone && canEdit && (
          <ListRow
            icon="cellphone"
            title={t('roster.member.addPhone')}
            detail={t('roster.member.addPhoneDetail')}
            onPress={() => navigate('MemberForm', params)}
          />
        )}
        {!member.isDriver && (
          <ListRow
            icon="timer-outline"
            tone={member.fitness ? 'primary' : 'warning'}
            title={t('roster.member.fitness')}
            detail={member.fitness ? describeEffort(member.fitness, format) : t('roster.member.noFitness')}
            onPress={canEditFitness(team, me, member.id) ? () => navigate('Fitness', params) : undefined}
          />
        )}
        {!member.isDriver && (canEdit || !!wishes) && (
          <ListRow
            icon="heart-outline"
            tone="accent"
            title={t('roster.wishes.title')}
            detail={wishes || t('roster.wishes.none')}
            onPress={canEdit ? () => navigate('Wishes', params) : undefined}
          />
        )}
        {!!note && (
          <ListRow icon="note-text-outline" tone="info" title={t('roster.member.note')} detail={note} />
        )}
      </ListGroup>
      {legs.length > 0 && (
        <Section title={t('roster.member.legs')}>
          <ListGroup>
            {legs.map((leg) => (
              <ListRow
                key={leg.id}
                left={getLegOption(team, leg, format).left}
                title={joinWithDots(
                  t('roster.leg', { number: leg.number }),
                  leg.name,
                  startText(team, leg, format),
                )}
                detail={joinWithDots(
                  describeTerrain([leg], format),
                  isPlannedNightLeg(team, leg.number) && t('roster.atNight'),
                )}
                onPress={() => navigate('LegBreakdown', { legId: leg.id })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
