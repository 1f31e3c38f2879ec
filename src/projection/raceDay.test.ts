import { into, teamAfter, testTeamAfter } from '@dev/testing/teamAfter';
import { createFormat } from '@/i18n/format';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import {
  comingStops,
  isForecastStale,
  isNightLeg,
  nightSpans,
  projectTeam,
  vanOutlook,
  vanStops,
  whereabouts,
} from '.';

const LEG = 3000 * 0.8 ** 1.06;
const numbers = (stops) => stops.map(({ exchange }) => exchange.number);
const heardOfTwelve = teamAfter({}, [[12, 12 * LEG]]);

describe('a van’s exchanges', () => {
  test('are where it drops or collects a runner, past the latest real handoff', () => {
    const stops = comingStops(heardOfTwelve, 2);
    expect(numbers(stops)).toEqual([18, 19, 20, 21, 22, 23, 24, 30, 31, 32, 33, 34, 35, 36]);
    expect(numbers(stops.filter(({ endsRest }) => endsRest))).toEqual([18, 30]);
    expect(stops[0]).toMatchObject({ collects: false, drops: true });
    expect(comingStops(teamAfter({ people: 2, legs: 4 }, [[1, LEG, 'estimate']]), 1)[0].exchange.number).toBe(
      1,
    );
  });

  test('follow from the assignments, and pass over a skipped leg', () => {
    const legs = [0, 0, 0, 1, 0, 0, 0, 0, 1].map((runner, index) => ({ runner, skipped: index === 7 }));
    expect(numbers(vanStops(teamAfter({ people: 2, legs }), 2))).toEqual([3, 4, 7, 9]);
  });

  test('include those of its runners whom a restart has left behind, until they are in or should be', () => {
    const legs = Array.from({ length: 18 }, (_, index) => (index === 6 ? { leftAt: into(3.5 * LEG) } : {}));
    const firstAfter = (...records) =>
      numbers(comingStops(teamAfter({ legs }, [[4, 4 * LEG], [7, 4.5 * LEG], ...records]), 1))[0];
    expect(firstAfter()).toBe(5);
    expect(firstAfter([5, 5 * LEG])).toBe(6);
    expect(firstAfter([6, 6 * LEG])).toBe(12);
    expect(firstAfter([10, 7.5 * LEG])).toBe(12);
    expect(firstAfter([18, 4.6 * LEG])).toBeUndefined();
  });

  test('do not include an unrecorded one before a hold, once the race is past it', () => {
    const legs = Array.from({ length: 18 }, (_, index) =>
      index === 6 ? { holdEndsAt: into(6.05 * LEG) } : {},
    );
    expect(numbers(comingStops(teamAfter({ legs }, [[7, 6.6 * LEG]]), 1))[0]).toBe(12);
  });

  test('are all of them for a team with one van, which never rests', () => {
    const team = teamAfter({ people: [{ van: 1 }, { van: 1 }], legs: 5 });
    expect(numbers(vanStops(team, 1).filter(({ endsRest }) => !endsRest))).toEqual([1, 2, 3, 4, 5]);
    expect(vanOutlook(team, 2, into(0), 20)).toBeNull();
  });
});

describe('the resting van', () => {
  const { leaveByAt, likely } = projectTeam(heardOfTwelve).legs[17];
  const outlookAt = (now) => vanOutlook(heardOfTwelve, 2, now, 25);

  test('sleeps until its lead time before leave by, then gets up, then leaves', () => {
    expect(outlookAt(into(13 * LEG))).toMatchObject({
      isResting: true,
      sleepUntil: leaveByAt - 25 * MINUTE_MS,
    });
    expect(outlookAt(leaveByAt - MINUTE_MS)).toMatchObject({ sleepUntil: null, shouldLeaveNow: false });
    expect(outlookAt(leaveByAt)).toMatchObject({ isResting: false, shouldLeaveNow: true, isOverdue: false });
  });

  test('stays at its exchange for a runner who is late, and moves on only after two hours', () => {
    expect(outlookAt(likely.to + 119 * MINUTE_MS)).toMatchObject({
      stop: { exchange: { number: 18 } },
      isOverdue: true,
      presumedPassed: null,
    });
    expect(outlookAt(likely.to + 121 * MINUTE_MS)).toMatchObject({
      stop: { exchange: { number: 21 } },
      isOverdue: false,
      presumedPassed: { exchange: { number: 18 } },
    });
  });

  test('leaves in time for a restart, and follows its runner from then on', () => {
    const restartAt = into(3 * LEG);
    const team = teamAfter({ legs: [{}, {}, {}, {}, {}, {}, { leftAt: restartAt }] });
    expect(vanOutlook(team, 2, restartAt - 19 * MINUTE_MS, 25)).toMatchObject({
      stop: { exchange: { number: 6 } },
      sleepUntil: null,
      shouldLeaveNow: true,
    });
    const stopOf = (van) => vanOutlook(team, van, restartAt + MINUTE_MS, 25).stop.exchange.number;
    expect([1, 2].map(stopOf)).toEqual([1, 7]);
  });

  test('stays at its exchange after a hold ends if the incoming runner has not arrived', () => {
    const holdEndsAt = into(6.5 * LEG);
    const team = teamAfter({ legs: [{}, {}, {}, {}, {}, {}, { holdEndsAt }] }, [[5, 5 * LEG]]);
    expect(vanOutlook(team, 2, holdEndsAt + MINUTE_MS, 25).stop.exchange.number).toBe(6);
  });

  test('is never told to sleep on a guess that its own runner has been collected', () => {
    const outlook = vanOutlook(teamAfter({}, [[5, 5 * LEG]]), 1, into(6.5 * LEG) + 2 * HOUR_MS, 0);
    expect(outlook).toMatchObject({
      presumedPassed: { exchange: { number: 6 } },
      isResting: false,
      sleepUntil: null,
    });
  });
});

