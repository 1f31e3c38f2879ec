// The usual `test`, with one more fixture: `supabase`, a real local server. Without the program the test is skipped.
import { runsWithSupabase } from '@dev/supabase/cli';
import { connect } from '@dev/supabase/connect';
import { test as base } from './fixtures';

export const test = base.extend({
  supabase: [
    // Playwright reads a fixture's needs from this pattern, so it must be there even when empty.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide, testInfo) => {
      testInfo.skip(!runsWithSupabase, 'The supabase command is not on PATH');
      const response = await fetch(process.env.LEGWORK_SUPABASE_STARTER);
      if (!response.ok) throw new Error(await response.text());
      const supabase = connect(await response.json());
      await provide(supabase);
      await supabase.close();
    },
    { timeout: 300_000 },
  ],
});
