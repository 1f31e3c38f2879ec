// Splits pasted or saved text into rows of cells, including text that has no separators.
import { limits } from '@shared/limits';
import { type CellRow, FILLED_LINE, splitCells } from '@/lib/cells';
import { assertSize, fileLimitsMB } from '../fileBytes';
import { rejectInput } from '../rejection';
import { isMostly } from '../series';
import { isGarbled } from './encodings';
import { hasQuantity, isBlank, parseLegNumber, parseQuantity, splitLabel } from './quantities';
import { joinStackedCells } from './stackedCells';
import { findUnit, getMeaning, hasWord } from './words';

export const SAMPLE_ROWS = 60;
export const MAX_COLUMNS = 100;
/** Leaves room for totals, repeated headings and notes of several lines. */
export const MAX_LINES = 20 * limits.legs;
/** Lower, because each word of such a line is examined. */
const MAX_SPACED_LINES = 2 * limits.legs;

/** An archive, a PDF, markup or binary data. */
const NOT_TEXT = /^(?:PK\x03|%PDF|\s*<[?!a-z])|\0[^\0\n]{1,3}\0/i;
/** "Leg 1 (5.2 miles, +722'/-538', Tough)". */
const BRACKETED =
  /^(\D{0,16}\d{1,3})[.:)]?((?:(?!\d\.\d|\d ?(?:km?|mi|miles?)\b)[^(\t;|,]){0,200})\(([^()]*)\)([^\d\t]*)$/;
/** The second line of a cell such as "6.4\nL1", which a browser copies without quotation marks. */
const WRAPPED_LABEL = /\r?\n(\(?(?:l|leg ?)\d{1,3}\)?)(?=\t|\r?\n|$)/gi;
const PAGE_FOOTER = /^ *page \d+(?: (?:of|\/) \d+)? *$/gim;
/** Between digits, it groups thousands. */
const NO_BREAK_SPACE = /(?<!\d)\u00a0|\u00a0(?!\d)/g;
/** A list's bullet, or the asterisks of bold text. */
const LIST_MARKUP = /^ *[-–•*] +(?=[a-z*])|\*\*/gi;
/** The "Leg 1:" or "1." before a sentence. */
const SENTENCE_LABEL = /^(\D{0,16}\d{1,3}) ?[.:)]? +[^\s,;|]/;
/** An aside or a fraction, which belongs to the quantity before it. */
const CONTINUATION = /^\(|^(?:[13]\/[24]|[¼½¾])$/;
const DISTANCE = /\d ?(?:km?|mi|miles?|kilomet[a-z]*)\b/i;
/** Two values in brackets after a distance, as in "5.2 mi (+120 ft, -80 ft)". One alone is an aside. */
const BRACKETED_PAIR = /(?<=(?:km|mi|miles) )\(([^()]{0,30}\d[^()\d]{2,20}\d[^()]{0,30})\)/i;
/** A comma between digits is part of a number. */
const CLAUSE_BREAK = /[;|]|,(?!\d)|(?<!\d),/g;
const QUOTED_CELL = /"[^"]*"/g;
const SPACED_ARROW = /([↑↓▲▼]) /g;

export const isPlainText = (text: string): boolean => !NOT_TEXT.test(text);

export const trimPunctuation = (cell: string): string =>
  cell.replace(/^(?:[ ,;|/·•]|[-–—.](?!\S)){1,8}|(?:[ ,;|/·•]|(?<!\S)[-–—]){1,8}$/g, '');

const hasSeveralNumbers = (line: string): boolean => /\d\D+\d/.test(line);

/** Text copied from a PDF or typed in a message has only spaces between its cells. */
function isSpaced(line: string): boolean {
  const words = line.trim().split(/ +/, MAX_COLUMNS);
  const rest = words.filter((word) => !parseQuantity(word.replace(/[:)]$/, '')));
  return (
    words.length - rest.length >= 2 &&
    !rest.some((word) => /[\t;|]|,.|\d,|^,/.test(word) || (word.endsWith(',') && findUnit(word)))
  );
}

/** Lines such as "Leg 1: 5.2 mi, gain 120 ft", whose commas separate cells only if a line of headings has as many. */
function areSentences(lines: readonly string[]): boolean {
  const splitClauses = (line = '') => line.replace(QUOTED_CELL, '').split(CLAUSE_BREAK, MAX_COLUMNS);
  const isSentence = (line: string) =>
    !line.includes('\t') &&
    DISTANCE.test(line) &&
    splitClauses(line).filter(splitLabel).length < 2 &&
    parseLegNumber(SENTENCE_LABEL.exec(line.replace(LIST_MARKUP, ''))?.[1] ?? '') !== null;
  if (!isMostly(lines.filter(hasSeveralNumbers), isSentence)) return false;
  const firstIndex = lines.findIndex(isSentence);
  const minWidth = Math.max(2, splitClauses(lines[firstIndex]).length);
  const areHeadings = (cells: readonly string[], index: number) =>
    cells.length >= minWidth &&
    (index === firstIndex - 1 || cells.some((cell) => getMeaning(cell) === 'distance'));
  return !lines.slice(0, firstIndex).map(splitClauses).some(areHeadings);
}

const isRowLabel = (text: string): boolean => /^van \d/i.test(text) || parseLegNumber(text) !== null;

