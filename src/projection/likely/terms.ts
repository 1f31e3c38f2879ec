// Vectors and matrices over the four terms that the whole team shares.

export interface Terms<Value = number> {
  /** The team's pace relative to its efforts. Its feature is 1 on every leg. */
  team: Value;
  /** Slowing per earlier run. Its feature is the runner's number of earlier runs. */
  fatigue: Value;
  /** The cost of hills beyond the formula's. Its feature is the log of the formula's hill factor. */
  hills: Value;
  /** Slowing in the dark. Its feature is 1 on a night leg. */
  night: Value;
}

export type Matrix = Terms<Terms>;

export const ZERO_TERMS: Terms = { team: 0, fatigue: 0, hills: 0, night: 0 };

export const getDotProduct = (a: Terms, b: Terms): number =>
  a.team * b.team + a.fatigue * b.fatigue + a.hills * b.hills + a.night * b.night;

/** Returns `a + b × scale`. */
export const addScaled = (a: Terms, b: Terms, scale: number): Terms => ({
  team: a.team + b.team * scale,
  fatigue: a.fatigue + b.fatigue * scale,
  hills: a.hills + b.hills * scale,
  night: a.night + b.night * scale,
});

export const multiplyMatrix = (matrix: Matrix, vector: Terms): Terms => ({
  team: getDotProduct(matrix.team, vector),
  fatigue: getDotProduct(matrix.fatigue, vector),
  hills: getDotProduct(matrix.hills, vector),
  night: getDotProduct(matrix.night, vector),
});

/** Returns `matrix + vector × vectorᵀ × scale`. */
export const addOuterProduct = (matrix: Matrix, vector: Terms, scale: number): Matrix => ({
  team: addScaled(matrix.team, vector, vector.team * scale),
  fatigue: addScaled(matrix.fatigue, vector, vector.fatigue * scale),
  hills: addScaled(matrix.hills, vector, vector.hills * scale),
  night: addScaled(matrix.night, vector, vector.night * scale),
});

/** The covariance of independent terms with these standard deviations. */
export const createCovariance = ({ team, fatigue, hills, night }: Terms): Matrix => ({
  team: { ...ZERO_TERMS, team: team ** 2 },
  fatigue: { ...ZERO_TERMS, fatigue: fatigue ** 2 },
  hills: { ...ZERO_TERMS, hills: hills ** 2 },
  night: { ...ZERO_TERMS, night: night ** 2 },
});
