import { buildAssignPatches } from '@/domain/roster/assignments';
import { buildBackInPatches } from '@/domain/roster/members';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { i18n } from '@/i18n';

/** Gives a leg to a runner, or to nobody, with an undo. It reads the team when called, so it may be kept. */
export function useAssign() {
  const stores = useStores();
  const format = useFormat();
  return async (legId: string, runnerId: string | null) => {
    const { team, save } = stores.team.getState();
    const leg = team.legs.find(({ id }) => id === legId);
    if (!leg) return false;
    const { number } = leg;
    const runner = team.membersById.get(runnerId ?? '');
    const comeback = runner && number >= (runner.outFromLeg ?? 0) ? buildBackInPatches(runner) : [];
    const text = runnerId
      ? i18n.t('roster.assign.done', { number, name: format.name(runner) })
      : i18n.t('roster.assign.cleared', { number });
    return save([...buildAssignPatches(leg, runnerId), ...comeback], text);
  };
}
