// What a list leaves open. Each question is asked once, for all its rows.
import type { Clues } from './clues';
import { readDecimalsAsSeconds } from './durations';
import { findBarePace, getDecidingPace, type ListAnswers, resolveBareValue } from './efforts';

export type ListQuestion = keyof ListAnswers;

/** Returns the questions, answered or not, and `answers` completed with what the list itself makes evident. */
export function listQuestions(rows: readonly Clues[], answers: ListAnswers) {
  const timedRows = rows
    .filter((clues) => answers.bareValues || !findBarePace(clues))
    .map((clues) => resolveBareValue(clues, answers))
    .filter(({ timesSec, paces, isUnclear }) => !isUnclear && timesSec.length + paces.length > 0);
  const decimalPaces = timedRows
    .flatMap((clues) => getDecidingPace(clues) ?? [])
    .filter(({ decimals }) => decimals);
  const ambiguousPaces = decimalPaces.filter(readDecimalsAsSeconds);
  // One pace of 5.75 shows that the decimals are fractions, and seconds are written with two digits.
  const areFractions =
    ambiguousPaces.length < decimalPaces.length ||
    decimalPaces.every(({ decimals }) => decimals?.length === 1);
  const lacksUnits = (clues: Clues) =>
    [...clues.distances, getDecidingPace(clues)].some((each) => each?.units === null);

  const questions: ListQuestion[] = [];
  if (rows.some(findBarePace)) questions.push('bareValues');
  if (ambiguousPaces.length > 0) questions.push('decimals');
  if (timedRows.some(lacksUnits)) questions.push('units');
  if (timedRows.some(({ distances }) => distances.length === 0)) questions.push('distanceKm');
  const decimals = answers.decimals ?? (areFractions ? 'fraction' : undefined);
  return { questions, answers: { ...answers, decimals } };
}
