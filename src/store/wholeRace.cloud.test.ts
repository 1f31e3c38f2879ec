// A real team's 36 legs on twelve phones: the app's stores, the simulated radio and the real local Supabase.
import { buildRecordPatch, findRivalTap } from '@/domain/handoffs';
import { buildCoverPatches, shareOut } from '@/domain/incidents/runnerOut';
import { getRaceStatus } from '@/domain/race';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { buildEstimatePatches } from '@/raceDay/estimates';
import { readSplits } from '@dev/backtest/splits';
import { freshHost, startCloudPhone } from '@dev/cloud/cloudPhone';
import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { createAir } from '@dev/radio/air';
import { assertTablesMatchLog } from '@dev/supabase/tablesMatchLog';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { dataPath } from '@dev/testing/referenceData';
import { testWithData } from '@dev/testing/testWithData';
import { createVirtualClock } from '@dev/testing/virtualClock';

const [CAPTAIN, DYING, HURT, LEAD, SLOW_CLOCK] = [0, 2, 4, 6, 9];
const NO_SIGNAL = { fromHour: 11, toHour: 21 };
const vanOf = (person) => (person < 6 ? 1 : 2);

async function plannedTeam({ runners, legs }) {
  const clock = createVirtualClock(Date.now() - 36 * HOUR_MS);
  const air = createAir({ clock, seed: 1 });
  const handsets = runners.map((_, person) => air.addHandset({ platform: person % 3 ? 'ios' : 'android' }));
  const disks = runners.map(() => freshHost(clock));
  const hostFor = (person) => ({
    ...disks[person],
    ...handsets[person].host,
  });
  const course = legs.map(({ km, gainM, lossM }) => ({ distanceKm: km, gainM, lossM }));
  const world = await createCloudTeam(supabase, { people: 12, legs: course, clock, hostFor });
  const { captain, memberIds, phones } = world;

  const personOn = legs.map(({ runner }) => runners.findIndex(({ id }) => id === runner));
  await captain.save([
    ...memberIds.map((id, person) => ({
      table: 'members',
      id,
      set: { van: vanOf(person), role: person === LEAD ? 'vanLead' : undefined },
    })),
    ...personOn.map((person, index) => ({
      table: 'legs',
      id: world.legId(index + 1),
      set: { runnerId: memberIds[person] },
    })),
  ]);
  for (const [person, { effortKm, effortSec }] of runners.entries()) {
    const set = { distanceKm: effortKm, durationSec: effortSec, runDate: '2026-12-01' };
    await phones[person].save([{ table: 'fitness', id: memberIds[person], set }]);
    await phones[person].stores.bluetooth.getState().turnOn();
  }
  for (const phone of [...phones, ...phones]) await phone.sync();
  return { ...world, air, handsets, hostFor, personOn };
}

