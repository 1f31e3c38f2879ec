// Every bound on stored values and on a team's size, for forms, phones and the server alike.

export interface Bounds {
  min: number;
  max: number;
}

/** Both ends are allowed. */
export const bounds = {
  effortKm: { min: 1, max: 50 },
  effortPaceSecPerKm: { min: 180, max: 720 },
  legKm: { min: 0.001, max: 30 },
  /** A pace set for one leg may be a walk. */
  legPaceSecPerKm: { min: 150, max: 1800 },
  climbM: { min: 0, max: 10_000 },
  heightM: { min: -1000, max: 9000 },
  latitude: { min: -90, max: 90 },
  longitude: { min: -180, max: 180 },
  tempC: { min: -60, max: 60 },
  driveMin: { min: 0, max: 600 },
  bufferPct: { min: 0, max: 50 },
  legsPerTurn: { min: 1, max: 3 },
  /** A runner's cap on their total distance. */
  maxKm: { min: 1, max: 1000 },
  /** Milliseconds since 1970, up to the end of the year 9999. */
  instant: { min: 0, max: 253_402_300_799_999 },
} as const satisfies Record<string, Bounds>;

export const limits = {
  legs: 400,
  members: 60,
  changes: 10_000,
  changeBytes: 512 * 1024,
  nameChars: 80,
  placeChars: 160,
  noteChars: 500,
  phoneChars: 40,
  profilePoints: 64,
} as const;
