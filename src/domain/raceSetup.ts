// What Race setup edits, and the patches that follow from it.
import { newRow, ONLY_ROW } from '@shared/ids';
import type { Patch, Race, Team } from './entities';
import { getPlannedStartAt } from './race';
import { buildVanCountPatches } from './roster/vans';

export interface RaceSetup extends Pick<
  Race,
  'name' | 'startAt' | 'teamStartAt' | 'timeZone' | 'bufferPct' | 'terrain' | 'vanCount'
> {
  teamName: string;
  legCount: number;
}

export function getRaceSetup({ name: teamName, race, legs }: Team): RaceSetup {
  const { name, startAt, teamStartAt, timeZone, bufferPct, terrain, vanCount } = race;
  return {
    teamName,
    name,
    startAt,
    teamStartAt,
    timeZone,
    bufferPct,
    terrain,
    vanCount,
    legCount: legs.length,
  };
}

/** The number of the last leg that holds anything worth keeping, or 0. Only the drafts after it may be dropped. */
export const lastFilledLeg = ({ legs, handoffs }: Team): number =>
  legs.findLast(
    (leg) =>
      leg.distanceKm !== null ||
      leg.runnerId !== null ||
      leg.name ||
      leg.endName ||
      leg.note ||
      leg.endLat !== null ||
      leg.closesAt !== null ||
      handoffs[leg.number],
  )?.number ?? 0;

function buildLegCountPatches(team: Team, count: number): Patch[] {
  const lastPosition = Math.floor(team.legs.at(-1)?.position ?? 0);
  const added = Array.from({ length: Math.max(0, count - team.legs.length) }, (_, index): Patch => ({
    table: 'legs',
    id: newRow(index),
    set: { position: lastPosition + index + 1 },
  }));
  const dropped = team.legs
    .slice(Math.max(count, lastFilledLeg(team)))
    .map(({ id }): Patch => ({ table: 'legs', id, set: { deleted: true } }));
  return [...added, ...dropped];
}

/** Pass only what the captain changed. An edit of the team's start time replaces any delay. */
export function buildRaceSetupPatches(
  team: Team,
  { teamName, legCount, ...race }: Partial<RaceSetup>,
): Patch[] {
  const isStartEdited = getPlannedStartAt({ ...team.race, ...race }) !== getPlannedStartAt(team.race);
  return [
    { table: 'team', id: ONLY_ROW, set: { name: teamName } },
    { table: 'race', id: ONLY_ROW, set: isStartEdited ? { ...race, delayedStartAt: null } : race },
    ...buildVanCountPatches(team, race.vanCount ?? team.race.vanCount),
    ...(legCount === undefined ? [] : buildLegCountPatches(team, legCount)),
  ];
}
