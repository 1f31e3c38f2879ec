// Putting right the start, and a time that was filed at the wrong exchange.
import type { Handoff, Member, Patch, Team } from '../entities';
import { deleteRecordPatch, isWithdrawn, moveRecordPatch, recordPatch } from '../handoffs';
import { exchangeAt, ownerOfDevice } from '../race';
import { mayWrite } from '../roles';
import { buildLegStartPatches } from './adjustments';

/** If `isInFuture`, holds the first leg until `at`. Otherwise records `at` as the start and clears that hold. */
export function buildRaceStartPatches(team: Team, at: number, isInFuture: boolean): Patch[] {
  const firstLeg = exchangeAt(team, 0).outgoing;
  const holdPatches = firstLeg ? buildLegStartPatches(firstLeg, { holdEndsAt: isInFuture ? at : null }) : [];
  return isInFuture ? holdPatches : [recordPatch(team, 0, at, 'correction'), ...holdPatches];
}

/** A time filed too far along had the exchanges before it estimated. Nobody has reached those yet. */
export function refilePatches(team: Team, me: Member, record: Handoff, to: number): Patch[] {
  const estimates = team.records
    .filter((other) => other.kind === 'estimate' && !isWithdrawn(other))
    .filter(({ exchangeNumber }) => exchangeNumber > to && exchangeNumber < record.exchangeNumber)
    .filter(({ id, device }) =>
      mayWrite(me.role, deleteRecordPatch(id), () => ownerOfDevice(team, device)?.id === me.id),
    );
  return [moveRecordPatch(team, record.id, to), ...estimates.map(({ id }) => deleteRecordPatch(id))];
}
