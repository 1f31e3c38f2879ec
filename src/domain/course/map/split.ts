// Decides where to cut one track into legs.
import { type Answers, createConfirmation, type Question, type SplitMode, toChoices } from '../questions';
import { getMedian, sumValues } from '../series';
import type { Waypoint } from './content';
import { findOutlier, findStops, isLandmarkName, type Stop } from './exchanges';
import { isExchangeName } from './names';
import { MAX_LEG_M } from './route';
import { getLengthM, getSegmentLengthM, type Track } from './track';

interface SplitInput {
  track: Track;
  /** Whether the track was several tracks in its file. */
  isJoined: boolean;
  waypoints: readonly Waypoint[];
  /** The course's legs. Null for a leg with no distance yet. */
  legDistancesKm: readonly (number | null)[];
}

interface Split {
  /** Undefined while the user has to choose, and if the track can be neither cut nor used as one leg. */
  mode: SplitMode | undefined;
  /** The distances along the track of the start, each exchange and the finish. */
  boundariesM: number[];
  stops: Stop[];
  /** Only their spacing suggests that `stops` are exchanges, and a landmark that halves a double-length leg fits it too. */
  areExchangesAssumed: boolean;
  questions: Question[];
}

const MIN_PLAUSIBLE_LEG_M = 800;
/** Waypoints that are typically closer together may be kilometre or mile markers. */
const MIN_TYPICAL_LEG_M = 2000;
/** The entered legs describe this track if their total is within this share of its length. */
const TOTAL_TOLERANCE = 0.05;
/** A waypoint that is further than this from the track is beside the road, not on it. */
const MAX_ROADSIDE_OFFSET_M = 50;
/** A stretch that is this many times the longest leg is probably two legs. A shorter one may be one. */
const MIN_LEG_PAIR_RATIO = 1.4;

const listLengthsM = (boundariesM: readonly number[], legCount = 1): number[] =>
  boundariesM.slice(legCount).map((endM, index) => endM - (boundariesM[index] ?? 0));

function hasPlausibleLegs(boundariesM: readonly number[]): boolean {
  const lengthsM = listLengthsM(boundariesM);
  const minM = Math.max(MIN_PLAUSIBLE_LEG_M, getMedian(lengthsM) / 5);
  return lengthsM.length > 1 && lengthsM.every((lengthM) => lengthM >= minM && lengthM <= MAX_LEG_M);
}

/** Consecutive numbers rule out neither distance markers nor a missing last exchange. */
function hasTypicalLegs(boundariesM: readonly number[]): boolean {
  const lengthsM = listLengthsM(boundariesM);
  const lastM = lengthsM.pop() ?? 0;
  return getMedian(lengthsM) >= MIN_TYPICAL_LEG_M && lastM < MIN_LEG_PAIR_RATIO * Math.max(...lengthsM);
}

/** Whether one of `stops` lies as a landmark would: beside the track, or part of the way along a leg. */
function mayIncludeLandmark(stops: readonly Stop[], boundariesM: readonly number[]): boolean {
  const minPairM = MIN_LEG_PAIR_RATIO * Math.max(...listLengthsM(boundariesM));
  return (
    stops.length < 2 ||
    stops.some(({ offsetM }) => offsetM > MAX_ROADSIDE_OFFSET_M) ||
    listLengthsM(boundariesM, 2).some((pairM) => pairM < minPairM)
  );
}

/** Boundaries that divide `totalM` in the proportions of `lengths`. */
function divideLength(totalM: number, lengths: readonly number[]): number[] {
  const scale = totalM / sumValues(lengths);
  let sum = 0;
  return [0, ...lengths.slice(0, -1).map((length) => (sum += length) * scale), totalM];
}

export function planSplit(
  { track, isJoined, waypoints, legDistancesKm }: SplitInput,
  answers: Answers,
): Split {
  const lengthM = getLengthM(track);
  const { stops, suggested, evidence } = findStops(track, waypoints, answers.isExchange);
  const listBoundaries = (exchanges: readonly Stop[]) => [
    0,
    ...exchanges.map(({ distanceM }) => distanceM),
    lengthM,
  ];
  const enteredM = legDistancesKm.map((distanceKm) => (distanceKm ?? NaN) * 1000);
  const boundaries: Record<SplitMode, number[]> = {
    waypoints: listBoundaries(stops.filter(({ isExchange }) => isExchange)),
    distances: divideLength(lengthM, enteredM),
    parts: divideLength(lengthM, track.segments.map(getSegmentLengthM)),
    none: [0, lengthM],
  };
  const isAvailable: Record<SplitMode, boolean> = {
    waypoints: stops.length > 0,
    distances: enteredM.length > 1 && Math.abs(sumValues(enteredM) / lengthM - 1) <= TOTAL_TOLERANCE,
    parts: hasPlausibleLegs(boundaries.parts),
    none: lengthM <= MAX_LEG_M,
  };
  const modes = (['waypoints', 'distances', 'parts', 'none'] as const).filter((mode) => isAvailable[mode]);
  const suggestedM = listBoundaries(suggested);
  const outlier = evidence === 'names' ? findOutlier(suggested) : undefined;
  const isLandmarkSuspected =
    evidence !== 'numbers' && (!!outlier || mayIncludeLandmark(suggested, suggestedM));
  const isLegCountPlausible =
    legDistancesKm.length > 0
      ? legDistancesKm.length === suggested.length + 1
      : hasTypicalLegs(suggestedM) && !isLandmarkSuspected;
  const areExchangesPlausible =
    evidence !== 'conflicting' && isLegCountPlausible && hasPlausibleLegs(suggestedM);

  function suggestMode(): SplitMode | undefined {
    const isMarkedAsCourse =
      suggested.some(({ name }) => isExchangeName(name)) ||
      (suggested.length > 0 && waypoints.filter(({ name }) => isLandmarkName(name)).length > 1);
    const isCourse = !isAvailable.none || isMarkedAsCourse;
    if (isCourse && areExchangesPlausible) return 'waypoints';
    if (isAvailable.distances) return 'distances';
    if (!isCourse && !(isJoined && isAvailable.parts)) return 'none';
    return modes.length === 1 ? modes[0] : undefined;
  }

  const mode = modes.find((each) => each === answers.split) ?? suggestMode();
  const questions: Question[] = [];
  if (modes.length > 1) questions.push({ about: 'split', choices: toChoices(modes), answer: mode });
  if (mode === 'waypoints' && !areExchangesPlausible)
    questions.push({ ...createConfirmation('exchanges', answers), subject: outlier?.name });
  // A break in a recording looks the same as an exchange.
  if (mode === 'parts' && modes.length === 1 && track.segments.length !== legDistancesKm.length)
    questions.push(createConfirmation('order', answers));
  const hasExchangeEvidence =
    legDistancesKm.length > 0 ||
    evidence === 'numbers' ||
    suggested.every(({ name }) => isExchangeName(name));
  return {
    mode,
    boundariesM: mode ? boundaries[mode] : [],
    stops: mode === 'waypoints' ? stops : [],
    areExchangesAssumed: mode === 'waypoints' && areExchangesPlausible && !hasExchangeEvidence,
    questions,
  };
}
