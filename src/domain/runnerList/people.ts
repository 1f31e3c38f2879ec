// Tells the people in a list from its titles, headings and remarks, and seats them under their van's heading.
import { type CellRow, splitCells } from '@/lib/cells';
import { foldText } from '@/lib/text';
import type { Van } from '../entities';
import { type Amount, type Clues, findClues, hasFigures, LEG_NUMBERS } from './clues';
import { DATE } from './days';
import { areHeadings, readerUnder, type RowReader } from './headings';
import { isRemark, readFreeRow } from './rows';

const MAX_CELL_CHARS = 300;
/** Only above the first runner. */
const TITLE = /^[^(]*\b(team|roster|runners|relay|line-?up|order|times|20\d\d)\b/i;
const SENTENCE = /[:!][\s*_]*$/;
const LABEL = /^(totals?|average|avg|subs|substitutes|reserves|drivers|van \d+)$/i;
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
const vanHeading = (text: string): Van | null =>
  /^[\s*_#•-]*van/i.test(text) ? findClues(text.slice(0, 16)).van : null;

/** Two vans side by side become one beneath the other. */
function stacked(rows: CellRow[]): CellRow[] {
  const top = rows.findIndex(({ cells }) =>
    [1, 2].every((van) => cells.some((cell) => vanHeading(cell) === van)),
  );
  const split = rows[top]?.cells.findLastIndex(vanHeading);
  if (!split) return rows;
  const block = (from: number, to?: number) =>
    rows.slice(top).map(({ number, cells }) => ({ number, cells: cells.slice(from, to) }));
  return [...rows.slice(0, top), ...block(0, split), ...block(split)].filter(({ cells }) =>
    cells.some(Boolean),
  );
}

/** A column with no heading that holds nothing but ones and twos is the vans. */
function withVanColumn(rows: CellRow[]): CellRow[] {
  const valuesIn = (column: number) => [...new Set(rows.map(({ cells }) => cells[column]))].sort().join();
  const column = rows[0]?.cells.findIndex((_, at) => valuesIn(at) === '1,2');
  return rows.map(({ number, cells }) => ({
    number,
    cells: cells.map((cell, at) => (at === column ? `van ${cell}` : cell.slice(0, MAX_CELL_CHARS))),
  }));
}

interface Person {
  row: number;
  clues: Clues;
  isTitle: boolean;
}

const isTimed = ({ timesSec, paces }: Clues) => timesSec.length + paces.length > 0;

function isAside(clues: Clues, line: string, isFirst: boolean): boolean {
  if (LABEL.test(clues.name)) return true;
  if (isTimed(clues)) return false;
  const isAboutVan = !!vanHeading(line) && (line.includes(`(${clues.name}`) || isRemark(clues.name, line));
  return isAboutVan || SENTENCE.test(line) || (isFirst && TITLE.test(line));
}

/** `titles` are known not to be anyone's name. */
export function peopleIn(text: string, titles: readonly string[]): Person[] {
  const rows = stacked(withVanColumn(splitCells(withoutInnerCommas(text.replace(CHAT_STAMP, '')))));
  const headingsAt = rows.findIndex(({ cells }) => areHeadings(cells));
  const people: Person[] = [];
  let reader: RowReader | null = null;
  let van: Van | null = null;
  let isFirst = true;
  /** From a title such as "10k times". */
  let distances: Amount[] = [];

  for (const [index, { number: row, cells }] of rows.entries()) {
    const filled = cells.filter(Boolean);
    const line = filled.join(' ').slice(0, MAX_CELL_CHARS);
    if (areHeadings(cells) || HEADINGS_IN_ONE_CELL.test(line)) {
      reader = filled.length > 1 ? readerUnder(cells) : null;
      distances = reader ? distances : findClues(line).distances;
      continue;
    }
    const opensVan = vanHeading(line);
    van = opensVan ?? van;
    const mayBeList = !!opensVan || filled.length > rows.length;
    for (const clues of reader && filled.length > 1 ? [reader(cells)] : readFreeRow(cells, mayBeList)) {
      if (opensVan && !hasFigures(clues) && !clues.name) continue;
      const isTitle: boolean =
        isAside(clues, line, isFirst) ||
        (isFirst && index < headingsAt && !isTimed(clues)) ||
        titles.map(foldText).includes(foldText(line));
      isFirst &&= isTitle;
      if (isFirst && /\b(times?|paces?|results|p[br]s?)\b/i.test(line)) ({ distances } = clues);
      if (isTimed(clues) && clues.distances.length === 0) clues.distances = distances;
      people.push({ row, clues: { ...clues, van: clues.van ?? van }, isTitle });
    }
  }
  return people;
}
