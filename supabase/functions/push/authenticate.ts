// Checks the signatures of delivered changes, and converts them to the JSON that SQL reads.
import { base64 } from '@scure/base';
import type { Delivered, KeysByDevice } from '../_server/database.ts';
import { type Change, isSignedBy, readChange } from '../_shared/change.ts';
import { SERVER_DEVICE } from '../_shared/ids.ts';
import { limits } from '../_shared/limits.ts';
import { isTapOrUndo, getSubjectId } from '../_shared/patches.ts';
import type { Patch } from '../_shared/tables.ts';

const MAX_BASE64_CHARS = Math.ceil(limits.changeBytes / 3) * 4;

const encodePublicKey = (patch: Patch) =>
  patch.table === 'devices' && patch.set.publicKey ? base64.encode(patch.set.publicKey) : undefined;

/** JSON has no byte arrays: a public key becomes base64, and SQL does not read the copies in a summary. */
const toJsonPatch = (patch: Patch) => ({
  ...patch,
  set: { ...patch.set, publicKey: encodePublicKey(patch), changes: undefined },
});

export const toDelivered = (change: Change): Delivered => ({
  ...change,
  bytes: base64.encode(change.bytes),
  patches: change.patches.map(toJsonPatch),
  subject: getSubjectId(change.patches),
  isTapOrUndo: isTapOrUndo(change),
});

/** The keys of the devices that `changes` register. */
export function getRegisteredKeys(changes: readonly (Change | null)[]): KeysByDevice {
  const keys: KeysByDevice = {};
  for (const patch of changes.flatMap((change) => (change?.device === SERVER_DEVICE ? change.patches : []))) {
    const publicKey = encodePublicKey(patch);
    if (publicKey) keys[Number(patch.id)] = publicKey;
  }
  return keys;
}

function authenticateChange(text: string, teamId: string, keys: KeysByDevice): Change | null {
  if (text.length > MAX_BASE64_CHARS) return null;
  try {
    const change = readChange(base64.decode(text));
    const key = change && keys[change.device];
    return key && isSignedBy(change, teamId, base64.decode(key)) ? change : null;
  } catch {
    return null;
  }
}

/** For each of `texts`, the change, or null unless it is signed by a device in `knownKeys` or registered before it. */
export function authenticateChanges(
  texts: readonly string[],
  teamId: string,
  knownKeys: KeysByDevice,
): (Change | null)[] {
  const keys = { ...knownKeys };
  return texts.map((text) => {
    const change = authenticateChange(text, teamId, keys);
    Object.assign(keys, getRegisteredKeys([change]));
    return change;
  });
}
