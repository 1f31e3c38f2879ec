// What all four functions do first and last: CORS, who is calling, whether the request is sound, and the reply.
import { isAuthApiError, isAuthSessionMissingError, type User } from '@supabase/supabase-js';
import { corsHeaders } from '@supabase/supabase-js/cors';
import type { z } from 'zod';
import { errorStatuses, type Functions } from '../_shared/api.ts';
import { admin } from './database.ts';
import { Refusal } from './refusal.ts';
import { listen } from './runtime.ts';

const headers = { ...corsHeaders, 'Access-Control-Max-Age': '7200' };

/** The gateway lets the publishable key alone through, and a token outlives its account, so Auth is asked. */
async function identify(request: Request): Promise<User> {
  const token = request.headers.get('Authorization')?.replace(/^Bearer\s*/i, '');
  if (!token) throw new Refusal('signedOut');
  const { data, error } = await admin.auth.getUser(token);
  if (!error) return data.user;
  // An Auth server that is down or busy says nothing about the caller.
  const isTurnedAway = isAuthApiError(error) && error.status < 500 && error.status !== 429;
  throw isTurnedAway || isAuthSessionMissingError(error) ? new Refusal('signedOut') : error;
}

export function serve<Name extends keyof Functions>(
  name: Name,
  schema: z.ZodType<Functions[Name]['request']>,
  answer: (request: Functions[Name]['request'], caller: User) => Promise<Functions[Name]['reply']>,
): void {
  listen(async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers });
    try {
      const caller = await identify(request);
      const body = schema.safeParse(await request.json().catch(() => undefined));
      if (request.method !== 'POST' || !body.success) throw new Refusal('badRequest');
      return Response.json(await answer(body.data, caller), { headers });
    } catch (fault) {
      if (!(fault instanceof Refusal)) console.error(name, fault);
      const error = fault instanceof Refusal ? fault.code : 'serverFault';
      return Response.json({ error }, { status: errorStatuses[error], headers });
    }
  });
}
