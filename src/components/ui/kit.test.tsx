import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '@/i18n';
import { Avatar } from './Disc';
import { CrashBoundary } from './Fallbacks';
import { Text } from './Text';

test('a crash shows its cause with no stores, and trying again brings the app back', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Lost a shoe');
    return <Text>Running</Text>;
  }
  render(
    <I18nextProvider i18n={i18n}>
      <CrashBoundary>
        <Fragile />
      </CrashBoundary>
    </I18nextProvider>,
  );
  expect(screen.getByText('Error: Lost a shoe')).toBeOnTheScreen();
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Running')).toBeOnTheScreen();
});

test.each([
  ['élodie van der berg', 'ÉB'],
  ['🏃 Sam', 'S'],
  ['=Jo (driver)', 'JD'],
])('the initials of %s are %s', (name, initials) => {
  render(<Avatar name={name} />);
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
