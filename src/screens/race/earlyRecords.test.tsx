// A tap long before the scheduled start: a trial, or a real race whose start was entered wrongly.
import { screen } from '@testing-library/react-native';
import { atMinute, createEvenRace } from '@dev/testing/evenRace';
import { press, renderApp, runAndSettle } from '@dev/testing/renderApp';
import { MINUTE_MS } from '@/lib/time';

const [CAPTAIN, RUNNER] = [0, 1];
const DAY_MIN = 24 * 60;
const GAP_AT_LEG_3 = { 3: { runner: null } };

/** Race setup has the start on Saturday at 06:00. `minute` and `taps`, which are the captain's, count from Friday 06:00. */
async function openRace(person, { minute = 0, taps = {}, legs = {} } = {}) {
  const fixture = createEvenRace({ race: { teamStartAt: atMinute(DAY_MIN) }, taps, legs });
  await fixture.clock.advance(minute * MINUTE_MS);
  const phone = await fixture.phone(person);
  await renderApp(phone);
  return phone;
}

describe('a tap on the start a day early', () => {
  async function tapStart() {
    const phone = await openRace(RUNNER);
    await press('Record a handoff');
    await press('Start now');
    await runAndSettle(() => phone.host.clock.advance(10_000));
    return phone;
  }

  test('is saved, and then questioned', async () => {
    const phone = await tapStart();
    expect(phone.team.handoffs[0]).toMatchObject({ at: atMinute(0) });
    expect(screen.getByText('Has your race started?')).toBeOnTheScreen();
  });

  test('is withdrawn by answering no', async () => {
    const phone = await tapStart();
    await press('No, undo the tap');
    expect(phone.team.handoffs[0]).toBeNull();
  });

  test('can be deleted by its author from Race home, which returns to planning', async () => {
    await tapStart();
    await press('Yes, we’ve started');
    await press('Close');
    await press('Put it right');
    await press(/^It was only a trial/);
    expect(screen.getByText('Your team starts')).toBeOnTheScreen();
  });
});

test('the captain deletes several trial taps at once', async () => {
  const phone = await openRace(CAPTAIN, { minute: 600, taps: { 0: 0, 1: 1, 2: 2 } });
  await press('Put it right');
  await press(/^It was only a trial/);
  expect(phone.team.handoffs.filter(Boolean)).toEqual([]);
});

test('a runner is told who can delete a teammate’s trial tap', async () => {
  await openRace(RUNNER, { minute: 600, taps: { 0: 0 } });
  expect(screen.getByText(/Your captain can put it right/)).toBeOnTheScreen();
});

test.each([
  ['before', 90],
  ['after', DAY_MIN + 90],
])('%s a start date that is a day late, Race home leads to Race setup', async (_, minute) => {
  await openRace(CAPTAIN, { minute, taps: { 1: 40, 2: 80 } });
  await press('Put it right');
  await press(/^The start date or time is wrong/);
  expect(screen.getByLabelText('Race name')).toBeOnTheScreen();
});

test('the warning about a first handoff a day early names the start date', async () => {
  await openRace(RUNNER, { minute: 40 });
  await press('Record a handoff');
  await press('Next exchange');
  await press('Handoff now');
  expect(screen.getByText(/Your start is set for Sat 28 Aug 2027, 06:00/)).toBeOnTheScreen();
});

describe.each([45, DAY_MIN])('after a real start that is %i minutes early', (earlyMin) => {
  const startMinute = DAY_MIN - earlyMin;
  const taps = { 0: startMinute };

  test('a gap in the plan is named', async () => {
    await openRace(CAPTAIN, { minute: startMinute + 5, taps, legs: GAP_AT_LEG_3 });
    expect(screen.getByText('Leg 3 has no runner')).toBeOnTheScreen();
  });

  test('an overdue runner is named', async () => {
    await openRace(RUNNER, { minute: startMinute + 70, taps });
    expect(screen.getByText('Runner 1 is past the likely range')).toBeOnTheScreen();
  });

  test('the start can still be corrected while another banner shows', async () => {
    await openRace(CAPTAIN, { minute: startMinute + 5, taps, legs: GAP_AT_LEG_3 });
    await press('Was that a trial tap?');
    await press(/^The start date or time is wrong/);
    expect(screen.getByLabelText('Race name')).toBeOnTheScreen();
  });
});

test('ten hours after a trial tap, no exchange is reported as overdue', async () => {
  await openRace(CAPTAIN, { minute: 600, taps: { 0: 0 } });
  expect(screen.queryByText(/^No news of exchange/)).not.toBeOnTheScreen();
});

test('a trial tap is not mentioned beside another banner once the race has a later record', async () => {
  await openRace(CAPTAIN, { minute: DAY_MIN + 41, taps: { 0: 0, 1: DAY_MIN + 40 }, legs: GAP_AT_LEG_3 });
  expect(screen.queryByText('Was that a trial tap?')).not.toBeOnTheScreen();
});
