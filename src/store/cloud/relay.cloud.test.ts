import { signChange } from '@shared/change';
import { newRow } from '@shared/ids';
import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { passOn, storedBytes } from '@dev/cloud/peers';
import { assertTablesMatchLog } from '@dev/supabase/tablesMatchLog';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { buildMoveRecordPatch, buildRecordPatch } from '@/domain/handoffs';

/** Three phones, none of which has a signal. */
async function createOfflineTeam() {
  const fixture = await createCloudTeam(supabase, { people: 3 });
  for (const { network } of fixture.phones) network.setSignal(false);
  return {
    ...fixture,
    onServer: () => assertTablesMatchLog(supabase.sql, fixture.teamId),
    distance: (number, distanceKm) => [{ table: 'legs', id: fixture.legId(number), set: { distanceKm } }],
    member: (person, set) => [{ table: 'members', id: fixture.memberIds[person], set }],
  };
}

async function restoreSignal({ network }) {
  network.setSignal(true);
  await network.quiet();
}

describeWithSupabase('one phone with a signal', () => {
  test('a runner’s phone delivers a captain’s edit and a dead phone’s handoff', async () => {
    const { phones, distance, record, clock, onServer } = await createOfflineTeam();
    const [captain, runner, dead] = phones;
    await captain.save(distance(2, 11.5));
    await dead.save([record(1, clock.now())]);
    await passOn(dead, captain);
    dead.switchOff();
    await passOn(captain, runner);
    expect(runner.status().unsentCount).toBe(2);

    await restoreSignal(runner);
    const team = await onServer();
    expect(team.legs[1].distanceKm).toBe(11.5);
    expect(team.handoffs[1].device).toBe(dead.replica.credentials.device);
    await restoreSignal(captain);
    expect([runner, captain].map(({ status }) => status().unsentCount)).toEqual([0, 0]);
  });

  test('what arrives from a teammate is pushed at once, with no timer', async () => {
    const { phones, record, clock, onServer } = await createOfflineTeam();
    await restoreSignal(phones[1]);
    await phones[2].save([record(1, clock.now())]);
    await passOn(phones[2], phones[1]);
    await phones[1].network.quiet();
    expect((await onServer()).handoffs[1].at).toBe(clock.now());
  });

  test('a tap is pulled on a timer, more slowly in a pocket, and at once on coming to the front', async () => {
    const { phones, record, clock } = await createCloudTeam(supabase);
    const [captain, runner] = phones;
    async function tapsSeenAfter(ms) {
      await clock.advance(ms);
      await Promise.all(phones.map(({ network }) => network.quiet()));
      return runner.team.records.length;
    }
    const tap = (exchange) => captain.save([record(exchange, clock.now())]).then(captain.sync);

    await tap(1);
    runner.host.setForeground(false);
    expect([await tapsSeenAfter(4900), await tapsSeenAfter(100)]).toEqual([0, 1]);
    await tap(2);
    expect([await tapsSeenAfter(59_900), await tapsSeenAfter(100)]).toEqual([1, 2]);
    await tap(3);
    runner.host.setForeground(true);
    expect(await tapsSeenAfter(0)).toBe(3);
  });

  test('a forged edit is discarded, and the real one with its number still lands', async () => {
    const { phones, distance, teamId, onServer } = await createOfflineTeam();
    const [captain, runner] = phones;
    const { change } = await captain.save(distance(1, 9));
    const forged = signChange(
      { ...change, patches: distance(1, 1) },
      teamId,
      runner.replica.credentials.secretKey,
    );
    await restoreSignal(runner);
    const reply = await runner.host.cloud.push({
      teamId,
      changes: [Buffer.from(forged.bytes).toString('base64')],
    });
    expect(reply.verdicts).toEqual([{ verdict: 'discarded' }]);

    await restoreSignal(captain);
    expect((await onServer()).legs[0].distanceKm).toBe(9);
    expect(captain.noticeTexts()).toEqual([]);
  });

  test('a removed member’s phone delivers its tap, then wipes the team', async () => {
    const { phones, member, record, clock, teamId, onServer } = await createOfflineTeam();
    const [captain, runner] = phones;
    await runner.save([record(1, clock.now())]);
    await captain.save(member(1, { deleted: true }));
    await restoreSignal(captain);

    await restoreSignal(runner);
    expect((await onServer()).handoffs[1].at).toBe(clock.now());
    expect(runner.noticeTexts()).toEqual([
      'You are no longer on Night Owls, so it has been cleared from this phone.',
    ]);
    expect(runner.account().teams).toEqual([]);
    expect(storedBytes(runner).includes(teamId)).toBe(false);
  });

  test('a removal that is undone before the phone has wiped the team leaves it on the team', async () => {
    const { phones, member, distance } = await createOfflineTeam();
    const [captain, runner] = phones;
    await captain.save(distance(1, 12));
    await captain.save(member(1, { deleted: true }));
    await restoreSignal(captain);
    await passOn(captain, runner);
    expect(runner.team.devices.get(runner.replica.credentials.device).revoked).toBe(true);

    await captain.save(member(1, { deleted: false }));
    await captain.sync();
    const restarted = await runner.restart();
    await restarted.sync();
    expect(restarted.team).toEqual(captain.team);
  });

  test('a phone restored from an old backup does not reuse a number that the server has tombstoned', async () => {
    const { captain, member, record, clock, onServer } = await createOfflineTeam();
    const { data } = captain.host.storage;
    const backup = [...data];
    const { change: rejected } = await captain.save(member(0, { role: 'runner' }));
    await restoreSignal(captain);
    expect(captain.replica.log.tombstones.get(rejected.id)).toBe('lastCaptain');
    data.clear();
    for (const entry of backup) data.set(...entry);

    const restored = await captain.restart(false);
    await clock.advance(10 * 60_000);
    expect((await restored.save([record(1, clock.now())])).change.id).not.toBe(rejected.id);
    await restoreSignal(restored);
    expect((await onServer()).handoffs[1].at).toBe(clock.now());
    expect([restored.status().unsentCount, restored.noticeTexts()]).toEqual([0, []]);
  });

  test('an offline promotion and the edits made under it all land', async () => {
    const { phones, member, distance, record, clock, onServer } = await createOfflineTeam();
    const [captain, deputy, runner] = phones;
    await captain.save(member(1, { role: 'captain' }));
    await passOn(captain, deputy);
    await deputy.save(distance(3, 4.2));
    await deputy.save([record(1, clock.now(), 'correction')]);
    await passOn(deputy, runner);

    await restoreSignal(runner);
    const team = await onServer();
    expect([team.members[1].role, team.legs[2].distanceKm, team.handoffs[1].kind]).toEqual([
      'captain',
      4.2,
      'correction',
    ]);
  });

  test('an edit made under a promotion that was rejected is rejected too, and never comes back', async () => {
    const { phones, member, distance, onServer } = await createOfflineTeam();
    const [captain, demoted, deputy] = phones;
    await captain.save(member(1, { role: 'captain' }));
    await passOn(captain, demoted);
    await captain.save(member(1, { role: 'runner' }));
    await restoreSignal(captain);
    await demoted.save(member(2, { role: 'captain' }));
    await passOn(demoted, deputy);
    await deputy.save(distance(3, 4.2));
    await restoreSignal(demoted);
    await passOn(demoted, deputy);

    await restoreSignal(deputy);
    const unsent = await deputy.actions.countUnsent();
    const notice = deputy.noticeTexts().at(-1);
    await captain.save(member(2, { role: 'captain' }));
    for (const phone of [captain, deputy, deputy]) await phone.sync();
    expect([unsent, notice, (await onServer()).legs[2].distanceKm]).toEqual([
      0,
      expect.stringMatching(/^Your change was rolled back: .*leg 3/),
      8,
    ]);
  });

  test('a tap on a leg that the server rejects can be moved to another exchange', async () => {
    const { phones, member, clock, onServer } = await createOfflineTeam();
    const [captain, demoted] = phones;
    await captain.save(member(1, { role: 'captain' }));
    await passOn(captain, demoted);
    await captain.save(member(1, { role: 'runner' }));
    await restoreSignal(captain);
    await demoted.save([{ table: 'legs', id: newRow(), set: { position: 0.5 } }]);
    await demoted.save([buildRecordPatch(demoted.team, 1, clock.now(), 'tap')]);
    await restoreSignal(demoted);

    const [orphan] = demoted.team.orphanedRecords;
    await demoted.save([buildMoveRecordPatch(demoted.team, orphan.id, 1)]);
    await demoted.sync();
    expect(await onServer()).toMatchObject({
      records: [{ exchangeNumber: 1, at: clock.now() }],
      orphanedRecords: [],
    });
  });

  test('a rejection reaches an offline phone through a teammate, says what and why, and rolls back nothing else', async () => {
    const { phones, member, distance, record, clock } = await createOfflineTeam();
    const [captain, demoted, runner] = phones;
    await captain.save(member(1, { role: 'captain' }));
    await passOn(captain, demoted);
    await captain.save(member(1, { role: 'runner' }));
    await restoreSignal(captain);
    await demoted.save(distance(3, 4.2));
    await demoted.save([record(1, clock.now())]);
    await passOn(demoted, runner);
    await restoreSignal(runner);

    await passOn(runner, demoted);
    expect(demoted.team.legs[2].distanceKm).toBe(8);
    expect(demoted.team.handoffs[1].at).toBe(clock.now());
    expect(demoted.noticeTexts()).toEqual([
      expect.stringMatching(/^Your change was rolled back: .*leg 3.*role did not allow it/),
    ]);
    expect(runner.noticeTexts()).toEqual([expect.stringMatching(/^A change by Runner 2 was rolled back/)]);
  });
});
