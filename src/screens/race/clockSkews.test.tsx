// What the screens show for a fast clock's tap after this phone's clock has passed it.
import { screen } from '@testing-library/react-native';
import { atMinute, createEvenRace } from '@dev/testing/evenRace';
import { tapWithFastClock } from '@dev/testing/fastClock';
import { enterText, press, renderApp } from '@dev/testing/renderApp';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';

const [CAPTAIN, VAN_2_LEAD, VAN_2_RUNNER] = [0, 6, 7];
const TITLE = 'Exchange 1 may have the wrong time';

/** Exchange 1 is reached at 06:40 and by default recorded as 07:40. The app is shown at 07:45, after `ownTap`. */
async function openRace(person, { legs = {}, skewMs = HOUR_MS, ownTap = null } = {}) {
  const fixture = createEvenRace({ legs });
  await fixture.clock.advance(40 * MINUTE_MS);
  const phone = await fixture.phone(person);
  await phone.replica.receiveFromPeer([(await tapWithFastClock(fixture, 1, skewMs)).bytes]);
  await fixture.clock.advance(65 * MINUTE_MS);
  if (ownTap) await phone.save([fixture.record(ownTap.exchange, atMinute(ownTap.minute))]);
  await renderApp(phone);
}

test('Race home keeps the resting van’s wake-up', async () => {
  await openRace(VAN_2_RUNNER);
  expect(screen.getByText('Sleep until 09:00')).toBeOnTheScreen();
});

test('Fix a time opens on the recorded time less the skew', async () => {
  await openRace(VAN_2_LEAD);
  await press('Put it right');
  await press(/^The one that recorded it was fast/);
  expect(screen.getByLabelText('Time')).toHaveDisplayValue('06:40:00');
});

test('a lead’s correction removes the banner', async () => {
  await openRace(VAN_2_LEAD);
  await press('Put it right');
  await press(/^The one that recorded it was fast/);
  await enterText('Time', '0640');
  await press('Save');
  expect(screen.queryByText(TITLE, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a runner whose own clock was slow can go by the recorded time', async () => {
  await openRace(VAN_2_RUNNER);
  await press('Was it my clock?');
  await press(/^Mine was slow/);
  expect(screen.getByText('Sleep until 10:04')).toBeOnTheScreen();
});

test('the banner does not hide a gap', async () => {
  await openRace(VAN_2_RUNNER, { legs: { 9: { runner: null } } });
  expect(screen.getByText('Leg 9 has no runner')).toBeOnTheScreen();
});

test('the banner explains a runner who is overdue only by the stand-in', async () => {
  await openRace(CAPTAIN);
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('the banner does not hide a runner who is overdue by the recorded time too', async () => {
  await openRace(CAPTAIN, { skewMs: 3 * MINUTE_MS });
  expect(screen.getByText('Runner 2 is past the likely range')).toBeOnTheScreen();
});

describe('once a trusted record follows', () => {
  const ownTap = { exchange: 2, minute: 80 };

  test('a runner, who cannot correct the time, has no banner', async () => {
    await openRace(VAN_2_RUNNER, { ownTap });
    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });

  test('a lead keeps the banner', async () => {
    await openRace(VAN_2_LEAD, { ownTap });
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });
});

test('a finished race has no banner', async () => {
  await openRace(VAN_2_LEAD, { ownTap: { exchange: 36, minute: 105 } });
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('the race log marks the record', async () => {
  await openRace(VAN_2_RUNNER);
  await press(/^Race log/);
  expect(screen.getByText('clocks differed')).toBeOnTheScreen();
});
