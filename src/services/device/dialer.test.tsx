import { Linking } from 'react-native';
import { openDialer } from './dialer';

test.each([
  ['tel', '(503) 555-0142', 'tel:5035550142'],
  ['sms', '+1 503.555.0142', 'sms:+15035550142'],
  ['tel', '+44 (0)20 7946 0958', 'tel:+442079460958'],
])('%s to %s opens %s', async (scheme, phone, expectedUrl) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openDialer(scheme, phone);
  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});
