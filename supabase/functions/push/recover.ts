// Takes back a member, and if necessary their team, that the database lost in a restore. The phone proves both: the
// server's own signature is on its registration, and it holds the key that is registered there.
import { base64 } from '@scure/base';
import type { User } from '@supabase/supabase-js';
import { ApiError } from '../_server/apiError.ts';
import { call, type KeysByDevice } from '../_server/database.ts';
import { deriveTeamKeys } from '../_server/teamKeys.ts';
import type { MembershipProof } from '../_shared/api.ts';
import { isValidDeviceProof } from '../_shared/deviceProof.ts';
import { SERVER_DEVICE } from '../_shared/ids.ts';
import { authenticateChanges, getRegisteredKeys } from './authenticate.ts';
import { deliverChanges } from './deliver.ts';

/** `storedKeys` is null if the database has no such team. The keys that it resolves with include the phone's. */
export async function recoverMembership(
  { id: userId, email }: User,
  teamId: string,
  storedKeys: KeysByDevice | null,
  { device, registration, signature, displayName }: MembershipProof,
): Promise<{ keys: KeysByDevice; revocation: string | null }> {
  /** Null unless `keys` verify the registration, and the key that it registers verifies `signature`. */
  function verifyProof(keys: KeysByDevice) {
    const changes = authenticateChanges(registration, teamId, keys);
    const deviceKey = getRegisteredKeys(changes)[device];
    return deviceKey && isValidDeviceProof(base64.decode(signature), teamId, userId, base64.decode(deviceKey))
      ? { changes, keys: { [device]: deviceKey, ...keys } }
      : null;
  }

  async function recreateTeam() {
    for (const teamKeys of await deriveTeamKeys(teamId)) {
      const verified = verifyProof({ [SERVER_DEVICE]: teamKeys.serverKey });
      if (!verified) continue;
      await call('insert_team', { keys: teamKeys });
      return verified;
    }
    throw new ApiError('teamMissing');
  }

  const verified = storedKeys ? verifyProof(storedKeys) : await recreateTeam();
  // Release 1.0.0 could give a device number to a second phone after a restore.
  if (!verified || verified.keys[device] !== getRegisteredKeys(verified.changes)[device])
    throw new ApiError('notMember');
  await deliverChanges(userId, teamId, verified.changes);
  const person = { id: userId, email, displayName };
  const { revocation } = await call('link_membership', { person, team: teamId, device_number: device });
  return { keys: verified.keys, revocation };
}
