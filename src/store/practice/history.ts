// Writes the practice race's past: the team, its plan and the handoffs so far.
import { newRow, ONLY_ROW, rowId } from '@shared/ids';
import type { Patch } from '@/domain/entities';
import type { Host } from '@/lib/ports';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toWallTime } from '@/lib/time';
import { createLocalSigner } from '@/sync/localSigner';
import { PRACTICE_TEAM_ID } from '../teamStore';
import { sampleLegs, sampleNames, sampleRunners } from './sampleTeam';
import type { StageSchedule } from './stages';

const USUAL_LEG_MS = 44 * MINUTE_MS;
const PROFILE_POINTS = 24;
const DEGREES_PER_HOUR = 15;
const VAN_SIZE = sampleRunners.length / 2;

/** From 10 °C before dawn to 24 °C in the afternoon. */
function getTempC(at: number, timeZone: string): number {
  const hour = Math.floor((toWallTime(at, timeZone).secondOfDay * SECOND_MS) / HOUR_MS);
  return Math.round(17 + 7 * Math.cos(((hour - 15) / 12) * Math.PI));
}

/** The longitude at which the sun matches the clocks of `timeZone`, so that the night legs fall at night. */
function getZoneLongitude(at: number, timeZone: string): number {
  const { day, secondOfDay } = toWallTime(at, timeZone);
  const offsetHours = (Date.parse(day) + secondOfDay * SECOND_MS - at) / HOUR_MS;
  return Math.min(178, Math.max(-178, offsetHours * DEGREES_PER_HOUR));
}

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
  const longitude = getZoneLongitude(startAt, timeZone);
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
        typedTempC: getTempC(startAt + index * USUAL_LEG_MS, timeZone),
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

/** Signing takes about 10 ms on Hermes, so this yields between changes. */
export async function writePracticeHistory(
  { startAt, timeZone, splitsSec }: StageSchedule,
  { randomBytes, yieldToEventLoop }: Pick<Host, 'randomBytes' | 'yieldToEventLoop'>,
) {
  let time = startAt - DAY_MS;
  await yieldToEventLoop();
  const signer = createLocalSigner(PRACTICE_TEAM_ID, randomBytes, () => time);

  const people = [];
  for (const [index, { name, role, effortKm, effortSec }] of sampleRunners.entries()) {
    await yieldToEventLoop();
    const van = index < VAN_SIZE ? 1 : 2;
    const credentials = signer.addMember({ name, role, van, platform: index % 3 ? 'ios' : 'android' });
    const runDate = new Date(startAt - (index + 5) * DAY_MS).toISOString().slice(0, 10);
    const set = { distanceKm: effortKm, durationSec: effortSec, runDate };
    signer.sign([{ table: 'fitness', id: credentials.memberId, set }], credentials);
    time += 7 * MINUTE_MS;
    people.push(credentials);
  }

  const captain = people[sampleRunners.findIndex(({ role }) => role === 'captain')];
  if (!captain) throw new Error('The sample team has no captain');
  await yieldToEventLoop();
  const runnerIds = people.map(({ memberId }) => memberId);
  const course = signer.sign(plan(startAt, timeZone, runnerIds), captain);

  time = startAt;
  for (const [legIndex, sec] of splitsSec.entries()) {
    await yieldToEventLoop();
    time += sec * SECOND_MS;
    const set = { legId: rowId(course, legIndex), at: time, kind: 'tap' } as const;
    const firstIndexInVan = (legIndex % people.length) - (legIndex % VAN_SIZE);
    const recorder = people[firstIndexInVan + ((legIndex + 4) % VAN_SIZE)];
    signer.sign([{ table: 'handoffs', id: newRow(), set }], recorder);
  }
  return { changes: signer.changes, people, captain };
}
