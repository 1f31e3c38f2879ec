// The server, as the headless code sees it. Every call rejects with a CloudError.
import type {
  ErrorCode,
  ForecastReply,
  ForecastRequest,
  JoinAction,
  JoinActions,
  JoinReply,
  LogHead,
  LogRow,
  PushReply,
  PushRequest,
  TeamSummary,
} from '@shared/api';

/** No reply came from the server, so the request may or may not have been carried out. */
export const connectionErrorCodes = ['offline', 'timeout', 'intercepted'] as const;

export type CloudErrorCode =
  | ErrorCode
  | (typeof connectionErrorCodes)[number]
  | 'projectPaused'
  | 'projectRestricted'
  | 'keyRejected'
  | 'noServer'
  | 'practice'
  | 'badEmail'
  | 'noAccount'
  | 'codeNotSent'
  | 'badSignInCode'
  | 'tooManyTries'
  | 'resendTooSoon'
  | 'mailLimit'
  | 'deletionUnconfirmed'
  | 'cancelled'
  | 'storage'
  | 'unexpected';

export class CloudError extends Error {
  constructor(
    readonly errorCode: CloudErrorCode,
    cause?: unknown,
  ) {
    super(`The server request failed: ${errorCode}`, { cause });
  }
}

export const hasErrorCode = (error: unknown, ...errorCodes: CloudErrorCode[]): boolean =>
  error instanceof CloudError && errorCodes.includes(error.errorCode);

export const isConnectionError = (error: unknown): boolean => hasErrorCode(error, ...connectionErrorCodes);

/** The server has deleted the team, or cannot take it back. Only a restore changes that answer. */
export const isTeamGoneCode = (errorCode: CloudErrorCode | null): boolean =>
  errorCode === 'teamDeleted' || errorCode === 'teamMissing';

export const isTeamGoneError = (error: unknown): boolean =>
  error instanceof CloudError && isTeamGoneCode(error.errorCode);

interface Identity {
  userId: string;
  email: string;
}

export interface Server {
  /** Rejects with `noAccount` if `email` has none and `mayCreateAccount` is false. */
  sendCode(email: string, mayCreateAccount: boolean): Promise<void>;
  signIn(email: string, code: string): Promise<Identity>;
  /** Asks Auth itself, since the token of an ended session still passes for reading until it expires. */
  checkSignIn(): Promise<void>;
  /** Works with no signal too. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Empty until the account has one. */
  getDisplayName(): Promise<string>;
  listTeams(): Promise<TeamSummary[]>;
  runAction<A extends JoinAction>(action: A, request: JoinActions[A]['request']): Promise<JoinReply<A>>;
  push(request: PushRequest): Promise<PushReply>;
  /** Null unless the database has the caller as a member. */
  getLogHead(teamId: string): Promise<LogHead | null>;
  /** Up to `limit` changes of the log, after a position. */
  pull(teamId: string, after: number, limit: number): Promise<LogRow[]>;
  forecast(request: ForecastRequest): Promise<ForecastReply>;
}
