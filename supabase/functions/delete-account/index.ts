// Deletes the caller's account. The sign-in goes after the data, so that a failure half way can be tried again.
import { z } from 'zod';
import { admin, call } from '../_server/database.ts';
import { serve } from '../_server/serve.ts';
import { signDrafts } from '../_server/signDrafts.ts';

serve('delete-account', z.object({}).default({}), async (_request, { id: caller }) => {
  await call('erase_account', { caller });
  await signDrafts();
  const { error } = await admin.auth.admin.deleteUser(caller);
  if (error) throw error;
  await call('erase_audit_trail', { caller });
  return {};
});
