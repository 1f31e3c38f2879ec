import { screen } from '@testing-library/react-native';
import { press, renderApp } from '@dev/testing/renderApp';
import { createTestTeam } from '@dev/testing/testTeam';

test('the totals and the leg show a listed descent, and omit a climb that is not listed', async () => {
  const phone = await createTestTeam({ people: 2, legs: [{}, { lossM: 95 }] }).phone(0);
  await phone.stores.settings.getState().change({ units: 'metric' });
  await renderApp(phone);
  await press('Roster');
  await press('Van lead');
  expect(screen.getAllByText(/95\sm down/)).toHaveLength(2);
  expect(screen.queryAllByText(/\sm up/)).toHaveLength(0);
});
