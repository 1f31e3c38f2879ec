// What tests, benchmarks and `npm run dev` hold of a running local Supabase.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import postgres from 'postgres';
import { signInWithCode } from './account';
import { FORECAST_PORT, type Status } from './cli';
import { deleteTeams } from './deleteTeams';
import { startSupabase } from './lifecycle';
import { sentCodes } from './mail';

const MAIL_WITHIN_MS = 20_000;

const RUN = randomUUID().slice(0, 8);
let addressCount = 0;

/** The database outlives a run, so tests take addresses that nobody has used. */
export const newEmail = (): string => `${RUN}-${++addressCount}@example.com`;

export type LocalSupabase = ReturnType<typeof connect>;

export function connect(status: Status) {
  const settings = { url: status.url, publishableKey: status.publishableKey };
  const sql = postgres(status.databaseUrl, { max: 3, onnotice: () => {} });
  const read = new Set<string>();

  /** The latest code sent to this address. If that one has been read already, waits for the next. */
  async function readCode(email: string): Promise<string> {
    for (const deadline = Date.now() + MAIL_WITHIN_MS; Date.now() < deadline; await sleep(50)) {
      const latest = (await sentCodes(status)).findLast((sent) => sent.email === email.toLowerCase());
      if (!latest || read.has(latest.id)) continue;
      read.add(latest.id);
      return latest.code;
    }
    throw new Error(`No sign-in code came for ${email}`);
  }

  return {
    settings,
    /** As the database's owner, past row-level security. */
    sql,
    readCode,
    /** Signs in with a real code, making the account if it is new. */
    async signIn(email = newEmail()) {
      for (const sent of await sentCodes(status)) if (sent.email === email) read.add(sent.id);
      return signInWithCode(settings, email, readCode);
    },
    /** The data survives, and requests in flight do not. With null, the server has no forecast source. */
    restart: (forecastPort: number | null = FORECAST_PORT) => startSupabase(forecastPort),
    /** Leaves no record of the team, like a restore from before its creation. */
    deleteTeam: (teamId: string) => sql.begin((transaction) => deleteTeams(transaction, [teamId])),
    /** Also deletes the teams of the accounts that `newEmail` named. */
    async close(): Promise<void> {
      const teamIds = await sql`
        select team_id from memberships join users on user_id = users.id where starts_with(email, ${RUN})`.values();
      await sql.begin((transaction) => deleteTeams(transaction, teamIds.flat()));
      await sql.end();
    },
  };
}
