import { getCalendars, getLocales } from 'expo-localization';

import { device } from '@/services/core/device.service';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
  Weekday: { SUNDAY: 1 },
}));

it('reads the week start, the clock and the currency from the locale', () => {
  getCalendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: false }]);
  getLocales.mockReturnValue([{ currencyCode: 'CAD' }]);

  expect(device.getLocaleSettings()).toEqual({ weekStart: 7, clock: '12', currency: 'CAD' });
});

it('has defaults for a locale that reports none of them', () => {
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null }]);
  getLocales.mockReturnValue([{ currencyCode: null }]);

  expect(device.getLocaleSettings()).toEqual({ weekStart: 1, clock: '24', currency: 'USD' });
});
