import type { CellRow } from '@/lib/cells';

/** What a column can hold. A cell of `hills`, `places` or a `Point` holds a pair: gain and loss, from and to, lat and lon. */
export const roles = [
  'number',
  'legName',
  'distance',
  'runningTotal',
  'gain',
  'loss',
  'hills',
  'net',
  'places',
  'startName',
  'startPoint',
  'startLat',
  'startLon',
  'endName',
  'endPoint',
  'endLat',
  'endLon',
  'drive',
  'closesAt',
  'note',
] as const;

export type Role = (typeof roles)[number];
export type Side = 'start' | 'end';
export type PlacePart = 'Name' | 'Point' | 'Lat' | 'Lon';
/** A role, or part of a place that has yet to be put at one end of its leg. */
export type Meaning = Role | PlacePart;

/** In a grid, each cell is a leg, and each row is one runner's legs or one round's. */
export type GridLayout = 'runners' | 'rounds';

export type DistanceUnit = 'km' | 'mi' | 'm';
export type HeightUnit = 'm' | 'ft';
export type Unit = DistanceUnit | HeightUnit;

export interface SheetColumn {
  index: number;
  /** Empty in a table with no headings. */
  heading: string;
  /** A heading that spans this column and its neighbours. */
  group: string;
  /** The non-blank cells of the first rows that look like legs, in leg order. */
  samples: string[];
  /** The number in each of those rows, or NaN, so that columns can be compared row by row. */
  values: number[];
}

export interface Sheet {
  columns: SheetColumn[];
  /** Everything below the headings. */
  rows: CellRow[];
  /** Null with no headings. */
  headingCount: number | null;
}
