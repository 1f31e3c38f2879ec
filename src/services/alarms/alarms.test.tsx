// Against a stand-in for expo-notifications' functions, with the library's own constants.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createAlarmService } from '.';
import { exactAlarms } from './nativeModule';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelsAsync: jest.fn(async () => []),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock('./nativeModule', () => ({
  exactAlarms: process.env.EXPO_OS === 'android' ? { areAllowed: jest.fn(async () => true) } : null,
}));

const isAndroid = Platform.OS === 'android';
const lastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

test('a wake-up is time-sensitive, rings long on a channel that exists, and sounds with the app in front', async () => {
  const at = Math.ceil(Date.now() / 1000) * 1000 + 60_000;
  await createAlarmService().notifier.schedule('wake/1', at - 400, 'Wake up\nExchange 18');
  expect(lastRequest()).toMatchObject({
    identifier: 'wake/1',
    content: { title: 'Wake up', body: 'Exchange 18', sound: 'wake.wav', interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date: at, channelId: 'wake' },
  });
  const audioAttributes = { usage: Notifications.AndroidAudioUsage.ALARM };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    isAndroid
      ? [
          ['wake', { sound: 'wake.wav', audioAttributes }],
          ['prompt', { audioAttributes }],
        ]
      : [],
  );
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('a time that has just passed is moved to where the system will take it', async () => {
  const now = Date.now();
  await createAlarmService().notifier.schedule('leave/1', now - 1, 'Leave now');
  expect(lastRequest().trigger.date).toBeGreaterThan(now + 1000);
  expect(lastRequest()).toMatchObject({ content: { sound: true }, trigger: { channelId: 'prompt' } });
});

test('a permission that was never asked for is told from one that was refused', async () => {
  const { findObstacles } = createAlarmService();
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  expect(await findObstacles()).toEqual(['unasked']);
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  });
  expect(await findObstacles()).toEqual(['blocked']);
});

test('whatever would silence or delay an alarm is found', async () => {
  const { findObstacles } = createAlarmService();
  const quiet = { importance: Notifications.AndroidImportance.LOW, sound: 'default' };
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getNotificationChannelsAsync.mockResolvedValue([{ id: 'sync', ...quiet }]);
  expect(await findObstacles()).toEqual([]);

  const details = isAndroid ? { android: { interruptionFilter: 3 } } : { ios: { allowsSound: false } };
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, ...details });
  Notifications.getNotificationChannelsAsync.mockResolvedValue([{ id: 'wake', ...quiet }]);
  exactAlarms?.areAllowed.mockResolvedValue(false);
  expect(await findObstacles()).toEqual(isAndroid ? ['silent', 'late', 'doNotDisturb'] : ['silent']);
});
