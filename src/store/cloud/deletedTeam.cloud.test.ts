// A phone still holds a team that the server has deleted.
import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { dumpTeam, insertDump } from '@dev/supabase/teamDump';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { MINUTE_MS } from '@/lib/time';

/** While `phone` is offline with an unsent tap, its owner is removed, and the captain leaves as the last member. */
async function createFixture() {
  const { captain, phones, memberIds, teamId, record, clock } = await createCloudTeam(supabase);
  const [, phone] = phones;
  phone.actions.refreshTeams();
  await phone.network.quiet();
  const dump = await dumpTeam(supabase.sql, teamId);
  phone.network.setSignal(false);
  await phone.save([record(1, clock.now())]);
  await captain.save([{ table: 'members', id: memberIds[1], set: { deleted: true } }]);
  await captain.stores.online.leaveTeam();
  captain.switchOff();

  async function countPushesInAnHour({ network }) {
    network.requests.length = 0;
    for (let minutes = 0; minutes < 60; minutes += 15) {
      await clock.advance(15 * MINUTE_MS);
      await network.quiet();
    }
    return network.requests.filter(({ path }) => path.endsWith('/push')).length;
  }
  return { phone, clock, countPushesInAnHour, restore: () => insertDump(supabase.sql, dump) };
}

async function reconnect(phone) {
  phone.network.setSignal(true);
  await phone.network.quiet();
  return phone;
}

async function reconnectWithTeamClosed(phone) {
  await phone.stores.team.getState().close();
  return reconnect(phone);
}

async function reconnectWithoutKey(phone) {
  phone.host.secrets.clear();
  return reconnect(await phone.restart(false));
}

describeWithSupabase('a phone that holds a deleted team', () => {
  test.each([
    ['is open', reconnect],
    ['is closed', reconnectWithTeamClosed],
    ['has no key', reconnectWithoutKey],
  ])('stops retrying and keeps its unsent tap, if the team %s', async (_, connect) => {
    const fixture = await createFixture();
    const phone = await connect(fixture.phone);
    expect(await fixture.countPushesInAnHour(phone)).toBe(0);
    expect(await phone.actions.countUnsent()).toBe(1);
  });

  test('says so if the team is open', async () => {
    const phone = await reconnect((await createFixture()).phone);
    expect(phone.noticeTexts()).toEqual([expect.stringContaining('The server no longer has this team')]);
  });

  test('says so once, and takes the team off its list, if it has no key', async () => {
    const phone = await reconnectWithoutKey((await createFixture()).phone);
    expect(phone.noticeTexts()).toEqual([expect.stringContaining('Night Owls was deleted')]);
    const restarted = await reconnectWithoutKey(phone);
    expect([restarted.noticeTexts(), restarted.account().teams]).toEqual([[], []]);
  });

  test.each([
    ['open', reconnect],
    ['closed', reconnectWithTeamClosed],
  ])('delivers its tap once a restore brings the %s team back', async (_, connect) => {
    const { phone, restore } = await createFixture();
    await connect(phone);
    await restore();
    await reconnect(phone);
    expect([await phone.actions.countUnsent(), phone.noticeTexts()]).toEqual([0, []]);
  });

  test('resumes syncing the open team without a touch once the server lists it again', async () => {
    const { phone, clock, restore } = await createFixture();
    await reconnect(phone);
    await restore();
    await clock.advance(15 * MINUTE_MS);
    await phone.network.quiet();
    expect(phone.status()).toMatchObject({ isOnline: true, unsentCount: 0 });
  });
});
