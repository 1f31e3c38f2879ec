// The database is restored from a backup while phones hold later changes.
import { base64 } from '@scure/base';
import { signChange } from '@shared/change';
import { newRow, ONLY_ROW, rowId } from '@shared/ids';
import { succeed } from '@dev/cloud/cloudPhone';
import { assertConverged, createCloudTeam } from '@dev/cloud/cloudTeam';
import { passOn } from '@dev/cloud/peers';
import { searchDatabase } from '@dev/supabase/searchDatabase';
import { backUpTeam } from '@dev/supabase/teamDump';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { createMembershipProof } from '@/sync/cloud/membershipProof';

const listRecordedExchanges = ({ records }) => records.map(({ exchangeNumber }) => exchangeNumber);

async function createBackedUpTeam(plan = {}) {
  const fixture = await createCloudTeam(supabase, { people: 3, legs: 9, ...plan });
  const { captain, record, clock, newPhone, memberIds, legId } = fixture;

  async function saveAndSync(phone, patches) {
    const { change } = await phone.save(patches);
    await phone.sync();
    return change;
  }

  return {
    ...fixture,
    restore: await backUpTeam(supabase.sql, fixture.teamId),
    saveAndSync,
    buildTap: (exchange) => [record(exchange, clock.now() + exchange)],
    buildMemberEdit: (index, set) => [{ table: 'members', id: memberIds[index], set }],
    buildLegEdit: (number, set) => [{ table: 'legs', id: legId(number), set }],
    async joinTeam(name) {
      const phone = await newPhone();
      await succeed(phone.actions.joinTeam(captain.team.inviteCode, name));
      await phone.network.quiet();
      return phone;
    },
  };
}

/** Resolves with a function that inserts the phone's account into Auth again. */
async function backUpAccount(phone) {
  const { sql } = supabase;
  const [user] = await sql`
    select id, aud, role, email, email_confirmed_at, created_at, last_sign_in_at
    from auth.users where id = ${phone.account().identity.userId}`;
  return () => sql`insert into auth.users ${sql(user)}`;
}

/** The restore has deleted the phone's account, so its address gets a new one. */
async function signInWithNewAccount(phone) {
  const { email } = phone.account().identity;
  phone.network.setSignal(true);
  await phone.network.quiet();
  await succeed(phone.actions.sendCode(email, true));
  await succeed(phone.actions.signIn(email, await supabase.readCode(email)));
  await phone.network.quiet();
}

