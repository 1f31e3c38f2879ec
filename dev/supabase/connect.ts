// What tests, benchmarks and `npm run dev` hold of a running local Supabase.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import postgres from 'postgres';
import { signInWithCode } from './account';
import type { Status } from './cli';
import { restartSupabase } from './lifecycle';
import { sentCodes } from './mail';

const MAIL_WITHIN_MS = 20_000;

/** The database outlives a run, so tests take addresses that nobody has used. */
export const newEmail = (): string => `${randomUUID()}@example.com`;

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
    restart: restartSupabase.bind(null, status),
    close: () => sql.end(),
  };
}
