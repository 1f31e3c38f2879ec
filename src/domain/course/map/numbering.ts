// Gives each line a leg number, or a reason to leave it out. One stray line never changes the others' numbers.
import { addTo } from '@/lib/collections';
import { type Answers, createConfirmation, type Question } from '../questions';
import { getMedian, sumValues } from '../series';
import { findLongestChain, isContinuous, isNearby } from './chain';
import { isSameTrack } from './duplicates';
import { isMeasured, isTooLong, isVanRoute, type Line, type MeasuredLine } from './lines';
import { listNumbers, mentionsVehicle } from './names';
import { findPasses, locateFraction } from './track';

export type Exclusion = 'vanRoute' | 'overview' | 'duplicate' | 'notChosen' | 'unnumbered' | 'offCourse';

export interface Numbering {
  assignments: Map<Line, number | Exclusion>;
  questions: Question[];
}

/** An overview is often simplified, so it may stray this far from the legs that it summarises. */
const OVERVIEW_RADIUS_M = 100;
const MIN_OVERVIEW_COVERAGE = 0.8;
/** Bounds the numbers of a batch while the course has no legs. */
const USUAL_LEG_COUNT = 36;

const sumDistancesKm = (lines: readonly MeasuredLine[]) =>
  sumValues(lines.map(({ route }) => route.distanceKm));

const isCopy = (line: Line, other: Line): boolean =>
  isMeasured(line) && isMeasured(other) && isSameTrack(line.track, other.track);

/** Lines that run along two or more shorter lines for most of their length. */
function findOverviews(lines: readonly MeasuredLine[]): Line[] {
  const medianKm = getMedian(lines.map(({ route }) => route.distanceKm));
  return lines.filter((line) => {
    const { distanceKm } = line.route;
    if (distanceKm < 1.5 * medianKm || (line.statedNumber !== null && !isTooLong(line))) return false;
    const isCovered = ({ track }: MeasuredLine) =>
      [0.5, 0.2, 0.8].every(
        (fraction) => findPasses(line.track, locateFraction(track, fraction), OVERVIEW_RADIUS_M).length > 0,
      );
    const covered = lines.filter((other) => other.route.distanceKm < 0.9 * distanceKm && isCovered(other));
    // A line that is short enough to be a leg, and covers only a few others, may be an alternative to them.
    const minCoveredCount = isTooLong(line) ? 2 : Math.max(2, lines.length / 2);
    return covered.length >= minCoveredCount && sumDistancesKm(covered) >= MIN_OVERVIEW_COVERAGE * distanceKm;
  });
}

/**
 * The lines by the leg that their names claim: in words, or else by the run of digits that tells most of them apart.
 * Empty unless at least half of the lines that could be legs have a number.
 */
function groupByNumber(lines: readonly Line[], legCount: number): Map<number, Line[]> {
  function group(getNumber: (line: Line) => number | null): Map<number, Line[]> {
    const groups = new Map<number, Line[]>();
    for (const line of lines) {
      const number = getNumber(line);
      if (number !== null) addTo(groups, number, line);
    }
    return groups;
  }
  const candidateCount = lines.filter((line) => !isTooLong(line)).length;
  const stated = group(({ statedNumber }) => statedNumber);
  if (stated.size > 2 || (stated.size > 0 && stated.size * 2 >= candidateCount)) return stated;

  const expectedCount = legCount === 0 && lines.length > 1 ? USUAL_LEG_COUNT : legCount;
  const maxNumber = Math.max(expectedCount, lines.length + Math.floor(lines.length / 2));
  const countLegs = (groups: Map<number, Line[]>) => groups.size - (groups.has(0) ? 0.5 : 0);
  const bare = [0, 1, 2, -1]
    .map((position) =>
      group(({ name }) => {
        const number = listNumbers(name).at(position) ?? Infinity;
        return number <= maxNumber ? number : null;
      }),
    )
    .reduce((best, groups) => (countLegs(groups) > countLegs(best) ? groups : best));
  return countLegs(bare) * 2 > candidateCount ? bare : new Map();
}

/** Whether an unnumbered line continues the numbered ones where they have no next or previous leg. */
function fillsGap({ route }: MeasuredLine, groups: ReadonlyMap<number, Line[]>): boolean {
  return [...groups].some(([number, [line]]) => {
    if (!line || !isMeasured(line)) return false;
    const follows = !groups.has(number + 1) && isNearby(line.route.end, route.start);
    return follows || (!groups.has(number - 1) && isNearby(route.end, line.route.start));
  });
}

const countVehicleMentions = (line: Line): number =>
  [line.name, isMeasured(line) ? line.track.folderName : ''].filter(mentionsVehicle).length;

