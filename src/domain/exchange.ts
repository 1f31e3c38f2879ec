// An exchange is one value. Exchange n is stored whole on leg n, which ends there, and exchange 0 on the race, so no
// insert, delete, reorder or merge can separate its parts.
import { ONLY_ROW } from '@shared/ids';
import type { Row } from '@shared/tables';
import { blankLeg } from './blanks';
import type { Leg, Patch, Race, Team } from './entities';

export interface ExchangeValues extends Pick<
  Leg,
  'note' | 'driveMin' | 'closesAt' | 'van1DriveMin' | 'van2DriveMin'
> {
  name: string;
  lat: number | null;
  lon: number | null;
}

export interface Exchange extends ExchangeValues {
  number: number;
  /** The leg that ends here; null at the start. */
  incoming: Leg | null;
  /** The next leg that is run; null at the finish. */
  outgoing: Leg | null;
}

function getEndValues(leg: Leg): ExchangeValues {
  const { endName, endLat, endLon, note, driveMin, closesAt, van1DriveMin, van2DriveMin } = leg;
  return { name: endName, lat: endLat, lon: endLon, note, driveMin, closesAt, van1DriveMin, van2DriveMin };
}

/** The start has no closing time, and no exchange before it to drive from. */
const getStartValues = (race: Race): ExchangeValues => ({
  name: race.startName,
  lat: race.startLat,
  lon: race.startLon,
  note: race.startNote,
  driveMin: blankLeg.driveMin,
  closesAt: null,
  van1DriveMin: race.van1DriveMin,
  van2DriveMin: race.van2DriveMin,
});

export function getExchange({ legs, race }: Team, number: number): Exchange {
  const incoming = legs[number - 1] ?? null;
  const next = legs[number];
  return {
    number,
    ...(incoming ? getEndValues(incoming) : getStartValues(race)),
    incoming,
    outgoing: (next?.skipped ? legs.find((leg) => leg.number > number && !leg.skipped) : next) ?? null,
  };
}

/** Every exchange from the start to the finish, by number. */
export const listExchanges = (team: Team): Exchange[] =>
  Array.from({ length: team.legs.length + 1 }, (_, number) => getExchange(team, number));

export const sumDriveMin = (legs: readonly Leg[]): number => legs.reduce((sum, leg) => sum + leg.driveMin, 0);

/** The minutes to drive around the skipped legs between the end of `leg` and the next leg that is run. */
export function getTransferMin(team: Team, leg: Leg): number {
  if (team.race.vanCount === 0 || leg.skipped || !team.legs[leg.number]?.skipped) return 0;
  const { outgoing } = getExchange(team, leg.number);
  const skippedLegs = outgoing ? team.legs.slice(leg.number, outgoing.number - 1) : [];
  return sumDriveMin(skippedLegs);
}

/** The fields that store `values` on the leg that ends at the exchange. */
export const toEndFields = ({ name, lat, lon, ...rest }: Partial<ExchangeValues>): Partial<Row<'legs'>> => ({
  endName: name,
  endLat: lat,
  endLon: lon,
  ...rest,
});

export function buildExchangePatch(team: Team, number: number, values: Partial<ExchangeValues>): Patch {
  const incoming = team.legs[number - 1];
  if (incoming) return { table: 'legs', id: incoming.id, set: toEndFields(values) };
  const { name, lat, lon, note, van1DriveMin, van2DriveMin } = values;
  const set = { startName: name, startLat: lat, startLon: lon, startNote: note, van1DriveMin, van2DriveMin };
  return { table: 'race', id: ONLY_ROW, set };
}
