// Matches the rows of a table without distances to the course's exchanges: by number, by name, or one row for each.
import type { CellRow } from '@/lib/cells';
import { foldText } from '@/lib/text';
import type { Course } from '../importLegs';
import { findExchangeNumber } from '../map/names';
import { rejectInput, rejectRow } from '../rejection';
import type { CellReader } from './cells';
import { parseLegNumber } from './quantities';
import type { SortedRows } from './rows';
import { roles, type Sheet } from './types';
import { isSummaryLabel, namesLandmark } from './words';

export function matchUpdateRows(
  { rows }: Sheet,
  read: CellReader,
  courseLegs: Course['legs'],
): SortedRows<{ row: CellRow; number: number; distanceKm?: number }> {
  if (courseLegs.length === 0) rejectInput('noCourse');
  const keyRole = (['number', 'endName'] as const).find(read.has);
  const valueRoles = roles.filter((role) => role !== keyRole && read.has(role));
  const getKey = (row: CellRow) => (keyRole ? read.text(row, keyRole) : '');

  /** The start has no drive or closing time, and no leg ends there. */
  function hasUpdate(row: CellRow): boolean {
    const key = getKey(row);
    if (key === '0' || namesLandmark(key, 'start') || isSummaryLabel(key, 'total')) return false;
    return valueRoles.some((role) => read.given(row, role) && !read.isHeading(row, role));
  }

  function findNumber(key: string): number | null | undefined {
    const namesakes = courseLegs.filter(({ endName }) => key && foldText(endName) === foldText(key));
    if (keyRole === 'endName' && namesakes.length === 1) return namesakes[0]?.number;
    return (
      parseLegNumber(key) ?? findExchangeNumber(key) ?? (namesLandmark(key, 'end') ? courseLegs.length : null)
    );
  }

  const updateRows = rows.filter(hasUpdate);
  if (updateRows.length === 0) rejectInput('noLegs');
  if (!keyRole && updateRows.length !== courseLegs.length) rejectInput('noLegNumbers');
  const rowsByNumber = new Map<number, CellRow>();
  updateRows.forEach((row, index) => {
    const number = keyRole ? findNumber(getKey(row)) : index + 1;
    if (!number || number > courseLegs.length) rejectRow('unknownExchange', row, getKey(row));
    if (rowsByNumber.has(number)) rejectRow('repeatedNumber', row, number);
    rowsByNumber.set(number, row);
  });
  return {
    legs: [...rowsByNumber].map(([number, row]) => ({ row, number })).sort((a, b) => a.number - b.number),
    skipped: rows.filter((row) => !updateRows.includes(row)).map(({ number }) => number),
  };
}
