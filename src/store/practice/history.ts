// Writes the practice race's past: the team, its plan and the first handoffs, timed so that a leg is under way now.
import { newRow, ONLY_ROW, rowId } from '@shared/ids';
import type { Patch } from '@/domain/entities';
import type { RandomBytes } from '@/lib/ports';
import { DAY_MS, MINUTE_MS } from '@/lib/time';
import { createLocalSigner } from '@/sync/localSigner';
import { PRACTICE_TEAM_ID } from '../teamStore';
import { sampleLegs, sampleNames, sampleRunners, sampleSplitsSec } from './sampleTeam';

const INTO_CURRENT_LEG_MS = 36 * MINUTE_MS;
const USUAL_LEG_MS = 44 * MINUTE_MS;
const PROFILE_POINTS = 24;

/** From 10 °C before dawn to 24 °C in the afternoon, by this phone's hours. */
const tempC = (at: number) => Math.round(17 + 7 * Math.cos(((new Date(at).getHours() - 15) / 12) * Math.PI));

/** One climb and one descent that add up to the leg's figures. */
function profile(startM: number, gainM: number, lossM: number): number[] {
  const crest = Math.min(0.8, Math.max(0.2, gainM / (gainM + lossM || 1)));
  const ease = (share: number) => (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, share)))) / 2;
  return Array.from({ length: PROFILE_POINTS }, (_, step) => {
    const along = step / (PROFILE_POINTS - 1);
    return startM + gainM * ease(along / crest) - lossM * ease((along - crest) / (1 - crest));
  });
}

function plan(startAt: number, timeZone: string, runnerIds: string[]): Patch[] {
  // The course lies where this phone's hours match the sun's, so that its night legs fall at night.
  const longitude = Math.min(178, Math.max(-178, -new Date(startAt).getTimezoneOffset() / 4));
  const place = (exchange: number) => ({ lat: 45 + exchange * 0.02, lon: longitude + 1 - exchange * 0.06 });
  const start = place(0);
  const legs = sampleLegs.map(([endName, distanceKm, gainM, lossM, driveMin], index): Patch => {
    const startM = sampleLegs.slice(index).reduce((height, leg) => height - leg[2] + leg[3], 5);
    const { lat: endLat, lon: endLon } = place(index + 1);
    const route = { endName, distanceKm, gainM, lossM, driveMin, endLat, endLon };
    return {
      table: 'legs',
      id: newRow(index),
      set: {
        ...route,
        position: index + 1,
        runnerId: runnerIds[index % runnerIds.length],
        profile: profile(startM, gainM, lossM),
        typedTempC: tempC(startAt + index * USUAL_LEG_MS),
      },
    };
  });
  const race = {
    name: sampleNames.race,
    startAt,
    timeZone,
    startName: sampleNames.start,
    runningOrder: runnerIds,
  };
  return [
    { table: 'team', id: ONLY_ROW, set: { name: sampleNames.team } },
    { table: 'race', id: ONLY_ROW, set: { ...race, startLat: start.lat, startLon: start.lon } },
    ...legs,
  ];
}

export function writePracticeHistory(now: number, timeZone: string, randomBytes: RandomBytes) {
  const runMs = sampleSplitsSec.reduce((sum, sec) => sum + sec * 1000, INTO_CURRENT_LEG_MS);
  const startAt = Math.floor((now - runMs) / MINUTE_MS) * MINUTE_MS;
  let time = startAt - DAY_MS;
  const signer = createLocalSigner(PRACTICE_TEAM_ID, randomBytes, () => time);

  const people = sampleRunners.map(({ name, role, effortKm, effortSec }, index) => {
    const van = index < sampleRunners.length / 2 ? 1 : 2;
    const credentials = signer.addMember({ name, role, van, platform: index % 3 ? 'ios' : 'android' });
    const runDate = new Date(startAt - (index + 5) * DAY_MS).toISOString().slice(0, 10);
    const set = { distanceKm: effortKm, durationSec: effortSec, runDate };
    signer.sign([{ table: 'fitness', id: credentials.memberId, set }], credentials);
    time += 7 * MINUTE_MS;
    return credentials;
  });

  const captain = people[sampleRunners.findIndex(({ role }) => role === 'captain')];
  if (!captain) throw new Error('The sample team has no captain');
  const course = signer.sign(
    plan(
      startAt,
      timeZone,
      people.map(({ memberId }) => memberId),
    ),
    captain,
  );

  time = startAt;
  sampleSplitsSec.forEach((sec, index) => {
    time += sec * 1000;
    const set = { legId: rowId(course, index), at: time, kind: 'tap' } as const;
    signer.sign([{ table: 'handoffs', id: newRow(), set }], people[(index + 4) % 6]);
  });
  return { changes: signer.changes, people, captain };
}
