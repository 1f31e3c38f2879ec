import { randomInt, randomUUID } from 'node:crypto';
import { joinTeam } from '@dev/supabase/barePhone';
import { searchDatabase } from '@dev/supabase/searchDatabase';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { rowId } from '@shared/ids';
import { isPersonalPatch } from '@shared/patches';
import { addEntry, EFFORT, patch, SAMPLES, tap, teamWith } from './support';

const setDeleted = (phone, { memberId }, deleted) =>
  phone.push(phone.sign([patch('members', memberId, { deleted })]));

describeWithSupabase('leaving and removal', () => {
  test("a removed member's phone learns only that, and still delivers its taps", async () => {
    const { captain, others, legIds, settled } = await teamWith(['vanLead']);
    const [lead] = others;
    const mistake = lead.sign([tap(legIds[1])]);
    const unsent = [
      lead.sign([tap(legIds[0])]),
      lead.sign([patch('handoffs', rowId(mistake), { deleted: true })]),
      lead.sign([tap(legIds[0], Date.now(), 'correction')]),
    ];
    await setDeleted(captain, lead, true);
    await captain.save([patch('team', '', { name: 'Without them' })]);

    const seen = await lead.pull();
    expect([seen.name, seen.devices.get(lead.device).revoked]).toEqual(['Night Owls', true]);
    expect(await lead.push(mistake, ...unsent)).toEqual(['applied', 'applied', 'applied', 'removed']);
    expect((await settled()).records.map(({ recordStatus }) => recordStatus)).toEqual(['winner', 'deleted']);
  });

  test('undoing a removal gives the phones back, unless the member has joined afresh', async () => {
    const { teamId, captain, others, inviteCode: oldCode, settled } = await teamWith(['captain']);
    const [member] = others;
    const edit = (phone) => phone.push(phone.sign([patch('team', '', { name: 'Larks' })]));
    await setDeleted(captain, member, true);
    await setDeleted(captain, member, false);
    expect((await settled()).devices.get(member.device).revoked).toBe(false);
    expect(await edit(member)).toEqual(['applied']);

    await setDeleted(captain, member, true);
    const { inviteCode } = await captain.account.act('replaceCode', { teamId, oldCode });
    const again = await joinTeam(member.account, inviteCode);
    expect(await setDeleted(captain, member, false)).toEqual(['removed']);
    expect([await edit(member), await edit(again)]).toEqual([['removed'], ['role']]);
    expect((await settled()).members).toHaveLength(2);
  });

  test('the code that they know lets back someone who left, but not someone who was removed', async () => {
    const { teamId, captain, others, inviteCode, settled } = await teamWith(['runner', 'runner']);
    const [leaver, removed] = others;
    await setDeleted(captain, removed, true);
    for (const { account } of others) await account.act('leave', { teamId });
    await joinTeam(leaver.account, inviteCode, 'Back');
    await expect(joinTeam(removed.account, inviteCode)).rejects.toThrow('wasRemoved');
    expect((await settled()).members.map(({ name }) => name)).toEqual(['Captain', 'Back']);
  });

  test('nobody can put back a member who chose to leave', async () => {
    const { teamId, captain, others, settled } = await teamWith(['runner']);
    await others[0].account.act('leave', { teamId });
    await captain.pull();
    expect(await setDeleted(captain, others[0], false)).toEqual(['removed']);
    expect((await settled()).members).toHaveLength(1);
  });

  test('the last captain with an account hands over before going', async () => {
    const { teamId, captain, others, settled } = await teamWith(['runner']);
    await addEntry(captain, 'No account', { role: 'captain' });
    const stepDown = patch('members', captain.memberId, { role: 'runner' });
    await expect(captain.account.act('leave', { teamId })).rejects.toThrow('lastCaptain');
    expect(await captain.push(captain.sign([stepDown]))).toEqual(['lastCaptain']);
    expect(await setDeleted(captain, captain, true)).toEqual(['lastCaptain']);

    await captain.save([stepDown, patch('members', others[0].memberId, { role: 'captain' })]);
    await captain.account.act('leave', { teamId });
    expect((await settled()).members.map(({ name }) => name)).toEqual(['Runner', 'No account']);
  });

  test('two captains who leave at the same moment leave one', async () => {
    const { teamId, captain, others, settled } = await teamWith(['captain', 'runner']);
    await Promise.allSettled([captain, others[0]].map(({ account }) => account.act('leave', { teamId })));
    expect((await settled()).members.map(({ role }) => role)).toEqual(['captain', 'runner']);
  });

  test('the team goes with its last account', async () => {
    const { teamId, captain } = await teamWith();
    await addEntry(captain, 'Sam');
    await captain.account.act('leave', { teamId });
    expect(await searchDatabase(supabase.sql, teamId)).toEqual([]);
    await expect(captain.push()).rejects.toThrow('teamDeleted');
  });
});

