// Has SQL judge authenticated changes, then does what SQL cannot: decoding the log, ranking handoffs and signing.
import { call, type Pushed } from '../_server/database.ts';
import { deleteUser } from '../_server/deleteUser.ts';
import { readLog } from '../_server/readLog.ts';
import { signDrafts } from '../_server/signDrafts.ts';
import type { PushReply, PushRequest, Verdict } from '../_shared/api.ts';
import type { Change } from '../_shared/change.ts';
import { toDelivered } from './authenticate.ts';
import { markDuplicates } from './duplicates.ts';

/** Recomputes the rows that were written by a change which a delivered tombstone has deleted. */
async function replayLog(team: string, { pushNumber }: Pushed): Promise<void> {
  const changes = (await readLog(team)).map(toDelivered);
  await call('replay_log', { team, push_number: pushNumber, log: { changes } });
}

/** A null in `changes` is one that failed authentication. */
export async function deliverChanges(
  caller: string,
  team: string,
  changes: readonly (Change | null)[],
  acceptanceTokens: PushRequest['acceptanceTokens'] = {},
): Promise<PushReply> {
  const authenticated = changes.filter((change) => change !== null);
  const attachToken = (change: Change) => ({
    ...toDelivered(change),
    acceptanceToken: acceptanceTokens[change.id],
  });
  const pushChanges = (batch: Change[]) =>
    call('push_changes', { caller, team, batch: { changes: batch.map(attachToken) } });

  let result = await pushChanges(authenticated);
  const verdicts = changes.map(
    (change): Verdict =>
      (change && result.verdicts[authenticated.indexOf(change)]) ?? { verdict: 'discarded' },
  );
  if (result.needsReplay) {
    await replayLog(team, result);
    result = await pushChanges([]);
  }
  await Promise.all([markDuplicates(team, result), result.hasDrafts && signDrafts(team)]);
  for (const userId of result.deletedAccountIds) await deleteUser(userId);
  return { verdicts, isMember: result.isMember };
}
