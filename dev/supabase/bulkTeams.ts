// Fills the database with other people's teams, to measure what their presence costs one team.
import type { Sql } from 'postgres';

const MARK = 'bulk-team';

/** Adds copies of a team's roster and log, each with an account of its own. Nothing can sign in to them. */
export async function addBulkTeams(sql: Sql, modelTeamId: string, count: number): Promise<void> {
  await sql`
    with copies as (
      insert into teams (name) select ${MARK} from generate_series(1, ${count}::integer) returning id
    ), sign_ins as (
      insert into auth.users (id, email) select id, id || '@example.com' from copies
    ), accounts as (
      insert into users (id, display_name) select id, ${MARK} from copies
    ), rosters as (
      insert into memberships (team_id, id, user_id, role)
      select copies.id, model.id, case when place = 1 then copies.id end, role
      from copies, (select *, row_number() over () as place from memberships where team_id = ${modelTeamId}) as model
    )
    insert into changes (team_id, device, seq, stamp, made_at, position, bytes)
    select id, device, seq, stamp, made_at, position, bytes
    from copies, changes where team_id = ${modelTeamId} and bytes is not null`;
  await sql`analyze teams, memberships, changes`;
}

export async function removeBulkTeams(sql: Sql): Promise<void> {
  await sql`delete from teams where name = ${MARK} and invite_code is null`;
  await sql`delete from auth.users where id in (select id from public.users where display_name = ${MARK} and email is null)`;
  await sql`vacuum analyze teams, memberships, changes`;
}
