// A PDF viewer or a phone's browser may copy a table with each cell on a line of its own.
import { isMostly } from '../series';
import { parseLegNumber, parseValues } from './quantities';

const MAX_ROW_WIDTH = 16;
const LONE_NUMBER = /^\D{0,16}\d{1,3}[.:)]?$/;
/** In "Distance: 5.2 mi". */
const LABEL_END = /: (?=[+-]?\d)/;

const isLegNumber = (line: string | undefined, number: number) =>
  !!line && LONE_NUMBER.test(line) && parseLegNumber(line) === number;

/** A distance among other values, as in "2 4.1 35 210" or "Leg 2: 4 mi". */
const isWholeRow = (line: string): boolean =>
  /\d(?:[.,]\d| ?km| ?mi)/i.test(line) && parseValues([line.replace(/^\D*: /, '')]).length === 0;

/** Rewrites `text` as tab-separated rows if leg numbers count up through it at a fixed interval. */
export function joinStackedCells(text: string): string {
  const lines = text.match(/\S.*/g)?.map((line) => line.trim()) ?? [];
  const firstIndex = lines.findIndex((line) => isLegNumber(line, 1));
  if (firstIndex < 0 || text.includes('\t')) return text;
  const [above, cells] = [lines.slice(0, firstIndex), lines.slice(firstIndex)];
  for (let width = 2; width <= MAX_ROW_WIDTH; width++) {
    const rows: string[][] = [];
    for (let index = 0; isLegNumber(cells[index], rows.length + 1); index += width)
      rows.push(cells.slice(index, index + width).flatMap((cell) => cell.split(LABEL_END)));
    if (rows.length < 2 || rows.length * width * 2 <= cells.length) continue;
    // Section titles and page numbers also count up at a fixed interval.
    if (isMostly(cells, isWholeRow)) return text;
    const headings = above.length >= width ? above.splice(-width) : [];
    const table = [headings, ...rows].map((row) => row.join('\t'));
    return [...above, ...table, ...cells.slice(rows.length * width)].join('\n').trim();
  }
  return text;
}
