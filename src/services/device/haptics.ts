// Feedback through the hand. A phone that cannot give it carries on in silence.
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const quietly = (feedback: Promise<void>): void => void feedback.catch(() => {});

export const haptics = {
  tap: () => quietly(impactAsync(ImpactFeedbackStyle.Light)),
  /** For saving and deleting. */
  commit: () => quietly(impactAsync(ImpactFeedbackStyle.Medium)),
  /** For a recorded handoff, which must be felt without looking. */
  success: () => quietly(notificationAsync(NotificationFeedbackType.Success)),
};
