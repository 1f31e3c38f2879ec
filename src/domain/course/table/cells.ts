// Reads a row's cells as metric values, once the columns and their units are settled.
import { isWithin } from '@shared/fields';
import { bounds, limits } from '@shared/limits';
import type { CellRow } from '@/lib/cells';
import { parseNumber, roundTo } from '@/lib/number';
import { isNullIsland, parseAngle, parsePoint, type Point, toPoint } from '../coordinates';
import type { ImportedLeg, ImportedPlace } from '../importLegs';
import { rejectRow } from '../rejection';
import { splitPlaces } from './places';
import {
  findDecimalMarks,
  type Quantity,
  parseQuantity,
  parseHills,
  isBlank,
  metresPerUnit,
  parseMinutes,
  findAmbiguousMark,
  getValue,
} from './quantities';
import type { DistanceUnit, HeightUnit, Role, SheetColumn, Side } from './types';
import { namesHours, saysBefore } from './words';

export type CellReader = ReturnType<typeof createCellReader>;

/** No leg is this few metres, so "5.4m" is somebody's way to write miles. */
export const MIN_LEG_METRES = 100;

export const climbRoles = ['gain', 'loss', 'hills', 'net'] as const;

/** What "1,250" means in a column of climbs, going by the quantities around it. Null where they disagree. */
function judgeMarks(columns: ReadonlyMap<Role, SheetColumn>, distanceUnit: DistanceUnit) {
  const climbs = climbRoles.flatMap((role) => columns.get(role)?.samples ?? []);
  const distances = (columns.get('distance') ?? columns.get('runningTotal'))?.samples ?? [];
  const [inClimbs, inDistances] = [findDecimalMarks(climbs), findDecimalMarks(distances)];
  return (mark: string): 'decimal' | 'thousands' | null => {
    if (inClimbs.has(mark)) return 'decimal';
    const isDistanceMark =
      distanceUnit === 'm'
        ? inDistances.has(mark)
        : distances.some((cell) => parseQuantity(cell)?.digits.includes(mark));
    if (inClimbs.size > 0 || !isDistanceMark) return 'thousands';
    return climbs.every((cell) => cell.includes(mark) || cell === '0') ? 'decimal' : null;
  };
}

