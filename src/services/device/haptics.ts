// Haptic feedback. On Android `impactAsync` runs the motor for 50 ms, so taps use the system's own effects, which
// are shorter and follow the user's touch feedback setting.
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** A device without a haptic engine rejects every call, which is not worth logging. */
const ignoreRejection = (feedback: Promise<void>): void => void feedback.catch(() => {});

const playImpact = (androidEffect: AndroidHaptics, style: ImpactFeedbackStyle): void =>
  ignoreRejection(Platform.OS === 'android' ? performAndroidHapticsAsync(androidEffect) : impactAsync(style));

export const haptics = {
  tap: () => playImpact(AndroidHaptics.Virtual_Key, ImpactFeedbackStyle.Light),
  /** For saving and deleting. */
  commit: () => playImpact(AndroidHaptics.Long_Press, ImpactFeedbackStyle.Medium),
  /** For a recorded handoff, which must be felt without looking, even with touch feedback off. */
  success: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
};
