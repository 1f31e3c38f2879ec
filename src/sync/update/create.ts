// Builds an update's link, and signs the summary in it.
import { equalBytes } from '@noble/curves/utils.js';
import type { Change } from '@shared/change';
import { ONLY_ROW } from '@shared/ids';
import type { Author } from '@/domain/roles';
import { encodeCopies, getSummaryPatch } from '../merge/summaries';
import type { Replica } from '../replica';
import { buildContents, selectFittingChanges, selectSendable, type UpdateContext } from './contents';
import { encodeLink } from './link';
import { listRaceDayChanges, listRecentGrants } from './selection';

/** Reuses an identical summary of this phone's, so that showing the same update again adds nothing to the log. */
async function commitSummary(
  replica: Replica,
  { role }: Author,
  summarized: readonly Change[],
): Promise<Change[]> {
  if (summarized.length === 0) return [];
  const changes = encodeCopies(summarized);
  const existing = replica.team.changes.findLast((change) => {
    const set = change.device === replica.credentials.device ? getSummaryPatch(change)?.set : undefined;
    return set?.role === role && !!set.changes && equalBytes(set.changes, changes);
  });
  return existing
    ? [existing]
    : replica.commit([{ table: 'summaries', id: ONLY_ROW, set: { role, changes } }]);
}

/**
 * Null if the recipient lacks nothing. `omittedCount` is the number of changes that did not fit. Rejects with a
 * SaveError if the summary cannot be stored.
 */
export async function createUpdateLink(
  replica: Replica,
  isKnownToRecipient: (change: Change) => boolean = () => false,
): Promise<{ link: string; omittedCount: number } | null> {
  const { team, credentials } = replica;
  const sender = team.membersById.get(credentials.memberId) ?? { id: credentials.memberId, role: 'runner' };
  const isMissing = (change: Change) => !isKnownToRecipient(change);
  const grants = listRecentGrants(replica).filter(isMissing);
  const context: UpdateContext = { team, sender, senderDevice: credentials.device, grants };
  const missing = listRaceDayChanges(replica).filter(isMissing);
  const selected = selectFittingChanges(context, selectSendable(context, missing));
  if (selected.length === 0) return null;
  const { summarized, originals } = buildContents(context, selected);
  const signedChanges = [...originals, ...(await commitSummary(replica, sender, summarized))];
  const payload = signedChanges.map(({ bytes }) => bytes);
  return {
    link: encodeLink(payload, credentials),
    omittedCount: missing.length - selected.length,
  };
}
