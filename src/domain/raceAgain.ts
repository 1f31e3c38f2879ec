// Copies a team's course and roster to a new team, without anything that happened on race day.
import { newRow, ONLY_ROW } from '@shared/ids';
import { limits } from '@shared/limits';
import type { Member, Patch, Team } from './entities';
import { buildExchangePatch, getExchange, listExchanges, toEndFields } from './exchange';
import { getVanForCount } from './roster/vans';

function buildCoursePatches(source: Team, target: Team, firstRowIndex: number): Patch[] {
  const shiftMs = target.race.startAt - source.race.startAt;
  const legPatches = listExchanges(source).flatMap(
    ({ number, incoming, outgoing, ...exchange }): Patch | [] => {
      if (!incoming) return [];
      const { name, distanceKm, gainM, lossM, profile } = incoming;
      const closesAt = exchange.closesAt === null ? null : exchange.closesAt + shiftMs;
      return {
        table: 'legs',
        id: newRow(firstRowIndex + number - 1),
        set: {
          position: number,
          name,
          distanceKm,
          gainM,
          lossM,
          profile,
          ...toEndFields({ ...exchange, closesAt }),
        },
      };
    },
  );
  return [buildExchangePatch(target, 0, getExchange(source, 0)), ...legPatches];
}

/** `captain` is the user's row in each team. Everyone else becomes a roster entry, which they claim on joining. */
export function buildRaceAgainPatches(
  source: Team,
  target: Team,
  captain: { sourceId: string; targetId: string },
): Patch[] {
  const others = source.members.filter(({ id }) => id !== captain.sourceId);
  const getTargetId = (id: string) =>
    id === captain.sourceId ? captain.targetId : newRow(others.findIndex((member) => member.id === id));

  function buildMemberPatches(member: Member): Patch[] {
    const { fitness, contact, preferences, isDriver } = member;
    const id = getTargetId(member.id);
    const isCaptain = id === captain.targetId;
    const van = getVanForCount(source, member, target.race.vanCount);
    const patches: Patch[] = [{ table: 'members', id, set: { van, isDriver } }];
    if (!isCaptain)
      patches.push({ table: 'names', id, set: { name: member.name.slice(0, limits.nameChars) } });
    // A teammate who leaves or deletes their account could not erase a copy in a team that they are not in.
    if (member.hasAccount && !isCaptain) return patches;
    if (fitness) {
      const { distanceKm, durationSec, runDate } = fitness;
      patches.push({ table: 'fitness', id, set: { distanceKm, durationSec, runDate } });
    }
    if (contact.phone || contact.note) patches.push({ table: 'contacts', id, set: contact });
    if (Object.values(preferences).some(Boolean)) {
      const rideWithId = preferences.rideWithId && getTargetId(preferences.rideWithId);
      patches.push({ table: 'preferences', id, set: { ...preferences, rideWithId } });
    }
    return patches;
  }

  const { runningOrder, legsPerTurn } = source.race;
  return [
    ...source.members.flatMap(buildMemberPatches),
    { table: 'race', id: ONLY_ROW, set: { runningOrder: runningOrder.map(getTargetId), legsPerTurn } },
    ...buildCoursePatches(source, target, others.length),
  ];
}
