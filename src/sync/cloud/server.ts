// The server, as the headless code sees it. Every call rejects with a CloudError.
import type {
  ErrorCode,
  ForecastReply,
  ForecastRequest,
  JoinAction,
  JoinActions,
  JoinReply,
  PushReply,
  PushRequest,
  TeamSummary,
} from '@shared/api';

/** `offline` is any failure that is not the server's own word: no signal, a timeout, a captive portal. */
export type CloudErrorCode =
  | ErrorCode
  | 'offline'
  | 'noServer'
  | 'practice'
  | 'badEmail'
  | 'codeNotSent'
  | 'badSignInCode'
  | 'tooManyTries'
  | 'storage';

export class CloudError extends Error {
  constructor(readonly errorCode: CloudErrorCode) {
    super(`The server did not do it: ${errorCode}`);
  }
}

export const hasErrorCode = (error: unknown, errorCode: CloudErrorCode): boolean =>
  error instanceof CloudError && error.errorCode === errorCode;

interface Identity {
  userId: string;
  email: string;
}

export interface Server {
  sendCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<Identity>;
  /** Asks Auth itself, since the token of an ended session still passes for reading until it expires. */
  checkSignIn(): Promise<void>;
  /** Works with no signal too. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Empty until the account has one. */
  displayName(): Promise<string>;
  teams(): Promise<TeamSummary[]>;
  ask<A extends JoinAction>(action: A, request: JoinActions[A]['request']): Promise<JoinReply<A>>;
  push(request: PushRequest): Promise<PushReply>;
  /** Up to `limit` changes of the log, after a position. */
  pull(teamId: string, after: number, limit: number): Promise<{ position: number; bytes: string }[]>;
  forecast(request: ForecastRequest): Promise<ForecastReply>;
}
