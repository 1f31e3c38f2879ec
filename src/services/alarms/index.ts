// The phone's alarms, and what its system would do to them.
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { channels, createLocalNotifier } from './localNotifier';
import { exactAlarms } from './nativeModule';
import type { AlarmObstacle, AlarmService } from './types';

export type { AlarmObstacle, AlarmService, PushNotifier } from './types';

/** Android's INTERRUPTION_FILTER_PRIORITY, which may hold alarms back, and INTERRUPTION_FILTER_NONE, which does. */
const QUIET_FILTERS = [2, 3];

async function isAnyChannelMuted(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return (await Notifications.getNotificationChannelsAsync()).some(
    ({ id, importance, sound }) =>
      id in channels && (importance < Notifications.AndroidImportance.DEFAULT || !sound),
  );
}

async function findObstacles(): Promise<AlarmObstacle[]> {
  // Android 13 reports "denied" before it has ever asked, so the status alone would mislead.
  const { granted, canAskAgain, ios, android } = await Notifications.getPermissionsAsync();
  if (!granted) return [canAskAgain ? 'unasked' : 'blocked'];
  const obstacles: AlarmObstacle[] = [];
  if (ios?.allowsSound === false || (await isAnyChannelMuted())) obstacles.push('silent');
  if (exactAlarms && !(await exactAlarms.areAllowed())) obstacles.push('late');
  if (QUIET_FILTERS.includes(android?.interruptionFilter ?? 0)) obstacles.push('doNotDisturb');
  return obstacles;
}

function openSettings(obstacle: AlarmObstacle): Promise<void> {
  if (obstacle === 'late' && exactAlarms) return exactAlarms.openSettings();
  if (obstacle === 'doNotDisturb') return Linking.sendIntent('android.settings.SOUND_SETTINGS');
  return Linking.openSettings();
}

export const createAlarmService = (): AlarmService | null => ({
  notifier: createLocalNotifier(),
  findObstacles,
  openSettings,
});
