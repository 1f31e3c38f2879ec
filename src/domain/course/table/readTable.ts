// From rows of cells and the user's answers to legs. It asks where the table does not say, and never guesses a unit.
import type { CellRow } from '@/lib/cells';
import type { Course, ImportedLeg } from '../importLegs';
import { type Answers, createConfirmation, findOpenQuestion, type Question, toChoices } from '../questions';
import { getRejection, type Rejection } from '../rejection';
import { isMostly } from '../series';
import { climbRoles, createCellReader, MIN_LEG_METRES } from './cells';
import { getStatedUnit } from './columns';
import { assertOneLegPerRow, findGrid, unrollGrid } from './grid';
import { detectLayout } from './layout';
import { parseQuantity, parseValues } from './quantities';
import { readLegs } from './readLegs';
import { assignRoles, findEvidentSide, findUnplacedSample, listUnreadColumns, mayBeNeeded } from './roles';
import { findSheet } from './sheet';
import type { DistanceUnit, HeightUnit, Role, Sheet, SheetColumn } from './types';
import { namesLeg } from './words';

export interface TableReading {
  columns: (SheetColumn & { role: Role | null })[];
  /** Numeric columns that are left out although no other column accounts for them. */
  unreadColumns: SheetColumn[];
  /** As stated or answered. */
  distanceUnit: DistanceUnit | null;
  heightUnit: HeightUnit | null;
  questions: Question[];
  rejection: Rejection | null;
  /** Empty while a question is open or there is a rejection. */
  legs: ImportedLeg[];
  /** Rows below the headings that hold something other than a leg, such as a total. */
  skippedRows: number[];
  isNumberedFromZero: boolean;
}

/** A table without distances updates the course if it has one of these. */
const updateRoles: readonly Role[] = ['drive', 'closesAt', 'note', 'legName', ...climbRoles];

const isBareNumber = (cell: string) => parseQuantity(cell)?.unit === null;

/** Prefers a cell that has no unit of its own. */
function findNonZeroSample(columns: readonly SheetColumn[]): string | undefined {
  const cells = columns.flatMap(({ samples }) => samples).filter((cell) => /[1-9]/.test(cell));
  return cells.find(isBareNumber) ?? cells[0];
}

function getHeightUnit(column: SheetColumn | undefined): HeightUnit | null {
  const unit = column && getStatedUnit(column);
  return unit === 'm' || unit === 'ft' ? unit : null;
}

/** Whether neither the heading nor most cells give the bare numbers a unit. One "10K" among them does not. */
function hasUnexplainedNumbers(column: SheetColumn): boolean {
  const unit = getStatedUnit(column);
  return (
    column.samples.some(isBareNumber) &&
    getStatedUnit({ ...column, samples: [] }) === null &&
    !isMostly(column.samples, (cell) => parseQuantity(cell)?.unit === unit)
  );
}

function getDistanceUnits(column: SheetColumn): { stated: DistanceUnit | null; choices: DistanceUnit[] } {
  const isLarge = (value: number) => value >= MIN_LEG_METRES;
  const unit = getStatedUnit(column);
  // The first few, since a running total grows large in any unit.
  const first = column.samples.slice(0, 3);
  const isBelievable = unit !== 'ft' && (unit !== 'm' || isMostly(parseValues(first, 'thousands'), isLarge));
  return {
    stated: isBelievable && !hasUnexplainedNumbers(column) ? unit : null,
    choices: isMostly(parseValues(first), isLarge) ? ['m', 'km', 'mi'] : ['km', 'mi'],
  };
}