describe('news', () => {
  test('is fresh while the known leg is within its likely range', () => {
    expect(whereabouts(heardOfTwelve, into(13.1 * LEG))).toMatchObject({
      probable: { number: 13 },
      isNewsOld: false,
    });
  });

  test('once old, gives the leg that is probably being run and the time of the last news', () => {
    expect(whereabouts(heardOfTwelve, into(16.5 * LEG))).toMatchObject({
      known: { number: 13 },
      probable: { number: 17 },
      lastNewsAt: Math.round(into(12 * LEG)),
      isNewsOld: true,
    });
    expect(whereabouts(heardOfTwelve, into(99 * LEG)).probable.number).toBe(36);
  });

  test('includes a restart, and is absent before the start and after the finish', () => {
    const team = teamAfter({ people: 2, legs: [{}, {}, { leftAt: into(9000) }] });
    expect(whereabouts(team, into(9100))).toMatchObject({ known: { number: 3 }, lastNewsAt: into(9000) });
    expect(whereabouts(team, into(-60))).toMatchObject({ known: { number: 1 }, lastNewsAt: null });
    expect(whereabouts(teamAfter({ people: 2, legs: 2 }, [[2, 5000]]), into(6000))).toBeNull();
  });

  test('a forecast is stale after six hours, unless the leg is over or has a typed temperature', () => {
    const { signer, legId, derive } = testTeamAfter({ people: 2, legs: [{}, { typedTempC: 20 }, {}, {}] }, [
      [1, LEG],
    ]);
    signer.sign(
      [1, 2, 3].map((number) => ({
        table: 'legs',
        id: legId(number),
        set: { forecastTempC: 25, forecastFetchedAt: into(0) },
      })),
    );
    const team = derive();
    const staleAt = (now) =>
      team.legs.filter((leg) => isForecastStale(team, leg, now)).map((leg) => leg.number);
    expect([staleAt(into(6 * 3600)), staleAt(into(6 * 3600 + 1))]).toEqual([[], [3]]);
  });
});

describe('night', () => {
  const { clock } = createFormat('metric', 'America/Los_Angeles');
  const at = (endLat, endLon) =>
    teamAfter({
      people: 2,
      legs: Array.from({ length: 40 }, (_, index) => (index === 3 ? { endLat, endLon } : {})),
    });

  test('is sunset to sunrise where any leg has coordinates', () => {
    // Portland, Oregon, at the end of August: the 06:00 start is still dark.
    const team = at(45.52, -122.68);
    expect(
      nightSpans(team)
        .slice(1)
        .map(({ from, to }) => [clock(from), clock(to)]),
    ).toEqual([[expect.stringMatching(/^19:5[3-7]/), expect.stringMatching(/^06:2[4-9]/)]]);
    expect([1, 2, 21, 22, 38, 39].map((number) => isNightLeg(team, number))).toEqual([
      true,
      false,
      false,
      true,
      true,
      false,
    ]);
  });

  test('never falls under the midnight sun', () => {
    expect(nightSpans(at(89, 0))).toEqual([]);
  });

  test('goes by the race’s clock where there are no coordinates', () => {
    const [{ from, to }, ...others] = nightSpans(at(null, null));
    expect([clock(from), clock(to), others]).toEqual([expect.stringMatching(/18:59|19:00/), '06:00', []]);
  });
});