describeWithSupabase('after a restore', () => {
  test('handoffs from before and after it are on every phone and the server', async () => {
    const { phones, teamId, saveAndSync, buildTap } = await createBackedUpTeam();
    const recordAll = async (exchanges) => {
      for (const exchange of exchanges) await saveAndSync(phones[exchange % 3], buildTap(exchange));
    };
    await recordAll([1, 2]);
    const restore = await backUpTeam(supabase.sql, teamId);
    await recordAll([3, 4, 5, 6]);
    await restore();
    await recordAll([7, 8, 9]);
    expect(listRecordedExchanges(await assertConverged(supabase, phones))).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9,
    ]);
  });

  test('a tap that was applied but never pulled is delivered again', async () => {
    const { captain, phones, restore, buildTap } = await createBackedUpTeam();
    captain.network.incident = ({ path }) => (path.startsWith('/rest') ? 'lostRequest' : null);
    await captain.save(buildTap(1));
    await captain.network.quiet();
    await restore();
    captain.network.incident = () => null;
    expect(listRecordedExchanges(await assertConverged(supabase, phones))).toEqual([1]);
  });

  test('no device number or member id is allocated twice, also if the backup is restored again', async () => {
    const { restore, joinTeam } = await createBackedUpTeam({ people: 1 });
    const credentials = [];
    for (const name of ['Ana', 'Ben', 'Cy']) {
      credentials.push((await joinTeam(name)).replica.credentials);
      await restore();
    }
    expect(new Set(credentials.flatMap(({ device, memberId }) => [device, memberId])).size).toBe(6);
  });

  test.each(['a teammate', 'the new member'])(
    'a member who joined after the backup keeps their place and their unsent tap when %s syncs first',
    async (first) => {
      const { captain, phones, restore, joinTeam, buildTap } = await createBackedUpTeam();
      const joiner = await joinTeam('Ana');
      const { memberId } = joiner.replica.credentials;
      await captain.sync();
      joiner.network.setSignal(false);
      await joiner.save(buildTap(1));
      await restore();
      const laterJoiner = await joinTeam('Ben');

      if (first === 'a teammate') await captain.sync();
      await signInWithNewAccount(joiner);
      const team = await assertConverged(supabase, [joiner, laterJoiner, ...phones]);
      expect([team.membersById.get(memberId).name, team.members.length]).toEqual(['Ana', 5]);
      expect(listRecordedExchanges(team)).toEqual([1]);
    },
  );

  test('a teammate delivers the edits of a new captain whose own phone never syncs again', async () => {
    const { captain, phones, restore, joinTeam, saveAndSync, buildLegEdit } = await createBackedUpTeam();
    const joiner = await joinTeam('Ana');
    await captain.sync();
    const id = joiner.replica.credentials.memberId;
    await saveAndSync(captain, [{ table: 'members', id, set: { role: 'captain' } }]);
    await joiner.sync();
    await saveAndSync(joiner, buildLegEdit(1, { distanceKm: 11 }));
    await captain.sync();
    await restore();
    expect((await assertConverged(supabase, phones)).legs[0].distanceKm).toBe(11);
  });

  test('a team that was created after the backup is recreated, and can be joined', async () => {
    const { captain, phones, teamId, saveAndSync, buildTap, joinTeam } = await createBackedUpTeam();
    await saveAndSync(captain, buildTap(1));
    await supabase.deleteTeam(teamId);
    await saveAndSync(phones[2], buildTap(2));
    const team = await assertConverged(supabase, [...phones, await joinTeam('Ana')]);
    expect([team.members.length, listRecordedExchanges(team)]).toEqual([4, [1, 2]]);
  });

  test('a team that is not open is recreated too', async () => {
    const { captain, teamId } = await createBackedUpTeam({ people: 1 });
    await captain.stores.team.getState().close();
    await supabase.deleteTeam(teamId);
    captain.actions.refreshTeams();
    await captain.network.quiet();
    expect(await captain.host.cloud.listTeams()).toMatchObject([{ teamId, teamName: 'Night Owls' }]);
  });

  test('a member whom the server has lost keeps the team when its captain deletes their account', async () => {
    const { captain, restore, joinTeam } = await createBackedUpTeam({ people: 1 });
    const joiner = await joinTeam('Ana');
    await restore();
    await succeed(captain.actions.deleteAccount());
    await signInWithNewAccount(joiner);
    expect([joiner.team.name, joiner.status().errorCode]).toEqual(['Night Owls', 'teamMissing']);
  });

  test('a confirmed correction is delivered before its author’s unsent demotion', async () => {
    const fixture = await createBackedUpTeam();
    const { captain, phones, teamId, saveAndSync, buildMemberEdit, record, clock } = fixture;
    await saveAndSync(captain, buildMemberEdit(1, { role: 'vanLead' }));
    const restore = await backUpTeam(supabase.sql, teamId);
    await phones[1].sync();
    await saveAndSync(phones[1], [record(1, clock.now(), 'correction')]);
    await captain.sync();
    await restore();
    await saveAndSync(captain, buildMemberEdit(1, { role: 'runner' }));
    expect((await assertConverged(supabase, phones)).handoffs[1].kind).toBe('correction');
  });

  test('a rejected edit stays rejected, though the restored server applies it first', async () => {
    const { captain, phones, teamId, saveAndSync, buildMemberEdit, buildLegEdit } =
      await createBackedUpTeam();
    const [, demoted, courier] = phones;
    await saveAndSync(captain, buildMemberEdit(1, { role: 'captain' }));
    await assertConverged(supabase, phones);
    const restore = await backUpTeam(supabase.sql, teamId);
    for (const { network } of [demoted, courier]) network.setSignal(false);
    await saveAndSync(captain, buildMemberEdit(1, { role: 'runner' }));
    await demoted.save([
      ...buildLegEdit(1, { distanceKm: 1, driveMin: 1 }),
      { table: 'legs', id: newRow(), set: { position: 10 } },
      { table: 'team', id: ONLY_ROW, set: { name: 'Mine' } },
    ]);
    await passOn(demoted, courier);
    demoted.network.setSignal(true);
    await demoted.network.quiet();

    await restore();
    courier.network.setSignal(true);
    const team = await assertConverged(supabase, [courier, demoted, captain]);
    expect([team.name, team.legs.length, team.legs[0].distanceKm]).toEqual(['Night Owls', 9, 8]);
  });

  test('someone who left after the backup is off the team again, with their data erased', async () => {
    const { captain, phones, teamId, memberIds, saveAndSync } = await createBackedUpTeam();
    const note = `Allergies of ${teamId}`;
    await saveAndSync(phones[1], [{ table: 'contacts', id: memberIds[1], set: { phone: '555', note } }]);
    const restore = await backUpTeam(supabase.sql, teamId);
    await phones[1].stores.online.leaveTeam();
    await captain.sync();
    await restore();
    expect((await assertConverged(supabase, [phones[2], captain])).members).toHaveLength(2);
    expect(await searchDatabase(supabase.sql, note)).toEqual([]);
  });

  test('a claim and a new invite code return', async () => {
    const { captain, phones, restore, saveAndSync } = await createBackedUpTeam();
    const entryId = rowId(await saveAndSync(captain, [{ table: 'members', id: newRow(), set: { van: 2 } }]));
    await phones[1].stores.online.claim(entryId);
    await captain.stores.online.replaceInviteCode();
    const expected = captain.team;
    await restore();
    expect(await assertConverged(supabase, phones)).toEqual(expected);
  });

  test('a proof of membership is valid only for the account that it names', async () => {
    const { captain, teamId, newPhone } = await createBackedUpTeam({ people: 1 });
    const proof = createMembershipProof(captain.replica, captain.account().identity.userId);
    const pushAsStranger = async () => (await newPhone()).host.cloud.push({ teamId, changes: [], proof });
    await expect(pushAsStranger()).rejects.toThrow('notMember');
    await supabase.deleteTeam(teamId);
    await expect(pushAsStranger()).rejects.toThrow('teamMissing');
  });

  test('a push without a proof is not answered with the code on which release 1.0.0 erases its team', async () => {
    const { captain, teamId } = await createBackedUpTeam({ people: 1 });
    await supabase.deleteTeam(teamId);
    await expect(captain.host.cloud.push({ teamId, changes: [] })).rejects.toThrow('teamMissing');
  });

  test('a team that the server cannot take back counts as unsent', async () => {
    const { captain, restore, joinTeam } = await createBackedUpTeam({ people: 1 });
    const joiner = await joinTeam('Ana');
    await restore();
    await succeed(captain.actions.deleteAccount());
    await signInWithNewAccount(joiner);
    expect(await joiner.actions.countUnsent()).toBe(joiner.team.changes.length);
  });

  test('a member who is then removed first delivers the confirmed tap that only their phone has', async () => {
    const { captain, phones, restore, saveAndSync, buildTap, buildMemberEdit } = await createBackedUpTeam();
    await saveAndSync(phones[1], buildTap(1));
    await restore();
    await saveAndSync(captain, buildMemberEdit(1, { deleted: true }));
    await phones[1].sync();
    expect(phones[1].stores.team.getState().replica).toBeNull();
    expect(listRecordedExchanges(await assertConverged(supabase, [captain]))).toEqual([1]);
  });

  test('a runner who deletes their account while the team is half recreated does not delete the team', async () => {
    const { captain, phones, teamId } = await createBackedUpTeam();
    const [, runner] = phones;
    await supabase.deleteTeam(teamId);
    runner.network.failOnce('/push', 'lostReply');
    await runner.stores.online.syncNow();
    await runner.host.cloud.deleteAccount();
    expect((await assertConverged(supabase, [captain, phones[2]])).members).toHaveLength(2);
  });

  test('a team keeps a captain if one stepped down before it and the other after it', async () => {
    const { captain, phones, teamId, saveAndSync, buildMemberEdit } = await createBackedUpTeam({ people: 2 });
    await saveAndSync(captain, buildMemberEdit(1, { role: 'captain' }));
    await assertConverged(supabase, phones);
    const restore = await backUpTeam(supabase.sql, teamId);
    await saveAndSync(phones[1], buildMemberEdit(1, { role: 'runner' }));
    await restore();
    await saveAndSync(captain, buildMemberEdit(0, { role: 'runner' }));
    const { members } = await assertConverged(supabase, phones);
    expect(members.map(({ role }) => role)).toEqual(['captain', 'runner']);
  });

  test('a team keeps a captain if both step-downs are redelivered after a second restore', async () => {
    const { captain, phones, teamId, saveAndSync, buildMemberEdit } = await createBackedUpTeam({ people: 2 });
    await saveAndSync(captain, buildMemberEdit(1, { role: 'captain' }));
    await assertConverged(supabase, phones);
    const restore = await backUpTeam(supabase.sql, teamId);
    for (const [index, phone] of phones.entries()) {
      await saveAndSync(phone, buildMemberEdit(index, { role: 'runner' }));
      await phone.network.quiet();
      await restore();
    }
    const { members } = await assertConverged(supabase, phones);
    expect(members.map(({ role }) => role)).toEqual(['captain', 'runner']);
  });

  test('a team has a captain if redelivery stops after the last captain’s departure', async () => {
    const { captain, phones, teamId, restore } = await createBackedUpTeam();
    const [, successor, runner] = phones;
    const restoreAccount = await backUpAccount(captain);
    await succeed(captain.actions.deleteAccount());
    await successor.sync();
    await restoreAccount();
    await restore();
    const departure = successor.team.changes.find(({ patches }) => patches[0].set.deleted);
    await successor.host.cloud.push({ teamId, changes: [base64.encode(departure.bytes)] });
    const { members } = await assertConverged(supabase, [runner]);
    expect(members.map(({ role }) => role)).toEqual(['captain', 'runner']);
  });

  test('a successor who has stepped down is not promoted again if a batch ends with the captain’s departure', async () => {
    const { captain, phones, teamId, restore, saveAndSync, buildMemberEdit } = await createBackedUpTeam();
    const [, successor, nextCaptain] = phones;
    const restoreAccount = await backUpAccount(captain);
    await succeed(captain.actions.deleteAccount());
    await successor.sync();
    await saveAndSync(successor, buildMemberEdit(2, { role: 'captain' }));
    await saveAndSync(successor, buildMemberEdit(1, { role: 'runner' }));
    await restoreAccount();
    await restore();
    const departure = successor.team.changes.find(({ patches }) => patches[0].set.deleted);
    await successor.host.cloud.push({ teamId, changes: [base64.encode(departure.bytes)] });
    const { members } = await assertConverged(supabase, [successor, nextCaptain]);
    expect(members.map(({ role }) => role)).toEqual(['runner', 'captain']);
  });

  test('the captain to whom a leaver handed over keeps the role if the promotion returns without its token', async () => {
    const { captain, phones, restore, saveAndSync, buildMemberEdit } = await createBackedUpTeam();
    const [, courier, nextCaptain] = phones;
    courier.network.setSignal(false);
    await saveAndSync(captain, buildMemberEdit(2, { role: 'captain' }));
    await captain.stores.online.leaveTeam();
    await nextCaptain.sync();
    await passOn(nextCaptain, courier);
    await restore();
    courier.network.setSignal(true, false);
    const { members } = await assertConverged(supabase, [courier, nextCaptain]);
    expect(members.map(({ role }) => role)).toEqual(['runner', 'captain']);
  });

  test.each([1, 2, 3, 4, 5, 6, 7])(
    'a phone that is killed after request %i of recreating its team finishes on restart',
    async (requestNumber) => {
      const { captain, phones, teamId, saveAndSync, buildTap } = await createBackedUpTeam({ people: 2 });
      const [, runner] = phones;
      await saveAndSync(runner, buildTap(1));
      const expected = runner.team;
      await supabase.deleteTeam(teamId);
      let requestCount = 0;
      runner.network.incident = () => (++requestCount >= requestNumber ? 'lostReply' : null);
      await runner.stores.online.syncNow();
      expect(await assertConverged(supabase, [await runner.restart(), captain])).toEqual(expected);
    },
  );
});

