// The mid-race fixture of format 1, upgraded: its database rows through today's migrations, and its phones on them.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Sql } from 'postgres';
import { SESSION_KEY } from '@/services/cloud/connection';
import recordedFixture from '@/store/fixtures/midRace.format1.json';
import type { LocalSupabase } from '../supabase/connect';
import { deleteTeams } from '../supabase/deleteTeams';
import { dumpTeam, insertDump, type TeamDump } from '../supabase/teamDump';
import type { MemoryHost } from '../testing/memoryHost';
import { restoreHost, type StoredPhone } from '../testing/storedPhone';
import { type CloudPhone, startCloudPhone } from './cloudPhone';

const MIGRATIONS_DIRECTORY = 'supabase/migrations';
const LAST_FORMAT_1_MIGRATION = '20270101001100_grants.sql';

/** Rebuilds the format 1 schema around `dump` and migrates it, in a transaction that is rolled back. */
async function migrateDump(sql: Sql, teamId: string, dump: TeamDump): Promise<TeamDump> {
  const connection = await sql.reserve();
  try {
    await connection`begin`;
    await connection.unsafe('drop schema public, private cascade; create schema public');
    for (const fileName of readdirSync(MIGRATIONS_DIRECTORY).sort()) {
      await connection.file(join(MIGRATIONS_DIRECTORY, fileName));
      if (fileName === LAST_FORMAT_1_MIGRATION) await insertDump(connection, dump);
    }
    return await dumpTeam(connection, teamId);
  } finally {
    await connection`rollback`;
    connection.release();
  }
}

/** The phones start without signal, so that their changes are still unsent. */
export async function upgradeFormat1Team(
  supabase: LocalSupabase,
  createHost: (phoneIndex: number) => MemoryHost,
) {
  // Signed changes hold no account id, so new accounts can replace the recorded ones.
  let json = JSON.stringify(recordedFixture);
  const sessionsByUserId = new Map<string, object>();
  for (const user of recordedFixture.database['public.users']) {
    const { id, email, session } = await supabase.signIn();
    json = json.replaceAll(user.id, id).replaceAll(user.email, email);
    sessionsByUserId.set(id, session);
  }
  const fixture: { teamId: string; phones: StoredPhone[]; database: TeamDump } = JSON.parse(json);
  const { teamId } = fixture;

  const upgradedDump = await migrateDump(supabase.sql, teamId, fixture.database);
  /** Restores the backup from before the upgrade, and migrates it again. */
  async function restoreFormat1Backup(): Promise<void> {
    await supabase.sql.begin(async (transaction) => {
      await deleteTeams(transaction, [teamId]);
      await insertDump(transaction, upgradedDump);
    });
  }
  await restoreFormat1Backup();

  const phones: CloudPhone[] = [];
  for (const [index, stored] of fixture.phones.entries()) {
    const { user } = JSON.parse(stored.storage[SESSION_KEY] ?? '');
    stored.storage[SESSION_KEY] = JSON.stringify(sessionsByUserId.get(user.id));
    phones.push(await startCloudPhone(supabase, restoreHost(createHost(index), stored), false));
  }
  return { teamId, phones, restoreFormat1Backup };
}
