// Whole races on twelve phones: the app's stores, the simulated radio and the real local Supabase.
import { ONLY_ROW } from '@shared/ids';
import { buildExchangePatch, getExchange } from '@/domain/exchange';
import { buildRecordPatch, findRivalTap, listRecordableExchanges } from '@/domain/handoffs';
import { buildCoverPatches, shareOut } from '@/domain/incidents/runnerOut';
import { getRaceStatus } from '@/domain/race';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { listVanStops } from '@/raceDay';
import { buildEstimatePatches } from '@/raceDay/estimates';
import { applyUpdate, createUpdateLink } from '@/sync/update';
import { readSplits } from '@dev/backtest/splits';
import { createFreshHost, startCloudPhone, succeed } from '@dev/cloud/cloudPhone';
import { assertConverged, createCloudTeam } from '@dev/cloud/cloudTeam';
import { upgradeFormat1Team } from '@dev/cloud/format1Team';
import { createAir } from '@dev/radio/air';
import { assertTablesMatchLog } from '@dev/supabase/tablesMatchLog';
import { backUpTeam } from '@dev/supabase/teamDump';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { getDataPath } from '@dev/testing/referenceData';
import { testWithData } from '@dev/testing/testWithData';
import { createVirtualClock } from '@dev/testing/virtualClock';
import format1Fixture from './fixtures/midRace.format1.json';

const [CAPTAIN, DYING, HURT, LEAD, SLOW_CLOCK] = [0, 2, 4, 6, 9];
const NO_SIGNAL = { fromHour: 11, toHour: 21 };
const getVan = (person) => (person < 6 ? 1 : 2);

/** Advances `clock` in steps, between which every request is answered. */
async function advanceSeconds(clock, phones, seconds) {
  for (let passed = 0; passed < seconds; passed += 5) {
    await clock.advance(5000);
    await Promise.all(phones.map(({ network }) => network.quiet()));
  }
}

async function recordTap(phone, exchange) {
  expect(
    await phone.save([buildRecordPatch(phone.team, exchange, phone.host.clock.now(), 'tap')]),
  ).toBeTruthy();
  await phone.save(buildEstimatePatches(phone.team, exchange));
}

async function createPlannedTeam({ runners, legs }) {
  const clock = createVirtualClock(Date.now() - 36 * HOUR_MS);
  const air = createAir({ clock, seed: 1 });
  const handsets = runners.map((_, person) => air.addHandset({ platform: person % 3 ? 'ios' : 'android' }));
  const memoryHosts = runners.map(() => createFreshHost(clock));
  const hostFor = (person) => ({
    ...memoryHosts[person],
    ...handsets[person].host,
  });
  const course = legs.map(({ km, gainM, lossM }) => ({ distanceKm: km, gainM, lossM }));
  const fixture = await createCloudTeam(supabase, { people: 12, legs: course, clock, hostFor });
  const { captain, memberIds, phones } = fixture;

  const runnerIndexes = legs.map(({ runner }) => runners.findIndex(({ id }) => id === runner));
  await captain.save([
    ...memberIds.map((id, person) => ({
      table: 'members',
      id,
      set: { van: getVan(person), role: person === LEAD ? 'vanLead' : undefined },
    })),
    ...runnerIndexes.map((person, index) => ({
      table: 'legs',
      id: fixture.legId(index + 1),
      set: { runnerId: memberIds[person] },
    })),
    { table: 'race', id: ONLY_ROW, set: { runningOrder: memberIds } },
    { table: 'contacts', id: memberIds[LEAD], set: { phone: '555 0100', note: '' } },
  ]);
  for (const [person, { effortKm, effortSec }] of runners.entries()) {
    const set = { distanceKm: effortKm, durationSec: effortSec, runDate: '2026-12-01' };
    await phones[person].save([{ table: 'fitness', id: memberIds[person], set }]);
    await phones[person].stores.bluetooth.getState().turnOn();
  }
  for (const phone of [...phones, ...phones]) await phone.sync();
  return { ...fixture, air, handsets, hostFor, runnerIndexes };
}

