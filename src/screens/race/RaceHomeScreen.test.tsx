import { screen } from '@testing-library/react-native';
import { createEvenRace } from '@dev/testing/evenRace';
import { enterText, press, renderApp } from '@dev/testing/renderApp';

test('a runner states their resting van’s drive, and the wake-up moves', async () => {
  await renderApp(await createEvenRace().phone(9));
  await press('Set the drive');
  await enterText('To Exchange 6', '50');
  await press('Save');
  expect(screen.getByText('Sleep until 08:30')).toBeOnTheScreen();
});
