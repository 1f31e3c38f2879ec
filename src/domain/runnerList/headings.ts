// Reads the rows of a spreadsheet by its headings. Columns under unknown headings are read by their cells.
import type { CellRow } from '@/lib/cells';
import { parseNumber } from '@/lib/number';
import { foldText } from '@/lib/text';
import { type Clues, findClues, findPhone, findUnits, isTimed, joinClues, parseDistance } from './clues';
import { parsePaceCell } from './durations';
import { NO_VALUE, readFreeRow } from './rows';

export type RowReader = (cells: readonly string[]) => Clues;
type CellReader = (cell: string) => Partial<Clues>;

const NAMES =
  /^((what is |what['’]s )?your )?((full|first|last|given|family|sur|runner(['’]s)?|team member) ?)?names?$/i;
/** "Runner" may also head a column of numbers, or be someone's role. */
const PEOPLE = /^(runners?|athletes?|(team ?)?members?|participants?|teammates?|nicknames?|who|first|last)$/i;
const SURNAME = /\b(last|family|surname)/i;
const MEASURE = /^(distance|time|pace|date)$/i;
const BARE_VALUE = /^\d{1,3}(?:[:.,]\d+){1,2}(?: ?[ap]m)?$/i;
const YES = /^(?:y|yes|true|x|1|✓|✔|driver)$/i;

