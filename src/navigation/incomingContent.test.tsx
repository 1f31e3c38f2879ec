// The screens that take incoming content are replaced by ones that print their route parameters.
import { screen } from '@testing-library/react-native';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform, Text } from 'react-native';
import { createMemoryHost } from '@dev/testing/memoryHost';
import { renderApp, runAndSettle } from '@dev/testing/renderApp';
import { bootPhone, createTestTeam } from '@dev/testing/testTeam';
import { screensWhen } from './routes';

const ParamsScreen = ({ route }) => <Text testID={route.name}>{JSON.stringify(route.params)}</Text>;
screensWhen.inTeam.TextUpdate = { screen: ParamsScreen };
screensWhen.inTeam.ImportCourse = { screen: ParamsScreen };

jest.mock('@/sync/update', () => ({
  ...jest.requireActual('@/sync/update'),
  hasUpdateLink: (text) => text.includes('legwork://update'),
}));

const team = createTestTeam({ people: 2, legs: 2 });
const getParams = (routeName) => JSON.parse(screen.queryByTestId(routeName)?.props.children ?? 'null');
const openUrl = (url) => runAndSettle(() => Linking.addEventListener.mock.lastCall[1]({ url }));

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  clearSharedPayloads.mockImplementation(() => getSharedPayloads.mockReturnValue([]));
});

test('the launch link opens Text update, and not again when the app is remounted', async () => {
  const phone = await team.phone(0);
  Linking.getInitialURL.mockResolvedValue('legwork://update/1');
  await renderApp(phone);
  expect(getParams('TextUpdate')).toEqual({ link: 'legwork://update/1' });
  screen.unmount();
  await renderApp(phone);
  expect(getParams('TextUpdate')).toBeNull();
});

test('a link that holds no update opens nothing', async () => {
  await renderApp(await team.phone(0));
  await openUrl('legwork://expo-development-client');
  expect(getParams('TextUpdate')).toBeNull();
});

test.each([
  ['file:///Documents/Inbox/Leg%201.gpx', 'Leg 1.gpx'],
  ['content://downloads/document/raw%3A%2FDownload%2Flegs.xlsx', 'legs.xlsx'],
])('opening %s goes to Import', async (uri, name) => {
  await renderApp(await team.phone(0));
  await openUrl(uri);
  expect(getParams('ImportCourse')).toEqual({ files: [{ uri, name }] });
});

test('a file that arrives while no team is open waits for one', async () => {
  const phone = await bootPhone(createMemoryHost(team.clock, 1));
  await renderApp(phone);
  await openUrl('file:///course.kml');
  expect(screen.getByText(/Open your team/)).toBeOnTheScreen();
  const changes = team.signer.changes.map(({ bytes }) => bytes);
  await runAndSettle(() => phone.stores.team.getState().enter(team.credentials[0], changes));
  expect(getParams('ImportCourse')).toEqual({ files: [{ uri: 'file:///course.kml', name: 'course.kml' }] });
});

if (Platform.OS === 'android')
  describe('the share sheet', () => {
    const share = (...values) => getSharedPayloads.mockReturnValue(values.map((value) => ({ value })));

    test('delivers a text that launched the app to Text update, once', async () => {
      const phone = await team.phone(0);
      share('Leg 6 is in');
      Linking.getInitialURL.mockResolvedValue('legwork://expo-sharing');
      await renderApp(phone);
      expect(getParams('TextUpdate')).toEqual({ link: 'Leg 6 is in' });
      screen.unmount();
      await renderApp(phone);
      expect(getParams('TextUpdate')).toBeNull();
    });

    test('delivers a file to an activity that Android recreates for it, which has no launch link', async () => {
      share('content://mail/legs.txt');
      await renderApp(await team.phone(0));
      expect(getParams('ImportCourse')).toEqual({
        files: [{ uri: 'content://mail/legs.txt', name: 'legs.txt' }],
      });
    });

    test('delivers the file of a second launch, whose link equals that of the first', async () => {
      const phone = await team.phone(0);
      Linking.getInitialURL.mockResolvedValue('legwork://expo-sharing');
      share('Leg 6 is in');
      await renderApp(phone);
      screen.unmount();
      share('content://mail/legs.txt');
      await renderApp(phone);
      expect(getParams('ImportCourse')).toEqual({
        files: [{ uri: 'content://mail/legs.txt', name: 'legs.txt' }],
      });
    });

    test('delivers several files as one import', async () => {
      await renderApp(await team.phone(0));
      share('content://mail/1.gpx', 'content://mail/2.gpx');
      await openUrl('legwork://expo-sharing');
      expect(getParams('ImportCourse').files.map(({ name }) => name)).toEqual(['1.gpx', '2.gpx']);
    });
  });