describeWithSupabase(
  'after a restore, a correction that was accepted before an older demotion arrived',
  () => {
    async function createFixture() {
      const fixture = await createBackedUpTeam({ people: 2 });
      const { captain, phones, restore, saveAndSync, buildMemberEdit, record, clock } = fixture;
      await saveAndSync(captain, buildMemberEdit(1, { role: 'vanLead' }));
      await phones[1].sync();
      captain.network.setSignal(false);
      await captain.save(buildMemberEdit(1, { role: 'runner' }));
      const correction = await saveAndSync(phones[1], [record(1, clock.now(), 'correction')]);
      captain.network.setSignal(true);
      await assertConverged(supabase, phones);
      await restore();
      return { ...fixture, correction };
    }

    test('stands', async () => {
      const { captain, phones } = await createFixture();
      const team = await assertConverged(supabase, [await captain.restart(), phones[1]]);
      expect(team.handoffs[1]?.kind).toBe('correction');
    });

    test('does not let its acceptance token pass for another change', async () => {
      const { phones, teamId, correction, record, clock } = await createFixture();
      const [, demoted] = phones;
      await assertConverged(supabase, phones);
      const patches = [record(2, clock.now(), 'correction')];
      const { secretKey } = demoted.replica.credentials;
      const { id, bytes } = signChange(
        { ...correction, seq: correction.seq + 1, patches },
        teamId,
        secretKey,
      );
      const { verdicts } = await demoted.host.cloud.push({
        teamId,
        changes: [base64.encode(bytes)],
        acceptanceTokens: { [id]: demoted.replica.getAcceptanceToken(correction.id) },
      });
      expect(verdicts).toEqual([{ verdict: 'refused', reason: 'role' }]);
    });
  },
);