/** The first pattern that matches a heading gives its kind. */
const headingPatterns = [
  ['other', /\b(e-?mail|emergency)\b/],
  ['phone', /\b(phone|mobile?|cell|tel|telefono?|telephone|contact|whatsapp)\b/],
  ['note', /\b(notes?|comments?|remarks?)\b/],
  ['role', /\b(role|driver|driving)\b/],
  ['other', /^(?!.*pace).*\b(team|legs?|start|total|birth|age)\b|(race|event) name/],
  ['speed', /\b(km ?\/ ?[hut]|mph|kph)\b/],
  ['van', /\bvan\b/],
  ['date', /\b(date|when)\b/],
  ['pace', /\b(pace|tempo|allure|ritmo|passo)\b|\bmins? ?\//],
  ['pace', /\b(per|pro|par|por|avg|average) (km|kilomet(er|re)|mi|mile)\b/],
  // A slash means "per" only after a duration. "Distance / km" and "mi/km" head distances.
  ['pace', /(^|\(|\b(time|minut\w*|secs?|ss)) ?\/ ?(km|kilomet(er|re)|mi|mile)\b/],
  ['time', /\b(time|result|pb|pr|best|duration)\b/],
  ['distance', /\b(distance|dist|length|effort|race|kms?|mi|miles)\b/],
] as const;

type ColumnKind = (typeof headingPatterns)[number][0];

const stripHeading = (heading: string) => heading.replace(/^[\s*]+|[\s*:?]+$/g, '').replaceAll('_', ' ');

function getColumnKind(heading: string): ColumnKind | undefined {
  const kind = headingPatterns.find(([, pattern]) => pattern.test(foldText(heading)))?.[0];
  // A heading such as "10K" or "Half marathon" stands over times.
  return (kind ?? 'distance') === 'distance' && findClues(heading).distances.length > 0 ? 'time' : kind;
}

function createMeasureReader(heading: string, kind: 'pace' | 'time' | 'distance'): CellReader {
  const { distances } = findClues(heading);
  const unitWords = heading.replace(/\d+ ?[a-z]+/gi, '');
  return (cell) => {
    if (!/\d/.test(cell)) return {};
    const pace = kind === 'pace' ? parsePaceCell(cell) : null;
    const units = findUnits(cell) ?? findUnits(unitWords);
    if (pace) return { distances, paces: [{ ...pace, units }] };
    const found = { ...findClues(cell), name: '', note: '' };
    if (found.distances.length === 0) found.distances = distances;
    const value = parseNumber(cell);
    if (kind === 'pace') {
      const paces = [
        ...found.paces,
        ...found.timesSec.map((seconds) => ({ value: seconds, units: findUnits(unitWords) })),
      ];
      return { ...found, timesSec: [], paces, isUnclear: found.isUnclear || paces.length === 0 };
    }
    if (value === null) return found;
    if (/\bmin(ute)?s?\b/i.test(heading)) return { ...found, timesSec: [Math.round(value * 60)] };
    return kind === 'time' ? { isUnclear: true } : { distances: [parseDistance(cell, unitWords)] };
  };
}

function createCellReader(heading: string, kind: ColumnKind): CellReader {
  switch (kind) {
    case 'other':
      return () => ({});
    case 'phone':
      return (cell) => ({ phone: findPhone(cell) });
    case 'note':
      return (cell) => ({ note: NO_VALUE.test(cell) ? '' : cell });
    case 'role':
      return (cell) => ({ isDriver: /^driver$/i.test(heading) ? YES.test(cell) : findClues(cell).isDriver });
    case 'speed':
      return (cell) => {
        const speed = parseNumber(cell);
        return {
          paces: speed ? [{ value: 3600 / speed, units: /mph/i.test(heading) ? 'imperial' : 'metric' }] : [],
        };
      };
    case 'van':
      return (cell) => ({ van: findClues(`van ${cell.replace(/^van ?|[.,]0+$/gi, '')}`).van });
    case 'date':
      return (cell) => ({ date: /\d/.test(cell) ? cell : null });
    default:
      return createMeasureReader(heading, kind);
  }
}

/** A name is kept as typed, unless a missing separator has left the runner's time in its cell. */
function readNameCell(cell = ''): Partial<Clues> {
  const clues = findClues(cell);
  return isTimed(clues) ? clues : { name: cell.replace(/\s+/g, ' '), isDriver: clues.isDriver };
}

export function areKnownHeadings(cells: readonly string[]): boolean {
  const words = cells.map(stripHeading).filter((cell) => /[a-z]{2}/i.test(cell));
  const lead = words.find((word) => !/^(no|order|legs?|van|position)\b/i.test(word)) ?? '';
  const saysSo = PEOPLE.test(lead) || words.some((word) => NAMES.test(word) || MEASURE.test(word));
  return saysSo && !/\d:\d/.test(cells.join());
}

/** In any language, headings are a first row of words above a column of values. */
function findForeignHeadings(rows: readonly CellRow[]): CellRow | undefined {
  const tableRows = rows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const isValue = (cell = '') => parseNumber(cell) !== null || isTimed(findClues(cell));
  const firstValueIndex = tableRows.findIndex(({ cells }) => cells.some((cell) => isValue(cell)));
  const candidate = tableRows[firstValueIndex - 1];
  const valueCells = tableRows[firstValueIndex]?.cells ?? [];
  const headsValues = valueCells.every(
    (cell, index) => index === 0 || !isValue(cell) || !NO_VALUE.test(candidate?.cells[index] ?? ''),
  );
  const isPerson = candidate?.cells
    .map(findClues)
    .some(({ isDriver, phone, van }) => isDriver || phone || van);
  return headsValues && !isPerson ? candidate : undefined;
}

export function findHeadingRows(rows: readonly CellRow[]): CellRow[] {
  const known = rows.filter(({ cells }) => areKnownHeadings(cells));
  const foreign = known.length === 0 ? findForeignHeadings(rows) : undefined;
  return foreign ? rows.filter(({ cells }) => cells.join() === foreign.cells.join()) : known;
}

export function createRowReader(headingCells: readonly string[]): RowReader {
  const headings = headingCells.map(stripHeading);
  const namePattern = [NAMES, PEOPLE].find((pattern) => headings.some((heading) => pattern.test(heading)));
  const columns = headings.map((heading, index) => {
    const isName = !!namePattern?.test(heading);
    return { heading, index, isName, kind: isName ? undefined : getColumnKind(heading) };
  });
  const nameIndexes = columns
    .filter(({ isName }) => isName)
    .sort((a, b) => Number(SURNAME.test(a.heading)) - Number(SURNAME.test(b.heading)) || a.index - b.index)
    .map(({ index }) => index);
  const isUnitColumn = (index: number) => /^units?$/i.test(headings[index] ?? '');
  const cellReaders = columns.flatMap(({ heading, index, kind }) => {
    const read = kind && createCellReader(heading, kind);
    // A column of units belongs to the values before it.
    const endIndex = index + (isUnitColumn(index + 1) ? 2 : 1);
    return read ? (cells: readonly string[]) => read(cells.slice(index, endIndex).join(' ').trim()) : [];
  });
  const isUnknown = (index: number) =>
    !columns[index]?.isName && !columns[index]?.kind && !isUnitColumn(index);
  const hasTimeColumn = columns.some(({ kind }) => kind === 'time' || kind === 'pace');

  function readUnknownCells(cells: readonly string[]): Partial<Clues>[] {
    if (!namePattern) {
      // Beside a column of times or paces, other bare values are start times or the like.
      return readFreeRow(hasTimeColumn ? cells.filter((cell) => !BARE_VALUE.test(cell)) : cells, 'onePerson');
    }
    // Other text in a sheet with known headings, such as an address, is not for the whole team to see.
    const timedCells = hasTimeColumn
      ? []
      : cells.map(findClues).filter((clues) => isTimed(clues) && !clues.date);
    return timedCells.map((clues) => ({ ...clues, name: '', note: '' }));
  }

  return (cells) =>
    joinClues([
      ...nameIndexes.map((index) => readNameCell(cells[index])),
      ...cellReaders.map((read) => read(cells)),
      ...readUnknownCells(cells.filter((_, index) => isUnknown(index))),
    ]);
}
