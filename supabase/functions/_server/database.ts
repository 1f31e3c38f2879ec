// The functions' own client, and the SQL functions that it may call. Each call is one transaction.
import { createClient } from '@supabase/supabase-js';
import {
  type Registration,
  isErrorCode,
  type NewPhone,
  type NewRace,
  type PushReply,
} from '../_shared/api.ts';
import type { Change, Draft } from '../_shared/change.ts';
import type { Candidate } from '../_shared/winner.ts';
import { ApiError } from './apiError.ts';
import { getRequiredSetting } from './runtime.ts';

export const admin = createClient(
  getRequiredSetting('SUPABASE_URL'),
  JSON.parse(getRequiredSetting('SUPABASE_SECRET_KEYS')).default,
  { auth: { persistSession: false, autoRefreshToken: false } },
);

/** `stamp` and `madeAt` are the stored names of `logicalTimestamp` and `createdAt`. */
type StoredDraft = Pick<Draft, 'device' | 'seq' | 'patches'> & { stamp: number; madeAt: number };

export interface Delivered extends Omit<Change, 'bytes' | 'patches'> {
  bytes: string;
  patches: object[];
  subject: string | null;
  isTapOrUndo: boolean;
  acceptanceToken?: string;
}

/** Public keys in base64. */
export type KeysByDevice = Record<number, string>;

export type TeamKeys = Record<'teamId' | 'signingKey' | 'serverKey' | 'teamSecret', string>;

export interface Pushed extends PushReply {
  hasDrafts: boolean;
  needsReplay: boolean;
  /** Accounts that were deleted, and that a restore has brought back. */
  deletedAccountIds: string[];
  pushNumber: number;
  contested: (Candidate & { duplicate: boolean })[][];
}

/** Degrees Celsius by the hour, in seconds since 1970. */
export type Temperatures = Record<number, number>;

type Person = { id: string; email?: string; displayName: string };
type InTeam = { caller: string; team: string };
type LegHours = InTeam & { hours: Record<string, number> };

interface Procedures {
  unsigned_changes(args: { team?: string }): {
    teams: { teamId: string; signingKey: string; drafts: StoredDraft[] }[];
  };
  publish_signed(args: { team: string; signed: Record<number, string> }): void;
  get_team_access(args: InTeam): { keys: KeysByDevice | null; wasEverMember: boolean };
  derive_team_keys(args: { team: string }): { candidates: Pick<TeamKeys, 'signingKey' | 'teamSecret'>[] };
  insert_team(args: { keys: TeamKeys }): void;
  link_membership(args: { person: Person; team: string; device_number: number }): {
    revocation: string | null;
  };
  read_log(args: { team: string }): { changes: string[] };
  replay_log(args: { team: string; push_number: number; log: { changes: Delivered[] } }): void;
  push_changes(args: InTeam & { batch: { changes: Delivered[] } }): Pushed;
  mark_duplicates(args: { team: string; push_number: number; marks: Record<string, boolean> }): void;
  create_team(args: {
    person: Person;
    phone: NewPhone;
    plan: { teamName: string; race: NewRace; legCount: number };
    keys: TeamKeys;
  }): Registration;
  join_team(args: { person: Person; phone: NewPhone; code: string }): Registration | { error: 'wrongCode' };
  admit_phone(args: InTeam & { phone: NewPhone }): Registration;
  replace_invite_code(args: InTeam & { old_code: string }): { inviteCode: string };
  rename_person(args: { person: Person }): void;
  claim_entry(args: InTeam & { entry_id: string; member_id?: string }): void;
  unclaim_entry(args: InTeam & { entry_id: string; van_before_claim?: number }): void;
  leave_team(args: InTeam): void;
  erase_account(args: { caller: string }): void;
  erase_audit_trail(args: { caller: string }): void;
  places_to_fetch(args: LegHours): { places: string[] };
  cache_forecasts(args: { by_place: Record<string, Temperatures> }): void;
  record_forecast(args: LegHours): { legsUpdated: number };
}

export async function call<Name extends keyof Procedures>(
  name: Name,
  args: Parameters<Procedures[Name]>[0],
): Promise<ReturnType<Procedures[Name]>> {
  const { data, error } = await admin.rpc<string, object>(name, args);
  if (!error) return data;
  // The error's details can quote a row, and so a name. They stay out of the function's log.
  throw isErrorCode(error.message)
    ? new ApiError(error.message)
    : new Error(`${name} failed with ${error.code}: ${error.message}`);
}
