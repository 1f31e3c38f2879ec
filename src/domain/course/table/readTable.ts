// From a sheet and the user's answers to legs. It asks where the table does not say, and never guesses a unit.
import type { CellRow } from '@/lib/cells';
import { roundTo } from '@/lib/number';
import type { ImportedLeg, ImportedPlace } from '../importLegs';
import { type CellReader, climbRoles, createCellReader, FEWEST_METRES } from './cells';
import { layoutOf, statedUnit } from './columns';
import { isMostly, valuesIn } from './figures';
import { sortRows } from './rows';
import {
  type Answers,
  type DistanceUnit,
  type Meaning,
  type PlacePart,
  type Question,
  Refused,
  type Role,
  type Sheet,
  type SheetColumn,
  type Side,
  type TableReading,
} from './types';
import { namesLandmark, namesStartField } from './words';

const placeParts: readonly PlacePart[] = ['Name', 'Point', 'Lat', 'Lon'];

const isPlacePart = (meaning: Meaning): meaning is PlacePart => placeParts.some((part) => part === meaning);

/**
 * A column headed "Exchange" may hold where each leg starts or where it ends, and the wrong one sends every van
 * to the wrong place. Null unless the table itself settles it.
 */
function evidentSide({ rows }: Sheet, meanings: ReadonlyMap<Meaning, SheetColumn>): Side | null {
  const holds = (meaning: Meaning) => !!meanings.get(meaning)?.samples.length;
  const [stated, alsoStated] = (['start', 'end'] as const).filter((side) =>
    placeParts.some((part) => holds(`${side}${part}`)),
  );
  if (alsoStated) return null;
  if (stated) {
    const isOtherEnd = placeParts.some((part) => holds(part) && holds(`${stated}${part}`));
    return isOtherEnd === (stated === 'start') ? 'end' : 'start';
  }
  const cellOf = (row: CellRow | undefined, meaning: Meaning) =>
    row?.cells[meanings.get(meaning)?.index ?? -1] ?? '';
  const firstCell = (meaning: Meaning) => cellOf(rows[0], meaning);
  const [firstKm] = valuesIn([firstCell('distance'), firstCell('runningTotal')]);
  // Below a row for the start itself, each row is the exchange that ends a leg.
  if (!firstKm && placeParts.some(firstCell) && !/1/.test(firstCell('number'))) return 'end';
  const lastLeg = rows.findLast((row) => cellOf(row, 'Name') && valuesIn([cellOf(row, 'distance')])[0]);
  const opensAtStart = namesLandmark(firstCell('Name'), 'start');
  if (namesLandmark(cellOf(lastLeg, 'Name'), 'end')) return opensAtStart ? null : 'end';
  return opensAtStart || namesStartField(meanings.get('Name')?.heading ?? '') ? 'start' : null;
}

