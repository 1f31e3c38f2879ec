// Puts a list of people on the roster as one action.
import { buildRosterPatches, type PersonInput } from '@/domain/roster/edits';
import type { TeamStore } from './teamStore';

/** Adds the new people and updates the rest. Resolves with false if the save failed. */
export async function addRunners(
  stores: { team: TeamStore },
  people: readonly PersonInput[],
  undoText: string,
): Promise<boolean> {
  const { team, save } = stores.team.getState();
  return (await save(buildRosterPatches(team, people), undoText)) !== false;
}
