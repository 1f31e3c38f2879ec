import { SECOND_MS } from '@/lib/time';
import { project } from '@/projection/engine';
import { buildSplitInput, readRaces, type SplitRace } from '../backtest/races';
import type { Inspector } from './inspector';

/** A file gives lengths of time and not times of day, so an untimed leg before a tap is taken at its best time. */
function projectSplitRace(race: SplitRace) {
  // NaN from a leg that has neither a time nor a projection, since no later arrival can then be placed.
  let untimedSec = 0;
  let untimedBeforeTapSec = 0;
  function toElapsedSec(at: number | null = null) {
    const sec = (at ?? NaN) / SECOND_MS + untimedBeforeTapSec;
    return Number.isNaN(sec) ? null : sec;
  }
  const legs = project(buildSplitInput(race)).legs.map((leg, index) => {
    const values = {
      number: race.legs[index]?.number,
      bestSec: leg.bestSec,
      earlySec: leg.earlySec,
      bestArrivalSec: toElapsedSec(leg.bestArrivalAt),
      earlyArrivalSec: toElapsedSec(leg.earlyArrivalAt),
      likelySec: toElapsedSec(leg.likely?.at),
      likelyFromSec: toElapsedSec(leg.likely?.from),
      likelyToSec: toElapsedSec(leg.likely?.to),
    };
    if (leg.actualArrivalAt === null) untimedSec += leg.bestSec ?? NaN;
    else untimedBeforeTapSec = untimedSec;
    return values;
  });
  return { legs };
}

export const inspect: Inspector = async (file) =>
  readRaces(file).map((race) => ('error' in race ? race : projectSplitRace(race)));
