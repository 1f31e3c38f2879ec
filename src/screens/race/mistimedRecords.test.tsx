// What the screens show for a record from a wrong clock.
import { screen } from '@testing-library/react-native';
import { atMinute, createEvenRace } from '@dev/testing/evenRace';
import { press, renderApp } from '@dev/testing/renderApp';
import { MINUTE_MS } from '@/lib/time';

/** Opens the captain's phone at 08:01, just after a clock that is 12 hours fast recorded exchange 3. */
beforeEach(async () => {
  const fixture = createEvenRace({ done: 2, taps: { 3: 840 }, legs: { 4: { closesAt: atMinute(300) } } });
  await fixture.clock.advance(121 * MINUTE_MS);
  await renderApp(await fixture.phone(0));
});

test('the pace table gives the leg no actual arrival or variance', async () => {
  await press(/^Pace/);
  expect(screen.getByLabelText(/^Leg 3,/)).toHaveAccessibleName(/Actual arrival — flagged, Variance —/);
});

test('the leg’s page explains its effect on form in place of the switch', async () => {
  await press(/^Pace/);
  await press(/^Leg 3,/);
  expect(screen.queryByText('Count toward form')).not.toBeOnTheScreen();
  expect(screen.getByText(/doesn’t count toward form, as its time is flagged/)).toBeOnTheScreen();
});

test('the course does not warn of a closing time that the team will make', async () => {
  await press(/^Course/);
  expect(screen.getByTestId('course-leg-4')).toHaveTextContent(/Fri 11:00$/);
});

test('the leg is not offered for leaving out of form', async () => {
  await press(/^Something went wrong/);
  await press(/^Leave a leg out/);
  expect(screen.getByText('Leg 2 · Runner 2')).toBeOnTheScreen();
});

test('the next leg’s page gives its start as expected', async () => {
  await press(/^Pace/);
  await press(/^Leg 4,/);
  expect(screen.getByText('Expected start')).toBeOnTheScreen();
});

test('the results so far end at the last trusted record', async () => {
  await press(/^Share/);
  await press(/results/i);
  expect(screen.getByText('After leg 2 of 36')).toBeOnTheScreen();
});

test('My fitness projects the same finish as Race home', async () => {
  await press(/^My fitness/);
  expect(screen.getByText('Sat 05:56')).toBeOnTheScreen();
});

test('the roster marks a leg as at night by its time on Race home', async () => {
  await press(/^Roster/);
  expect(screen.getByLabelText(/^Leg 25,/)).toHaveAccessibleName(/night/i);
});

test('the roster gives the shortest rest by the times on Race home', async () => {
  await press(/^Roster/);
  expect(screen.getAllByLabelText('Runner 1')[0]).toHaveTextContent(/7 ?h 17 ?m\w* shortest rest/);
});

test('a member’s page starts their legs at the times on Race home', async () => {
  await press(/^Roster/);
  await press('You');
  expect(screen.getByText('Leg 13 · Fri 13:56')).toBeOnTheScreen();
});

test('a slower pace is offered from a projection that the record does not slow', async () => {
  await press(/^Something went wrong/);
  await press(/^A slower pace/);
  await press(/^Leg 15 /);
  expect(screen.getByText('Projected: 5:00/km')).toBeOnTheScreen();
});
