// An import, from a table or from GPX files, as one change. It fills the legs that are there, so they keep their
// runners and handoffs, and leaves alone whatever it has no value for.
import { newRow, ONLY_ROW } from '@shared/ids';
import { blankLeg } from '../blanks';
import type { Leg, Patch, Team } from '../entities';
import type { Point } from './coordinates';
import { lockedLegs, positionAfterLast } from './order';

export interface ImportedPlace {
  name?: string;
  point?: Point;
}

export interface ImportedLeg extends Partial<Pick<Leg, 'gainM' | 'lossM' | 'profile' | 'driveMin' | 'note'>> {
  number: number;
  distanceKm: number;
  start: ImportedPlace;
  end: ImportedPlace;
}

/** A leg whose length changes by more than this is another route, which its old profile does not show. */
const SAME_ROUTE_SHARE = 0.2;

function changesOnly<Values extends object>(before: Values, after: Partial<Values>): Partial<Values> {
  const changed: Partial<Values> = {};
  for (const field in after) {
    const value = after[field];
    if (value !== undefined && JSON.stringify(value) !== JSON.stringify(before[field]))
      changed[field] = value;
  }
  return changed;
}

/** An exchange is both the end of one leg and the start of the next. Where the two differ, the start stands. */
export const exchangeBetween = (before?: ImportedLeg, after?: ImportedLeg): ImportedPlace => ({
  name: after?.start.name ?? before?.end.name,
  point: after?.start.point ?? before?.end.point,
});

/** The legs that a table of the whole course leaves over, and that can be removed. */
export const legsLeftOver = (team: Team, imported: readonly ImportedLeg[]): readonly Leg[] =>
  imported[0]?.number === 1 && lockedLegs(team) <= imported.length ? team.legs.slice(imported.length) : [];

export function importPatches(team: Team, imported: readonly ImportedLeg[], removeLeftOver = false): Patch[] {
  const byNumber = new Map(imported.map((leg) => [leg.number, leg]));
  const removed = removeLeftOver ? legsLeftOver(team, imported) : [];
  const count = Math.max(team.legs.length - removed.length, ...byNumber.keys());
  const exchange = (number: number) => exchangeBetween(byNumber.get(number), byNumber.get(number + 1));

  const legs = Array.from({ length: count }, (_, index): Patch => {
    const existing = team.legs[index];
    const { distanceKm, gainM, lossM, profile, driveMin, note } = byNumber.get(index + 1) ?? {};
    const { name, point } = exchange(index + 1);
    const isRerouted =
      !!distanceKm && Math.abs(distanceKm / (existing?.distanceKm ?? distanceKm) - 1) > SAME_ROUTE_SHARE;
    const set = changesOnly<Omit<Leg, 'id' | 'number'>>(existing ?? blankLeg, {
      distanceKm,
      gainM,
      lossM,
      driveMin,
      note,
      profile: profile ?? (isRerouted ? null : undefined),
      endName: name,
      endLat: point?.lat,
      endLon: point?.lon,
    });
    if (existing) return { table: 'legs', id: existing.id, set };
    const added = index - team.legs.length;
    return { table: 'legs', id: newRow(added), set: { ...set, position: positionAfterLast(team) + added } };
  });

  const { name, point } = exchange(0);
  const start = changesOnly(team.race, { startName: name, startLat: point?.lat, startLon: point?.lon });
  const patches: Patch[] = [
    ...legs,
    ...removed.map(({ id }): Patch => ({ table: 'legs', id, set: { deleted: true } })),
    { table: 'race', id: ONLY_ROW, set: start },
  ];
  return patches.filter(({ set }) => Object.keys(set).length > 0);
}
