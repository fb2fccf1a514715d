import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticType } from '@/types/device.types';

const IOS_PLAYERS: Record<HapticType, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/**
 * On Android the functions above run the motor directly, even with touch feedback turned off.
 * These effects follow that setting, and exist on every Android version.
 */
const ANDROID_EFFECTS: Record<HapticType, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Virtual_Key,
  success: Haptics.AndroidHaptics.Context_Click,
  warning: Haptics.AndroidHaptics.Long_Press,
};

/** Ignores failures: a device without a vibration motor loses nothing else. */
export function playHaptic(type: HapticType): void {
  const playback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[type])
      : IOS_PLAYERS[type]();
  playback.catch(() => undefined);
}
