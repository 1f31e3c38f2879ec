// The server on supabase-js. Storage and fetch are arguments, so that it also runs in Node, twelve at a time.
import type { PostgrestSingleResponse, SupabaseClient } from '@supabase/supabase-js';
import { type Functions, selectChanges, selectProfile, selectTeams } from '@shared/api';
import type { ServerSettings } from '@/config/server';
import type { KeyValueStore } from '@/lib/ports';
import { CloudError, hasErrorCode, type Server } from '@/sync/cloud/server';
import { createConnection } from './connection';
import { authError, functionError, sendingError, statusError } from './faults';

/** How long signing out waits to tell the server, before it just clears the phone. */
const FAREWELL_MS = 2000;

export function createSupabaseServer(
  settings: ServerSettings,
  storage: KeyValueStore,
  network: typeof fetch,
): Server {
  const { withClient, dropSession } = createConnection(settings, storage, network);

  /** Nothing goes out as anon. A phone whose clock was set back learns from the server that its token has expired. */
  const signedIn = <T>(work: (client: SupabaseClient) => Promise<T>): Promise<T> =>
    withClient(async (client) => {
      if (!(await client.auth.getSession()).data.session) throw new CloudError('signedOut');
      return work(client).catch(async (error: unknown) => {
        if (!hasErrorCode(error, 'signedOut')) throw error;
        if ((await client.auth.refreshSession()).data.session) return work(client);
        // Otherwise pulls would go on working, and the phone would seem online.
        await client.auth.signOut({ scope: 'local' });
        throw error;
      });
    });

  const select = <T>(
    query: (client: SupabaseClient) => { retry(on: boolean): PromiseLike<PostgrestSingleResponse<T>> },
  ) =>
    signedIn(async (client) => {
      // Retries are the sync engine's business.
      const reply = await query(client).retry(false);
      if (reply.error) throw statusError(reply.status);
      return reply.data;
    });

  const invoke = <Reply>(name: keyof Functions, body: object) =>
    signedIn(async (client) => {
      const { data, response } = await client.functions.invoke<Reply>(name, { body });
      if (data === null) throw await functionError(response);
      return data;
    });

  return {
    sendCode: (email) =>
      withClient(async (client) => {
        const { error } = await client.auth.signInWithOtp({ email });
        if (error) throw sendingError(error);
      }),

    signIn: (email, token) =>
      withClient(async (client) => {
        const { data, error } = await client.auth.verifyOtp({ email, token, type: 'email' });
        // Auth gives one answer for a code that is wrong, used, replaced or expired.
        if (!data.session) throw error ? authError(error, 'badSignInCode') : new CloudError('serverFault');
        return { userId: data.session.user.id, email };
      }),

    checkSignIn: () =>
      signedIn(async (client) => {
        const { error } = await client.auth.getUser();
        if (error) throw authError(error, 'signedOut');
      }),

    async signOut() {
      await new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, FAREWELL_MS);
        const done = () => resolve(clearTimeout(timer));
        withClient((client) => client.auth.signOut({ scope: 'local' })).then(done, done);
      });
      await dropSession();
    },

    deleteAccount: async () => void (await invoke('delete-account', {})),
    displayName: async () => (await select(selectProfile))?.displayName ?? '',
    teams: () => select(selectTeams),
    ask: (action, request) => invoke('join', { action, ...request }),
    push: (request) => invoke('push', request),
    pull: (teamId, after, limit) => select((client) => selectChanges(client, teamId, after).limit(limit)),
    forecast: (request) => invoke('forecast', request),
  };
}
