import { into, deriveTeamAfter, createTestTeamAfter } from '@dev/testing/teamAfter';
import { formatDuration } from '@/lib/duration';
import { projectTeam, projectWithEffort } from '.';

/** 8 flat km for a runner who does 10 km in 50:00. */
const LEG = 3000 * 0.8 ** 1.06;

/** Two runners take turns over six legs, so the first has legs 1, 3 and 5. */
const plan = (changed = {}, rest = {}) => ({
  people: 2,
  legs: [1, 2, 3, 4, 5, 6].map((number) => changed[number] ?? {}),
  ...rest,
});
const projected = (changed, records, rest) => projectTeam(deriveTeamAfter(plan(changed, rest), records));
const sec = (at) => (at - into(0)) / 1000;
const width = ({ likely, bestSec }) => (likely.to - likely.from) / 1000 / bestSec;

describe('one leg', () => {
  test('check 3: 8 km from 10 km in 50:00 takes 39:28, and early is 8% less', () => {
    const [leg] = projected().legs;
    expect([leg.bestSec, leg.earlySec, leg.bestPaceSecPerKm].map((time) => formatDuration(time))).toEqual([
      '39:28',
      '36:19',
      '4:56',
    ]);
    expect(leg.bestSec).toBeCloseTo(2368.08, 2);
    expect(leg.earlySec).toBeCloseTo(leg.bestSec * 0.92, 9);
  });

  test('check 4: 100 m of gain adds 60 s', () => {
    expect(projected({ 1: { gainM: 100 } }).legs[0].bestSec).toBeCloseTo(LEG + 60, 9);
  });

  test('check 5: 25 °C adds 4%, to the hills as well', () => {
    const { bestSec } = projected({ 1: { gainM: 100, typedTempC: 25 } }).legs[0];
    expect(bestSec).toBeCloseTo((LEG + 60) * 1.04, 9);
    expect(formatDuration(bestSec)).toBe('42:05');
  });

  test.each([15, -20, null])('a temperature of %s changes nothing', (typedTempC) => {
    expect(projected({ 1: { typedTempC } }).legs[0].bestSec).toBe(LEG);
  });

  test('a net descent makes a leg faster, down to a floor of no time at all', () => {
    const { legs } = projected({ 1: { lossM: 300 }, 2: { distanceKm: 0.1, lossM: 9000 } });
    expect(legs[0].bestSec).toBeCloseTo(LEG - 60, 9);
    expect(legs[1].bestSec).toBe(0);
  });

  test('the early arrival follows the race’s own buffer', () => {
    const { legs } = projected({}, [], { race: { bufferPct: 20 } });
    expect(sec(legs[1].earlyArrivalAt)).toBeCloseTo(2 * LEG * 0.8);
  });

  test('a set pace replaces hills, heat and form, needs no effort, and tells nothing of form', () => {
    const paced = { paceSecPerKm: 600, gainM: 500, typedTempC: 35 };
    const { legs } = projected({ 3: paced }, [
      [1, LEG * 1.1],
      [2, 6000],
      [3, 12_000],
    ]);
    expect(legs[2]).toMatchObject({ bestSec: 4800, breakdown: null, formUse: 'setPace' });
    expect(legs[4].form.factor).toBeCloseTo(1.1, 5);
    expect(projected({ 1: paced }, [], { people: [{ effort: null }, {}] }).legs[0].bestSec).toBe(4800);
  });
});

