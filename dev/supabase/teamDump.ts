// One team's rows in every table, read and written as JSON.
import type { JSONValue, Sql, TransactionSql } from 'postgres';
import { deleteTeams } from './deleteTeams';

export type TeamDump = Record<string, JSONValue[]>;

/** In an order that satisfies the foreign keys. */
async function listTeamTables(sql: Sql | TransactionSql): Promise<string[]> {
  const rows = await sql`
    select table_schema || '.' || table_name as name
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema in ('public', 'private') and column_name = 'team_id' and table_type = 'BASE TABLE'
    order by table_name <> 'memberships', table_name <> 'devices', table_name`;
  return rows.map(({ name }) => name);
}

export async function dumpTeam(sql: Sql | TransactionSql, teamId: string): Promise<TeamDump> {
  const conditions = [
    ['public.users', 'id in (select user_id from public.memberships where team_id = $1)'],
    ['public.teams', 'id = $1'],
    ...(await listTeamTables(sql)).map((table) => [table, 'team_id = $1'] as const),
  ] as const;
  const dump: TeamDump = {};
  for (const [table, condition] of conditions) {
    const rows = await sql.unsafe(`select to_jsonb(t) as row from ${table} t where ${condition}`, [teamId]);
    dump[table] = rows.map(({ row }) => row);
  }
  return dump;
}

export async function insertDump(sql: Sql | TransactionSql, dump: TeamDump): Promise<void> {
  for (const [table, rows] of Object.entries(dump))
    await sql`
      insert into ${sql(table)} select * from jsonb_populate_recordset(null::${sql(table)}, ${sql.json(rows)})
      on conflict do nothing`;
}

/** Backs up one team. The function that it resolves with restores it, and deletes the accounts that joined since. */
export async function backUpTeam(sql: Sql, teamId: string): Promise<() => Promise<void>> {
  const dump = await dumpTeam(sql, teamId);
  const [backup] = await sql`select now()::text as created_at`;
  return async () => {
    const userIds = await sql`select user_id from memberships where team_id = ${teamId}`.values();
    await sql.begin(async (transaction) => {
      await deleteTeams(transaction, [teamId]);
      await transaction`
        delete from auth.users where id in ${sql(userIds.flat())} and created_at > ${backup?.created_at}::text::timestamptz`;
      await insertDump(transaction, dump);
    });
  };
}
