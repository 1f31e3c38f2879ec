import { screen } from '@testing-library/react-native';
import { createEvenRace } from '@dev/testing/evenRace';
import { enterText, press, renderApp } from '@dev/testing/renderApp';
import { createTestTeam } from '@dev/testing/testTeam';
import { MINUTE_MS } from '@/lib/time';

const plan = { people: [{ name: 'Sam' }, { name: 'Ana' }], legs: [{ distanceKm: 6 }, { distanceKm: 12 }] };

test('a runner states their own wish', async () => {
  const phone = await createTestTeam(plan).phone(1);
  await phone.stores.settings.getState().change({ units: 'metric' });
  await renderApp(phone);
  await press('Roster');
  await press('Van lead');
  await press('Wishes');
  await enterText(/^Distance cap/, '10');
  await press('Save');
  expect(phone.team.members[1].preferences.maxKm).toBe(10);
});

test('an applied suggestion gives the faster runner the longer leg', async () => {
  const people = [{ name: 'Sam', effort: { durationSec: 2400 } }, { name: 'Ana' }];
  const phone = await createTestTeam({ ...plan, people }).phone(0);
  await renderApp(phone);
  await press('Roster');
  await press('Running order');
  await press('Fastest finish');
  expect(screen.getByText('Fastest runner, most distance')).toBeTruthy();
  await press('Apply');
  expect(phone.team.legs[1].runnerId).toBe(phone.team.members[0].id);
});

test('a record from a clock that is 12 hours fast does not move a night leg into the day', async () => {
  const fixture = createEvenRace({ done: 13, taps: { 14: 560 + 12 * 60 } });
  await fixture.clock.advance(561 * MINUTE_MS);
  await renderApp(await fixture.phone(0));
  await press(/^Roster/);
  await press('Running order');
  expect(screen.getByTestId('slot-1')).toHaveTextContent(/1 night leg/);
});
