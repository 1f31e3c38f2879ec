// A team as the app reads it, derived from the change log. Times are milliseconds since 1970; measures are metric.
import type { Change } from '@shared/change';
import type { Role, Row, Van } from '@shared/tables';
import type { RecordStatus } from '@shared/winner';

export type { HandoffKind, Patch, Role, Van } from '@shared/tables';

/** `runningOrder` holds listed members only: claims are followed, and those who have gone are left out. */
export type Race = Omit<Row<'race'>, 'finishName' | 'finishLat' | 'finishLon'>;
export type RaceStatus = 'planning' | 'live' | 'finished';

export type Effort = Omit<Row<'fitness'>, 'deleted'>;

export interface Fitness extends Effort {
  updatedBy: string | null;
  updatedAt: number;
}

export interface Member {
  id: string;
  /** Unique among listed members. Empty until the change that holds it arrives, and after erasure. */
  name: string;
  role: Role;
  /** Always 1 unless `race.vanCount` is 2. */
  van: Van;
  hasAccount: boolean;
  hasLeft: boolean;
  outFromLeg: number | null;
  isDriver: boolean;
  isPinned: boolean;
  /** The roster entry that this member claimed. It is folded into the member and not listed itself. */
  claimedEntry: { id: string; name: string } | null;
  fitness: Fitness | null;
  contact: Row<'contacts'>;
  preferences: Row<'preferences'>;
}

/** `runnerId` follows claims. A former member keeps the legs that they finished, and their others have no runner. */
export interface Leg extends Omit<Row<'legs'>, 'deleted' | 'exchangeName' | 'startLat' | 'startLon'> {
  id: string;
  /** From 1. The leg ends at the exchange of the same number. */
  number: number;
}

export interface Handoff extends Pick<Row<'handoffs'>, 'legId' | 'at' | 'kind'> {
  id: string;
  /** 0 is the start, and the last is the finish. */
  exchangeNumber: number;
  recordStatus: RecordStatus;
  device: number;
  /** When the record was entered, by its author's clock. */
  createdAt: number;
  /** Set only by `clampMistimedRecords`, which replaces `at`: the handoff's real time, or null if that is unknown. */
  actualAt?: number | null;
}

/** A live record whose leg does not exist, because the change that added the leg was rejected or has not arrived. */
export type OrphanedRecord = Pick<Handoff, 'id' | 'at'>;

export interface Device extends Row<'devices'> {
  number: number;
}

/** How far the clock that made a record was ahead of this phone's. */
export interface ClockSkew {
  /** A lower bound unless `isExact`, since a delay in delivery hides as much of the skew. */
  ms: number;
  isExact: boolean;
}

export interface Team {
  name: string;
  inviteCode: string;
  race: Race;
  /** Current members and unclaimed roster entries, oldest first. */
  members: readonly Member[];
  /** The same people. An id that is missing here is a former member's. */
  membersById: ReadonlyMap<string, Member>;
  /** Those who left or were removed. */
  formerMembersById: ReadonlyMap<string, Member>;
  /** In running order: leg n is at index n - 1. */
  legs: readonly Leg[];
  /** The record that counts for each exchange, by exchange number. It may be an estimate. */
  handoffs: readonly (Handoff | null)[];
  /** Every record, whatever its status, in exchange order. */
  records: readonly Handoff[];
  orphanedRecords: readonly OrphanedRecord[];
  devices: ReadonlyMap<number, Device>;
  /** The changes that have effect, in logical timestamp order. A copy from a summary has no `bytes`. */
  changes: readonly Change[];
  /** By record id. Local to this phone, and never derived from `changes`. `attachClockSkews` sets it on a copy. */
  clockSkews?: ReadonlyMap<string, ClockSkew>;
}
