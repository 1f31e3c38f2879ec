import fc from 'fast-check';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { projectTeam } from '@/projection';
import { getResults } from '@/raceDay/results';
import { getWorkload } from '@/projection/workload';
import { getEffect } from '@/raceDay/effect';
import { previewTeam } from '@/sync/preview';
import { buildUndoPatches } from '@/sync/revert';
import { buildRecordPatch } from '../handoffs';
import { getRotation } from '../roster/rotation';
import {
  listAdjustments,
  buildAdjustPatches,
  buildLegStartPatches,
  buildClearPatches,
  findStartConflict,
  canAdjustLeg,
  buildSkipPatches,
  buildSwapPatches,
} from './adjustments';
import { buildCoverPatches, shareOut, shiftRotation, listUncoveredLegs } from './runnerOut';
import { buildRaceStartPatches } from './times';

const LEG_MS = 3000 * 0.8 ** 1.06 * 1000;
const after = (legs) => Math.round(RACE_START + legs * LEG_MS);
const apply = (team, patches) => previewTeam(team, patches, after(20));
const undoLast = (team) => apply(team, buildUndoPatches(team, team.changes.slice(-1)));

function raceAt(reached, plan, stray) {
  const fixture = createTestTeam(plan);
  for (let exchange = 1; exchange <= reached; exchange++)
    fixture.signer.sign([fixture.record(exchange, after(exchange))]);
  if (stray) fixture.signer.sign([fixture.record(stray.exchange, stray.at)]);
  return fixture.derive();
}

const team = raceAt(19);
const runner = (number) => team.members[number - 1];
const numberOf = (id) => team.members.findIndex((member) => member.id === id) + 1;
const takers = (cover) => Object.fromEntries([...cover].map(([leg, id]) => [leg.number, numberOf(id)]));

