// Main flows, driven through the navigator and the screens under each phone's preset.
import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { enterText, press, renderApp, runAndSettle } from '@dev/testing/renderApp';
import { createTestTeam } from '@dev/testing/testTeam';

async function renderCaptainApp() {
  const phone = await createTestTeam({ people: 2, legs: 4 }).phone(0);
  await renderApp(phone);
  return phone;
}

const listRunnerNames = ({ team }) => team.legs.map(({ runnerId }) => team.membersById.get(runnerId).name);

afterEach(() => jest.useRealTimers());

describe('My fitness', () => {
  async function openFitness() {
    const phone = await renderCaptainApp();
    await press('Settings');
    await press('My fitness');
    return { getFitness: () => phone.stores.team.getState().me.fitness };
  }

  test('saves a typed effort and closes', async () => {
    const { getFitness } = await openFitness();
    await enterText('Distance', '5');
    await enterText('Time', '2400');
    await press('Save');
    expect(getFitness()).toMatchObject({ distanceKm: 5, durationSec: 1440 });
    expect(screen.queryByLabelText('Time')).toBeNull();
  });

  test('announces an impossible pace and stores nothing', async () => {
    const { getFitness } = await openFitness();
    await enterText('Distance', '2');
    await enterText('Time', '400');
    await press('Save');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Time: That pace is too fast/),
    );
    expect(getFitness()).toMatchObject({ distanceKm: 10, durationSec: 3000 });
  });

  test('asks before it discards typed text', async () => {
    await openFitness();
    await enterText('Time', '4800');
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    await press('Discard');
    expect(screen.queryByLabelText('Time')).toBeNull();
  });

  test('slides up, and is dismissed by a swipe down', async () => {
    await openFitness();
    expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props).toMatchObject({
      stackAnimation: 'slide_from_bottom',
      swipeDirection: 'vertical',
    });
  });

  test('recognizes that swipe only near its title bar', async () => {
    await openFitness();
    const { gestureResponseDistance } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props;
    expect(gestureResponseDistance).toEqual({ bottom: 96 });
  });

  test('covers the position of Save on the next screen, so that a second tap presses nothing', async () => {
    await openFitness();
    await enterText('Time', '4800');
    fireEvent(screen.getByText('Save'), 'touchStart', { nativeEvent: { pageX: 340, pageY: 80 } });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await press('Save');
    expect(screen.getByTestId('double-tap-guard')).toHaveStyle({ left: 308, top: 48, width: 64, height: 64 });
    await runAndSettle(() => jest.advanceTimersByTime(400));
    expect(screen.queryByTestId('double-tap-guard')).toBeNull();
  });
});

test.each([
  { path: ['Drive times'], exitLabel: 'Close', swipeDirection: 'vertical' },
  { path: [/^Record/, 'Fix a time'], exitLabel: 'Back', swipeDirection: 'horizontal' },
])(
  'a form with $exitLabel is dismissed by a $swipeDirection swipe',
  async ({ path, exitLabel, swipeDirection }) => {
    await renderCaptainApp();
    for (const label of path) await press(label);
    const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
    expect(within(topScreen).getByLabelText(exitLabel)).toBeOnTheScreen();
    expect(topScreen.props).toMatchObject({ swipeDirection });
  },
);

test('a leg is assigned to another runner with two taps', async () => {
  const phone = await renderCaptainApp();
  await press('Roster');
  await press(/^Leg 3,/);
  await press('Runner 2');
  expect(listRunnerNames(phone)).toEqual(['Runner 1', 'Runner 2', 'Runner 2', 'Runner 2']);
});

test('a leg is moved down the course with its arrow', async () => {
  const phone = await renderCaptainApp();
  await press('Course');
  await press(/tools/i);
  await press('Reorder legs');
  await press('Move leg 3 down');
  expect(listRunnerNames(phone)).toEqual(['Runner 1', 'Runner 2', 'Runner 2', 'Runner 1']);
});

if (Platform.OS === 'android')
  test('the navigation bar has light icons under the recorder in the light theme', async () => {
    const getIconStyle = () => screen.UNSAFE_getAllByType('NavigationBar').at(-1).props.style;
    await renderCaptainApp();
    expect(getIconStyle()).toBe('dark');
    await press(/^Record/);
    expect(getIconStyle()).toBe('light');
  });
