import { createVirtualClock } from '@dev/testing/virtualClock';
import { guardFetch } from './guardedFetch';

const rejectOnAbort = (signal) => new Promise((_, reject) => signal.addEventListener('abort', reject));
const neverReply = (_, { signal }) => rejectOnAbort(signal);
const readErrorCode = async (response) => (await response.json()).code;

/** The seconds until each of `count` consecutive requests times out. */
async function measureTimeouts(send, count, url, body = '') {
  const clock = createVirtualClock(0);
  const guardedFetch = guardFetch(send, clock);
  const timeouts = [];
  while (timeouts.length < count) {
    const startedAt = clock.now();
    let errorCode;
    void guardedFetch(url, { body }).then(async (response) => (errorCode = await readErrorCode(response)));
    await clock.advanceUntil(() => errorCode === 'timeout', 3_600_000);
    timeouts.push((clock.now() - startedAt) / 1000);
  }
  return timeouts;
}

test('the timeout grows to a minute', async () => {
  expect(await measureTimeouts(neverReply, 3, '/push')).toEqual([20, 60, 60]);
});

test('the timeout of a log page grows to eight minutes', async () => {
  expect(await measureTimeouts(neverReply, 4, '/rest/v1/changes')).toEqual([40, 120, 360, 480]);
});

test('the timeout covers the body of the reply', async () => {
  const stallBody = (_, { signal }) => ({ status: 200, text: () => rejectOnAbort(signal) });
  expect(await measureTimeouts(stallBody, 1, '/push')).toEqual([20]);
});

test('a large upload gets additional time', async () => {
  expect(await measureTimeouts(neverReply, 1, '/push', 'x'.repeat(80_000))).toEqual([100]);
});

test.each([
  ['a truncated body', 'offline', new Response('[{"by', { headers: { 'Content-Type': 'application/json' } })],
  ['a login page with status 200', 'intercepted', new Response('<h1>Log in</h1>')],
  ['a login page with status 511', 'intercepted', new Response('<h1>Log in</h1>', { status: 511 })],
  ['a gateway error page', 'serverFault', new Response('<h1>Bad gateway</h1>', { status: 502 })],
  ['a restricted project', 'projectRestricted', Response.json({ message: 'Restricted' }, { status: 402 })],
  ['a rejected key', 'keyRejected', Response.json({ message: 'Invalid API key' }, { status: 401 })],
])('%s has the error code %s', async (_, expected, response) => {
  const guardedFetch = guardFetch(async () => response, createVirtualClock(0));
  expect(await readErrorCode(await guardedFetch('/push'))).toBe(expected);
});
