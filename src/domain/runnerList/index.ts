// Reads a pasted list of runners and their efforts, from a chat message or a spreadsheet.
import { limits } from '@shared/limits';
import { hasVisibleText } from '@shared/names';
import type { Member, Team } from '../entities';
import type { PersonInput } from '../roster/edits';
import { getNameKey } from '../roster/names';
import { putsDayFirst } from './days';
import { type EffortRejection, type ListAnswers, readEffort } from './efforts';
import { listPeople, type Person } from './people';
import { type ListQuestion, listQuestions } from './questions';

export { usualRacesKm } from './clues';
export type { EffortRejection, ListAnswers } from './efforts';
export type { ListQuestion } from './questions';

export interface ListedRunner extends PersonInput {
  /** Identifies the person across edits of the text. It comes from the name as pasted. */
  key: string;
  row: number;
  /** The row as pasted. */
  line: string;
  /** The member whom the name suggests without being theirs. `member` is the same unless the user says otherwise. */
  namesake: Member | null;
  /** Why the row's effort is not taken. The runner still is, so that the order holds. */
  rejection: EffortRejection | null;
}

/** What the user changed in one row of the preview. */
export interface Correction extends Partial<Omit<PersonInput, 'member'>> {
  isNewPerson?: boolean;
}

export interface LeftOutRow {
  row: number;
  cause: 'title' | 'noName' | 'longName' | 'repeated';
}

export interface RunnerList {
  runners: ListedRunner[];
  leftOut: LeftOutRow[];
  questions: ListQuestion[];
  /** The user's answers, and those that the list makes evident. */
  answers: ListAnswers;
  /** Rejects the whole list. */
  errorCode: 'tooLong' | 'tooMany' | 'garbled' | null;
}

type Roster = Pick<Team, 'name' | 'members'> & { race: Pick<Team['race'], 'name'> };

const MAX_CHARS = 30_000;

const getFirstWord = (name: string) => name.split(' ')[0];

const listNameKeys = (member: Member) => [member.name, member.claimedEntry?.name ?? ''].map(getNameKey);

/** "Jo" for "Jo Lindqvist" or the reverse, if neither the list nor the roster holds another Jo. */
function findNamesake({ members }: Roster, nameKey: string, listedKeys: readonly string[]): Member | null {
  const firstName = getFirstWord(nameKey);
  const hasFirstName = (other: string) => getFirstWord(other) === firstName;
  const [only, another] = members.filter((member) => listNameKeys(member).some(hasFirstName));
  if (!only || another || listedKeys.filter(hasFirstName).length > 1) return null;
  return nameKey === firstName || getNameKey(only.name) === firstName ? only : null;
}

function partitionPeople(people: readonly Person[]) {
  const keptByKey = new Map<string, Person>();
  const leftOut: LeftOutRow[] = [];
  for (const person of people) {
    const { row, isTitle, clues } = person;
    const key = getNameKey(clues.name);
    if (isTitle) leftOut.push({ row, cause: 'title' });
    else if (!hasVisibleText(clues.name)) leftOut.push({ row, cause: 'noName' });
    else if (clues.name.length > limits.nameChars) leftOut.push({ row, cause: 'longName' });
    else if (keptByKey.has(key)) leftOut.push({ row, cause: 'repeated' });
    else keptByKey.set(key, person);
  }
  return { kept: [...keptByKey].map(([key, person]) => ({ ...person, key })), leftOut };
}

/** If most times are impossible, they are something else, such as times of day, and the rest fit only by chance. */
function rejectChanceEfforts(outcomes: ReturnType<typeof readEffort>[]): typeof outcomes {
  const isEffort = (outcome: unknown) => !!outcome && typeof outcome === 'object';
  const impossibleCount = outcomes.filter((outcome) => outcome === 'tooFast' || outcome === 'tooSlow').length;
  if (impossibleCount <= outcomes.filter(isEffort).length) return outcomes;
  return outcomes.map((outcome) => (isEffort(outcome) ? 'implausibleList' : outcome));
}

export function readRunnerList(
  text: string,
  roster: Roster,
  today: string,
  userAnswers: ListAnswers = {},
  corrections: ReadonlyMap<string, Correction> = new Map(),
): RunnerList {
  const emptyList = { runners: [], leftOut: [], questions: [], answers: userAnswers };
  if (text.length > MAX_CHARS) return { ...emptyList, errorCode: 'tooLong' };
  if (/[\0\ufffd]/.test(text)) return { ...emptyList, errorCode: 'garbled' };
  const { kept, leftOut } = partitionPeople(listPeople(text, [roster.name, roster.race.name]));
  if (kept.length > 2 * limits.members) return { ...emptyList, errorCode: 'tooMany' };

  const rows = kept.map(({ clues }) => clues);
  const { questions, answers } = listQuestions(rows, userAnswers);
  const dayFirst = putsDayFirst(rows.flatMap(({ date }) => date ?? []));
  const outcomes = rejectChanceEfforts(
    rows.map((clues) => readEffort(clues, { ...answers, today, dayFirst })),
  );
  const getCorrectedKey = (key: string) => getNameKey(corrections.get(key)?.name ?? key);
  const listedKeys = kept.map(({ key }) => getCorrectedKey(key));

  const runners = kept.map(({ key, row, line, clues }, index): ListedRunner => {
    const { isNewPerson, ...corrected } = corrections.get(key) ?? {};
    const outcome = (corrected.effort === undefined ? outcomes[index] : corrected.effort) ?? null;
    const nameKey = getCorrectedKey(key);
    const exactMatch = roster.members.find((member) => listNameKeys(member).includes(nameKey));
    const namesake = exactMatch ? null : findNamesake(roster, nameKey, listedKeys);
    const { name, van, phone, note, isDriver } = clues;
    return {
      key,
      row,
      line,
      name,
      van,
      phone,
      note,
      isDriver,
      namesake,
      ...corrected,
      member: exactMatch ?? (isNewPerson ? null : namesake),
      effort: typeof outcome === 'string' ? null : outcome,
      rejection: typeof outcome === 'string' ? outcome : null,
    };
  });

  const newCount = runners.filter(({ member }) => !member).length;
  const errorCode = roster.members.length + newCount > limits.members ? 'tooMany' : null;
  return { runners, leftOut, questions, answers, errorCode };
}

/** A question that must be answered before the list is added. Without a distance, runners can still go in. */
export const findBlockingQuestion = ({ questions, answers }: RunnerList): ListQuestion | undefined =>
  questions.find((question) => question !== 'distanceKm' && answers[question] === undefined);
