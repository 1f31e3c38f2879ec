// What each slot of a rotation asks of its runner.
import type { Leg, Member, Team } from '@/domain/entities';
import { getLegTempC } from '@/domain/race';
import { type Load, sumLoad } from '@/domain/roster/assignments';
import { buildRotationPatches, groupLegsBySlot, type Rotation, type Slot } from '@/domain/roster/rotation';
import { breakDown, type RecentEffort } from '../legTime';
import { isNightLeg } from '../night';
import { cachePerTeam } from '../perTeam';

/** Stands in for a missing effort if nobody on the team has one. */
const DEFAULT_FITNESS = { distanceKm: 10, durationSec: 3600, runDate: '', updatedBy: null, updatedAt: 0 };
/** For a runner's load, 100 m up counts as one more kilometre, and so does 300 m down. */
const CLIMB_M_PER_FLAT_KM = 100;
const DESCENT_M_PER_FLAT_KM = 300;
const FLAT = { gainM: 0, lossM: 0, tempC: null };

export interface SlotDetails extends Slot, Load {
  runner: Member;
  legs: readonly Leg[];
}

export function listSlotDetails(team: Team, rotation: Rotation): SlotDetails[] {
  const legsBySlot = groupLegsBySlot(team, rotation);
  return rotation.slots.flatMap((slot, index) => {
    const runner = team.membersById.get(slot.runnerId);
    const legs = legsBySlot[index] ?? [];
    return runner ? { ...slot, ...sumLoad(legs), runner, legs } : [];
  });
}

const getFlatSec = (effort: RecentEffort, km: number): number => breakDown(effort, km, FLAT, 1).unadjustedSec;

/** The time for 10 km, which compares efforts of different lengths. */
export const getReferenceSec = (effort: RecentEffort): number => getFlatSec(effort, 10);

/** The team's median effort, which stands in for a runner who has none. */
export function getAssumedFitness({ members }: Team) {
  const efforts = members
    .flatMap(({ fitness }) => fitness ?? [])
    .sort((a, b) => getReferenceSec(a) - getReferenceSec(b));
  return efforts[Math.floor(efforts.length / 2)] ?? DEFAULT_FITNESS;
}

/** The sum of the best times of `legs`. */
export const getRunningSec = (effort: RecentEffort, legs: readonly Leg[]): number =>
  legs.reduce((sum, leg) => {
    const terrain = { gainM: leg.gainM, lossM: leg.lossM, tempC: getLegTempC(leg) };
    return sum + breakDown(effort, leg.distanceKm ?? 0, terrain, 1).unadjustedSec;
  }, 0);

export const getFlatEquivalentKm = ({ distanceKm, gainM, lossM }: Load): number =>
  distanceKm + gainM / CLIMB_M_PER_FLAT_KM + lossM / DESCENT_M_PER_FLAT_KM;

/** How hard `load` is for one runner: their time for its flat equivalent. */
export const getLoadSec = (effort: RecentEffort, load: Load): number =>
  getFlatSec(effort, getFlatEquivalentKm(load));

const assumeMissingEfforts = cachePerTeam((team): Team => {
  if (team.members.every(({ fitness, isDriver }) => fitness || isDriver)) return team;
  const assumedFitness = getAssumedFitness(team);
  const members = team.members.map((member) => ({ ...member, fitness: member.fitness ?? assumedFitness }));
  return { ...team, members, membersById: new Map(members.map((member) => [member.id, member])) };
});

/** Like `isNightLeg`, but a missing effort is assumed, so that it does not hide the night on every later leg. */
export const isPlannedNightLeg = (team: Team, legNumber: number): boolean =>
  isNightLeg(assumeMissingEfforts(team), legNumber);

/** `team` with `rotation` applied. */
export function previewRotation(team: Team, rotation: Rotation): Team {
  const legPatches = buildRotationPatches(team, rotation).filter((patch) => patch.table === 'legs');
  const assignments = new Map(legPatches.map(({ id, set }) => [id, set]));
  const legs = team.legs.map((leg) => ({ ...leg, ...assignments.get(leg.id) }));
  return { ...team, race: { ...team.race, legsPerTurn: rotation.legsPerTurn }, legs };
}
