// A headless phone: the app's own stores and Supabase client, on the real local server, over a network of its own.
import { randomUUID } from 'node:crypto';
import type { Clock } from '@/lib/ports';
import { HOUR_MS, SECOND_MS } from '@/lib/time';
import { SESSION_KEY } from '@/services/cloud/connection';
import { createSupabaseServer } from '@/services/cloud/supabaseServer';
import type { CloudErrorCode } from '@/sync/cloud/server';
import { type LocalSupabase, newEmail } from '../supabase/connect';
import { createMemoryHost, type MemoryHost } from '../testing/memoryHost';
import { bootPhone, type TestPhone } from '../testing/testTeam';
import { createNetwork, type Network } from './network';

/** The server knows a repeat by the phone's key, and the database outlives a run, so no two hosts share a seed. */
export const createFreshHost = (clock: Clock): MemoryHost => createMemoryHost(clock, randomUUID());

export async function succeed(action: Promise<CloudErrorCode | null>): Promise<void> {
  const errorCode = await action;
  if (errorCode) throw new Error(`The action failed: ${errorCode}`);
}

export interface CloudPhone extends TestPhone {
  network: Network;
  actions: TestPhone['stores']['accountActions'];
  account: TestPhone['stores']['account']['getState'];
  status: TestPhone['stores']['cloudStatus']['getState'];
  /** With a real code. Resolves once the team list is in. */
  signIn(email?: string): Promise<void>;
  /** One whole round. Rejects with what the user would be told. */
  sync(): Promise<void>;
  /** Backdates the stored access token, which the server then refuses. Unless `isKnown`, the phone thinks it good. */
  expireToken(isKnown?: boolean): void;
  /** Its timers and its network stop for good. */
  switchOff(): void;
  restart(hasSignal?: boolean): Promise<CloudPhone>;
}

function expireToken({ storage }: MemoryHost, isKnown: boolean): void {
  const session = JSON.parse(storage.data.get(SESSION_KEY) ?? '');
  const exp = Math.round((Date.now() - 9 * HOUR_MS) / SECOND_MS);
  const [header, claims, signature] = session.access_token.split('.');
  const backdated = JSON.stringify({ ...JSON.parse(Buffer.from(claims, 'base64url').toString()), exp });
  session.access_token = [header, Buffer.from(backdated).toString('base64url'), signature].join('.');
  if (isKnown) session.expires_at = exp;
  storage.data.set(SESSION_KEY, JSON.stringify(session));
}

export async function startCloudPhone(
  supabase: LocalSupabase,
  host: MemoryHost,
  hasSignal = true,
): Promise<CloudPhone> {
  const network = createNetwork();
  network.setSignal(hasSignal);
  let isOn = true;
  const phone = await bootPhone({
    ...host,
    clock: { ...host.clock, after: (ms, run) => host.clock.after(ms, () => isOn && run()) },
    cloud: {
      ...createSupabaseServer(
        supabase.settings,
        { storage: host.storage, clock: network.clock },
        network.fetch,
      ),
      onNetworkChange: network.onChange,
    },
  });
  const { accountActions: actions, account, cloudStatus, online } = phone.stores;

  function switchOff(): void {
    isOn = false;
    network.setSignal(false, false);
    void phone.stores.team.getState().replica?.close();
  }

  return Object.assign(phone, {
    network,
    actions,
    account: account.getState,
    status: cloudStatus.getState,
    async signIn(email = newEmail()) {
      await succeed(actions.sendCode(email));
      await succeed(actions.signIn(email, await supabase.readCode(email)));
      await network.quiet();
    },
    async sync() {
      if (!(await online.syncNow())) throw new Error(phone.noticeTexts().at(-1));
    },
    expireToken: (isKnown = true) => expireToken(host, isKnown),
    switchOff,
    async restart(withSignal = true) {
      switchOff();
      await network.quiet();
      return startCloudPhone(supabase, host, withSignal);
    },
  });
}
