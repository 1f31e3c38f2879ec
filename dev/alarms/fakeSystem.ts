// A phone's alarm and notification services, as expo-notifications and modules/exact-alarms expose them.
// It models their documented behaviour, so it tests the TypeScript above them and none of the Swift or Kotlin.
import type { NotificationChannelInput, NotificationContentInput } from 'expo-notifications';
import { MAX_PENDING_NOTIFICATIONS } from '@/config/alarms';
import type { Clock } from '@/lib/ports';
import { createSignal } from '@/lib/signal';
import type { AlarmAuthorization, ExactAlarmsModule } from '@/services/alarms/nativeModule';

interface NotificationRequest {
  identifier: string;
  content: NotificationContentInput;
  trigger: { date: number; channelId: string };
}

interface SystemAlarm {
  id: string;
  at: number;
  title: string;
  body: string;
}

export function createFakeSystem(platform: 'ios' | 'android', clock: Pick<Clock, 'now'>) {
  const settings = {
    notifications: 'granted' as 'granted' | 'denied' | 'undetermined',
    alarms: 'granted' as AlarmAuthorization,
    /** The user's answer to every permission prompt. */
    promptAnswer: 'granted' as 'granted' | 'denied',
    allowsSound: true,
    allowsFullScreen: true,
    interruptionFilter: 1,
  };
  const requests = new Map<string, NotificationRequest>();
  const alarms = new Map<string, SystemAlarm>();
  const channels = new Map<string, NotificationChannelInput>();
  const notificationTaps = createSignal<void>();

  const listAlarms = () =>
    [...alarms.values()].filter(({ at }) => at > clock.now()).sort((a, b) => a.at - b.at);
  const listNotifications = () =>
    [...requests.values()]
      .filter(({ trigger }) => trigger.date > clock.now())
      .sort((a, b) => a.trigger.date - b.trigger.date);

  const getPermissionsAsync = async () => ({
    granted: settings.notifications === 'granted',
    canAskAgain: settings.notifications === 'undetermined',
    [platform]: { allowsSound: settings.allowsSound, interruptionFilter: settings.interruptionFilter },
  });

  const expoNotifications = {
    getPermissionsAsync,
    async requestPermissionsAsync() {
      if (settings.notifications === 'undetermined') settings.notifications = settings.promptAnswer;
      return getPermissionsAsync();
    },
    async setNotificationChannelAsync(id: string, channel: NotificationChannelInput) {
      if (!channels.has(id)) channels.set(id, { sound: 'default', ...channel });
    },
    getNotificationChannelsAsync: async () => [...channels].map(([id, channel]) => ({ id, ...channel })),
    async scheduleNotificationAsync(request: NotificationRequest) {
      if (request.trigger.date <= clock.now())
        throw new Error(`trigger.date ${request.trigger.date} has passed`);
      requests.set(request.identifier, request);
      const excess = platform === 'ios' ? listNotifications().slice(MAX_PENDING_NOTIFICATIONS) : [];
      for (const { identifier } of excess) requests.delete(identifier);
    },
    cancelScheduledNotificationAsync: async (identifier: string) => void requests.delete(identifier),
    getAllScheduledNotificationsAsync: async () => listNotifications(),
    addNotificationResponseReceivedListener: notificationTaps.subscribe,
  };

  const exactAlarms: ExactAlarmsModule = {
    getAuthorization: async () => settings.alarms,
    async requestAuthorization() {
      if (platform === 'android' || settings.alarms === 'undetermined')
        settings.alarms = settings.promptAnswer;
    },
    async schedule(id, at, title, body) {
      if (settings.alarms !== 'granted') throw new Error(`The alarm authorization is ${settings.alarms}`);
      alarms.set(id, { id, at, title, body });
    },
    cancel: async (id) => void alarms.delete(id),
    listScheduled: async () => (settings.alarms === 'granted' ? listAlarms().map(({ id }) => id) : []),
    canUseFullScreen: async () => settings.allowsFullScreen,
    openFullScreenSettings: async () =>
      void (settings.allowsFullScreen = settings.promptAnswer === 'granted'),
  };

  return {
    settings,
    channels,
    expoNotifications,
    exactAlarms,
    /** Pending system alarms, soonest first. */
    listAlarms,
    /** Pending notifications, soonest first. */
    listNotifications,
    tapNotification: notificationTaps.emit,
    /** Drops everything that is scheduled, as a force-stop does on Android. */
    clearSchedule(): void {
      requests.clear();
      alarms.clear();
    },
  };
}
