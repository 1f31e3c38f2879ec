// Reads a pasted list of runners and their efforts, from a chat message or a spreadsheet.
import { limits } from '@shared/limits';
import { foldText } from '@/lib/text';
import type { Effort, Member, Team, Van } from '../entities';
import { putsDayFirst } from './days';
import { type Answers, effortFrom, type EffortRefusal, lacksDistance, lacksUnits } from './efforts';
import { peopleIn } from './people';

export { usualRacesKm } from './clues';
export type { Answers, EffortRefusal } from './efforts';

export interface ListedRunner {
  row: number;
  name: string;
  /** Who this is, if they are on the roster already. */
  member: Member | null;
  van: Van | null;
  effort: Effort | null;
  /** Empty if the row gives none. */
  phone: string;
  note: string;
  isDriver: boolean;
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
  /** Some time or pace comes with no distance, so the user may give one for them all. */
  asksDistance: boolean;
  /** Refuses the whole list. */
  fault: 'tooLong' | 'tooMany' | null;
}

const MAX_CHARS = 30_000;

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

export function readRunnerList(text: string, team: Team, today: string, answers: Answers = {}): RunnerList {
  const list: RunnerList = { runners: [], leftOut: [], asksUnits: false, asksDistance: false, fault: null };
  if (text.length > MAX_CHARS) return { ...list, fault: 'tooLong' };
  const people = peopleIn(text, [team.name, team.race.name]);
  const names = people.map(({ clues, isTitle }) => (isTitle ? '' : foldText(clues.name)));
  if (people.length > 2 * limits.members) return { ...list, fault: 'tooMany' };
  const dayFirst = putsDayFirst(people.flatMap(({ clues }) => clues.date ?? []));
  const reading = { ...answers, today, dayFirst };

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
    list.runners.push({
      row,
      name,
      van,
      phone: '',
      note: '',
      isDriver: false,
      member: memberNamed(team, foldText(name), names),
      ...outcome,
    });
    list.asksUnits ||= lacksUnits(clues, answers);
    list.asksDistance ||= lacksDistance(clues);
  });

  const newcomers = list.runners.filter(({ member }) => !member).length;
  return { ...list, fault: team.members.length + newcomers > limits.members ? 'tooMany' : null };
}
