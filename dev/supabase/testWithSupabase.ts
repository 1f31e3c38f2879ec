// For *.cloud.test.ts: the server that the global setup started. Run these files one at a time, since a test may
// restart it.
import { afterAll, describe } from '@jest/globals';
import { runsWithSupabase } from './cli';
import { connect, type LocalSupabase } from './connect';
import type { Running } from './lifecycle';

const running: Omit<Running, 'stop'> | null = JSON.parse(process.env.LEGWORK_SUPABASE ?? 'null');

/** A suite that is skipped, hooks and all, where the `supabase` command is missing. */
export const describeWithSupabase = runsWithSupabase ? describe : describe.skip;

/** Also skipped on a server that was found running, whose forecast source is not the tests' to control. */
export const describeWithForecast =
  running?.isStartedHere || process.env.REQUIRE_ALL === '1' ? describe : describe.skip;

/** Use it only inside the tests and hooks of such a suite. */
export const supabase = (running && connect(running.status)) as LocalSupabase;

if (running) afterAll(() => supabase.close());
