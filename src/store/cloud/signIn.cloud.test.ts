import { createFreshHost, startCloudPhone } from '@dev/cloud/cloudPhone';
import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { storedBytes } from '@dev/cloud/peers';
import { newEmail } from '@dev/supabase/connect';
import { assertTablesMatchLog } from '@dev/supabase/tablesMatchLog';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { createVirtualClock } from '@dev/testing/virtualClock';

const isRefresh = ({ path }) => path.includes('grant_type=refresh_token');
const sentAsAnon = ({ network }) =>
  network.requests.filter(
    ({ path, token }) => !path.startsWith('/auth') && token === supabase.settings.publishableKey,
  );
const onServer = ({ teamId }) => assertTablesMatchLog(supabase.sql, teamId);

/** Ends all of the account's sessions from elsewhere. The phone's token has not expired. */
async function endSession(phone) {
  const { client } = await supabase.signIn(phone.account().identity.email);
  await client.auth.signOut({ scope: 'global' });
}

describeWithSupabase('signing in', () => {
  test('a wrong, replaced or used code is refused, and the newest one works', async () => {
    const phone = await startCloudPhone(supabase, createFreshHost(createVirtualClock(Date.now())), false);
    const email = newEmail();
    expect(await phone.actions.sendCode(email)).toBe('offline');
    phone.network.setSignal(true);
    await phone.actions.sendCode(email);
    const first = await supabase.readCode(email);
    while (await phone.actions.sendCode(email)) await new Promise((resolve) => setTimeout(resolve, 500));
    const second = await supabase.readCode(email);

    expect(await phone.actions.signIn(email, '0000000')).toBe('badSignInCode');
    expect(await phone.actions.signIn(email, first)).toBe('badSignInCode');
    expect(phone.account().identity).toBeNull();
    expect(await phone.actions.signIn(email, second)).toBeNull();
    await phone.network.quiet();
    expect(phone.account()).toMatchObject({ identity: { email }, teams: [], displayName: '' });
    expect(await phone.actions.signIn(email, second)).toBe('badSignInCode');
  });

  test('offline with a token that expired hours ago, the last team opens, records, and later syncs', async () => {
    const fixture = await createCloudTeam(supabase, { people: 1 });
    const lastSyncAt = fixture.clock.now();
    fixture.captain.expireToken();
    fixture.captain.switchOff();
    await fixture.clock.advance(10 * 3600_000);

    const phone = await fixture.captain.restart(false);
    expect(phone.team.name).toBe('Night Owls');
    await phone.save([fixture.record(1, fixture.clock.now())]);
    await fixture.clock.advance(120_000);
    expect(phone.status()).toMatchObject({
      isOnline: false,
      offlineSince: lastSyncAt,
      unsentCount: 1,
      needsSignIn: false,
    });

    phone.network.setSignal(true);
    await phone.network.quiet();
    expect(phone.status()).toMatchObject({ isOnline: true, offlineSince: null, unsentCount: 0 });
    expect((await onServer(fixture)).handoffs[1].at).toBe(phone.team.handoffs[1].at);
    expect(sentAsAnon(phone)).toEqual([]);
    expect(phone.noticeTexts()).toEqual([]);
  });

  test.each([
    'rateLimit',
    'portal',
    'portalJson401',
    'portalJson200',
    'paused',
    'serverError',
    'lostRequest',
    'lostReply',
  ])(
    'a refresh that meets %s keeps the sign-in and the queue, and the next try works at once',
    async (incident) => {
      const { captain: phone, record, clock } = await createCloudTeam(supabase, { people: 1 });
      phone.expireToken();
      phone.network.incident = (request) => (isRefresh(request) ? incident : null);
      await phone.save([record(1, clock.now())]);
      await phone.network.quiet();
      // At most one for the push and one for the pull: the SDK's own retries never start.
      expect(phone.network.requests.filter(isRefresh).length).toBeLessThanOrEqual(2);
      expect(phone.status()).toMatchObject({ isOnline: false, unsentCount: 1, needsSignIn: false });

      phone.network.incident = () => null;
      await phone.sync();
      expect(phone.status()).toMatchObject({ isOnline: true, unsentCount: 0 });
      expect(sentAsAnon(phone)).toEqual([]);
    },
  );

  test('a phone whose clock was set back refreshes when the server objects', async () => {
    const { captain: phone, record, clock } = await createCloudTeam(supabase, { people: 1 });
    phone.expireToken(false);
    await phone.sync();
    phone.expireToken(false);
    await phone.save([record(1, clock.now())]);
    await phone.network.quiet();
    expect(phone.network.requests.filter(isRefresh)).toHaveLength(2);
    expect(phone.status()).toMatchObject({ isOnline: true, unsentCount: 0, needsSignIn: false });
  });

  test('a phone whose clock is hours fast refreshes once, and not for every request', async () => {
    const { captain: phone } = await createCloudTeam(supabase, { people: 1 });
    const { now } = Date;
    const fastClock = jest.spyOn(Date, 'now').mockImplementation(() => now() + 5 * 3600_000);
    await phone
      .sync()
      .then(phone.sync)
      .finally(() => fastClock.mockRestore());
    expect(phone.network.requests.filter(isRefresh)).toHaveLength(1);
  });

  test('a session that the server ends leaves the race open, and its queue goes after signing in again', async () => {
    const fixture = await createCloudTeam(supabase, { people: 1 });
    await endSession(fixture.captain);
    await fixture.captain.save([fixture.record(1, fixture.clock.now())]);
    await fixture.captain.network.quiet();
    expect(fixture.captain.status()).toMatchObject({ isOnline: false, needsSignIn: true, unsentCount: 1 });

    const phone = await fixture.captain.restart();
    await phone.network.quiet();
    const { replica } = phone;
    expect(phone.status()).toMatchObject({ needsSignIn: true, unsentCount: 1 });
    await phone.signIn(phone.account().identity.email);
    expect(phone.replica).toBe(replica);
    expect(phone.status()).toMatchObject({ isOnline: true, needsSignIn: false, unsentCount: 0 });
    expect((await onServer(fixture)).handoffs[1]).not.toBeNull();
  });

  test('an ended session is not mistaken for a deleted account', async () => {
    const { captain: phone } = await createCloudTeam(supabase, { people: 1 });
    await endSession(phone);
    expect([await phone.actions.deleteAccount(), await phone.actions.deleteAccount()]).toEqual([
      'signedOut',
      'signedOut',
    ]);
    expect([phone.team.name, phone.status().needsSignIn]).toEqual(['Night Owls', true]);
  });

  test('another account that then signs in finds nothing of the first', async () => {
    const { captain: phone, teamId } = await createCloudTeam(supabase, { people: 1 });
    const { email } = phone.account().identity;
    await endSession(phone);
    phone.expireToken();
    await expect(phone.sync()).rejects.toThrow('Your sign-in has ended');
    await phone.signIn();
    expect(phone.stores.team.getState().replica).toBeNull();
    expect(phone.account()).toMatchObject({ teams: [], displayName: '' });
    for (const trace of [teamId, email, 'Night Owls', 'Runner 1'])
      expect(storedBytes(phone).includes(trace)).toBe(false);
  });

  test.each([true, false])(
    'signing out (signal: %s) counts unsent changes, then clears the phone',
    async (hasSignal) => {
      const { captain, record, clock } = await createCloudTeam(supabase, { people: 1 });
      captain.network.setSignal(hasSignal);
      await captain.save([record(1, clock.now())]);
      await captain.network.quiet();
      expect(await captain.actions.countUnsent()).toBe(hasSignal ? 0 : 1);

      expect(await captain.actions.signOut()).toBeNull();
      const phone = await captain.restart();
      expect(phone.account().identity).toBeNull();
      expect(phone.stores.team.getState().replica).toBeNull();
      expect(phone.host.secrets.size).toBe(0);
      expect([...phone.host.storage.data.keys()].filter((key) => /session|teams/.test(key))).toEqual([]);
      expect(storedBytes(phone).includes('@example.com')).toBe(false);
    },
  );
});
