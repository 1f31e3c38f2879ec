// Shorthand for the server's tests.
import { createTeam, joinTeam } from '@dev/supabase/barePhone';
import { assertTablesMatchLog } from '@dev/supabase/tablesMatchLog';
import { supabase } from '@dev/supabase/testWithSupabase';
import { MAX_CHANGES_PER_PUSH } from '@shared/api';
import { newRow, rowId } from '@shared/ids';
import { toDelivered } from '../functions/push/authenticate';

export const EFFORT = { distanceKm: 10, durationSec: 3000, runDate: '2026-12-01' };

/** A value for every field of the format, many of them on a bound. */
export const SAMPLES = {
  team: { name: '🦉'.repeat(40), inviteCode: 'AAAAAA' },
  race: {
    name: 'Rélais',
    startAt: 253_402_300_799_999,
    teamStartAt: 1,
    timeZone: 'Pacific/Chatham',
    bufferPct: 12.5,
    finishName: 'x'.repeat(160),
    finishLat: -90,
    finishLon: 0.000001,
    startName: 'x'.repeat(160),
    startLat: -90,
    startLon: 0.000001,
    startNote: 'Gate 2',
    van1DriveMin: 0,
    van2DriveMin: 600,
    delayedStartAt: 1_800_000_000_002,
    terrain: 'trail',
    runningOrder: ['0.2.0'],
    legsPerTurn: 3,
    vanCount: 0,
  },
  members: {
    role: 'captain',
    van: 2,
    deleted: false,
    hasAccount: true,
    claimedBy: null,
    outFromLeg: 20,
    isDriver: true,
    isPinned: true,
  },
  names: { name: 'Zoë' },
  fitness: { ...EFFORT, deleted: true },
  legs: {
    position: -0.001,
    distanceKm: 30,
    gainM: 10_000,
    lossM: 0.1,
    exchangeName: 'Mist',
    startLat: 45.996123,
    startLon: -180,
    runnerId: null,
    driveMin: 600,
    note: 'Park "left"\n\\',
    profile: [-1000, 0, 9000],
    typedTempC: -60,
    forecastTempC: 20,
    forecastFetchedAt: 1_800_000_000_001,
    paceSecPerKm: 150,
    outOfForm: true,
    leftAt: 1_800_000_000_999,
    skipped: true,
    deleted: true,
    holdEndsAt: 1_800_000_600_001,
    endName: 'Mist',
    endLat: 45.996123,
    endLon: -180,
    closesAt: 1_800_000_900_001,
    van1DriveMin: 600,
    van2DriveMin: 0,
    reopenedAt: 1_700_000_000_001,
    firstRunnerId: '0.2.0',
    firstRunnerKm: 0.001,
    name: 'Red loop',
    resumesAt: 1_800_000_900_001,
  },
  handoffs: { legId: null, at: 0, kind: 'tap', deleted: true, reopened: true, sourceId: null },
  devices: { memberId: '0.2.0', publicKey: new Uint8Array(32), platform: 'web', revoked: true },
  voids: { reason: 'role', stamp: 1 },
  contacts: { phone: '+1 503 555 0100', note: 'Vegetarian' },
  preferences: { maxKm: 21.5, avoidsClimbs: true, avoidsDescents: false, rideWithId: '0.2.0' },
  summaries: { role: 'vanLead', changes: new Uint8Array(1) },
};

export const patch = (table, id, set) => ({ table, id, set });

export const tap = (legId, at = Date.now(), kind = 'tap') => patch('handoffs', newRow(), { legId, at, kind });

export const times = (length, make) => Array.from({ length }, (_, index) => make(index));

/** A new team of a captain and one new account for each role given. Every phone is up to date. */
export async function teamWith(roles = [], plan = {}) {
  const captain = await createTeam(await supabase.signIn(), plan);
  const { inviteCode, legs } = await captain.pull();
  const others = [];
  for (const role of roles) {
    const phone = await joinTeam(await supabase.signIn(), inviteCode);
    await captain.pull();
    if (role !== 'runner') await captain.save([patch('members', phone.memberId, { role })]);
    others.push(phone);
  }
  await Promise.all([captain, ...others].map((phone) => phone.pull()));
  const { teamId } = captain;
  return {
    teamId,
    inviteCode,
    captain,
    others,
    legIds: legs.map(({ id }) => id),
    /** The team as phones derive it, once the tables are seen to agree. */
    settled: () => assertTablesMatchLog(supabase.sql, teamId),
  };
}

/** In as many batches as it takes. */
export async function pushAll(phone, changes) {
  const outcomes = [];
  while (outcomes.length < changes.length)
    outcomes.push(
      ...(await phone.push(...changes.slice(outcomes.length, outcomes.length + MAX_CHANGES_PER_PUSH))),
    );
  return outcomes;
}

/** Adds a roster entry by name, and resolves with its id. */
export async function addEntry(captain, name, set = {}) {
  const entryId = rowId(await captain.save([patch('members', newRow(), { van: 1, ...set })]));
  await captain.save([patch('names', entryId, { name })]);
  return entryId;
}

/** Pushes inside a transaction that the test controls. Resolves with the verdicts. */
export async function pushInSql(sql, { account, teamId }, changes) {
  const delivered = changes.map(toDelivered);
  const [{ reply }] =
    await sql`select push_changes(${account.id}, ${teamId}, ${sql.json({ changes: delivered })}) as reply`;
  return reply.verdicts;
}
