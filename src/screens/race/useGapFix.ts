import { useNavigation } from '@react-navigation/native';
import { can, canEditFitness } from '@/domain/roles';
import { useMe, useTeam } from '@/hooks/useTeam';
import type { Gap } from '@/projection';

/** Gives the way to the screen that closes a gap, or nothing where the user's role cannot close it. */
export function useGapFix() {
  const navigation = useNavigation();
  const team = useTeam();
  const me = useMe();
  return ({ cause, legNumber, runnerId }: Gap): (() => void) | undefined => {
    const legId = team.legs[legNumber - 1]?.id;
    if (cause === 'noRunner' && legId && can(me.role, 'editRoster'))
      return () => navigation.navigate('AssignLeg', { legId });
    if (cause === 'noDistance' && legId && can(me.role, 'editCourse'))
      return () => navigation.navigate('LegForm', { legId });
    if (cause === 'noFitness' && runnerId && canEditFitness(team, me, runnerId))
      return () => navigation.navigate('Fitness', { memberId: runnerId });
  };
}
