// Reads the SDK's failures as the app's own.
import type { AuthError } from '@supabase/supabase-js';
import { errorStatuses, isErrorCode } from '@shared/api';
import { CloudError, type CloudErrorCode } from '@/sync/cloud/server';
import { OUTAGE_STATUS } from './guardedFetch';

const TOO_MANY_REQUESTS = 429;

export function statusError(status = OUTAGE_STATUS): CloudError {
  if (status === errorStatuses.signedOut) return new CloudError('signedOut');
  return new CloudError(status === 0 || status === OUTAGE_STATUS ? 'offline' : 'serverFault');
}

export async function functionError(response: Response | undefined): Promise<CloudError> {
  const code = String((await response?.json())?.error);
  return isErrorCode(code) ? new CloudError(code) : statusError(response?.status);
}

function authFault({ status = 0 }: AuthError): CloudErrorCode | null {
  if (status === 0 || status === OUTAGE_STATUS) return 'offline';
  return status === TOO_MANY_REQUESTS ? 'tooManyTries' : null;
}

export function sendingError(error: AuthError): CloudError {
  const isBadAddress = error.code === 'email_address_invalid' || error.code === 'validation_failed';
  return new CloudError(authFault(error) ?? (isBadAddress ? 'badEmail' : 'codeNotSent'));
}

/** `refusal` is what it means when Auth says no. */
export function authError(error: AuthError, refusal: CloudErrorCode): CloudError {
  const isServers = (error.status ?? 0) >= errorStatuses.serverFault;
  return new CloudError(authFault(error) ?? (isServers ? 'serverFault' : refusal));
}
