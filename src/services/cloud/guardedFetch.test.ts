import { guardFetch, OUTAGE_STATUS } from './guardedFetch';

const untilAborted = (signal) => new Promise((_, reject) => signal.addEventListener('abort', reject));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['no reply', (_, { signal }) => untilAborted(signal), '', 10],
  [
    'a reply that stalls half way',
    (_, { signal }) => ({ status: 200, text: () => untilAborted(signal) }),
    '',
    10,
  ],
  ['no reply to a large upload', (_, { signal }) => untilAborted(signal), 'x'.repeat(80_000), 30],
])('%s is an outage once its time is up', async (_, send, body, seconds) => {
  let status;
  void guardFetch(send)('/push', { body }).then((response) => (status = response.status));
  await jest.advanceTimersByTimeAsync(seconds * 1000 - 1);
  expect(status).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  expect(status).toBe(OUTAGE_STATUS);
});

test('a reply that was cut short is an outage, though Android reports it as whole', async () => {
  const cutShort = () => ({ status: 200, text: async () => '[{"position":1,"by' });
  expect((await guardFetch(cutShort)('/changes')).status).toBe(OUTAGE_STATUS);
});
