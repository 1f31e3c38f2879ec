// Puts a list of people on the roster as one action.
import { newRow, ONLY_ROW } from '@shared/ids';
import type { Patch, Team } from '@/domain/entities';
import { isUnplanned } from '@/domain/roster/assignments';
import { usualVanCount, vanAt } from '@/domain/roster/rotation';
import type { ListedRunner } from '@/domain/runnerList';
import type { TeamStore } from './teamStore';

type Runner = Pick<ListedRunner, 'name' | 'member' | 'van' | 'effort'>;

const getMemberId = ({ member }: Runner, index: number): string => member?.id ?? newRow(index);

/** A whole team, before any leg is assigned, is split between the vans. Otherwise nobody moves unasked. */
function buildMemberPatches(team: Team, runners: readonly Runner[]): Patch[] {
  const isSplit = isUnplanned(team) && usualVanCount(runners.length) === 2;
  return runners.flatMap((runner, index) => {
    const { name, member, effort } = runner;
    const id = getMemberId(runner, index);
    const van = runner.van ?? (isSplit ? vanAt(index, runners.length) : (member?.van ?? 1));
    const patches: Patch[] = [];
    if (van !== member?.van) patches.push({ table: 'members', id, set: { van } });
    if (!member) patches.push({ table: 'names', id, set: { name } });
    if (effort) patches.push({ table: 'fitness', id, set: effort });
    return patches;
  });
}

/** Before any leg is assigned, a list of several runners goes to the end of the running order. */
function buildOrderPatches(team: Team, runners: readonly Runner[]): Patch[] {
  if (!isUnplanned(team) || runners.length < 2) return [];
  const listedIds = runners.map(getMemberId);
  const otherIds = team.race.runningOrder.filter((id) => !listedIds.includes(id));
  return [{ table: 'race', id: ONLY_ROW, set: { runningOrder: [...otherIds, ...listedIds] } }];
}

/** Adds the newcomers and updates the rest. Resolves with false if the save failed. */
export async function addRunners(
  stores: { team: TeamStore },
  runners: readonly Runner[],
  undoText: string,
): Promise<boolean> {
  const { team, save } = stores.team.getState();
  const patches = [...buildMemberPatches(team, runners), ...buildOrderPatches(team, runners)];
  return (await save(patches, undoText)) !== false;
}
