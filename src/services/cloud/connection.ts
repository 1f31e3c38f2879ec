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
import { guardFetch } from './guardedFetch';

export const SESSION_KEY = `${STORAGE_ROOT}session`;

/** The statuses with which Auth grants a refresh or refuses it for good. */
const FINAL_STATUSES = [200, 400, 401, 403, 404];

/** Realtime is never used, but without a transport the SDK looks for a WebSocket, which Node 20 lacks. */
const noRealtime = class {} as unknown as WebSocketLikeConstructor;

const unanswered = () => new Promise<never>(() => {});

/** The SDK holds the server's expiry against the phone's clock, so a fast one would refresh for every request. */
function onOwnClock(fresh: string): string {
  const session: Session = JSON.parse(fresh);
  return JSON.stringify({ ...session, expires_at: Math.floor(Date.now() / SECOND_MS) + session.expires_in });
}

/** The SDK warns when a storage key is used again, so each client gets its own name for the one session. */
let clientsMade = 0;

export function createConnection(settings: ServerSettings, storage: KeyValueStore, network: typeof fetch) {
  const send = guardFetch(network);
  const abandoned = createSignal();
  let current: { name: string; client: SupabaseClient } | null = null;

  function abandon(): void {
    void current?.client.auth.dispose();
    current = null;
    abandoned.emit();
  }

  function connect() {
    const name = `legwork-${++clientsMade}`;
    const isCurrent = () => current?.name === name;
    const stored = (key: string) => key.replace(name, SESSION_KEY);
    const client = createClient(settings.url, settings.publishableKey, {
      auth: {
        storageKey: name,
        storage: {
          getItem: (key) => storage.get(stored(key)),
          setItem: (key, value) => storage.set([[stored(key), key === name ? onOwnClock(value) : value]]),
          removeItem: (key) => storage.remove([stored(key)]),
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
          if (isCurrent() && isRefresh && !FINAL_STATUSES.includes(response.status)) abandon();
          return isCurrent() ? response : unanswered();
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
        const stop = abandoned.subscribe(() => {
          stop();
          reject(new CloudError('offline'));
        });
        work(current.client).then(resolve, reject).finally(stop);
      }),

    async dropSession(): Promise<void> {
      abandon();
      await storage.remove(await storage.keys(SESSION_KEY));
    },
  };
}
