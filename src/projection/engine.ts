// Projects a whole race in one pass along the course, chaining arrivals from the last known time.
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { type Form, formAfter, FRESH_FORM } from './form';
import { getLegDuration } from './legDuration';
import { estimateLikelyArrivals } from './likely/arrivals';
import type { FormUse, Gap, GapCause, LegInput, LegProjection, Projection, RaceInput } from './types';

/** An arrival within this offset of the next leg's `holdEndsAt` was probably tapped when the held runner left. */
const HOLD_END_WINDOW_MS = { from: -MINUTE_MS, to: 3 * MINUTE_MS };

function getGapCause(leg: LegInput): GapCause | null {
  if (leg.skipped) return null;
  if (leg.runnerId === null) return 'noRunner';
  if (!leg.distanceKm) return 'noDistance';
  return leg.effort || leg.paceSecPerKm ? null : 'noFitness';
}

/** If an `arrivedAt` is not after the previous one, either may be wrong, so both exchange numbers are returned. */
function findOutOfOrderExchanges({ startAt, legs }: RaceInput): Set<number | null> {
  const outOfOrderExchanges = new Set<number | null>();
  let last: { at: number; exchange: number | null } = { at: startAt, exchange: 0 };
  legs.forEach(({ leftAt = null, holdEndsAt = null, arrivedAt }, index) => {
    // A restart may send a runner off before the last one is in, so nothing before it is compared.
    if (leftAt !== null) last = { at: leftAt, exchange: null };
    if (holdEndsAt !== null && holdEndsAt > last.at) last = { at: holdEndsAt, exchange: null };
    if (arrivedAt === null) return;
    if (arrivedAt <= last.at) outOfOrderExchanges.add(last.exchange).add(index + 1);
    last = { at: arrivedAt, exchange: index + 1 };
  });
  return outOfOrderExchanges;
}

/** The last known time. `trust` says whether the leg that starts next can be timed from it. */
interface Anchor {
  at: number;
  trust: 'counted' | 'noRealStart' | 'outOfOrder';
}

/** False for a runner who was not due until the hold's end, and so cannot have waited. */
function isTappedAtHoldEnd({ arrivedAt }: LegInput, nextLeg: LegInput | undefined, dueAt: number): boolean {
  const holdEndsAt = nextLeg?.holdEndsAt ?? null;
  if (arrivedAt === null || holdEndsAt === null || holdEndsAt - dueAt <= HOLD_END_WINDOW_MS.to) return false;
  const offsetMs = arrivedAt - holdEndsAt;
  return offsetMs > HOLD_END_WINDOW_MS.from && offsetMs <= HOLD_END_WINDOW_MS.to;
}

function getFormUse(
  leg: LegInput,
  nextLeg: LegInput | undefined,
  { at, trust }: Anchor,
  isEndOutOfOrder: boolean,
  unadjustedSec = 0,
): FormUse {
  if (leg.actualArrivalAt === null) return 'mistimed';
  if (isEndOutOfOrder) return 'outOfOrder';
  if (trust !== 'counted') return trust;
  if (leg.firstPart) return 'shared';
  if (leg.paceSecPerKm) return 'setPace';
  if (unadjustedSec === 0) return 'noProjection';
  if (isTappedAtHoldEnd(leg, nextLeg, at + unadjustedSec * SECOND_MS)) return 'tappedAtHoldEnd';
  return leg.outOfForm ? 'leftOut' : 'counted';
}

const getTimeAfter = ({ at }: Anchor, sec: number | null, share = 1) =>
  sec === null ? null : at + sec * share * SECOND_MS;

