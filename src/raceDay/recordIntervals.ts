// Expected times between exchanges, for checking records against. Unlike the projection, no single record moves them.
import { getMedian } from '@/domain/course/series';
import type { Handoff, Team } from '@/domain/entities';
import { cachePerTeam } from '@/projection/perTeam';
import { projectPlan } from '@/projection/plan';
import { listRealHandoffs } from './earlyRecords';

export type ExchangeTime = Pick<Handoff, 'exchangeNumber' | 'at'>;

/** Keeps the median at the plan while there are too few intervals to outweigh a wrong one. */
const PRIOR_PACE_RATIOS = [1, 1];

/** The planned time from the start to `exchangeNumber`. NaN after a gap, so that every comparison is false. */
export function getPlannedElapsedMs(team: Team, exchangeNumber: number): number {
  if (exchangeNumber === 0) return 0;
  const { startAt, legs } = projectPlan(team);
  return (legs[exchangeNumber - 1]?.bestArrivalAt ?? NaN) - startAt;
}

const getPlannedIntervalMs = (team: Team, from: ExchangeTime, to: ExchangeTime): number =>
  getPlannedElapsedMs(team, to.exchangeNumber) - getPlannedElapsedMs(team, from.exchangeNumber);

/** `medianRatio` is of recorded to planned intervals, so one clock change hardly moves it. */
const getTeamPace = cachePerTeam((team) => {
  const records = listRealHandoffs(team);
  const ratios = records.map((record, index) => {
    const previous = records[index - 1];
    return previous ? (record.at - previous.at) / getPlannedIntervalMs(team, previous, record) : NaN;
  });
  return { medianRatio: getMedian([...PRIOR_PACE_RATIOS, ...ratios.filter(Number.isFinite)]) };
});

/** The planned interval at the team's typical pace so far. Negative if `to` is the earlier exchange, and NaN after a gap. */
export const getExpectedIntervalMs = (team: Team, from: ExchangeTime, to: ExchangeTime): number =>
  getPlannedIntervalMs(team, from, to) * getTeamPace(team).medianRatio;
