import { newRow, ONLY_ROW, rowId } from '@shared/ids';
import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { passOn, storedBytes } from '@dev/cloud/peers';
import { searchDatabase } from '@dev/supabase/searchDatabase';
import { assertTablesMatchLog } from '@dev/supabase/tablesMatchLog';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { getDeviceOwner } from '@/domain/race';
import { getTeamPrefix } from '@/sync/logStorage';

const onServer = ({ teamId }) => assertTablesMatchLog(supabase.sql, teamId);
const teamState = (phone) => phone.stores.team.getState();
const race = {
  name: 'Second Relay',
  startAt: Date.UTC(2031, 0),
  teamStartAt: null,
  timeZone: 'UTC',
  bufferPct: 8,
};
const earlyBirds = { teamName: 'Early Birds', displayName: 'Sam', legCount: 3, race };

describeWithSupabase('teams and accounts', () => {
  test('a create whose reply is lost makes one team when it is tried again', async () => {
    const phone = await (await createCloudTeam(supabase, { people: 1 })).newPhone();
    phone.network.failOnce('/join', 'lostReply');
    expect(await phone.actions.createTeam(earlyBirds)).toBe('offline');
    expect(await phone.actions.createTeam(earlyBirds)).toBeNull();
    expect(teamState(phone)).toMatchObject({ arrival: 'created', me: { name: 'Sam', role: 'captain' } });
    phone.actions.refreshTeams();
    await phone.network.quiet();
    expect(phone.account().teams).toMatchObject([{ teamName: 'Early Birds', legCount: 3, role: 'captain' }]);
  });

  test('a create whose reply is lost makes one team when it is edited and tried again', async () => {
    const phone = await (await createCloudTeam(supabase, { people: 1 })).newPhone();
    phone.network.failOnce('/join', 'lostReply');
    await phone.actions.createTeam(earlyBirds);
    expect(await phone.actions.createTeam({ ...earlyBirds, teamName: 'Larks', legCount: 2 })).toBeNull();
    expect(await phone.host.cloud.listTeams()).toMatchObject([{ teamName: 'Larks', legCount: 2 }]);
  });

  test('a create does not replace a team that the user has seen in their list', async () => {
    const phone = await (await createCloudTeam(supabase, { people: 1 })).newPhone();
    phone.network.failOnce('/join', 'lostReply');
    await phone.actions.createTeam(earlyBirds);
    phone.actions.refreshTeams();
    await phone.network.quiet();
    await phone.actions.createTeam({ ...earlyBirds, teamName: 'Larks' });
    expect(await phone.host.cloud.listTeams()).toHaveLength(2);
  });

  test('a replaced invite code stops working, and joining twice is harmless', async () => {
    const { captain, phones } = await createCloudTeam(supabase);
    const old = captain.team.inviteCode;
    expect(await captain.stores.online.replaceInviteCode()).toBe(true);
    await teamState(phones[1]).close();
    expect(await phones[1].actions.joinTeam(old, 'Runner 2')).toBe('wrongCode');
    expect(await phones[1].actions.joinTeam(captain.team.inviteCode, 'Runner 2')).toBeNull();
    expect(phones[1].team.members).toMatchObject([{ role: 'captain' }, { role: 'runner', van: 1 }]);
  });

  test('the first claim wins, the second is told why, and the captain can move it', async () => {
    const { captain, phones, memberIds } = await createCloudTeam(supabase, { people: 3 });
    const entryId = rowId((await captain.save([{ table: 'members', id: newRow(), set: { van: 2 } }])).change);
    await captain.sync();
    expect(await phones[1].stores.online.claim(entryId)).toBe(true);
    expect(teamState(phones[1]).me).toMatchObject({ van: 2, claimedEntry: { id: entryId } });
    expect(await phones[2].stores.online.claim(entryId)).toBe(false);
    expect(phones[2].noticeTexts()).toEqual([expect.stringContaining('already claimed')]);

    await captain.stores.online.unclaim(entryId);
    await captain.stores.online.link(entryId, memberIds[2]);
    expect(captain.team.members.map(({ claimedEntry }) => claimedEntry?.id)).toEqual([
      undefined,
      undefined,
      entryId,
    ]);
  });

  test('a phone restored without its key is registered again, and still delivers what it had not sent', async () => {
    const fixture = await createCloudTeam(supabase, { people: 1 });
    const { device } = fixture.captain.replica.credentials;
    fixture.captain.network.setSignal(false);
    await fixture.captain.save([fixture.record(1, fixture.clock.now())]);
    fixture.captain.host.secrets.clear();

    const phone = await fixture.captain.restart(false);
    expect(teamState(phone).replica).toBeNull();
    expect(await phone.actions.countUnsent()).toBe(1);
    expect(await phone.actions.openTeam(fixture.teamId)).toBe('offline');
    phone.network.setSignal(true);
    expect(await phone.actions.openTeam(fixture.teamId)).toBeNull();
    expect(phone.replica.credentials.device).toBeGreaterThan(device);
    expect((await onServer(fixture)).handoffs[1].device).toBe(device);
    await phone.network.quiet();
  });

  test('a phone restored without its key is cleared of a team that its owner is no longer on', async () => {
    const { captain, phones, memberIds, teamId } = await createCloudTeam(supabase);
    phones[1].host.secrets.clear();
    const phone = await phones[1].restart();
    async function holdsLog() {
      phone.actions.refreshTeams();
      await phone.network.quiet();
      return (await phone.host.storage.keys(getTeamPrefix(teamId))).length > 0;
    }
    expect(await holdsLog()).toBe(true);
    await captain.save([{ table: 'members', id: memberIds[1], set: { deleted: true } }]);
    await captain.sync();
    expect(await holdsLog()).toBe(false);
  });

  test('a team that is not open shows its unsent changes, and delivers them when the signal returns', async () => {
    const fixture = await createCloudTeam(supabase, { people: 1 });
    const phone = fixture.captain;
    phone.network.setSignal(false);
    await phone.save([fixture.record(1, fixture.clock.now())]);
    await phone.save([{ table: 'team', id: ONLY_ROW, set: { name: 'Larks' } }]);
    await phone.stores.practice.start();
    expect(phone.account().teams).toMatchObject([{ teamName: 'Larks', unsentCount: 2 }]);

    phone.network.setSignal(true);
    await phone.network.quiet();
    expect(phone.account().teams).toMatchObject([{ teamName: 'Larks', unsentCount: 0 }]);
    expect(await onServer(fixture)).toMatchObject({ name: 'Larks', records: [{ exchangeNumber: 1 }] });
  });

  test('the practice race reaches no server, even for someone who is signed in', async () => {
    const { captain: phone } = await createCloudTeam(supabase, { people: 1 });
    await phone.stores.practice.start();
    await phone.network.quiet();
    phone.network.requests.length = 0;
    await phone.save([{ table: 'team', id: ONLY_ROW, set: { name: 'Rehearsal' } }]);
    await phone.actions.rename('Understudy');
    expect(await phone.stores.online.syncNow()).toBe(false);
    await phone.network.quiet();
    expect(phone.network.requests).toEqual([]);
    expect(await phone.actions.countUnsent()).toBe(0);
    expect(phone.account().displayName).toBe('Runner 1');
  });

  test('a name changed offline shows at once, and later reaches the account and its other teams', async () => {
    const fixture = await createCloudTeam(supabase, { people: 1 });
    await teamState(fixture.captain).close();
    await fixture.captain.actions.createTeam(earlyBirds);
    fixture.captain.network.setSignal(false);
    await fixture.captain.actions.rename('Zoë');
    expect(teamState(fixture.captain).me.name).toBe('Zoë');

    const phone = await fixture.captain.restart();
    phone.host.setForeground(true);
    await phone.network.quiet();
    expect((await onServer(fixture)).members[0].name).toBe('Zoë');
    expect((await fixture.newPhone(undefined, phone.account().identity.email)).account().displayName).toBe(
      'Zoë',
    );
  });

  test('leaving needs a signal and a captain to stay, sends what is waiting, and clears the team', async () => {
    const fixture = await createCloudTeam(supabase);
    const [captain, runner] = fixture.phones;
    expect(await captain.stores.online.leaveTeam()).toBe(false);
    expect(captain.noticeTexts()).toEqual([expect.stringContaining('needs a captain')]);

    runner.network.setSignal(false);
    await runner.save([fixture.record(1, fixture.clock.now())]);
    expect(await runner.stores.online.leaveTeam()).toBe(false);
    runner.network.setSignal(true, false);
    expect(await runner.stores.online.leaveTeam()).toBe(true);
    expect(storedBytes(runner).includes(fixture.teamId)).toBe(false);
    expect(await onServer(fixture)).toMatchObject({
      members: [{ role: 'captain' }],
      records: [{ exchangeNumber: 1 }],
    });
  });

  test('a team deleted from one phone goes from the same person’s other phone', async () => {
    const { captain, newPhone, teamId } = await createCloudTeam(supabase, { people: 1 });
    const tablet = await newPhone(undefined, captain.account().identity.email);
    await tablet.actions.openTeam(teamId);
    await captain.stores.online.leaveTeam();
    tablet.host.setForeground(true);
    await tablet.network.quiet();
    expect(teamState(tablet).replica).toBeNull();
    expect(storedBytes(tablet).includes(teamId)).toBe(false);
  });

  test('someone who left and joined again gets a working key on their old phone', async () => {
    const fixture = await createCloudTeam(supabase);
    const [captain, old] = fixture.phones;
    const other = await fixture.newPhone(undefined, old.account().identity.email);
    await other.actions.openTeam(fixture.teamId);
    await other.stores.online.leaveTeam();
    await other.actions.joinTeam(captain.team.inviteCode, 'Runner 2');

    await old.sync();
    expect(teamState(old).me.id).toBe(teamState(other).me.id);
    await old.actions.rename('Back Again');
    await old.network.quiet();
    expect((await onServer(fixture)).members[1].name).toBe('Back Again');
  });

  test('a deleted account is gone from the database and from teammates’ phones, even after a lost reply', async () => {
    const fixture = await createCloudTeam(supabase, { people: 4 });
    const [captain, leaver, offline, elsewhere] = fixture.phones;
    const { email, userId } = leaver.account().identity;
    const name = `Wilhelmina ${userId.slice(0, 8)}`;
    await leaver.actions.rename(name);
    const effort = { distanceKm: 21.097, durationSec: 6543, runDate: '1987-03-09' };
    await captain.save([{ table: 'fitness', id: fixture.memberIds[1], set: effort }]);
    await leaver.save([fixture.record(1, fixture.clock.now())]);
    await leaver.network.quiet();
    for (const phone of [...fixture.phones, captain]) await phone.sync();
    await teamState(elsewhere).close();
    for (const trace of [name, effort.runDate]) expect(storedBytes(offline).includes(trace)).toBe(true);

    leaver.network.failOnce('/delete-account', 'lostReply');
    expect(await leaver.actions.deleteAccount()).toBeNull();
    await captain.sync();
    offline.network.setSignal(false);
    await passOn(captain, offline);
    elsewhere.actions.refreshTeams();
    await elsewhere.network.quiet();

    for (const trace of [name, email, userId, effort.runDate]) {
      expect(await searchDatabase(supabase.sql, trace)).toEqual([]);
      expect(fixture.phones.map((phone) => storedBytes(phone).includes(trace))).not.toContain(true);
    }
    expect(getDeviceOwner(offline.team, offline.team.handoffs[1].device)).toBeNull();
    expect(offline.noticeTexts()).toEqual([]);
  });
});