function readSheet(sheet: Sheet, course: Course, answers: Answers): TableReading {
  const { meanings, isUnsure } = detectLayout(sheet);
  const guessed = new Map([...meanings].filter(([, { index }]) => answers.roles?.[index] === undefined));
  // With neither distances nor leg numbers, each row is an exchange, and so the end of a leg.
  const areRowsExchanges =
    !meanings.has('distance') &&
    !meanings.has('runningTotal') &&
    !Object.values(answers.roles ?? {}).some((role) => role === 'distance' || role === 'runningTotal') &&
    !namesLeg(meanings.get('number')?.heading ?? '');
  const evidentSide = areRowsExchanges ? 'end' : findEvidentSide(sheet, meanings);
  const columns = assignRoles(sheet, guessed, answers.roles, evidentSide ?? answers.placeSide);

  const distance = columns.get('distance') ?? columns.get('runningTotal');
  const distanceUnits = distance && getDistanceUnits(distance);
  const climbs = climbRoles.flatMap((role) => columns.get(role) ?? []);
  const statedHeightUnit = climbs.map(getHeightUnit).find(Boolean);
  const climbSample = findNonZeroSample(climbs);
  const placeSample = findUnplacedSample(guessed);
  const unreadColumns = listUnreadColumns(sheet, columns).filter(
    ({ index }) => answers.roles?.[index] === undefined,
  );
  const neededColumns = unreadColumns.filter((column) => mayBeNeeded(column, columns));
  const hasNumberedPlaces =
    sheet.headingCount !== null && columns.has('number') && (columns.size > 1 || !!placeSample);
  const hasUpdates = hasNumberedPlaces || updateRoles.some((role) => columns.has(role));
  const isReadable = !!distance || (hasUpdates && neededColumns.length === 0);

  const questions: Question[] = [];
  function ask(
    about: 'distanceUnit' | 'heightUnit' | 'placeSide',
    subject: string | undefined,
    values: string[],
  ) {
    questions.push({ about, subject, choices: toChoices(values), answer: answers[about] });
  }
  if (!isReadable && unreadColumns.length > 0)
    questions.push({ about: 'distanceColumn', choices: [], answer: undefined });
  if (distance && distanceUnits?.stated === null)
    ask('distanceUnit', findNonZeroSample([distance]), distanceUnits.choices);
  if (!statedHeightUnit && climbSample) ask('heightUnit', climbSample, ['m', 'ft']);
  if (isReadable && !evidentSide && placeSample) ask('placeSide', placeSample, ['start', 'end', 'neither']);
  if (distance && neededColumns.length > 0) {
    const subject = neededColumns.map(({ heading, samples }) => heading || samples[0]).join('”, “');
    questions.push({
      ...createConfirmation('columns', answers),
      about: 'unreadColumns',
      key: 'columns',
      subject,
    });
  } else if (isUnsure && isReadable) questions.push(createConfirmation('columns', answers));

  const rolesByColumn = new Map([...columns].map(([role, column]) => [column, role]));
  const reading: TableReading = {
    columns: sheet.columns.map((column) => ({ ...column, role: rolesByColumn.get(column) ?? null })),
    unreadColumns,
    distanceUnit: distance ? (answers.distanceUnit ?? distanceUnits?.stated ?? null) : null,
    heightUnit: answers.heightUnit ?? statedHeightUnit ?? null,
    questions,
    rejection: null,
    legs: [],
    skippedRows: [],
    isNumberedFromZero: false,
  };
  if (findOpenQuestion(questions)) return reading;
  if (!isReadable) return { ...reading, rejection: { cause: 'noLegs' } };

  const getRoleUnit = (role: Role) =>
    answers.heightUnit ?? getHeightUnit(columns.get(role)) ?? reading.heightUnit ?? 'm';
  try {
    return {
      ...reading,
      ...readLegs(sheet, createCellReader(columns, reading.distanceUnit ?? 'km', getRoleUnit), course),
    };
  } catch (error) {
    return { ...reading, rejection: getRejection(error) };
  }
}

/** Throws an `ImportError` if the rows hold no table. A table with an invalid row is returned with its rejection. */
export function readTable(rows: CellRow[], course: Course, answers: Answers): TableReading {
  const sheet = findSheet(rows);
  const grid = findGrid(sheet);
  if (!grid) {
    assertOneLegPerRow(sheet);
    return readSheet(sheet, course, answers);
  }

  const layout = answers.layout ?? grid.layout;
  const question: Question = {
    about: 'layout',
    choices: toChoices(['legs', 'runners', 'rounds']),
    answer: layout,
  };
  const reading = readSheet(
    layout === 'legs' ? sheet : unrollGrid(sheet, grid, layout ?? 'runners'),
    course,
    answers,
  );
  return layout
    ? { ...reading, questions: [question, ...reading.questions] }
    : { ...reading, columns: [], questions: [question], rejection: null, legs: [] };
}
