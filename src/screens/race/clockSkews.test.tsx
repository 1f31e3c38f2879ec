// What the screens show for a fast clock's tap after this phone's clock has passed it.
import { screen } from '@testing-library/react-native';
import { createEvenRace } from '@dev/testing/evenRace';
import { tapWithFastClock } from '@dev/testing/fastClock';
import { enterText, press, renderApp } from '@dev/testing/renderApp';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';

const [CAPTAIN, VAN_2_LEAD, VAN_2_RUNNER] = [0, 6, 7];
const TITLE = 'Exchange 1 may have the wrong time';

/** Exchange 1 is reached at 06:40 and recorded as 07:40. The app is shown at 07:45. */
async function openRace(person, legs = {}) {
  const fixture = createEvenRace({ legs });
  await fixture.clock.advance(40 * MINUTE_MS);
  const phone = await fixture.phone(person);
  await phone.replica.receiveFromPeer([(await tapWithFastClock(fixture, 1, HOUR_MS)).bytes]);
  await fixture.clock.advance(65 * MINUTE_MS);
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
  await openRace(VAN_2_RUNNER, { 9: { runner: null } });
  expect(screen.getByText('Leg 9 has no runner')).toBeOnTheScreen();
});

test('the banner explains a runner who is overdue only by the stand-in', async () => {
  await openRace(CAPTAIN);
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('the race log marks the record', async () => {
  await openRace(VAN_2_RUNNER);
  await press(/^Race log/);
  expect(screen.getByText('clocks differed')).toBeOnTheScreen();
});
