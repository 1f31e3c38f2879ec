// Looks for a text, or for bytes, everywhere that the database could be keeping it.
import type { Sql } from 'postgres';

/** The tables that hold it, Auth's own included. The log's bodies are decoded and searched too. */
export async function searchDatabase(sql: Sql, needle: string | Uint8Array): Promise<string[]> {
  const inBodies = await sql`
    select from changes where position(${Buffer.from(needle)}::bytea in decode(bytes, 'base64')) > 0 limit 1`;
  const found = inBodies.length > 0 ? ['public.changes.bytes'] : [];
  if (typeof needle !== 'string') return found;

  const tables = await sql<{ name: string }[]>`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
      and has_schema_privilege(schemaname, 'usage')
      and has_table_privilege(format('%I.%I', schemaname, tablename), 'select')
    order by name`;
  for (const { name } of tables) {
    const rows = await sql`
      select from ${sql.unsafe(name)} as stored where strpos(to_jsonb(stored)::text, ${needle}) > 0 limit 1`;
    if (rows.length > 0) found.push(name);
  }
  return found;
}
