import * as Haptics from 'expo-haptics';

import type { HapticType } from '@/types/device.types';

const HAPTIC_PLAYERS: Record<HapticType, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Ignores failures: a device without a vibration motor loses nothing else. */
export function playHaptic(type: HapticType): void {
  HAPTIC_PLAYERS[type]().catch(() => undefined);
}
