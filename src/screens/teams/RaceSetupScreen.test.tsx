import { screen } from '@testing-library/react-native';
import { enterText, press, renderApp } from '@dev/testing/renderApp';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { HOUR_MS } from '@/lib/time';

test.each([
  ['Change only the zone', RACE_START],
  ['Move the start', RACE_START - 3 * HOUR_MS],
])('a new time zone for a live race asks about the start: %s', async (answer, expectedStartAt) => {
  const phone = await createTestTeam({ people: 2, legs: 2 }).phone(0);
  await renderApp(phone);
  await press('Settings');
  await press('Race setup');
  await press(/^Time zone,/);
  await enterText('Big city, country or zone', 'new york');
  await press(/^New York ·/);
  expect(screen.getByText(/is 3 h earlier/)).toBeTruthy();
  await press(answer);
  await press('Save');
  expect(phone.team.race).toMatchObject({ timeZone: 'America/New_York', startAt: expectedStartAt });
});
