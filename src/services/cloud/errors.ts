// Converts the SDK's errors to the app's, by their codes. A status alone proves nothing, since a captive portal or a
// proxy can send any.
import { type AuthError, isAuthSessionMissingError } from '@supabase/supabase-js';
import { FUNCTION_HEADER, isErrorCode } from '@shared/api';
import { CloudError, type CloudErrorCode } from '@/sync/cloud/server';
import { isTransportErrorCode } from './guardedFetch';

/** The codes of Auth and of the data API (PGRST…) for a token or session that is no longer valid. */
export const SIGNED_OUT_CODES = [
  'bad_jwt',
  'refresh_token_already_used',
  'refresh_token_not_found',
  'session_expired',
  'session_not_found',
  'user_banned',
  'user_not_found',
  'PGRST301',
  'PGRST303',
];

/** `fallback` applies to any `error.code` that has the same meaning on no other endpoint. */
export function toCloudError(error: { code?: string }, fallback: CloudErrorCode = 'serverFault'): CloudError {
  const { code = '' } = error;
  if (isTransportErrorCode(code)) return new CloudError(code, error);
  if (SIGNED_OUT_CODES.includes(code) || isAuthSessionMissingError(error))
    return new CloudError('signedOut', error);
  return new CloudError(code === 'over_request_rate_limit' ? 'tooManyTries' : fallback, error);
}

/** For any `response` but a function's own success. */
export async function toFunctionError(response: Response | undefined): Promise<CloudError> {
  if (!response || response.ok) return new CloudError('intercepted');
  const body = await response.json();
  const isFromFunction = response.headers.has(FUNCTION_HEADER) && isErrorCode(String(body.error));
  return isFromFunction ? new CloudError(body.error) : toCloudError(body);
}

function getSendErrorCode({ code, message }: AuthError): CloudErrorCode {
  if (code === 'email_address_invalid' || code === 'validation_failed') return 'badEmail';
  if (code === 'otp_disabled') return 'noAccount';
  // Auth has one code for an address's wait between mails and the project's hourly limit. Only the wait names seconds.
  if (code === 'over_email_send_rate_limit')
    return /\d+ seconds?/.test(message) ? 'resendTooSoon' : 'mailLimit';
  return 'codeNotSent';
}

export const toSendCodeError = (error: AuthError): CloudError => toCloudError(error, getSendErrorCode(error));
