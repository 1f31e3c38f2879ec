import { admitPhone, createTeam, joinTeam, newKey } from '@dev/supabase/barePhone';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { selectProfile, selectTeams } from '@shared/api';
import { foldRows } from '@/sync/merge/rows';
import { addEntry, EFFORT, patch, tap, teamWith, times } from './support';

const RACE = { name: 'Relay', startAt: 1_819_371_600_000, teamStartAt: null, timeZone: 'UTC', bufferPct: 8 };
const NEW_TEAM = { teamName: 'Night Owls', race: RACE, legCount: 36, displayName: 'Maya' };

describeWithSupabase('creating and joining', () => {
  test('a new account has nothing, and then a team with its draft legs and itself as captain', async () => {
    const account = await supabase.signIn();
    expect((await selectTeams(account.client)).data).toEqual([]);
    expect(await selectProfile(account.client)).toMatchObject({ data: [], error: null });

    const race = { ...RACE, teamStartAt: RACE.startAt + 900_000, bufferPct: 8.04 };
    const phone = await createTeam(account, { ...NEW_TEAM, displayName: ' Maya ', race });
    const team = await phone.pull();
    expect(team.inviteCode).toMatch(/^[^0O1ILZ5S8BU]{6}$/);
    expect(team.race).toMatchObject({ ...race, bufferPct: 8 });
    expect(team.legs.map(({ position }) => position)).toEqual(times(36, (index) => index + 1));
    expect(team.members).toMatchObject([
      { id: phone.memberId, name: 'Maya', role: 'captain', hasAccount: true },
    ]);
    expect((await selectProfile(account.client)).data).toEqual([{ displayName: 'Maya' }]);
    expect((await selectTeams(account.client)).data).toEqual([
      {
        teamId: phone.teamId,
        teamName: 'Night Owls',
        raceName: 'Relay',
        startAt: race.teamStartAt,
        timeZone: 'UTC',
        role: 'captain',
        memberCount: 1,
        legCount: 36,
        isFinished: false,
      },
    ]);

    await phone.save([tap(team.legs[34].id), patch('legs', team.legs[35].id, { skipped: true })]);
    expect((await selectTeams(account.client)).data).toMatchObject([{ isFinished: true }]);
  });

  test('a request that is repeated, even at the same moment, is done once', async () => {
    const [captain, runner] = [await supabase.signIn(), await supabase.signIn()];
    const thrice = async (account, action, request) => {
      const replies = await Promise.all(times(3, () => account.act(action, request)));
      expect(replies).toEqual(times(3, () => replies[0]));
      return replies[0];
    };
    const { teamId } = await thrice(captain, 'create', { ...NEW_TEAM, phone: newKey().phone });
    const watcher = await admitPhone(captain, teamId);
    const { inviteCode } = await thrice(captain, 'replaceCode', {
      teamId,
      oldCode: (await watcher.pull()).inviteCode,
    });
    await thrice(runner, 'join', { code: inviteCode, displayName: 'Sam', phone: newKey().phone });
    await thrice(runner, 'admit', { teamId, phone: newKey().phone });
    await thrice(runner, 'claim', { teamId, entryId: await addEntry(watcher, 'Samuel') });
    await thrice(runner, 'rename', { displayName: 'Sammy' });
    await thrice(runner, 'leave', { teamId });

    expect((await selectTeams(captain.client)).data).toHaveLength(1);
    const team = await watcher.pull();
    expect([...team.devices.keys()]).toEqual([1, 2, 3, 4]);
    expect(team.changes.filter(({ device }) => device === 0)).toHaveLength(12);
  });

  test('a code ignores case and spaces, makes a runner in van 1, and is harmless a second time', async () => {
    const { captain, inviteCode, settled } = await teamWith();
    const account = await supabase.signIn();
    const first = await joinTeam(account, ` ${[...inviteCode.toLowerCase()].join(' ')}\n`, 'Sam');
    expect((await settled()).members[1]).toMatchObject({ name: 'Sam', role: 'runner', van: 1 });
    expect(first).toMatchObject({ serverKey: captain.serverKey, teamSecret: captain.teamSecret, device: 2 });

    expect(await joinTeam(captain.account, inviteCode)).toMatchObject({
      memberId: captain.memberId,
      device: 3,
    });
    expect((await settled()).members.map(({ role }) => role)).toEqual(['captain', 'runner']);
  });

  test('only a captain replaces the code, and the old one stops working', async () => {
    const { teamId, captain, others, inviteCode: oldCode, settled } = await teamWith(['vanLead']);
    await expect(others[0].account.act('replaceCode', { teamId, oldCode })).rejects.toThrow('notCaptain');
    const { inviteCode } = await captain.account.act('replaceCode', { teamId, oldCode });
    expect((await settled()).inviteCode).toBe(inviteCode);
    await expect(joinTeam(await supabase.signIn(), oldCode)).rejects.toThrow('wrongCode');
  });

  test('ten wrong guesses, however fast, close the door for an hour', async () => {
    const { inviteCode } = await teamWith();
    const account = await supabase.signIn();
    const guesses = ['', '\0', '%', 'x'.repeat(9999), ...times(10, (index) => `00000${index}`)];
    const answers = await Promise.all(
      guesses.map((code) => joinTeam(account, code).catch(({ message }) => message)),
    );
    expect(answers.sort()).toEqual([...times(4, () => 'tooManyGuesses'), ...times(10, () => 'wrongCode')]);
    await expect(joinTeam(account, inviteCode)).rejects.toThrow('tooManyGuesses');

    await supabase.sql`update private.wrong_guesses set guessed_at = now() - interval '61 min' where user_id = ${account.id}`;
    expect((await joinTeam(account, inviteCode)).device).toBe(2);
  });

  test('what no change could hold is a bad request, and makes nothing', async () => {
    const account = await supabase.signIn();
    const { phone } = newKey();
    for (const fault of [
      { teamName: '  ' },
      { teamName: 'x'.repeat(81) },
      { displayName: 'a\0b' },
      { displayName: '\ud83e' },
      { legCount: 401 },
      { legCount: 1.5 },
      { race: { ...RACE, startAt: -1 } },
      { race: { ...RACE, bufferPct: 51 } },
      { race: { ...RACE, timeZone: 'a b' } },
      { phone: { ...phone, publicKey: 'AAAA' } },
      { phone: { ...phone, platform: 'pager' } },
      { action: 'promote' },
    ])
      await expect(account.act('create', { ...NEW_TEAM, phone, ...fault })).rejects.toThrow('badRequest');
    expect((await selectTeams(account.client)).data).toEqual([]);
  });

  test("a new display name reaches each of the account's teams", async () => {
    const [first, second] = [await teamWith(), await teamWith()];
    const { account } = first.captain;
    await joinTeam(account, second.inviteCode);
    await account.act('rename', { displayName: 'Maya O.' });
    expect((await selectProfile(account.client)).data[0].displayName).toBe('Maya O.');
    for (const { settled } of [first, second]) expect((await settled()).members.at(-1).name).toBe('Maya O.');
  });

  test('a change that was drafted and never signed stays unseen until the next call signs it', async () => {
    const { teamId, captain, inviteCode, settled } = await teamWith();
    await supabase.sql`select replace_invite_code(${captain.account.id}, ${teamId}, ${inviteCode})`;
    expect((await captain.pull()).inviteCode).toBe(inviteCode);
    await captain.save([tap(null)]);
    expect((await captain.pull()).inviteCode).not.toBe(inviteCode);
    expect(await captain.pull()).toEqual(await settled());
  });
});

