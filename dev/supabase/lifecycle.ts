// Starts and stops the local Supabase. One that is already running is used as it is, and left running.
import { setTimeout as sleep } from 'node:timers/promises';
import { readStatus, runSupabase, type Status } from './cli';

const READY_WITHIN_MS = 120_000;

/** The status of the reply, or null where nothing answers. */
const probe = ({ url, publishableKey }: Status, path: string, method = 'GET'): Promise<number | null> =>
  fetch(url + path, { method, headers: { apikey: publishableKey } }).then(
    ({ status }) => status,
    () => null,
  );

/** Asks each service in turn, since a cold server can fail first requests that come together. */
async function warmUp(status: Status): Promise<void> {
  const deadline = Date.now() + READY_WITHIN_MS;
  for (const path of ['/auth/v1/settings', '/rest/v1/teams', '/functions/v1/push']) {
    while (((await probe(status, path)) ?? 503) >= 500) {
      if (Date.now() > deadline) throw new Error(`The local Supabase does not answer at ${path}`);
      await sleep(200);
    }
  }
  if ((await probe(status, '/functions/v1/push', 'POST')) !== 401)
    throw new Error(
      `The Supabase at ${status.url} does not serve Legwork's functions. Is it another project's?`,
    );
}

export interface Running {
  status: Status;
  /** False where the server was found running, with whatever forecast source it was given. */
  isStartedHere: boolean;
  stop(): Promise<void>;
}

export async function startSupabase(): Promise<Running> {
  const found = await readStatus().catch(() => null);
  const isStartedHere = !found || (await probe(found, '/auth/v1/settings')) === null;
  const stop = async () => void (isStartedHere && (await runSupabase('stop')));
  if (isStartedHere) await runSupabase('start');
  try {
    const status = found ?? (await readStatus());
    await warmUp(status);
    return { status, isStartedHere, stop };
  } catch (fault) {
    await stop();
    throw fault;
  }
}

/** The data survives, and requests in flight do not. */
export async function restartSupabase(status: Status, options?: { hasForecast: boolean }): Promise<void> {
  await runSupabase('stop');
  await runSupabase('start', options);
  await warmUp(status);
}
