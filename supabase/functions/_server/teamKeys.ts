import { base64 } from '@scure/base';
import { getPublicKey } from '../_shared/change.ts';
import { call, type TeamKeys } from './database.ts';

/** The keys that `teamId` has under each master key. A new team gets the first. */
export async function deriveTeamKeys(teamId: string): Promise<TeamKeys[]> {
  const { candidates } = await call('derive_team_keys', { team: teamId });
  return candidates.map((keys) => ({
    ...keys,
    teamId,
    serverKey: base64.encode(getPublicKey(base64.decode(keys.signingKey))),
  }));
}
