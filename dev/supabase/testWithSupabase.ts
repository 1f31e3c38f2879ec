// For *.cloud.test.ts: the server that the global setup started. Run these files one at a time, since a test may
// restart it.
import { afterAll, describe } from '@jest/globals';
import { runsWithSupabase, type Status } from './cli';
import { connect, type LocalSupabase } from './connect';

const status: Status | null = JSON.parse(process.env.LEGWORK_SUPABASE ?? 'null');

/** A suite that is skipped, hooks and all, where the `supabase` command is missing. */
export const describeWithSupabase = runsWithSupabase ? describe : describe.skip;

/** Use it only inside the tests and hooks of such a suite. */
export const supabase = (status && connect(status)) as LocalSupabase;

if (status) afterAll(() => supabase.close());
