import { fireEvent, render, screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';
import { I18nextProvider } from 'react-i18next';
import { Modal, Platform } from 'react-native';
import { i18n } from '@/i18n';
import { Avatar } from './Disc';
import { CrashBoundary } from './Fallbacks';
import { PickerSheet } from './Sheet';
import { Text } from './Text';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;

test('a crash shows its cause with no stores, and trying again brings the app back', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Lost a shoe');
    return <Text>Running</Text>;
  }
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
    { wrapper },
  );
  expect(screen.getByText('Error: Lost a shoe')).toBeOnTheScreen();
  expect(hide).toHaveBeenCalled();
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Running')).toBeOnTheScreen();
});

test('a sheet gives its pick once, and on iOS only when it has gone', async () => {
  const [onPick, onClose] = [jest.fn(), jest.fn()];
  const options = [{ value: 'export', label: 'Export' }];
  render(<PickerSheet title="Tools" options={options} onPick={onPick} onClose={onClose} />, { wrapper });
  fireEvent.press(await screen.findByText('Export'));
  if (Platform.OS === 'ios') {
    expect(onPick).not.toHaveBeenCalled();
    screen.UNSAFE_getByType(Modal).props.onDismiss();
  }
  expect(onPick.mock.calls).toEqual([['export']]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['élodie van der berg', 'ÉB'],
  ['🏃 Sam', 'S'],
  ['=Jo (driver)', 'JD'],
])('the initials of %s are %s', (name, initials) => {
  render(<Avatar name={name} />);
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
