import { screen } from '@testing-library/react-native';
import { press, renderApp } from '@dev/testing/renderApp';
import { createTestTeam } from '@dev/testing/testTeam';

async function openMemberWithLeg(leg) {
  const phone = await createTestTeam({ people: 2, legs: [{}, leg] }).phone(0);
  await phone.stores.settings.getState().change({ units: 'metric' });
  await renderApp(phone);
  await press('Roster');
  await press('Van lead');
}

test('the totals and the leg show a listed descent, and omit a climb that is not listed', async () => {
  await openMemberWithLeg({ lossM: 95 });
  expect(screen.getAllByText(/95\sm down/)).toHaveLength(2);
  expect(screen.queryAllByText(/\sm up/)).toHaveLength(0);
});

test.each([
  [0, 0],
  [95, 1],
])('a leg with lossM %i has %i notes about sketched profiles', async (lossM, expectedCount) => {
  await openMemberWithLeg({ lossM });
  expect(screen.queryAllByText(/Dashed profiles/)).toHaveLength(expectedCount);
});