const listRoles = ({ members }) => members.map(({ role }) => role);

/** Delivers `changes` alone, with their acceptance tokens, as a phone with a partial log does. */
const pushOnly = ({ host, replica }, ...changes) =>
  host.cloud.push({
    teamId: replica.credentials.teamId,
    changes: changes.map(({ bytes }) => base64.encode(bytes)),
    acceptanceTokens: Object.fromEntries(changes.map(({ id }) => [id, replica.getAcceptanceToken(id) ?? ''])),
  });

const findDeparture = ({ team }) => team.changes.find(({ patches }) => patches[0].set.deleted);

describeWithSupabase('after a restore, a successor who is promoted because a handover is missing', () => {
  /** The captain hands over to the third member and leaves. `successor`, the second, has received neither change. */
  async function createFixture({ beforeRestore = async () => {} } = {}) {
    const fixture = await createBackedUpTeam({ people: 4 });
    const { captain, phones, restore, saveAndSync, buildMemberEdit } = fixture;
    const [, successor, nextCaptain] = phones;
    const handover = await saveAndSync(captain, buildMemberEdit(2, { role: 'captain' }));
    await captain.stores.online.leaveTeam();
    await nextCaptain.sync();
    await beforeRestore({ ...fixture, nextCaptain });
    await restore();
    await pushOnly(nextCaptain, findDeparture(nextCaptain));
    await successor.sync();
    return { ...fixture, successor, nextCaptain, handover };
  }

  test('is the captain until the handover returns', async () => {
    const { successor } = await createFixture();
    expect(listRoles(await assertConverged(supabase, [successor]))).toEqual(['captain', 'runner', 'runner']);
  });

  test('loses the role when the handover returns', async () => {
    const { successor, nextCaptain } = await createFixture();
    const team = await assertConverged(supabase, [nextCaptain, successor]);
    expect(listRoles(team)).toEqual(['runner', 'captain', 'runner']);
  });

  test('keeps the edits that they made as captain', async () => {
    const { successor, nextCaptain, saveAndSync, buildMemberEdit } = await createFixture();
    await saveAndSync(successor, buildMemberEdit(3, { role: 'vanLead' }));
    const team = await assertConverged(supabase, [nextCaptain, successor]);
    expect(listRoles(team)).toEqual(['runner', 'captain', 'vanLead']);
  });

  test.each(['vanLead', 'captain'])(
    'gets the role %s that they were given before the restore, though it returns after the handover',
    async (role) => {
      const { successor, nextCaptain, handover } = await createFixture({
        beforeRestore: ({ nextCaptain, saveAndSync, buildMemberEdit }) =>
          saveAndSync(nextCaptain, buildMemberEdit(1, { role })),
      });
      await pushOnly(nextCaptain, handover);
      const team = await assertConverged(supabase, [nextCaptain, successor]);
      expect(listRoles(team)).toEqual([role, 'captain', 'runner']);
    },
  );

  test('stays the captain if the member whom the handover names is off the team by then', async () => {
    const { successor, nextCaptain, handover, saveAndSync, buildMemberEdit } = await createFixture();
    await saveAndSync(successor, buildMemberEdit(2, { deleted: true }));
    await pushOnly(nextCaptain, handover);
    expect(listRoles(await assertConverged(supabase, [successor]))).toEqual(['captain', 'runner']);
  });

  test('loses the role if their promotion returns after the handover, following a second restore', async () => {
    const { successor, nextCaptain, restore } = await createFixture();
    await restore();
    const team = await assertConverged(supabase, [nextCaptain, successor]);
    expect(listRoles(team)).toEqual(['runner', 'captain', 'runner']);
  });

  test('is the only captain if the handover returns without its token, since a leaver could have backdated it', async () => {
    const { successor, nextCaptain } = await createFixture();
    await passOn(nextCaptain, successor);
    const team = await assertConverged(supabase, [successor, nextCaptain]);
    expect(listRoles(team)).toEqual(['captain', 'runner', 'runner']);
  });

  test('is a van lead again if the captain had only stepped down', async () => {
    const { captain, phones, restore, saveAndSync, buildMemberEdit } = await createBackedUpTeam();
    const promotion = await saveAndSync(captain, buildMemberEdit(1, { role: 'vanLead' }));
    await saveAndSync(captain, buildMemberEdit(2, { role: 'captain' }));
    const stepDown = await saveAndSync(captain, buildMemberEdit(0, { role: 'runner' }));
    await restore();
    await pushOnly(captain, promotion, stepDown);
    expect(listRoles(await assertConverged(supabase, phones))).toEqual(['runner', 'vanLead', 'captain']);
  });
});

