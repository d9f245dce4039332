import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

/** Accompanies an inline error with a vibration and a screen reader announcement. */
export function announceError(message: string): void {
  notificationAsync(NotificationFeedbackType.Error).catch(noop);
  AccessibilityInfo.announceForAccessibility(message);
}
