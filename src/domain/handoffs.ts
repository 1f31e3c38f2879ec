// What recording, correcting and withdrawing a handoff writes to the log, and the checks that forms make first.
import { getNextLogicalTimestamp } from '@shared/change';
import { newRow } from '@shared/ids';
import type { Handoff, HandoffKind, Patch, Team } from './entities';
import { getFinishNumber, getLegStartTimes, getRealHandoff } from './race';

/** Records of one exchange that are at most this far apart describe the same handoff. */
const SAME_HANDOFF_MS = 2 * 60_000;

const getLegId = (team: Team, exchangeNumber: number) => team.legs[exchangeNumber - 1]?.id ?? null;

/** `index` tells apart several records that one change creates. */
export const buildRecordPatch = (
  team: Team,
  exchangeNumber: number,
  at: number,
  kind: HandoffKind,
  index = 0,
): Patch<'handoffs'> => ({
  table: 'handoffs',
  id: newRow(index),
  set: { legId: getLegId(team, exchangeNumber), at, kind },
});

export const buildDeleteRecordPatch = (recordId: string): Patch => ({
  table: 'handoffs',
  id: recordId,
  set: { deleted: true },
});

/** Moves a record to `exchangeNumber` without changing its time. */
export const buildMoveRecordPatch = (team: Team, recordId: string, exchangeNumber: number): Patch => ({
  table: 'handoffs',
  id: recordId,
  set: { legId: getLegId(team, exchangeNumber) },
});

export const isWithdrawn = ({ recordStatus }: Pick<Handoff, 'recordStatus'>): boolean =>
  recordStatus === 'deleted' || recordStatus === 'reopened';

const listLiveRecords = (team: Team, exchangeNumber: number): Handoff[] =>
  team.records.filter((record) => record.exchangeNumber === exchangeNumber && !isWithdrawn(record));

/** The records at an exchange that a person made, as opposed to estimates. */
export const listRealRecords = (team: Team, exchangeNumber: number): Handoff[] =>
  listLiveRecords(team, exchangeNumber).filter(({ kind }) => kind !== 'estimate');

/** `record` and the other records of the same handoff, such as a second phone's tap. */
export const listRecordsOfSameHandoff = (team: Team, record: Handoff): Handoff[] =>
  listRealRecords(team, record.exchangeNumber).filter(
    ({ at }) => Math.abs(at - record.at) <= SAME_HANDOFF_MS,
  );

/** Withdraws every finish record created before `now`, including any that has yet to reach this phone. */
export function buildReopenPatches(team: Team, now: number): Patch[] {
  const finishLeg = team.legs[getFinishNumber(team) - 1];
  const reopenedAt = getNextLogicalTimestamp(now, team.changes.at(-1)?.logicalTimestamp ?? 0);
  return finishLeg ? [{ table: 'legs', id: finishLeg.id, set: { reopenedAt } }] : [];
}

/** The nearest real handoff before (-1) or after (1) an exchange, unless a restart lies between the two. */
function findChainedNeighbor(team: Team, exchangeNumber: number, step: -1 | 1): Handoff | null {
  for (let number = exchangeNumber + step; number >= 0 && number <= team.legs.length; number += step) {
    const legBetween = team.legs[step === 1 ? number - 1 : number];
    if (legBetween && getLegStartTimes(legBetween).leftAt !== null) return null;
    const handoff = getRealHandoff(team, number);
    if (handoff) return handoff;
  }
  return null;
}

/**
 * The real handoff that a time at this exchange would be out of order with, if any. Across a restart there is
 * no order to keep, as the next runner may set off before the last one is in.
 */
export function findOrderConflict(team: Team, exchangeNumber: number, at: number): Handoff | null {
  const before = findChainedNeighbor(team, exchangeNumber, -1);
  if (before && at <= before.at) return before;
  const after = findChainedNeighbor(team, exchangeNumber, 1);
  return after && at >= after.at ? after : null;
}

/** A losing tap so far from the winner that a lead should choose between them. */
export function findRivalTap(team: Team, exchangeNumber: number): Handoff | null {
  const winner = team.handoffs[exchangeNumber];
  if (winner?.kind !== 'tap') return null;
  return (
    listLiveRecords(team, exchangeNumber).find(
      ({ recordStatus, at }) => recordStatus === 'duplicate' && at - winner.at > SAME_HANDOFF_MS,
    ) ?? null
  );
}

/** The exchanges that can be recorded, in order: the start, then the end of each leg that is run. */
export const listRecordableExchanges = (team: Team): number[] =>
  team.legs.length === 0
    ? []
    : [0, ...team.legs.filter(({ skipped }) => !skipped).map(({ number }) => number)];

/** The run of exchanges with no time at all that ends just before this one. The start is never asked for. */
export function listMissingExchanges(team: Team, exchangeNumber: number): number[] {
  const earlier = listRecordableExchanges(team).filter((number) => number < exchangeNumber);
  return earlier.slice(earlier.findLastIndex((number) => number === 0 || team.handoffs[number]) + 1);
}
