// Gives every request a timeout that adapts to the link, and replaces each reply that is not from Auth, the data API or
// a function with one that carries an error code.
import { FUNCTION_HEADER } from '@shared/api';
import type { Clock } from '@/lib/ports';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { connectionErrorCodes } from '@/sync/cloud/server';

/** A request that hangs blocks the next, so the maximum is short for all but a page of the log, which can be 700 KB. */
const TIMEOUT_BOUNDS_MS = {
  logPage: { min: 40 * SECOND_MS, max: 8 * MINUTE_MS },
  other: { min: 20 * SECOND_MS, max: MINUTE_MS },
};
/** The timeout is this multiple of the last request's duration. It exceeds 2, since the next page may be twice as long. */
const TIMEOUT_FACTOR = 3;
/** An upload gets additional time, at this speed. */
const MIN_UPLOAD_BYTES_PER_MS = 1;

const statuses = { noContent: 204, restricted: 402, rateLimited: 429, portalLogin: 511, paused: 540 };
/** Below 500, because the Auth SDK reads no error code from a server error. */
const TRANSPORT_ERROR_STATUS = 499;

const transportErrorCodes = [
  ...connectionErrorCodes,
  'projectPaused',
  'projectRestricted',
  'keyRejected',
  'serverFault',
] as const;

type TransportErrorCode = (typeof transportErrorCodes)[number];
type JsonBody = Record<string, unknown>;

export const isTransportErrorCode = (code: string): code is TransportErrorCode =>
  transportErrorCodes.some((known) => known === code);

/** Auth uses either field, depending on its version. */
export const getBodyErrorCode = ({ code, error_code }: JsonBody): string | undefined =>
  [code, error_code].find((value) => typeof value === 'string');

/** A response and not a rejection, because the SDK logs each rejection as an error. */
const createErrorResponse = (code: TransportErrorCode): Response =>
  new Response(JSON.stringify({ code, error_code: code }), {
    status: TRANSPORT_ERROR_STATUS,
    headers: { 'Content-Type': 'application/json' },
  });

function parseJson(text: string): JsonBody | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Null if the SDK may read the reply. `body` is null if it is not JSON. */
function classifyReply({ ok, status, headers }: Response, body: JsonBody | null): TransportErrorCode | null {
  // The Supabase gateway reports these two by status alone.
  if (status === statuses.paused) return 'projectPaused';
  if (status === statuses.restricted) return 'projectRestricted';
  if (body && (ok || headers.has(FUNCTION_HEADER) || getBodyErrorCode(body))) return null;
  if (status === statuses.rateLimited || (status >= 500 && status !== statuses.portalLogin))
    return 'serverFault';
  if (body) return /API key/i.test(String(body.message)) ? 'keyRejected' : 'intercepted';
  // Android reports a truncated body as complete.
  return headers.get('Content-Type')?.includes('json') ? 'offline' : 'intercepted';
}

export function guardFetch(send: typeof fetch, clock: Clock): typeof fetch {
  const lastDurationsMs = { logPage: 0, other: 0 };

  return async (url, options) => {
    const kind = String(url).includes('/rest/v1/changes') ? 'logPage' : 'other';
    const { min, max } = TIMEOUT_BOUNDS_MS[kind];
    const uploadMs = typeof options?.body === 'string' ? options.body.length / MIN_UPLOAD_BYTES_PER_MS : 0;
    const timeoutMs = Math.min(Math.max(min, TIMEOUT_FACTOR * lastDurationsMs[kind]), max) + uploadMs;
    const controller = new AbortController();
    const cancelTimeout = clock.after(timeoutMs, () => controller.abort());
    const startedAt = clock.uptime();
    try {
      const response = await send(url, { ...options, signal: controller.signal });
      if (response.status === statuses.noContent) return response;
      // The body is read here so that the timeout covers it.
      const text = await response.text();
      lastDurationsMs[kind] = clock.uptime() - startedAt;
      const errorCode = classifyReply(response, parseJson(text));
      if (errorCode) return createErrorResponse(errorCode);
      return new Response(text, { status: response.status, headers: response.headers });
    } catch {
      if (!controller.signal.aborted) return createErrorResponse('offline');
      lastDurationsMs[kind] = timeoutMs;
      return createErrorResponse('timeout');
    } finally {
      cancelTimeout();
    }
  };
}
