// Everything about who is on a team that needs one judge: creating, joining, new phones, claims, codes and leaving.
import type { User } from '@supabase/supabase-js';
import { call } from '../_server/database.ts';
import { ApiError } from '../_server/apiError.ts';
import { readLog } from '../_server/readLog.ts';
import { serve } from '../_server/serve.ts';
import { signDrafts } from '../_server/signDrafts.ts';
import { deriveTeamKeys } from '../_server/teamKeys.ts';
import type { JoinReply, JoinRequest } from '../_shared/api.ts';
import { findVanBeforeClaim } from './claims.ts';
import { joinSchema } from './schema.ts';

async function performAction(request: JoinRequest, { id: caller, email }: User): Promise<JoinReply> {
  const getPerson = (displayName: string) => ({ id: caller, email, displayName });
  switch (request.action) {
    case 'create': {
      const { displayName, phone, ...plan } = request;
      const [keys] = await deriveTeamKeys(crypto.randomUUID());
      if (!keys) throw new Error('private.master_keys is empty');
      return call('create_team', { person: getPerson(displayName), phone, plan, keys });
    }
    case 'join': {
      const { displayName, phone, code } = request;
      const outcome = await call('join_team', { person: getPerson(displayName), phone, code });
      if ('error' in outcome) throw new ApiError(outcome.error);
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
    case 'unclaim': {
      const { teamId, entryId } = request;
      const van = findVanBeforeClaim(await readLog(teamId), entryId);
      await call('unclaim_entry', { caller, team: teamId, entry_id: entryId, van_before_claim: van });
      return {};
    }
    case 'leave':
      await call('leave_team', { caller, team: request.teamId });
      return {};
    case 'rename':
      await call('rename_person', { person: getPerson(request.displayName) });
      return {};
  }
}

serve('join', joinSchema, async (request, caller) => {
  const reply = await performAction(request, caller);
  const { teamId }: { action: string; teamId?: string } = { ...request, ...reply };
  await signDrafts(teamId);
  return reply;
});
