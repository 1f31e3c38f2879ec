import { createMemoryHost } from '@dev/testing/memoryHost';
import { createVirtualClock } from '@dev/testing/virtualClock';
import { createDiagnostics, MAX_LINES_PER_AREA } from '@/lib/diagnostics';
import { MINUTE_MS } from '@/lib/time';
import { persistDiagnostics } from './diagnosticsStorage';
import { logUncaughtErrors } from './uncaughtErrors';

function createFixture() {
  const clock = createVirtualClock(0);
  const host = createMemoryHost(clock, 1);
  function launch() {
    const diagnostics = createDiagnostics(clock);
    return { diagnostics, save: persistDiagnostics({ ...host, diagnostics }) };
  }
  const readStored = () => [...host.storage.data.values()].join('\n');
  return { clock, host, launch, readStored, write: jest.spyOn(host.storage, 'set') };
}

test('the lines of an earlier run come before those of this one', async () => {
  const { clock, launch } = createFixture();
  launch().diagnostics.logEvent('link.syncing');
  await clock.advance(MINUTE_MS);
  const { diagnostics } = launch();
  diagnostics.logEvent('link.closed');
  await clock.advance(0);
  expect(diagnostics.getLines().join()).toMatch(/link.syncing.*link.closed/);
});

test('the stored log stays bounded across restarts', async () => {
  const { clock, launch, readStored } = createFixture();
  for (let run = 0; run < 3; run++) {
    const { diagnostics } = launch();
    for (let index = 0; index < MAX_LINES_PER_AREA; index++) diagnostics.logEvent('link.closed');
    await clock.advance(MINUTE_MS);
  }
  expect(readStored().split('\n')).toHaveLength(MAX_LINES_PER_AREA);
});

test('a burst of events causes one write, and not an immediate one', async () => {
  const { clock, launch, write } = createFixture();
  const { diagnostics } = launch();
  for (let index = 0; index < 100; index++) diagnostics.logEvent('link.closed');
  await clock.advance(1000);
  expect(write).not.toHaveBeenCalled();
  await clock.advance(MINUTE_MS);
  expect(write).toHaveBeenCalledTimes(1);
});

test('leaving the foreground saves at once', async () => {
  const { clock, host, launch, readStored } = createFixture();
  launch().diagnostics.logEvent('alarm.scheduled');
  host.setForeground(false);
  await clock.advance(0);
  expect(readStored()).toContain('alarm.scheduled');
});

test('a full disk is not retried indefinitely', async () => {
  const { clock, host, launch, write } = createFixture();
  host.storage.writesLeft = 0;
  launch().diagnostics.logEvent('alarm.scheduled');
  await clock.advance(10 * MINUTE_MS);
  expect(write).toHaveBeenCalledTimes(2);
});

test('a fatal error is stored before React Native’s handler ends the process', async () => {
  const { clock, launch, readStored } = createFixture();
  const defaultHandler = jest.fn(readStored);
  const setGlobalHandler = jest.fn();
  Object.assign(globalThis, {
    __DEV__: false,
    ErrorUtils: { getGlobalHandler: () => defaultHandler, setGlobalHandler },
  });
  const { diagnostics, save } = launch();
  logUncaughtErrors(diagnostics, save);
  const [[handleError]] = setGlobalHandler.mock.calls;
  handleError(new TypeError('Ana has no leg'), true);
  await clock.advance(0);
  expect(defaultHandler).toHaveReturnedWith(
    expect.stringMatching(/app.uncaughtError isFatal=true .*TypeError$/),
  );
});
