// Turns a run of points into a leg's figures, one point at a time.
import { roundTo } from '@/lib/number';
import { metresBetween, type Point } from '../coordinates';

/** A rise or fall counts once it reaches this, so that the jitter in recorded heights does not add up to a hill. */
const HYSTERESIS_M = 2;
const PROFILE_POINTS = 40;
/** Points further apart than this, on average, are turn cues: the lines between them cut every bend. */
const SPARSE_STEP_M = 300;

export interface Route {
  distanceKm: number;
  start: Point;
  end: Point;
  /** Null where the file has no heights. `profile` holds heights at even steps. */
  hills: { gainM: number; lossM: number; profile: number[] } | null;
  isSparse: boolean;
}

export class RouteMeter {
  private points = 0;
  private metres = 0;
  private gainM = 0;
  private lossM = 0;
  private start: Point | null = null;
  private end: Point | null = null;
  private previous: Point | null = null;
  private levelM: number | null = null;
  private readonly heightsM: number[] = [];
  private readonly heightsAtM: number[] = [];

  /** Neither distance nor climb is counted across the gap between two segments. */
  breakSegment(): void {
    // The last small step counts too, so that gain less loss is the true change in height.
    if (this.levelM !== null) this.climbTo(this.heightsM.at(-1) ?? this.levelM);
    this.previous = null;
    this.levelM = null;
  }

  add(point: Point, heightM: number | null): void {
    if (this.previous) this.metres += metresBetween(this.previous, point);
    this.points++;
    this.start ??= point;
    this.previous = this.end = point;
    if (heightM === null) return;
    this.heightsM.push(heightM);
    this.heightsAtM.push(this.metres);
    this.levelM ??= heightM;
    if (Math.abs(heightM - this.levelM) >= HYSTERESIS_M) this.climbTo(heightM);
  }

  /** Null with no points. */
  route(): Route | null {
    this.breakSegment();
    const { start, end, metres, heightsM } = this;
    if (!start || !end) return null;
    // Some planners write 0 for every height that they do not know.
    const hasHeights = heightsM.length > 1 && heightsM.some((heightM) => heightM !== 0);
    return {
      distanceKm: roundTo(metres / 1000, 4),
      start,
      end,
      hills: hasHeights
        ? { gainM: roundTo(this.gainM, 1), lossM: roundTo(this.lossM, 1), profile: this.profile() }
        : null,
      isSparse: metres / this.points > SPARSE_STEP_M,
    };
  }

  private climbTo(heightM: number): void {
    const riseM = heightM - (this.levelM ?? heightM);
    if (riseM > 0) this.gainM += riseM;
    else this.lossM -= riseM;
    this.levelM = heightM;
  }

  private profile(): number[] {
    const { heightsM, heightsAtM } = this;
    let next = 1;
    return Array.from({ length: PROFILE_POINTS }, (_, step) => {
      const atM = (this.metres * step) / (PROFILE_POINTS - 1);
      while (next < heightsM.length - 1 && (heightsAtM[next] ?? 0) < atM) next++;
      const [fromM = 0, toM = 0] = heightsAtM.slice(next - 1, next + 1);
      const [before = 0, after = 0] = heightsM.slice(next - 1, next + 1);
      const share = toM > fromM ? Math.min(1, Math.max(0, (atM - fromM) / (toM - fromM))) : 0;
      return roundTo(before + (after - before) * share);
    });
  }
}