describeWithSupabase('a whole race', () => {
  testWithData(
    'ends with the true times on every phone and on the server, through a night that goes wrong',
    async () => {
      const race = readSplits(getDataPath('splits/overnight-road.jsonl')).find(
        ({ legs }) => legs.length === 36,
      );
      const { clock, air, phones, handsets, hostFor, runnerIndexes, teamId, memberIds, legId } =
        await createPlannedTeam(race);
      const startAt = clock.now();
      const trueTimes = race.legs.reduce(
        (times, { actualSec }) => [...times, times.at(-1) + actualSec * 1000],
        [startAt],
      );

      const wait = (seconds) => advanceSeconds(clock, phones, seconds);
      const tap = (person, exchange) => recordTap(phones[person], exchange);
      let restoreBackup;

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

        const vans = new Set(runnerIndexes.slice(exchange - 1, exchange + 1).map(getVan));
        for (const handset of handsets.filter((_, person) => vans.has(getVan(person)))) {
          handset.setBluetooth(true);
          handset.setLocked(false);
        }
        for (const van of vans) await tap(exchange === 14 ? DYING : van === 1 ? CAPTAIN : LEAD, exchange);
        if (exchange === 22) await tap(SLOW_CLOCK, exchange);
        await wait(5);
        if (exchange % 5 === 0) await tap(vans.has(1) ? 1 : 7, exchange);
        await wait(25);

        if (exchange === 4) restoreBackup = await backUpTeam(supabase.sql, teamId);
        if (exchange === 6)
          await phones[1].save([{ table: 'legs', id: legId(12), set: { van1DriveMin: 70 } }]);
        if (exchange === 15) {
          const { link } = await createUpdateLink(phones[CAPTAIN].replica);
          expect((await applyUpdate(phones[LEAD].replica, link)).newChanges).not.toEqual([]);
          const listLeaveByTimes = (person) =>
            listVanStops(phones[person].team, 2).map(({ leaveByAt }) => leaveByAt);
          expect(listLeaveByTimes(LEAD)).toEqual(listLeaveByTimes(CAPTAIN));
        }
        if (exchange === 30) await restoreBackup();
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
      expect(onServer.legs[11].van1DriveMin).toBe(70);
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

  test('that began in format 1 is finished after the upgrade and a restore of the older backup', async () => {
    const clock = createVirtualClock(format1Fixture.phones[0].derived.startAt + 3 * HOUR_MS);
    const air = createAir({ clock, seed: 2 });
    const hosts = Array.from({ length: 12 }, (_, person) => ({
      ...createFreshHost(clock),
      ...air.addHandset({ platform: person % 3 ? 'ios' : 'android' }).host,
    }));
    const { phones, restoreFormat1Backup } = await upgradeFormat1Team(supabase, (index) => hosts[index]);
    const [captain] = phones;
    for (const host of hosts.slice(phones.length)) {
      const phone = await startCloudPhone(supabase, host);
      await phone.signIn();
      await succeed(phone.actions.joinTeam(captain.team.inviteCode, `Joiner ${phones.push(phone)}`));
    }
    for (const { stores } of phones) await stores.bluetooth.getState().turnOn();
    await captain.save([buildExchangePatch(captain.team, 10, { name: 'Barn' })]);

    // The two format 1 phones have no signal until the end, so their changes travel by Bluetooth.
    const exchanges = listRecordableExchanges(captain.team).filter((number) => number > 3);
    const expectedTimes = [];
    for (const [index, exchange] of exchanges.entries()) {
      await advanceSeconds(clock, phones, 30);
      if (index === 3) await restoreFormat1Backup();
      expectedTimes.push(clock.now());
      await recordTap(phones[index], exchange);
    }
    await advanceSeconds(clock, phones, 30);
    const teamByBluetooth = captain.team;
    for (const { network } of phones) network.setSignal(true, false);

    const team = await assertConverged(supabase, phones);
    phones.forEach((phone) => phone.switchOff());
    expect(teamByBluetooth).toEqual(team);
    expect(team.records.map(({ exchangeNumber }) => exchangeNumber)).toEqual([1, 2, 3, ...exchanges]);
    expect(exchanges.map((number) => team.handoffs[number].at)).toEqual(expectedTimes);
    expect([9, 10].map((number) => getExchange(team, number).name)).toEqual(['Juliett School', 'Barn']);
  }, 300_000);
});
