// Settles each column's role from the detected layout and the user's choices.
import type { CellRow } from '@/lib/cells';
import type { Answers } from '../questions';
import { isNumeric } from './columns';
import { parseValues } from './quantities';
import { areEquivalent, isCounter, isDifferenceOf, isSumOf } from './relations';
import type { Meaning, PlacePart, Role, Sheet, SheetColumn, Side } from './types';
import { getMeaning, isIrrelevantHeading, namesLandmark, namesStartField } from './words';

const PLAUSIBLE_DRIVE_MIN = { min: 5, max: 120 };
const measuredMeanings: readonly unknown[] = ['distance', 'gain', 'loss', 'drive'];

const placeParts: readonly PlacePart[] = ['Name', 'Point', 'Lat', 'Lon'];

const isPlacePart = (meaning: Meaning): meaning is PlacePart => placeParts.some((part) => part === meaning);

/**
 * A column headed "Exchange" may hold where each leg starts or where it ends, and the wrong one sends every van
 * to the wrong place. Null unless the table itself settles it.
 */
export function findEvidentSide({ rows }: Sheet, meanings: ReadonlyMap<Meaning, SheetColumn>): Side | null {
  const holds = (meaning: Meaning) => !!meanings.get(meaning)?.samples.length;
  const [stated, alsoStated] = (['start', 'end'] as const).filter((side) =>
    placeParts.some((part) => holds(`${side}${part}`)),
  );
  if (alsoStated) return null;
  if (stated) {
    const isOtherEnd = placeParts.some((part) => holds(part) && holds(`${stated}${part}`));
    return isOtherEnd === (stated === 'start') ? 'end' : 'start';
  }
  const getCell = (row: CellRow | undefined, meaning: Meaning) =>
    row?.cells[meanings.get(meaning)?.index ?? -1] ?? '';
  const firstCell = (meaning: Meaning) => getCell(rows[0], meaning);
  const [firstKm] = parseValues([firstCell('distance'), firstCell('runningTotal')]);
  // Below a row for the start itself, each row is the exchange that ends a leg.
  if (!firstKm && placeParts.some(firstCell) && !/1/.test(firstCell('number'))) return 'end';
  const lastLeg = rows.findLast((row) => getCell(row, 'Name') && parseValues([getCell(row, 'distance')])[0]);
  const opensAtStart = namesLandmark(firstCell('Name'), 'start');
  if (namesLandmark(getCell(lastLeg, 'Name'), 'end')) return opensAtStart ? null : 'end';
  return opensAtStart || namesStartField(meanings.get('Name')?.heading ?? '') ? 'start' : null;
}

/** The user's choices come first, and take their roles away from any column that was only guessed to have them. */
export function assignRoles(
  sheet: Sheet,
  guessed: ReadonlyMap<Meaning, SheetColumn>,
  chosen: Answers['roles'],
  side: Answers['placeSide'],
) {
  const columns = new Map<Role, SheetColumn>();
  for (const [meaning, column] of guessed) if (!isPlacePart(meaning)) columns.set(meaning, column);
  for (const part of placeParts) {
    const column = guessed.get(part);
    if (column && side && side !== 'neither' && !columns.get(`${side}${part}`)?.samples.length)
      columns.set(`${side}${part}`, column);
  }
  for (const column of sheet.columns) {
    const role = chosen?.[column.index];
    if (role === 'runningTotal' && columns.get('distance') === guessed.get('distance'))
      columns.delete('distance');
    if (role) columns.set(role, column);
  }
  return columns;
}

/** Gives a column a role, and leaves out the column that the user gave that role before. */
export function withRole(answers: Answers, index: number, role: Role | null): Answers {
  const others = Object.entries(answers.roles ?? {}).map(([other, held]) => [
    other,
    held === role ? null : held,
  ]);
  return { roles: { ...Object.fromEntries(others), [index]: role } };
}

/** A cell of a place that has yet to be put at one end of its leg. Undefined if both ends are already known. */
export function findUnplacedSample(meanings: ReadonlyMap<Meaning, SheetColumn>): string | undefined {
  const isSpare = (part: PlacePart) =>
    (meanings.has(`start${part}`) && meanings.has(`end${part}`)) ||
    (part === 'Name' && meanings.has('places'));
  return placeParts.flatMap((part) => (isSpare(part) ? [] : (meanings.get(part)?.samples[0] ?? [])))[0];
}

/** The numeric columns that are not read, and that neither count rows nor restate the columns that are. */
export function listUnreadColumns(sheet: Sheet, columns: ReadonlyMap<Role, SheetColumn>): SheetColumn[] {
  const readColumns = [...columns.values()];
  const [gain, loss] = [columns.get('gain'), columns.get('loss')];
  const legNumbers = columns.get('number')?.values ?? [];
  const isDerived = (column: SheetColumn) =>
    [0, 1].some((offset) => column.values.every((value, row) => value + offset === legNumbers[row])) ||
    readColumns.some((other) => other !== columns.get('number') && areEquivalent(column, other)) ||
    (gain && loss && (isDifferenceOf(column, gain, loss) || isSumOf(column, [gain, loss])));
  return sheet.columns.filter(
    (column) =>
      !readColumns.includes(column) &&
      isNumeric(column) &&
      column.values.some(Boolean) &&
      !isCounter(column) &&
      !isDerived(column),
  );
}

/** Whether an unread column could hold a value that the import lacks, or contradicts one that it has. */
export function mayBeNeeded(
  { heading, samples }: SheetColumn,
  columns: ReadonlyMap<Role, SheetColumn>,
): boolean {
  if (isIrrelevantHeading(heading)) return false;
  const distance = columns.get('distance') ?? columns.get('runningTotal');
  const hasHeadedDistance = getMeaning(distance?.heading ?? '') !== null;
  const hasHills =
    columns.has('hills') || (columns.has('gain') && (columns.has('loss') || columns.has('net')));
  const mayBeDrive =
    !columns.has('drive') &&
    parseValues(samples).every(
      (value) =>
        Number.isInteger(value) && value >= PLAUSIBLE_DRIVE_MIN.min && value <= PLAUSIBLE_DRIVE_MIN.max,
    );
  return !hasHeadedDistance || !hasHills || mayBeDrive || measuredMeanings.includes(getMeaning(heading));
}
