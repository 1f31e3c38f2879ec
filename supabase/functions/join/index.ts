// Everything about who is on a team that needs one judge: creating, joining, new phones, claims, codes and leaving.
import { randomBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { User } from '@supabase/supabase-js';
import { call } from '../_server/database.ts';
import { Refusal } from '../_server/refusal.ts';
import { serve } from '../_server/serve.ts';
import { signDrafts } from '../_server/signDrafts.ts';
import type { JoinReply, JoinRequest } from '../_shared/api.ts';
import { publicKeyOf, SECRET_KEY_BYTES } from '../_shared/change.ts';
import { joinSchema } from './schema.ts';

function newTeamKeys() {
  const signingKey = randomBytes(SECRET_KEY_BYTES);
  return {
    signingKey: base64.encode(signingKey),
    serverKey: base64.encode(publicKeyOf(signingKey)),
    teamSecret: base64.encode(randomBytes(SECRET_KEY_BYTES)),
  };
}

async function perform(request: JoinRequest, { id: caller, email }: User): Promise<JoinReply> {
  const named = (displayName: string) => ({ id: caller, email, displayName });
  switch (request.action) {
    case 'create': {
      const { displayName, phone, ...plan } = request;
      return call('create_team', { person: named(displayName), phone, plan, keys: newTeamKeys() });
    }
    case 'join': {
      const { displayName, phone, code } = request;
      const outcome = await call('join_team', { person: named(displayName), phone, code });
      if ('error' in outcome) throw new Refusal(outcome.error);
      return outcome;
    }
    case 'admit':
      return call('admit_phone', { caller, team: request.teamId, phone: request.phone });
    case 'replaceCode':
      return call('replace_invite_code', { caller, team: request.teamId, old_code: request.oldCode });
    case 'claim': {
      const { teamId, entryId, memberId } = request;
      await call('claim_entry', { caller, team: teamId, entry_id: entryId, member_id: memberId });
      return {};
    }
    case 'unclaim':
      await call('unclaim_entry', { caller, team: request.teamId, entry_id: request.entryId });
      return {};
    case 'leave':
      await call('leave_team', { caller, team: request.teamId });
      return {};
    case 'rename':
      await call('rename_person', { person: named(request.displayName) });
      return {};
  }
}

serve('join', joinSchema, async (request, caller) => {
  const reply = await perform(request, caller);
  const { teamId }: { action: string; teamId?: string } = { ...request, ...reply };
  await signDrafts(teamId);
  return reply;
});
