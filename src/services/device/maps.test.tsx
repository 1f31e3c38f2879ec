import { Linking, Platform } from 'react-native';
import { openInMaps } from './maps';

test('a place opens in the phone’s own maps app, its name kept as text', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  expect(await openInMaps(45.5, -122.25, 'Café & Mill (north)')).toBe(true);
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps://?ll=45.5,-122.25&q=Caf%C3%A9%20%26%20Mill%20north',
      android: 'geo:45.5,-122.25?q=45.5,-122.25(Caf%C3%A9%20%26%20Mill%20north)',
    }),
  );
});

test('a phone with no maps app says so', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  expect(await openInMaps(45.5, -122.25, 'Mill')).toBe(false);
});
