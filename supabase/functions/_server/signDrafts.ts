// Signs the changes that SQL has written in the server's name, which is what lets phones pull them.
import { base64 } from '@scure/base';
import { signChange } from '../_shared/change.ts';
import type { Patch } from '../_shared/tables.ts';
import { call } from './database.ts';

/** A draft is stored as JSON, where a phone's key is base64. */
const withKeyAsBytes = (patch: Patch): Patch =>
  patch.table === 'devices' && typeof patch.set.publicKey === 'string'
    ? { ...patch, set: { ...patch.set, publicKey: base64.decode(patch.set.publicKey) } }
    : patch;

/** With no team, signs what waits in any. */
export async function signDrafts(team?: string): Promise<void> {
  const { teams } = await call('unsigned_changes', { team });
  for (const { teamId, signingKey, drafts } of teams) {
    const key = base64.decode(signingKey);
    const signed = drafts.map(({ stamp, madeAt, ...draft }) => {
      const { seq, bytes } = signChange(
        { ...draft, logicalTimestamp: stamp, createdAt: madeAt, patches: draft.patches.map(withKeyAsBytes) },
        teamId,
        key,
      );
      return [seq, base64.encode(bytes)] as const;
    });
    await call('publish_signed', { team: teamId, signed: Object.fromEntries(signed) });
  }
}