describeWithSupabase('after a restore, the successor of a captain who then deletes their account', () => {
  /** The handover to `nextCaptain` is lost in the restore, and returns when their phone syncs. */
  async function createFixture() {
    const { captain, phones, restore, saveAndSync, buildMemberEdit } = await createBackedUpTeam();
    const [, successor, nextCaptain] = phones;
    const restoreAccount = await backUpAccount(captain);
    await saveAndSync(captain, buildMemberEdit(2, { role: 'captain' }));
    await nextCaptain.sync();
    await restore();
    await captain.host.cloud.deleteAccount();
    return { phones: [nextCaptain, successor], restore, restoreAccount };
  }

  test('loses the role when the handover returns', async () => {
    const { phones } = await createFixture();
    expect(listRoles(await assertConverged(supabase, phones))).toEqual(['runner', 'captain']);
  });

  test('does not regain the role in a second restore', async () => {
    const { phones, restore, restoreAccount } = await createFixture();
    await assertConverged(supabase, phones);
    await restoreAccount();
    await restore();
    expect(listRoles(await assertConverged(supabase, phones))).toEqual(['runner', 'captain']);
  });
});

describeWithSupabase('after a restore, a successor from before it', () => {
  test('keeps the role while another captain’s demotion is missing', async () => {
    const { captain, phones, restore, saveAndSync, buildMemberEdit } = await createBackedUpTeam();
    const [, successor, formerCaptain] = phones;
    const restoreAccount = await backUpAccount(captain);
    const promotion = await saveAndSync(captain, buildMemberEdit(2, { role: 'captain' }));
    await saveAndSync(captain, buildMemberEdit(2, { role: 'runner' }));
    await succeed(captain.actions.deleteAccount());
    await successor.sync();
    await restoreAccount();
    await restore();
    await pushOnly(successor, promotion, findDeparture(successor));
    expect(listRoles(await assertConverged(supabase, [formerCaptain]))[0]).toBe('captain');
  });

  test('keeps the role if a promotion that they signed before the succession was accepted after it', async () => {
    const { captain, phones, teamId, saveAndSync, buildMemberEdit } = await createBackedUpTeam();
    const [, successor, secondCaptain] = phones;
    await saveAndSync(captain, buildMemberEdit(1, { role: 'captain' }));
    await successor.sync();
    successor.network.setSignal(false);
    await successor.save(buildMemberEdit(2, { role: 'captain' }));
    await saveAndSync(captain, buildMemberEdit(1, { role: 'vanLead' }));
    await succeed(captain.actions.deleteAccount());
    successor.network.setSignal(true);
    await assertConverged(supabase, [successor, secondCaptain]);
    const restore = await backUpTeam(supabase.sql, teamId);
    await saveAndSync(successor, buildMemberEdit(2, { van: 2 }));
    await restore();
    const team = await assertConverged(supabase, [successor, secondCaptain]);
    expect(listRoles(team)).toEqual(['captain', 'captain']);
  });

  test('keeps the role when their own promotion of a second captain returns', async () => {
    const { captain, phones, teamId, saveAndSync, buildMemberEdit } = await createBackedUpTeam();
    const [, successor, secondCaptain] = phones;
    await succeed(captain.actions.deleteAccount());
    await successor.sync();
    const restore = await backUpTeam(supabase.sql, teamId);
    await saveAndSync(successor, buildMemberEdit(2, { role: 'captain' }));
    await restore();
    expect(listRoles(await assertConverged(supabase, [successor, secondCaptain]))).toEqual([
      'captain',
      'captain',
    ]);
  });
});

