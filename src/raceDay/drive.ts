// How long a van needs to reach a stop.
import type { Leg, Patch, Team, Van } from '@/domain/entities';
import { buildExchangePatch, type Exchange, sumDriveMin } from '@/domain/exchange';
import { sumDistanceKm } from '@/domain/roster/assignments';
import { getLegVan } from './legVans';
import { findExchangeBefore, listPlannedIdleLegs } from './rests';

const ESTIMATE_SPEED_KMH = 50;
const ESTIMATE_OVERHEAD_MIN = 10;

const VAN_DRIVE_FIELDS = { 1: 'van1DriveMin', 2: 'van2DriveMin' } as const;

export type Drive =
  /** The team has no vans, and `minutes` is 0. */
  | { source: 'none'; minutes: number }
  /** The van follows the course from its previous stop, so the course's drive times apply. */
  | { source: 'course'; minutes: number }
  /** The van's own drive time. 0 means that it is already there. */
  | { source: 'stated'; minutes: number }
  /** From `distanceKm`, the course distance since the van's previous stop. */
  | { source: 'estimated'; minutes: number; distanceKm: number }
  /** The exchange's drive time at the van's first stop, or a longer one that the van stated before its stop moved. */
  | { source: 'assumed'; minutes: number };

export const isDriveGuessed = ({ source }: Drive): boolean => source === 'estimated' || source === 'assumed';

/** Whether the van comes from off the course, so that those in it may state the drive. */
export const hasOwnDrive = (drive: Drive): boolean => drive.source === 'stated' || isDriveGuessed(drive);

/** The longest drive that `van` has stated after `fromExchange`, up to the end of its next turn. 0 if there is none. */
function getLongestStatedMin(team: Team, van: Van, fromExchange: number): number {
  const turnStart = listPlannedIdleLegs(team, van, fromExchange).at(-1)?.number ?? fromExchange;
  const turnEnd = findExchangeBefore(team, turnStart, (leg) => getLegVan(team, leg) !== van);
  const rows = [...(fromExchange === 0 ? [team.race] : []), ...team.legs.slice(fromExchange, turnEnd)];
  return Math.max(0, ...rows.map((row) => row[VAN_DRIVE_FIELDS[van]] ?? 0));
}

function estimateDrive(legs: readonly Leg[], exchange: Exchange): Drive {
  const distanceKm = sumDistanceKm(legs);
  const estimatedMin = Math.ceil((distanceKm * 60) / ESTIMATE_SPEED_KMH) + ESTIMATE_OVERHEAD_MIN;
  return { source: 'estimated', minutes: Math.max(exchange.driveMin, estimatedMin), distanceKm };
}

/** `fromExchange` is the number of the van's previous stop, or null before its first. */
export function getDrive(
  team: Team,
  van: Van,
  fromExchange: number | null,
  exchange: Exchange,
  endsRest: boolean,
): Drive {
  if (team.race.vanCount === 0) return { source: 'none', minutes: 0 };
  const legs = team.legs.slice(fromExchange ?? 0, exchange.number);
  const followsCourse = legs.length === 1 || legs.every(({ skipped }) => skipped);
  if (fromExchange !== null && followsCourse && !endsRest)
    return { source: 'course', minutes: sumDriveMin(legs) };

  const statedMin = exchange[VAN_DRIVE_FIELDS[van]];
  if (statedMin !== null) return { source: 'stated', minutes: statedMin };
  const guess: Drive =
    fromExchange === null ? { source: 'assumed', minutes: exchange.driveMin } : estimateDrive(legs, exchange);
  // An incident may move the stop to a nearby exchange, but the van still rests where it said.
  const carriedMin = getLongestStatedMin(team, van, fromExchange ?? 0);
  return carriedMin > guess.minutes ? { source: 'assumed', minutes: carriedMin } : guess;
}

/** Sets one van's own drive to an exchange. Null `minutes` returns to the estimate. */
export const buildVanDrivePatch = (
  team: Team,
  van: Van,
  exchangeNumber: number,
  minutes: number | null,
): Patch => buildExchangePatch(team, exchangeNumber, { [VAN_DRIVE_FIELDS[van]]: minutes });
