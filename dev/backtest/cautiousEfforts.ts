// Simulates teams whose efforts are too slow, and checks each against the van stops of the race-day model.
import type { Handoff, Team } from '@/domain/entities';
import { MINUTE_MS } from '@/lib/time';
import type { LegInput } from '@/projection/types';
import { getDepartureAt, listVanStops } from '@/raceDay';
import { type Seeded, seeded } from '../testing/seeded';
import { into, deriveTeamAfter } from '../testing/teamAfter';
import { buildSplitInput, type SplitRace } from './races';
import { solveEfforts } from './replay';
import { getMean } from './score';

const EFFORT_BIAS = 1.08;
const EFFORT_DEVIATION = 0.06;
const MIN_TRIALS = 1000;

/** A van that knows `doneCount` handoffs drives to `exchangeNumber`, where its first runner takes over. */
export interface VanChange {
  doneCount: number;
  exchangeNumber: number;
}

/** The Box–Muller transform. */
const drawNormal = ({ fraction }: Seeded): number =>
  Math.sqrt(-2 * Math.log(1 - fraction())) * Math.cos(2 * Math.PI * fraction());

/** Copies `template` instead of signing changes, which would take most of the simulation's time. */
function buildCautiousTeam(template: Team, legs: readonly LegInput[], random: Seeded): Team {
  const members = template.members.map((member, index) => {
    const effort = legs[index]?.effort;
    if (!member.fitness || !effort) throw new Error(`The runner of leg ${index + 1} has no effort`);
    const durationSec = effort.durationSec * EFFORT_BIAS * Math.exp(EFFORT_DEVIATION * drawNormal(random));
    return { ...member, fitness: { ...member.fitness, distanceKm: effort.distanceKm, durationSec } };
  });
  const retime = (handoff: Handoff) => ({
    ...handoff,
    at: into(0) + (legs[handoff.exchangeNumber - 1]?.arrivedAt ?? 0),
  });
  return {
    ...template,
    members,
    membersById: new Map(members.map((member) => [member.id, member])),
    legs: template.legs.map((leg, index) => {
      const { distanceKm, gainM, lossM } = legs[index] ?? leg;
      return { ...leg, distanceKm, gainM, lossM };
    }),
    handoffs: template.handoffs.map((handoff) => handoff && retime(handoff)),
    records: template.records.map(retime),
  };
}

/** `teams` must have the same number of runners, each with a timed leg in round one. The first half ride in van 1. */
export function simulateCautiousEfforts(
  teams: readonly SplitRace[],
  { doneCount, exchangeNumber }: VanChange,
) {
  const random = seeded('cautious efforts');
  const runnerCount = teams[0]?.runners.length ?? 0;
  const template = deriveTeamAfter(
    { people: runnerCount, legs: runnerCount + 1 },
    Array.from({ length: doneCount }, (_, index) => [index + 1, index + 1]),
  );
  const trials = teams.flatMap((race) => {
    const { legs } = buildSplitInput(solveEfforts(race));
    const getArrivalAt = (number: number) => into(0) + (legs[number - 1]?.arrivedAt ?? 0);
    const arrivalAt = getArrivalAt(exchangeNumber);
    const getError = (at: number) => Math.abs(at - arrivalAt) / (arrivalAt - getArrivalAt(doneCount));

    return Array.from({ length: Math.ceil(MIN_TRIALS / teams.length) }, () => {
      const team = buildCautiousTeam(template, legs, random);
      const stop = [...listVanStops(team, 1), ...listVanStops(team, 2)].find(
        ({ exchange, drop }) => drop && exchange.number === exchangeNumber,
      );
      const { likely, bestArrivalAt, earlyArrivalAt } = stop?.incoming?.times ?? {};
      const departureAt = stop && getDepartureAt(stop);
      if (!departureAt || !likely || !bestArrivalAt || !earlyArrivalAt)
        throw new Error(`No van has a timed stop at exchange ${exchangeNumber}`);
      return {
        likelyError: getError(likely.at),
        bestError: getError(bestArrivalAt),
        beatsEarly: arrivalAt < earlyArrivalAt,
        waitMin: (departureAt - arrivalAt) / MINUTE_MS + stop.drive.minutes,
      };
    });
  });
  return {
    likelyError: getMean(trials, ({ likelyError }) => likelyError),
    bestError: getMean(trials, ({ bestError }) => bestError),
    beatEarly: getMean(trials, ({ beatsEarly }) => beatsEarly),
    beatVan: getMean(trials, ({ waitMin }) => waitMin > 0),
    waitedTenMinutes: getMean(trials, ({ waitMin }) => waitMin >= 10),
  };
}
