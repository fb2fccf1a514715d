import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from '@/services/core/haptics.service';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

it('plays a warning as notification feedback on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  playHaptic('warning');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('warning');
});

it('plays a selection as touch feedback on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  playHaptic('selection');

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
});
