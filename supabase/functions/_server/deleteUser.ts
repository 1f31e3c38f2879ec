import { admin, call } from './database.ts';
import { signDrafts } from './signDrafts.ts';

/** Deletes a user from Auth. A trigger erases their data from every team, in the same transaction. */
export async function deleteUser(userId: string): Promise<void> {
  const { error } = await admin.auth.admin.deleteUser(userId);
  if (error) throw error;
  await Promise.all([signDrafts(), call('erase_audit_trail', { caller: userId })]);
}
