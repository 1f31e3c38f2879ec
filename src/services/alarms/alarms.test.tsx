// The real stores and the shipped alarm service, over a fake of expo-notifications and of the native module.
import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { createFakeSystem } from '@dev/alarms/fakeSystem';
import { createMemoryHost } from '@dev/testing/memoryHost';
import { press, renderApp } from '@dev/testing/renderApp';
import { bootPhone, createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import { mustWakeSleeper } from '@/raceDay/alarms';
import { createAlarmService } from '.';
import { exactAlarms } from './nativeModule';

jest.mock('expo-notifications', () => ({
  __esModule: true,
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
}));
jest.mock('./nativeModule', () => ({ exactAlarms: {} }));

const isIos = Platform.OS === 'ios';
const CHAIN_OFFSETS_SEC = isIos ? [0, 30, 60, 90, 120, 150] : [0];

/** The phone of van 2's second runner, who sleeps until exchange 6. `settings` are the system's. */
async function createFixture(settings = {}, plan = undefined) {
  const team = createTestTeam(plan);
  const { clock } = team;
  const system = createFakeSystem(Platform.OS, clock);
  Object.assign(system.settings, settings);
  Object.assign(jest.requireMock('expo-notifications'), system.expoNotifications);
  Object.assign(exactAlarms, system.exactAlarms);
  AppState.addEventListener.mockClear();

  const { host } = await team.phone(7);
  const fixture = {
    clock,
    system,
    getStore: () => fixture.phone.stores.alarms.getState(),
    /** Starts the app again on the same storage. The earlier run gets no further event. */
    async restartApp() {
      const { foreground, setForeground } = createMemoryHost(clock, 1);
      fixture.phone = await bootPhone({
        ...host,
        foreground,
        setForeground,
        alarms: createAlarmService(host),
      });
      await clock.advance(0);
    },
    async openApp() {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
      fixture.phone.host.setForeground(true);
      await clock.advance(0);
    },
    async setWakeLead(wakeLeadMin) {
      await fixture.phone.stores.settings.getState().change({ wakeLeadMin });
      await clock.advance(0);
    },
    getWakeUp: () => fixture.getStore().scheduled.find(({ kind }) => kind === 'wake'),
    /** The times of the pending notifications of the alarm `id`. */
    listNotificationTimes: (id) =>
      system
        .listNotifications()
        .filter(({ identifier }) => identifier.split('#')[0] === id)
        .map(({ trigger }) => trigger.date),
  };
  await fixture.restartApp();
  return fixture;
}

const roundUpToSecond = (at) => Math.ceil(at / SECOND_MS) * SECOND_MS;
const getChainTimes = (at) => CHAIN_OFFSETS_SEC.map((offset) => roundUpToSecond(at) + offset * SECOND_MS);

describe('with system alarms allowed', () => {
  test('a wake-up is a system alarm, and no notification', async () => {
    const { system, getWakeUp, listNotificationTimes } = await createFixture();
    const { id, at, delivery } = getWakeUp();
    expect(delivery).toBe('systemAlarm');
    expect(system.listAlarms()).toContainEqual({
      id,
      at: roundUpToSecond(at),
      title: expect.stringMatching(/^Wake up: leave by/),
      body: expect.stringContaining('Exchange 6'),
    });
    expect(listNotificationTimes(id)).toEqual([]);
  });

  test('an alarm for someone who is awake is one time-sensitive notification', async () => {
    const { system, getStore, listNotificationTimes } = await createFixture();
    const { id, at } = getStore().scheduled.find((alarm) => !mustWakeSleeper(alarm.id));
    expect(listNotificationTimes(id)).toEqual([roundUpToSecond(at)]);
    expect(system.listNotifications()[0]).toMatchObject({
      content: { sound: true, interruptionLevel: 'timeSensitive' },
      trigger: { channelId: 'prompt' },
    });
  });

  test('a moved wake-up replaces its system alarm', async () => {
    const { system, getWakeUp, setWakeLead } = await createFixture();
    const { id, at } = getWakeUp();
    await setWakeLead(30);
    const times = system.listAlarms().flatMap((alarm) => (alarm.id === id ? alarm.at : []));
    expect(times).toEqual([roundUpToSecond(at) - 10 * MINUTE_MS]);
  });

  test('a time that has just passed is moved to where the system accepts it', async () => {
    const { phone, listNotificationTimes } = await createFixture();
    await phone.host.alarms.notifier.schedule('leave/1', RACE_START - 1, 'Leave now');
    expect(listNotificationTimes('leave/1')).toEqual([RACE_START + 2 * SECOND_MS]);
  });

  test('a notification sounds while the app is in the foreground', async () => {
    await createFixture();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  test('the test alarm is a system alarm, and survives an update of the plan', async () => {
    const { system, getStore, setWakeLead } = await createFixture();
    await getStore().ringTest();
    await setWakeLead(30);
    expect(system.listAlarms()[0]).toMatchObject({ title: 'Test alarm', at: RACE_START + 5 * SECOND_MS });
  });
});

describe('the fallback to notifications', () => {
  test('applies when system alarms are denied', async () => {
    const { system, getWakeUp, listNotificationTimes } = await createFixture({ alarms: 'denied' });
    const { id, at, delivery } = getWakeUp();
    expect(delivery).toBe('notification');
    expect(listNotificationTimes(id)).toEqual(getChainTimes(at));
    expect(system.listNotifications().find(({ identifier }) => identifier === id)).toMatchObject({
      content: { sound: 'wake.wav' },
      trigger: { channelId: 'wake' },
    });
  });

  test.each([
    ['throws', async () => Promise.reject(new Error('maximumLimitReached'))],
    ['drops the alarm silently', async (id) => exactAlarms.cancel(id)],
  ])('applies when the module %s, and the earlier system alarm is gone', async (_, schedule) => {
    const { system, getWakeUp, setWakeLead, listNotificationTimes } = await createFixture();
    exactAlarms.schedule = schedule;
    await setWakeLead(30);
    const { id, at } = getWakeUp();
    expect(listNotificationTimes(id)).toEqual(getChainTimes(at));
    expect(system.listAlarms().map((alarm) => alarm.id)).not.toContain(id);
  });

  test('moves with the wake-up', async () => {
    const { getWakeUp, setWakeLead, listNotificationTimes } = await createFixture({ alarms: 'denied' });
    const { id, at } = getWakeUp();
    await setWakeLead(30);
    expect(listNotificationTimes(id)).toEqual(getChainTimes(at - 10 * MINUTE_MS));
  });

  test('is replaced by a system alarm once the user allows those', async () => {
    const { system, getWakeUp, openApp, listNotificationTimes } = await createFixture({ alarms: 'denied' });
    system.settings.alarms = 'granted';
    await openApp();
    expect(getWakeUp().delivery).toBe('systemAlarm');
    expect(listNotificationTimes(getWakeUp().id)).toEqual([]);
  });

  test('replaces the system alarms when the user revokes those', async () => {
    const { system, getWakeUp, restartApp } = await createFixture();
    system.settings.alarms = 'denied';
    await restartApp();
    expect(getWakeUp().delivery).toBe('notification');
    expect(system.listAlarms()).toEqual([]);
  });

  test('stays within 64 notifications in a long race, and is topped up', async () => {
    const fixture = await createFixture({ alarms: 'denied' }, { legs: 360 });
    await fixture.clock.advance(DAY_MS);
    await fixture.openApp();
    await fixture.getStore().ringTest();
    const { scheduled } = fixture.getStore();
    expect(scheduled.length).toBeGreaterThan(15);
    expect(fixture.listNotificationTimes(scheduled.at(-1).id)).not.toEqual([]);
    expect(fixture.system.listNotifications().length).toBeLessThanOrEqual(64);
    expect(fixture.phone.noticeTexts()).toEqual([expect.stringContaining('It rings in 5 seconds')]);
  });
});

describe.each(['granted', 'denied'])('with system alarms %s', (alarms) => {
  const listPending = (system) => [...system.listAlarms(), ...system.listNotifications()];

  test.each([
    ['turning alarms off', ({ stores }) => stores.alarms.getState().turnOff()],
    ['switching team', ({ stores }) => stores.team.getState().close()],
    ['signing out', ({ stores, replica }) => stores.team.getState().forget(replica.credentials.teamId)],
  ])('nothing is pending after %s', async (_, action) => {
    const { system, phone, clock } = await createFixture({ alarms });
    expect(listPending(system)).not.toEqual([]);
    await action(phone);
    await clock.advance(0);
    expect(listPending(system)).toEqual([]);
  });

  test('starting after a reboot that kept the alarms doubles none', async () => {
    const { system, restartApp } = await createFixture({ alarms });
    const expected = listPending(system);
    await restartApp();
    expect(listPending(system)).toEqual(expected);
  });

  test('starting after the system lost the alarms schedules them again', async () => {
    const { system, restartApp } = await createFixture({ alarms });
    const expected = listPending(system);
    system.clearSchedule();
    await restartApp();
    expect(listPending(system)).toEqual(expected);
  });

  test('a wake-up that version 1.0.0 scheduled is replaced, not doubled', async () => {
    const { system, getWakeUp, restartApp } = await createFixture({ alarms });
    const expected = listPending(system);
    const { id, at } = getWakeUp();
    system.clearSchedule();
    await Notifications.scheduleNotificationAsync({ identifier: id, content: {}, trigger: { date: at } });
    await restartApp();
    expect(listPending(system)).toEqual(expected);
  });

  test('a background launch that cannot read storage cancels nothing', async () => {
    const { system, clock } = await createFixture({ alarms });
    const expected = listPending(system);
    const lockedHost = createMemoryHost(clock, 'locked');
    lockedHost.setForeground(false);
    await bootPhone({ ...lockedHost, alarms: createAlarmService(lockedHost) });
    await clock.advance(MINUTE_MS);
    expect(listPending(system)).toEqual(expected);
  });

  test('a notification that is in neither the plan nor the ledger is cancelled', async () => {
    const { restartApp, listNotificationTimes } = await createFixture({ alarms });
    const trigger = { date: RACE_START + DAY_MS };
    await Notifications.scheduleNotificationAsync({ identifier: 'wake/old', content: {}, trigger });
    await restartApp();
    expect(listNotificationTimes('wake/old')).toEqual([]);
  });
});

describe('permissions', () => {
  test.each([
    ['undetermined', 'unasked'],
    ['denied', 'blocked'],
  ])(
    'notifications that are %s are the obstacle "%s", and nothing is scheduled',
    async (notifications, expected) => {
      const { getStore } = await createFixture({ notifications });
      expect(getStore()).toMatchObject({ obstacles: [expected], scheduled: [] });
    },
  );

  test('every setting that would silence, delay or hide an alarm is found', async () => {
    const { system, getStore, openApp } = await createFixture();
    expect(getStore().obstacles).toEqual([]);
    const settings = { alarms: 'denied', allowsSound: false, allowsFullScreen: false, interruptionFilter: 3 };
    Object.assign(system.settings, settings);
    system.channels.set('wake', { importance: Notifications.AndroidImportance.LOW });
    await openApp();
    expect(getStore().obstacles).toEqual(
      isIos ? ['silent', 'needsRinger'] : ['silent', 'late', 'noFullScreen', 'doNotDisturb'],
    );
  });
});

describe('Race home', () => {
  const WARNING = isIos ? /Turn the ringer on/ : /only a notification/;

  test('says that a system alarm is set, with no warning', async () => {
    await renderApp((await createFixture()).phone);
    expect(screen.getByText('Your alarm is set')).toBeOnTheScreen();
    expect(screen.queryByText(WARNING)).toBeNull();
  });

  test('warns about a notification until the user allows system alarms', async () => {
    await renderApp((await createFixture({ alarms: isIos ? 'undetermined' : 'denied' })).phone);
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
    await press(isIos ? 'Let them ring on silent' : 'Allow exact alarms');
    expect(screen.queryByText(WARNING)).toBeNull();
  });

  test('does not say that an alarm is set until the system lists it', async () => {
    const fixture = await createFixture({ alarms: 'denied' });
    const mockedLibrary = jest.requireMock('expo-notifications');
    fixture.system.clearSchedule();
    mockedLibrary.scheduleNotificationAsync = async () => {};
    await fixture.openApp();
    await renderApp(fixture.phone);
    expect(screen.getByText('No alarm is set for then')).toBeOnTheScreen();
    expect(screen.getByText(/wouldn’t set an alarm/)).toBeOnTheScreen();

    Object.assign(mockedLibrary, fixture.system.expoNotifications);
    await act(() => fixture.clock.advance(MINUTE_MS));
    expect(screen.getByText('Your alarm is set')).toBeOnTheScreen();
  });
});

if (isIos) {
  describe('on iOS 26', () => {
    test('turning alarms on asks for notifications and for AlarmKit', async () => {
      const fixture = await createFixture({ notifications: 'undetermined', alarms: 'undetermined' });
      await fixture.getStore().turnOn();
      await fixture.clock.advance(0);
      expect(fixture.getWakeUp().delivery).toBe('systemAlarm');
    });

    test('an upgraded phone keeps its wake-up, and is not prompted at launch', async () => {
      const { system, getWakeUp } = await createFixture({ alarms: 'undetermined' });
      expect(getWakeUp().delivery).toBe('notification');
      expect(system.settings.alarms).toBe('undetermined');
    });

    test('after a denial the fix opens the app’s settings', async () => {
      const { getStore } = await createFixture({ alarms: 'denied' });
      await getStore().removeObstacle('needsRinger');
      expect(Linking.openSettings).toHaveBeenCalled();
    });
  });

  describe('before iOS 26, a ringing chain', () => {
    async function startRinging() {
      const fixture = await createFixture({ alarms: 'unsupported' });
      const { id, at } = fixture.getWakeUp();
      await fixture.clock.advance(at + 45 * SECOND_MS - RACE_START);
      return { ...fixture, countRepeats: () => fixture.listNotificationTimes(id).length };
    }

    test.each([
      ['the app is opened', ({ openApp }) => openApp()],
      ['its notification is tapped', ({ system }) => system.tapNotification()],
    ])('stops when %s, and later chains stay whole', async (_, action) => {
      const fixture = await startRinging();
      const pendingCount = fixture.system.listNotifications().length;
      await action(fixture);
      await fixture.clock.advance(0);
      expect(fixture.countRepeats()).toBe(0);
      expect(fixture.system.listNotifications().length).toBeGreaterThanOrEqual(pendingCount - 4);
    });

    test('continues when iOS launches the app in the background', async () => {
      const { restartApp, countRepeats } = await startRinging();
      await restartApp();
      expect(countRepeats()).toBe(4);
    });
  });
} else {
  test('Race home warns about Do Not Disturb beside a system alarm', async () => {
    await renderApp((await createFixture({ interruptionFilter: 3 })).phone);
    expect(screen.getByText(/Do Not Disturb is on/)).toBeOnTheScreen();
  });

  test('the channels use the alarm stream, and the one for a ringing system alarm has no sound', async () => {
    const { system } = await createFixture();
    const audioAttributes = { usage: Notifications.AndroidAudioUsage.ALARM };
    expect(Object.fromEntries(system.channels)).toMatchObject({
      wake: { sound: 'wake.wav', audioAttributes },
      prompt: { sound: 'default', audioAttributes },
      ringing: { sound: null },
    });
  });
}