function numberByName(lines: readonly Line[], groups: Map<number, Line[]>, answers: Answers): Numbering {
  const assignments: Numbering['assignments'] = new Map(
    lines.map((line) => [line, isTooLong(line) ? 'overview' : 'unnumbered']),
  );
  const questions: Question[] = [];
  const shift = groups.has(0) ? 1 : 0;
  for (const [claimedNumber, claimants] of groups) {
    const number = claimedNumber + shift;
    const minMentionCount = Math.min(...claimants.map(countVehicleMentions));
    const rivals: Line[] = [];
    for (const line of claimants) {
      if (countVehicleMentions(line) > minMentionCount) assignments.set(line, 'vanRoute');
      else if (rivals.some((other) => isCopy(line, other))) assignments.set(line, 'duplicate');
      else rivals.push(line);
    }
    const usable = rivals.filter(isMeasured).filter((line) => !isTooLong(line));
    const key = `leg${number}` as const;
    const answer = usable.length > 1 ? answers[key] : (usable[0] ?? rivals[0])?.id;
    for (const line of rivals) assignments.set(line, line.id === answer ? number : 'notChosen');
    const choices = usable.map(({ id, name, route }) => ({
      value: id,
      label: name,
      distanceKm: route.distanceKm,
    }));
    if (choices.length > 1) questions.push({ about: 'conflict', key, subject: `${number}`, choices, answer });
  }
  const hasStrayLeg = lines
    .filter(isMeasured)
    .some((line) => assignments.get(line) === 'unnumbered' && fillsGap(line, groups));
  if (hasStrayLeg || shift > 0) questions.push(createConfirmation('order', answers));
  return { assignments, questions };
}

function numberByPosition(lines: readonly Line[], answers: Answers): Numbering {
  const assignments: Numbering['assignments'] = new Map(lines.map((line) => [line, 'duplicate']));
  // A loop may be run many times, so a repeated one is kept and questioned.
  const isLoop = (line: Line) => isMeasured(line) && isNearby(line.route.start, line.route.end);
  const repeats = lines.filter((line, index) => lines.slice(0, index).some((other) => isCopy(line, other)));
  const distinct = lines.filter((line) => !repeats.includes(line) || isLoop(line));
  const measured = distinct.filter(isMeasured);
  const routes = measured.map(({ route }) => route);
  let ordered: readonly Line[] = distinct;
  let isCertain = isContinuous(routes);
  if (!isCertain && measured.length === distinct.length) {
    const chain = findLongestChain(routes).flatMap((index) => measured[index] ?? []);
    const [first, last] = [chain[0], chain.at(-1)];
    const isCourse = chain.length > 1 || chain.some(isTooLong);
    if (isCourse && sumDistancesKm(chain) * 2 > sumDistancesKm(measured)) ordered = chain;
    // A closed course could start at any of its exchanges.
    isCertain =
      chain.length === distinct.length && !!first && !!last && !isNearby(last.route.end, first.route.start);
  }
  for (const line of distinct) assignments.set(line, ordered.indexOf(line) + 1 || 'offCourse');
  const needsConfirmation = !isCertain || repeats.some(isLoop);
  return { assignments, questions: needsConfirmation ? [createConfirmation('order', answers)] : [] };
}

/** Numbers that restart each day, or that count exchanges, repeat among lines that all join up. Position then decides. */
function chooseNumbering(lines: readonly Line[], legCount: number, answers: Answers): Numbering {
  const groups = groupByNumber(lines, legCount);
  if (groups.size === 0) return numberByPosition(lines, answers);
  const rivals = [...groups.values()].filter((group) => group.length > 1).flat();
  if (
    rivals.length * 2 > Math.max(4, lines.length) ||
    rivals.some(({ statedNumber }) => statedNumber === null)
  ) {
    const byPosition = numberByPosition(lines, answers);
    const usesEveryLine = [...byPosition.assignments.values()].every((each) => typeof each === 'number');
    if (usesEveryLine && lines.every(isMeasured) && byPosition.questions.length === 0) return byPosition;
  }
  return numberByName(lines, groups, answers);
}

export function numberLines(lines: readonly Line[], legCount: number, answers: Answers): Numbering {
  const exclusions = new Map<Line, Exclusion>();
  const measured = lines.filter(isMeasured);
  const vanRoutes = measured.filter(({ track }) => isVanRoute(track));
  if (vanRoutes.length < measured.length) for (const line of vanRoutes) exclusions.set(line, 'vanRoute');
  for (const line of findOverviews(measured.filter((each) => !exclusions.has(each))))
    exclusions.set(line, 'overview');

  const remaining = lines.filter((line) => !exclusions.has(line));
  const { assignments, questions } = chooseNumbering(remaining, legCount, answers);
  return { assignments: new Map([...assignments, ...exclusions]), questions };
}
