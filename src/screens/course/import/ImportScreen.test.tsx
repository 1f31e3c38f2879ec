import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildKml, buildZip } from '@dev/testing/courseFiles';
import { renderApp, runAndSettle } from '@dev/testing/renderApp';
import { createTestTeam } from '@dev/testing/testTeam';

const encodeAscii = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));

const mockContentsByUri = {
  'content://mail/1': buildZip({ 'doc.kml': buildKml(['Leg 2', 12, 21], ['Leg 1', 0, 12]) }),
  'content://mail/2': encodeAscii('km\n5'),
  'content://downloads/legs.txt': encodeAscii('Leg,km\n1,6.5\n2,7'),
  'content://mail/unmarked': buildZip({
    'doc.kml': buildKml(['Mill', 12], ['Tower', 23.5], ['Course', 0, 35]),
  }),
  'content://mail/marked': buildZip({
    'doc.kml': buildKml(['Mill exchange', 12], ['Tower', 23.5], ['Course', 0, 35]),
  }),
};

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { size: 0, bytes: async () => mockContentsByUri[uri] ?? Promise.reject(new Error('No access')) };
  },
}));

async function openSharedFiles(uris, legCount = 2) {
  const phone = await createTestTeam({ people: 2, legs: legCount }).phone(0);
  Linking.getInitialURL.mockResolvedValue(null);
  await renderApp(phone);
  for (const url of uris) await runAndSettle(() => Linking.addEventListener.mock.lastCall[1]({ url }));
  return phone;
}

async function importDistances(phone) {
  await screen.findByTestId('preview-leg-1');
  await runAndSettle(() => fireEvent.press(screen.getByRole('button', { name: 'Import' })));
  return phone.team.legs.map(({ distanceKm }) => distanceKm);
}

test('a file shared from mail is previewed and imported', async () =>
  expect(await importDistances(await openSharedFiles(['content://mail/1']))).toEqual([12, 9]));

test('a table in a shared .txt file is imported', async () =>
  expect(await importDistances(await openSharedFiles(['content://downloads/legs.txt']))).toEqual([6.5, 7]));

test('a second shared file replaces the one in the preview', async () =>
  expect(await importDistances(await openSharedFiles(['content://mail/1', 'content://mail/2']))).toEqual([
    5, 8,
  ]));

test('a shared file that cannot be opened says so', async () => {
  await openSharedFiles(['content://mail/3']);
  expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();
});

test('the preview warns that an unmarked waypoint may be a landmark', async () => {
  await openSharedFiles(['content://mail/unmarked'], 0);
  expect(await screen.findByText(/a landmark would cut a leg in two.*fewer than 3 legs/)).toBeOnTheScreen();
});

test('the question names a waypoint that is marked differently', async () => {
  await openSharedFiles(['content://mail/marked'], 0);
  expect(await screen.findByText(/^“Tower” is marked differently/)).toBeOnTheScreen();
});
