// What the engine takes and gives. Instants (`…At`) are milliseconds, nothing is rounded, and null is unknown.
import type { Race } from '@/domain/entities';
import type { Form } from './form';
import type { Breakdown, RecentEffort, Terrain } from './legTime';

export interface LegInput extends Terrain {
  runnerId: string | null;
  effort: RecentEffort | null;
  distanceKm: number | null;
  /** The real time at the leg's end. An estimate is not one. */
  arrivedAt: number | null;
  /** Set if `arrivedAt` only stands in for a mistimed record: the real time, or null if that is unknown. */
  actualArrivalAt?: number | null;
  leftAt?: number | null;
  holdEndsAt?: number | null;
  paceSecPerKm?: number | null;
  /** On a leg shared by two runners, the part that another ran before `runnerId` took over. */
  firstPart?: { runnerId: string; effort: RecentEffort | null; distanceKm: number } | null;
  outOfForm?: boolean;
  skipped?: boolean;
  /** The drive around any skipped legs that follow. Affects only the likely arrivals. */
  transferMin?: number;
}

export interface RaceInput {
  startAt: number;
  bufferPct: number;
  /** Affects only the likely arrivals. Defaults to `road`. */
  terrain?: Race['terrain'];
  /** Read only on trail. Without it, every leg is run in daylight. */
  isDark?(legNumber: number, at: number): boolean;
  legs: readonly LegInput[];
}

export interface Span {
  from: number;
  to: number;
}

/** The median arrival, and the range that holds about nine arrivals in ten. */
export interface LikelyArrival extends Span {
  at: number;
  /**
   * When a van should be at the leg's end. Null unless finished legs show that the runner may well arrive ten minutes
   * or more before `earlyArrivalAt`.
   */
  safeAt: number | null;
}

/** What the likely arrivals have learned from the finished legs. */
export interface Trend {
  legCount: number;
  /** The sum of the legs' weights: 1 for an ordinary leg, and less for an outlier. */
  weight: number;
  /** The team's time over its efforts' time: 0.94 is 6% faster. Null until a leg counts. */
  paceRatio: number | null;
  /** A runner's time over their time one run earlier, on equal legs. */
  fatigueRatio: number;
}

export type GapCause = 'noRunner' | 'noDistance' | 'noFitness';

export interface Gap {
  legNumber: number;
  cause: GapCause;
  runnerId: string | null;
}

/** Whether a finished leg counts toward its runner's form, or else why not. */
export type FormUse =
  | 'counted'
  | 'leftOut'
  | 'shared'
  | 'setPace'
  | 'noRealStart'
  | 'outOfOrder'
  | 'mistimed'
  | 'noProjection'
  | 'tappedAtHoldEnd';

export interface LegProjection {
  /** From 1. The leg ends at the exchange of the same number. */
  number: number;
  skipped: boolean;
  gap: GapCause | null;
  /** A finished leg's figures have the form that its runner set off on. */
  bestSec: number | null;
  earlySec: number | null;
  bestPaceSecPerKm: number | null;
  earlyPaceSecPerKm: number | null;
  /** Null too where a set pace replaces the formula. On a shared leg, the sum of the two parts. */
  breakdown: Breakdown | null;
  /** The runner's form going into this leg. */
  form: Form;
  startAt: number | null;
  earlyStartAt: number | null;
  /** `startAt` is the team's start, a real handoff, a restart, or the end of a hold that follows one of those. */
  isStartKnown: boolean;
  /** A hold delays the leg, and `startAt` is its `holdEndsAt`. */
  isHeld: boolean;
  earlyArrivalAt: number | null;
  bestArrivalAt: number | null;
  likely: LikelyArrival | null;
  /** The recorded time that later legs chain from. For a mistimed record it is a stand-in, so it is never shown. */
  arrivedAt: number | null;
  /** The recorded time to show. Null for a mistimed record. */
  actualArrivalAt: number | null;
  /** Needs a real time at the leg's own start, and an arrival after it. */
  actualSec: number | null;
  actualPaceSecPerKm: number | null;
  /** Actual less best, so above 0 is slower. */
  varianceSec: number | null;
  /** Null until the leg is finished. */
  formUse: FormUse | null;
}

export interface Projection {
  /** The actual start if one was recorded, else the team's start time. */
  startAt: number;
  /** Leg n is at index n - 1. */
  legs: readonly LegProjection[];
  /** The exchange of the latest real handoff, or 0. */
  reached: number;
  /** The last leg that is run. */
  finish: LegProjection | null;
  /** By runner, for those with a leg that counts. */
  forms: ReadonlyMap<string, Form>;
  /** The gaps past the latest real handoff, in course order. Earlier ones block nothing any more. */
  gaps: readonly Gap[];
  trend: Trend;
}
