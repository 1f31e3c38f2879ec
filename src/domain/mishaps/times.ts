// Putting right the start, and a time that was filed at the wrong exchange.
import type { Handoff, Member, Patch, Team } from '../entities';
import { deleteRecordPatch, isWithdrawn, moveRecordPatch, recordPatch } from '../handoffs';
import { exchangeAt, ownerOfDevice } from '../race';
import { mayWrite } from '../roles';
import { buildLegStartPatches } from './adjustments';

/** A start that is still to come is a hold on the first leg. A real one takes that hold's place. */
export function startPatches(team: Team, at: number, isToCome: boolean): Patch[] {
  const first = exchangeAt(team, 0).outgoing;
  const hold = first ? buildLegStartPatches(first, { holdEndsAt: isToCome ? at : null }) : [];
  return isToCome ? hold : [recordPatch(team, 0, at, 'correction'), ...hold];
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
