// The team that `npm run dev` starts with, made through the real functions. Three of its twelve have accounts, and
// the rest are roster entries for newcomers to claim.
import { selectTeams } from '@shared/api';
import { newRow, ONLY_ROW, rowId } from '@shared/ids';
import type { Patch } from '@shared/tables';
import { DAY_MS, fromWallTime, getLocalDay, toWallTime } from '@/lib/time';
import { sampleLegs, sampleNames, sampleRunners } from '@/store/practice/sampleTeam';
import type { Account } from './account';
import { createTeam, joinTeam } from './barePhone';
import type { LocalSupabase } from './connect';

export const SEED_TEAM_NAME = 'Night Owls';
const TIME_ZONE = 'America/Los_Angeles';

/** Each is the last of the sample runners with that role. */
export const testLogins = {
  captain: 'captain@example.com',
  vanLead: 'lead@example.com',
  runner: 'runner@example.com',
};

const placeOf = (exchange: number) => ({ lat: 45.3 + exchange * 0.02, lon: -121.7 - exchange * 0.06 });

async function writeTeam(supabase: LocalSupabase, account: Account): Promise<string> {
  const tomorrow = toWallTime(Date.now() + DAY_MS, TIME_ZONE);
  const startAt = fromWallTime({ ...tomorrow, secondOfDay: 6 * 3600 }, TIME_ZONE);
  const race = { name: sampleNames.race, startAt, timeZone: TIME_ZONE };
  const loginFor = (role: string) => sampleRunners.findLast((runner) => runner.role === role);
  const displayName = loginFor('captain')?.name;
  const captain = await createTeam(account, { teamName: SEED_TEAM_NAME, displayName, race, legCount: 0 });
  const { inviteCode } = await captain.pull();

  const runnerIds: string[] = [];
  for (const [index, runner] of sampleRunners.entries()) {
    const { name, role, effortKm, effortSec } = runner;
    const set = { role, van: index < sampleRunners.length / 2 ? 1 : 2 } as const;
    let id = captain.memberId;
    if (runner !== loginFor(role)) {
      id = rowId(await captain.save([{ table: 'members', id: newRow(), set }]));
      await captain.save([{ table: 'names', id, set: { name } }]);
    } else if (role !== 'captain') {
      id = (await joinTeam(await supabase.signIn(testLogins[role]), inviteCode, name)).memberId;
      await captain.pull();
      await captain.save([{ table: 'members', id, set }]);
    }
    const effort = {
      distanceKm: effortKm,
      durationSec: effortSec,
      runDate: getLocalDay(startAt - 14 * DAY_MS),
    };
    await captain.save([{ table: 'fitness', id, set: effort }]);
    runnerIds.push(id);
  }

  const legs = sampleLegs.map(([endName, distanceKm, gainM, lossM, driveMin], index): Patch => {
    const { lat, lon } = placeOf(index + 1);
    const route = { endName, distanceKm, gainM, lossM, driveMin, endLat: lat, endLon: lon };
    const runnerId = runnerIds[index % runnerIds.length];
    return { table: 'legs', id: newRow(index), set: { ...route, position: index + 1, runnerId } };
  });
  const { lat, lon } = placeOf(0);
  const set = { startName: sampleNames.start, startLat: lat, startLon: lon, runningOrder: runnerIds };
  await captain.save([...legs, { table: 'race', id: ONLY_ROW, set }]);
  return captain.teamId;
}

/** Makes the team unless an earlier run left it there. Resolves with its invite code. */
export async function seedTeam(supabase: LocalSupabase): Promise<string> {
  const account = await supabase.signIn(testLogins.captain);
  const { data: teams } = await selectTeams(account.client).throwOnError();
  const teamId =
    teams.find(({ teamName }) => teamName === SEED_TEAM_NAME)?.teamId ?? (await writeTeam(supabase, account));
  const [team] = await supabase.sql`select invite_code from teams where id = ${teamId}`;
  return team?.invite_code;
}
