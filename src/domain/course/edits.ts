// What the leg form holds, and where each value is stored: a leg keeps the place where it starts, so the place
// where it ends goes on the next leg, or on the race.
import { newRow, ONLY_ROW } from '@shared/ids';
import { blankLeg } from '../blanks';
import type { Leg, Patch, Team } from '../entities';
import { exchangeAt } from '../race';
import { parsePoint, pointAt, writePoint } from './coordinates';
import { positionAfterLast } from './order';

/** Coordinates are held as they were typed. */
export type PlaceValues = { name: string; point: string };

export interface LegValues extends Pick<Leg, 'distanceKm' | 'driveMin' | 'note' | 'typedTempC'> {
  gainM: number | null;
  lossM: number | null;
  startName: string;
  startPoint: string;
  endName: string;
  endPoint: string;
}

export function placeValues(team: Team, exchangeNumber: number): PlaceValues {
  const { name, lat, lon } = exchangeAt(team, exchangeNumber);
  return { name, point: writePoint(pointAt(lat, lon)) };
}

/** A new leg carries on from where the course ends so far. */
export function legValues(team: Team, leg: Leg | undefined): LegValues {
  const { distanceKm, gainM, lossM, driveMin, note, typedTempC } = leg ?? blankLeg;
  const start = placeValues(team, leg ? leg.number - 1 : team.legs.length);
  const end = leg ? placeValues(team, leg.number) : { name: '', point: '' };
  return {
    distanceKm,
    gainM: gainM || null,
    lossM: lossM || null,
    driveMin,
    note,
    typedTempC,
    startName: start.name,
    startPoint: start.point,
    endName: end.name,
    endPoint: end.point,
  };
}

function storedPlace({ name, point }: Partial<PlaceValues>) {
  const { lat, lon } =
    point === undefined
      ? { lat: undefined, lon: undefined }
      : (parsePoint(point) ?? { lat: null, lon: null });
  return {
    onLeg: { exchangeName: name, startLat: lat, startLon: lon },
    onRace: { finishName: name, finishLat: lat, finishLon: lon },
  };
}

export function placePatch(team: Team, exchangeNumber: number, changed: Partial<PlaceValues>): Patch {
  const next = team.legs[exchangeNumber];
  const { onLeg, onRace } = storedPlace(changed);
  return next ? { table: 'legs', id: next.id, set: onLeg } : { table: 'race', id: ONLY_ROW, set: onRace };
}

/** With no `leg`, adds one at the end. */
export function legPatches(
  team: Team,
  leg: Leg | undefined,
  changed: Partial<LegValues & Pick<Leg, 'profile'>>,
): Patch[] {
  const { startName, startPoint, endName, endPoint, gainM, lossM, ...rest } = leg
    ? changed
    : { ...legValues(team, leg), ...changed };
  const set = {
    ...rest,
    ...storedPlace({ name: startName, point: startPoint }).onLeg,
    gainM: gainM === null ? 0 : gainM,
    lossM: lossM === null ? 0 : lossM,
    position: leg ? undefined : positionAfterLast(team),
  };
  return [
    { table: 'legs', id: leg?.id ?? newRow(), set },
    placePatch(team, leg?.number ?? team.legs.length, { name: endName, point: endPoint }),
  ];
}
