// A planned team on the real server, made as its members would make it: sign in, create, join.
import assert from 'node:assert/strict';
import type { HandoffKind, Leg, Patch, Race, Team } from '@/domain/entities';
import { newRow, ONLY_ROW } from '@shared/ids';
import type { LocalSupabase } from '../supabase/connect';
import { assertTablesMatchLog } from '../supabase/tablesMatchLog';
import type { MemoryHost } from '../testing/memoryHost';
import { createVirtualClock, type VirtualClock } from '../testing/virtualClock';
import { type CloudPhone, createFreshHost, startCloudPhone, succeed } from './cloudPhone';

export interface CloudPlan {
  /** The first is captain. The rest are runners in van 1, and all run 10 km in 50:00. */
  people?: number;
  /** By default flat, 8 km and in rotation. */
  legs?: number | Partial<Leg>[];
  race?: Partial<Race>;
  /** Until it is advanced, a phone syncs only when it has a new change or is asked to. */
  clock?: VirtualClock;
  /** By default now, on that clock. */
  startAt?: number;
  hostFor?(person: number): MemoryHost;
}

export async function createCloudTeam(supabase: LocalSupabase, plan: CloudPlan = {}) {
  const { people = 2, legs = 6, clock = createVirtualClock(Date.now()), startAt = clock.now() } = plan;
  const course = typeof legs === 'number' ? Array.from({ length: legs }, () => ({})) : legs;

  async function newPhone(host = createFreshHost(clock), email?: string): Promise<CloudPhone> {
    const phone = await startCloudPhone(supabase, host);
    await phone.signIn(email);
    return phone;
  }

  const captain = await newPhone(plan.hostFor?.(0));
  const race = {
    name: 'Test Relay',
    startAt,
    teamStartAt: null,
    timeZone: 'America/Los_Angeles',
    bufferPct: 8,
  };
  await succeed(
    captain.actions.createTeam({
      teamName: 'Night Owls',
      displayName: 'Runner 1',
      legCount: course.length,
      race,
    }),
  );

  const phones = [captain];
  while (phones.length < people) {
    const phone = await newPhone(plan.hostFor?.(phones.length));
    await succeed(phone.actions.joinTeam(captain.team.inviteCode, `Runner ${phones.push(phone)}`));
  }

  const memberIds = phones.map(({ replica }) => replica.credentials.memberId);
  const legIds = captain.team.legs.map(({ id }) => id);
  await captain.save(
    legIds.map((id, index) => ({
      table: 'legs',
      id,
      set: { distanceKm: 8, runnerId: memberIds[index % people], ...course[index] },
    })),
  );
  await captain.save([{ table: 'race', id: ONLY_ROW, set: plan.race ?? {} }]);
  for (const id of memberIds)
    await captain.save([
      { table: 'fitness', id, set: { distanceKm: 10, durationSec: 3000, runDate: '2026-12-01' } },
    ]);
  for (const phone of phones) await phone.sync();

  const legId = (number: number) => legIds[number - 1] ?? null;
  return {
    clock,
    teamId: captain.replica.credentials.teamId,
    captain,
    phones,
    memberIds,
    legId,
    /** One more phone, signed in and with no team open. */
    newPhone,
    /** The patch for one handoff record. */
    record: (exchange: number, at: number, kind: HandoffKind = 'tap'): Patch => ({
      table: 'handoffs',
      id: newRow(),
      set: { legId: legId(exchange), at, kind },
    }),
  };
}

/** Syncs every phone twice, and throws unless all are online and equal to the server. Resolves with that team. */
export async function assertConverged(supabase: LocalSupabase, phones: readonly CloudPhone[]): Promise<Team> {
  for (const phone of [...phones, ...phones]) await phone.sync();
  const team = await assertTablesMatchLog(supabase.sql, phones[0]?.replica.credentials.teamId ?? '');
  for (const phone of phones) {
    assert.deepEqual(phone.team, team);
    assert.deepEqual([phone.status().isOnline, phone.status().unsentCount], [true, 0]);
  }
  return team;
}