export function createCellReader(
  columns: ReadonlyMap<Role, SheetColumn>,
  distanceUnit: DistanceUnit,
  heightUnitOf: (role: Role) => HeightUnit,
) {
  const distanceRole = columns.has('distance') ? 'distance' : 'runningTotal';
  const heightUnits = new Map<Role, HeightUnit>(climbRoles.map((role) => [role, heightUnitOf(role)]));
  const meaningOfMark = judgeMarks(columns, distanceUnit);
  const isLossFirst = saysBefore(columns.get('hills')?.heading ?? '', 'loss', 'gain');
  const isDriveInHours = namesHours(columns.get('drive')?.heading ?? '');
  /** A cell's own signs outweigh the order in its heading. */
  const parsePair = (cell: string) =>
    parseHills(isLossFirst && /^\d[^-−–↓▼]*$/.test(cell) ? `-${cell}` : cell);

  const text = (row: CellRow, role: Role): string => row.cells[columns.get(role)?.index ?? -1] ?? '';
  const given = (row: CellRow, role: Role): string => (isBlank(text(row, role)) ? '' : text(row, role));

  function distanceKm(row: CellRow): number | null {
    const quantity = parseQuantity(text(row, distanceRole));
    if (!quantity) return null;
    const isMisnamed = quantity.unit === 'm' && getValue(quantity, 'thousands') < MIN_LEG_METRES;
    const unit = (!isMisnamed && quantity.unit) || distanceUnit;
    const km =
      (getValue(quantity, unit === 'm' || unit === 'ft' ? 'thousands' : 'decimal') * metresPerUnit[unit]) /
      1000;
    return Number.isFinite(km) ? km : null;
  }

  function readMetres(
    row: CellRow,
    role: Role,
    find: (cell: string) => Quantity | null | undefined = parseQuantity,
  ): number | undefined {
    const cell = given(row, role);
    if (!cell) return undefined;
    const quantity = find(cell) ?? rejectRow('notClimb', row, cell);
    const mark = findAmbiguousMark(quantity);
    const reading = mark ? (meaningOfMark(mark) ?? rejectRow('unclearMark', row, cell)) : undefined;
    const metres = getValue(quantity, reading) * metresPerUnit[quantity.unit ?? heightUnits.get(role) ?? 'm'];
    return Number.isNaN(metres) ? rejectRow('notClimb', row, cell) : metres;
  }

  function hills(row: CellRow): Pick<ImportedLeg, 'gainM' | 'lossM'> {
    let gainM = readMetres(row, 'gain') ?? readMetres(row, 'hills', (cell) => parsePair(cell)?.[0]);
    let lossM = readMetres(row, 'loss') ?? readMetres(row, 'hills', (cell) => parsePair(cell)?.[1]);
    if (gainM !== undefined && gainM < 0)
      rejectRow('negativeGain', row, text(row, 'gain') || text(row, 'hills'));
    lossM &&= Math.abs(lossM);
    const netM = readMetres(row, 'net');
    if (netM !== undefined) {
      gainM ??= Math.max(0, netM + (lossM ?? 0));
      lossM ??= Math.max(0, gainM - netM);
    }
    function stored(metres: number | undefined, role: Role): number | undefined {
      if (metres === undefined) return undefined;
      if (metres <= bounds.climbM.max) return roundTo(metres, 1);
      return rejectRow('tooHigh', row, text(row, role) || text(row, 'hills') || text(row, 'net'));
    }
    return { gainM: stored(gainM, 'gain'), lossM: stored(lossM, 'loss') };
  }

  function validateText(row: CellRow, input: string, maxChars: number): string | undefined {
    const cell = input.replace(/^[-–—]+$/, '').normalize();
    return cell.length > maxChars ? rejectRow('longText', row, maxChars) : cell || undefined;
  }

  function point(row: CellRow, side: Side): Point | undefined {
    const [pair, lat, lon] = [given(row, `${side}Point`), given(row, `${side}Lat`), given(row, `${side}Lon`)];
    if (!pair && !lat && !lon) return undefined;
    const found =
      lat || lon ? toPoint(parseAngle(lat, 'latitude'), parseAngle(lon, 'longitude')) : parsePoint(pair);
    if (!found) rejectRow('notPoint', row, [lat, lon].filter(Boolean).join(', ') || pair);
    return isNullIsland(found) ? undefined : found;
  }

  function driveMin(row: CellRow): number | undefined {
    const cell = given(row, 'drive');
    if (!cell) return undefined;
    const minutes = parseMinutes(isDriveInHours && parseNumber(cell) ? `${cell} h` : cell);
    return minutes !== null && isWithin(minutes, bounds.driveMin)
      ? minutes
      : rejectRow('notDrive', row, cell);
  }

  return {
    isRunningTotal: distanceRole === 'runningTotal' && columns.has('runningTotal'),
    has: (role: Role) => columns.has(role),
    /** Long tables repeat their headings on every page. */
    isHeading: (row: CellRow, role: Role = distanceRole) =>
      !!text(row, role) && !!columns.get(role)?.heading.includes(text(row, role)),
    text,
    given,
    distanceText: (row: CellRow) => text(row, distanceRole),
    distanceKm,
    hills,
    driveMin,
    note: (row: CellRow) => validateText(row, text(row, 'note'), limits.noteChars),
    name: (row: CellRow) => validateText(row, text(row, 'legName').replace(/\s+/g, ' '), limits.nameChars),
    place: (row: CellRow, side: Side): ImportedPlace => {
      const name = text(row, `${side}Name`) || (splitPlaces(text(row, 'places'))?.[side] ?? '');
      return {
        name: validateText(row, name.replace(/\s+/g, ' '), limits.placeChars),
        point: point(row, side),
      };
    },
  };
}
