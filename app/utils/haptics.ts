import {AndroidHaptics, impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType, performAndroidHapticsAsync, selectionAsync} from 'expo-haptics';
import {Platform} from 'react-native';

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

const IOS_HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** These follow the user's touch feedback setting. On Android the functions above run the vibration motor regardless. */
const ANDROID_HAPTICS: Record<HapticKind, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Context_Click,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

export function playHaptic(kind: HapticKind): void {
  const playback = Platform.OS === 'android' ? performAndroidHapticsAsync(ANDROID_HAPTICS[kind]) : IOS_HAPTICS[kind]();
  // Android 10 and older reject `success` and `error`. A missing haptic needs no handling.
  playback.catch(() => undefined);
}
