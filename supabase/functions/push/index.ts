// Takes changes from any of a team's phones, whoever wrote them, and gives a verdict on each.
import { z } from 'zod';
import { call } from '../_server/database.ts';
import { serve } from '../_server/serve.ts';
import { signDrafts } from '../_server/signDrafts.ts';
import { MAX_CHANGES_PER_PUSH, type Verdict } from '../_shared/api.ts';
import { authenticate } from './authenticate.ts';
import { markDuplicates } from './duplicates.ts';

const schema = z.object({ teamId: z.guid(), changes: z.array(z.string()).max(MAX_CHANGES_PER_PUSH) });

serve('push', schema, async ({ teamId, changes }, { id: caller }) => {
  const keys = await call('device_keys', { caller, team: teamId });
  const examined = changes.map((text) => authenticate(text, teamId, keys));
  const genuine = examined.filter((change) => change !== null);

  const pushed = await call('push_changes', { caller, team: teamId, batch: { changes: genuine } });
  await Promise.all([markDuplicates(teamId, pushed), pushed.hasDrafts && signDrafts(teamId)]);

  const verdicts = examined.map(
    (change): Verdict => (change && pushed.verdicts[genuine.indexOf(change)]) ?? { verdict: 'discarded' },
  );
  return { verdicts, isMember: pushed.isMember };
});