describe('form', () => {
  test('check 8: a leg run 10% slow adds 10% to that runner’s later legs, and to no others', () => {
    const { legs } = projected({}, [[1, LEG * 1.1]]);
    expect(legs.map(({ bestSec }) => (bestSec / LEG).toFixed(4))).toEqual([
      '1.0000',
      '1.0000',
      '1.1000',
      '1.0000',
      '1.1000',
      '1.0000',
    ]);
    expect(legs[0].varianceSec).toBeCloseTo(LEG * 0.1);
  });

  test('is measured against a time with hills and heat in it and no form', () => {
    const first = (LEG + 120) * 1.04 * 1.1;
    const { legs } = projected({ 1: { gainM: 200, typedTempC: 25 } }, [
      [1, first],
      [2, 6000],
      [3, 6000 + LEG * 1.1],
    ]);
    expect(legs[4].form).toMatchObject({ factor: expect.closeTo(1.1, 5), legsCounted: 2 });
  });

  test('clamps the mean, not each ratio', () => {
    const { legs } = projected({}, [
      [1, LEG * 1.5],
      [2, LEG * 2],
      [3, LEG * 2.9],
    ]);
    expect([legs[2].form.factor, legs[3].form.factor]).toEqual([1.25, 0.85]);
    expect(legs[4].form.factor).toBeCloseTo(1.2, 5);
  });

  test('needs a real time at both ends', () => {
    const { legs, forms } = projected({}, [
      [1, 1000, 'estimate'],
      [2, 6000],
    ]);
    expect(legs[1]).toMatchObject({ actualSec: null, varianceSec: null, formUse: 'noRealStart' });
    expect(forms.size).toBe(0);
  });

  test('ignores a leg that was left out, which still shows its time', () => {
    const { legs, forms } = projected({ 1: { outOfForm: true } }, [[1, 5000]]);
    expect(legs[0]).toMatchObject({ actualSec: 5000, formUse: 'leftOut' });
    expect(forms.size).toBe(0);
  });

  test('stays as it was when a finished leg is given another temperature', () => {
    const team = createTestTeamAfter(plan({ 1: { typedTempC: 25 } }), [[1, LEG * 1.04]]);
    team.signer.sign([{ table: 'legs', id: team.legId(1), set: { typedTempC: 5 } }], team.credentials[0]);
    expect(projectTeam(team.derive()).legs[2].form.factor).toBeCloseTo(1, 5);
  });

  test('cancels an effort that is edited mid-race, though not one edited before it', () => {
    const slower = (team) =>
      projectWithEffort(team, team.members[0].id, { distanceKm: 10, durationSec: 3300 });
    expect(slower(deriveTeamAfter(plan())).legs[2].bestSec).toBeCloseTo(LEG * 1.1);
    expect(slower(deriveTeamAfter(plan(), [[1, LEG]])).legs[2].bestSec).toBeCloseTo(LEG);
  });

  test('takes nothing from legs that touch a pair of times out of order', () => {
    const { legs } = projected({}, [
      [1, 2400],
      [2, 7300],
      [3, 7200],
      [4, 9600],
      [5, 12_000],
    ]);
    expect(legs.map(({ formUse }) => formUse)).toEqual([
      'counted',
      'outOfOrder',
      'outOfOrder',
      'outOfOrder',
      'counted',
      null,
    ]);
    expect(legs[2].actualSec).toBeNull();
  });
});

describe('arrivals', () => {
  test.each(['tap', 'correction', 'heard'])('chain from a %s, early on early and best on best', (kind) => {
    const { legs, reached } = projected({}, [[2, 5000, kind]]);
    expect(reached).toBe(2);
    expect(sec(legs[4].bestArrivalAt)).toBeCloseTo(5000 + 3 * LEG);
    expect(sec(legs[4].earlyArrivalAt)).toBeCloseTo(5000 + 3 * LEG * 0.92);
  });

  test('are not moved by an estimate', () => {
    expect(projected({}, [[1, 9000, 'estimate']])).toEqual(projected());
  });

  test('begin at the team’s start, or the actual start once that is recorded', () => {
    const wave = { race: { teamStartAt: into(1800) } };
    expect(sec(projected({}, [], wave).legs[0].bestArrivalAt)).toBeCloseTo(1800 + LEG);
    expect(
      projected(
        {},
        [
          [0, 2100],
          [1, 4500],
        ],
        wave,
      ).legs[0].actualSec,
    ).toBe(2400);
  });

  test('check 12: a leg with no runner blanks later arrivals and is named, and later paces stay', () => {
    const { legs, gaps, finish } = projected({ 3: { runner: null } });
    expect(legs.map(({ bestArrivalAt }) => bestArrivalAt !== null)).toEqual([
      true,
      true,
      false,
      false,
      false,
      false,
    ]);
    expect(finish).toMatchObject({ bestSec: LEG, earlyArrivalAt: null, likely: null });
    expect(gaps).toEqual([{ legNumber: 3, cause: 'noRunner', runnerId: null }]);
  });

  test('each gap gives its cause, and blocks only up to the next real handoff', () => {
    const { gaps } = projected({ 1: { distanceKm: null } }, [], { people: [{}, { effort: null }] });
    expect(gaps.slice(0, 2).map(({ cause }) => cause)).toEqual(['noDistance', 'noFitness']);
    const mended = projected({ 1: { distanceKm: null } }, [[2, 5000]]);
    expect(mended.gaps).toEqual([]);
    expect(sec(mended.legs[2].bestArrivalAt)).toBeCloseTo(5000 + LEG);
  });

  test('a one-hour hold moves the finish by an hour and nobody’s form', () => {
    const hold = { 2: { holdEndsAt: into(LEG + 3600) } };
    expect(sec(projected(hold, [[1, LEG]]).finish.bestArrivalAt)).toBeCloseTo(6 * LEG + 3600);
    expect(
      projected(hold, [
        [1, LEG],
        [2, 2 * LEG + 3600],
      ]).legs[3].form,
    ).toMatchObject({ factor: expect.closeTo(1, 5), legsCounted: 1 });
  });

  test('a start that was put back gives way to a real start recorded after it', () => {
    const delayedStart = { 1: { holdEndsAt: into(1800) } };
    const firstLegFrom = (startSec) =>
      projected(delayedStart, [
        [0, startSec],
        [1, 5100],
      ]).legs[0].actualSec;
    expect([firstLegFrom(2700), firstLegFrom(0)]).toEqual([2400, 3300]);
  });

  test('a restart before the incoming runner is in times both legs truly', () => {
    const { legs } = projected({ 2: { leftAt: into(200) } }, [
      [1, 2800],
      [2, 2600],
    ]);
    expect(legs.slice(0, 2)).toMatchObject([
      { actualSec: 2800, formUse: 'counted' },
      { actualSec: 2400, formUse: 'counted' },
    ]);
    expect(sec(legs[2].startAt)).toBe(2600);
  });

  test('a skipped leg takes no time, keeps its number and is no gap', () => {
    const { legs, gaps, finish } = projected({ 2: { skipped: true, runner: null }, 6: { skipped: true } });
    expect(legs[1]).toMatchObject({ number: 2, bestSec: null, bestArrivalAt: null });
    expect(gaps).toEqual([]);
    expect([finish.number, sec(finish.bestArrivalAt)]).toEqual([5, expect.closeTo(4 * LEG)]);
  });

  test('the drive round a skipped leg is not held against the next runner', () => {
    const records = [
      [1, LEG],
      [3, 7000],
    ];
    expect(projected({ 2: { skipped: true } }, records).legs[2]).toMatchObject({
      actualSec: null,
      formUse: 'noRealStart',
    });
    const restarted = projected({ 2: { skipped: true }, 3: { leftAt: into(4600) } }, records);
    expect(restarted.legs[2]).toMatchObject({ actualSec: 2400, formUse: 'counted' });
  });
});

