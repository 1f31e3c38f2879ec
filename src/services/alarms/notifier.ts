// Delivers a wake-up as a system alarm where it can, and everything else as local notifications. Uses no network.
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { i18n } from '@/i18n';
import type { Host } from '@/lib/ports';
import { createQueue } from '@/lib/queue';
import { SECOND_MS } from '@/lib/time';
import { mustWakeSleeper } from '@/raceDay/alarms';
import { createChannels } from './channels';
import { exactAlarms } from './nativeModule';
import {
  type AlarmRequest,
  cancelNotifications,
  cancelStartedChains,
  listNotificationAlarmIds,
  scheduleNotifications,
} from './notifications';
import type { AlarmDelivery, AlarmService } from './types';

/** Android drops a notification whose time has passed, and iOS rejects it. */
const MIN_DELAY_MS = 2 * SECOND_MS;

export function createNotifier({
  clock,
  diagnostics,
}: Pick<Host, 'clock' | 'diagnostics'>): Pick<AlarmService, 'notifier' | 'listScheduled'> {
  // Each operation is several native calls, which must not interleave with another's.
  const enqueue = createQueue();
  let hasChannels = false;

  async function ensureChannels(): Promise<void> {
    if (!hasChannels) await createChannels();
    hasChannels = true;
  }

  /** Logs an error of the native module and resolves to undefined, so that notifications work without it. */
  const logModuleError = (error: unknown): undefined =>
    void diagnostics.logError('alarms.moduleFailed', error);

  /** Resolves to true if the system lists the alarm afterwards. */
  async function scheduleSystemAlarm({ id, at, title, body }: AlarmRequest): Promise<boolean> {
    // AlarmKit would show its prompt here if the authorization were undetermined.
    if (!exactAlarms || (await exactAlarms.getAuthorization()) !== 'granted') return false;
    await exactAlarms.schedule(id, at, title, body, i18n.t('alarms.stop'));
    return (await exactAlarms.listScheduled()).includes(id);
  }

  async function register(): Promise<boolean> {
    await ensureChannels();
    const ios = { allowAlert: true, allowSound: true };
    const { granted } = await Notifications.requestPermissionsAsync({ ios, android: {} });
    if (granted && Platform.OS === 'ios') await exactAlarms?.requestAuthorization().catch(logModuleError);
    return granted;
  }

  /** The new delivery is scheduled before the other kind is cancelled, so a kill in between leaves one that rings. */
  async function schedule(id: string, requestedAt: number, text: string): Promise<void> {
    await ensureChannels();
    const [title = '', ...bodyLines] = text.split('\n');
    // iOS rounds down to the second, and an alarm that rang before `requestedAt` would be scheduled again.
    const at = Math.ceil(Math.max(requestedAt, clock.now() + MIN_DELAY_MS) / SECOND_MS) * SECOND_MS;
    const request = { id, at, title, body: bodyLines.join('\n') };
    if (!mustWakeSleeper(id)) return scheduleNotifications(request);
    if (await scheduleSystemAlarm(request).catch(logModuleError)) return cancelNotifications(id);
    await scheduleNotifications(request);
    await exactAlarms?.cancel(id).catch(logModuleError);
  }

  async function cancel(id: string): Promise<void> {
    await exactAlarms?.cancel(id).catch(logModuleError);
    await cancelNotifications(id);
  }

  async function listScheduled(): Promise<Map<string, AlarmDelivery>> {
    const deliveries = new Map<string, AlarmDelivery>();
    for (const id of await listNotificationAlarmIds()) deliveries.set(id, 'notification');
    const systemAlarmIds = await exactAlarms?.listScheduled().catch(logModuleError);
    for (const id of systemAlarmIds ?? []) deliveries.set(id, 'systemAlarm');
    return deliveries;
  }

  function stopRingingChains(): void {
    enqueue(cancelStartedChains).catch((error) => diagnostics.logError('alarms.chainCancelFailed', error));
  }

  // Without a handler, a notification that is due while the app is in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Only the user's action stops a chain. iOS also launches the app in the background, for Bluetooth.
  if (Platform.OS === 'ios') {
    Notifications.addNotificationResponseReceivedListener(stopRingingChains);
    AppState.addEventListener('change', (state) => state === 'active' && stopRingingChains());
    if (AppState.currentState === 'active') stopRingingChains();
  }

  return {
    notifier: {
      register,
      schedule: (id, at, text) => enqueue(() => schedule(id, at, text)),
      cancel: (id) => enqueue(() => cancel(id)),
    },
    listScheduled: () => enqueue(listScheduled),
  };
}
