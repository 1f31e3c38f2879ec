import { randomizeRoster } from '@dev/testing/randomRoster';
import { createTestTeam } from '@dev/testing/testTeam';
import { blankPreferences } from '@/domain/blanks';
import { getRotation } from '@/domain/roster/rotation';
import { projectTeam } from '../projectTeam';
import { getLoadSec, getRunningSec, listSlotDetails, previewRotation } from './slots';
import { suggestOrder } from './suggest';
import { checkLoadWishes, checkWishes, getHeightLimits } from './wishes';

function* permute(items) {
  if (items.length <= 1) yield items;
  else
    for (const item of items)
      for (const rest of permute(items.filter((other) => other !== item))) yield [item, ...rest];
}

/** Scores an order of runners as [wish penalty, goal value], without the solver. */
function createScorer(team, slots, goal) {
  const limits = getHeightLimits(slots);
  const getPenalty = (excess) => (excess > 0 ? Math.ceil(100 + 100 * excess) : 0);
  const scoreSlot = (runner, slot) => [
    checkLoadWishes(runner, slot, limits).reduce((sum, { excess }) => sum + getPenalty(excess), 0),
    goal === 'fair' ? getLoadSec(runner.fitness, slot) ** 2 : getRunningSec(runner.fitness, slot.legs),
  ];
  const scores = slots.map((slot) => new Map(slots.map(({ runner }) => [runner, scoreSlot(runner, slot)])));
  return (runners) => {
    const total = [0, 0];
    runners.forEach((runner, index) => {
      const [penalty, value] = scores[index].get(runner);
      const partner = team.membersById.get(runner.preferences.rideWithId);
      const isSplit = partner && (slots[runners.indexOf(partner)] ?? partner).van !== slots[index].van;
      total[0] += penalty + getPenalty(isSplit ? 1 : 0);
      total[1] += value;
    });
    return total;
  };
}

const getRunners = (team, rotation) => listSlotDetails(team, rotation).map(({ runner }) => runner);

describe.each(['fair', 'fastest'])('for the %s goal', (goal) => {
  test.each([2, 3, 4, 5, 6, 7, 8])('the suggestion for %i runners equals brute force', (runnerCount) => {
    // The extra person has no slot, like a driver, and may be someone's ride-with partner.
    const legs = Array.from({ length: 24 }, (_, index) => ({ runner: index % runnerCount }));
    const baseTeam = createTestTeam({ people: runnerCount + 1, legs }).derive();
    for (let seed = 0; seed < (runnerCount < 8 ? 12 : 3); seed++) {
      const team = randomizeRoster(baseTeam, 100 * runnerCount + seed, seed % 2 ? 0.25 : 0);
      const rotation = { ...getRotation(team), legsPerTurn: 1 + (seed % 3) };
      const runners = getRunners(team, rotation);
      const score = createScorer(team, listSlotDetails(team, rotation), goal);
      let expected = { order: runners, score: score(runners) };
      for (const order of permute(runners)) {
        if (runners.some((runner, index) => runner.isPinned && order[index] !== runner)) continue;
        const [penalty, value] = score(order);
        if ((penalty - expected.score[0] || value - expected.score[1]) < 0)
          expected = { order, score: [penalty, value] };
      }
      expect(getRunners(team, suggestOrder(team, rotation, goal).rotation)).toEqual(expected.order);
    }
  });

  test('60 runners get a better order that keeps everyone and every pin', () => {
    const team = randomizeRoster(createTestTeam({ people: 60, legs: 120 }).derive(), 1, 0.1);
    const rotation = getRotation(team);
    const [before, after] = [rotation, suggestOrder(team, rotation, goal).rotation].map((each) =>
      getRunners(team, each),
    );
    const score = createScorer(team, listSlotDetails(team, rotation), goal);
    const getPinnedIds = (runners) => runners.map(({ id, isPinned }) => isPinned && id);
    expect(new Set(after).size).toBe(60);
    expect(getPinnedIds(after)).toEqual(getPinnedIds(before));
    expect(score(after)[0]).toBeLessThan(score(before)[0] / 2);
  });

  test('equal runners on equal legs stay where they are', () => {
    const team = createTestTeam().derive();
    expect(suggestOrder(team, getRotation(team), goal).movedCount).toBe(0);
  });
});

test('the time saved is the change in the projected finish', () => {
  const team = randomizeRoster(createTestTeam().derive(), 3);
  const { rotation, savedSec } = suggestOrder(team, getRotation(team), 'fastest');
  const [before, after] = [team, previewRotation(team, rotation)].map(
    (each) => projectTeam(each).finish.bestArrivalAt,
  );
  expect(savedSec).toBeCloseTo((before - after) / 1000, 2);
});

test('a fair load gives the long descent to the stronger runner, and the fastest finish the longer leg', () => {
  const team = createTestTeam({
    people: [{ name: 'Strong', effort: { durationSec: 2400 } }, { name: 'Steady' }],
    legs: [{ distanceKm: 10 }, { distanceKm: 9, lossM: 670 }],
  }).derive();
  const getFirstName = (goal) =>
    getRunners(team, suggestOrder(team, getRotation(team), goal).rotation)[0].name;
  expect([getFirstName('fair'), getFirstName('fastest')]).toEqual(['Steady', 'Strong']);
});

test('a cap that no slot meets gets the shortest slot, and is reported', async () => {
  const phone = await createTestTeam({
    people: 3,
    legs: [{ distanceKm: 9 }, { distanceKm: 6 }, { distanceKm: 7 }],
  }).phone(0);
  await phone.save([
    { table: 'preferences', id: phone.team.members[0].id, set: { ...blankPreferences, maxKm: 2 } },
  ]);
  const { rotation } = suggestOrder(phone.team, getRotation(phone.team), 'fair');
  expect(checkWishes(phone.team, rotation, listSlotDetails(phone.team, rotation))).toEqual([
    [],
    [{ kind: 'maxKm', excess: expect.closeTo(0.66) }],
    [],
  ]);
});
