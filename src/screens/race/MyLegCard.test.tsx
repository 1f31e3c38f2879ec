import { screen } from '@testing-library/react-native';
import { createEvenRace } from '@dev/testing/evenRace';
import { renderApp } from '@dev/testing/renderApp';
import { MINUTE_MS } from '@/lib/time';

test('omits a height that nobody entered', async () => {
  const fixture = createEvenRace({ legs: { 2: { gainM: 100 } } });
  await fixture.clock.advance(15 * MINUTE_MS);
  await renderApp(await fixture.phone(1));
  expect(screen.getByText('100 m up')).toBeOnTheScreen();
});
