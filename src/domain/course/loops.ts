// A trail relay's course: a few loops from one exchange, repeated in order.
import { newRow } from '@shared/ids';
import type { Leg, Patch, Team } from '../entities';
import { buildDeleteLegPatches, getNextPosition } from './order';

export interface Loop {
  name: string;
  distanceKm: number;
  gainM: number | null;
}

/** The loops that the course already repeats, judged by the legs' names. Empty if it repeats none. */
export function listLoops({ legs }: Team): Loop[] {
  const loopCount = legs.findIndex(({ name }, index) => index > 0 && name === legs[0]?.name);
  const isRepeating = legs.every(({ name }, index) => name !== '' && name === legs[index % loopCount]?.name);
  if (loopCount < 0 || !isRepeating) return [];
  return legs
    .slice(0, loopCount)
    .flatMap(({ name, distanceKm, gainM }) => (distanceKm ? { name, distanceKm, gainM: gainM || null } : []));
}

/** Makes the course `legCount` legs of `loops`. Existing legs keep their runners, exchanges and records. */
export function buildLoopPatches(team: Team, loops: readonly Loop[], legCount: number): Patch[] {
  const loopFields = loops.map(({ name, distanceKm, gainM }) => {
    // A loop ends where it starts, so it descends as much as it climbs.
    const route = { distanceKm, gainM: gainM ?? 0, lossM: gainM ?? 0 };
    const isSameRoute = (leg: Leg) => leg.distanceKm === route.distanceKm && leg.gainM === route.gainM;
    const profile = team.legs.find((leg) => leg.profile && isSameRoute(leg))?.profile ?? null;
    return { name, profile, ...route };
  });
  const legPatches = Array.from({ length: legCount }, (_, index): Patch => {
    const set = loopFields[index % loopFields.length] ?? {};
    const leg = team.legs[index];
    if (leg) return { table: 'legs', id: leg.id, set };
    const newIndex = index - team.legs.length;
    return {
      table: 'legs',
      id: newRow(newIndex),
      set: { ...set, position: getNextPosition(team) + newIndex },
    };
  });
  return [...legPatches, ...team.legs.slice(legCount).flatMap((leg) => buildDeleteLegPatches(team, leg))];
}
