// A signed-in person as the server sees them, with none of the app in between.
import { createClient, FunctionsHttpError, type SupabaseClient } from '@supabase/supabase-js';
import WebSocket from 'ws';
import type { Functions, JoinAction, JoinActions, JoinReply } from '@shared/api';
import type { ServerSettings } from '@/config/server';
import { fetchLocally } from './fetchLocally';

/** Node 20 has no WebSocket, and the SDK wants one even where Realtime is never used. */
export const newClient = ({ url, publishableKey }: ServerSettings): SupabaseClient =>
  createClient(url, publishableKey, {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { fetch: fetchLocally },
    realtime: { transport: WebSocket as never },
  });

/** Each rejects with an Error whose message is the API's error code. */
export function callsOf(client: SupabaseClient) {
  async function invoke(name: string, body: object) {
    const { data, error } = await client.functions.invoke(name, { body });
    if (error instanceof FunctionsHttpError) throw new Error((await error.context.json()).error);
    if (error) throw error;
    return data;
  }
  return {
    call: <Name extends keyof Functions>(
      name: Name,
      request: Functions[Name]['request'],
    ): Promise<Functions[Name]['reply']> => invoke(name, request),
    /** One action of the join function. */
    act: <A extends JoinAction>(action: A, request: JoinActions[A]['request']): Promise<JoinReply<A>> =>
      invoke('join', { action, ...request }),
  };
}

export type Account = Awaited<ReturnType<typeof signInWithCode>>;

export async function signInWithCode(
  settings: ServerSettings,
  email: string,
  readCode: (email: string) => Promise<string>,
) {
  const client = newClient(settings);
  const sent = await client.auth.signInWithOtp({ email });
  if (sent.error) throw sent.error;
  const { data, error } = await client.auth.verifyOtp({ email, token: await readCode(email), type: 'email' });
  if (!data.session) throw error;
  return { id: data.session.user.id, email, session: data.session, client, ...callsOf(client) };
}
