// Pasted or saved text, as the rows and cells that a spreadsheet would show.
import Papa from 'papaparse';

export interface CellRow {
  /** From 1, counting empty rows, so that a message can name the row that the user sees. */
  number: number;
  cells: string[];
}

/** Commas also turn up in decimals and addresses, so one of a rarer separator outweighs several of them. */
const separatorWeights = { '\t': 8, ';': 3, '|': 3, ',': 1 };
const SAMPLE_CHARS = 20_000;

const UNSEEN = /[\0-\x08\x0e-\x1f\u200b\u200e\u200f\u2060\ufeff\ud800-\udfff]/gu;
/** Rules drawn with dashes or equals signs, and code fences, hold nothing. */
const CONTENT = /[^\s:=+_|`-]/;
/** From a line's first character that is neither a separator nor a quotation mark. */
export const FILLED_LINE = /[^\s,;|"].*/;
/** The apostrophe that keeps a spreadsheet from reading text as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@])/;

const FULLWIDTH_NUMBER = /[０-９][０-９．，：]*/g;

function separatorOf(text: string): string {
  const sample = text.slice(0, SAMPLE_CHARS).replace(/"[^"]*"/g, '');
  const scored = Object.entries(separatorWeights).map(([separator, weight]) => ({
    separator,
    score: (sample.split(separator).length - 1) * weight,
  }));
  return scored.reduce((best, next) => (next.score > best.score ? next : best)).separator;
}

/** Goes row by row, since a spreadsheet may save a million empty ones. */
function split(text: string, delimiter: string, firstNumber = 1): CellRow[] {
  const rows: CellRow[] = [];
  let number = firstNumber;
  let hasStrayQuote = false;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      hasStrayQuote ||= errors.length > 0;
      if (cells.some((cell) => CONTENT.test(cell))) rows.push({ number, cells });
      number++;
    },
  });
  if (!hasStrayQuote) return rows;
  // A stray quotation mark would swallow the rows after it. It is only a character of its own line.
  const lines = text.split('\n');
  if (lines.length === 1) return [{ number: firstNumber, cells: text.split(delimiter) }];
  return lines.flatMap((line, index) => (FILLED_LINE.test(line) ? split(line, delimiter, index + 1) : []));
}

export const cleanCell = (cell: string): string =>
  cell
    .replace(UNSEEN, '')
    .replace(FULLWIDTH_NUMBER, (digits) => digits.normalize('NFKC'))
    .trim()
    .replace(FORMULA_GUARD, '');

/** Cells are trimmed and empty rows are left out. Text with no separator gives one cell a row. */
export function splitCells(text: string, knownSeparator?: string): CellRow[] {
  const lines = text.replace(UNSEEN, '').replace(/\r\n?/g, '\n');
  const separator = knownSeparator ?? separatorOf(lines);
  // People who type a table put a space after the separator, also before a quoted cell.
  const spacedQuote = new RegExp(`[${separator}] +"(?=[^"\\n${separator}])`, 'g');
  return split(lines.replace(spacedQuote, `${separator}"`), separator).map(({ number, cells }) => ({
    number,
    cells: cells.map(cleanCell),
  }));
}
