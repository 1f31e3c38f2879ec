import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Without it, Excel reads UTF-8 as the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa's own pattern misses a formula that runs over several lines. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

/** A spreadsheet set to another separator must not split a cell, and so uncover a formula inside it. */
const hasSeparator = (cell: unknown) => /[;\t|]/.test(String(cell));

/** Text that a spreadsheet would run as a formula stays text. Pass figures as numbers, so that they stay figures. */
export const writeCsv = (rows: CsvCell[][]): string =>
  `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA, quotes: hasSeparator })}\r\n`;
