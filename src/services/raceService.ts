// Android's foreground service, which keeps the app running while the phone is locked.
import { requireOptionalNativeModule } from 'expo';
import { fireOverdueTimers } from './device/clock';

type RaceServiceEvents = {
  /** Sent every 5 seconds while the service runs and the phone is not in deep sleep. */
  onTick(): void;
};

/** `modules/race-service`. */
interface RaceServiceModule {
  /**
   * Starts the service, or updates its notification. It holds a wake lock from the instant `awakeFrom`. Android
   * rejects a start, but not an update, from the background.
   */
  start(channelName: string, title: string, text: string, awakeFrom: number): Promise<void>;
  stop(): Promise<void>;
  addListener(event: 'onTick', listener: RaceServiceEvents['onTick']): unknown;
}

export type RaceService = Pick<RaceServiceModule, 'start' | 'stop'>;

/** Null except on Android. */
export function createRaceService(): RaceService | null {
  const nativeModule = requireOptionalNativeModule<RaceServiceModule>('RaceService');
  // A headless task would not do: its timers need Choreographer frames, which Samsung stops in the background.
  nativeModule?.addListener('onTick', fireOverdueTimers);
  return nativeModule;
}
