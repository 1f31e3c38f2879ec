// Shorthand for the server's tests.
import { createTeam, joinTeam } from '@dev/supabase/barePhone';
import { assertTablesMatchLog } from '@dev/supabase/tablesMatchLog';
import { supabase } from '@dev/supabase/testWithSupabase';
import { newRow } from '@shared/ids';

export const EFFORT = { distanceKm: 10, durationSec: 3000, runDate: '2026-12-01' };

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
