import { ONLY_ROW } from '@shared/ids';
import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { madeUpTempC, startForecastServer } from '@dev/forecast/server';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { isForecastStale } from '@/raceDay/forecast';

describeWithSupabase('the phone’s forecast', () => {
  const startAt = (Math.floor(Date.now() / DAY_MS) + 3) * DAY_MS;
  const place = { endLat: 45, endLon: -122 };
  const tempAt = (hours) => madeUpTempC(place.endLat, place.endLon, startAt + hours * HOUR_MS);
  let source;

  beforeEach(async () => {
    source = await startForecastServer();
    await supabase.sql`delete from private.forecasts`;
  });
  afterEach(() => source.close());

  async function planned() {
    const { captain: phone, clock } = await createCloudTeam(supabase, {
      people: 1,
      legs: [place, {}, {}],
      race: { startLat: place.endLat, startLon: place.endLon },
      startAt,
    });
    await phone.network.quiet();
    return {
      phone,
      clock,
      temperatures: () => phone.team.legs.map(({ forecastTempC }) => forecastTempC),
      timesAsked: () => phone.network.requests.filter(({ path }) => path.endsWith('/forecast')).length,
      async syncAfter(ms) {
        phone.network.setSignal(false);
        await clock.advance(ms);
        phone.network.setSignal(true);
        await phone.network.quiet();
      },
    };
  }

  test('comes by itself for each leg’s projected hour, with a credit that outlives a restart', async () => {
    const { phone, temperatures } = await planned();
    expect(temperatures()).toEqual([tempAt(0), tempAt(1), null]);
    const { forecastCredit } = phone.status();
    expect(forecastCredit).toEqual(expect.any(String));
    const restarted = await phone.restart(false);
    await restarted.network.quiet();
    expect(restarted.status().forecastCredit).toBe(forecastCredit);
  });

  test('is asked for hourly, follows a new start, and goes when the race moves out of reach', async () => {
    const { phone, temperatures, timesAsked, syncAfter } = await planned();
    await syncAfter(50 * MINUTE_MS);
    expect(timesAsked()).toBe(1);
    await syncAfter(11 * MINUTE_MS);
    expect(timesAsked()).toBe(2);

    await phone.save([{ table: 'race', id: ONLY_ROW, set: { startAt: startAt + 6 * HOUR_MS } }]);
    await syncAfter(MINUTE_MS);
    expect(temperatures()).toEqual([tempAt(6), tempAt(7), null]);
    await phone.save([{ table: 'race', id: ONLY_ROW, set: { startAt: startAt + 60 * DAY_MS } }]);
    await syncAfter(MINUTE_MS);
    expect(temperatures()).toEqual([null, null, null]);
  });

  test('keeps its values while the source fails, stays online, and is stale after six hours', async () => {
    const { phone, clock, temperatures, timesAsked, syncAfter } = await planned();
    source.mode = 'rubbish';
    await supabase.sql`delete from private.forecasts`;
    expect(isForecastStale(phone.team, phone.team.legs[0], clock.now())).toBe(false);
    await syncAfter(7 * HOUR_MS);
    expect(timesAsked()).toBe(2);
    expect(temperatures()).toEqual([tempAt(0), tempAt(1), null]);
    expect(isForecastStale(phone.team, phone.team.legs[0], clock.now())).toBe(true);
    expect([phone.status().isOnline, phone.noticeTexts()]).toEqual([true, []]);
  });
});
