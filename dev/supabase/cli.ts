// The `supabase` command of whoever runs the tests. Jest's global setup loads this, so imports here are relative.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { findProgram } from '../testing/programs';

/** For a command that takes `--port`, so that several checkouts can each run their own server. */
const chosenPort = process.env.LEGWORK_SUPABASE_PORT;

/** Clear of the ports just above the API's, which the server takes for itself. */
export const FORECAST_PORT = Number(chosenPort ?? 54321) + 10;
export const FORECAST_CREDIT = 'Made-up weather, for development';

const hasSupabase = findProgram('supabase') !== undefined;

/** With REQUIRE_ALL the suites run regardless, and fail without the program. */
export const runsWithSupabase = hasSupabase || process.env.REQUIRE_ALL === '1';

/** Functions that run in Docker know this machine as host.docker.internal. */
const forecastHost = process.env.LEGWORK_FORECAST_HOST ?? '127.0.0.1';

/**
 * Resolves with what the command printed. A server that it starts takes its forecast from the stand-in on
 * `forecastPort`, or has none, whatever source this shell names.
 */
export async function runSupabase(command: string, forecastPort: number | null = null): Promise<string> {
  if (!hasSupabase) throw new Error('The supabase command is not on PATH. Install the Supabase CLI.');
  const args = [...command.split(' '), ...(chosenPort ? ['--port', chosenPort] : [])];
  const FORECAST_URL = forecastPort ? `http://${forecastHost}:${forecastPort}/v1/forecast` : '';
  const env = { ...process.env, FORECAST_URL, FORECAST_CREDIT };
  const { stdout } = await promisify(execFile)('supabase', args, { env }).catch((fault) => {
    throw new Error(`${fault.message}\n${fault.stdout}`);
  });
  return stdout;
}

export interface Status {
  url: string;
  publishableKey: string;
  databaseUrl: string;
  /** Sign-in codes go to one of these two. */
  mailpitUrl?: string;
  mailLog?: string;
}

export async function readStatus(): Promise<Status> {
  const values = JSON.parse(await runSupabase('status -o json'));
  return {
    url: values.API_URL,
    publishableKey: values.PUBLISHABLE_KEY,
    databaseUrl: values.DB_URL,
    mailpitUrl: values.MAILPIT_URL,
    mailLog: /^Log\b.*: (\/.+)$/m.exec(await runSupabase('status'))?.[1],
  };
}
