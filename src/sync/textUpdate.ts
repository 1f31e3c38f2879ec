// A handoff as a link short enough for a text message. The link holds the signed changes themselves, so the
// phone that opens it needs to trust neither the sender nor the carrier.
import { equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import type { Change } from '@shared/change';
import { isCreatedBy } from '@shared/ids';
import type { Handoff, Team } from '@/domain/entities';
import type { Replica } from './replica';

const LINK_START = 'legwork://u/';
const LINK = /\/u\/([\w-]+(?:\.[\w-]{80,})?)/g;
const MARK_BYTES = 2;

/** Characters of the GSM alphabet in a text of one segment, and in one of two. */
const ONE_SEGMENT = 160;
const TWO_SEGMENTS = 306;

/** A tap withdrawn sooner than this was undone on the spot, before anyone could have texted it. */
const UNDONE_AT_ONCE_MS = 15_000;

export type UpdateOutcome = 'applied' | 'known' | 'noLink' | 'damaged' | 'otherTeam' | 'unknownPhone';

const mark = (bytes: Uint8Array) => sha256(bytes).subarray(0, MARK_BYTES);
const teamMark = (teamId: string) => mark(utf8ToBytes(teamId));

/** The team's mark, the change and a checksum: the two marks tell a stranger's link from a damaged one. */
function wrap(change: Change, teamId: string): string {
  const marked = concatBytes(teamMark(teamId), change.bytes);
  return base64urlnopad.encode(concatBytes(marked, mark(marked)));
}

function unwrap(part: string, teamId: string): Uint8Array | 'damaged' | 'otherTeam' {
  try {
    const bytes = base64urlnopad.decode(part);
    const marked = bytes.subarray(0, -MARK_BYTES);
    if (!equalBytes(mark(marked), bytes.subarray(-MARK_BYTES))) return 'damaged';
    return equalBytes(teamMark(teamId), marked.subarray(0, MARK_BYTES))
      ? marked.subarray(MARK_BYTES)
      : 'otherTeam';
  } catch {
    return 'damaged';
  }
}

/** The change that made the record, then the one without which the other van would read it wrongly, if any. */
function changesBehind({ changes, records }: Team, handoff: Handoff): Change[] {
  const moved = changes.findLast(
    (change) =>
      !isCreatedBy(handoff.id, change) &&
      change.patches.some(({ id, set }) => id === handoff.id && 'legId' in set),
  );
  const withdrawn = records.filter(
    (record) => record.recordStatus === 'deleted' && record.exchangeNumber >= handoff.exchangeNumber,
  );
  const cleared = changes.findLast(({ patches, createdAt }) =>
    withdrawn.some(
      (record) =>
        createdAt - record.createdAt > UNDONE_AT_ONCE_MS &&
        patches.some(({ id, set }) => id === record.id && 'deleted' in set),
    ),
  );
  return [...new Set([changes.find((change) => isCreatedBy(handoff.id, change)), moved ?? cleared])].filter(
    (change) => change !== undefined,
  );
}

/**
 * Prefixes the link with the first of `lines` that adds no SMS segment. Returns the link alone if no line fits in two
 * segments, and null if the link does not.
 */
export function composeUpdate(
  { team, credentials }: Replica,
  handoff: Handoff,
  lines: readonly string[],
): string | null {
  const parts = changesBehind(team, handoff).map((change) => wrap(change, credentials.teamId));
  const link = LINK_START + parts.join('.');
  const texts = lines.map((line) => `${line} ${link}`);
  return (
    texts.find(({ length }) => length <= ONE_SEGMENT) ??
    [...texts, link].find(({ length }) => length <= TWO_SEGMENTS) ??
    null
  );
}

export const holdsUpdate = (text: string): boolean => text.search(LINK) >= 0;

/** Applies every link in a pasted message. Rejects with a SaveError. */
export async function applyUpdate(replica: Replica, text: string): Promise<UpdateOutcome> {
  const parts = [...text.matchAll(LINK)]
    .flatMap(([, token = '']) => token.split('.'))
    .map((part) => unwrap(part, replica.credentials.teamId));
  if (parts.length === 0) return 'noLink';
  const receipts = await replica.receiveFromPeer(parts.filter((part) => typeof part !== 'string'));
  const fault = parts.find((part) => typeof part === 'string');
  if (fault) return fault;
  if (receipts.includes('forged') || receipts.includes('unreadable')) return 'damaged';
  if (receipts.includes('unknownDevice')) return 'unknownPhone';
  return receipts.includes('added') ? 'applied' : 'known';
}
