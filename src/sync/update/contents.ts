// What goes into one update: copies of the changes that the sender may vouch for, and the rest as originals.
import type { Change } from '@shared/change';
import type { Team } from '@/domain/entities';
import { getCurrentOwnership } from '@/domain/ownership';
import type { Author } from '@/domain/roles';
import { packBatch } from '../bluetooth/batches';
import { canSummarize, encodeCopies, getCopies, isCopy } from '../merge/summaries';
import { getSettledIds } from '../merge/trust';

/** With its signature and encoding, this is nine SMS segments, or a QR code that still scans from a phone's screen. */
const MAX_PAYLOAD_BYTES = 850;
/** No more than this many changes ever fit, so the search for those that do stops here. */
const MAX_CHANGE_COUNT = 100;
/** One stint, with each handoff tapped on two phones. */
const LATEST_HANDOFF_COUNT = 12;

export interface UpdateContext {
  team: Team;
  sender: Author;
  senderDevice: number;
  /** The registrations, promotions and claims that the recipient may lack. */
  grants: readonly Change[];
}

interface UpdateContents {
  summarized: Change[];
  originals: Change[];
}

/** Those of `grants` on which the changes that `device` signs may depend. */
function listRequiredGrants({ team, grants }: UpdateContext, device: number): Change[] {
  const memberId = team.devices.get(device)?.memberId;
  if (!memberId) return [];
  return grants.filter(({ patches }) =>
    patches.some(({ table, id, set }) =>
      table === 'members'
        ? id === memberId || set.claimedBy === memberId
        : table === 'devices' && Number(id) === device,
    ),
  );
}

/** A copy that the sender may not vouch for travels in the summary that brought it. Undefined for an original. */
const findSummary = (team: Team, change: Change): Change | undefined =>
  isCopy(change) ? team.changes.find((summary) => getCopies(summary).includes(change)) : undefined;

/** Removes the changes that can travel only beside a copy with no effect, for which the recipient would reject all. */
export function selectSendable({ team, sender }: UpdateContext, changes: readonly Change[]): Change[] {
  const ownership = getCurrentOwnership(team);
  const settledIds = getSettledIds(team.changes);
  return changes.filter((change) => {
    const summary = canSummarize(sender, change, ownership) ? undefined : findSummary(team, change);
    return !summary || getCopies(summary).every(({ id }) => settledIds.has(id));
  });
}

/** Adds the grants that each signer needs, since the recipient rejects the whole update if one is missing. */
export function buildContents(context: UpdateContext, changes: readonly Change[]): UpdateContents {
  const { team, sender, senderDevice } = context;
  const ownership = getCurrentOwnership(team);
  const summarizable = changes.filter((change) => canSummarize(sender, change, ownership));
  // One original is smaller than a summary of it.
  const summarized = summarizable.length > 1 || summarizable.some(isCopy) ? summarizable : [];
  const getSignedForm = (change: Change) => findSummary(team, change) ?? change;
  const originals = new Set([
    ...changes.filter((change) => !summarized.includes(change)).map(getSignedForm),
    ...(summarized.length > 0 ? listRequiredGrants(context, senderDevice) : []),
  ]);
  // The loop also visits the grants that it adds, whose signers may need grants of their own.
  for (const { device } of originals)
    listRequiredGrants(context, device).forEach((grant) => originals.add(grant));
  return { summarized, originals: [...originals] };
}

/** An estimate, since the summary is not signed yet. */
const estimatePayloadBytes = ({ summarized, originals }: UpdateContents): number =>
  packBatch([encodeCopies(summarized), ...originals.map(({ bytes }) => bytes)]).length;

/** The latest handoffs; then other edits, smallest first, such as holds and skips; then the older handoffs. */
function sortByPriority(changes: readonly Change[]): Change[] {
  const newestFirst = [...changes].reverse();
  const handoffs = newestFirst.filter(({ patches }) => patches.some(({ table }) => table === 'handoffs'));
  const edits = newestFirst
    .filter((change) => !handoffs.includes(change))
    .sort((a, b) => a.bytes.length - b.bytes.length);
  return [...handoffs.slice(0, LATEST_HANDOFF_COUNT), ...edits, ...handoffs.slice(LATEST_HANDOFF_COUNT)];
}

/** As many of `changes` as fit, in their original order. */
export function selectFittingChanges(context: UpdateContext, changes: readonly Change[]): readonly Change[] {
  const isWithinLimit = (selected: readonly Change[]) =>
    estimatePayloadBytes(buildContents(context, selected)) <= MAX_PAYLOAD_BYTES;
  if (isWithinLimit(changes)) return changes;
  let selected: Change[] = [];
  for (const candidate of sortByPriority(changes).slice(0, MAX_CHANGE_COUNT)) {
    const extended = changes.filter((change) => change === candidate || selected.includes(change));
    if (isWithinLimit(extended)) selected = extended;
  }
  return selected;
}
