// Each van's stops: where it must be, by when, for whom and why.
import type { Leg, Team, Van } from '@/domain/entities';
import { type Exchange, listExchanges } from '@/domain/exchange';
import { getFinishNumber, getRaceStartAt } from '@/domain/race';
import { MINUTE_MS } from '@/lib/time';
import { cachePerTeam } from '@/projection/perTeam';
import { type Drive, getDrive } from './drive';
import { type LegPlan, type LegStart, listLegPlans } from './legPlans';
import { isRest, listPlannedIdleLegs } from './rests';

export interface VanStop {
  van: Van;
  exchange: Exchange;
  reason: LegStart['reason'] | 'finish';
  /** The leg that ends here, whoever runs it. Null at the start and at the end of a skipped leg. */
  incoming: LegPlan | null;
  /** The runner of `incoming` is this van's. */
  collects: boolean;
  /** The leg whose runner this van drops here. */
  drop: LegPlan | null;
  /** The van comes from a rest, which an incident may have cut short, so it needs waking. */
  endsRest: boolean;
  drive: Drive;
  /** When the van must be here: the early arrival, or its runner's early start if that is sooner. */
  dueAt: number | null;
  /** The best arrival of `incoming`, or without one the start of `drop`. */
  expectedAt: number | null;
  /** `dueAt` less the drive. */
  leaveByAt: number | null;
  /** Earlier than `leaveByAt`, and set only while the team is ahead of its efforts. */
  saferLeaveAt: number | null;
}

function getDueAt(team: Team, incoming: LegPlan | null, drop: LegPlan | null, collects: boolean) {
  if (!drop) return incoming?.times.earlyArrivalAt ?? null;
  const { reason, holdEndsAt, restartAt } = drop.start;
  const { earlyStartAt } = drop.times;
  // Once the other van's runner is in, only the held or restarted runner's own start matters.
  if (!collects && incoming?.times.arrivedAt && (holdEndsAt ?? restartAt)) return earlyStartAt;
  const arrivalAt = reason === 'start' ? getRaceStartAt(team) : (incoming?.times.earlyArrivalAt ?? null);
  if (arrivalAt === null || earlyStartAt === null) return arrivalAt ?? earlyStartAt;
  return Math.min(arrivalAt, earlyStartAt);
}

function buildStops(team: Team, van: Van): VanStop[] {
  const plans = listLegPlans(team);
  if (!plans.some((plan) => plan.van === van || plan.start.van === van)) return [];
  const plansByNumber = new Map(plans.map((plan) => [plan.leg.number, plan]));
  const finishExchange = getFinishNumber(team);
  const stops: VanStop[] = [];
  let idleLegs: Leg[] = [];
  for (const exchange of listExchanges(team)) {
    const incoming = plansByNumber.get(exchange.number) ?? null;
    const outgoing = plansByNumber.get(exchange.number + 1);
    const collects = incoming?.van === van;
    const drop = outgoing?.start.van === van ? outgoing : null;
    const isFinish = exchange.number === finishExchange;
    if (incoming && !collects) idleLegs.push(incoming.leg);
    if (!collects && !drop && !isFinish) continue;

    const previous = stops.at(-1);
    const fromExchange = previous?.exchange.number ?? null;
    const hasRested = isRest(team, idleLegs);
    const wasIdle = exchange.number > 0 && !previous?.drop;
    const endsRest =
      hasRested || (wasIdle && isRest(team, listPlannedIdleLegs(team, van, fromExchange ?? 0)));
    const drive = getDrive(team, van, fromExchange, exchange, hasRested);
    const driveMs = drive.minutes * MINUTE_MS;
    const dueAt = getDueAt(team, incoming, drop, collects);
    const saferDueAt = incoming ? incoming.saferArrivalAt : (drop?.start.readyByAt ?? null);
    stops.push({
      van,
      exchange,
      reason: isFinish ? 'finish' : (drop?.start.reason ?? 'handoff'),
      incoming,
      collects,
      drop,
      endsRest,
      drive,
      dueAt,
      expectedAt: incoming ? incoming.times.bestArrivalAt : (drop?.start.expectedAt ?? null),
      leaveByAt: dueAt === null ? null : dueAt - driveMs,
      saferLeaveAt: saferDueAt !== null && dueAt !== null && saferDueAt < dueAt ? saferDueAt - driveMs : null,
    });
    idleLegs = [];
  }
  return stops;
}

const getItineraries = cachePerTeam((team) => ({ 1: buildStops(team, 1), 2: buildStops(team, 2) }));

/** All of a van's stops, past ones included, in course order. Empty for a van with no legs. */
export const listVanStops = (team: Team, van: Van): readonly VanStop[] => getItineraries(team)[van];

/** The vans that have an itinerary. */
export const listActiveVans = (team: Team): Van[] =>
  ([1, 2] as const).filter((van) => getItineraries(team)[van].length > 0);

/** The leg whose runner is still to arrive at `stop` and when; or with none, the start of the van's own runner. */
export function getNextEvent({ incoming, drop, expectedAt }: VanStop) {
  if (!incoming?.times.arrivedAt || !drop) return { awaited: incoming, at: expectedAt };
  return { awaited: null, at: drop.start.expectedAt };
}

/** The time that the van's state and its alarms go by. */
export const getDepartureAt = ({ saferLeaveAt, leaveByAt }: VanStop): number | null =>
  saferLeaveAt ?? leaveByAt;

/** The last moment to leave for the restart at `stop`. Infinity if it has none after `now`. */
export function getRestartDepartureAt({ drop, drive }: VanStop, now: number): number {
  const restartAt = drop?.start.restartAt ?? now;
  return restartAt > now ? restartAt - drive.minutes * MINUTE_MS : Infinity;
}

/** Null unless `stop` ends a rest and has a departure time. */
export function getWakeAt(stop: VanStop, wakeLeadMin: number): number | null {
  const departureAt = getDepartureAt(stop);
  return stop.endsRest && departureAt !== null ? departureAt - wakeLeadMin * MINUTE_MS : null;
}