/** The user's choices come first, and take their roles away from any column that was only guessed to have them. */
function assignRoles(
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
export function withRole(answers: Answers | undefined, index: number, role: Role | null): Answers {
  const others = Object.entries(answers?.roles ?? {}).map(([other, held]) => [
    other,
    held === role ? null : held,
  ]);
  return { roles: { ...Object.fromEntries(others), [index]: role } };
}

function distanceUnitsOf(column: SheetColumn): { stated: DistanceUnit | null; choices: DistanceUnit[] } {
  const isLarge = (value: number) => value >= FEWEST_METRES;
  const unit = statedUnit(column);
  // The first few, since a running total grows large in any unit.
  const first = column.samples.slice(0, 3);
  const isBelievable = unit !== 'ft' && (unit !== 'm' || isMostly(valuesIn(first, 'thousands'), isLarge));
  return {
    stated: isBelievable ? unit : null,
    choices: isMostly(valuesIn(first), isLarge) ? ['m', 'km', 'mi'] : ['km', 'mi'],
  };
}

function readLegs(sheet: Sheet, read: CellReader): Pick<TableReading, 'legs' | 'skippedRows'> {
  const { legs, start, finish, skipped } = sortRows(sheet, read);
  function place(row: CellRow, side: Side, ownRow?: CellRow | false): ImportedPlace {
    const known = [
      read.place(row, side),
      ...(ownRow ? [read.place(ownRow, 'start'), read.place(ownRow, 'end')] : []),
    ];
    return { name: known.find(({ name }) => name)?.name, point: known.find(({ point }) => point)?.point };
  }
  return {
    skippedRows: skipped,
    legs: legs.map(({ row, number, distanceKm }, index): ImportedLeg => ({
      number,
      distanceKm: roundTo(distanceKm, 3),
      ...read.hills(row),
      start: place(row, 'start', index === 0 && start),
      end: place(row, 'end', index === legs.length - 1 && finish),
      driveMin: read.driveMin(row),
      note: read.note(row),
    })),
  };
}

export function readTable(sheet: Sheet, answers: Answers = {}): TableReading {
  const layout = layoutOf(sheet);
  const guessed = new Map(
    [...layout.meanings].filter(([, { index }]) => answers.roles?.[index] === undefined),
  );
  const side = evidentSide(sheet, layout.meanings);
  const columns = assignRoles(sheet, guessed, answers.roles, side ?? answers.placeSide);

  const distance = columns.get('distance') ?? columns.get('runningTotal');
  const distanceUnits = distance && distanceUnitsOf(distance);
  const climbs = climbRoles.flatMap((role) => columns.get(role) ?? []);
  const heightUnits = new Set(climbs.map(statedUnit).filter((unit) => unit === 'm' || unit === 'ft'));
  const climbSample = climbs.flatMap(({ samples }) => samples).find((cell) => /[1-9]/.test(cell));
  const isSpare = (part: PlacePart) => guessed.has(`start${part}`) && guessed.has(`end${part}`);
  const placeSample = placeParts.map((part) => !isSpare(part) && guessed.get(part)?.samples[0]).find(Boolean);

  const raised: [Question | false | undefined | '', unknown][] = [
    [!distance && { about: 'distanceColumn' }, false],
    [
      distanceUnits?.stated === null && {
        about: 'distanceUnit',
        sample: distance?.samples.find((cell) => /[1-9]/.test(cell)) ?? '',
        choices: distanceUnits.choices,
      },
      answers.distanceUnit,
    ],
    [
      heightUnits.size === 0 && climbSample && { about: 'heightUnit', sample: climbSample },
      answers.heightUnit,
    ],
    [!side && placeSample && { about: 'placeSide', sample: placeSample }, answers.placeSide],
    [distance && layout.isUnsure && { about: 'columns' }, answers.areColumnsChecked],
  ];
  const roleByColumn = new Map([...columns].map(([role, column]) => [column, role]));
  const reading: TableReading = {
    columns: sheet.columns.map((column) => ({ ...column, role: roleByColumn.get(column) ?? null })),
    distanceUnit: answers.distanceUnit ?? distanceUnits?.stated ?? null,
    heightUnit: answers.heightUnit ?? [...heightUnits][0] ?? null,
    questions: raised.flatMap(([question]) => question || []),
    openQuestion: raised.find(([question, answer]) => question && !answer)?.[0] || null,
    refusal: null,
    legs: [],
    skippedRows: [],
  };
  if (reading.openQuestion || !reading.distanceUnit) return reading;

  const heightUnitOf = (role: Role) => {
    const column = columns.get(role);
    const own = column && statedUnit(column);
    return answers.heightUnit ?? (own === 'm' || own === 'ft' ? own : (reading.heightUnit ?? 'm'));
  };
  try {
    return { ...reading, ...readLegs(sheet, createCellReader(columns, reading.distanceUnit, heightUnitOf)) };
  } catch (error) {
    if (error instanceof Refused) return { ...reading, refusal: error.refusal };
    throw error;
  }
}
