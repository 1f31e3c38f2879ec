import { madeUpTempC, startForecastServer } from '@dev/forecast/server';
import { FORECAST_CREDIT } from '@dev/supabase/cli';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { limits } from '@shared/limits';
import { buildExchangePatch } from '@/domain/exchange';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import { patch, tap, teamWith, times } from './support';

const placeOf = (index) => ({ lat: 10 + index / 10, lon: -100 });

/** A team whose legs are ten minutes apart, the first `dueInMs` from now. */
async function teamOnTheRoad(legCount = 3, dueInMs = HOUR_MS) {
  const team = await teamWith(['runner'], { legCount });
  const { teamId, captain, others, legIds, settled } = team;
  const course = await captain.pull();
  await captain.save(legIds.map((_, index) => buildExchangePatch(course, index, placeOf(index))));
  const legs = legIds.map((id, index) => ({ id, at: Date.now() + dueInMs + index * 600_000 + 0.25 }));
  return {
    ...team,
    ask: (laterMs = 0) =>
      others[0].account.call('forecast', {
        teamId,
        legs: legs.map(({ id, at }) => ({ id, at: at + laterMs })),
      }),
    temperatures: async () => (await settled()).legs.map(({ forecastTempC }) => forecastTempC),
    expected: legs.map(({ at }, index) => madeUpTempC(...Object.values(placeOf(index)), at)),
  };
}

async function letTimePass(teamId, span) {
  await supabase.sql`update private.forecasts set fetched_at = fetched_at - ${span}::interval`;
  await supabase.sql`update legs set forecast_fetched_at = forecast_fetched_at - ${span}::interval where team_id = ${teamId}`;
}

describeWithSupabase('the forecast', () => {
  let source;
  beforeEach(async () => {
    source = await startForecastServer();
    await supabase.sql`delete from private.forecasts`;
  });
  afterEach(() => source.close());

  test.each([1, 36, limits.legs])(
    'gives each of %i legs the temperature at its place and hour',
    async (legCount) => {
      const { ask, temperatures, expected, settled } = await teamOnTheRoad(legCount);
      expect(await ask()).toEqual({ credit: FORECAST_CREDIT, legsUpdated: legCount });
      expect(await temperatures()).toEqual(expected);
      expect(Math.abs((await settled()).legs[0].forecastFetchedAt - Date.now())).toBeLessThan(HOUR_MS);
    },
  );

  test('is cached for an hour, for every team, and written once however many phones ask', async () => {
    const [first, second] = [await teamOnTheRoad(), await teamOnTheRoad()];
    await first.ask();
    await letTimePass(null, '59 min');
    const replies = await Promise.all(times(6, () => second.ask()));
    expect(replies.map(({ legsUpdated }) => legsUpdated).sort()).toEqual([0, 0, 0, 0, 0, 3]);
    expect(source.requests).toHaveLength(1);
    await letTimePass(null, '2 min');
    await first.ask();
    expect(source.requests).toHaveLength(2);
  });

  test.each([
    ['an hour', HOUR_MS, [0, 3, 0]],
    ['a week', 7 * DAY_MS, [0, 0, 3]],
  ])('with the legs %s away, only a real change is news', async (_, dueInMs, updates) => {
    const { teamId, ask } = await teamOnTheRoad(3, dueInMs);
    await ask();
    for (const [index, warmingC] of [0.9, 1.5, 2].entries()) {
      source.warmingC = warmingC;
      await letTimePass(teamId, '61 min');
      expect((await ask()).legsUpdated).toBe(updates[index]);
    }
  });

  test('asked every hour for a day, it is renewed before it goes stale and no more often', async () => {
    const { teamId, ask } = await teamOnTheRoad(3, 7 * DAY_MS);
    const writtenAt = [];
    for (let hour = 0; hour < 24; hour++) {
      if ((await ask()).legsUpdated > 0) writtenAt.push(hour);
      await letTimePass(teamId, '61 min');
    }
    expect(writtenAt).toEqual([0, 4, 8, 12, 16, 20]);
  });

  test('leaves the second half of the log to the race', async () => {
    const { teamId, ask } = await teamOnTheRoad();
    await supabase.sql`update private.ledgers set change_count = ${limits.changes / 2} where team_id = ${teamId}`;
    expect((await ask()).legsUpdated).toBe(0);
  });

  test('never touches a finished leg, though an estimate finishes nothing', async () => {
    const { captain, legIds, ask, temperatures, expected } = await teamOnTheRoad();
    await captain.save([tap(legIds[0])]);
    await captain.save([tap(legIds[1], Date.now(), 'estimate')]);
    expect((await ask()).legsUpdated).toBe(2);
    expect(await temperatures()).toEqual([null, expected[1], expected[2]]);
  });

  test('is withdrawn from a leg that loses its place or moves out of reach', async () => {
    const { captain, ask, temperatures, expected } = await teamOnTheRoad();
    expect([(await ask(30 * DAY_MS)).legsUpdated, source.requests]).toEqual([0, []]);
    await ask();
    await captain.save([patch('race', '', { startLat: null, startLon: null })]);
    await ask();
    expect(await temperatures()).toEqual([null, expected[1], expected[2]]);
    await ask(15.99 * DAY_MS);
    expect(await temperatures()).toEqual([null, null, null]);
  });

  test.each([
    [{ mode: 'nulls' }, 0],
    [{ warmingC: 900 }, 0],
    [{ mode: 'tooManyRequests' }, 'forecastFailed'],
    [{ mode: 'rubbish' }, 'forecastFailed'],
    [{ mode: 'missingPlace' }, 'forecastFailed'],
    [{ mode: 'silent' }, 'forecastFailed'],
  ])('a source with %j leaves the team as it was', async (fault, outcome) => {
    const { ask, settled } = await teamOnTheRoad();
    await ask();
    const before = await settled();
    await letTimePass(null, '61 min');
    Object.assign(source, { warmingC: 5 }, fault);
    expect(
      await ask().then(
        ({ legsUpdated }) => legsUpdated,
        ({ message }) => message,
      ),
    ).toBe(outcome);
    expect(await settled()).toEqual(before);
  });

  test('says so where the operator has set no source', async () => {
    const { ask } = await teamOnTheRoad();
    await supabase.restart(null);
    try {
      await expect(ask()).rejects.toThrow('noForecastSource');
    } finally {
      await supabase.restart();
    }
  });
});
