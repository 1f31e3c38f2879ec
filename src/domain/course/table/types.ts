import type { CellRow } from '@/lib/cells';
import type { FileRefusal } from '../fileBytes';
import type { ImportedLeg } from '../importLegs';

/** What a column can hold. `point` is a latitude and a longitude in one cell, and `hills` a gain and a loss. */
export const roles = [
  'number',
  'distance',
  'runningTotal',
  'gain',
  'loss',
  'hills',
  'net',
  'startName',
  'startPoint',
  'startLat',
  'startLon',
  'endName',
  'endPoint',
  'endLat',
  'endLon',
  'drive',
  'note',
] as const;

export type Role = (typeof roles)[number];
export type Side = 'start' | 'end';
export type PlacePart = 'Name' | 'Point' | 'Lat' | 'Lon';
/** A role, or part of a place that has yet to be put at one end of its leg. */
export type Meaning = Role | PlacePart;

export type DistanceUnit = 'km' | 'mi' | 'm';
export type HeightUnit = 'm' | 'ft';
export type Unit = DistanceUnit | HeightUnit;

export interface SheetColumn {
  index: number;
  /** Empty in a table with no headings. */
  heading: string;
  /** A heading that spans this column and its neighbours. */
  group: string;
  /** The first cells that hold anything, in rows that look like legs. */
  samples: string[];
}

export interface Sheet {
  columns: SheetColumn[];
  /** Everything below the headings. */
  rows: CellRow[];
  /** Null with no headings. */
  headingCount: number | null;
}

/** What the user has chosen in the preview. */
export interface Answers {
  /** By column index; null leaves the column out. */
  roles?: Readonly<Record<number, Role | null>>;
  areColumnsChecked?: boolean;
  distanceUnit?: DistanceUnit;
  heightUnit?: HeightUnit;
  /** Which end of its leg a place is at, where the table does not say. */
  placeSide?: Side | 'neither';
}

export type Question =
  | { about: 'encoding' | 'distanceColumn' | 'columns' }
  | { about: 'distanceUnit'; sample: string; choices: DistanceUnit[] }
  | { about: 'heightUnit' | 'placeSide'; sample: string };

type RowCause =
  | 'noDistance'
  | 'notDistance'
  | 'tooShort'
  | 'tooLong'
  | 'totalFalls'
  | 'totalEndsEarly'
  | 'notClimb'
  | 'negativeGain'
  | 'tooHigh'
  | 'unclearMark'
  | 'notPoint'
  | 'notDrive'
  | 'longText'
  | 'extraCells'
  | 'noNumber'
  | 'repeatedNumber'
  | 'missingNumber';

export type TableRefusal =
  | FileRefusal
  | { cause: 'notTable' | 'noLegs' | 'tooManyLegs' | 'garbled' }
  | { cause: RowCause; row: number; value: string };

/** Thrown inside the reader, which gives the refusal back as a value. */
export class Refused extends Error {
  constructor(readonly refusal: TableRefusal) {
    super(refusal.cause);
  }
}

export function refuseRow(cause: RowCause, row: CellRow, value: string | number = ''): never {
  throw new Refused({ cause, row: row.number, value: String(value) });
}

export interface TableReading {
  columns: (SheetColumn & { role: Role | null })[];
  /** As stated or answered. */
  distanceUnit: DistanceUnit | null;
  heightUnit: HeightUnit | null;
  /** Every question that the table raises, answered or not, so that an answer can be changed. */
  questions: Question[];
  /** The first that has no answer. */
  openQuestion: Question | null;
  refusal: TableRefusal | null;
  /** Empty while a question is open or there is a refusal. */
  legs: ImportedLeg[];
  /** Rows below the headings that hold something other than a leg, such as a total. */
  skippedRows: number[];
}
