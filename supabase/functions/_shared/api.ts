// What the app and the server say to each other: four Edge Functions and four selects. Bytes travel as base64.
// Every call is safe to repeat, so a lost reply is answered by sending the same request again.
import type { SupabaseClient } from '@supabase/supabase-js';
import type { DevicePlatform, Role, Row, TombstoneReason } from './tables.ts';

export const INVITE_CODE_LENGTH = 6;
export const MAX_CHANGES_PER_PUSH = 50;
export const MAX_PAGE_SIZE = 500;
/** On every reply of a function. It distinguishes the reply from one by a gateway or a captive portal. */
export const FUNCTION_HEADER = 'x-legwork-function';

/** Letter case, spaces and dashes do not matter in a typed code. */
export const tidyInviteCode = (typed: string): string => typed.replace(/[\s-]/g, '').toUpperCase();

/** A function that fails answers `{ error }` with this status. */
export const errorStatuses = {
  badRequest: 400,
  signedOut: 401,
  /** The database has no such membership. That does not prove a removal, since it may have been restored. */
  notMember: 403,
  /** The caller deleted it, by leaving as its last member with an account. */
  teamDeleted: 410,
  /**
   * Someone else deleted the team, or a restore has lost both it and its signing key. A push without a `proof` also gets
   * this in place of `notMember`, on which release 1.0.0 erases its copy of the team.
   */
  teamMissing: 404,
  notCaptain: 403,
  /** A captain removed the caller, and has not replaced the code since. */
  wasRemoved: 403,
  wrongCode: 404,
  /** The roster entry, or the member to link it to, is not on the server's roster. */
  notOnRoster: 404,
  /** Someone else claimed the entry first. */
  entryTaken: 409,
  /** The member has already claimed another entry. */
  alreadyLinked: 409,
  lastCaptain: 409,
  teamFull: 409,
  logFull: 409,
  tooManyTeams: 409,
  /** Ten wrong codes within an hour. */
  tooManyGuesses: 429,
  serverFault: 500,
  /** The operator has set no forecast source. */
  noForecastSource: 501,
  forecastFailed: 502,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const isErrorCode = (text: string): text is ErrorCode => Object.hasOwn(errorStatuses, text);

/** Make a new key for each registration and keep it until the reply comes: it is how a repeat is recognised. */
export interface NewPhone {
  publicKey: string;
  platform: DevicePlatform;
}

/** With the phone's secret key, these are its credentials. The team itself arrives by a pull from 0. */
export interface Registration {
  teamId: string;
  serverKey: string;
  teamSecret: string;
  memberId: string;
  device: number;
}

export type NewRace = Pick<Row<'race'>, 'name' | 'startAt' | 'teamStartAt' | 'timeZone' | 'bufferPct'> &
  Partial<Pick<Row<'race'>, 'terrain' | 'vanCount'>>;

/** What was done is in the team's log by the time this arrives. */
export type Done = Record<string, never>;

interface Call<Request, Reply = Done> {
  request: Request;
  reply: Reply;
}

export interface JoinActions {
  /** The caller becomes captain of a team with `legCount` draft legs. `displayName` is kept for the account. */
  create: Call<
    { teamName: string; race: NewRace; legCount: number; displayName: string; phone: NewPhone },
    Registration
  >;
  /** The caller becomes a runner in van 1. For someone who is already a member it only admits the phone. */
  join: Call<{ code: string; displayName: string; phone: NewPhone }, Registration>;
  /** A member's new phone. */
  admit: Call<{ teamId: string; phone: NewPhone }, Registration>;
  /** Without `memberId` the caller claims the entry. A captain may link it to any member with an account. */
  claim: Call<{ teamId: string; entryId: string; memberId?: string }>;
  /** Captains only. */
  unclaim: Call<{ teamId: string; entryId: string }>;
  /** Captains only. Does nothing unless `oldCode` is still the team's. */
  replaceCode: Call<{ teamId: string; oldCode: string }, { inviteCode: string }>;
  /** The last captain must hand over first, unless nobody else has an account: then the team is deleted. */
  leave: Call<{ teamId: string }>;
  /** Changes the account's display name, and the caller's name in each of their teams. */
  rename: Call<{ displayName: string }>;
}

export type JoinAction = keyof JoinActions;
export type JoinRequest<A extends JoinAction = JoinAction> = {
  [K in A]: { action: K } & JoinActions[K]['request'];
}[A];
export type JoinReply<A extends JoinAction = JoinAction> = JoinActions[A]['reply'];

export type Verdict =
  /** The server holds these very bytes. */
  | { verdict: 'applied'; acceptanceToken: LogRow['acceptanceToken'] }
  /** Its tombstone is in the log, and the next pull brings it. */
  | { verdict: 'refused'; reason: TombstoneReason }
  /** A row that it edits has not arrived, its format is newer, or a transient error occurred. Send it again later. */
  | { verdict: 'notYet' }
  /** Another change, `held`, already has its id. */
  | { verdict: 'displaced'; held: string }
  /** Unreadable, or not signed by a registered device. Nothing is stored or tombstoned. */
  | { verdict: 'discarded' };

/** Shows that the caller's phone was registered, whatever the database now holds. */
export interface MembershipProof {
  device: number;
  /** The server's changes that added the member and registered the device: one or two. */
  registration: string[];
  /** By `signDeviceProof`. */
  signature: string;
  /** For the account, if it has none. */
  displayName: string;
}

/** Changes in logical timestamp order. With none, a push only asks whether the caller is still a member. */
export interface PushRequest {
  teamId: string;
  changes: string[];
  /** By change id, for those that the server has accepted before. */
  acceptanceTokens?: Record<string, string>;
  proof?: MembershipProof;
}

export interface PushReply {
  /** One for each change, in the order sent. */
  verdicts: Verdict[];
  /** False once the caller has left or been removed. What they deliver is judged all the same. */
  isMember: boolean;
  /** In reply to a `proof`: the server's change that revoked that device, if any. */
  revocation?: string | null;
}

/** `at` is when the leg is expected to be run. Its place is its start, as the server has it. */
export interface ForecastRequest {
  teamId: string;
  legs: { id: string; at: number }[];
}

export interface ForecastReply {
  /** To be shown beside forecast temperatures. */
  credit: string | null;
  /** Temperatures travel in the log, so pull if this is above 0. */
  legsUpdated: number;
}

/** By the name to invoke. */
export interface Functions {
  join: Call<JoinRequest, JoinReply>;
  push: Call<PushRequest, PushReply>;
  forecast: Call<ForecastRequest, ForecastReply>;
  /** The sign-in goes last, so a repeat that is answered `signedOut` found nothing left to delete. */
  'delete-account': Call<Record<string, never>>;
}

export interface TeamSummary {
  teamId: string;
  teamName: string;
  raceName: string;
  /** The team's own start, or else the race's. */
  startAt: number;
  timeZone: string;
  role: Role;
  memberCount: number;
  legCount: number;
  isFinished: boolean;
}

/** No row until the account has created or joined a team, or been renamed. */
export const selectProfile = (client: SupabaseClient) =>
  client.from('users').select<string, { displayName: string }>('displayName:display_name');

/** The caller's current teams, the latest race first. */
export const selectTeams = (client: SupabaseClient) =>
  client.from('my_teams').select<'*', TeamSummary>('*').order('startAt', { ascending: false });

export interface LogHead {
  position: number;
  /** `getChecksum` of every change that a pull from position 0 returns. */
  checksum: number;
}

/** No row unless the caller is a member. */
export const selectLogHead = (client: SupabaseClient, teamId: string) =>
  client
    .from('teams')
    .select<string, LogHead>('position:log_position,checksum:log_checksum')
    .eq('id', teamId);

export interface LogRow {
  position: number;
  bytes: string;
  /** Proves to a restored server that it had accepted the change. Null for its own, and those from before 2.0.0. */
  acceptanceToken: string | null;
}

/** One page of the log. `after` is the last position held, or 0. Positions have gaps where a change was erased. */
export const selectChanges = (client: SupabaseClient, teamId: string, after: number) =>
  client
    .from('changes')
    .select<string, LogRow>('position,bytes,acceptanceToken:acceptance_token')
    .eq('team_id', teamId)
    .gt('position', after)
    .order('position')
    .limit(MAX_PAGE_SIZE);
