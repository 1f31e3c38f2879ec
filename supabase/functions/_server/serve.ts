// What all four functions do first and last: CORS, who is calling, validation, and the reply.
import { isAuthApiError, isAuthSessionMissingError, type User } from '@supabase/supabase-js';
import { corsHeaders } from '@supabase/supabase-js/cors';
import type { z } from 'zod';
import { errorStatuses, FUNCTION_HEADER, type Functions } from '../_shared/api.ts';
import { admin } from './database.ts';
import { ApiError } from './apiError.ts';
import { listen } from './runtime.ts';

const headers = {
  ...corsHeaders,
  'Access-Control-Max-Age': '7200',
  'Access-Control-Expose-Headers': FUNCTION_HEADER,
  [FUNCTION_HEADER]: '1',
};

/** The gateway lets the publishable key alone through, and a token outlives its account, so Auth is asked. */
async function authenticateCaller(request: Request): Promise<User> {
  const token = request.headers.get('Authorization')?.replace(/^Bearer\s*/i, '');
  if (!token) throw new ApiError('signedOut');
  const { data, error } = await admin.auth.getUser(token);
  if (!error) return data.user;
  // An Auth server that is down or busy says nothing about the caller.
  const isRejected = isAuthApiError(error) && error.status < 500 && error.status !== 429;
  throw isRejected || isAuthSessionMissingError(error) ? new ApiError('signedOut') : error;
}

export function serve<Name extends keyof Functions>(
  name: Name,
  schema: z.ZodType<Functions[Name]['request']>,
  handleRequest: (request: Functions[Name]['request'], caller: User) => Promise<Functions[Name]['reply']>,
): void {
  listen(async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers });
    try {
      const caller = await authenticateCaller(request);
      const body = schema.safeParse(await request.json().catch(() => undefined));
      if (request.method !== 'POST' || !body.success) throw new ApiError('badRequest');
      return Response.json(await handleRequest(body.data, caller), { headers });
    } catch (error) {
      if (!(error instanceof ApiError)) console.error(name, error);
      const code = error instanceof ApiError ? error.code : 'serverFault';
      return Response.json({ error: code }, { status: errorStatuses[code], headers });
    }
  });
}
