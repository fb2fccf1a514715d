import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { MAX_DATE, MIN_DATE } from '@/constants/limits';
import type {
  DateTimePicker,
  DateTimePickerOptions,
  EmbeddedPickerProps,
} from '@/types/device.types';
import { toLocalDate, toNativeDate } from '@/utils/localDate';
import { getTimePart, toLocalDateTime, toMinuteOfDay } from '@/utils/localTime';

interface NativeValueProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function getNativeValueProps({ mode, value }: DateTimePickerOptions): NativeValueProps {
  // No zone has a DST transition on this date, so every time of day exists.
  if (mode === 'time') return { value: new Date(2024, 0, 10, 0, toMinuteOfDay(value)) };
  return {
    value: toNativeDate(value),
    minimumDate: toNativeDate(MIN_DATE),
    maximumDate: toNativeDate(MAX_DATE),
  };
}

function toPickerValue(mode: DateTimePickerOptions['mode'], nativeDate: Date): string {
  return mode === 'date' ? toLocalDate(nativeDate) : getTimePart(toLocalDateTime(nativeDate));
}

function openAndroidDialog(options: DateTimePickerOptions): Promise<string | null> {
  const { mode, clock, weekStart } = options;
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...getNativeValueProps(options),
      mode,
      is24Hour: clock === '24',
      firstDayOfWeek: weekStart === 7 ? 0 : 1,
      onValueChange: (_event, nativeDate) => resolve(toPickerValue(mode, nativeDate)),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

function IosPicker({ accentColor, onChange, ...options }: EmbeddedPickerProps): ReactElement {
  const { mode, clock, weekStart } = options;
  // UIDatePicker takes its hour cycle and its first weekday only from a locale.
  const usesUsConvention = mode === 'time' ? clock === '12' : weekStart === 7;
  return (
    <NativeDateTimePicker
      {...getNativeValueProps(options)}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={usesUsConvention ? 'en_US' : 'en_GB'}
      accentColor={accentColor}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, nativeDate) => onChange(toPickerValue(mode, nativeDate))}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'embedded', Picker: IosPicker };
