// Putting people on the roster takes several changes, since each name and each effort travels alone.
import { newRow, rowId } from '@shared/ids';
import type { Patch, Team } from '@/domain/entities';
import { isUnplanned } from '@/domain/roster/assignments';
import { usualVanCount, vanAt } from '@/domain/roster/rotation';
import type { ListedRunner } from '@/domain/runnerList';
import { undoPatches } from '@/domain/undo';
import { i18n } from '@/i18n';
import type { NoticeStore } from './noticeStore';
import type { TeamStore } from './teamStore';

type Runner = Pick<ListedRunner, 'name' | 'member' | 'van' | 'effort'>;

/** A whole team, before any leg is given out, is split between the vans. Otherwise nobody moves unasked. */
function seatPatches(team: Team, runners: readonly Runner[]): Patch[] {
  const isFresh = isUnplanned(team);
  const isSplit = isFresh && usualVanCount(runners.length) === 2;
  return runners.flatMap(({ member, van }, place): Patch[] => {
    const set = { van: van ?? (isSplit ? vanAt(place, runners.length) : (member?.van ?? 1)) };
    return isFresh || set.van !== member?.van
      ? [{ table: 'members', id: member?.id ?? newRow(place), set }]
      : [];
  });
}

/** Adds the newcomers and updates the rest, with one undo. A failure takes back what was saved before it. */
export async function addRunners(
  stores: { team: TeamStore; notices: NoticeStore },
  runners: readonly Runner[],
  undoText: string,
): Promise<boolean> {
  const { team: before, replica, save } = stores.team.getState();
  const undoes: Patch[][] = [];

  async function step(patches: Patch[]) {
    const saved = await save(patches);
    if (saved && saved.change) undoes.push(undoPatches(before, saved.change.patches));
    return saved;
  }

  async function undo() {
    for (const patches of undoes) if (stores.team.getState().replica === replica) await save(patches);
  }

  const seated = await step(seatPatches(before, runners));
  if (!seated) return false;
  const details = runners.flatMap(({ name, member, effort }, place): Patch[] => {
    const id = member?.id ?? (seated.change && rowId(seated.change, place));
    if (!id) return [];
    const fitness: Patch[] = effort ? [{ table: 'fitness', id, set: effort }] : [];
    return member ? fitness : [{ table: 'names', id, set: { name } }, ...fitness];
  });
  for (const patch of details) {
    if (await step([patch])) continue;
    await undo();
    return false;
  }
  stores.notices.getState().show({ text: undoText, action: { label: i18n.t('storage.undo'), run: undo } });
  return true;
}
