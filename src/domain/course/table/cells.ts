// Reads a row's cells as metric values, once the columns and their units are settled.
import { isWithin } from '@shared/fields';
import { bounds, limits } from '@shared/limits';
import type { CellRow } from '@/lib/cells';
import { parseNumber, roundTo } from '@/lib/number';
import { isNullIsland, parseAngle, parsePoint, type Point, pointAt } from '../coordinates';
import type { ImportedLeg, ImportedPlace } from '../importLegs';
import {
  decimalMarksIn,
  type Figure,
  figureIn,
  hillsIn,
  isBlank,
  metresIn,
  minutesIn,
  unclearMarkIn,
  valueOf,
} from './figures';
import {
  type DistanceUnit,
  type HeightUnit,
  refuseRow,
  type Role,
  type SheetColumn,
  type Side,
} from './types';
import { namesHours, saysBefore } from './words';

export type CellReader = ReturnType<typeof createCellReader>;

/** No leg is this few metres, so "5.4m" is somebody's way to write miles. */
export const FEWEST_METRES = 100;

export const climbRoles = ['gain', 'loss', 'hills', 'net'] as const;

/** What "1,250" means in a column of climbs, going by the figures around it. Null where they disagree. */
function judgeMarks(columns: ReadonlyMap<Role, SheetColumn>, distanceUnit: DistanceUnit) {
  const climbs = climbRoles.flatMap((role) => columns.get(role)?.samples ?? []);
  const distances = (columns.get('distance') ?? columns.get('runningTotal'))?.samples ?? [];
  const [inClimbs, inDistances] = [decimalMarksIn(climbs), decimalMarksIn(distances)];
  return (mark: string): 'decimal' | 'thousands' | null => {
    if (inClimbs.has(mark)) return 'decimal';
    const isDistanceMark =
      distanceUnit === 'm'
        ? inDistances.has(mark)
        : distances.some((cell) => figureIn(cell)?.digits.includes(mark));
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
  const pairIn = (cell: string) => hillsIn(isLossFirst && /^\d[^-−–↓▼]*$/.test(cell) ? `-${cell}` : cell);

  const text = (row: CellRow, role: Role): string => row.cells[columns.get(role)?.index ?? -1] ?? '';
  const given = (row: CellRow, role: Role): string => (isBlank(text(row, role)) ? '' : text(row, role));

  function distanceKm(row: CellRow): number | null {
    const figure = figureIn(text(row, distanceRole));
    if (!figure) return null;
    const isMisnamed = figure.unit === 'm' && valueOf(figure, 'thousands') < FEWEST_METRES;
    const unit = (!isMisnamed && figure.unit) || distanceUnit;
    const km =
      (valueOf(figure, unit === 'm' || unit === 'ft' ? 'thousands' : 'decimal') * metresIn[unit]) / 1000;
    return Number.isFinite(km) ? km : null;
  }

  function metresOf(
    row: CellRow,
    role: Role,
    find: (cell: string) => Figure | null | undefined = figureIn,
  ): number | undefined {
    const cell = given(row, role);
    if (!cell) return undefined;
    const figure = find(cell) ?? refuseRow('notClimb', row, cell);
    const mark = unclearMarkIn(figure);
    const reading = mark ? (meaningOfMark(mark) ?? refuseRow('unclearMark', row, cell)) : undefined;
    const metres = valueOf(figure, reading) * metresIn[figure.unit ?? heightUnits.get(role) ?? 'm'];
    return Number.isNaN(metres) ? refuseRow('notClimb', row, cell) : metres;
  }

  function hills(row: CellRow): Pick<ImportedLeg, 'gainM' | 'lossM'> {
    let gainM = metresOf(row, 'gain') ?? metresOf(row, 'hills', (cell) => pairIn(cell)?.[0]);
    let lossM = metresOf(row, 'loss') ?? metresOf(row, 'hills', (cell) => pairIn(cell)?.[1]);
    if (gainM !== undefined && gainM < 0)
      refuseRow('negativeGain', row, text(row, 'gain') || text(row, 'hills'));
    lossM &&= Math.abs(lossM);
    const netM = metresOf(row, 'net');
    if (netM !== undefined) {
      gainM ??= Math.max(0, netM + (lossM ?? 0));
      lossM ??= Math.max(0, gainM - netM);
    }
    function stored(metres: number | undefined, role: Role): number | undefined {
      if (metres === undefined) return undefined;
      if (metres <= bounds.climbM.max) return roundTo(metres, 1);
      return refuseRow('tooHigh', row, text(row, role) || text(row, 'hills') || text(row, 'net'));
    }
    return { gainM: stored(gainM, 'gain'), lossM: stored(lossM, 'loss') };
  }

  function words(row: CellRow, role: Role, mostChars: number): string | undefined {
    const cell = text(row, role)
      .replace(/^[-–—]+$/, '')
      .normalize();
    return cell.length > mostChars ? refuseRow('longText', row, mostChars) : cell || undefined;
  }

  function point(row: CellRow, side: Side): Point | undefined {
    const [pair, lat, lon] = [given(row, `${side}Point`), given(row, `${side}Lat`), given(row, `${side}Lon`)];
    if (!pair && !lat && !lon) return undefined;
    const found =
      lat || lon ? pointAt(parseAngle(lat, 'latitude'), parseAngle(lon, 'longitude')) : parsePoint(pair);
    if (!found) refuseRow('notPoint', row, [lat, lon].filter(Boolean).join(', ') || pair);
    return isNullIsland(found) ? undefined : found;
  }

  function driveMin(row: CellRow): number | undefined {
    const cell = given(row, 'drive');
    if (!cell) return undefined;
    const minutes = minutesIn(isDriveInHours && parseNumber(cell) ? `${cell} h` : cell);
    return minutes !== null && isWithin(minutes, bounds.driveMin)
      ? minutes
      : refuseRow('notDrive', row, cell);
  }

  return {
    isRunningTotal: distanceRole === 'runningTotal',
    has: (role: Role) => columns.has(role),
    /** Long tables repeat their headings on every page. */
    isHeading: (row: CellRow) =>
      !!text(row, distanceRole) && !!columns.get(distanceRole)?.heading.includes(text(row, distanceRole)),
    text,
    distanceText: (row: CellRow) => text(row, distanceRole),
    distanceKm,
    hills,
    driveMin,
    note: (row: CellRow) => words(row, 'note', limits.noteChars),
    place: (row: CellRow, side: Side): ImportedPlace => ({
      name: words(row, `${side}Name`, limits.placeChars)?.replace(/\s+/g, ' '),
      point: point(row, side),
    }),
  };
}
