import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { haptics } from './haptics';
import { getSystemUnits } from './units';

jest.mock('expo-localization');
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

test.each([
  ['us', 'US', 'imperial'],
  [null, 'US', 'imperial'],
  ['metric', 'US', 'metric'],
  [null, 'GB', 'metric'],
])('measurement system %s in region %s starts in %s units', (measurementSystem, regionCode, expected) => {
  getLocales.mockReturnValue([{ measurementSystem, regionCode }]);
  expect(getSystemUnits()).toBe(expected);
});

test('a tap uses the system’s key effect on Android, and a light impact on iOS', () => {
  haptics.tap();
  const calls = [Haptics.performAndroidHapticsAsync.mock.calls, Haptics.impactAsync.mock.calls];
  expect(calls).toEqual(Platform.OS === 'android' ? [[['virtual-key']], []] : [[], [['light']]]);
});
