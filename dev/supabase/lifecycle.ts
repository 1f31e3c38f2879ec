// Starts and stops the local Supabase. One that was already running is left running.
import { setTimeout as sleep } from 'node:timers/promises';
import { FORECAST_PORT, readStatus, runSupabase, type Status } from './cli';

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
  stop(): Promise<void>;
}

/** Functions read their settings as they start, so naming a `forecastPort` restarts a server that is running. */
export async function startSupabase(forecastPort?: number | null): Promise<Running> {
  const found = await readStatus().catch(() => null);
  const wasRunning = found !== null && (await probe(found, '/auth/v1/settings')) !== null;
  const stop = async () => void (wasRunning || (await runSupabase('stop')));
  if (forecastPort !== undefined) {
    if (wasRunning) await runSupabase('stop');
    await runSupabase('start', forecastPort);
  } else if (!wasRunning) await runSupabase('start', FORECAST_PORT);
  try {
    const status = found ?? (await readStatus());
    await warmUp(status);
    return { status, stop };
  } catch (fault) {
    await stop();
    throw fault;
  }
}
