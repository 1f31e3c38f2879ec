// Alarms as local notifications: no vendor, no token and no network.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n';
import { SECOND_MS } from '@/lib/time';
import { mustWakeSleeper } from '@/projection/alarms';
import type { PushNotifier } from './types';

/** A wake-up rings for as long as iOS allows; the rest chime once. Android fixes a channel's sound for good. */
export const channels = {
  wake: { id: 'wake', sound: 'wake.wav', buzzes: 12 },
  prompt: { id: 'prompt', sound: undefined, buzzes: 2 },
} as const;

/** Android drops a time that has passed, and iOS refuses it. */
const LEAST_NOTICE_MS = 2000;

/** iOS rounds down to the second, and an alarm that rang before its time could be set, and ring, again. */
const ringTime = (at: number) =>
  Math.ceil(Math.max(at, Date.now() + LEAST_NOTICE_MS) / SECOND_MS) * SECOND_MS;

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const { id, sound, buzzes } of Object.values(channels))
    await Notifications.setNotificationChannelAsync(id, {
      name: i18n.t(`alarms.channel.${id}`),
      importance: Notifications.AndroidImportance.MAX,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      // The alarm volume stays up when the ringer is silenced.
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      vibrationPattern: Array.from({ length: buzzes }, () => [400, 800]).flat(),
      ...(sound && { sound }),
    });
}

export function createLocalNotifier(): PushNotifier {
  // Without a handler, an alarm that falls due while the app is in front is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let hasChannels = false;
  async function prepare(): Promise<void> {
    if (!hasChannels) await createChannels();
    hasChannels = true;
  }

  return {
    async register() {
      await prepare();
      const ios = { allowAlert: true, allowSound: true };
      return (await Notifications.requestPermissionsAsync({ ios, android: {} })).granted;
    },

    async schedule(id, at, text) {
      await prepare();
      const [title, ...lines] = text.split('\n');
      const channel = mustWakeSleeper(id) ? channels.wake : channels.prompt;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body: lines.join('\n'),
          sound: channel.sound ?? true,
          interruptionLevel: 'timeSensitive',
          priority: Notifications.AndroidNotificationPriority.MAX,
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: ringTime(at),
          channelId: channel.id,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  };
}