describeWithSupabase('a member who claimed a roster entry', () => {
  const OWN_EFFORT = { ...EFFORT, runDate: '1999-09-09' };
  const departures = {
    leaving: ({ member, teamId }) => member.account.act('leave', { teamId }),
    removal: ({ member, captain }) => setDeleted(captain, member, true),
  };

  async function createFixture() {
    const fixture = await teamWith(['runner', 'runner']);
    const { teamId, captain, others } = fixture;
    const [member, substitute] = others;
    const entryId = await addEntry(captain, 'Sam');
    await captain.save([patch('fitness', entryId, EFFORT)]);
    await member.account.act('claim', { teamId, entryId });
    const note = randomUUID();
    await member.save([patch('fitness', member.memberId, OWN_EFFORT)]);
    await member.save([patch('contacts', member.memberId, { phone: '555 0100', note })]);
    await member.save([patch('preferences', member.memberId, SAMPLES.preferences)]);
    await captain.pull();
    return { ...fixture, member, substitute, entryId, note };
  }

  test.each(Object.keys(departures))('keeps only their name in the log after %s', async (departure) => {
    const fixture = await createFixture();
    await departures[departure](fixture);
    const personalPatches = (await fixture.settled()).changes
      .flatMap(({ patches }) => patches)
      .filter((each) => isPersonalPatch(each) && each.id === fixture.member.memberId);
    expect(personalPatches.map(({ table }) => table)).toEqual(['names']);
    expect(await searchDatabase(supabase.sql, fixture.note)).toEqual([]);
  });

  test.each(Object.keys(departures))('frees the entry for another claim by %s', async (departure) => {
    const fixture = await createFixture();
    const { teamId, entryId, substitute, settled } = fixture;
    await departures[departure](fixture);
    await substitute.account.act('claim', { teamId, entryId });
    expect((await settled()).membersById.get(substitute.memberId)).toMatchObject({
      claimedEntry: { name: 'Sam' },
      fitness: EFFORT,
    });
  });

  test('has an effort erased that arrives after they left', async () => {
    const fixture = await createFixture();
    const { captain, member } = fixture;
    const lateEffort = captain.sign([patch('fitness', member.memberId, OWN_EFFORT)]);
    await departures.leaving(fixture);
    expect(await captain.push(lateEffort)).toEqual(['erased']);
  });

  test('does not erase the entry with their account once the captain has renamed it for someone else', async () => {
    const fixture = await createFixture();
    const { captain, member, entryId, settled } = fixture;
    await departures.leaving(fixture);
    await captain.pull();
    await captain.save([patch('names', entryId, { name: 'Kim' })]);
    await member.account.call('delete-account', {});
    expect((await settled()).membersById.get(entryId).name).toBe('Kim');
  });
});

