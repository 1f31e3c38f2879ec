// Every consumer of the race-day model gives the same answer, whatever has happened to the race.
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { atMinute } from '@dev/testing/evenRace';
import { getDataPath } from '@dev/testing/referenceData';
import { createTestTeam } from '@dev/testing/testTeam';
import { testWithData } from '@dev/testing/testWithData';
import { buildMoveLegPatches } from '@/domain/course/order';
import { listExchanges } from '@/domain/exchange';
import { buildRecordPatch } from '@/domain/handoffs';
import {
  buildAdjustPatches,
  buildLegStartPatches,
  buildSkipPatches,
  buildSwapPatches,
} from '@/domain/incidents/adjustments';
import { buildCoverPatches, shareOut, shiftRotation } from '@/domain/incidents/runnerOut';
import { buildStartDelayPatch } from '@/domain/incidents/times';
import { getRaceStatus, getLegRunner } from '@/domain/race';
import { buildAssignPatches } from '@/domain/roster/assignments';
import { createFormat } from '@/i18n/format';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { buildVanSheet } from '@/screens/vanSheet/vanSheet';
import { previewTeam } from '@/sync/preview';
import { buildUndoPatches } from '@/sync/revert';
import {
  buildVanDrivePatch,
  getLegPlan,
  getNextEvent,
  getRacePosition,
  getVanStatus,
  listRemainingLegs,
  listVanStops,
} from '.';
import { planAlarms } from './alarms';
import { getEffect } from './effect';
import { getRecorderTarget } from './recorderTarget';

const WAKE_LEAD_MIN = 20;
const format = createFormat('metric', 'America/Los_Angeles');

/** Saves `patches` as the captain, and returns the team that results. */
function savePatches({ signer, credentials, derive }, patches) {
  if (patches.length > 0) signer.sign(patches, credentials[0]);
  return derive();
}

function expectAlarmsToAgree(team, member, { stop, state, wakeAt }, now) {
  const alarms = planAlarms(team, member, WAKE_LEAD_MIN, now);
  const earlierAlarms = alarms.filter(
    ({ kind, exchange }) => kind !== 'upNext' && exchange.number < stop.exchange.number,
  );
  // Only an overdue wake-up names an earlier exchange: the one where the van's runner starts.
  for (const { kind, at, exchange } of earlierAlarms)
    expect([kind, at <= now, exchange.number]).toEqual(['wake', true, stop.exchange.number - 1]);
  if (state === 'sleeping')
    expect(
      alarms.find(({ kind, exchange }) => kind === 'wake' && exchange.number === stop.exchange.number).at,
    ).toBe(wakeAt);
}

function expectSheetToAgree(team, member, { stop, laterStops }, now) {
  const { rows } = buildVanSheet(team, member.van, format, now);
  for (const { exchange, leaveByAt, expectedAt } of [stop, ...laterStops]) {
    const { leaveBy, expected } = rows.find(({ number }) => number === exchange.number);
    expect([leaveBy, expected]).toEqual(
      [leaveByAt, expectedAt].map((at) => format.clock(at, { weekday: true })),
    );
  }
}

function expectPositionToAgree(team, member, { stop }, now) {
  const position = getRacePosition(team, member.van, now);
  expect(position !== null).toBe(getRaceStatus(team, now) === 'live');
  if (!position) return;
  expect(position.current.leg.number).toBeLessThanOrEqual(
    (getNextEvent(stop).awaited ?? stop.drop).leg.number,
  );
  expect(position.current.times.actualArrivalAt).toBeNull();
  const ownLeg = listRemainingLegs(team, member, now).find(
    ({ plan }) => plan.leg.id === position.current.leg.id,
  );
  if (ownLeg && position.heldUntil !== null) expect(ownLeg.state).toBe('upcoming');
}

/** Compares the van sheet, the previews, the alarms and the pace chart's position with Race home. */
function expectConsumersToAgree(team, now) {
  for (const member of new Map(team.members.map((each) => [each.van, each])).values()) {
    const status = getVanStatus(team, member.van, now, WAKE_LEAD_MIN);
    const previewed = getEffect(team, team, now).nextStops.find(({ van }) => van === member.van)?.to;
    expect([previewed?.exchange.number, previewed?.leaveByAt]).toEqual([
      status?.stop.exchange.number,
      status?.stop.leaveByAt,
    ]);
    if (!status) continue;
    expectSheetToAgree(team, member, status, now);
    expectAlarmsToAgree(team, member, status, now);
    expectPositionToAgree(team, member, status, now);
  }
}

