// What only a phone does while signing in. The SDK is real, and its requests are caught before the network.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createCloudService } from '@/services/cloud';
import { createMemoryHost } from '@dev/testing/memoryHost';
import { createVirtualClock } from '@dev/testing/virtualClock';
import { createApp } from '../../../App';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('a code is asked for uncached, is offered by autofill, and Android’s back button returns to the address', async () => {
  const isAndroid = Platform.OS === 'android';
  globalThis.fetch = jest.fn(async () => new Response('{}'));
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  const App = createApp({
    ...createMemoryHost(createVirtualClock(0), 1),
    cloud: createCloudService({ url: 'http://127.0.0.1', publishableKey: 'key' }),
  });
  render(<App />);
  fireEvent.changeText(
    await screen.findByLabelText('E-mail address', {}, { timeout: 15_000 }),
    'sam@example.com',
  );
  fireEvent.press(screen.getByText('Send me a code'));

  const box = await screen.findByLabelText('Sign-in code', {}, { timeout: 15_000 });
  expect(box.props.autoComplete).toBe(isAndroid ? 'email-otp' : 'one-time-code');
  const [[url, { headers }]] = fetch.mock.calls;
  expect([url, headers.get('apikey'), headers.get('Cache-Control')]).toEqual([
    'http://127.0.0.1/auth/v1/otp',
    'key',
    'no-store',
  ]);

  if (isAndroid) act(() => expect(backListeners.mock.lastCall[1]()).toBe(true));
  else fireEvent.press(screen.getByText('Use another address'));
  expect(screen.getByLabelText('E-mail address').props.value).toBe('sam@example.com');
});
