// Chooses a leg's runner with one tap: the way to move a leg without dragging it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { asRow, getMemberOption } from '@/components/roster/options';
import { Unavailable } from '@/components/roster/Unavailable';
import { Banner, DetailScreen, ListGroup, ListRow } from '@/components/ui';
import { listRosterMembers } from '@/domain/roster/rotation';
import { useClampedTeam } from '@/hooks/useClampedTeam';
import { useFormat } from '@/hooks/useFormat';
import { useProjection } from '@/hooks/useProjection';
import { useCan } from '@/hooks/useTeam';
import { joinWithDots, startText, describeTerrain } from '@/i18n/roster';
import { useAssign } from './useAssign';

export function AssignLegScreen({ route: { params } }: { route: { params: { legId: string } } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useClampedTeam();
  const projection = useProjection();
  const canEdit = useCan('editRoster');
  const assign = useAssign();
  const leg = team.legs.find(({ id }) => id === params.legId);
  if (!leg || !canEdit) return <Unavailable title={t('roster.title')} lost={leg ? 'role' : 'leg'} />;

  const choice = (runnerId: string | null) => ({
    checked: leg.runnerId === runnerId,
    onPress: async () => (await assign(leg.id, runnerId)) && navigation.isFocused() && navigation.goBack(),
  });

  return (
    <DetailScreen
      exit="close"
      title={t('roster.assign.title', { number: leg.number })}
      subtitle={joinWithDots(describeTerrain([leg], format), startText(team, leg, format))}
    >
      {leg.number <= projection.reached && <Banner text={t('roster.assign.finished')} />}
      <ListGroup>
        {listRosterMembers(team)
          .filter(({ isDriver }) => !isDriver)
          .map((member) => (
            <ListRow
              key={member.id}
              {...asRow(getMemberOption(team, member, format))}
              {...choice(member.id)}
            />
          ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="account-off-outline"
          tone="warning"
          title={t('roster.noRunner')}
          detail={t('roster.assign.nobody')}
          {...choice(null)}
        />
      </ListGroup>
    </DetailScreen>
  );
}
