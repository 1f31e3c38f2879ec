// The server on supabase-js. Storage, the clock and fetch are arguments, so that it also runs in Node.
import type { PostgrestSingleResponse, SupabaseClient } from '@supabase/supabase-js';
import {
  FUNCTION_HEADER,
  type Functions,
  selectChanges,
  selectLogHead,
  selectProfile,
  selectTeams,
} from '@shared/api';
import type { ServerSettings } from '@/config/server';
import type { Host } from '@/lib/ports';
import { CloudError, hasErrorCode, type Server } from '@/sync/cloud/server';
import { createConnection } from './connection';
import { toCloudError, toFunctionError, toSendCodeError } from './errors';
import { guardFetch } from './guardedFetch';

/** How long signing out waits for the server to end the session, before it only clears the phone. */
const SIGN_OUT_TIMEOUT_MS = 2000;

type Query<Row> = (client: SupabaseClient) => {
  retry(isEnabled: boolean): PromiseLike<PostgrestSingleResponse<Row[]>>;
};

export function createSupabaseServer(
  settings: ServerSettings,
  { storage, clock }: Pick<Host, 'storage' | 'clock'>,
  network: typeof fetch,
): Server {
  const { withClient, dropSession } = createConnection(settings, storage, guardFetch(network, clock));

  /**
   * Nothing is sent as anon. If the server rejects the token, it is refreshed once, which covers a phone whose clock
   * was set back. Only Auth's rejection of that refresh ends the sign-in.
   */
  const withSession = <T>(request: (client: SupabaseClient) => Promise<T>): Promise<T> =>
    withClient(async (client) => {
      if (!(await client.auth.getSession()).data.session) throw new CloudError('signedOut');
      try {
        return await request(client);
      } catch (error) {
        if (!hasErrorCode(error, 'signedOut')) throw error;
        if (!(await client.auth.refreshSession()).data.session) {
          // The access token would otherwise go on passing for pulls until it expires.
          await client.auth.signOut({ scope: 'local' });
          throw error;
        }
      }
      return request(client).catch((error: unknown) => {
        throw hasErrorCode(error, 'signedOut') ? new CloudError('serverFault', error) : error;
      });
    });

  const selectRows = <Row>(query: Query<Row>) =>
    withSession(async (client) => {
      // The poller retries, with backoff.
      const { data, error } = await query(client).retry(false);
      if (error) throw toCloudError(error);
      if (!Array.isArray(data)) throw new CloudError('intercepted');
      return data;
    });

  const invokeFunction = <Reply>(name: keyof Functions, body: object) =>
    withSession(async (client) => {
      const { data, response } = await client.functions.invoke<Reply>(name, { body });
      if (data === null || !response?.headers.has(FUNCTION_HEADER)) throw await toFunctionError(response);
      return data;
    });

  return {
    sendCode: (email, shouldCreateUser) =>
      withClient(async (client) => {
        const { error } = await client.auth.signInWithOtp({ email, options: { shouldCreateUser } });
        if (error) throw toSendCodeError(error);
      }),

    signIn: (email, token) =>
      withClient(async (client) => {
        const { data, error } = await client.auth.verifyOtp({ email, token, type: 'email' });
        // Auth returns `otp_expired` for a code that is wrong, used, replaced or expired.
        if (error) throw toCloudError(error, error.code === 'otp_expired' ? 'badSignInCode' : 'serverFault');
        if (!data.session) throw new CloudError('intercepted');
        return { userId: data.session.user.id, email };
      }),

    checkSignIn: () =>
      withSession(async (client) => {
        const { data, error } = await client.auth.getUser();
        if (error) throw toCloudError(error);
        if (!data.user.id) throw new CloudError('intercepted');
      }),

    async signOut() {
      await new Promise<void>((resolve) => {
        const cancelTimeout = clock.after(SIGN_OUT_TIMEOUT_MS, resolve);
        const finish = () => resolve(cancelTimeout());
        withClient((client) => client.auth.signOut({ scope: 'local' })).then(finish, finish);
      });
      await dropSession();
    },

    deleteAccount: async () => void (await invokeFunction('delete-account', {})),
    getDisplayName: async () => (await selectRows(selectProfile))[0]?.displayName ?? '',
    listTeams: () => selectRows(selectTeams),
    runAction: (action, request) => invokeFunction('join', { action, ...request }),
    push: (request) => invokeFunction('push', request),
    getLogHead: async (teamId) => (await selectRows((client) => selectLogHead(client, teamId)))[0] ?? null,
    pull: (teamId, after, limit) => selectRows((client) => selectChanges(client, teamId, after).limit(limit)),
    forecast: (request) => invokeFunction('forecast', request),
  };
}
