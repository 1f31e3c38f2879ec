// What the pace model assumes before any leg is finished, in units of log(actual ÷ formula).
// docs/projection.md lists which values `npm run -s backtest -- --fit` fits, and which are chosen.
import type { Race } from '@/domain/entities';
import type { Terms } from './terms';

export interface Priors {
  means: Terms;
  deviations: Terms;
  /** One runner's pace relative to the team's. */
  runnerDeviation: number;
  /** The noise of a finished leg that is not an outlier. */
  noiseDeviation: number;
  /** A finished leg further than this from its prediction is an outlier. */
  outlierThreshold: number;
  /** The noise of a future leg. It exceeds `noiseDeviation`, because that leg may be an outlier. */
  legDeviation: number;
  /** Noise that all future legs share and no finished leg reveals, such as a change of weather. */
  conditionsDeviation: number;
}

export const PRIORS: Record<Race['terrain'], Priors> = {
  road: {
    means: { team: 0, fatigue: 0.03, hills: 2.5, night: 0 },
    deviations: { team: 0.07, fatigue: 0.008, hills: 0.3, night: 0 },
    runnerDeviation: 0.06,
    noiseDeviation: 0.04,
    outlierThreshold: 0.15,
    legDeviation: 0.078,
    conditionsDeviation: 0.012,
  },
  trail: {
    means: { team: 0, fatigue: 0.03, hills: 5, night: 0.07 },
    deviations: { team: 0.1, fatigue: 0.02, hills: 1, night: 0.03 },
    runnerDeviation: 0.08,
    noiseDeviation: 0.05,
    outlierThreshold: 0.2,
    legDeviation: 0.09,
    conditionsDeviation: 0.02,
  },
};
