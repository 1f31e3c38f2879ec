// Facts about a race that follow from its plan and its handoffs.
import type { Handoff, Leg, Member, Race, RaceStatus, Team } from './entities';

/** The start time in Race setup. `getRaceStartAt` gives the one that is in effect. */
export const getPlannedStartAt = (race: Race): number => race.teamStartAt ?? race.startAt;

/** The time that counts at an exchange, unless it is only an estimate. */
export function getRealHandoff(team: Team, exchangeNumber: number): Handoff | null {
  const handoff = team.handoffs[exchangeNumber];
  return handoff && handoff.kind !== 'estimate' ? handoff : null;
}

/** The real handoff furthest along the course. */
export function getLatestRealHandoff(team: Team): Handoff | null {
  for (let number = team.legs.length; number >= 0; number--) {
    const handoff = getRealHandoff(team, number);
    if (handoff) return handoff;
  }
  return null;
}

/** The exchange that ends the race: that of the last leg which is not skipped, or 0 with no such leg. */
export const getFinishNumber = (team: Team): number => team.legs.findLast((leg) => !leg.skipped)?.number ?? 0;

/** The delayed start, else the planned one. */
export const getScheduledStartAt = (race: Race): number => race.delayedStartAt ?? getPlannedStartAt(race);

/** When the team started or will start: a recorded start, else the scheduled one. */
export const getRaceStartAt = (team: Team): number =>
  getRealHandoff(team, 0)?.at ?? getScheduledStartAt(team.race);

export function getRaceStatus(team: Team, now: number): RaceStatus {
  const finish = getFinishNumber(team);
  if (finish > 0 && getRealHandoff(team, finish)) return 'finished';
  return now >= getRaceStartAt(team) || getLatestRealHandoff(team) ? 'live' : 'planning';
}

export const getLegRunner = (team: Team, leg: Leg | null | undefined): Member | null =>
  leg?.runnerId ? findPerson(team, leg.runnerId) : null;

/** The restart and hold that apply at the start of `leg`. On a skipped leg they pass to the next runner. */
export const getLegStartTimes = (leg: Leg): Pick<Leg, 'leftAt' | 'holdEndsAt'> =>
  leg.skipped && leg.resumesAt !== null ? { leftAt: leg.resumesAt, holdEndsAt: null } : leg;

/** Who sets off on `leg`: its runner, or on a shared leg the first of the two. */
export const getStartingRunner = (team: Team, leg: Leg | null): Member | null =>
  (leg?.firstRunnerId && findPerson(team, leg.firstRunnerId)) || getLegRunner(team, leg);

/** The member that an id in an old change means today: themselves, or whoever has claimed that roster entry. */
export const findPerson = (team: Team, id: string): Member | null =>
  team.membersById.get(id) ??
  team.members.find(({ claimedEntry }) => claimedEntry?.id === id) ??
  team.formerMembersById.get(id) ??
  null;

/** Null for the server, and for a former member's phone. */
export function getDeviceOwner(team: Team, device: number): Member | null {
  const memberId = team.devices.get(device)?.memberId;
  return (memberId && team.membersById.get(memberId)) || null;
}

/** A typed temperature wins over the forecast. */
export const getLegTempC = (leg: Leg): number | null => leg.typedTempC ?? leg.forecastTempC;
