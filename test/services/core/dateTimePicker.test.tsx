import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePicker } from '@/services/core/dateTimePicker.service';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { getNativeProps, confirmPicker, cancelPicker, expectedClockProps, expectedWeekProps } =
  Platform.select({
    ios: {
      getNativeProps: () => screen.UNSAFE_getByType('NativePicker').props,
      confirmPicker: () => pressButton('Done'),
      cancelPicker: () => pressButton('Close'),
      expectedClockProps: { locale: 'en_US' },
      expectedWeekProps: { locale: 'en_US' },
    },
    android: {
      getNativeProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
      confirmPicker: async () => {},
      cancelPicker: () => act(async () => getNativeProps().onDismiss()),
      expectedClockProps: { is24Hour: false },
      expectedWeekProps: { firstDayOfWeek: 0 },
    },
  });

async function openPicker(rowName, settings = {}) {
  await renderApp({ services: { ...createFakeServices({ settings }), dateTimePicker } });
  await pressButton('Add event');
  await pressButton('One-time event');
  await pressButton(rowName);
}

async function pickNativeDate(nativeDate) {
  await act(async () => getNativeProps().onValueChange({}, nativeDate));
  await confirmPicker();
}

it('reads the picked date in local time', async () => {
  await openPicker(/^Date/);

  await pickNativeDate(new Date(2027, 2, 16, 23, 30));

  expect(screen.getByRole('button', { name: 'Date, Tue 16 Mar 2027' })).toBeOnTheScreen();
});

it('reads the picked time in local time', async () => {
  await openPicker(/^Start time/);

  await pickNativeDate(new Date(2024, 0, 10, 14, 5));

  expect(screen.getByRole('button', { name: 'Start time, 14:05' })).toBeOnTheScreen();
});

it('keeps the value when the picker is cancelled', async () => {
  await openPicker(/^Start time/);

  await cancelPicker();

  expect(screen.getByRole('button', { name: 'Start time, 10:00' })).toBeOnTheScreen();
});

it('follows the 12-hour setting', async () => {
  await openPicker(/^Start time/, { clock: '12' });

  expect(getNativeProps()).toMatchObject(expectedClockProps);
});

it('follows a Sunday week start', async () => {
  await openPicker(/^Date/, { weekStart: 7 });

  expect(getNativeProps()).toMatchObject(expectedWeekProps);
});
