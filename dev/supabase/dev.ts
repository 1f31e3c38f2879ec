// `npm run dev`: the app on a local Supabase with a seeded team and made-up weather. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { startForecastServer } from '../forecast/server';
import { FORECAST_PORT, type Status } from './cli';
import { connect } from './connect';
import { startSupabase } from './lifecycle';
import { sentCodes } from './mail';
import { SEED_TEAM_NAME, seedTeam, testLogins } from './seed';

/** Not the tests' port, so that they can run meanwhile. */
const WEATHER_PORT = FORECAST_PORT + 1;

async function seed(status: Status): Promise<void> {
  const supabase = connect(status);
  const inviteCode = await seedTeam(supabase).finally(supabase.close);
  console.log(`Supabase is at ${status.url}. Sign in to ${SEED_TEAM_NAME} as one of:`);
  for (const email of Object.values(testLogins)) console.log(`  ${email}`);
  console.log(`or use any other address and join with ${inviteCode}. Sign-in codes appear here.\n`);
}

/** Prints each sign-in code as it is sent, for as long as the app runs. */
async function runApp(status: Status, interrupted: AbortSignal): Promise<void> {
  const printed = new Set((await sentCodes(status)).map(({ id }) => id));
  const app = spawn('expo', ['start', '--web', ...process.argv.slice(2)], {
    stdio: 'inherit',
    signal: interrupted,
    env: {
      ...process.env,
      EXPO_PUBLIC_SUPABASE_URL: status.url,
      EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY: status.publishableKey,
    },
  });
  app.on('error', (fault) => interrupted.aborted || console.error(fault.message));

  while (app.exitCode === null && app.signalCode === null) {
    // The server may be restarted meanwhile, to pick up an edited function.
    for (const { id, email, code } of await sentCodes(status).catch(() => [])) {
      if (!printed.has(id)) console.log(`Sign-in code for ${email}: ${code}`);
      printed.add(id);
    }
    await sleep(300);
  }
  if (app.exitCode && !interrupted.aborted) process.exitCode = 1;
}

async function main(): Promise<void> {
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => interruption.abort());

  console.log('Starting Supabase…');
  const { status, stop } = await startSupabase(WEATHER_PORT);
  try {
    await seed(status);
    const weather = await startForecastServer(WEATHER_PORT);
    await runApp(status, interruption.signal).finally(weather.close);
  } finally {
    await stop();
  }
}

main().catch((fault: Error) => {
  console.error(fault.message);
  process.exitCode = 1;
});
