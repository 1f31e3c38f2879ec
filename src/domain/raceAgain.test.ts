import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import { addRunners } from '@/store/addRunners';
import { blankPreferences } from './blanks';
import { getExchange } from './exchange';
import { buildRaceAgainPatches } from './raceAgain';

const NEXT_START = RACE_START + 364 * DAY_MS + HOUR_MS;
const effort = { distanceKm: 5, durationSec: 1500, runDate: '2027-06-01' };
const courseLeg = { name: 'Red', distanceKm: 9.5, gainM: 40, lossM: 620, profile: [900, 600, 320] };

let team;

beforeAll(async () => {
  const fixture = createTestTeam({
    people: [{ name: 'Sam' }, { name: 'Ana' }],
    race: { startName: 'Lodge', van2DriveMin: 90, legsPerTurn: 2, delayedStartAt: RACE_START + HOUR_MS },
    legs: [
      { ...courseLeg, endName: 'Mill', driveMin: 35, van2DriveMin: 50, closesAt: RACE_START + 3 * HOUR_MS },
      {
        skipped: true,
        holdEndsAt: RACE_START,
        leftAt: RACE_START,
        paceSecPerKm: 400,
        outOfForm: true,
        typedTempC: 30,
      },
    ],
  });
  const source = await fixture.phone(0);
  await addRunners(source.stores, [{ name: 'Pat', van: 2, isDriver: true, phone: '555 0100', effort }], '');
  const [sam, ana] = source.team.members;
  await source.save([
    fixture.record(1, RACE_START + 2 * HOUR_MS),
    { table: 'members', id: ana.id, set: { outFromLeg: 2 } },
    { table: 'contacts', id: ana.id, set: { phone: '555 0111', note: '' } },
    { table: 'preferences', id: sam.id, set: { ...blankPreferences, rideWithId: ana.id } },
  ]);
  const target = await createTestTeam({
    seed: 2,
    people: [{ name: 'Sam' }],
    legs: 0,
    race: { startAt: NEXT_START },
  }).phone(0);
  await target.save(
    buildRaceAgainPatches(source.team, target.team, {
      sourceId: sam.id,
      targetId: target.team.members[0].id,
    }),
  );
  team = target.team;
});

test('the legs are copied', () => {
  expect(team.legs).toMatchObject([courseLeg, { distanceKm: 8 }]);
});

test('the exchanges keep their names and drive times', () => {
  expect([0, 1].map((number) => getExchange(team, number))).toMatchObject([
    { name: 'Lodge', van2DriveMin: 90 },
    { name: 'Mill', driveMin: 35, van2DriveMin: 50 },
  ]);
});

test('a closing time shifts with the start', () => {
  expect(getExchange(team, 1).closesAt).toBe(NEXT_START + 3 * HOUR_MS);
});

test('nothing from race day is copied', () => {
  expect(team).toMatchObject({
    records: [],
    race: { delayedStartAt: null },
    legs: [
      {},
      {
        skipped: false,
        holdEndsAt: null,
        leftAt: null,
        paceSecPerKm: null,
        outOfForm: false,
        typedTempC: null,
      },
    ],
    members: [{}, { outFromLeg: null }, {}],
  });
});

test('the roster keeps its vans, drivers and running order', () => {
  const [sam, ana] = team.members;
  expect(team).toMatchObject({
    race: { runningOrder: [sam.id, ana.id], legsPerTurn: 2 },
    members: [
      { name: 'Sam', van: 1, role: 'captain', preferences: { rideWithId: ana.id } },
      { name: 'Ana', van: 2, role: 'runner', hasAccount: false },
      { name: 'Pat', van: 2, isDriver: true, fitness: effort, contact: { phone: '555 0100' } },
    ],
  });
});

test('the effort and phone number of a teammate with an account are not copied', () => {
  expect(team.members[1]).toMatchObject({ fitness: null, contact: { phone: '' } });
});
