// An import as one change. It fills the existing legs, so they keep their runners and handoffs, and leaves alone
// whatever it has no value for. The exception is an exchange that moves: its old values do not describe the new place.
import { newRow } from '@shared/ids';
import { blankLeg } from '../blanks';
import type { Leg, Patch, Race, Team } from '../entities';
import {
  buildExchangePatch,
  type Exchange,
  type ExchangeValues,
  listExchanges,
  toEndFields,
} from '../exchange';
import { getDistanceM, type Point, toPoint } from './coordinates';
import { getPlaceKey } from './map/names';
import { countLockedLegs, getNextPosition } from './order';

/** What the readers need of the team's course. `race` is null when there is no team, as in the inspector. */
export interface Course {
  legs: readonly Pick<Leg, 'number' | 'distanceKm' | 'endName'>[];
  race: Pick<Race, 'startAt' | 'teamStartAt' | 'timeZone'> | null;
}

export interface ImportedPlace {
  name?: string;
  point?: Point;
}

/** An undefined field leaves the leg's value as it is. */
export interface ImportedLeg extends Partial<
  Pick<Leg, 'name' | 'gainM' | 'lossM' | 'profile' | 'driveMin' | 'note' | 'closesAt'>
> {
  number: number;
  distanceKm?: number;
  start: ImportedPlace;
  end: ImportedPlace;
}

export interface ImportOptions {
  removesLeftOver?: boolean;
  /** The user says that the exchanges which seem to have moved are the same places. */
  keepsExchangeValues?: boolean;
}

/** Two points further apart than this are different exchanges. */
export const SAME_PLACE_RADIUS_M = 1000;
/** Two points this close are one exchange, whatever their names. */
const SAME_SPOT_RADIUS_M = 200;
/** A leg whose length changes by more than this share is another route, which its old profile does not show. */
const SAME_ROUTE_TOLERANCE = 0.2;

const blankExchange: ExchangeValues = {
  name: '',
  lat: null,
  lon: null,
  note: '',
  driveMin: blankLeg.driveMin,
  closesAt: null,
  van1DriveMin: null,
  van2DriveMin: null,
};

/** The fields of `values` that are defined and differ from those of `current`. */
function pickChanged<Values extends object>(values: Values, current: object = {}): Partial<Values> {
  const changed: Partial<Values> = {};
  for (const field in values) {
    const value = values[field];
    if (value !== undefined && JSON.stringify(value) !== JSON.stringify(Reflect.get(current, field)))
      changed[field] = value;
  }
  return changed;
}

/** Null if the two have neither coordinates nor place names to compare. */
function isSamePlace(first: ImportedPlace, second: ImportedPlace): boolean | null {
  const distanceM = first.point && second.point && getDistanceM(first.point, second.point);
  if (distanceM !== undefined && distanceM <= SAME_SPOT_RADIUS_M) return true;
  if (distanceM !== undefined && distanceM > SAME_PLACE_RADIUS_M) return false;
  const [firstKey, secondKey] = [first, second].map(({ name = '' }) => getPlaceKey(name));
  return firstKey && secondKey ? firstKey === secondKey : null;
}

/** `preferred` is completed from `other` unless that would give one place's name the other's coordinates. */
function mergePlaces(preferred: ImportedPlace = {}, other: ImportedPlace = {}): ImportedPlace {
  if (isSamePlace(preferred, other) === false) return preferred;
  return { name: preferred.name ?? other.name, point: preferred.point ?? other.point };
}

/** An exchange is both the end of one leg and the start of the next. Where the two differ, the start stands. */
export function getImportedPlace(legs: readonly ImportedLeg[], exchangeNumber: number): ImportedPlace {
  const findLeg = (number: number) => legs.find((leg) => leg.number === number);
  return mergePlaces(findLeg(exchangeNumber + 1)?.start, findLeg(exchangeNumber)?.end);
}

