// From Android 12, expo-notifications quietly delivers late unless exact alarms are allowed, and cannot say which.
import { requireOptionalNativeModule } from 'expo';

interface ExactAlarmsModule {
  areAllowed(): Promise<boolean>;
  /** Opens the app's "Alarms & reminders" switch. */
  openSettings(): Promise<void>;
}

/** `modules/exact-alarms`. Null on iOS, where every notification is on time. */
export const exactAlarms = requireOptionalNativeModule<ExactAlarmsModule>('ExactAlarms');
