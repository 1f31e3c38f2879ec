// Builds an update: one summary of the changes that this phone's member may vouch for, and the rest as originals.
import { equalBytes } from '@noble/curves/utils.js';
import type { Change } from '@shared/change';
import { ONLY_ROW } from '@shared/ids';
import type { Team } from '@/domain/entities';
import { getCurrentOwnership } from '@/domain/ownership';
import type { Author } from '@/domain/roles';
import { packBatch } from '../bluetooth/batches';
import { canSummarize, encodeCopies, getCopies, getSummaryPatch, isCopy } from '../merge/summaries';
import type { Replica } from '../replica';
import { encodeLink } from './link';
import { listRaceDayChanges } from './selection';

/** With its signature and encoding, this is nine SMS segments, or a QR code that still scans from a phone's screen. */
const MAX_PAYLOAD_BYTES = 850;
/** No more than this many changes ever fit, so the search for those that do stops here. */
const MAX_CHANGE_COUNT = 100;

interface UpdateContents {
  summarized: Change[];
  originals: Change[];
}

function partitionChanges(team: Team, sender: Author, changes: readonly Change[]): UpdateContents {
  const ownership = getCurrentOwnership(team);
  const summarizable = changes.filter((change) => canSummarize(sender, change, ownership));
  // One original is smaller than a summary of it.
  const summarized = summarizable.length > 1 || summarizable.some(isCopy) ? summarizable : [];
  // A copy that the sender may not vouch for travels in the summary that brought it.
  const getSignedForm = (change: Change) =>
    isCopy(change) ? (team.changes.find((summary) => getCopies(summary).includes(change)) ?? []) : change;
  const originals = changes.filter((change) => !summarized.includes(change)).flatMap(getSignedForm);
  return { summarized, originals: [...new Set(originals)] };
}

/** An estimate, since the summary is not signed yet. */
const estimatePayloadBytes = ({ summarized, originals }: UpdateContents): number =>
  packBatch([encodeCopies(summarized), ...originals.map(({ bytes }) => bytes)]).length;

/** As many of `changes` as fit: handoffs before other edits, and of each the newest first. */
function selectFittingChanges(team: Team, sender: Author, changes: readonly Change[]): readonly Change[] {
  const isWithinLimit = (selected: readonly Change[]) =>
    estimatePayloadBytes(partitionChanges(team, sender, selected)) <= MAX_PAYLOAD_BYTES;
  if (isWithinLimit(changes)) return changes;
  const isHandoff = ({ patches }: Change) => patches.some(({ table }) => table === 'handoffs');
  const byPriority = [...changes].reverse().sort((a, b) => Number(isHandoff(b)) - Number(isHandoff(a)));
  let selected: Change[] = [];
  for (const candidate of byPriority.slice(0, MAX_CHANGE_COUNT)) {
    const extended = changes.filter((change) => change === candidate || selected.includes(change));
    if (isWithinLimit(extended)) selected = extended;
  }
  return selected;
}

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
  const missing = listRaceDayChanges(replica).filter((change) => !isKnownToRecipient(change));
  const selected = selectFittingChanges(team, sender, missing);
  if (selected.length === 0) return null;
  const { summarized, originals } = partitionChanges(team, sender, selected);
  const signedChanges = [...originals, ...(await commitSummary(replica, sender, summarized))];
  const payload = signedChanges.map(({ bytes }) => bytes);
  return {
    link: encodeLink(payload, credentials),
    omittedCount: missing.length - selected.length,
  };
}
