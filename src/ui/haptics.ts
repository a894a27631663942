import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// Android's own feedback follows the system's touch setting and needs no permission.
function play(android: AndroidHaptics, ios: () => Promise<void>): void {
  const feedback = Platform.select({ android: () => performAndroidHapticsAsync(android), ios });
  feedback?.().catch(() => undefined);
}

export const haptics = {
  select: (): void => play(AndroidHaptics.Clock_Tick, selectionAsync),
  success: (): void =>
    play(AndroidHaptics.Confirm, () => notificationAsync(NotificationFeedbackType.Success)),
};
