import { ONLY_ROW } from '@shared/ids';
import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { passOn } from '@dev/cloud/peers';
import { assertTablesMatchLog } from '@dev/supabase/tablesMatchLog';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { seeded } from '@dev/testing/seeded';

const outline = ({ changes, devices, ...team }) => ({ ...team, changes: changes.map(({ id }) => id) });
const pulls = ({ network }) => network.requests.filter(({ path }) => path.startsWith('/rest/v1/changes'));

describeWithSupabase('reconciliation', () => {
  test('twelve phones with conflicting edits, lost replies, 500s and a server restart end equal', async () => {
    const { phones, memberIds, legId, record, clock, teamId } = await createCloudTeam(supabase, {
      people: 12,
    });
    const random = seeded('twelve phones');
    const role = (person, to) => ({ table: 'members', id: memberIds[person], set: { role: to } });
    await phones[0].save(
      [1, 2, 3, 4, 5, 6, 7].map((person) => role(person, person < 5 ? 'captain' : 'vanLead')),
    );
    for (const phone of phones) await phone.sync();

    const effort = () => ({ distanceKm: 10, durationSec: 2400 + random.below(1200), runDate: '2026-12-02' });
    const edits = [
      () => ({ table: 'legs', id: legId(1 + random.below(3)), set: { distanceKm: 1 + random.below(20) } }),
      () => ({ table: 'legs', id: legId(1 + random.below(3)), set: { runnerId: random.pick(memberIds) } }),
      () => ({ table: 'race', id: ONLY_ROW, set: { bufferPct: random.below(20) } }),
      () => ({ table: 'fitness', id: random.pick(memberIds), set: effort() }),
      () => role(1 + random.below(11), random.pick(['runner', 'vanLead', 'captain'])),
      () => record(1 + random.below(5), clock.now() + random.below(60_000)),
      () => record(1 + random.below(5), clock.now(), 'correction'),
    ];
    phones.forEach(({ network }, person) => {
      const luck = seeded(`network ${person}`);
      network.incident = () => luck.pick(['lostReply', 'lostRequest', 'serverError', null, null, null, null]);
    });

    const saved = [];
    let restarting;
    for (let round = 0; round < 24; round++) {
      for (const phone of phones) saved.push((await phone.save([random.pick(edits)()])).change);
      if (round === 10) restarting = supabase.restart();
      if (round === 14) await restarting;
      await passOn(random.pick(phones), random.pick(phones));
      await clock.advance(1000);
      await Promise.all(phones.map(({ network }) => network.quiet()));
    }
    for (const { network } of phones) network.incident = () => null;
    for (const phone of [...phones, ...phones]) await phone.sync();

    const truth = outline(await assertTablesMatchLog(supabase.sql, teamId));
    for (const phone of phones) {
      expect(outline(phone.team)).toEqual(truth);
      expect(phone.status()).toMatchObject({ isOnline: true, unsentCount: 0 });
    }
    const gone = saved.filter((change) => change && !truth.changes.includes(change.id));
    expect(saved.filter(Boolean).length - gone.length).toBeGreaterThan(100);
    expect(
      gone.filter(
        ({ id, patches }) =>
          patches[0].set.kind === 'tap' || phones[0].replica.log.tombstones.get(id) !== 'role',
      ),
    ).toEqual([]);
  }, 300_000);

  test('over 1,000 changes go up in batches, and come down whole over a link that keeps dropping', async () => {
    const { phones, legId, teamId } = await createCloudTeam(supabase);
    const [captain, runner] = phones;
    captain.network.setSignal(false);
    for (let count = 0; count < 1050; count++)
      await captain.save([{ table: 'legs', id: legId(1 + (count % 6)), set: { gainM: count } }]);
    captain.network.setSignal(true, false);
    await captain.sync();

    runner.network.incident = () => (runner.network.requests.length % 4 === 0 ? 'lostReply' : null);
    runner.network.requests.length = 2;
    for (let tries = 0; tries < 10 && !(await runner.stores.online.syncNow()); tries++);
    const truth = outline(await assertTablesMatchLog(supabase.sql, teamId));
    expect(truth.changes.length).toBeGreaterThan(1050);
    expect([outline(captain.team), outline(runner.team)]).toEqual([truth, truth]);
  }, 300_000);

  test.each([
    ['damaged', (data, key) => data.set(key, 'rubbish')],
    ['missing', (data, key) => data.delete(key)],
  ])('a %s entry comes back by a pull from zero, and a sound log needs none', async (_, spoil) => {
    const { captain } = await createCloudTeam(supabase, { people: 1 });
    const { data } = captain.host.storage;
    spoil(
      data,
      [...data.keys()].find((key) => key.endsWith('/log/1.1')),
    );
    const mended = await captain.restart();
    expect(mended.team.legs[0].distanceKm).toBeNull();
    await mended.sync();
    expect(outline(mended.team)).toEqual(outline(captain.team));

    const sound = await mended.restart();
    await sound.sync();
    expect(pulls(sound).map(({ path }) => path.includes('position=gt.0'))).not.toContain(true);
  });

  test('a pull that a full phone cuts short is reported, and skips nothing once there is room', async () => {
    const { phones, record, clock } = await createCloudTeam(supabase);
    for (const exchange of [1, 2, 3]) await phones[0].save([record(exchange, clock.now() + exchange)]);
    await phones[0].sync();
    phones[1].host.storage.writesLeft = 1;
    await expect(phones[1].sync()).rejects.toThrow('storage is full');

    phones[1].host.storage.writesLeft = Infinity;
    const restarted = await phones[1].restart();
    await restarted.sync();
    expect(outline(restarted.team)).toEqual(outline(phones[0].team));
  });
});
