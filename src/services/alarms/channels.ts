// Android's notification channels. A channel's sound cannot be changed once the channel exists.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n';

export const WAKE_SOUND = 'wake.wav';

const createVibrationPattern = (pulseCount: number) =>
  Array.from({ length: pulseCount }, () => [400, 800]).flat();

/** `modules/exact-alarms` posts to `ringing`, whose sound it plays itself, and to `wake` if that fails. */
const channels = [
  { id: 'wake', sound: WAKE_SOUND, vibrationPattern: createVibrationPattern(12) },
  { id: 'prompt', vibrationPattern: createVibrationPattern(2) },
  { id: 'ringing', sound: null, enableVibrate: false },
] as const;

export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const { id, ...options } of channels)
    await Notifications.setNotificationChannelAsync(id, {
      name: i18n.t(`alarms.channel.${id}`),
      importance: Notifications.AndroidImportance.MAX,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      ...options,
    });
}

export async function isAnyChannelMuted(): Promise<boolean> {
  return (await Notifications.getNotificationChannelsAsync())
    .filter(({ id }) => channels.some((channel) => channel.id === id))
    .some(
      ({ id, importance, sound }) =>
        importance < Notifications.AndroidImportance.DEFAULT || (!sound && id !== 'ringing'),
    );
}
