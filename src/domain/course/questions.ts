// What an import asks when its input allows more than one reading, and what the user can answer.
import type { DistanceUnit, GridLayout, HeightUnit, Role, Side } from './table/types';

export type SplitMode = 'waypoints' | 'distances' | 'parts' | 'none';

/** The answers that are one choice out of several. */
interface Choices {
  sheet: string;
  encoding: string;
  layout: GridLayout | 'legs';
  /** Answered by assigning a column in `Answers.roles`. */
  distanceColumn: never;
  distanceUnit: DistanceUnit;
  heightUnit: HeightUnit;
  /** Which end of its leg a place is at. */
  placeSide: Side | 'neither';
  columns: 'confirmed';
  split: SplitMode;
  exchanges: 'confirmed';
  order: 'confirmed';
  /** The id of the line to use for a leg that several lines claim. */
  [key: `leg${number}`]: string;
}

export interface Answers extends Partial<Choices> {
  /** By column index. Null leaves the column out. */
  roles?: Readonly<Record<number, Role | null>>;
  /** By line id. Null leaves the line out. */
  legNumbers?: Readonly<Record<string, number | null>>;
  /** By waypoint index. */
  isExchange?: Readonly<Record<number, boolean>>;
}

export interface Choice {
  value: string;
  /** Text from the input, such as a sheet's name. A choice without it has a translated label. */
  label?: string;
  distanceKm?: number;
}

/** An answered question is still listed, so that its answer can be changed. */
export interface Question {
  about: Exclude<keyof Choices, `leg${number}`> | 'conflict' | 'unreadColumns';
  /** Where the answer is stored, if not under `about`. */
  key?: keyof Choices;
  /** The cell, heading, leg number or waypoint that the question quotes. */
  subject?: string;
  choices: readonly Choice[];
  /** The user's answer, or the one that the input makes evident. Undefined while the question is open. */
  answer: string | undefined;
}

export const toChoices = (values: readonly string[]): Choice[] => values.map((value) => ({ value }));

export const createConfirmation = (about: 'columns' | 'exchanges' | 'order', answers: Answers): Question => ({
  about,
  choices: toChoices(['confirmed']),
  answer: answers[about],
});

export const findOpenQuestion = (questions: readonly Question[]): Question | undefined =>
  questions.find(({ answer }) => answer === undefined);