/** Works from the engine's figures and the assignments, and not from the model's own leg plans. */
function expectVansInTime(team) {
  for (const { number, skipped, earlyStartAt, earlyArrivalAt } of projectTeam(team).legs) {
    const leg = team.legs[number - 1];
    const deadlines = [
      [leg.firstRunnerId ?? leg.runnerId, number - 1, earlyStartAt],
      [leg.runnerId, number, earlyArrivalAt],
    ];
    for (const [runnerId, exchangeNumber, deadline] of deadlines) {
      if (skipped || runnerId === null || deadline === null) continue;
      const stops = listVanStops(team, team.membersById.get(runnerId).van);
      const { leaveByAt, drive } = stops.find(({ exchange }) => exchange.number === exchangeNumber);
      expect(leaveByAt).toBeLessThanOrEqual(deadline - drive.minutes * MINUTE_MS);
    }
  }
}

function coverRunner(team, leg, cover) {
  const out = getLegRunner(team, leg);
  return out
    ? buildCoverPatches(out, cover(team, out, leg.number), { leg, distanceKm: leg.distanceKm / 2 })
    : [];
}

describe('on random plans, incidents, taps and instants', () => {
  const USUAL_LEG_MIN = 55;

  const actions = {
    tap: (team, { leg, at }) => (leg.skipped ? [] : [buildRecordPatch(team, leg.number, at, 'tap')]),
    start: (team, { minutes }) => [buildRecordPatch(team, 0, atMinute(minutes), 'tap')],
    delay: (_, { minutes }) => [buildStartDelayPatch(atMinute(minutes))],
    hold: (_, { leg, at }) => buildLegStartPatches(leg, { holdEndsAt: at }),
    restart: (_, { leg, at }) => buildLegStartPatches(leg, { leftAt: at }),
    skip: (_, { leg }) => buildSkipPatches(leg),
    skipAndResume: (_, { leg, at }) => buildSkipPatches(leg, at),
    clearRunner: (_, { leg }) => buildAssignPatches(leg, null),
    swap: (_, { leg, otherLeg }) => buildSwapPatches(leg, otherLeg),
    share: (team, { leg }) => coverRunner(team, leg, shareOut),
    shift: (team, { leg }) => coverRunner(team, leg, shiftRotation),
    move: (team, { leg, otherLeg }) => buildMoveLegPatches(team, leg, otherLeg.number),
    stateDrive: (team, { leg, minutes }) => [
      buildVanDrivePatch(team, 1 + (leg.number % 2), leg.number, Math.abs(minutes)),
    ],
  };

  const legPlan = fc.record({
    runner: fc.nat(3),
    distanceKm: fc.integer({ min: 2, max: 20 }),
    driveMin: fc.nat(70),
  });

  const step = fc.record({
    kind: fc.constantFrom('tap', 'tap', ...Object.keys(actions)),
    legIndex: fc.nat(11),
    otherLegIndex: fc.nat(11),
    minutes: fc.integer({ min: -120, max: 120 }),
  });

  const scenario = fc.record({
    legs: fc.array(legPlan, { minLength: 1, maxLength: 12 }),
    vanCount: fc.constantFrom(2, 2, 2, 1, 0),
    steps: fc.array(step, { maxLength: 6 }),
    /** The instants to check, as percentages of the race's usual duration. */
    percents: fc.tuple(
      fc.integer({ min: -10, max: 20 }),
      fc.integer({ min: 20, max: 70 }),
      fc.integer({ min: 70, max: 150 }),
    ),
  });

  /** The team as planned, and after each step that changes it. */
  function listVersions({ legs, vanCount, steps }) {
    const namedLegs = legs.map((leg, index) => ({
      ...leg,
      endName: `Place ${index}`,
      note: `Note ${index}`,
      endLat: index,
    }));
    const fixture = createTestTeam({ people: 4, legs: namedLegs, race: { vanCount } });
    const versions = [fixture.derive()];
    for (const { kind, legIndex, otherLegIndex, minutes } of steps) {
      const team = versions.at(-1);
      const [leg, otherLeg] = [legIndex, otherLegIndex].map((index) => team.legs[index % legs.length]);
      const patches = actions[kind](team, {
        leg,
        otherLeg,
        minutes,
        at: atMinute(leg.number * USUAL_LEG_MIN + minutes),
      });
      if (patches.length > 0) versions.push(savePatches(fixture, patches));
    }
    return versions;
  }

  // Signing a team is slow, so all properties share one seeded sample.
  const samples = fc
    .sample(scenario, { seed: 11, numRuns: 60 })
    .map((input) => ({ input, versions: listVersions(input) }));

  function checkEachVersion(check) {
    for (const { input, versions } of samples) {
      try {
        versions.forEach((team, index) => check(team, versions[index - 1], input));
      } catch (error) {
        throw new Error(`Failed for scenario ${JSON.stringify(input)}`, { cause: error });
      }
    }
  }

  test('all consumers agree', () => {
    checkEachVersion((team, _, { legs, percents }) => {
      for (const percent of percents)
        expectConsumersToAgree(team, atMinute((legs.length * USUAL_LEG_MIN * percent) / 100));
    });
  });

  test('Leave by is never later than the runner’s early start or arrival less the drive', () => {
    checkEachVersion((team) => expectVansInTime(team));
  });

  test('every undo restores the team exactly', () => {
    const getState = ({ race, members, legs, handoffs }) => ({ race, members, legs, handoffs });
    checkEachVersion((team, previous) => {
      if (!previous) return;
      const undone = previewTeam(team, buildUndoPatches(team, team.changes.slice(-1)), atMinute(0));
      expect(getState(undone)).toEqual(getState(previous));
    });
  });

  test('exchanges stay whole', () => {
    const listValues = (team) =>
      listExchanges(team)
        .map(({ name, note, lat, driveMin }) => `${name} ${note} ${lat} ${driveMin}`)
        .sort();
    checkEachVersion((team, previous = team) => expect(listValues(team)).toEqual(listValues(previous)));
  });
});

