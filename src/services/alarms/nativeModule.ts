// `modules/exact-alarms`: system alarms, through AlarmManager.setAlarmClock on Android and AlarmKit on iOS.
import { requireOptionalNativeModule } from 'expo';

/** `undetermined` occurs only on iOS, and `unsupported` only before iOS 26. */
export type AlarmAuthorization = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface ExactAlarmsModule {
  getAuthorization(): Promise<AlarmAuthorization>;
  /** Shows the system's prompt on iOS. Opens the app's "Alarms & reminders" switch on Android. */
  requestAuthorization(): Promise<void>;
  /** Replaces the alarm with the same `id`. `at` is in epoch milliseconds. */
  schedule(id: string, at: number, title: string, body: string, stopLabel: string): Promise<void>;
  /** Also stops the alarm if it is ringing. */
  cancel(id: string): Promise<void>;
  /** The ids of the alarms that the system holds. */
  listScheduled(): Promise<string[]>;
  /** Android only. */
  canUseFullScreen(): Promise<boolean>;
  /** Android only. */
  openFullScreenSettings(): Promise<void>;
}

/** Null in a build that lacks the module. */
export const exactAlarms = requireOptionalNativeModule<ExactAlarmsModule>('ExactAlarms');
