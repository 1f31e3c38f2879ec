// Which van is responsible for each leg.
import type { Leg, Team, Van } from '@/domain/entities';
import { getLegRunner } from '@/domain/race';

function getSlotRunnerId({ race }: Team, { number }: Leg): string | undefined {
  return race.runningOrder[Math.floor((number - 1) / race.legsPerTurn) % race.runningOrder.length];
}

/** The van that the running order gives `leg`, whoever now runs it. */
export const getSlotVan = (team: Team, leg: Leg): Van | undefined =>
  team.membersById.get(getSlotRunnerId(team, leg) ?? '')?.van;

/**
 * The van of the leg's slot in the running order, if the assigned legs on both sides follow that order. Otherwise the
 * van of the next assigned leg, because an early wake-up is safer than a missing one.
 */
function inferUnassignedVan(team: Team, leg: Leg): Van | undefined {
  const isAssigned = ({ runnerId, skipped }: Leg) => runnerId !== null && !skipped;
  const next = team.legs.slice(leg.number).find(isAssigned);
  const previous = team.legs.slice(0, leg.number).findLast(isAssigned);
  if (!next && !previous) return undefined;
  const followsOrder = [previous, next].every(
    (neighbor) => !neighbor || neighbor.runnerId === getSlotRunnerId(team, neighbor),
  );
  const slotVan = followsOrder ? getSlotVan(team, leg) : undefined;
  return slotVan ?? getLegRunner(team, next ?? previous)?.van;
}

/** The van that collects the runner of `leg`. Null only while no leg has a runner. */
export const getLegVan = (team: Team, leg: Leg): Van | null =>
  getLegRunner(team, leg)?.van ?? inferUnassignedVan(team, leg) ?? null;
