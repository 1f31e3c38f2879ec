// What the leg form holds, and the patches that store it.
import { newRow } from '@shared/ids';
import { blankLeg } from '../blanks';
import type { Leg, Patch, Team } from '../entities';
import { buildExchangePatch, type ExchangeValues, getExchange, toEndFields } from '../exchange';
import { parsePoint, toPoint, writePoint } from './coordinates';
import { getNextPosition } from './order';

/** Coordinates are held as they were typed. */
export type PlaceValues = { name: string; point: string };

export interface LegValues extends Pick<
  Leg,
  'name' | 'distanceKm' | 'closesAt' | 'driveMin' | 'note' | 'typedTempC'
> {
  gainM: number | null;
  lossM: number | null;
  startName: string;
  startPoint: string;
  endName: string;
  endPoint: string;
}

export function getPlaceValues(team: Team, exchangeNumber: number): PlaceValues {
  const { name, lat, lon } = getExchange(team, exchangeNumber);
  return { name, point: writePoint(toPoint(lat, lon)) };
}

/** A new leg carries on from where the course ends so far. */
export function getLegValues(team: Team, leg: Leg | undefined): LegValues {
  const { name, distanceKm, gainM, lossM, closesAt, driveMin, note, typedTempC } = leg ?? blankLeg;
  const start = getPlaceValues(team, leg ? leg.number - 1 : team.legs.length);
  const end = leg ? getPlaceValues(team, leg.number) : { name: '', point: '' };
  return {
    name,
    distanceKm,
    gainM: gainM || null,
    lossM: lossM || null,
    closesAt,
    driveMin,
    note,
    typedTempC,
    startName: start.name,
    startPoint: start.point,
    endName: end.name,
    endPoint: end.point,
  };
}

function parsePlace({ name, point }: Partial<PlaceValues>): Partial<ExchangeValues> {
  if (point === undefined) return { name };
  return { name, ...(parsePoint(point) ?? { lat: null, lon: null }) };
}

export const buildPlacePatch = (
  team: Team,
  exchangeNumber: number,
  { closesAt, ...place }: Partial<PlaceValues & Pick<ExchangeValues, 'closesAt'>>,
): Patch => buildExchangePatch(team, exchangeNumber, { ...parsePlace(place), closesAt });

/** With no `leg`, adds one at the end. */
export function buildLegPatches(
  team: Team,
  leg: Leg | undefined,
  changed: Partial<LegValues & Pick<Leg, 'profile'>>,
): Patch[] {
  const { startName, startPoint, endName, endPoint, gainM, lossM, ...rest } = changed;
  const set = {
    ...rest,
    ...toEndFields(parsePlace({ name: endName, point: endPoint })),
    gainM: gainM === null ? 0 : gainM,
    lossM: lossM === null ? 0 : lossM,
    position: leg ? undefined : getNextPosition(team),
  };
  return [
    { table: 'legs', id: leg?.id ?? newRow(), set },
    buildPlacePatch(team, leg ? leg.number - 1 : team.legs.length, { name: startName, point: startPoint }),
  ];
}