/** Each quantity, with its unit, is a cell, and so is each run of words. In a heading, each word is. */
function insertTabs(line: string): string {
  const words = line
    .replace(LIST_MARKUP, '')
    .replace(BRACKETED_PAIR, '$1')
    .replace(SPACED_ARROW, '$1')
    .replace(CLAUSE_BREAK, '$& ')
    .replace(' :', ':')
    .trim()
    .split(/ +/, MAX_COLUMNS);
  const isQuantity = (word = '') => /^[↑↓▲▼+−–-]?[\d.,]*\d/.test(word);
  const isUnit = (index: number, word = trimPunctuation(words[index] ?? '')) =>
    isQuantity(words[index - 1]) && (!!parseQuantity(`1 ${word}`)?.unit || hasWord(word, 'minutes'));
  const isHeading = !words.some(isQuantity);
  const cells = words.reduce((text, word, index) => {
    const isLabelled = index === 1 && !isQuantity(text) && isRowLabel(`${text} ${word}`);
    const joins = isLabelled || CONTINUATION.test(word) || (!isQuantity(word) && isUnit(index));
    const breaks = isHeading || isQuantity(word) || isQuantity(words[index - 1]) || isUnit(index - 1);
    return text + (breaks && !joins ? '\t' : ' ') + word;
  });
  return cells
    .split('\t')
    .map((cell) => (isBlank(cell) ? cell : trimPunctuation(cell)))
    .join('\t');
}

/** "8,4" over "6,1" is one column with decimal commas. "1,8" over "2,6" is legs and their distances. */
function isLoneColumn(lines: readonly string[]): boolean {
  const numericLines = lines.filter((line) => line.includes(','));
  const counts = numericLines.every(
    (line, index) => parseInt(line) === parseInt(numericLines[0] ?? '') + index,
  );
  const isWhole = (line: string) => /^\d+$/.test(line.trim());
  return (
    numericLines.every((line) => /^\s*\d+,\d+ ?[a-z]*\s*$/i.test(line)) && (!counts || lines.some(isWhole))
  );
}

function splitBracketed(line: string): string {
  const [, label, before = '', inside = '', after = ''] = BRACKETED.exec(line) ?? [];
  if (!label) return line;
  const [title, remark] = [before, after].map((text) => text.replace(/^[\s:–—-]+/, ''));
  return [label, title, ...inside.split(/[,;] /), remark].join('\t');
}

function splitSpaced(lines: readonly string[], isAligned: boolean): CellRow[] {
  if (lines.filter(hasSeveralNumbers).length > MAX_SPACED_LINES) rejectInput('tooManyLegs');
  const rows = splitCells(
    lines.map((line) => (isAligned ? line.trim().replace(/ {2,}/g, '\t') : insertTabs(line))).join('\n'),
  );
  // Headings that split into another number of cells than the legs do would name the wrong columns.
  const widths = new Set(
    rows
      .slice(0, SAMPLE_ROWS)
      .filter(hasQuantity)
      .slice(1)
      .map(({ cells }) => cells.length),
  );
  const getLegNumber = ({ cells }: CellRow) => parseLegNumber(cells[0] ?? '');
  const listedNumbers = new Set(rows.filter(hasQuantity).map(getLegNumber));
  // "Leg 3: TBD" is kept, to be rejected. With another row for leg 3, it would be a remark.
  const isUnlistedLeg = (row: CellRow) => getLegNumber(row) !== null && !listedNumbers.has(getLegNumber(row));
  return rows.filter((row) => widths.has(row.cells.length) || hasQuantity(row) || isUnlistedLeg(row));
}

/** A row's last cell leaves its label alone on a line, which never happens where labels start the rows. */
function unwrapLabels(text: string): string {
  const loneLabels = [...text.matchAll(WRAPPED_LABEL)].filter(
    ({ 0: label, index }) => text[index + label.length] !== '\t',
  );
  return loneLabels.length > 1 && text.includes('\t') ? text.replace(WRAPPED_LABEL, ' $1') : text;
}

export function splitText(input: string): CellRow[] {
  assertSize(input.length, fileLimitsMB.table);
  if (!isPlainText(input)) rejectInput('unknownFormat');
  if (isGarbled(input)) rejectInput('garbled');
  if (input.split(FILLED_LINE, MAX_LINES).length === MAX_LINES) rejectInput('tooManyLegs');
  const text = joinStackedCells(unwrapLabels(input).replace(NO_BREAK_SPACE, ' ').replace(PAGE_FOOTER, ''));
  const firstLines = text.split(/[\r\n]+/, SAMPLE_ROWS);
  if (text.includes(',') && isLoneColumn(firstLines)) return splitCells(text, '\t');
  const sample = firstLines.filter((line) => /\d/.test(line));
  const splitLines = () => text.split(/\r\n?|\n/);
  if (isMostly(sample, (line) => /\d/.test(BRACKETED.exec(line)?.[3] ?? '')))
    return splitCells(splitLines().map(splitBracketed).join('\n'), '\t');
  if (!isMostly(sample, isSpaced))
    return areSentences(firstLines) ? splitSpaced(splitLines(), false) : splitCells(text);
  return splitSpaced(
    splitLines(),
    isMostly(sample, (line) => /\S {2,}\S/.test(line)),
  );
}
