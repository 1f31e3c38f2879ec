// Android's foreground service, which keeps the app running while the phone is locked.
import { requireOptionalNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

/** `modules/race-service`. */
export interface RaceServiceModule {
  /**
   * Starts the service, or updates its notification. It holds a wake lock from the instant `awakeFrom`. Android
   * rejects a start, but not an update, from the background.
   */
  start(channelName: string, title: string, text: string, awakeFrom: number): Promise<void>;
  stop(): Promise<void>;
}

/** The service starts this headless task every 5 seconds. */
const TICK_TASK = 'RaceServiceTick';

/** In the background, React Native runs timers only during a headless task. Overdue ones fire before this one. */
const runOverdueTimers = () => new Promise<void>((resolve) => setTimeout(resolve, 1));

/** Null except on Android. */
export function createRaceService(): RaceServiceModule | null {
  const nativeModule = requireOptionalNativeModule<RaceServiceModule>('RaceService');
  if (nativeModule) AppRegistry.registerHeadlessTask(TICK_TASK, () => runOverdueTimers);
  return nativeModule;
}