export function project(race: RaceInput): Projection {
  const earlyShare = 1 - race.bufferPct / 100;
  const outOfOrderExchanges = findOutOfOrderExchanges(race);
  const forms = new Map<string, Form>();
  let gaps: Gap[] = [];
  let anchor: Anchor = { at: race.startAt, trust: 'counted' };
  // Null once a gap has broken the chain.
  let chainSec: number | null = 0;
  let isStartKnown = true;

  const legs = race.legs.map((leg, index): LegProjection => {
    const { runnerId, arrivedAt, leftAt = null, holdEndsAt = null, skipped = false } = leg;
    const { actualArrivalAt = arrivedAt } = leg;
    const number = index + 1;
    if (leftAt !== null) {
      anchor = { at: leftAt, trust: 'counted' };
      chainSec = 0;
      isStartKnown = true;
    }
    const isHeld = holdEndsAt !== null && holdEndsAt > (getTimeAfter(anchor, chainSec) ?? Infinity);
    if (isHeld) {
      // `holdEndsAt` is only a lower bound, so the start stays a projection until the incoming arrival is recorded.
      anchor = { at: holdEndsAt, trust: isStartKnown ? 'counted' : 'noRealStart' };
      chainSec = 0;
    }
    const gap = getGapCause(leg);
    const form = (runnerId !== null && forms.get(runnerId)) || FRESH_FORM;
    const time = getLegDuration(leg, forms);
    const toEnd = chainSec === null || !time ? null : chainSec + time.sec;
    const earlyArrivalAt = getTimeAfter(anchor, toEnd, earlyShare);
    const isFinished = arrivedAt !== null && !skipped;
    const isTimed = isFinished && anchor.trust !== 'noRealStart' && arrivedAt > anchor.at;
    const actualSec = isTimed && actualArrivalAt !== null ? (actualArrivalAt - anchor.at) / SECOND_MS : null;
    const unadjustedSec = time?.breakdown?.unadjustedSec;
    const projected: LegProjection = {
      number,
      skipped,
      gap,
      bestSec: time && time.sec,
      earlySec: time && time.sec * earlyShare,
      bestPaceSecPerKm: time && time.sec / time.km,
      earlyPaceSecPerKm: time && (time.sec * earlyShare) / time.km,
      breakdown: time && time.breakdown,
      form,
      startAt: getTimeAfter(anchor, chainSec),
      earlyStartAt: getTimeAfter(anchor, chainSec, earlyShare),
      isStartKnown,
      isHeld,
      earlyArrivalAt,
      bestArrivalAt: getTimeAfter(anchor, toEnd),
      likely: null,
      arrivedAt,
      actualArrivalAt,
      actualSec,
      actualPaceSecPerKm: actualSec && leg.distanceKm ? actualSec / leg.distanceKm : null,
      varianceSec: actualSec !== null && time ? actualSec - time.sec : null,
      formUse: isFinished
        ? getFormUse(leg, race.legs[index + 1], anchor, outOfOrderExchanges.has(number), unadjustedSec)
        : null,
    };

    if (projected.formUse === 'counted' && runnerId !== null && actualSec && unadjustedSec)
      forms.set(runnerId, formAfter(form, actualSec / unadjustedSec));
    if (arrivedAt !== null) {
      anchor = { at: arrivedAt, trust: outOfOrderExchanges.has(number) ? 'outOfOrder' : 'counted' };
      chainSec = 0;
      isStartKnown = true;
      gaps = [];
    } else {
      // After a skipped leg too: the drive round it is no part of the next runner's time.
      anchor = { at: anchor.at, trust: 'noRealStart' };
      if (!skipped) {
        chainSec = toEnd;
        isStartKnown = false;
      }
      if (gap) gaps.push({ legNumber: number, cause: gap, runnerId });
    }
    return projected;
  });

  const { arrivals, trend } = estimateLikelyArrivals(race, legs);
  legs.forEach((leg, index) => (leg.likely = arrivals[index] ?? null));

  const reached = legs.findLast(({ arrivedAt }) => arrivedAt !== null)?.number ?? 0;
  const finish = legs.findLast(({ skipped }) => !skipped) ?? null;
  return { startAt: race.startAt, legs, reached, finish, forms, gaps, trend };
}