test('a recorded start overrides an earlier restart of leg 1', () => {
  const [firstLeg] = projected({ 1: { leftAt: into(-1800) } }, [[0, -1000]]).legs;
  expect(sec(firstLeg.startAt)).toBe(-1000);
});

describe('a hold on leg 2 that ends at 3000 s', () => {
  const hold = { 2: { holdEndsAt: into(3000) } };

  test('starts the leg at the handoff if the incoming runner arrives later', () => {
    expect(sec(projected(hold, [[1, 3600]]).legs[1].startAt)).toBe(3600);
  });

  test('does not add the wait for a late incoming runner to the leg’s time', () => {
    const records = [
      [1, 3600],
      [2, 6000],
    ];
    expect(projected(hold, records).legs[1]).toMatchObject({ actualSec: 2400, formUse: 'counted' });
  });

  test('gives a projected start while the incoming arrival is unrecorded', () => {
    expect(projected(hold).legs[1]).toMatchObject({ startAt: into(3000), isStartKnown: false });
  });

  test('excludes the leg from form if the incoming arrival is never recorded', () => {
    expect(projected(hold, [[2, 6000]]).legs[1].formUse).toBe('noRealStart');
  });

  test('has no effect if the incoming runner is projected to arrive later', () => {
    const longFirstLeg = { 1: { distanceKm: 15 } };
    expect(projected({ ...longFirstLeg, ...hold }).legs).toEqual(projected(longFirstLeg).legs);
  });

  test('excludes the incoming leg from form if it is tapped when the hold ends', () => {
    expect(projected(hold, [[1, 3060]]).legs[0].formUse).toBe('tappedAtHoldEnd');
  });

  test('counts a slow incoming leg toward form if the hold lasts only 3 minutes', () => {
    expect(projected(hold, [[1, 2820]]).legs[0].formUse).toBe('counted');
  });

  test('counts the incoming leg toward form if it is tapped during the hold', () => {
    expect(projected(hold, [[1, 2400]]).legs[0].formUse).toBe('counted');
  });

  test('does not restore arrivals after a gap', () => {
    expect(projected({ 1: { runner: null }, ...hold }).legs[1].bestArrivalAt).toBeNull();
  });
});

test('the likely range is wider for a runner who has not run, and owes nothing to the buffer', () => {
  const records = [
    [1, LEG],
    [2, 2 * LEG],
  ];
  const { legs } = projected({}, records);
  expect(width(legs[1])).toBeGreaterThan(width(legs[2]) * 1.2);
  expect(projected({}, records, { race: { bufferPct: 30 } }).legs[2].likely).toEqual(legs[2].likely);
});

test('a team is projected once', () => {
  const team = deriveTeamAfter(plan());
  expect(projectTeam(team)).toBe(projectTeam(team));
});