describeWithSupabase('claims', () => {
  test("a claim brings the entry's legs, van and fitness, never its role, until a captain undoes it", async () => {
    const { teamId, captain, others, legIds, settled } = await teamWith(['runner']);
    const [runner] = others;
    const entryId = await addEntry(captain, 'Sam', { van: 2, role: 'captain' });
    await captain.save([patch('fitness', entryId, EFFORT)]);
    await captain.save([patch('legs', legIds[0], { runnerId: entryId })]);
    const tryEdits = () =>
      runner.push(
        runner.sign([patch('legs', legIds[0], { paceSecPerKm: 400 })]),
        runner.sign([patch('fitness', entryId, EFFORT)]),
        runner.sign([patch('legs', legIds[0], { distanceKm: 1 })]),
      );

    await runner.account.act('claim', { teamId, entryId });
    const team = await settled();
    expect(team.members).toMatchObject([
      {},
      { id: runner.memberId, role: 'runner', van: 2, fitness: EFFORT },
    ]);
    expect(team.legs[0].runnerId).toBe(runner.memberId);
    expect(await tryEdits()).toEqual(['applied', 'applied', 'role']);

    await expect(runner.account.act('unclaim', { teamId, entryId })).rejects.toThrow('notCaptain');
    await Promise.all(times(2, () => captain.account.act('unclaim', { teamId, entryId })));
    expect((await settled()).legs[0].runnerId).toBe(entryId);
    expect(await tryEdits()).toEqual(['role', 'role', 'role']);
  });

  describe('undoing a claim', () => {
    async function createFixture(ownVan, entryVan) {
      const { teamId, captain, others, settled } = await teamWith(['runner']);
      const [{ account, memberId }] = others;
      const entryId = await addEntry(captain, 'Sam', { van: entryVan });
      if (ownVan === 2) await captain.save([patch('members', memberId, { van: 2 })]);
      await account.act('claim', { teamId, entryId });
      await captain.pull();
      /** Resolves with the stored vans of the member and the entry. */
      async function undoClaim() {
        await captain.account.act('unclaim', { teamId, entryId });
        const { members } = foldRows((await settled()).changes);
        return [memberId, entryId].map((id) => members.get(id).van);
      }
      const setVan = (van) => captain.save([entryId, memberId].map((id) => patch('members', id, { van })));
      return { captain, setVan, undoClaim };
    }

    test.each([
      [1, 2],
      [2, 1],
    ])('returns the member to van %i, and leaves the entry in van %i', async (ownVan, entryVan) => {
      const { undoClaim } = await createFixture(ownVan, entryVan);
      expect(await undoClaim()).toEqual([ownVan, entryVan]);
    });

    test('leaves a van that was planned since the claim with the entry', async () => {
      const { setVan, undoClaim } = await createFixture(1, 1);
      await setVan(2);
      expect(await undoClaim()).toEqual([1, 2]);
    });

    test('does not return the member to a van that the team no longer has', async () => {
      const { captain, undoClaim } = await createFixture(2, 1);
      await captain.save([patch('race', '', { vanCount: 1 })]);
      expect(await undoClaim()).toEqual([1, 1]);
    });
  });

  test('of claims at the same moment one wins', async () => {
    const { teamId, captain, others, settled } = await teamWith(['runner', 'runner', 'runner']);
    const entryId = await addEntry(captain, 'Sam');
    const answers = await Promise.allSettled(
      others.map(({ account }) => account.act('claim', { teamId, entryId })),
    );
    expect(answers.map(({ reason }) => reason?.message).sort()).toEqual([
      'entryTaken',
      'entryTaken',
      undefined,
    ]);
    const winner = others[answers.findIndex(({ reason }) => !reason)];
    expect((await settled()).members.filter(({ claimedEntry }) => claimedEntry)).toMatchObject([
      { id: winner.memberId },
    ]);
  });

  test('a captain links others, each to one entry, and nobody claims a person or a removed entry', async () => {
    const { teamId, captain, others, settled } = await teamWith(['vanLead']);
    const [lead] = others;
    const [sam, ana] = [await addEntry(captain, 'Sam'), await addEntry(captain, 'Ana')];
    const gone = await addEntry(captain, 'Gone', { deleted: true });
    const claim = ({ account }, entryId, memberId) => account.act('claim', { teamId, entryId, memberId });

    await expect(claim(lead, sam, captain.memberId)).rejects.toThrow('notCaptain');
    for (const entryId of [captain.memberId, gone, '7.7.7'])
      await expect(claim(lead, entryId)).rejects.toThrow('notOnRoster');
    await expect(claim(captain, sam, ana)).rejects.toThrow('notOnRoster');
    await claim(captain, sam, lead.memberId);
    await expect(claim(lead, ana)).rejects.toThrow('alreadyLinked');
    expect((await settled()).membersById.get(lead.memberId).claimedEntry).toEqual({ id: sam, name: 'Sam' });
  });

  test("the server's word beats an edit from a clock that is a year fast", async () => {
    const { teamId, captain, others, settled } = await teamWith(['runner']);
    const [runner] = others;
    const logicalTimestamp = Date.now() + 365 * 86_400_000;
    await captain.save([patch('members', runner.memberId, { van: 1, deleted: false })], {
      logicalTimestamp,
      createdAt: logicalTimestamp,
    });
    await captain.pull();
    await runner.account.act('claim', { teamId, entryId: await addEntry(captain, 'Sam', { van: 2 }) });
    const team = await settled();
    expect(team.membersById.get(runner.memberId).van).toBe(2);
    expect(team.changes.at(-1)).toMatchObject({
      device: 0,
      logicalTimestamp: team.changes.at(-2).logicalTimestamp + 1,
    });
  });
});