describeWithSupabase('deleting an account', () => {
  const search = (needles) => Promise.all(needles.map((needle) => searchDatabase(supabase.sql, needle)));

  test('nothing of the person is left anywhere, and their handoffs stay', async () => {
    const [current, former] = [await teamWith(), await teamWith()];
    const account = await supabase.signIn();
    const [name, entryName] = [randomUUID(), randomUUID()];
    const effort = {
      ...EFFORT,
      runDate: `${randomInt(1000, 1900)}-0${randomInt(1, 10)}-${randomInt(10, 29)}`,
    };
    const phones = [];
    for (const { teamId, captain, inviteCode, legIds } of [current, former]) {
      const phone = await joinTeam(account, inviteCode, name);
      const entryId = await addEntry(captain, entryName);
      await captain.save([patch('fitness', entryId, effort)]);
      await account.act('claim', { teamId, entryId });
      await captain.save([patch('names', phone.memberId, { name: `${name} (driver)` })]);
      await phone.save([patch('fitness', phone.memberId, effort)]);
      await phone.save([patch('contacts', phone.memberId, { phone: '555 0100', note: name })]);
      await captain.save([patch('contacts', entryId, { phone: '555 0100', note: entryName })]);
      await phone.save([patch('preferences', phone.memberId, SAMPLES.preferences)]);
      await phone.save([tap(legIds[0])]);
      await captain.pull();
      phones.push({ ...phone, entryId });
    }
    await account.act('leave', { teamId: former.teamId });
    await joinTeam(account, '000000', name).catch(() => {});
    const needles = [name, entryName, effort.runDate, account.email, account.id];
    expect((await search(needles)).map(([first]) => first)).toEqual([
      ...Array(3).fill('public.changes.bytes'),
      ...Array(2).fill(expect.stringMatching(/^auth\./)),
    ]);

    await account.call('delete-account', {});
    const [phone] = phones;
    const lateArrivals = [
      phone.sign([patch('fitness', phone.memberId, effort)]),
      current.captain.sign([patch('names', phone.entryId, { name: entryName })]),
      phone.sign([tap(current.legIds[1])]),
    ];
    expect(await current.captain.push(...lateArrivals)).toEqual(['erased', 'erased', 'applied']);

    expect((await search(needles)).flat()).toEqual([]);
    for (const { captain, settled } of [current, former]) {
      const team = await captain.pull();
      expect(team).toEqual(await settled());
      expect(team.members).toHaveLength(1);
      expect(team.handoffs[1]).toMatchObject({ kind: 'tap', device: 2 });
      const held = Buffer.concat(captain.log.changes.map(({ bytes }) => bytes));
      expect(needles.filter((needle) => held.includes(needle))).toEqual([]);
    }
    await expect(account.call('delete-account', {})).rejects.toThrow('signedOut');
  });

  test('a van lead succeeds the last captain, then whoever joined first, and the last one takes the team along', async () => {
    const { teamId, captain, others, settled } = await teamWith(['runner', 'runner', 'vanLead']);
    const [first, second, lead] = others;
    for (const [leaver, successor] of [
      [captain, lead],
      [lead, first],
      [first, second],
    ]) {
      await leaver.account.call('delete-account', {});
      const captains = (await settled()).members.filter(({ role }) => role === 'captain');
      expect(captains).toMatchObject([{ id: successor.memberId }]);
    }
    await second.account.call('delete-account', {});
    expect(await search([teamId])).toEqual([[]]);
  });

  test('more erasures than one change can hold all reach phones', async () => {
    const { teamId, captain, others, settled } = await teamWith(['runner']);
    const [{ account, device, memberId }] = others;
    await supabase.sql`
      insert into changes (team_id, device, seq, stamp, made_at, position, bytes, subject)
      select ${teamId}, ${device}, seq, 1, 1, -seq, 'AAAA', ${memberId} from generate_series(1, 4200) as seq`;
    await account.call('delete-account', {});
    expect(await captain.pull()).toEqual(await settled());
    expect(captain.log.tombstones.size).toBe(4201);
  });

  test("a user deleted by the operator is erased too, and phones hear at the team's next push", async () => {
    const { captain, inviteCode, settled } = await teamWith();
    const name = randomUUID();
    const { account } = await joinTeam(await supabase.signIn(), inviteCode, name);
    await captain.pull();
    await supabase.sql`delete from auth.users where id = ${account.id}`;
    expect(await search([name])).toEqual([[]]);
    await captain.push();
    expect(await captain.pull()).toEqual(await settled());
    expect([...captain.log.tombstones.values()]).toEqual(['erased']);
  });
});