testWithData('on Hood to Coast with every kind of incident, each van is sent to each of its runners', () => {
  const text = readFileSync(getDataPath('courses', 'hood-to-coast-2026', 'legs.csv'), 'utf8');
  const { data } = Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true });
  const legs = data.map(({ km, gainM, lossM, endLat, endLon }) => ({
    distanceKm: km,
    gainM,
    lossM,
    endLat,
    endLon,
  }));
  const people = Array.from({ length: 12 }, (_, index) => ({ effort: { durationSec: 2600 + 90 * index } }));
  /** By leg number. Each is entered as the previous leg ends. */
  const incidents = {
    1: () => [buildStartDelayPatch(atMinute(45))],
    3: (team, leg) => buildAdjustPatches(leg, 'paceSecPerKm', 420),
    5: (team, leg, now) => buildLegStartPatches(leg, { holdEndsAt: now + 50 * MINUTE_MS }),
    8: (team) => buildSwapPatches(team.legs[9], team.legs[14]),
    13: (team) => [buildVanDrivePatch(team, 2, 18, 55)],
    14: (team) => buildAdjustPatches(team.legs[12], 'outOfForm', true),
    18: (team, leg, now) => buildLegStartPatches(team.legs[18], { leftAt: now + 30 * MINUTE_MS }),
    20: (team, leg) => coverRunner(team, leg, shareOut),
    22: (team) => buildSkipPatches(team.legs[23]),
    27: (team, leg, now) => buildSkipPatches(leg, now + 20 * MINUTE_MS),
    29: (team, leg) => coverRunner(team, leg, shiftRotation),
  };

  const fixture = createTestTeam({ people, legs });
  let team = fixture.derive();
  let now = atMinute(-30);
  for (let number = 1; number <= 36; number++) {
    team = savePatches(fixture, incidents[number]?.(team, team.legs[number - 1], now) ?? []);
    expectVansInTime(team);
    const plan = getLegPlan(team, number);
    if (!plan) continue;
    const paceFactor = 0.95 + 0.03 * (number % 5);
    const arrivalAt = Math.round(plan.times.startAt + plan.times.bestSec * paceFactor * SECOND_MS);
    for (; now < arrivalAt; now += 15 * MINUTE_MS) expectConsumersToAgree(team, now);
    now = arrivalAt;
    expect(getVanStatus(team, plan.van, now, WAKE_LEAD_MIN)).toMatchObject({
      state: 'leaving',
      stop: { exchange: { number } },
    });
    expect(getRecorderTarget(team, plan.van, now)).toBe(number);
    team = savePatches(fixture, [buildRecordPatch(team, number, now, 'tap')]);
  }
  expect(getRaceStatus(team, now)).toBe('finished');
});
