import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { Permission } from '@/types/device.types';

/**
 * Android 13 and later report the status "denied" before the first prompt, and keep `canAskAgain`
 * true after the first refusal, so neither field alone tells whether the user has refused.
 */
export function createNotificationPermission(): Permission {
  let hasPrompted = false;

  return {
    async getStatus() {
      const { status, canAskAgain } = await getPermissionsAsync();
      if (status === 'granted') return 'granted';
      return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
    },
    async requestAccess() {
      const { status } = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      hasPrompted = true;
      return status === 'granted' ? 'granted' : 'denied';
    },
  };
}
