// Reads the worksheets of an .xlsx file as rows of text, like those of a pasted table.
import { strFromU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { type CellRow, cleanCell } from '@/lib/cells';
import { formatDuration } from '@/lib/duration';
import { SECOND_MS } from '@/lib/time';
import { rejectInput } from '../rejection';

export const WORKBOOK_ENTRY = /^xl\/(?!theme|drawings|charts|pivot|calcChain).*\.(?:xml|rels)$/;

/** Rows times columns, over all worksheets. The library allocates every cell up to the last one with a value. */
const MAX_CELLS = 2_000_000;
const ADDRESS = /<(?:\w+:)?(?:c|row)\s[^<>]*?\br\s*=\s*["']([A-Z]*)([^"'<>]*)["'][^<>]*>/g;
/** Day 0 of each date system. A time of day or a duration is stored as an offset from it. */
const EPOCHS = [Date.UTC(1899, 11, 30), Date.UTC(1904, 0, 1)];
const MAX_DURATION_SEC = 60 * 86_400;
/** A spreadsheet shows no more digits than this, and the rest are binary rounding error. */
const SIGNIFICANT_DIGITS = 12;

function countCells(xml: string): number {
  let rowCount = 0;
  let filledRowCount = 0;
  let columnCount = 0;
  for (const [markup, letters = '', row] of xml.matchAll(ADDRESS)) {
    rowCount = Math.max(rowCount, Number(row));
    if (!letters || markup.endsWith('/>')) continue;
    filledRowCount = rowCount;
    const column = [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
    columnCount = Math.max(columnCount, column);
  }
  return rowCount + filledRowCount * columnCount;
}

/** The library returns a cell's wall-clock time as UTC. */
function formatDateCell(date: Date): string {
  const roundedMs = Math.round(date.getTime() / SECOND_MS) * SECOND_MS;
  const durationSec = EPOCHS.map((epoch) => (roundedMs - epoch) / SECOND_MS).find(
    (seconds) => seconds >= 0 && seconds < MAX_DURATION_SEC,
  );
  if (durationSec !== undefined) return formatDuration(durationSec, true).padStart(8, '0');
  return (new Date(roundedMs).toJSON() ?? '').slice(0, 19).replace('T', ' ');
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value !== 'number') return cleanCell(String(value ?? ''));
  // A fourth decimal keeps 1.250 from being read as a thousands group.
  return String(Number(value.toPrecision(SIGNIFICANT_DIGITS))).replace(/\.\d{3}$/, '$&0');
}

/** `entries` are the inflated parts of the workbook that match `WORKBOOK_ENTRY`. */
export async function parseWorkbook(
  entries: Record<string, Uint8Array>,
): Promise<{ name: string; rows: CellRow[] }[]> {
  let cellCount = 0;
  for (const bytes of Object.values(entries)) cellCount += countCells(strFromU8(bytes));
  if (Number.isNaN(cellCount)) rejectInput('damaged');
  if (cellCount > MAX_CELLS) rejectInput('tooManyLegs');
  // The library would inflate a large entry in a worker, which Hermes lacks, so it gets an uncompressed archive.
  const sheets = await readXlsxFile(zipSync(entries, { level: 0 }).buffer).catch((error) =>
    rejectInput('damaged', error),
  );
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) =>
      values.some((value) => value !== null) ? { number: index + 1, cells: values.map(formatCell) } : [],
    ),
  }));
}
