// The likely range around a best arrival. docs/projection.md explains the formula and how it was fitted.

/** The legs between the last known time and an arrival, summed up. */
export interface Stretch {
  sec: number;
  /** The sum of each leg's time squared. */
  squares: number;
  /** The same two, over only the legs of runners with no finished leg to go by. */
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
  untriedLeg: number;
  untriedTeam: number;
}

export const SPREADS: Record<'sooner' | 'later', Spread> = {
  sooner: { leg: 0.11, team: 0.01, untriedLeg: 0.1, untriedTeam: 0.1 },
  later: { leg: 0.15, team: 0.07, untriedLeg: 0.1, untriedTeam: 0.1 },
};

/** Independent errors add as squares. */
export const marginSec = (stretch: Stretch, spread: Spread): number =>
  Math.sqrt(
    spread.leg ** 2 * stretch.squares +
      (spread.team * stretch.sec) ** 2 +
      spread.untriedLeg ** 2 * stretch.untriedSquares +
      (spread.untriedTeam * stretch.untriedSec) ** 2,
  );
