// Takes changes from any of a team's phones, whoever wrote them, and gives a verdict on each.
import { z } from 'zod';
import { ApiError } from '../_server/apiError.ts';
import { call, type KeysByDevice } from '../_server/database.ts';
import { serve } from '../_server/serve.ts';
import { MAX_CHANGES_PER_PUSH } from '../_shared/api.ts';
import { limits } from '../_shared/limits.ts';
import { authenticateChanges } from './authenticate.ts';
import { deliverChanges } from './deliver.ts';
import { recoverMembership } from './recover.ts';

const proofSchema = z.object({
  device: z.int32().positive(),
  registration: z.array(z.string()).max(2),
  /** 64 bytes. The last character carries only two bits. */
  signature: z.string().regex(/^[A-Za-z0-9+/]{85}[AQgw]==$/),
  displayName: z.string().max(limits.nameChars),
});

const schema = z.object({
  teamId: z.guid(),
  changes: z.array(z.string()).max(MAX_CHANGES_PER_PUSH),
  /** A token that was damaged in storage must not fail its batch. */
  acceptanceTokens: z
    .record(
      z.string(),
      z
        .string()
        .regex(/^[\w:+/]{1,40}$/)
        .catch(''),
    )
    .optional(),
  proof: proofSchema.optional(),
});

serve('push', schema, async ({ teamId, changes, acceptanceTokens, proof }, caller) => {
  const access = await call('get_team_access', { caller: caller.id, team: teamId });
  const deliverWithKeys = (keys: KeysByDevice) =>
    deliverChanges(caller.id, teamId, authenticateChanges(changes, teamId, keys), acceptanceTokens);
  if (proof) {
    const { keys, revocation } = await recoverMembership(caller, teamId, access.keys, proof);
    return { ...(await deliverWithKeys(keys)), revocation };
  }
  if (!access.keys || !access.wasEverMember) throw new ApiError('teamMissing');
  return deliverWithKeys(access.keys);
});
