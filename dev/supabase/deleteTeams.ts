import type { TransactionSql } from 'postgres';

/**
 * Takes its locks in the order of the server's functions: accounts, ledgers, then teams. A plain `delete` locks the
 * team before its ledger, and deadlocks with a request in progress.
 */
export async function deleteTeams(transaction: TransactionSql, teamIds: readonly string[]): Promise<void> {
  await transaction`
    select from users where id in (select user_id from memberships where team_id = any (${teamIds}::uuid[]))
    order by id for no key update`;
  await transaction`select from private.ledgers where team_id = any (${teamIds}::uuid[]) order by team_id for update`;
  await transaction`delete from teams where id = any (${teamIds}::uuid[])`;
}
