// The states that a browser on the simulated radio cannot reach.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { UiProvider } from '@/components/ui';
import { StoresContext } from '@/hooks/useStores';
import { i18n } from '@/i18n';
import { DAY_MS } from '@/lib/time';
import { screenLayout } from '@/navigation/screenLayout';
import { initialStatus } from '@/sync/bluetooth/status';
import { GetReadyPrompt } from './GetReadyPrompt';
import { SyncScreen } from './SyncScreen';

const mockNavigation = { navigate: jest.fn() };
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => mockNavigation,
  useIsFocused: () => true,
  useFocusEffect: () => {},
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function open(services, content = <SyncScreen />) {
  const { stores } = await createTestTeam({ people: 2, legs: 2 }).phone(0, services);
  render(
    <I18nextProvider i18n={i18n}>
      <UiProvider settings={stores.settings}>
        <StoresContext value={stores}>{screenLayout({ children: content })}</StoresContext>
      </UiProvider>
    </I18nextProvider>,
  );
  await screen.findByText('Internet', {}, { timeout: 60_000 });
  return stores;
}

test('it follows the server: online, offline for days, and signed out', async () => {
  const { cloudStatus } = await open();
  act(() => cloudStatus.setState({ isOnline: true, offlineSince: null, lastSyncAt: RACE_START }));
  expect(screen.getByText('Online')).toBeTruthy();
  expect(screen.getByText('Last synced just now')).toBeTruthy();

  act(() => cloudStatus.setState({ isOnline: false, offlineSince: RACE_START - 2 * DAY_MS }));
  expect(screen.getByText('Offline since Wed 06:00')).toBeTruthy();

  act(() => cloudStatus.setState({ needsSignIn: true }));
  expect(screen.getByText('Sign in to sync')).toBeTruthy();
  fireEvent.press(screen.getByText('Sign in again'));
  expect(mockNavigation.navigate).toHaveBeenCalledWith('SignInAgain');
});

test('it says why location is needed before asking, and offers a way on after a refusal', async () => {
  const bluetooth = {
    needsLocation: true,
    isPermitted: async () => false,
    askPermission: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
  };
  await open({ bluetooth });
  expect(screen.getByText(/only if it has the location permission/)).toBeTruthy();
  expect(bluetooth.askPermission).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByText('Turn on Bluetooth sync')));
  expect(screen.getByText(/Only internet sync is available/)).toBeTruthy();
  expect(!!screen.queryByText('Ask again')).toBe(Platform.OS === 'android');
  fireEvent.press(screen.getByText('Open settings'));
  expect(bluetooth.openSettings).toHaveBeenCalledWith('app');
});

test('with Bluetooth off, sync reads as paused, and only Android offers a page to switch it on', async () => {
  const { bluetooth } = await open();
  act(() => bluetooth.setState({ access: 'granted', status: { ...initialStatus, radio: 'off' } }));
  expect(screen.getByText('Paused until Bluetooth is back')).toBeTruthy();
  expect(!!screen.queryByText('Open settings')).toBe(Platform.OS === 'android');
});

test('Race home says so when the native code is missing', async () => {
  const { bluetooth } = await open({}, [<GetReadyPrompt key="prompt" />, <SyncScreen key="screen" />]);
  act(() => bluetooth.setState({ access: 'broken' }));
  fireEvent.press(screen.getByRole('button', { name: /Bluetooth sync couldn’t start/ }));
  expect(mockNavigation.navigate).toHaveBeenCalledWith('Sync');
  expect(screen.getByText(/Close and reopen Legwork/)).toBeTruthy();
});
