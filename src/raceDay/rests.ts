// When a van, or a runner with no van, may be asleep.
import type { Leg, Team, Van } from '@/domain/entities';
import { projectTeam } from '@/projection';
import { getLegVan, getSlotVan } from './legVans';

/** Less running than this by others is a wait, not a rest. */
const MIN_REST_SEC = 90 * 60;
/** Stands in for a leg that is skipped or has no projection. */
const DEFAULT_LEG_SEC = 45 * 60;

/** Whether `legs` take long enough for those who are not running them to sleep. */
export function isRest(team: Team, legs: readonly Leg[]): boolean {
  const getLegSec = ({ number }: Leg) => projectTeam(team).legs[number - 1]?.bestSec ?? DEFAULT_LEG_SEC;
  return legs.reduce((sum, leg) => sum + getLegSec(leg), 0) >= MIN_REST_SEC;
}

/** The number of the first exchange, from `fromExchange` on, whose next leg matches. The last exchange if none does. */
export function findExchangeBefore(team: Team, fromExchange: number, isMatch: (leg: Leg) => boolean): number {
  const index = team.legs.findIndex((leg) => leg.number > fromExchange && isMatch(leg));
  return index < 0 ? team.legs.length : index;
}

/**
 * The legs after `fromExchange` that `van` expected to sit out. They include any that were since skipped, or given to
 * `van` out of the running order, because that may happen while it sleeps.
 */
export function listPlannedIdleLegs(team: Team, van: Van, fromExchange: number): Leg[] {
  const isOwnTurn = (leg: Leg) => getLegVan(team, leg) === van && (getSlotVan(team, leg) ?? van) === van;
  const toExchange = findExchangeBefore(team, fromExchange, (leg) => !leg.skipped && isOwnTurn(leg));
  return team.legs.slice(fromExchange, toExchange).filter((leg) => !isOwnTurn(leg));
}
