// Reads a pasted list of runners and their efforts, from a chat message or a spreadsheet.
import { limits } from '@shared/limits';
import { splitCells } from '@/lib/cells';
import { foldText } from '@/lib/text';
import type { Units } from '@/lib/units';
import type { Effort, Member, Team, Van } from '../entities';
import { type Clues, hasFigures } from './clues';
import { DATE, putsDayFirst } from './days';
import { effortFrom, type EffortRefusal, lacksUnits } from './efforts';
import { readerUnder, readFreeRow } from './rows';

export type { EffortRefusal } from './efforts';

export interface ListedRunner {
  row: number;
  name: string;
  /** Who this is, if they are on the roster already. */
  member: Member | null;
  van: Van | null;
  effort: Effort | null;
  /** Why the row's effort is not taken. The runner still is, so that the order holds. */
  refusal: EffortRefusal | null;
}

export interface LeftOutRow {
  row: number;
  cause: 'title' | 'noName' | 'longName' | 'repeated';
}

export interface RunnerList {
  runners: ListedRunner[];
  leftOut: LeftOutRow[];
  /** Some figure names no unit, so the user has to. */
  asksUnits: boolean;
  /** Refuses the whole list. */
  fault: 'tooLong' | 'tooMany' | null;
}

const MAX_CHARS = 30_000;
const MAX_CELL_CHARS = 300;
const HEADING_WITHIN_ROWS = 4;
const TITLE = /\b(team|roster|runners|relay|line-?up|order|times|20\d\d)\b/i;

/** Commas that part no cells: one in a date, and a line's only unspaced one where it lies between digits. */
const withoutInnerCommas = (text: string) =>
  text
    .replace(DATE, (date) => date.replace(',', ''))
    .replace(/.+/g, (line) =>
      line.match(/,\S/g)?.length === 1 ? line.replace(/(\d),(\d+)(?![\d:])/, '$1.$2') : line,
    );

/** A row that says only "Van 2" seats everyone beneath it. */
function peopleIn(text: string): { row: number; clues: Clues; isTitle: boolean }[] {
  const rows = splitCells(withoutInnerCommas(text)).map(({ number, cells }) => ({
    number,
    cells: cells.map((cell) => cell.slice(0, MAX_CELL_CHARS)),
  }));
  const readers = rows.slice(0, HEADING_WITHIN_ROWS).map(({ cells }) => readerUnder(cells));
  const headingAt = readers.findIndex(Boolean);
  let van: Van | null = null;
  return rows.flatMap(({ number, cells }, index) => {
    if (index === headingAt) return [];
    const people = ((index > headingAt && readers[headingAt]) || readFreeRow)(cells);
    return people.flatMap((clues) => {
      const isVanHeading = clues.van !== null && !clues.name && !hasFigures(clues);
      if (isVanHeading || people.length > 1) van = clues.van ?? van;
      const isTitle =
        index < headingAt || (index === 0 && clues.timesSec.length === 0 && TITLE.test(cells.join(' ')));
      return isVanHeading ? [] : { row: number, clues: { ...clues, van: clues.van ?? van }, isTitle };
    });
  });
}

const firstWord = (name: string) => name.split(' ')[0];

/** The same name, or "Jo" for "Jo Lindqvist" where neither the list nor the roster holds another Jo. */
function memberNamed(team: Team, name: string, listed: readonly string[]): Member | null {
  const namesOf = (member: Member) => [member.name, member.claimedEntry?.name ?? ''].map(foldText);
  const exact = team.members.find((member) => namesOf(member).includes(name));
  if (exact) return exact;
  const isNamesake = (other: string) => firstWord(other) === firstWord(name);
  const [only, another] = team.members.filter((member) => namesOf(member).some(isNamesake));
  if (!only || another || listed.filter(isNamesake).length > 1) return null;
  return name === firstWord(name) || foldText(only.name) === firstWord(name) ? only : null;
}

export function readRunnerList(text: string, team: Team, today: string, units: Units | null): RunnerList {
  const list: RunnerList = { runners: [], leftOut: [], asksUnits: false, fault: null };
  if (text.length > MAX_CHARS) return { ...list, fault: 'tooLong' };
  const people = peopleIn(text);
  const names = people.map(({ clues, isTitle }) => (isTitle ? '' : foldText(clues.name)));
  if (people.length > 2 * limits.members) return { ...list, fault: 'tooMany' };
  const reading = { today, units, dayFirst: putsDayFirst(text) };

  people.forEach(({ row, clues, isTitle }, index) => {
    const { name, van } = clues;
    const leaveOut = (cause: LeftOutRow['cause']) => void list.leftOut.push({ row, cause });
    if (isTitle) return leaveOut('title');
    if (!name) return leaveOut('noName');
    if (name.length > limits.nameChars) return leaveOut('longName');
    if (names.indexOf(foldText(name)) < index) return leaveOut('repeated');
    const found = effortFrom(clues, reading);
    const outcome =
      typeof found === 'string' ? { effort: null, refusal: found } : { effort: found, refusal: null };
    list.runners.push({ row, name, van, member: memberNamed(team, foldText(name), names), ...outcome });
    list.asksUnits ||= lacksUnits(clues);
  });

  const newcomers = list.runners.filter(({ member }) => !member).length;
  return { ...list, fault: team.members.length + newcomers > limits.members ? 'tooMany' : null };
}
