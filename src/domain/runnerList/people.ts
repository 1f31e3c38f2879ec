// Tells the people in a list from its titles, headings and remarks, and seats them under their van's heading.
import { limits } from '@shared/limits';
import { type CellRow, splitCells } from '@/lib/cells';
import { foldText, truncateText } from '@/lib/text';
import type { Van } from '../entities';
import { type Amount, type Clues, findClues, hasMeasures, isTimed, LEG_NUMBERS } from './clues';
import { DATE } from './days';
import { joinSpelledOutTimes } from './durations';
import { areKnownHeadings, createRowReader, findHeadingRows, type RowReader } from './headings';
import { isRemark, readFreeRow } from './rows';

const MAX_CELL_CHARS = limits.noteChars;
/** Only above the first runner. */
const TITLE = /^[^(]*\b(team|roster|runners|relay|line-?up|order|times|20\d\d)\b/i;
const SCIENTIFIC = /\b\d(?:\.\d+)?E[+-]\d\d\b/gi;
const DRIVERS_HEADING = /^[\s*_#•-]*drivers\b/i;
const SENTENCE = /[:!][\s*_]*$/;
const LABEL = /^(totals?|average|avg|subs|substitutes|reserves|van \d+)$/i;
const HEADINGS_IN_ONE_CELL = /^(?!.*\d:\d)(names?|runners?)\b(?! \d+ ).*\b(time|pace|distance)\b/i;
/** What a chat app puts before each message when several are copied: "[03/01/2027, 14:22] ". */
const CHAT_STAMP = /^\u200e?\[\d[\d\s/.,:apm-]{8,30}\] /gim;

/** Commas that part no cells: in a date, among leg numbers, and a line's only unspaced one if it lies between digits. */
const withoutInnerCommas = (text: string) =>
  text
    .replace(DATE, (date) => date.replace(',', ''))
    .replace(LEG_NUMBERS, (numbers) => numbers.replaceAll(',', '&'))
    .replace(/.+/g, (line) =>
      line.match(/,\S/g)?.length === 1 ? line.replace(/(\d),(\d+)(?![\d:])/, '$1.$2') : line,
    );

/** The van that a text opens with, as in "Van 2" or "Van 2: Ana". */
const findVanHeading = (text: string): Van | null =>
  /^[\s*_#•-]*van/i.test(text) ? findClues(text.slice(0, 16)).van : null;

/** Two vans side by side become one beneath the other. */
function stackVans(rows: CellRow[]): CellRow[] {
  const top = rows.findIndex(({ cells }) =>
    [1, 2].every((van) => cells.some((cell) => findVanHeading(cell) === van)),
  );
  const split = rows[top]?.cells.findLastIndex(findVanHeading);
  if (!split) return rows;
  const block = (from: number, to?: number) =>
    rows.slice(top).map(({ number, cells }) => ({ number, cells: cells.slice(from, to) }));
  return [...rows.slice(0, top), ...block(0, split), ...block(split)].filter(({ cells }) =>
    cells.some(Boolean),
  );
}

/** A column with no heading that holds nothing but ones and twos is the vans. */
function withVanColumn(rows: CellRow[]): CellRow[] {
  const listValues = (column: number) => [...new Set(rows.map(({ cells }) => cells[column]))].sort().join();
  const column = rows[0]?.cells.findIndex((_, at) => listValues(at) === '1,2');
  return rows.map(({ number, cells }) => ({
    number,
    cells: cells.map((cell, at) => (at === column ? `van ${cell}` : truncateText(cell, MAX_CELL_CHARS))),
  }));
}

export interface Person {
  row: number;
  line: string;
  clues: Clues;
  isTitle: boolean;
}

function isAside(clues: Clues, line: string, isFirst: boolean): boolean {
  if (LABEL.test(clues.name)) return true;
  if (isTimed(clues)) return false;
  const isAboutVan =
    !!findVanHeading(line) && (line.includes(`(${clues.name}`) || isRemark(clues.name, line));
  return isAboutVan || SENTENCE.test(line) || (isFirst && TITLE.test(line));
}

/** `titles` are known not to be anyone's name. */
export function listPeople(text: string, titles: readonly string[]): Person[] {
  const plainText = withoutInnerCommas(
    joinSpelledOutTimes(text.replace(CHAT_STAMP, '').replace(SCIENTIFIC, (number) => `${Number(number)}`)),
  );
  const rows = stackVans(withVanColumn(splitCells(plainText)));
  const headingRows = findHeadingRows(rows);
  const firstHeadingIndex = rows.findIndex((row) => headingRows.includes(row));
  const people: Person[] = [];
  let reader: RowReader | null = null;
  let van: Van | null = null;
  let isFirst = true;
  /** The number of the row that would continue a list headed "Drivers:". */
  let nextDriverRow = 0;
  /** From a title such as "10k times". */
  let distances: Amount[] = [];

  for (const [index, cellRow] of rows.entries()) {
    const { number: row, cells } = cellRow;
    const filled = cells.filter(Boolean);
    const line = filled.join(' ').slice(0, MAX_CELL_CHARS);
    if (headingRows.includes(cellRow) || HEADINGS_IN_ONE_CELL.test(line)) {
      reader = filled.length > 1 ? createRowReader(cells) : null;
      distances = reader ? distances : findClues(line).distances;
      // Headings in an unknown language are a guess, so the preview lists them as left out.
      if (reader && !areKnownHeadings(cells))
        people.push({ row, line, clues: findClues(line), isTitle: true });
      continue;
    }
    const opensVan = findVanHeading(line);
    van = opensVan ?? van;
    const opensDrivers = DRIVERS_HEADING.test(line);
    const areDrivers = opensDrivers || (row === nextDriverRow && !opensVan && !SENTENCE.test(line));
    const listsNames = opensDrivers && findClues(line).name !== '';
    nextDriverRow = areDrivers && !listsNames ? row + 1 : 0;
    const content = opensVan || opensDrivers || filled.length > rows.length ? 'names' : 'unknown';
    for (const clues of reader && filled.length > 1 ? [reader(cells)] : readFreeRow(cells, content)) {
      if ((opensVan || opensDrivers) && !hasMeasures(clues) && !clues.name) continue;
      const isTitle: boolean =
        isAside(clues, line, isFirst) ||
        (isFirst && index < firstHeadingIndex && !isTimed(clues)) ||
        titles.map(foldText).includes(foldText(line));
      isFirst &&= isTitle;
      if (isFirst && /\b(times?|paces?|results|p[br]s?)\b/i.test(line)) ({ distances } = clues);
      if (isTimed(clues) && clues.distances.length === 0) clues.distances = distances;
      const isDriver = clues.isDriver || (areDrivers && !isTimed(clues));
      // A list of drivers that follows van 2's runners is not van 2's.
      people.push({
        row,
        line,
        clues: { ...clues, van: clues.van ?? (areDrivers ? null : van), isDriver },
        isTitle,
      });
    }
  }
  // Whole numbers alone are more likely to be legs or ages than paces.
  if (!people.some(({ clues }) => !isTimed(clues) && clues.bareDecimal?.decimals))
    for (const { clues } of people) clues.bareDecimal = null;
  return people;
}