describe('a runner is out', () => {
  test('their legs go to their own van, least distance first, but to nobody twice in a row', () => {
    const short = { 3: 2, 9: 3, 10: 5, 11: 4 };
    const uneven = raceAt(19, {
      legs: Array.from({ length: 36 }, (_, at) => ({ distanceKm: short[at + 1] ?? 8 })),
    });
    expect(takers(shareOut(uneven, runner(8), 20))).toEqual({ 20: 11, 32: 10 });
    expect(takers(shareOut(uneven, runner(8), 32))).toEqual({ 32: 11 });
  });

  test('of equals, the best rested goes first', () => {
    expect(takers(shareOut(team, runner(8), 20))).toEqual({ 20: 12, 32: 11 });
  });

  test('a shift moves everyone up, and the first two run again at the end', () => {
    expect(Object.values(takers(shiftRotation(team, runner(8), 20))).join(' ')).toBe(
      '9 10 11 12 1 2 3 4 5 6 7 9 10 11 12 1 2',
    );
  });

  test('the leg under way is shared, and loses a pace that was set for the hurt runner', () => {
    const limping = apply(team, buildAdjustPatches(team.legs[19], 'paceSecPerKm', 600));
    const covered = apply(
      limping,
      buildCoverPatches(runner(8), shareOut(limping, runner(8), 20), {
        leg: limping.legs[19],
        distanceKm: 3,
      }),
    );
    expect(listAdjustments(covered)).toMatchObject([
      { leg: { number: 20, firstRunnerId: runner(8).id, firstRunnerKm: 3 }, kind: 'firstRunnerKm' },
    ]);
  });

  test('a driver is never given their legs', () => {
    const withDriver = apply(team, [{ table: 'members', id: runner(12).id, set: { isDriver: true } }]);
    expect(Object.values(takers(shareOut(withDriver, runner(8), 20)))).not.toContain(12);
  });

  test('whoever drops out is never given a leg again, no run leg changes, and undo restores the plan', () => {
    const dropouts = fc.uniqueArray(
      fc.tuple(fc.integer({ min: 1, max: 12 }), fc.constantFrom(shareOut, shiftRotation)),
      {
        selector: ([number]) => number,
        maxLength: 5,
      },
    );
    fc.assert(
      fc.property(dropouts, (steps) => {
        let current = team;
        steps.forEach(([number, cover], step) => {
          const patches = buildCoverPatches(runner(number), cover(current, runner(number), 20), null);
          const next = apply(current, patches);
          const gone = [0, ...steps.slice(0, step + 1).map(([out]) => out)];
          expect(next.legs.slice(19).filter(({ runnerId }) => gone.includes(numberOf(runnerId)))).toEqual([]);
          expect(next.legs.slice(0, 19)).toEqual(team.legs.slice(0, 19));
          expect(undoLast(next).legs).toEqual(current.legs);
          current = next;
        });
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  const takeOut = (race, number, from) => {
    const out = race.members[number - 1];
    return buildCoverPatches(out, shareOut(race, out, from), null);
  };

  test('someone who covered a leg and then dropped out is not asked again, nor put in a new rotation', () => {
    const covered = apply(team, takeOut(team, 8, 20));
    const hurt = apply(covered, takeOut(covered, 12, 36));
    expect(Object.values(takers(shareOut(hurt, runner(10), 22)))).not.toContain(12);
    expect(getRotation(hurt).slots).toHaveLength(10);
  });

  test('a leg that two captains, apart, leave with a runner who is out is found and can be covered', () => {
    const merged = apply(apply(team, takeOut(team, 8, 20)), takeOut(team, 11, 23));
    const stranded = (race) => race.members.flatMap((member) => listUncoveredLegs(race, member));
    expect(stranded(merged)).toMatchObject([
      { number: 35, runnerId: runner(8).id },
      { number: 32, runnerId: runner(11).id },
    ]);
    expect(stranded(apply(merged, takeOut(merged, 11, 32)))).toMatchObject([{ number: 35 }]);
  });

  test('after an undo, the same people are proposed again', () => {
    const patches = buildCoverPatches(runner(8), shareOut(team, runner(8), 20), null);
    const undone = undoLast(apply(team, patches));
    for (const out of [runner(8), runner(12)])
      expect(takers(shareOut(undone, out, 20))).toEqual(takers(shareOut(team, out, 20)));
  });
});

describe('the effect', () => {
  const effect = (patches, before = team) =>
    getEffect(before, apply(before, patches), after(Math.max(19, projectTeam(before).reached)));
  const getLeaveBys = ({ from, to }) => ({ from: from.leaveByAt, to: to.leaveByAt });
  const movedMs = ({ from, to }) => Math.round(to - from);

  test('of an hour’s hold is an hour on every time, and nothing else', () => {
    const { next, nextStops, finish, forms, runners } = effect(
      buildLegStartPatches(team.legs[19], { holdEndsAt: after(19) + 3_600_000 }),
    );
    expect([next, ...nextStops.map(getLeaveBys), finish].map(movedMs)).toEqual(Array(4).fill(3_600_000));
    expect([forms, runners]).toEqual([[], []]);
  });

  test('of a skip is the next exchange along, and a finish one leg sooner', () => {
    const { next, finish } = effect(buildAdjustPatches(team.legs[19], 'skipped', true));
    expect(next.exchangeNumber).toBe(21);
    expect(movedMs(finish)).toBeCloseTo(-LEG_MS, -1);
  });

  test('of skipping the leg under way is a next leg timed from then, until the skip is removed', () => {
    const skip = buildSkipPatches(team.legs[19], after(19.75));
    expect(effect(skip).next.to).toBeCloseTo(after(20.75), -1);
    const skipped = apply(team, skip);
    expect(effect([buildRecordPatch(skipped, 21, after(21), 'tap')], skipped).forms).toEqual([]);
    expect(apply(skipped, buildClearPatches(skipped.legs[19], 'skipped')).legs).toEqual(team.legs);
  });

  test('of skipping the last leg is a finish at the exchange before', () => {
    expect(effect(buildSkipPatches(team.legs[35]), raceAt(35)).finish).toMatchObject({
      exchangeNumber: 35,
      to: after(35),
    });
  });

  test('of a shift is that the resting van is due a leg sooner, at another exchange', () => {
    const [resting] = effect(
      buildCoverPatches(runner(8), shiftRotation(team, runner(8), 20), null),
    ).nextStops;
    expect(resting).toMatchObject({ van: 1, to: { exchange: { number: 23 } } });
    expect(resting.to.dueAt - resting.from.dueAt).toBeCloseTo(-0.92 * LEG_MS, -1);
  });

  test('of a start that is put back lasts until the real start is given', () => {
    const delayedStart = apply(raceAt(0), buildRaceStartPatches(raceAt(0), after(1), true));
    expect(delayedStart.records).toEqual([]);
    expect(effect(buildRaceStartPatches(delayedStart, after(1.5), false), delayedStart).next).toMatchObject({
      from: expect.closeTo(after(2), -1),
      to: expect.closeTo(after(2.5), -1),
    });
  });

  test('of a start that is put back is a race timed from then, though nobody records the start', () => {
    const delayedStart = apply(raceAt(0), buildRaceStartPatches(raceAt(0), after(1), true));
    expect(projectTeam(delayedStart).startAt).toBe(after(1));
    expect(
      getResults(apply(delayedStart, [buildRecordPatch(delayedStart, 1, after(2), 'tap')])),
    ).toMatchObject({
      elapsedSec: 2368,
      planVarianceSec: expect.closeTo(0),
    });
  });

  test('of a swap is two legs changing hands', () => {
    const { runners } = effect(buildSwapPatches(team.legs[19], team.legs[21]));
    expect(runners.map(({ to }) => [to.number, numberOf(to.runnerId)])).toEqual([
      [20, 10],
      [22, 8],
    ]);
  });

  test('of a late start is on the first runner’s form', () => {
    const { forms } = effect([buildRecordPatch(team, 0, after(0.1), 'correction')], raceAt(1));
    expect(forms).toMatchObject([{ member: { name: 'Runner 1' }, to: expect.closeTo(0.9) }]);
  });
});

test('each role may set what the role table allows, and whatever is set can be cleared', () => {
  const kinds = ['skipped', 'leftAt', 'holdEndsAt', 'paceSecPerKm', 'outOfForm'];
  const allowed = (number) => kinds.filter((kind) => canAdjustLeg(team, runner(number), team.legs[19], kind));
  expect([1, 7, 8, 9].map(allowed)).toEqual([kinds, kinds.slice(1), kinds.slice(3), []]);

  const set = raceAt(0, {
    legs: [
      { skipped: true },
      { leftAt: after(1), holdEndsAt: after(1.5), paceSecPerKm: 400, outOfForm: true },
    ],
  });
  expect(listAdjustments(set).map(({ kind }) => kind)).toEqual(kinds);
  expect(
    listAdjustments(
      apply(
        set,
        listAdjustments(set).flatMap(({ leg, kind }) => buildClearPatches(leg, kind)),
      ),
    ),
  ).toEqual([]);
});

test.each(['holdEndsAt', 'leftAt'])('skipping a leg and removing the skip keeps its %s', (field) => {
  const adjusted = apply(team, buildLegStartPatches(team.legs[19], { [field]: after(19.5) }));
  const skipped = apply(adjusted, buildSkipPatches(adjusted.legs[19], after(19.75)));
  expect(apply(skipped, buildClearPatches(skipped.legs[19], 'skipped')).legs).toEqual(adjusted.legs);
});

test('skipping leg 1 and removing the skip keeps a delayed start', () => {
  const delayed = apply(raceAt(0), buildRaceStartPatches(raceAt(0), after(1), true));
  const skipped = apply(delayed, buildSkipPatches(delayed.legs[0]));
  expect(projectTeam(apply(skipped, buildClearPatches(skipped.legs[0], 'skipped'))).startAt).toBe(after(1));
});

test('a hold replaces a restart on the same leg', () => {
  const restarted = raceAt(0, { legs: [{}, { leftAt: after(1) }] });
  const held = apply(restarted, buildLegStartPatches(restarted.legs[1], { holdEndsAt: after(2) }));
  expect(listAdjustments(held).map(({ kind }) => kind)).toEqual(['holdEndsAt']);
});

test('a restart may come before the last handoff, but not after the leg’s own end', () => {
  expect(findStartConflict(team, team.legs[18], after(17.5))).toBeNull();
  expect(findStartConflict(team, team.legs[18], after(19.1)).exchangeNumber).toBe(19);
});

test('a runner’s load shows what covering costs them', () => {
  const covered = apply(team, buildCoverPatches(runner(8), shareOut(team, runner(8), 20), null));
  expect([team, covered].map((plan) => getWorkload(plan, runner(12).id))).toMatchObject([
    { distanceKm: 24, nightLegCount: 2, shortestRestSec: expect.closeTo((11 * LEG_MS) / 1000, 0) },
    { distanceKm: 32, nightLegCount: 3, shortestRestSec: expect.closeTo((3 * LEG_MS) / 1000, 0) },
  ]);
});
