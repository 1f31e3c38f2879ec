import { assertConverged, createCloudTeam } from '@dev/cloud/cloudTeam';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';

const ONE_BAR = { roundTripMs: 10_500, bytesPerSecond: 4096 };
const isPageRequest = ({ path }) => path.startsWith('/rest/v1/changes');

describeWithSupabase('on one bar of signal', () => {
  let captain, newPhone, record, clock;

  beforeAll(async () => {
    const legs = Array.from({ length: 400 }, () => ({ note: 'x'.repeat(500) }));
    const fixture = await createCloudTeam(supabase, { people: 1, legs });
    ({ captain, newPhone, record, clock } = fixture);
    captain.network.setSignal(false);
    for (let gainM = 0; gainM < 150; gainM++)
      await captain.save([{ table: 'legs', id: fixture.legId(1), set: { gainM } }]);
    captain.network.setSignal(true, false);
    await captain.sync();
  }, 120_000);

  test('a first download with a 200 KB change finishes', async () => {
    const phone = await newPhone();
    phone.network.link = ONE_BAR;
    expect(await phone.actions.joinTeam(captain.team.inviteCode, 'Ana')).toBeNull();
    await assertConverged(supabase, [phone, captain]);
  });

  test('a first download resumes after each dropped connection', async () => {
    const phone = await newPhone();
    let pageCount = 0;
    phone.network.incident = (request) =>
      isPageRequest(request) && ++pageCount % 3 === 2 ? 'lostReply' : null;
    expect(await phone.actions.joinTeam(captain.team.inviteCode, 'Ben')).toBeNull();
    expect(phone.network.requests.filter(({ path }) => path.includes('position=gt.0&'))).toHaveLength(1);
  });

  test('a tap is delivered after a token refresh', async () => {
    captain.network.link = ONE_BAR;
    captain.expireToken();
    await captain.save([record(1, clock.now())]);
    expect((await assertConverged(supabase, [captain])).handoffs[1].at).toBe(clock.now());
  });
});