describeWithSupabase('a whole race', () => {
  testWithData(
    'ends with the true times on every phone and on the server, through a night that goes wrong',
    async () => {
      const race = readSplits(dataPath('splits/overnight-road.jsonl')).find(({ legs }) => legs.length === 36);
      const { clock, air, phones, handsets, hostFor, personOn, teamId, memberIds } = await plannedTeam(race);
      const startAt = clock.now();
      const trueTimes = race.legs.reduce(
        (times, { actualSec }) => [...times, times.at(-1) + actualSec * 1000],
        [startAt],
      );

      async function wait(seconds) {
        for (let passed = 0; passed < seconds; passed += 5) {
          await clock.advance(5000);
          await Promise.all(phones.map(({ network }) => network.quiet()));
        }
      }

      async function tap(person, exchange) {
        const phone = phones[person];
        expect(
          await phone.save([buildRecordPatch(phone.team, exchange, phone.host.clock.now(), 'tap')]),
        ).toBeTruthy();
        await phone.save(buildEstimatePatches(phone.team, exchange));
      }

      clock.after(NO_SIGNAL.fromHour * HOUR_MS, () =>
        phones.forEach(({ network }) => network.setSignal(false)),
      );
      clock.after((NO_SIGNAL.fromHour + 1) * HOUR_MS, () => phones.forEach((phone) => phone.expireToken()));
      clock.after(NO_SIGNAL.toHour * HOUR_MS, () =>
        phones.forEach(({ network }, person) => network.setSignal(person !== DYING)),
      );
      handsets[SLOW_CLOCK].setClockError(-10 * MINUTE_MS);

      for (let exchange = 1; exchange <= 36; exchange++) {
        // Between exchanges the phones lie locked, and their radios are off to spare simulating 32 idle hours.
        handsets.forEach((handset) => {
          handset.setBluetooth(false);
          handset.setLocked(true);
        });
        await clock.advance(trueTimes[exchange] - clock.now());

        const vans = new Set(personOn.slice(exchange - 1, exchange + 1).map(vanOf));
        for (const handset of handsets.filter((_, person) => vans.has(vanOf(person)))) {
          handset.setBluetooth(true);
          handset.setLocked(false);
        }
        for (const van of vans) await tap(exchange === 14 ? DYING : van === 1 ? CAPTAIN : LEAD, exchange);
        if (exchange === 22) await tap(SLOW_CLOCK, exchange);
        await wait(5);
        if (exchange % 5 === 0) await tap(vans.has(1) ? 1 : 7, exchange);
        await wait(25);

        if (exchange === 14) {
          phones[DYING].switchOff();
          handsets[DYING].kill();
        }
        if (exchange === 20) {
          const { team, save, status } = phones[CAPTAIN];
          expect(status().isOnline).toBe(false);
          const hurt = team.membersById.get(memberIds[HURT]);
          await save(buildCoverPatches(hurt, shareOut(team, hurt, 21), null));
          await wait(5);
          expect(phones[LEAD].team.legs).toEqual(phones[CAPTAIN].team.legs);
          expect(phones[LEAD].team.handoffs[14].at).toBe(trueTimes[14]);
          expect((await assertTablesMatchLog(supabase.sql, teamId)).handoffs[14]).toBeNull();
        }
        if (exchange === 22) {
          const { team, save } = phones[LEAD];
          expect(team.handoffs[22].at).toBe(trueTimes[22] - 10 * MINUTE_MS);
          await save([buildRecordPatch(team, 22, findRivalTap(team, 22).at, 'correction')]);
          await wait(5);
        }
      }

      // The dead phone's tap reaches the server without it. Then it is charged, and everyone looks at their phone.
      expect((await assertTablesMatchLog(supabase.sql, teamId)).handoffs[14].at).toBe(trueTimes[14]);
      phones[DYING] = await startCloudPhone(supabase, hostFor(DYING));
      handsets.forEach((handset) => handset.setLocked(false));
      await wait(90);

      const onServer = await assertTablesMatchLog(supabase.sql, teamId);
      expect(onServer.handoffs.slice(1).map(({ at }) => at)).toEqual(trueTimes.slice(1));
      expect(projectTeam(onServer).legs.map(({ actualSec }) => actualSec)).toEqual(
        race.legs.map(({ actualSec }) => actualSec),
      );
      expect(getRaceStatus(onServer, clock.now())).toBe('finished');
      expect(
        onServer.records.filter(({ recordStatus }) => recordStatus === 'duplicate').length,
      ).toBeGreaterThan(10);
      expect(onServer.legs.slice(20).map(({ runnerId }) => runnerId)).not.toContain(memberIds[HURT]);
      const summary = ({ changes, devices, ...rest }) => ({ ...rest, ids: changes.map(({ id }) => id) });
      for (const phone of phones) {
        expect(summary(phone.team)).toEqual(summary(onServer));
        expect(phone.status()).toMatchObject({ unsentCount: 0, needsSignIn: false });
        expect(phone.noticeTexts()).toEqual([]);
        phone.switchOff();
      }
      expect(air.misuses).toEqual([]);
    },
    900_000,
  );
});
