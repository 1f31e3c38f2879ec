// How the open team stands with the server.
import { createStore } from 'zustand/vanilla';
import type { CloudErrorCode } from '@/sync/cloud/server';

export interface CloudStatus {
  /** A sync lately succeeded. What the phone says about its network does not count. */
  isOnline: boolean;
  /** The last success, or else when the team was opened. Null while online, and with no real team open. */
  offlineSince: number | null;
  lastSyncAt: number | null;
  /** Why the last sync failed. Null if it succeeded, or none has ended yet. */
  errorCode: CloudErrorCode | null;
  /** Changes that the server has not answered for, teammates' included. */
  unsentCount: number;
  /** True for the first sync after opening and for one that the user asked for, but not for polls. */
  isSyncing: boolean;
  /** The server has ended the sign-in. Everything else works, and the queue waits for the same account. */
  needsSignIn: boolean;
  /** Whom the operator credits for the forecast's data. */
  forecastCredit: string | null;
}

export const idleStatus: CloudStatus = {
  isOnline: false,
  offlineSince: null,
  lastSyncAt: null,
  errorCode: null,
  unsentCount: 0,
  isSyncing: false,
  needsSignIn: false,
  forecastCredit: null,
};

/** Why the phone is not syncing, unless the cause is a missing or weak signal. */
export function getBlockingErrorCode({ needsSignIn, errorCode }: CloudStatus): CloudErrorCode | null {
  if (needsSignIn) return 'signedOut';
  return errorCode === 'offline' || errorCode === 'timeout' || errorCode === 'signedOut' ? null : errorCode;
}

export const createStatusStore = () => createStore<CloudStatus>()(() => idleStatus);
