import { base64 } from '@scure/base';
import type { Delivered } from '../_server/database.ts';
import { type Change, isSignedBy, readChange } from '../_shared/change.ts';
import { limits } from '../_shared/limits.ts';
import { isTapOrUndo, subjectOf } from '../_shared/patches.ts';

const MOST_BASE64_CHARS = Math.ceil(limits.changeBytes / 3) * 4;

export const toDelivered = (change: Change): Delivered => ({
  ...change,
  stamp: change.logicalTimestamp,
  madeAt: change.createdAt,
  fault: change.errorCode,
  bytes: base64.encode(change.bytes),
  subject: subjectOf(change.patches),
  isTapOrUndo: isTapOrUndo(change),
});

/** Null unless the text is a change signed by the phone that it names. `keys` are by device number. */
export function authenticate(text: string, teamId: string, keys: Record<number, string>): Delivered | null {
  if (text.length > MOST_BASE64_CHARS) return null;
  try {
    const change = readChange(base64.decode(text));
    const key = change && keys[change.device];
    if (!key || !isSignedBy(change, teamId, base64.decode(key))) return null;
    return toDelivered(change);
  } catch {
    return null;
  }
}
