// The whole app under a phone's preset, where modules resolve as they do on that phone and not as on the web.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { screensWhen } from '@/navigation/routes';
import { createMemoryHost } from '@dev/testing/memoryHost';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { createVirtualClock } from '@dev/testing/virtualClock';
import { createApp } from './App';

let mockNavigator;
let mockIsSignedIn;
jest.mock('@/navigation/useIncomingContent', () => ({
  useIncomingContent: (navigator) => void (mockNavigator = navigator),
}));
jest.mock('@/hooks/useAccount', () => ({
  ...jest.requireActual('@/hooks/useAccount'),
  useIsSignedIn: () => mockIsSignedIn,
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: async () => {},
}));

const fixture = createTestTeam({
  people: 4,
  legs: [{}, { gainM: 40, profile: [10, 50, 20], typedTempC: 25 }, {}, {}],
});
fixture.signer.sign([fixture.record(1, RACE_START + 2_400_000)], fixture.credentials[1]);
const params = { legId: fixture.legId(2), memberId: fixture.credentials[1].memberId, exchangeNumber: 1 };

let complaints;
beforeAll(() => fixture.clock.advance(4_800_000));
beforeEach(() => {
  mockIsSignedIn = false;
  complaints = [];
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
});
// Lists draw further rows on timers of their own, which no test can wrap.
afterEach(() => expect(complaints.filter((text) => !text.includes('not wrapped in act'))).toEqual([]));

async function launch(host, firstText) {
  const App = createApp(host);
  render(<App />);
  await screen.findByText(firstText, {}, { timeout: 15_000 });
}

const emptyPhone = () => createMemoryHost(createVirtualClock(RACE_START), 1);

const launchers = {
  signedOut: () => launch(emptyPhone(), 'Try a practice race'),
  choosingTeam: () => (mockIsSignedIn = true) && launch(emptyPhone(), 'Your teams'),
  inTeam: async () => launch((await fixture.phone(0)).host, 'Record a handoff'),
};

const routes = Object.entries(screensWhen).flatMap(([when, screens]) =>
  Object.keys(screens).map((name) => [name, when]),
);

test.each(routes.filter(([name]) => name !== 'Tabs'))('%s renders', async (name, when) => {
  await launchers[when]();
  await act(async () => mockNavigator.navigate(name, params));
  expect(mockNavigator.getCurrentRoute().name).toBe(name);
  expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
});

test.each(['Pace', 'Course', 'Roster', 'Settings'])('the %s tab renders', async (name) => {
  await launchers.inTeam();
  await act(async () => mockNavigator.navigate('Tabs', { screen: name }));
  expect(screen.getAllByRole('heading', { name: new RegExp(name) }).length).toBeGreaterThan(0);
});

test('a tap in the practice race is recorded with a haptic, on a screen that is kept awake', async () => {
  await launchers.signedOut();
  fireEvent.press(screen.getByText('Try a practice race'));
  fireEvent.press(await screen.findByText('Record a handoff', {}, { timeout: 15_000 }));
  fireEvent.press(await screen.findByText('Handoff now'));
  await screen.findByText(/Exchange 4 recorded at/);
  expect(notificationAsync).toHaveBeenCalledWith('success');
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});
