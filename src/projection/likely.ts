// The likely range around a best arrival. docs/projection.md explains the formula and how it was fitted.

/** The legs between the last known time and an arrival, summed up. */
export interface Stretch {
  sec: number;
  /** The sum of each leg's time squared. */
  squares: number;
  /** The same two, over only the legs with no finished leg of their runner's to go by. */
  untriedSec: number;
  untriedSquares: number;
}

export const NO_STRETCH: Stretch = { sec: 0, squares: 0, untriedSec: 0, untriedSquares: 0 };

export const stretchedBy = (stretch: Stretch, sec: number, isUntried: boolean): Stretch => ({
  sec: stretch.sec + sec,
  squares: stretch.squares + sec * sec,
  untriedSec: stretch.untriedSec + (isUntried ? sec : 0),
  untriedSquares: stretch.untriedSquares + (isUntried ? sec * sec : 0),
});

/** Shares of time, for one side of the range. */
export interface Spread {
  /** Each leg's own luck, which partly cancels over many legs. */
  leg: number;
  /** What the whole team shares, such as tiring, which never cancels. */
  team: number;
  /** Doubt about efforts that the race has not yet tested, both one by one and all together. */
  untried: number;
}

export type Spreads = Record<'sooner' | 'later', Spread>;

/** From `npm run -s backtest -- --fit`. */
export const SPREADS: Spreads = {
  sooner: { leg: 0.105, team: 0.02, untried: 0.095 },
  later: { leg: 0.195, team: 0.07, untried: 0.095 },
};

/** Independent errors add as squares. */
export const marginSec = (stretch: Stretch, { leg, team, untried }: Spread): number =>
  Math.sqrt(
    leg * leg * stretch.squares +
      team * team * stretch.sec * stretch.sec +
      untried * untried * (stretch.untriedSquares + stretch.untriedSec * stretch.untriedSec),
  );
