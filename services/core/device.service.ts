import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AccessibilityInfo, Linking } from 'react-native';

import type { Device } from '@/types/device.types';

export const device: Device = {
  getLocaleSettings() {
    const [calendar] = getCalendars();
    const [locale] = getLocales();
    return {
      weekStart: calendar.firstWeekday === Weekday.SUNDAY ? 7 : 1,
      clock: calendar.uses24hourClock === false ? '12' : '24',
      currency: locale.currencyCode ?? 'USD',
    };
  },
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  openSystemSettings: () => Linking.openSettings(),
  reloadApp: () => reloadAppAsync(),
};
