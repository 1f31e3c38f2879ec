// What the phone reports when a request fails.
import { FUNCTION_HEADER } from '@shared/api';
import { assertConverged, createCloudTeam } from '@dev/cloud/cloudTeam';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';

describeWithSupabase('a failed request', () => {
  let phone, saveTap;

  beforeEach(async () => {
    const { captain, record, clock } = await createCloudTeam(supabase, { people: 1 });
    phone = captain;
    saveTap = () => phone.save([record(1, clock.now())]).then(phone.network.quiet);
  });

  test.each([
    ['lostRequest', 'offline'],
    ['portal', 'intercepted'],
    ['portalJson401', 'intercepted'],
    ['portalJson200', 'intercepted'],
    ['paused', 'projectPaused'],
    ['serverError', 'serverFault'],
  ])('%s is reported as %s, and keeps the sign-in and the tap', async (incident, errorCode) => {
    phone.network.incident = () => incident;
    await saveTap();
    expect(phone.status()).toMatchObject({ isOnline: false, errorCode, needsSignIn: false, unsentCount: 1 });
    phone.network.incident = () => null;
    expect((await assertConverged(supabase, [phone])).records).toHaveLength(1);
  });

  test('a portal’s 200 is not taken for a deleted account', async () => {
    phone.network.failOnce('/delete-account', 'portalJson200');
    expect(await phone.actions.deleteAccount()).toBe('intercepted');
  });

  test('an unexpected exception is not reported as full storage', async () => {
    jest.spyOn(phone.host.cloud, 'push').mockRejectedValue(new TypeError('A defect'));
    await saveTap();
    expect([phone.status().errorCode, phone.noticeTexts()]).toEqual(['unexpected', []]);
  });

  test('a 401 from a function does not end a sign-in that Auth still refreshes', async () => {
    const init = { status: 401, headers: { [FUNCTION_HEADER]: '1' } };
    phone.network.incident = ({ path }) =>
      path.endsWith('/push') ? Response.json({ error: 'signedOut' }, init) : null;
    await saveTap();
    expect(phone.status()).toMatchObject({ errorCode: 'serverFault', needsSignIn: false });
  });

  test('its notice is dismissed by the next successful sync', async () => {
    phone.network.failOnce('/rest', 'paused');
    await expect(phone.sync()).rejects.toThrow('The server is paused');
    await phone.sync();
    expect(phone.noticeTexts()).toEqual([]);
  });

  test.each([
    ['email rate limit exceeded', 'mailLimit'],
    ['For security purposes, you can only request this after 42 seconds.', 'resendTooSoon'],
  ])('Auth’s “%s” is reported as %s', async (msg, expected) => {
    const body = { code: 429, error_code: 'over_email_send_rate_limit', msg };
    phone.network.failOnce('/otp', Response.json(body, { status: 429 }));
    expect(await phone.actions.sendCode('sam@example.com')).toBe(expected);
  });
});
