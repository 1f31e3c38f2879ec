// Reads a sheet's rows as legs, once its columns and units are settled.
import type { CellRow } from '@/lib/cells';
import { roundTo } from '@/lib/number';
import type { Course, ImportedLeg, ImportedPlace } from '../importLegs';
import { sumValues } from '../series';
import type { CellReader } from './cells';
import { resolveClosingTimes } from './closingTimes';
import { sortRows } from './rows';
import type { Sheet, Side } from './types';
import { matchUpdateRows } from './updateRows';

/** Stands in for a leg with no distance yet when a closing time is put on a day. */
const TYPICAL_LEG_KM = 9;

export function readLegs(sheet: Sheet, read: CellReader, course: Course) {
  const hasDistances = read.has('distance') || read.isRunningTotal;
  const sorted = hasDistances ? sortRows(sheet, read) : matchUpdateRows(sheet, read, course.legs);
  const { legs, start, finish, skipped, isNumberedFromZero = false } = sorted;

  function readPlace(row: CellRow, side: Side, ownRow?: CellRow | false): ImportedPlace {
    const known = [
      read.place(row, side),
      ...(ownRow ? [read.place(ownRow, 'start'), read.place(ownRow, 'end')] : []),
    ];
    // A name that only identified the row's exchange does not rename it.
    const isKey = !hasDistances && !read.has('number') && side === 'end';
    const name = isKey ? undefined : known.find((place) => place.name)?.name;
    return { name, point: known.find(({ point }) => point)?.point };
  }

  const lengthsKm = Array.from(
    { length: legs.at(-1)?.number ?? 0 },
    (_, index) =>
      legs.find(({ number }) => number === index + 1)?.distanceKm ??
      course.legs[index]?.distanceKm ??
      TYPICAL_LEG_KM,
  );
  const closingTimes = resolveClosingTimes(
    legs.map(({ row, number }) => ({
      row,
      text: read.given(row, 'closesAt'),
      courseKm: sumValues(lengthsKm.slice(0, number)),
    })),
    course.race,
  );
  return {
    skippedRows: skipped,
    isNumberedFromZero,
    legs: legs.map(({ row, number, distanceKm }, index): ImportedLeg => ({
      number,
      name: read.name(row),
      distanceKm: distanceKm && roundTo(distanceKm, 3),
      ...read.hills(row),
      start: readPlace(row, 'start', index === 0 && start),
      end: readPlace(row, 'end', index === legs.length - 1 && finish),
      driveMin: read.driveMin(row),
      closesAt: closingTimes[index],
      note: read.note(row),
    })),
  };
}
