// Deletes the caller's account. The sign-in goes after the data, so that a failure half way can be tried again.
import { z } from 'zod';
import { call } from '../_server/database.ts';
import { deleteUser } from '../_server/deleteUser.ts';
import { serve } from '../_server/serve.ts';
import { signDrafts } from '../_server/signDrafts.ts';

serve('delete-account', z.object({}).default({}), async (_request, { id: caller }) => {
  await call('erase_account', { caller });
  await signDrafts();
  await deleteUser(caller);
  return {};
});
