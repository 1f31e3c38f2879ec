import { createDiagnostics, getThrowSite, MAX_LINES_PER_AREA } from './diagnostics';

const createLog = () => createDiagnostics({ now: () => 0 });

test('an event is one line with its time and values', () => {
  const diagnostics = createLog();
  diagnostics.logEvent('link.closed', { device: 3, reason: 'timeout' });
  expect(diagnostics.getLines()).toEqual(['1970-01-01T00:00:00.000Z link.closed device=3 reason=timeout']);
});

test('an error is logged as its names and codes, without its message', () => {
  const diagnostics = createLog();
  const cause = Object.assign(new TypeError('No user ana@example.com'), { code: 'otp_expired', status: 403 });
  diagnostics.logError('cloud.failed', new Error('Ana Lopez', { cause }));
  expect(diagnostics.getLines()).toEqual([
    '1970-01-01T00:00:00.000Z cloud.failed error=Error<TypeError/otp_expired/403',
  ]);
});

test('a value that is not an identifier is redacted', () => {
  const diagnostics = createLog();
  diagnostics.logEvent('auth.sent', { to: 'ana@example.com' });
  expect(diagnostics.getLines()[0]).toMatch(/ to=\[redacted]$/);
});

test('the oldest line is dropped at the limit', () => {
  const diagnostics = createLog();
  for (let index = 0; index <= MAX_LINES_PER_AREA; index++) diagnostics.logEvent('test.event', { index });
  expect(diagnostics.getLines()).toHaveLength(MAX_LINES_PER_AREA);
  expect(diagnostics.getLines()[0]).toMatch(/index=1$/);
});

test('a busy area does not evict the lines of another', () => {
  const diagnostics = createLog();
  diagnostics.logEvent('alarm.scheduled');
  for (let index = 0; index <= MAX_LINES_PER_AREA; index++) diagnostics.logEvent('link.closed');
  expect(diagnostics.getLines()[0]).toMatch(/alarm.scheduled$/);
});

test('the lines of all areas are merged by time', () => {
  let now = 0;
  const diagnostics = createDiagnostics({ now: () => now++ });
  const events = ['link.syncing', 'alarm.scheduled', 'link.closed'];
  events.forEach((event) => diagnostics.logEvent(event));
  expect(diagnostics.getLines().map((line) => line.split(' ')[1])).toEqual(events);
});

test('the throw site is the first frame of a Hermes stack', () => {
  const error = new TypeError('No runner Ana');
  error.stack = 'TypeError: No runner Ana\n    at getLegPlan (address at index.android.bundle:1:48213)';
  expect(getThrowSite(error)).toEqual({ at: 'getLegPlan', line: '1', column: '48213' });
});
