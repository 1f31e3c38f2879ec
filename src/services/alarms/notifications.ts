// Alarms as local notifications. On iOS a wake-up is a chain of them, because one sounds for 30 seconds at most.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { WAKE_CHAIN_LENGTH } from '@/config/alarms';
import { i18n } from '@/i18n';
import { SECOND_MS } from '@/lib/time';
import { mustWakeSleeper } from '@/raceDay/alarms';
import { WAKE_SOUND } from './channels';

const REPEAT_INTERVAL_MS = 30 * SECOND_MS;
const REPEAT_SUFFIX = /#\d+$/;

export interface AlarmRequest {
  id: string;
  at: number;
  title: string;
  body: string;
}

/** The first identifier is `alarmId` itself, so it replaces the single notification that version 1.0.0 scheduled. */
function listIdentifiers(alarmId: string): string[] {
  const length = Platform.OS === 'ios' && mustWakeSleeper(alarmId) ? WAKE_CHAIN_LENGTH : 1;
  return Array.from({ length }, (_, index) => (index === 0 ? alarmId : `${alarmId}#${index}`));
}

const listPendingIdentifiers = async (): Promise<string[]> =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);

export async function scheduleNotifications({ id, at, title, body }: AlarmRequest): Promise<void> {
  const identifiers = listIdentifiers(id);
  const isWakeUp = mustWakeSleeper(id);
  for (const [index, identifier] of identifiers.entries())
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: {
        title,
        body: identifiers.length > 1 ? `${body}\n${i18n.t('alarms.tapToStop')}` : body,
        sound: isWakeUp ? WAKE_SOUND : true,
        interruptionLevel: 'timeSensitive',
        priority: Notifications.AndroidNotificationPriority.MAX,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at + index * REPEAT_INTERVAL_MS,
        channelId: isWakeUp ? 'wake' : 'prompt',
      },
    });
}

export async function cancelNotifications(alarmId: string): Promise<void> {
  await Promise.all(listIdentifiers(alarmId).map(Notifications.cancelScheduledNotificationAsync));
}

/** The ids of the alarms whose first notification is pending. */
export const listNotificationAlarmIds = async (): Promise<string[]> =>
  (await listPendingIdentifiers()).filter((identifier) => !REPEAT_SUFFIX.test(identifier));

/** Cancels the remainder of each chain whose first notification has been delivered. */
export async function cancelStartedChains(): Promise<void> {
  const pending = await listPendingIdentifiers();
  const repeats = pending.filter((identifier) => !pending.includes(identifier.replace(REPEAT_SUFFIX, '')));
  await Promise.all(repeats.map(Notifications.cancelScheduledNotificationAsync));
}
