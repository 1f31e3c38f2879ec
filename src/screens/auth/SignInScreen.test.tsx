// Signing in under each phone's preset. The SDK is real, and its requests are answered before the network.
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { HOUR_MS, SECOND_MS } from '@/lib/time';
import { createCloudService } from '@/services/cloud';
import { createMemoryHost } from '@dev/testing/memoryHost';
import { enterText, press, renderApp, runAndSettle } from '@dev/testing/renderApp';
import { bootPhone, RACE_START } from '@dev/testing/testTeam';
import { createVirtualClock } from '@dev/testing/virtualClock';

const EMAIL = 'sam@example.com';
const VALID_CODE = '012345';
const isAndroid = Platform.OS === 'android';

async function fakeFetch(url, { body }) {
  const respond = (json, status = 200) => new Response(JSON.stringify(json), { status });
  if (!String(url).endsWith('/verify')) return respond(String(url).includes('/rest/') ? [] : {});
  if (JSON.parse(body).token !== VALID_CODE) return respond({ error_code: 'otp_expired' }, 403);
  const user = { id: 'user-1', email: EMAIL };
  return respond({ access_token: 'access', refresh_token: 'refresh', expires_in: 3600, user });
}

async function openCodeStep() {
  globalThis.fetch = jest.fn(fakeFetch);
  const clock = createVirtualClock(RACE_START);
  const cloud = createCloudService({ url: 'http://127.0.0.1', publishableKey: 'key' });
  const host = { ...createMemoryHost(clock, 1), cloud };
  await renderApp(await bootPhone(host));
  await enterText('E-mail address', EMAIL);
  await press('Send me a code');
  await screen.findByLabelText('Sign-in code');
  return {
    async restartAfter(delayMs) {
      screen.unmount();
      await clock.advance(delayMs);
      await renderApp(await bootPhone(host));
    },
  };
}

test('the right code leads to the team list', async () => {
  await openCodeStep();
  await enterText('Sign-in code', VALID_CODE);
  await press('Sign in');
  expect(await screen.findByText('Your teams')).toBeOnTheScreen();
});

test('a wrong code is announced, and the code step stays', async () => {
  await openCodeStep();
  await enterText('Sign-in code', '999999');
  await press('Sign in');
  await screen.findByRole('alert');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Sign-in code: /),
  );
  expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
});

test('the code is requested uncached', async () => {
  await openCodeStep();
  const [[url, { headers }]] = fetch.mock.calls;
  expect([url, headers.get('apikey'), headers.get('Cache-Control')]).toEqual([
    'http://127.0.0.1/auth/v1/otp',
    'key',
    'no-store',
  ]);
});

test('the code field takes the system’s autofill', async () => {
  await openCodeStep();
  expect(screen.getByLabelText('Sign-in code').props.autoComplete).toBe(
    isAndroid ? 'email-otp' : 'one-time-code',
  );
});

test('going back from the code step keeps the address', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openCodeStep();
  if (isAndroid) await runAndSettle(addListener.mock.lastCall[1]);
  else await press('Use another address');
  expect(screen.getByLabelText('E-mail address').props.value).toBe(EMAIL);
});

describe('after a restart', () => {
  test('the code step resumes, with its address and its resend delay', async () => {
    const { restartAfter } = await openCodeStep();
    await restartAfter(20 * SECOND_MS);
    expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
    expect(screen.getByText(new RegExp(EMAIL))).toBeOnTheScreen();
    expect(screen.getByText(/\b40\b/)).toBeOnTheScreen();
  });

  test('the address is asked for once the code has expired', async () => {
    const { restartAfter } = await openCodeStep();
    await restartAfter(HOUR_MS);
    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  test('the address is asked for if the user had left the code step', async () => {
    const { restartAfter } = await openCodeStep();
    await press('Use another address');
    await restartAfter(SECOND_MS);
    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });
});
