// A phone cut down to a key and a counter. Unlike the app it signs whatever it is told to, allowed or not.
import { randomBytes } from 'node:crypto';
import { base64 } from '@scure/base';
import { type Registration, type NewPhone, type NewRace, MAX_PAGE_SIZE, selectChanges } from '@shared/api';
import {
  type Change,
  type Draft,
  getNextLogicalTimestamp,
  getPublicKey,
  readChange,
  SECRET_KEY_BYTES,
  signChange,
} from '@shared/change';
import type { Patch } from '@shared/tables';
import { DAY_MS } from '@/lib/time';
import { ChangeLog } from '@/sync/changeLog';
import { deriveTeam } from '@/sync/merge';
import type { Account } from './account';

export function newKey(): { secretKey: Uint8Array; phone: NewPhone } {
  const secretKey = new Uint8Array(randomBytes(SECRET_KEY_BYTES));
  return { secretKey, phone: { publicKey: base64.encode(getPublicKey(secretKey)), platform: 'ios' } };
}

export function putRows(log: ChangeLog, rows: readonly { bytes: string }[]): void {
  for (const { bytes } of rows) {
    const change = readChange(base64.decode(bytes));
    if (!change) throw new Error('The server holds bytes that are not a change');
    log.put(change, true);
  }
}

type BarePhone = Awaited<ReturnType<typeof registerPhone>>;

async function registerPhone(account: Account, ask: (phone: NewPhone) => Promise<Registration>) {
  const { secretKey, phone } = newKey();
  const registration = await ask(phone);
  const { teamId, device } = registration;
  const log = new ChangeLog();
  let position = 0;
  let seq = 0;
  let lastStamp = 0;

  /** Resolves with the team as this phone now derives it. */
  async function pull() {
    const { data: rows } = await selectChanges(account.client, teamId, position).throwOnError();
    putRows(log, rows);
    position = rows.at(-1)?.position ?? position;
    if (rows.length === MAX_PAGE_SIZE) await pull();
    return deriveTeam(log.changes);
  }

  /** The change stays out of this phone's log until it comes back in a pull. */
  function sign(patches: readonly Patch[], draft?: Partial<Draft>): Change {
    const createdAt = Date.now();
    lastStamp = getNextLogicalTimestamp(
      createdAt,
      Math.max(lastStamp, log.changes.at(-1)?.logicalTimestamp ?? 0),
    );
    return signChange(
      { device, seq: ++seq, logicalTimestamp: lastStamp, createdAt, patches, ...draft },
      teamId,
      secretKey,
    );
  }

  /** Resolves with a word for each change: its verdict, or the reason for its rejection. */
  async function push(...changes: Pick<Change, 'bytes'>[]): Promise<string[]> {
    const request = { teamId, changes: changes.map(({ bytes }) => base64.encode(bytes)) };
    const { verdicts } = await account.call('push', request);
    return verdicts.map((answer) => (answer.verdict === 'refused' ? answer.reason : answer.verdict));
  }

  /** Signs and pushes a change that is meant to be applied. */
  async function save(patches: readonly Patch[], draft?: Partial<Draft>): Promise<Change> {
    const change = sign(patches, draft);
    const [outcome] = await push(change);
    if (outcome !== 'applied') throw new Error(`The change was not applied: ${outcome}`);
    return change;
  }

  await pull();
  return { ...registration, account, secretKey, log, pull, sign, push, save };
}

export interface NewTeam {
  teamName?: string;
  displayName?: string;
  legCount?: number;
  race?: Partial<NewRace>;
}

export const createTeam = (account: Account, { race, ...plan }: NewTeam = {}): Promise<BarePhone> =>
  registerPhone(account, (phone) =>
    account.act('create', {
      teamName: 'Night Owls',
      displayName: 'Captain',
      legCount: 6,
      race: {
        name: 'Test Relay',
        startAt: Date.now() + DAY_MS,
        teamStartAt: null,
        timeZone: 'America/Los_Angeles',
        bufferPct: 8,
        ...race,
      },
      phone,
      ...plan,
    }),
  );

export const joinTeam = (account: Account, code: string, displayName = 'Runner'): Promise<BarePhone> =>
  registerPhone(account, (phone) => account.act('join', { code, displayName, phone }));

export const admitPhone = (account: Account, teamId: string): Promise<BarePhone> =>
  registerPhone(account, (phone) => account.act('admit', { teamId, phone }));
