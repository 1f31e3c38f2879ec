// The one entry point of an import: from its source and the user's answers to legs, questions or a rejection.
import type { CellRow } from '@/lib/cells';
import { type Course, type ImportedLeg, mergeLegs } from './importLegs';
import { type MapReading, readMaps } from './map/readMaps';
import type { Answers, Question } from './questions';
import { getRejection, type Rejection } from './rejection';
import type { CourseSource, TableSource } from './source';
import { decodeTable, isGarbled, listSpellings } from './table/encodings';
import { readTable, type TableReading } from './table/readTable';
import { splitText } from './table/textRows';

export interface CourseReading {
  /** `legs` may be imported only when none of these is open. */
  questions: Question[];
  rejection: Rejection | null;
  legs: ImportedLeg[];
  table: TableReading | null;
  map: MapReading | null;
}

export const emptyReading: CourseReading = {
  questions: [],
  rejection: null,
  legs: [],
  table: null,
  map: null,
};

/** `rows` is null until the encoding question, if there is one, is answered. */
function readRows(
  source: TableSource,
  { encoding }: Answers,
): { rows: CellRow[] | null; questions: Question[] } {
  if ('rows' in source) return { rows: source.rows, questions: [] };
  if ('text' in source) return { rows: splitText(source.text), questions: [] };
  const text = decodeTable(source.bytes);
  if (!isGarbled(text)) return { rows: splitText(text), questions: [] };
  return {
    rows: encoding ? splitText(decodeTable(source.bytes, encoding)) : null,
    questions: [{ about: 'encoding', choices: listSpellings(source.bytes), answer: encoding }],
  };
}

function readTableSource(source: TableSource, course: Course, answers: Answers): CourseReading {
  try {
    const { rows, questions } = readRows(source, answers);
    if (!rows) return { ...emptyReading, questions };
    const table = readTable(rows, course, answers);
    const { legs, rejection } = table;
    return { questions: [...questions, ...table.questions], rejection, legs, table, map: null };
  } catch (error) {
    return { ...emptyReading, rejection: getRejection(error) };
  }
}

function readTables(allSources: readonly TableSource[], course: Course, answers: Answers): CourseReading {
  const sources = allSources.filter((source) => !('rows' in source) || source.rows.length > 0);
  const [first] = sources;
  if (!first) return { ...emptyReading, rejection: { cause: 'noLegs' } };
  if (sources.length === 1) return readTableSource(first, course, answers);

  /** A sheet with an invalid row still counts, so that it is never passed over for another sheet unasked. */
  function mayHoldLegs(source: TableSource): boolean {
    const { rejection } = readTableSource(source, course, {});
    return !rejection || 'row' in rejection;
  }
  const candidates = sources.filter(answers.sheet ? ({ name }) => name === answers.sheet : mayHoldLegs);
  const chosen = candidates.length === 1 ? candidates[0] : undefined;
  const reading = chosen ? readTableSource(chosen, course, answers) : emptyReading;
  const choices = sources.map(({ name }) => ({ value: name, label: name }));
  return { ...reading, questions: [{ about: 'sheet', choices, answer: chosen?.name }, ...reading.questions] };
}

/** The course's leg distances as they will be once `tableLegs` are imported. */
function listDistancesKm(course: Course, tableLegs: readonly ImportedLeg[]): (number | null)[] {
  if (tableLegs[0]?.number === 1 && tableLegs[0].distanceKm)
    return tableLegs.map((leg) => leg.distanceKm ?? null);
  return course.legs.map(
    ({ number, distanceKm }) => tableLegs.find((leg) => leg.number === number)?.distanceKm ?? distanceKm,
  );
}

/** With both a table and maps, the table's values stand and the maps supply the rest. */
export function readCourse({ tables, maps }: CourseSource, course: Course, answers: Answers): CourseReading {
  const reading = tables.length > 0 ? readTables(tables, course, answers) : emptyReading;
  // Among maps, a text file with no legs is a read-me.
  const isTableIgnored = tables.length === 0 || reading.rejection?.cause === 'noLegs';
  if (maps.length === 0 || (!isTableIgnored && reading.legs.length === 0)) return reading;
  const map = readMaps(maps, listDistancesKm(course, reading.legs), answers);
  return {
    questions: [...reading.questions, ...map.questions],
    rejection: map.rejection,
    legs: map.rejection ? [] : mergeLegs(map.legs, reading.legs),
    table: isTableIgnored ? null : reading.table,
    map,
  };
}
