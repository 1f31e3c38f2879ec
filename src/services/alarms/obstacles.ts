// The system settings that would drop, silence, delay or hide an alarm, and the pages that change them.
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { isAnyChannelMuted } from './channels';
import { exactAlarms } from './nativeModule';
import type { AlarmObstacle } from './types';

/** Android's INTERRUPTION_FILTER_PRIORITY, which may suppress alarms, and INTERRUPTION_FILTER_NONE, which does. */
const SUPPRESSING_FILTERS = [2, 3];

export async function findObstacles(): Promise<AlarmObstacle[]> {
  // Android 13 reports "denied" before it has ever asked, so the status alone would mislead.
  const { granted, canAskAgain, ios, android } = await Notifications.getPermissionsAsync();
  if (!granted) return [canAskAgain ? 'unasked' : 'blocked'];

  const authorization = await exactAlarms?.getAuthorization();
  const needsAuthorization = authorization === 'denied' || authorization === 'undetermined';
  const obstacles: AlarmObstacle[] = [];
  if (Platform.OS === 'ios') {
    if (ios?.allowsSound === false) obstacles.push('silent');
    if (needsAuthorization) obstacles.push('needsRinger');
  } else {
    if (await isAnyChannelMuted()) obstacles.push('silent');
    if (needsAuthorization) obstacles.push('late');
    if (exactAlarms && !(await exactAlarms.canUseFullScreen())) obstacles.push('noFullScreen');
    if (SUPPRESSING_FILTERS.includes(android?.interruptionFilter ?? 0)) obstacles.push('doNotDisturb');
  }
  return obstacles;
}

export async function openSettings(obstacle: AlarmObstacle): Promise<void> {
  if (obstacle === 'late') return exactAlarms?.requestAuthorization();
  if (obstacle === 'noFullScreen') return exactAlarms?.openFullScreenSettings();
  if (obstacle === 'doNotDisturb') return Linking.sendIntent('android.settings.SOUND_SETTINGS');
  // iOS shows its prompt once. After that, the switch is in the app's settings.
  if (obstacle === 'needsRinger' && (await exactAlarms?.getAuthorization()) === 'undetermined')
    return exactAlarms?.requestAuthorization();
  return Linking.openSettings();
}
