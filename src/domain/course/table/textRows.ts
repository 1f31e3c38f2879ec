// Splits pasted or saved text into rows of cells, including text that has no separators.
import { limits } from '@shared/limits';
import { type CellRow, FILLED_LINE, splitCells } from '@/lib/cells';
import { assertSize, fileLimitsMB } from '../fileBytes';
import { rejectInput } from '../rejection';
import { isMostly } from '../series';
import { isGarbled } from './encodings';
import { hasQuantity, parseLegNumber, parseQuantity } from './quantities';
import { findUnit, hasWord } from './words';

export const SAMPLE_ROWS = 60;
export const MAX_COLUMNS = 100;
/** Leaves room for totals, repeated headings and notes of several lines. */
export const MAX_LINES = 20 * limits.legs;

/** An archive, a PDF, markup or binary data. */
const NOT_TEXT = /^(?:PK\x03|%PDF|\s*<[?!a-z])|\0[^\0\n]{1,3}\0/i;
/** "Leg 1 (5.2 miles, +722'/-538', Tough)". */
const BRACKETED =
  /^(\D{0,16}\d{1,3})[.:)]?((?:(?!\d\.\d|\d ?(?:km?|mi|miles?)\b)[^(\t;|,]){0,200})\(([^()]*)\)([^\d\t]*)$/;
/** The second line of a cell such as "6.4\nL1", which a browser copies without quotation marks. */
const WRAPPED_LABEL = /\r?\n(\(?(?:l|leg ?)\d{1,3}\)?)(?=\t|\r?\n|$)/gi;
const PAGE_FOOTER = /^ *page \d+(?: (?:of|\/) \d+)? *$/gim;
const HEIGHT = String.raw`[+-]?(?<![\d.,])(\d[\d.,]{0,8} ?(?:(?:ft|feet|m)\b|['’′]))`;
const DIRECTION = String.raw`\b(?:elev(?:ation)? )?(?:gain|up|climb|ascent|loss|down|descent)\b`;
const LABEL_BEFORE_HEIGHT = new RegExp(`${DIRECTION}:? ${HEIGHT}`, 'gi');
const LABEL_AFTER_HEIGHT = new RegExp(`${HEIGHT} (?:of )?${DIRECTION}`, 'gi');

export const isPlainText = (text: string): boolean => !NOT_TEXT.test(text);

/** Text copied from a PDF or typed in a message has only spaces between its cells. */
function isSpaced(line: string): boolean {
  const words = line.trim().split(/ +/, MAX_COLUMNS);
  const rest = words.filter((word) => !parseQuantity(word.replace(/[:)]$/, '')));
  return (
    words.length - rest.length >= 2 &&
    !rest.some((word) => /[\t;|]|,.|\d,|^,/.test(word) || (word.endsWith(',') && findUnit(word)))
  );
}

/** Each quantity, with its unit, is a cell, and so is each run of words. In a heading, each word is. */
function insertTabs(line: string): string {
  const shortLine = line.trim().split(/ +/, MAX_COLUMNS).join(' ');
  const words = signHeights(shortLine)
    .replace(/\b(ft|feet|m), /g, '$1 ')
    .split(' ');
  const isQuantity = (word = '') => /^[+−–-]?[\d.,]*\d/.test(word);
  const isUnit = (index: number) =>
    isQuantity(words[index - 1]) &&
    (!!parseQuantity(`1 ${words[index]}`)?.unit || hasWord(words[index] ?? '', 'minutes'));
  const isHeading = !words.some(isQuantity);
  const cells = words.reduce((text, word, index) => {
    const isLabelled = index === 1 && !isQuantity(text) && parseLegNumber(`${text} ${word}`) !== null;
    const joins = isLabelled || word.startsWith('(') || (!isQuantity(word) && isUnit(index));
    const breaks = isHeading || isQuantity(word) || isQuantity(words[index - 1]) || isUnit(index - 1);
    return text + (breaks && !joins ? '\t' : ' ') + word;
  });
  return cells.replace(/\t[-–—] | [-–—]\t/g, '\t');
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

/** Rewrites "538 ft down" and "loss: 538 ft" as "-538 ft", since running text has no headings to tell gain from loss. */
function signHeights(line: string): string {
  const countMatches = (pattern: RegExp) => line.match(pattern)?.length ?? 0;
  const isLabelAfter = countMatches(LABEL_AFTER_HEIGHT) > countMatches(LABEL_BEFORE_HEIGHT);
  return line.replace(
    isLabelAfter ? LABEL_AFTER_HEIGHT : LABEL_BEFORE_HEIGHT,
    (phrase, height) => `${hasWord(phrase, 'loss') ? '-' : '+'}${height}`,
  );
}

function splitBracketed(line: string): string {
  const [, label, before = '', inside = '', after = ''] = BRACKETED.exec(line) ?? [];
  if (!label) return line;
  const [title, remark] = [before, after].map((text) => text.replace(/^[\s:–—-]+/, ''));
  return [label, title, ...signHeights(inside).split(/[,;] /), remark].join('\t');
}

function splitSpaced(lines: readonly string[], isAligned: boolean): CellRow[] {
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
  return rows.filter((row) => widths.has(row.cells.length) || hasQuantity(row));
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
  const text = unwrapLabels(input).replace(PAGE_FOOTER, '');
  const firstLines = text.split(/[\r\n]+/, SAMPLE_ROWS);
  if (text.includes(',') && isLoneColumn(firstLines)) return splitCells(text, '\t');
  const sample = firstLines.filter((line) => /\d/.test(line));
  const splitLines = () => text.split(/\r\n?|\n/);
  if (isMostly(sample, (line) => /\d/.test(BRACKETED.exec(line)?.[3] ?? '')))
    return splitCells(splitLines().map(splitBracketed).join('\n'), '\t');
  if (!isMostly(sample, isSpaced)) return splitCells(text);
  return splitSpaced(
    splitLines(),
    isMostly(sample, (line) => /\S {2,}\S/.test(line)),
  );
}
