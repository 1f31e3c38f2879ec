// The SDK's client and its stored session. When a token refresh meets a bad network, the SDK retries for 25 s,
// then sends requests as anon for a minute, or on some replies wipes the session. So such a client is never told:
// it is abandoned, its callers fail at once, and the next call starts a fresh one from the stored session.
import {
  createClient,
  type Session,
  type SupabaseClient,
  type WebSocketLikeConstructor,
} from '@supabase/supabase-js';
import type { ServerSettings } from '@/config/server';
import type { KeyValueStore } from '@/lib/ports';
import { createSignal } from '@/lib/signal';
import { SECOND_MS } from '@/lib/time';
import { CloudError } from '@/sync/cloud/server';
import { STORAGE_ROOT } from '@/sync/logStorage';
import { SIGNED_OUT_CODES, toCloudError } from './errors';
import { getBodyErrorCode } from './guardedFetch';

export const SESSION_KEY = `${STORAGE_ROOT}session`;

/** Null if Auth has granted the refresh or rejected it permanently, which the SDK handles correctly. */
async function getTransientRefreshError(response: Response): Promise<CloudError | null> {
  const body = JSON.parse((await response.clone().text()) || '{}');
  if (response.ok) return body.access_token ? null : new CloudError('intercepted');
  const code = getBodyErrorCode(body) ?? '';
  return code === 'validation_failed' || SIGNED_OUT_CODES.includes(code) ? null : toCloudError({ code });
}

/** Realtime is never used, but without a transport the SDK looks for a WebSocket, which Node 20 lacks. */
const noRealtime = class {} as unknown as WebSocketLikeConstructor;

const waitForever = () => new Promise<never>(() => {});

/** The SDK holds the server's expiry against the phone's clock, so a fast one would refresh for every request. */
function rebaseExpiry(fresh: string): string {
  const session: Session = JSON.parse(fresh);
  return JSON.stringify({ ...session, expires_at: Math.floor(Date.now() / SECOND_MS) + session.expires_in });
}

/** The SDK warns when a storage key is used again, so each client gets its own name for the one session. */
let clientCount = 0;

export function createConnection(settings: ServerSettings, storage: KeyValueStore, send: typeof fetch) {
  const abandoned = createSignal<CloudError>();
  let current: { name: string; client: SupabaseClient } | null = null;

  function abandon(error: CloudError): void {
    void current?.client.auth.dispose();
    current = null;
    abandoned.emit(error);
  }

  function connect() {
    const name = `legwork-${++clientCount}`;
    const isCurrent = () => current?.name === name;
    const getStorageKey = (key: string) => key.replace(name, SESSION_KEY);
    const client = createClient(settings.url, settings.publishableKey, {
      auth: {
        storageKey: name,
        storage: {
          getItem: (key) => storage.get(getStorageKey(key)),
          setItem: (key, value) =>
            storage
              .set([[getStorageKey(key), key === name ? rebaseExpiry(value) : value]])
              .catch((cause) => Promise.reject(new CloudError('storage', cause))),
          removeItem: (key) => storage.remove([getStorageKey(key)]),
        },
        // Each call refreshes the token if it needs to.
        autoRefreshToken: false,
        detectSessionInUrl: false,
      },
      realtime: { transport: noRealtime },
      global: {
        async fetch(url, options) {
          const response = await send(url, options);
          const isRefresh = String(url).includes('grant_type=refresh_token');
          const refreshError = isRefresh && (await getTransientRefreshError(response));
          if (refreshError && isCurrent()) abandon(refreshError);
          return isCurrent() ? response : waitForever();
        },
      },
    });
    return { name, client };
  }

  return {
    /** The client is made on first use, so opening the app costs nothing here. */
    withClient: <T>(work: (client: SupabaseClient) => Promise<T>): Promise<T> =>
      new Promise((resolve, reject) => {
        current ??= connect();
        const unsubscribe = abandoned.subscribe((error) => {
          unsubscribe();
          reject(error);
        });
        work(current.client).then(resolve, reject).finally(unsubscribe);
      }),

    async dropSession(): Promise<void> {
      abandon(new CloudError('cancelled'));
      await storage.remove(await storage.keys(SESSION_KEY));
    },
  };
}
