import { SECOND_MS } from '@/lib/time';
import { project } from '@/projection/engine';
import { inputOf, readRaces, type SplitRace } from '../backtest/races';
import type { Inspector } from './inspector';

const fromStart = (at: number | null = null) => (at === null ? null : at / SECOND_MS);

const projected = (race: SplitRace) => ({
  legs: project(inputOf(race)).legs.map((leg, index) => ({
    number: race.legs[index]?.number,
    bestSec: leg.bestSec,
    earlySec: leg.earlySec,
    bestArrivalSec: fromStart(leg.bestArrivalAt),
    earlyArrivalSec: fromStart(leg.earlyArrivalAt),
    likelyFromSec: fromStart(leg.likely?.from),
    likelyToSec: fromStart(leg.likely?.to),
  })),
});

export const inspect: Inspector = async (file) =>
  readRaces(file).map((race) => ('error' in race ? race : projected(race)));
