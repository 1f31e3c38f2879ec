// The parts of an update that only a phone has: the addressed text and the camera.
import { screen } from '@testing-library/react-native';
import { sendSMSAsync } from 'expo-sms';
import { press, renderApp, runAndSettle } from '@dev/testing/renderApp';
import { createTestTeam } from '@dev/testing/testTeam';
import { MINUTE_MS } from '@/lib/time';
import { createUpdateCode } from '@/store/updates';

jest.mock('expo-sms', () => ({ isAvailableAsync: async () => true, sendSMSAsync: jest.fn() }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }],
}));

async function createVans() {
  const fixture = createTestTeam({ people: 4, legs: 4 });
  for (const index of [3, 2]) {
    const set = { phone: `555 010${index}`, note: '' };
    fixture.signer.sign([{ table: 'contacts', id: fixture.credentials[index].memberId, set }]);
  }
  const [sender, receiver] = [await fixture.phone(0), await fixture.phone(2)];
  await fixture.clock.advance(40 * MINUTE_MS);
  await sender.save([fixture.record(1, fixture.clock.now())]);
  return { sender, receiver };
}

async function scanCode(phone, data) {
  await renderApp(phone);
  await press(/^Text update/);
  await press('Scan a QR code');
  await runAndSettle(() => screen.UNSAFE_getByType('CameraView').props.onBarcodeScanned({ data }));
}

test('the text is addressed to the lead of the other van', async () => {
  await renderApp((await createVans()).sender);
  await press(/^Text update/);
  await press('Tell van 2');
  expect(sendSMSAsync).toHaveBeenCalledWith('555 0102', expect.stringContaining(' legwork://u/'));
});

test('a scanned update is applied', async () => {
  const { sender, receiver } = await createVans();
  await scanCode(receiver, (await createUpdateCode(sender.stores)).text);
  await screen.findByText('Update applied');
  expect(receiver.team.records).toEqual(sender.team.records);
});

test('another QR code is reported, and scanning goes on', async () => {
  await scanCode((await createVans()).receiver, 'https://example.com/menu');
  expect(screen.getByText('That code is not a Legwork update.')).toBeTruthy();
});
