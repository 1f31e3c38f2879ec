import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Dimensions, Modal } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { i18n } from '@/i18n';
import { Banner } from './Banner';
import { useConfirm } from './Confirm';
import { Dialog } from './Dialog';
import { Avatar } from './Disc';
import { CrashBoundary } from './Fallbacks';
import { Field } from './Field';
import { SwitchRow } from './List';
import { PickerSheet } from './Sheet';
import { Text } from './Text';
import { TitleBar } from './TitleBar';
import { UiProvider } from './UiProvider';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
const KitWrapper = ({ children }) => wrapper({ children: <UiProvider>{children}</UiProvider> });

async function renderInKit(element) {
  render(element, { wrapper: KitWrapper });
  await screen.findAllByText(/./, {}, { timeout: 30_000 });
}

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

describe('overlays', () => {
  const options = [{ value: 'export', label: 'Export' }];
  const createDialog = (title, onClose) => (
    <Dialog key={title} title={title} actions={[]} onClose={onClose} />
  );

  test('a sheet closes and gives its pick once', async () => {
    const [onPick, onClose] = [jest.fn(), jest.fn()];
    await renderInKit(<PickerSheet title="Tools" options={options} onPick={onPick} onClose={onClose} />);
    fireEvent.press(screen.getByText('Export'));
    expect(onPick.mock.calls).toEqual([['export']]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a sheet that is dragged down closes', async () => {
    const onClose = jest.fn();
    await renderInKit(<PickerSheet title="Tools" options={options} onClose={onClose} />);
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 0 }, { translationY: 150 }]);
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1), { timeout: 10_000 });
  });

  test('one dialog replaces another in one commit, with no native modal', async () => {
    await renderInKit(createDialog('First'));
    screen.rerender(createDialog('Second'));
    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual(['Second']);
    expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  });

  test('the screen is hidden from screen readers only while a dialog is open', async () => {
    await renderInKit([<Text key="page">Page</Text>, createDialog('Question')]);
    expect(screen.queryByText('Page')).toBeNull();
    screen.rerender(<Text>Page</Text>);
    expect(screen.getByText('Page')).toBeOnTheScreen();
  });

  test('the view that a dialog hides is never flattened, so its screens keep their native parent', async () => {
    await renderInKit(<Text>Page</Text>);
    expect(screen.UNSAFE_getByProps({ 'aria-hidden': false }).props.collapsable).toBe(false);
  });

  test('the back button closes a dialog, and goes no further', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderInKit(createDialog('Question', onClose));
    expect(addListener.mock.lastCall[1]()).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a confirmation that another replaces is declined', async () => {
    const { result } = renderHook(useConfirm, { wrapper: KitWrapper });
    await waitFor(() => expect(result.current).not.toBeNull());
    let firstAnswer;
    act(() => void (firstAnswer = result.current({ title: 'First', confirmLabel: 'Yes' })));
    act(() => void result.current({ title: 'Second', confirmLabel: 'Yes' }));
    expect(await firstAnswer).toBe(false);
  });
});

test('a switch has its row’s title as its native name', async () => {
  await renderInKit(<SwitchRow title="Notifications" value onChange={() => {}} />);
  expect(screen.getByLabelText('Notifications').props.accessibilityLabel).toBe('Notifications');
});

test.each([
  ['a field’s error', <Field key="field" label="Time" error="Too fast" />, 'Time: Too fast'],
  ['an error banner', <Banner key="banner" tone="error" text="No signal" />, 'No signal'],
])('%s is announced', async (_, element, expected) => {
  await renderInKit(element);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expected);
});

test.each([
  [1, ['Temperatures', 'Save']],
  [2, ['Save', 'Temperatures']],
])('at font scale %i the title bar reads %j', async (fontScale, expected) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await renderInKit(<TitleBar title="Temperatures" action={<Text>Save</Text>} />);
  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(expected);
});

test.each([
  ['élodie van der berg', 'ÉB'],
  ['🏃 Sam', 'S'],
  ['=Jo (driver)', 'JD'],
])('the initials of %s are %s', (name, initials) => {
  render(<Avatar name={name} />);
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