describeWithSupabase('after a restore, a former captain whose phone syncs first', () => {
  async function createFixture(set) {
    const fixture = await createBackedUpTeam();
    const { captain, phones, teamId, saveAndSync, buildMemberEdit } = fixture;
    await saveAndSync(captain, buildMemberEdit(1, { role: 'captain' }));
    await assertConverged(supabase, phones);
    const restore = await backUpTeam(supabase.sql, teamId);
    await saveAndSync(captain, buildMemberEdit(1, set));
    await restore();
    return { ...fixture, formerCaptain: phones[1] };
  }

  test.each([
    ['removed', { deleted: true }, ['captain', 'runner']],
    ['demoted', { role: 'runner' }, ['captain', 'runner', 'runner']],
  ])('cannot remove the captain who %s them', async (_, set, expectedRoles) => {
    const { captain, formerCaptain, phones, memberIds, saveAndSync, buildMemberEdit } =
      await createFixture(set);
    await saveAndSync(formerCaptain, buildMemberEdit(0, { deleted: true }));
    const { members } = await assertConverged(supabase, [captain, phones[2]]);
    expect([members[0].id, members.map(({ role }) => role)]).toEqual([memberIds[0], expectedRoles]);
  });

  test('keeps only the changes that a runner may make', async () => {
    const { formerCaptain, phones, memberIds, saveAndSync, buildLegEdit, buildTap } = await createFixture({
      role: 'runner',
    });
    await saveAndSync(formerCaptain, buildLegEdit(1, { distanceKm: 1 }));
    await saveAndSync(formerCaptain, [{ table: 'names', id: memberIds[1], set: { name: 'Ana' } }]);
    await saveAndSync(formerCaptain, buildTap(1));
    const team = await assertConverged(supabase, phones);
    expect([team.legs[0].distanceKm, team.members[1].name, team.records.length]).toEqual([8, 'Ana', 1]);
  });
});

describeWithSupabase('after a restore, an account that was deleted since the backup', () => {
  async function createFixture() {
    const fixture = await createBackedUpTeam({ people: 2 });
    const { email } = fixture.phones[1].account().identity;
    const restoreAccount = await backUpAccount(fixture.phones[1]);
    await succeed(fixture.phones[1].actions.deleteAccount());
    await fixture.captain.sync();
    await restoreAccount();
    await fixture.restore();
    return { ...fixture, email };
  }

  test('is deleted again once a teammate syncs', async () => {
    const { captain, email } = await createFixture();
    await assertConverged(supabase, [captain]);
    expect(await searchDatabase(supabase.sql, email)).toEqual([]);
  });

  test('is kept, without the team, if its owner has signed in again', async () => {
    const { captain, email, newPhone } = await createFixture();
    const { cloud } = (await newPhone(undefined, email)).host;
    await assertConverged(supabase, [captain]);
    await cloud.checkSignIn();
    expect(await cloud.listTeams()).toEqual([]);
  });
});