/** In leg order. Where both lists have a value, that of `preferredLegs` stands. */
export function mergeLegs(
  legs: readonly ImportedLeg[],
  preferredLegs: readonly ImportedLeg[],
): ImportedLeg[] {
  const merged = new Map(legs.map((leg) => [leg.number, leg]));
  for (const preferred of preferredLegs) {
    const { number } = preferred;
    const other = merged.get(number);
    const start = mergePlaces(getImportedPlace(preferredLegs, number - 1), other?.start);
    const end = mergePlaces(getImportedPlace(preferredLegs, number), other?.end);
    merged.set(number, { ...other, ...pickChanged(preferred), number, start, end });
  }
  return [...merged.values()].sort((a, b) => a.number - b.number);
}

const toPlace = ({ name, lat, lon }: ExchangeValues): ImportedPlace => ({
  name,
  point: toPoint(lat, lon) ?? undefined,
});

const toValues = ({ number, incoming, outgoing, ...values }: Exchange): ExchangeValues => values;

/** The exchanges at which the import puts a different place. */
export const listMovedExchanges = (team: Team, imported: readonly ImportedLeg[]): Exchange[] =>
  listExchanges(team).filter(
    (exchange) => isSamePlace(toPlace(exchange), getImportedPlace(imported, exchange.number)) === false,
  );

/** The legs beyond an import of the whole course, if they can be removed. */
export function listLeftOverLegs(team: Team, imported: readonly ImportedLeg[]): readonly Leg[] {
  const isWholeCourse =
    imported.length > 0 &&
    imported.every(({ number, distanceKm }, index) => number === index + 1 && distanceKm);
  return isWholeCourse && countLockedLegs(team) <= imported.length ? team.legs.slice(imported.length) : [];
}

export function buildImportPatches(
  team: Team,
  imported: readonly ImportedLeg[],
  { removesLeftOver, keepsExchangeValues }: ImportOptions = {},
): Patch[] {
  const legsByNumber = new Map(imported.map((leg) => [leg.number, leg]));
  const removed = removesLeftOver ? listLeftOverLegs(team, imported) : [];
  const exchanges = listExchanges(team);
  const moved = keepsExchangeValues ? [] : listMovedExchanges(team, imported);

  /** A place that only changes its number, as when a leg is inserted before it, takes its values along. */
  function getExchangeValues(number: number): ExchangeValues {
    const place = getImportedPlace(imported, number);
    const origin = moved.find((exchange) => isSamePlace(toPlace(exchange), place));
    const current = exchanges[number];
    const hasMoved = moved.some((exchange) => exchange.number === number);
    const base = origin ? toValues(origin) : hasMoved || !current ? blankExchange : toValues(current);
    // A map's "Exchange 7" says less than the name that the place already has.
    const name = getPlaceKey(base.name) && !getPlaceKey(place.name ?? '') ? undefined : place.name;
    const { driveMin, note, closesAt } = legsByNumber.get(number) ?? {};
    return { ...base, ...pickChanged({ name, ...place.point, driveMin, note, closesAt }) };
  }

  function buildLegPatch(index: number): Patch {
    const existing = team.legs[index];
    const { name, distanceKm, gainM, lossM, profile } = legsByNumber.get(index + 1) ?? {};
    const isRerouted =
      !!distanceKm && Math.abs(distanceKm / (existing?.distanceKm ?? distanceKm) - 1) > SAME_ROUTE_TOLERANCE;
    const route = { name, distanceKm, gainM, lossM, profile: isRerouted ? (profile ?? null) : profile };
    const set = pickChanged({ ...route, ...toEndFields(getExchangeValues(index + 1)) }, existing ?? blankLeg);
    if (existing) return { table: 'legs', id: existing.id, set };
    const addedIndex = index - team.legs.length;
    const position = getNextPosition(team) + addedIndex;
    return { table: 'legs', id: newRow(addedIndex), set: { ...set, position } };
  }

  const legCount = Math.max(team.legs.length - removed.length, ...legsByNumber.keys());
  const patches: Patch[] = [
    ...Array.from({ length: legCount }, (_, index) => buildLegPatch(index)),
    ...removed.map(({ id }): Patch => ({ table: 'legs', id, set: { deleted: true } })),
    buildExchangePatch(team, 0, pickChanged(getExchangeValues(0), exchanges[0])),
  ];
  return patches.filter(({ set }) => Object.values(set).some((value) => value !== undefined));
}
